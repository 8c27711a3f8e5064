import { ledgerId } from '@/domain/rewards/ledger';
import type { Spot } from '@/domain/spots/spot';
import type { Work } from '../core/work';
import { reverseReward } from '../rewards/ledger';

/** Undoes what a spot gave its creator, once: a paid reward is reversed, and one still to come is cancelled. */
export async function withdrawSpot(work: Work, spot: Spot): Promise<void> {
  const { db } = work;
  if (spot.rewardDueAt !== null)
    return work.update(db.spots.doc(spot.id), { rewardDueAt: null, rewardPausedAt: null });

  const creator = spot.creatorId && (await work.account(spot.creatorId));
  if (!creator) return;
  const [paid, reversed] = await Promise.all([
    work.read(db.ledger.doc(ledgerId(creator.id, 'newSpot', spot.id))),
    work.read(db.ledger.doc(ledgerId(creator.id, 'reversal', spot.id))),
  ]);
  if (!paid || reversed) return;
  await reverseReward(work, creator, 'newSpot', spot.id);
  creator.stats.spots -= 1;
}
