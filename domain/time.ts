/** Milliseconds since the Unix epoch. Every stored moment has this form. */
export type Millis = number;

export interface Clock {
  now(): Millis;
}

export const MINUTE = 60_000;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;
export const WEEK = 7 * DAY;

/** The epoch fell on a Thursday. */
const FIRST_MONDAY = 4 * DAY;

/** The UTC day as `YYYY-MM-DD`. */
export function utcDay(at: Millis): string {
  return new Date(at).toISOString().slice(0, 10);
}

/** Monday 00:00 UTC of the week that holds `at`. */
export function weekStart(at: Millis): Millis {
  return Math.floor((at - FIRST_MONDAY) / WEEK) * WEEK + FIRST_MONDAY;
}

/** A week is named after its Monday. */
export function weekId(at: Millis): string {
  return utcDay(weekStart(at));
}
