import { FieldPath } from 'firebase-admin/firestore';
import { handleKey } from '@/domain/accounts/fields';
import type { Profile } from '@/domain/accounts/user';
import { handlePrefix, searchProblem } from '@/domain/friends/handle-search';
import { circleOf, visiblePeople } from '../accounts/people';
import type { Handler } from '../core/area';
import { pagesOf } from '../core/reads';

const MOST_RESULTS = 20;

export const searchMembers: Handler<'searchMembers'> = async (call, { query }) => {
  if (searchProblem(query)) return [];
  const first = handleKey(handlePrefix(query));
  // A tilde sorts after every character of a handle.
  const handles = call.db.handles
    .where(FieldPath.documentId(), '>=', first)
    .where(FieldPath.documentId(), '<', `${first}~`);
  const circle = await circleOf(call, call.userId);

  // Reads on past those who are hidden, so that a short list does not give them away.
  const found: Profile[] = [];
  for await (const page of pagesOf(handles, MOST_RESULTS)) {
    const others = page.map((handle) => handle.data().userId).filter((id) => id !== call.userId);
    found.push(...(await visiblePeople(call, circle, others)));
    if (found.length >= MOST_RESULTS) break;
  }
  return found.slice(0, MOST_RESULTS);
};
