import type { CollectionReference } from 'firebase-admin/firestore';
import { withCause } from '@/domain/content-status';
import type { Spot } from '@/domain/spots/spot';
import type { Moves } from '@/domain/zones/filing';
import { type SpotEffect, zoneAt, type ZoneShape } from '@/domain/zones/zone';
import type { Trigger } from '../core/area';
import { collectionOf } from '../core/collections';
import { pagesOf, read } from '../core/reads';
import type { Server } from '../core/server';
import { Work } from '../core/work';
import { notify } from '../notifications/notify';
import { cellsUnder, effectOn, NO_EFFECT, outOfLine, spotsIn, together } from './spots-under';
import { zonesAt } from './zones-at';

/** `spotChecks/{id}`: zones changed in these cells, and their spots have yet to follow. */
interface SpotCheck {
  cells: string[];
}

function spotChecks({ firestore }: Server): CollectionReference<SpotCheck> {
  return collectionOf(firestore, 'spotChecks');
}

/** Saved with the zones, so that a sweep can finish the check if its caller is cut short. Returns its id. */
export function planSpotCheck(work: Work, moves: Moves): string {
  const ref = spotChecks(work.server).doc();
  const cells = cellsUnder(moves);
  if (cells.length > 0) work.set(ref, { cells });
  return ref.id;
}

async function hideOrRestore(
  work: Work,
  spot: Spot,
  zone: ZoneShape | undefined,
  checkId: string,
): Promise<void> {
  const next = withCause(spot, 'zone', Boolean(zone));
  work.update(work.db.spots.doc(spot.id), next);
  if (!spot.creatorId || (!zone && next.status !== 'visible')) return;
  await notify(work, {
    userId: spot.creatorId,
    type: 'moderation',
    refId: spot.id,
    opens: 'spot',
    occasion: checkId,
    message: zone
      ? `Your spot “${spot.name}” is off the map, because it lies in the restricted zone “${zone.name}”.`
      : `Your spot “${spot.name}” is back on the map. It no longer lies in a restricted zone.`,
  });
}

/** Reads the spots and the zones again, so that two changes to one place end right in either order. */
async function bringIntoLine(work: Work, spots: Spot[], checkId: string): Promise<SpotEffect> {
  const [zones, current] = await Promise.all([
    zonesAt(work.server, spots, (ref) => work.read(ref)),
    Promise.all(spots.map(({ id }) => work.read(work.db.spots.doc(id)))),
  ]);
  const changing = outOfLine(
    current.filter((spot) => spot !== null),
    zones,
  );
  await Promise.all(changing.map((spot) => hideOrRestore(work, spot, zoneAt(zones, spot), checkId)));
  return effectOn(changing);
}

/** Hides the spots that are now in a zone, and restores those that no longer are. */
export async function runSpotCheck(server: Server, checkId: string): Promise<SpotEffect> {
  const ref = spotChecks(server).doc(checkId);
  const check = await read(ref);
  let effect = NO_EFFECT;
  if (!check) return effect;

  await Promise.all(
    check.cells.map(async (cell) => {
      for await (const spots of spotsIn(server, cell)) {
        const suspects = outOfLine(spots, await zonesAt(server, spots));
        if (suspects.length === 0) continue;
        const done = await Work.run(server, (work) => bringIntoLine(work, suspects, checkId));
        effect = together(effect, done);
      }
    }),
  );
  await ref.delete();
  return effect;
}

export async function finishSpotChecks(server: Server): Promise<SpotEffect> {
  let effect = NO_EFFECT;
  for await (const page of pagesOf(spotChecks(server)))
    for (const { id } of page) effect = together(effect, await runSpotCheck(server, id));
  return effect;
}

/** A spot and a zone that are saved in the same moment each miss the other. */
export const checkNewSpot: Trigger<'spots'> = async (server, { before, after }) => {
  if (before || !after || !zoneAt(await zonesAt(server, [after]), after)) return;
  await Work.run(server, (work) => bringIntoLine(work, [after], 'added'));
};
