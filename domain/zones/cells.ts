import { decode, encode } from '@googlemaps/polyline-codec';
import { type Bounds, overlaps } from '../geo/bounds';
import { cellsCovering, finestLength } from '../geo/cells';
import { boundsOf, DECIMALS, type ZoneShape } from './zone';

/** `zoneCells/{geohash}`: the active zones that are filed under one cell. */
export interface ZoneCell {
  /** See `packZones`. */
  zones: string;
  /** The cell grew too large, so all but its widest zones are in the cells one character longer. */
  split: boolean;
}

type PackedZone = [id: string, name: string, ...rings: string[]];

/** The geohash lengths at which zones are filed: small ones at 5, large ones shorter. */
const FILING_LENGTHS = [3, 4, 5] as const;
const MOST_CELLS_A_ZONE = 4;

export function packZones(zones: ZoneShape[]): string {
  return JSON.stringify(
    zones.map(({ id, name, polygon }): PackedZone => [
      id,
      name,
      ...polygon.coordinates.map((ring) => encode(ring, DECIMALS)),
    ]),
  );
}

export function unpackZones(packed: string): ZoneShape[] {
  return (JSON.parse(packed) as PackedZone[]).map(([id, name, ...rings]) => {
    const polygon = { type: 'Polygon' as const, coordinates: rings.map((ring) => decode(ring, DECIMALS)) };
    return { id, name, polygon, bounds: boundsOf(polygon) };
  });
}

/** The cells under which a zone with these bounds is filed. */
export function filingCells(bounds: Bounds): string[] {
  return cellsCovering(
    bounds,
    Math.max(FILING_LENGTHS[0], finestLength(bounds, FILING_LENGTHS[2], MOST_CELLS_A_ZONE)),
  );
}

/** Every active zone that touches one of `areas`. The app and the server each bring their own `read`. */
export async function loadZones(
  areas: Bounds[],
  read: (cell: string) => Promise<ZoneCell | null>,
): Promise<ZoneShape[]> {
  const found = new Map<string, ZoneShape>();
  const coverings: string[][] = [];
  const covering = (length: number): string[] =>
    (coverings[length] ??= [...new Set(areas.flatMap((area) => cellsCovering(area, length)))]);

  async function visit(id: string): Promise<void> {
    const cell = await read(id);
    if (!cell) return;
    for (const zone of unpackZones(cell.zones)) {
      if (areas.some((area) => overlaps(area, zone.bounds))) found.set(zone.id, zone);
    }
    if (cell.split)
      await Promise.all(
        covering(id.length + 1)
          .filter((child) => child.startsWith(id))
          .map(visit),
      );
  }

  await Promise.all(FILING_LENGTHS.flatMap(covering).map(visit));
  return [...found.values()];
}
