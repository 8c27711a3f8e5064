import { createHash } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, readdir, readFile, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import sharp from 'sharp';
import { CATEGORIES } from '@/domain/spots/spot';
import { photoPrefix, SAMPLE_LAYERS } from '../seed/sample-folder';
import { times } from './dice';
import { drawLandscape } from './landscape';
import { drawTown } from './town';

const PHOTOS_A_CATEGORY = 14;

async function generatorDigest(): Promise<string> {
  const hash = createHash('sha1');
  for (const file of await readdir(__dirname)) hash.update(await readFile(path.join(__dirname, file)));
  return hash.digest('hex');
}

/** Writes the invented town into a sample folder, unless this very generator has already done so. */
export async function generateSample(folder: string): Promise<void> {
  const stamp = path.join(folder, await generatorDigest());
  if (existsSync(stamp)) return;
  await rm(folder, { recursive: true, force: true });
  await mkdir(path.join(folder, 'photos'), { recursive: true });

  const town = drawTown();
  for (const layer of SAMPLE_LAYERS)
    await writeFile(path.join(folder, `${layer}.geojson`), JSON.stringify(town.layer(layer)));
  for (const [group, category] of CATEGORIES.entries()) {
    await Promise.all(
      times(PHOTOS_A_CATEGORY, (index) =>
        sharp(Buffer.from(drawLandscape(category, group * 100 + index)))
          .jpeg({ quality: 88 })
          .toFile(path.join(folder, 'photos', `${photoPrefix(category)}${index}.jpg`)),
      ),
    );
  }
  await writeFile(stamp, '');
}
