import type { FeatureCollection } from 'geojson';
import { around } from 'geokdbush';
import type { Point } from '@/domain/geo/point';
import type { PlaceKind } from '@/domain/places/place';
import {
  type Entry,
  type Gazetteer,
  gazetteerOf,
  type NamedRegion,
  type SourceEntry,
  treeOf,
} from './gazetteer';
import { houseKey, type LocalFeature, readFeatures } from './local-features';
import { nearestTown } from './nearest-town';

/** The streets, parks and addresses that an operator added. */
export interface LocalPlaces {
  /** Everything but addresses, which are reached through their street. */
  gazetteer: Gazetteer;
  credits: string[];
  streetAt(point: Point): LocalFeature | undefined;
  houseOn(street: Entry, numbers: string[]): LocalFeature | undefined;
}

/** Local data has no populations, so each kind ranks like a town of ten to this power. */
const WEIGHTS: Record<PlaceKind, number> = {
  country: 5,
  city: 4.8,
  neighbourhood: 4.3,
  park: 4.2,
  landmark: 4.1,
  street: 4,
  address: 4,
};
const STREET_REACH_KM = 0.12;
const LONGEST_STREET_KM = 8;

/** One feature for each name in a town: a street comes in many pieces, or only as its addresses. */
function distinct(features: LocalFeature[]): LocalFeature[] {
  const found = new Map<string, LocalFeature>();
  for (const feature of features) {
    const kind = feature.kind === 'address' ? 'street' : feature.kind;
    // Without a town, namesakes are told apart by their tenth of a degree.
    const place = feature.town || `${feature.lat.toFixed(1)},${feature.lng.toFixed(1)}`;
    const key = `${kind}\n${feature.name}\n${place}`;
    if (feature.kind !== 'address' || !found.has(key)) found.set(key, { ...feature, kind });
  }
  return [...found.values()];
}

function entriesOf(features: LocalFeature[], world: Gazetteer): SourceEntry[] {
  const regions = new Map<string, NamedRegion>();
  const centres = new Map(features.filter(({ kind }) => kind === 'city').map((town) => [town.name, town]));
  return distinct(features).map((feature) => {
    // A street on the edge of its town can lie nearest to one across a border.
    const known = nearestTown([world], centres.get(feature.town) ?? feature);
    const { name: state = '', country = '' } = known?.region ?? {};
    const town = feature.town || (known?.name ?? '');
    const name = feature.kind === 'city' ? state : feature.town || (town && `Near ${town}`);
    const region = regions.get(`${name}\n${country}`) ?? {
      name,
      country,
      otherNames: feature.kind === 'city' ? [] : [town, `${town} ${state}`],
      otherCountryNames: [],
    };
    regions.set(`${name}\n${country}`, region);
    return { ...feature, region, weight: WEIGHTS[feature.kind], otherNames: [] };
  });
}

export function localPlacesOf(collections: FeatureCollection[], world: Gazetteer): LocalPlaces {
  const features = collections.flatMap(readFeatures);
  const streetside = features
    .filter(({ kind }) => kind === 'address' || kind === 'street')
    .flatMap((feature) => feature.vertices.map(({ lat, lng }) => ({ lat, lng, feature })));
  const tree = treeOf(streetside);

  function nearest(
    to: Point,
    withinKm: number,
    fits?: (feature: LocalFeature) => boolean,
  ): LocalFeature | undefined {
    const featureAt = (id = -1): LocalFeature | undefined => streetside[id]?.feature;
    const test = (id: number): boolean => {
      const feature = featureAt(id);
      return feature !== undefined && (fits?.(feature) ?? true);
    };
    return featureAt(around(tree, to.lng, to.lat, 1, withinKm, test)[0]);
  }

  return {
    gazetteer: gazetteerOf(entriesOf(features, world)),
    credits: collections.flatMap((each) => ('attribution' in each ? [String(each.attribution)] : [])),
    streetAt: (point) => nearest(point, STREET_REACH_KM),
    houseOn: (street, numbers) =>
      nearest(
        street,
        LONGEST_STREET_KM,
        ({ name, number }) =>
          name === street.name &&
          houseKey(number)
            .split(' ')
            .some((part) => numbers.includes(part)),
      ),
  };
}
