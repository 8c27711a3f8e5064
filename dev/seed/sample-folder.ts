import { existsSync } from 'node:fs';
import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';
import type { FeatureCollection, Point as GeoPoint } from 'geojson';
import type { Point } from '@/domain/geo/point';
import type { Category } from '@/domain/spots/spot';
import { Complaint } from '@/scripts/run-script';
import { SAMPLE_DIR } from '../server/environment';

export const SAMPLE_LAYERS = ['basemap', 'buildings', 'places', 'protected-sites', 'spots'] as const;
export type SampleLayer = (typeof SAMPLE_LAYERS)[number];

export function requireSampleFolder(): void {
  const missing = [...SAMPLE_LAYERS.map((layer) => `${layer}.geojson`), 'photos'].filter(
    (name) => !existsSync(path.join(SAMPLE_DIR, name)),
  );
  if (missing.length > 0) throw new Complaint(`SAMPLE_DIR (${SAMPLE_DIR}) lacks ${missing.join(', ')}.`);
}

export async function readSampleLayer(layer: SampleLayer): Promise<FeatureCollection> {
  return JSON.parse(
    new TextDecoder().decode(await readFile(path.join(SAMPLE_DIR, `${layer}.geojson`))),
  ) as FeatureCollection;
}

export async function readSamplePoints<Properties>(
  layer: 'places' | 'spots',
): Promise<(Point & Properties)[]> {
  return (await readSampleLayer(layer)).features.map(({ geometry, properties }) => {
    const [lng = 0, lat = 0] = (geometry as GeoPoint).coordinates;
    return { ...(properties as Properties), lat, lng };
  });
}

/** How the file names of a category's photos begin. */
export function photoPrefix(category: Category): string {
  return category === 'quietCorner' ? 'quiet-' : `${category}-`;
}

/** The photos that suit a category. One with very few shares those of the others. */
export async function samplePhotoFiles(category: Category): Promise<string[]> {
  const folder = path.join(SAMPLE_DIR, 'photos');
  const all = (await readdir(folder)).filter((name) => name.endsWith('.jpg')).sort();
  const own = all.filter((name) => name.startsWith(photoPrefix(category)));
  return (own.length >= 3 ? own : all).map((name) => path.join(folder, name));
}
