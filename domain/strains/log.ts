import { strainKey, type StrainLogEntry } from './strain';

export type LogOrder = 'count' | 'newest' | 'name';

export const LOG_ORDER_NAMES: Record<LogOrder, string> = {
  count: 'Most tried',
  newest: 'Newest',
  name: 'A–Z',
};

type Comparison = (a: StrainLogEntry, b: StrainLogEntry) => number;

const COMPARISONS: Record<LogOrder, Comparison> = {
  count: (a, b) => b.count - a.count,
  newest: (a, b) => b.firstTriedAt - a.firstTriedAt,
  name: (a, b) => a.name.localeCompare(b.name),
};

/** The entries whose name holds what was typed, or whose type it names, in the chosen order. */
export function browseLog(log: StrainLogEntry[], typed: string, order: LogOrder): StrainLogEntry[] {
  const key = strainKey(typed);
  return log
    .filter(({ id, type }) => id.includes(key) || type === key)
    .sort((a, b) => COMPARISONS[order](a, b) || b.lastTriedAt - a.lastTriedAt);
}
