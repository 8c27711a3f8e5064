import { readFile, stat } from 'node:fs/promises';
import { z } from 'zod/v3';
import { counted } from '@/domain/text';
import { Complaint } from '../run-script';
import { isOnEarth, positionsIn } from './site';

const MOST_MEGABYTES = 100;
const MOST_FEATURES = 100_000;
/** WGS 84, and the European and American datums that agree with it to a metre or two. */
const IN_DEGREES = /CRS:?84|\b(4326|4979|4258|4269)\b/i;
const HOW_TO_CONVERT = 'Convert it with: ogr2ogr -t_srs EPSG:4326 converted.geojson FILE';

const document = z
  .object({
    type: z.string(),
    features: z.array(z.unknown()).optional(),
    crs: z
      .object({ properties: z.object({ name: z.string() }) })
      .nullish()
      .catch(null),
  })
  .passthrough();

function parse(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch (error) {
    throw new Complaint(`The file is not valid JSON: ${(error as Error).message}`);
  }
}

function refuseProjected(features: unknown[], crs: string | undefined): void {
  if (crs && !IN_DEGREES.test(crs))
    throw new Complaint(
      `The file's coordinates are in ${crs}, not longitude and latitude. ${HOW_TO_CONVERT}`,
    );

  const samples = features
    .slice(0, 1000)
    .flatMap((feature) => positionsIn((feature as { geometry?: unknown } | null)?.geometry).slice(0, 1));
  const strays = samples.filter((position) => !isOnEarth(position));
  if (strays.length * 2 > samples.length)
    throw new Complaint(
      `Coordinates such as ${JSON.stringify(strays[0])} are projected, not longitude and latitude. ${HOW_TO_CONVERT}`,
    );
}

/** The features of a collection, a bare feature or a bare geometry. Each is checked later, on its own. */
function featuresIn(text: string): unknown[] {
  const found = document.safeParse(parse(text)).data;
  const bare = found?.type === 'Feature' ? found : positionsIn(found).length > 0 && { geometry: found };
  const features = found?.features ?? (bare ? [bare] : null);
  if (!features)
    throw new Complaint('The file is not GeoJSON: it holds no FeatureCollection, Feature or geometry.');
  if (features.length === 0) throw new Complaint('The file has no features.');
  if (features.length > MOST_FEATURES)
    throw new Complaint(
      `The file has ${counted(features.length, 'feature')}, and the limit is ${MOST_FEATURES.toLocaleString('en')}. Split it by region.`,
    );
  refuseProjected(features, found?.crs?.properties.name);
  return features;
}

export async function readFeatures(file: string): Promise<unknown[]> {
  const unreadable = (error: NodeJS.ErrnoException): never => {
    const notText = error.code === 'ERR_ENCODING_INVALID_ENCODED_DATA';
    throw new Complaint(
      notText ? `${file} is not UTF-8. Save it as UTF-8.` : `Cannot read ${file}: ${error.message}`,
    );
  };
  const megabytes = (await stat(file).catch(unreadable)).size / 1e6;
  if (megabytes > MOST_MEGABYTES)
    throw new Complaint(
      `${file} has ${Math.ceil(megabytes)} MB, and the limit is ${MOST_MEGABYTES} MB. Split it by region.`,
    );

  const text = await readFile(file)
    .then((bytes) => new TextDecoder('utf-8', { fatal: true }).decode(bytes))
    .catch(unreadable);
  return featuresIn(text);
}
