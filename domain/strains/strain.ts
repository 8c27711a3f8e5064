import { fold, tidyLine } from '../text';
import type { Millis } from '../time';

export const STRAIN_NAME_MAX = 60;

export type StrainType = 'indica' | 'sativa' | 'hybrid' | 'unknown';

export const STRAIN_TYPE_NAMES: Record<StrainType, string> = {
  indica: 'Indica',
  sativa: 'Sativa',
  hybrid: 'Hybrid',
  unknown: 'Unknown type',
};

/** `strains/{id}`. */
export interface Strain {
  id: string;
  name: string;
  type: StrainType;
}

/** `users/{uid}/strainLog/{id}`. */
export interface StrainLogEntry extends Strain {
  count: number;
  firstTriedAt: Millis;
  lastTriedAt: Millis;
}

/** One id for a strain however its name is typed: case, accents, spaces and punctuation do not count. */
export function strainKey(name: string): string {
  const letters = fold(name).replace(/ /g, '') || tidyLine(name);
  return letters.replace(/[^a-z0-9]/g, (unit) => `U${unit.charCodeAt(0).toString(36)}`).slice(0, 300);
}
