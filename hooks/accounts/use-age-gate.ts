import { create } from 'zustand';
import { isAdult } from '@/domain/accounts/age';
import type { Millis } from '@/domain/time';

interface AgeGate {
  /** An adult's date of birth, on its way to Profile setup. */
  birthDate: string | null;
  turnedAway: boolean;
}

/** In memory only: nothing about a visitor is stored. */
export const useAgeGate = create<AgeGate>(() => ({ birthDate: null, turnedAway: false }));

export function utcOffsetAt(now: Millis): number {
  return 0 - new Date(now).getTimezoneOffset();
}

export function passAgeGate(birthDate: string, now: Millis): boolean {
  const adult = isAdult(birthDate, now, utcOffsetAt(now));
  useAgeGate.setState({ birthDate: adult ? birthDate : null, turnedAway: !adult });
  return adult;
}
