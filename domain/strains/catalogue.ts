import { INDICA, HYBRID, SATIVA, UNKNOWN } from './names';
import { type Strain, strainKey, type StrainType } from './strain';

function listed(names: string, type: StrainType): Strain[] {
  return names
    .trim()
    .split(/,\s+/)
    .map((name) => ({ id: strainKey(name), name, type }));
}

export const STRAINS: readonly Strain[] = [
  ...listed(HYBRID, 'hybrid'),
  ...listed(INDICA, 'indica'),
  ...listed(SATIVA, 'sativa'),
  ...listed(UNKNOWN, 'unknown'),
];

export function catalogueStrain(id: string): Strain | undefined {
  return STRAINS.find((strain) => strain.id === id);
}

/** The catalogue's entry for a typed name, or else a strain of the member's own. */
export function strainNamed(name: string): Strain {
  const id = strainKey(name);
  return catalogueStrain(id) ?? { id, name, type: 'unknown' };
}

/** Matches for typed text: an exact one, then recent ones, then names that begin with it, then the rest. */
export function searchStrains(typed: string, recent: readonly Strain[]): Strain[] {
  const key = strainKey(typed);
  if (key === '') return [...recent];
  const isRecent = (strain: Strain): boolean => recent.some(({ id }) => id === strain.id);
  const order = (strain: Strain): number =>
    [strain.id === key, isRecent(strain), strain.id.startsWith(key), true].indexOf(true);
  return [...recent, ...STRAINS.filter((strain) => !isRecent(strain))]
    .filter((strain) => strain.id.includes(key))
    .sort((a, b) => order(a) - order(b));
}
