import { type Millis, MINUTE, utcDay } from '../time';

export const MINIMUM_AGE = 18;

/** Judged by the calendar where the person is. Someone born on 29 February comes of age on 1 March. */
export function isAdult(birthDate: string, now: Millis, utcOffsetMinutes: number): boolean {
  const today = utcDay(now + utcOffsetMinutes * MINUTE);
  const latestBirthDate = `${Number(today.slice(0, 4)) - MINIMUM_AGE}${today.slice(4)}`;
  return birthDate <= latestBirthDate;
}
