import { counted } from '@/domain/text';
import type { SpotEffect } from '@/domain/zones/zone';

/** What a change did, for a toast. */
export function effectText({ hidden, restored }: SpotEffect): string {
  const parts = [
    hidden > 0 && `${counted(hidden, 'spot')} hidden`,
    restored > 0 && `${counted(restored, 'spot')} restored`,
  ];
  return `${parts.filter(Boolean).join(', ') || 'No spot was affected'}.`;
}
