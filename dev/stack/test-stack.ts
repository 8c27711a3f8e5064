import { once } from 'node:events';
import { rm } from 'node:fs/promises';
import path from 'node:path';
import express, { static as serveFolder } from 'express';
import { LOOPBACK } from '../ports';
import { PORT_OFFSET, PORTS } from '../server/environment';
import { startBackend } from './backend';
import { startChild } from './lifetime';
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

/** Serves the dev entry's web build, bundled as releases are. */
export async function serveExportedApp(): Promise<void> {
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
}
