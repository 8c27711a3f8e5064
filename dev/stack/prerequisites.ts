import { spawnSync } from 'node:child_process';
import { createServer } from 'node:net';
import { sync as which } from 'which';
import { Complaint } from '../../scripts/run-script';

const BROWSERS = [
  'chromium',
  'chromium-browser',
  'google-chrome',
  '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome',
];

/** Those on the Fetch standard's list of bad ports that a modest offset can reach. */
const BARRED_PORTS = [5060, 5061, 6000];

export function requireEmulatorTools(): void {
  // macOS has a `java` that only says that Java is missing, so it has to be run.
  if (spawnSync('java', ['-version']).status !== 0)
    throw new Complaint('Java is missing. Install a JDK: the Firestore emulator runs on it.');
  if (!which('firebase', { nothrow: true }))
    throw new Complaint(
      'The Firebase CLI is missing. Install it with: npm install --global firebase-tools@14',
    );
}

export function findChromium(): string {
  const found = (process.env.CHROMIUM_PATH ? [process.env.CHROMIUM_PATH] : BROWSERS)
    .map((name) => which(name, { nothrow: true }))
    .find(Boolean);
  if (!found) throw new Complaint('Chromium is missing. Install it, or set CHROMIUM_PATH to where it is.');
  return found;
}

export async function requireFreePorts(host: string, ports: number[]): Promise<void> {
  for (const port of ports) {
    if (BARRED_PORTS.includes(port))
      throw new Complaint(`Browsers refuse port ${port}. Choose another PORT_OFFSET.`);
    await new Promise((resolve, reject) => {
      const probe = createServer().listen(port, host, () => probe.close(resolve));
      probe.once('error', () =>
        reject(
          new Complaint(`Port ${port} is busy. Stop what uses it, or move every port with PORT_OFFSET=10.`),
        ),
      );
    });
  }
}
