import type { Millis } from '../time';

export type LedgerReason = 'checkIn' | 'newSpot' | 'achievement' | 'purchase' | 'reversal';

/** `ledger/{id}`. A member's balance is always the sum of their entries. */
export interface LedgerEntry {
  id: string;
  userId: string;
  deltaBuds: number;
  deltaXp: number;
  reason: LedgerReason;
  refId: string;
  /** The name of the added spot, achievement or item. Check-ins have none: their entries outlive them. */
  label: string | null;
  /** For a reversal, the kind of reward that it takes back. */
  reverses: LedgerReason | null;
  createdAt: Millis;
}

/** One id for each member, reason and subject, so that nothing can be paid twice. */
export function ledgerId(userId: string, reason: LedgerReason, refId: string): string {
  return `${userId}_${reason}_${refId}`;
}
