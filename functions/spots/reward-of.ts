import { ledgerId } from '@/domain/rewards/ledger';
import type { SpotReward } from '@/domain/spots/reward';
import type { Spot } from '@/domain/spots/spot';
import type { Call } from '../core/area';
import { read } from '../core/reads';

/** Where the reward for one of the caller's own spots stands. */
export async function rewardOf({ db, userId }: Call, { id, status, rewardDueAt }: Spot): Promise<SpotReward> {
  if (rewardDueAt !== null)
    return status === 'visible' ? { state: 'due', at: rewardDueAt } : { state: 'held' };
  return { state: (await read(db.ledger.doc(ledgerId(userId, 'newSpot', id)))) ? 'paid' : 'forfeited' };
}
