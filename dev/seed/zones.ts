import { planImport, runImport } from '@/functions/zones/import-zones';
import { outlineSites } from '@/scripts/zones/outline-sites';
import { readSampleLayer } from './sample-folder';
import type { Stage } from './stage';

const IMPORT = { name: 'Protected sites', bufferM: 100 };

export async function seedZones(stage: Stage): Promise<void> {
  const [server, { features }] = await Promise.all([stage.server(), readSampleLayer('protected-sites')]);
  const { zones } = outlineSites(features, IMPORT.bufferM);
  await runImport(server, await planImport(server, IMPORT, zones));
}
