import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { RELEASE_BUNDLING } from './release-bundling';

const RELEASE_FOLDER = 'dist';

/** Exports the release entry as a store build would bundle it, and returns the phone bundles' paths. */
export function exportRelease(
  platforms: ('ios' | 'android' | 'web')[],
  env: Record<string, string> = {},
): string[] {
  // The Hermes compiler has no build for Linux on Arm.
  const plainJs = process.platform === 'linux' && process.arch === 'arm64';
  const args = [
    'expo',
    'export',
    '--source-maps',
    '--output-dir',
    RELEASE_FOLDER,
    ...platforms.flatMap((name) => ['--platform', name]),
    ...(plainJs ? ['--no-bytecode'] : []),
  ];
  execFileSync('npx', args, {
    stdio: ['ignore', 'ignore', 'inherit'],
    env: { ...process.env, ...RELEASE_BUNDLING, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...env },
  });

  const { fileMetadata } = JSON.parse(readFileSync(path.join(RELEASE_FOLDER, 'metadata.json'), 'utf8')) as {
    fileMetadata: Record<string, { bundle: string }>;
  };
  return Object.values(fileMetadata).map(({ bundle }) => path.join(RELEASE_FOLDER, bundle));
}
