import { useMemo, useState } from 'react';
import type { CheckIn } from '@/domain/check-ins/check-in';

interface HeldBack {
  shown: CheckIn[] | undefined;
  waiting: number;
  setHolding(holding: boolean): void;
}

/** While it holds, check-ins that would push the listed ones down wait. Edits, removals and older pages pass. */
export function useHeldBack(checkIns: CheckIn[] | undefined): HeldBack {
  const [listed, setListed] = useState<CheckIn[]>();
  const shown = useMemo(() => {
    const oldest = listed?.at(-1);
    if (!listed || !oldest) return checkIns;
    const ids = new Set(listed.map(({ id }) => id));
    return checkIns?.filter(({ id, createdAt }) => ids.has(id) || createdAt <= oldest.createdAt);
  }, [checkIns, listed]);

  return {
    shown,
    waiting: (checkIns?.length ?? 0) - (shown?.length ?? 0),
    setHolding(holding) {
      if (holding !== (listed !== undefined)) setListed(holding ? checkIns : undefined);
    },
  };
}
