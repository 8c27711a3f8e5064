import { useMemo, useState } from 'react';
import { useAdapters } from '@/contexts/adapters';
import { useMember } from '@/contexts/member';
import { browseLog, type LogOrder } from '@/domain/strains/log';
import type { StrainLogEntry } from '@/domain/strains/strain';
import { readStrainLog } from '@/services/strain-log';
import { MY_CHECK_INS_KEY } from '../check-ins/use-recent-strains';
import type { Loaded } from '../data/loaded';
import { useFetched } from '../data/use-fetched';

/** Its `data` is what the search and the order leave of `all`. */
export interface StrainLog extends Loaded<StrainLogEntry[]> {
  all: StrainLogEntry[];
  typed: string;
  order: LogOrder;
  setTyped(typed: string): void;
  setOrder(order: LogOrder): void;
}

export function useStrainLog(enabled: boolean): StrainLog {
  const { connection } = useAdapters();
  const { me } = useMember();
  const [typed, setTyped] = useState('');
  const [order, setOrder] = useState<LogOrder>('count');
  const log = useFetched([...MY_CHECK_INS_KEY, 'strainLog'], () => readStrainLog(connection, me.id), {
    enabled,
    keepCopy: true,
  });
  const data = useMemo(() => log.data && browseLog(log.data, typed, order), [log.data, typed, order]);
  return { ...log, data, all: log.data ?? [], typed, order, setTyped, setOrder };
}
