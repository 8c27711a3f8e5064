import { NEW_SPOT_REWARD } from '@/domain/rewards/rewards';
import { rewardClock } from '@/domain/spots/reward';
import type { Spot } from '@/domain/spots/spot';
import type { Millis } from '@/domain/time';
import type { Sweep, Trigger } from '../core/area';
import { finishAll } from '../core/background';
import { collectionOf } from '../core/collections';
import { find, pagesOf } from '../core/reads';
import { Work } from '../core/work';
import { postToLedger } from '../rewards/ledger';

function clockIsStale(spot: Spot, now: Millis): boolean {
  return rewardClock(spot, now).rewardPausedAt !== (spot.rewardPausedAt ?? null);
}

/** Stops the wait for a reward when its spot is hidden, and starts it again when the spot returns. */
export const keepRewardClock: Trigger<'spots'> = async (server, { id, after }) => {
  if (!after || !clockIsStale(after, server.now)) return;
  await Work.run(server, async (work) => {
    const ref = work.db.spots.doc(id);
    const spot = await work.read(ref);
    if (spot && clockIsStale(spot, work.now)) work.update(ref, rewardClock(spot, work.now));
  });
};

async function reportStatuses({ server }: Work, spotId: string): Promise<string[]> {
  const reports = collectionOf<{ status: string }>(server.firestore, 'reports');
  const about = await find(reports.where('targetType', '==', 'spot').where('targetId', '==', spotId));
  return about.map(({ status }) => status);
}

async function settleReward(work: Work, spotId: string): Promise<void> {
  const ref = work.db.spots.doc(spotId);
  const spot = await work.read(ref);
  if (spot?.status !== 'visible') return;
  const { rewardDueAt } = rewardClock(spot, work.now);
  if (rewardDueAt === null || rewardDueAt > work.now) return;

  const statuses = await reportStatuses(work, spotId);
  const upheld = statuses.includes('actioned');
  if (!upheld && statuses.includes('open')) return;

  work.update(ref, { rewardDueAt: null, rewardPausedAt: null });
  const creator = !upheld && spot.creatorId && (await work.account(spot.creatorId));
  // An entry for a closed account could outlive its erasure.
  if (!creator || creator.closed) return;
  if (
    await postToLedger(work, creator, {
      ...NEW_SPOT_REWARD,
      reason: 'newSpot',
      refId: spotId,
      label: spot.name,
    })
  )
    creator.stats.spots += 1;
}

export const payRewards: Sweep = async (server) => {
  const due = server.db.spots
    .where('status', '==', 'visible')
    .where('rewardDueAt', '<=', server.now)
    .orderBy('rewardDueAt');
  const payments: Promise<void>[] = [];
  for await (const page of pagesOf(due)) {
    // In turn, since several may pay into one account. One that fails holds up no other.
    for (const { id } of page) {
      const payment = Work.run(server, (work) => settleReward(work, id));
      payments.push(payment);
      await Promise.allSettled([payment]);
    }
  }
  await finishAll(payments);
};
