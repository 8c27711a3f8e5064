import { useMemo } from 'react';
import type { CheckIn } from '@/domain/check-ins/check-in';
import type { MySpot } from '@/domain/spots/contract';
import type { StrainLogEntry } from '@/domain/strains/strain';
import { useMyCheckIns } from '../check-ins/use-my-check-ins';
import type { Loaded } from '../data/loaded';
import type { Paged } from '../data/use-paged';
import { useMySpots } from '../spots/use-my-spots';
import { type StrainLog, useStrainLog } from './use-strain-log';

export type RecordEntry =
  | { part: 'checkIns'; item: CheckIn }
  | { part: 'strains'; item: StrainLogEntry }
  | { part: 'spots'; item: MySpot };

export type RecordPart = RecordEntry['part'] | 'photos';

interface MemberRecord
  extends Loaded<RecordEntry[]>, Partial<Pick<Paged<RecordEntry>, 'hasMore' | 'loadMore'>> {
  strainLog: StrainLog;
}

/** Photos are no rows: their section loads them itself. */
const NO_ROWS: Loaded<never[]> = { data: [], error: null, offline: false, retry: () => undefined };

/** One part of what the member has done. The others are not read until they are opened. */
export function useRecord(part: RecordPart): MemberRecord {
  const checkIns = useMyCheckIns(part === 'checkIns');
  const strains = useStrainLog(part === 'strains');
  const spots = useMySpots(part === 'spots');
  const source = { checkIns, strains, spots, photos: NO_ROWS }[part];
  const items = source.data;
  const data = useMemo(() => items?.map((item) => ({ part, item }) as RecordEntry), [items, part]);
  return { ...source, data, strainLog: strains };
}
