import { randomUUID } from 'node:crypto';
import { buffer } from '@turf/buffer';
import { readSampleLayer } from './sample-folder';
import { MODERATOR_ID, type Stage } from './stage';

export async function seedZones(stage: Stage): Promise<void> {
  for (const site of (await readSampleLayer('protected-sites')).features) {
    const geometry = buffer(site, 100, { units: 'meters' })?.geometry;
    if (geometry?.type !== 'Polygon') continue;
    await stage.act(MODERATOR_ID, 'saveZone', {
      requestId: randomUUID(),
      name: String(site.properties?.name ?? 'Protected site').slice(0, 80),
      source: 'community',
      active: true,
      polygon: { type: 'Polygon', coordinates: geometry.coordinates as [number, number][][] },
    });
  }
}
