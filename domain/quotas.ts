import { type Millis, utcDay } from './time';

/** How much one member may do in one UTC day. */
const DAILY_QUOTAS = {
  checkIns: 60,
  spots: 10,
  photos: 100,
  friendRequests: 100,
  reports: 30,
} as const;

type Quota = keyof typeof DAILY_QUOTAS;
export type Spending = Partial<Record<Quota, number>>;

export interface Usage {
  day: string;
  spent: Spending;
}

/** The usage after `spending`, or null if that would pass a quota. */
export function spend(usage: Usage, spending: Spending, now: Millis): Usage | null {
  const day = utcDay(now);
  const spent: Spending = usage.day === day ? { ...usage.spent } : {};
  for (const [quota, amount] of Object.entries(spending) as [Quota, number][]) {
    const total = (spent[quota] ?? 0) + amount;
    if (total > DAILY_QUOTAS[quota]) return null;
    spent[quota] = total;
  }
  return { day, spent };
}
