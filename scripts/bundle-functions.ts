import type { BuildOptions } from 'esbuild';
import { ensureGazetteer } from './gazetteer/ensure';

/** How a folder's `index.ts` becomes the `lib/` that Cloud Functions loads, with the gazetteer beside it. */
export function functionsBuild(folder: string): BuildOptions {
  return {
    entryPoints: [`${folder}/index.ts`],
    outdir: `${folder}/lib`,
    bundle: true,
    platform: 'node',
    target: 'node20',
    sourcemap: true,
    external: ['firebase-admin', 'firebase-functions'],
    plugins: [{ name: 'gazetteer', setup: (build) => build.onStart(() => ensureGazetteer(folder)) }],
  };
}
