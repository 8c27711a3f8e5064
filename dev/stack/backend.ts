import path from 'node:path';
import { context } from 'esbuild';
import { getFirestore } from 'firebase-admin/firestore';
import { FUNCTIONS_REGION } from '@/domain/actions';
import { functionsBuild } from '@/scripts/bundle-functions';
import { LOOPBACK, PROJECT_ID } from '../ports';
import { requireSampleFolder } from '../seed/sample-folder';
import { seed, seededStart } from '../seed/seed';
import { devDeps } from '../server/deps';
import { GENERATED_SAMPLE, PORTS, SAMPLE_DIR } from '../server/environment';
import { InProcessBackend } from '../server/in-process';
import { generateSample } from '../world/generate';
import { type EmulatorOptions, startEmulators, switchTriggers } from './emulators';
import { startFileServer } from './file-server';

/** The emulator starts a function's process at its first request. */
async function warmUp(): Promise<void> {
  await Promise.all(
    ['api', 'places'].map((name) =>
      fetch(`http://${LOOPBACK}:${PORTS.functions}/${PROJECT_ID}/${FUNCTIONS_REGION}/${name}`, {
        method: 'OPTIONS',
      }),
    ),
  );
}

/** The emulators and the file server, seeded if they are empty. The functions are rebuilt as they are edited. */
export async function startBackend(
  options: Omit<EmulatorOptions, 'functions'>,
): Promise<{ backend: InProcessBackend; stopped: Promise<never> }> {
  if (SAMPLE_DIR !== GENERATED_SAMPLE) requireSampleFolder();
  const bundler = await context(functionsBuild('dev/functions'));
  await bundler.rebuild();
  await bundler.watch();
  const [{ stopped }] = await Promise.all([
    startEmulators({ ...options, functions: true }),
    SAMPLE_DIR === GENERATED_SAMPLE && generateSample(SAMPLE_DIR),
  ]);

  const backend = new InProcessBackend(devDeps());
  await startFileServer(backend, options.host, path.join(options.folder, 'media'));
  if (!(await seededStart(getFirestore(backend.deps.app)))) {
    console.log('Seeding the sample world…');
    // The seed runs the triggers itself, in order and at its own past times.
    await switchTriggers('disable');
    await seed(backend.deps);
    await switchTriggers('enable');
  }
  await warmUp();
  return { backend, stopped };
}
