import { once } from 'node:events';
import { rm } from 'node:fs/promises';
import path from 'node:path';
import { setTimeout as pause } from 'node:timers/promises';
import express, { static as serveFolder } from 'express';
import { LOOPBACK } from '../ports';
import { PORT_OFFSET, PORTS } from '../server/environment';
import { startBackend } from './backend';
import { startChild } from './lifetime';
import { startMetro } from './metro';
import { RELEASE_BUNDLING } from '@/scripts/release-bundling';
import { Complaint } from '@/scripts/run-script';

const STACK_FOLDER = path.resolve('.local', `test-${PORT_OFFSET}`);

export async function run(...[command, args, options]: Parameters<typeof startChild>): Promise<void> {
  if ((await startChild(command, args, options).exited) !== 0)
    throw new Complaint(`Failed: ${command} ${args.join(' ')}`);
}

export async function startFreshBackend(): Promise<void> {
  await rm(STACK_FOLDER, { recursive: true, force: true });
  await startBackend({ host: LOOPBACK, folder: STACK_FOLDER, keepData: false });
}

/** Serves the dev entry as `npm run dev` does. */
export async function serveThroughMetro(): Promise<void> {
  const { child } = startMetro({ env: { EXPO_UNSTABLE_HEADLESS: '1' } });
  const status = `http://localhost:${PORTS.app}/status`;
  while (
    !(await fetch(status).then(
      ({ ok }) => ok,
      () => false,
    ))
  ) {
    if (child.exitCode !== null) throw new Complaint("Expo's development server did not start.");
    await pause(500);
  }
}

/** Serves the dev entry's web build, bundled as releases are. Returns a function that frees the port. */
export async function serveExportedApp(): Promise<() => Promise<unknown>> {
  await run('expo', ['export', '--platform', 'web'], {
    cwd: 'dev',
    env: RELEASE_BUNDLING,
    stdio: ['ignore', 'ignore', 'inherit'],
  });
  const root = path.resolve('dev/dist');
  const server = express()
    .use(serveFolder(root))
    .use((_request, response) => response.sendFile('index.html', { root }))
    .listen(PORTS.app, LOOPBACK);
  await once(server, 'listening');
  return () => once(server.close(), 'close');
}
