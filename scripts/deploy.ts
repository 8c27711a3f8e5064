import { spawnSync } from 'node:child_process';
import { loadEnv } from './load-env';

const project = loadEnv().FIREBASE_PROJECT_ID ?? '';

// Rules and indexes go first, so that no function runs without them.
const STEPS: [command: string, ...args: string[]][] = [
  ['npm', 'run', 'preflight'],
  ['firebase', 'deploy', '--project', project, '--only', 'firestore'],
  ['firebase', 'deploy', '--project', project, '--only', 'functions'],
  ['npm', 'run', 'catalogue'],
];

for (const [command, ...args] of STEPS) {
  const { status, error } = spawnSync(command, args, { stdio: 'inherit' });
  if (error) console.error(`${command} did not start: ${error.message}`);
  if (status !== 0) process.exit(1);
}
