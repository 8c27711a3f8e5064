import type { Fix, Point } from '@/domain/geo/point';
import { presenceProblem } from '@/domain/geo/presence';
import { Refusal } from '@/domain/refusal';
import { stillCounting } from '@/domain/rewards/rewards';
import { DAY } from '@/domain/time';
import type { Whereabouts } from '../core/collections';
import type { Work } from '../core/work';
import { zonesAt } from '../zones/zones-at';

/** In three days the speed limit reaches anywhere on Earth, so an older position proves nothing. */
const REMEMBERED_FOR = 3 * DAY;

/**
 * Refuses unless the member really is at `target` and may smoke there, and remembers where they were.
 * The record that it returns is saved with the work, so the caller can add to it.
 */
export async function requirePresence(
  work: Work,
  userId: string,
  target: Point,
  fix: Fix,
): Promise<Whereabouts> {
  const { now } = work;
  const ref = work.db.whereabouts.doc(userId);
  const [stored, zones] = await Promise.all([work.read(ref), zonesAt(work.server, [target, fix])]);

  const problem = presenceProblem({ target, fix, now, zones, lastSeen: stored?.lastSeen });
  if (problem) throw new Refusal(problem.code, problem);

  const whereabouts = {
    lastSeen: { lat: fix.lat, lng: fix.lng, at: now },
    rewarded: stillCounting(stored?.rewarded ?? [], now),
    expiresAt: new Date(now + REMEMBERED_FOR),
  };
  work.set(ref, whereabouts);
  return whereabouts;
}
