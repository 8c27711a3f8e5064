import type { BuildOptions } from 'esbuild';

/** How a folder's `index.ts` becomes the `lib/` that Cloud Functions loads. */
export function functionsBuild(folder: string): BuildOptions {
  return {
    entryPoints: [`${folder}/index.ts`],
    outdir: `${folder}/lib`,
    bundle: true,
    platform: 'node',
    target: 'node20',
    sourcemap: true,
    external: ['firebase-admin', 'firebase-functions'],
  };
}
