import { useEffect, useState } from 'react';
import { useAdapters } from '@/contexts/adapters';
import { type Millis, MINUTE } from '@/domain/time';

/** The time, fresh enough for "5 min ago". */
export function useNow(): Millis {
  const { clock } = useAdapters();
  const [now, setNow] = useState(() => clock.now());
  useEffect(() => {
    const timer = setInterval(() => setNow(clock.now()), MINUTE / 2);
    return () => clearInterval(timer);
  }, [clock]);
  return now;
}
