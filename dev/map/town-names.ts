import type { FeatureCollection } from 'geojson';
import { type Bounds, contains } from '@/domain/geo/bounds';
import { distanceM, type Point } from '@/domain/geo/point';
import { entryAt, type Gazetteer } from '@/functions/places/gazetteer';

const MOST_NAMES = 60;
/** The sample town may be an invented one that lies over real villages. */
const SAMPLE_REACH_M = 5000;

/** The largest towns in a view, so that the browser map says where it is away from the sample town. */
export function townNames(gazetteer: Gazetteer, view: Bounds, sampleTown: Point | null): FeatureCollection {
  const { lats, lngs, weights } = gazetteer;
  const towns = [...lats.keys()]
    .filter((id) => contains(view, { lat: lats[id] ?? 0, lng: lngs[id] ?? 0 }))
    .sort((a, b) => (weights[b] ?? 0) - (weights[a] ?? 0))
    .slice(0, MOST_NAMES)
    .map((id) => entryAt(gazetteer, id))
    .filter(
      (town) => town.kind !== 'country' && (!sampleTown || distanceM(town, sampleTown) > SAMPLE_REACH_M),
    );
  return {
    type: 'FeatureCollection',
    features: towns.map(({ name, weight, lat, lng }) => ({
      type: 'Feature',
      properties: { name, weight },
      geometry: { type: 'Point', coordinates: [lng, lat] },
    })),
  };
}
