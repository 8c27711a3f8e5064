import type { User } from '@/domain/accounts/user';
import { type LedgerEntry, ledgerId, type LedgerReason } from '@/domain/rewards/ledger';
import { rankFor } from '@/domain/rewards/ranks';
import { type Reward, takenBack } from '@/domain/rewards/rewards';
import { weekId } from '@/domain/time';
import type { Work } from '../core/work';

interface Posting extends Reward {
  reason: LedgerReason;
  refId: string;
  label?: string | null;
  reverses?: LedgerReason;
}

/**
 * The only code that changes Buds, XP, rank or the weekly sum. Amounts are signed. Returns null, and changes
 * nothing, if this member already has an entry for the same reason and subject.
 */
export async function postToLedger(work: Work, user: User, posting: Posting): Promise<LedgerEntry | null> {
  const { buds, xp, reason, refId, label = null, reverses = null } = posting;
  const ref = work.db.ledger.doc(ledgerId(user.id, reason, refId));
  if (await work.read(ref)) return null;
  if (user.buds + buds < 0 || user.xp + xp < 0)
    throw new RangeError(`A ${reason} entry would overdraw an account`);

  user.buds += buds;
  user.xp += xp;
  user.rank = rankFor(user.xp);
  if (xp !== 0) user.xpUnpublished = true;
  if (xp > 0) {
    const id = weekId(work.now);
    // A slow call from Sunday can land after Monday's first, and must not turn the week back.
    if (id >= user.week.id) user.week = { id, xp: (user.week.id === id ? user.week.xp : 0) + xp };
  }

  const entry = {
    id: ref.id,
    userId: user.id,
    deltaBuds: buds,
    deltaXp: xp,
    reason,
    refId,
    label,
    reverses,
    createdAt: work.now,
  };
  work.set(ref, entry);
  return entry;
}

/** Takes back a check-in's or a spot's reward, if it had one: once, and never below zero. */
export async function reverseReward(
  work: Work,
  user: User,
  reason: 'checkIn' | 'newSpot',
  refId: string,
): Promise<void> {
  const paid = await work.read(work.db.ledger.doc(ledgerId(user.id, reason, refId)));
  if (!paid) return;
  const { buds, xp } = takenBack({ buds: paid.deltaBuds, xp: paid.deltaXp }, user);
  // Subtracting from 0 avoids storing -0.
  await postToLedger(work, user, {
    buds: 0 - buds,
    xp: 0 - xp,
    reason: 'reversal',
    refId,
    label: paid.label,
    reverses: reason,
  });
}
