import type { Fix } from '@/domain/geo/point';
import { presenceProblem } from '@/domain/geo/presence';
import { Refusal } from '@/domain/refusal';
import { canOpen, type Spot } from '@/domain/spots/spot';
import type { Call, Handler } from '../core/area';
import { read } from '../core/reads';
import { createPhotos } from './create-photos';
import { refreshCover } from './totals';

async function readVisit({ db, userId }: Call, spotId: string): Promise<{ spot: Spot; visited: boolean }> {
  const [spot, visit] = await Promise.all([read(db.spots.doc(spotId)), read(db.visits(userId).doc(spotId))]);
  if (!spot || !canOpen(spot)) throw new Refusal('not-found');
  return { spot, visited: spot.creatorId === userId || visit !== null };
}

/** A zone forbids smoking, not photographs, and the position is not kept. */
async function requireNearby({ db, userId, now }: Call, target: Spot, fix?: Fix | null): Promise<void> {
  if (!fix) throw new Refusal('not-visited');
  const lastSeen = (await read(db.whereabouts.doc(userId)))?.lastSeen;
  const problem = presenceProblem({ target, fix, now, zones: [], lastSeen });
  if (problem) throw new Refusal(problem.code === 'too-far' ? 'not-visited' : problem.code);
}

export const hasVisited: Handler<'hasVisited'> = async (call, { spotId }) => ({
  visited: (await readVisit(call, spotId)).visited,
});

export const addPhotos: Handler<'addPhotos'> = async (call, { spotId, photos, fix }) => {
  const added = await call.commit(async (work, user) => {
    const { spot, visited } = await readVisit(call, spotId);
    if (!visited) await requireNearby(call, spot, fix);
    const pictures = await createPhotos(work, user, photos, { spotId, checkInId: null, shared: true });
    return { photoIds: pictures.map(({ id }) => id) };
  });
  // The trigger does this too, but later than the app asks for the spot again.
  await refreshCover(call, spotId);
  return added;
};
