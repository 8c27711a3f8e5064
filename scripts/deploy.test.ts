import { spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

/** Runs the script with nothing on the path but an `npm` and a `firebase` that print how they were called. */
function deploy(failingCall = '') {
  const folder = mkdtempSync(path.join(tmpdir(), 'deploy-'));
  for (const name of ['npm', 'firebase']) {
    const script = `#!/bin/sh\necho "${name} $*"\n[ "${name} $*" != "${failingCall}" ]\n`;
    writeFileSync(path.join(folder, name), script, { mode: 0o755 });
  }
  const { status, stdout } = spawnSync(process.execPath, ['--import', 'tsx', 'scripts/deploy.ts'], {
    encoding: 'utf8',
    env: { PATH: folder, FIREBASE_PROJECT_ID: 'demo-release' },
  });
  rmSync(folder, { recursive: true });
  return { status, calls: stdout.trim().split('\n') };
}

const CALLS = [
  'npm run preflight',
  'firebase deploy --project demo-release --only firestore',
  'firebase deploy --project demo-release --only functions',
  'npm run catalogue',
];

test('it checks the release, then deploys rules and indexes, functions and the catalogue', () => {
  expect(deploy()).toEqual({ status: 0, calls: CALLS });
});

test.each([0, 1])('nothing follows when step %i fails', (step) => {
  expect(deploy(CALLS[step])).toEqual({ status: 1, calls: CALLS.slice(0, step + 1) });
});
