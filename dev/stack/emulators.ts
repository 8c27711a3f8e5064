import { createWriteStream } from 'node:fs';
import { mkdir, mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { createInterface } from 'node:readline';
import { Complaint } from '@/scripts/run-script';
import { LOOPBACK, PROJECT_ID } from '../ports';
import { PORT_OFFSET, PORTS } from '../server/environment';
import { atEnd, startChild } from './lifetime';
import { requireEmulatorTools, requireFreePorts } from './prerequisites';

export interface EmulatorOptions {
  host: string;
  /** Holds the log, and the data if it is kept. */
  folder: string;
  keepData: boolean;
  functions: boolean;
}

/** The CLI takes ports only from a config file, and that file must lie beside the rules. */
async function writeConfig(host: string): Promise<string> {
  const config = JSON.parse(await readFile('firebase.dev.json', 'utf8')) as {
    emulators: Record<string, object>;
  };
  for (const name of ['hub', 'logging', 'eventarc', 'tasks'] as const)
    config.emulators[name] = { host: LOOPBACK, port: PORTS[name] };
  for (const name of ['auth', 'functions'] as const) config.emulators[name] = { host, port: PORTS[name] };
  config.emulators.firestore = { host, port: PORTS.firestore, websocketPort: PORTS.firestoreSocket };

  const file = `.firebase.${PORT_OFFSET}.json`;
  await writeFile(file, JSON.stringify(config));
  return file;
}

/** Resolves once they are ready. `stopped` fails if they end by themselves. */
export async function startEmulators({
  host,
  folder,
  keepData,
  functions,
}: EmulatorOptions): Promise<{ stopped: Promise<never> }> {
  requireEmulatorTools();
  await requireFreePorts(
    host,
    Object.values(PORTS).filter((port) => port !== PORTS.app),
  );

  const data = path.join(folder, 'emulators');
  await mkdir(data, { recursive: true });
  const config = await writeConfig(host);
  // The CLI finds its own running emulators through a file in the temporary folder, so each stack has its own.
  const scratch = await mkdtemp(path.join(tmpdir(), 'hg-'));
  const { child, exited } = startChild(
    'firebase',
    [
      'emulators:start',
      '--config',
      config,
      '--project',
      PROJECT_ID,
      '--only',
      functions ? 'auth,firestore,functions' : 'auth,firestore',
      ...(keepData ? ['--import', data, '--export-on-exit'] : []),
    ],
    // Detached, so that Ctrl-C reaches it once: a second interrupt would skip saving the data.
    {
      detached: true,
      stdio: ['ignore', 'pipe', 'pipe'],
      env: { FUNCTIONS_EMULATOR_PARALLEL: '4', FUNCTIONS_DISCOVERY_TIMEOUT: '120', TMPDIR: scratch },
    },
  );
  atEnd(() => exited.then(() => Promise.all([rm(config), rm(scratch, { recursive: true })])));

  const logFile = path.join(folder, 'emulators.log');
  const log = createWriteStream(logFile);
  const stopped = exited.then(() => Promise.reject(new Complaint(`The emulators stopped. See ${logFile}.`)));
  const ready = new Promise<void>((resolve, reject) => {
    for (const input of [child.stdout, child.stderr].filter((stream) => stream !== null)) {
      createInterface({ input }).on('line', (line) => {
        log.write(`${line}\n`);
        if (line.includes('All emulators ready')) resolve();
        if (line.includes('Failed to load function definition'))
          reject(new Complaint(`The functions did not load. See ${logFile}.`));
        if (/"severity":"ERROR"|^Error: /.test(line)) console.error(line);
      });
    }
  });
  await Promise.race([ready, stopped]);
  return { stopped };
}

export async function switchTriggers(state: 'enable' | 'disable'): Promise<void> {
  const response = await fetch(`http://${LOOPBACK}:${PORTS.hub}/functions/${state}BackgroundTriggers`, {
    method: 'PUT',
  });
  if (!response.ok) throw new Error(`The emulators did not ${state} their triggers`);
}
