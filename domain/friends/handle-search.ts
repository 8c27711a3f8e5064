import type { Profile } from '../accounts/user';
import { fold } from '../text';

export const SEARCH_LENGTH = { min: 2, max: 60 } as const;

/** The start of a handle, however it was typed: case, accents, an @ and a space for an underscore do not count. */
export function handlePrefix(typed: string): string {
  return typed.split('_').map(fold).join('_').replace(/ /g, '_');
}

/** Why what was typed cannot be searched for, if that is so. */
export function searchProblem(typed: string): string | null {
  const prefix = handlePrefix(typed);
  if (/\W/.test(prefix)) return 'A handle has only the letters A–Z, digits and underscores.';
  return prefix.length < SEARCH_LENGTH.min
    ? `Type at least ${SEARCH_LENGTH.min} characters of their handle.`
    : null;
}

/** Those whose name or handle holds what was typed. */
export function peopleMatching(people: Profile[], typed: string): Profile[] {
  const wanted = fold(typed);
  if (!wanted) return people;
  return people.filter(({ displayName, handle }) => fold(`${displayName} ${handle}`).includes(wanted));
}
