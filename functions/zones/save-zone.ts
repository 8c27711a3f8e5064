import { Refusal } from '@/domain/refusal';
import { filingCells, packZones, unpackZones } from '@/domain/zones/cells';
import { boundsOf } from '@/domain/zones/zone';
import type { Handler } from '../core/area';

export const saveZone: Handler<'saveZone'> = (call, { zoneId, name, polygon, source, active }) =>
  call.commit(async (work) => {
    const { restrictedZones, zoneCells } = work.db;
    const ref = zoneId ? restrictedZones.doc(zoneId) : restrictedZones.doc();
    const earlier = zoneId ? await work.read(ref) : null;
    if (zoneId && !earlier) throw new Refusal('not-found');

    const shape = { id: ref.id, name, polygon, bounds: boundsOf(polygon) };
    const cells = active ? filingCells(shape.bounds) : [];
    for (const cell of new Set([...cells, ...(earlier ? filingCells(earlier.bounds) : [])])) {
      const stored = await work.read(zoneCells.doc(cell));
      const others = stored ? unpackZones(stored.zones).filter((zone) => zone.id !== ref.id) : [];
      work.set(zoneCells.doc(cell), {
        zones: packZones(cells.includes(cell) ? [...others, shape] : others),
        split: false,
      });
    }
    work.set(ref, { ...shape, polygon: JSON.stringify(polygon), source, active, updatedAt: work.now });
    return { zoneId: ref.id };
  });
