import type { LedgerEntry } from '../rewards/ledger';
import { counted } from '../text';

/** What a ledger entry was for, in plain words. */
export function describeEntry({ reason, reverses, label }: LedgerEntry): string {
  const named = (words: string): string => (label ? `${words}: ${label}` : words);
  switch (reason) {
    case 'checkIn':
      return 'Checked in';
    case 'newSpot':
      return named('Added a spot');
    case 'achievement':
      return named('Achievement');
    case 'purchase':
      return `Bought ${label ?? 'an item'}`;
    case 'reversal':
      return reverses === 'newSpot' ? named('Spot removed') : 'Check-in removed';
  }
}

/** Such as "+25 Buds" or "−20 XP". */
export function signed(amount: number, one: string, many?: string): string {
  return `${amount < 0 ? '−' : '+'}${counted(Math.abs(amount), one, many)}`;
}
