import Supercluster, { type PointFeature } from 'supercluster';
import type { Point } from '../geo/point';
import type { Pin } from './pin';
import { crowdSize, MOST_SINGLE_PINS, type Tile } from './tiles';

export interface Cluster extends Point {
  id: string;
  count: number;
  /** The zoom at which it comes apart. */
  opensAt: number;
}

export interface Markers {
  pins: Pin[];
  clusters: Cluster[];
}

type Weighted = { count: number; pin?: Pin };

const LAST_CLUSTERED_ZOOM = 18;

function feature({ lat, lng }: Point, properties: Weighted): PointFeature<Weighted> {
  return { type: 'Feature', properties, geometry: { type: 'Point', coordinates: [lng, lat] } };
}

function clustered({ pins, crowds }: Tile, zoom: number): Markers {
  const level = Math.max(0, Math.round(zoom));
  const index = new Supercluster<Weighted, Weighted>({
    radius: 48,
    extent: 256,
    // Only this level is drawn; the next few tell how far a tap must zoom in.
    minZoom: Math.min(level, LAST_CLUSTERED_ZOOM),
    maxZoom: Math.min(level + 2, LAST_CLUSTERED_ZOOM),
    map: ({ count }) => ({ count }),
    reduce: (sum, { count }) => {
      sum.count += count;
    },
  }).load([
    ...pins.map((pin) => feature(pin, { count: 1, pin })),
    ...crowds.map((crowd) => feature(crowd, { count: crowdSize(crowd) })),
  ]);

  const markers: Markers = { pins: [], clusters: [] };
  for (const { properties, geometry } of index.getClusters([-180, -90, 180, 90], level)) {
    if (properties.pin) {
      markers.pins.push(properties.pin);
      continue;
    }
    const [lng = 0, lat = 0] = geometry.coordinates;
    const opensAt =
      'cluster_id' in properties ? index.getClusterExpansionZoom(properties.cluster_id) : level + 3;
    markers.clusters.push({
      id: `${lat},${lng},${properties.count}`,
      lat,
      lng,
      count: properties.count,
      opensAt,
    });
  }
  return markers;
}

/** What to draw for the spots in view. `zoom` counts 256-point tiles, as Google Maps does. */
export function markersFor(view: Tile, zoom: number, selected: Pin | null = null): Markers {
  const others = view.pins.filter((pin) => pin.id !== selected?.id);
  const few = view.crowds.length === 0 && view.pins.length <= MOST_SINGLE_PINS;
  const { pins, clusters } = few
    ? { pins: others, clusters: [] }
    : clustered({ ...view, pins: others }, zoom);
  // In a steady order, so that a tap makes the map move no marker's view.
  return { pins: [...pins, ...(selected ? [selected] : [])].sort((a, b) => b.lat - a.lat), clusters };
}
