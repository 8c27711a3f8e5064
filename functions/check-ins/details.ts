import type { CheckIn } from '@/domain/check-ins/check-in';
import type { CheckInForm } from '@/domain/check-ins/contract';
import { emptyCircle } from '@/domain/friends/circle';
import { Refusal } from '@/domain/refusal';
import { catalogueStrain } from '@/domain/strains/catalogue';
import { strainKey } from '@/domain/strains/strain';
import type { Work } from '../core/work';
import { hasRemovedTag } from './removed-tags';

type StrainFields = Pick<CheckIn, 'strainId' | 'strainText' | 'strainName' | 'strainKey'>;
type Details = StrainFields & Pick<CheckIn, 'form' | 'note' | 'visibility' | 'taggedUserIds'>;

function strainFields({ strainId, strainText }: CheckInForm): StrainFields {
  const key = strainId ?? strainKey(strainText ?? '');
  const known = catalogueStrain(key);
  if (known) return { strainId: known.id, strainText: null, strainName: known.name, strainKey: key };
  if (strainId) throw new Refusal('unknown-strain');
  return {
    strainId: null,
    strainText: strainText || null,
    strainName: strainText || null,
    strainKey: key || null,
  };
}

/**
 * Friends can be tagged, unless they took their tag off this check-in, and a tag outlasts the friendship.
 * Others are dropped without a word: a refusal would tell the author who has blocked them.
 */
async function allowedTags(
  work: Work,
  userId: string,
  { visibility, taggedUserIds }: CheckInForm,
  edited?: CheckIn,
): Promise<string[]> {
  if (visibility === 'private' || !taggedUserIds?.length) return [];
  const { friendIds, hiddenIds } = (await work.read(work.db.circles.doc(userId))) ?? emptyCircle();

  async function isAllowed(id: string): Promise<boolean> {
    if (edited?.taggedUserIds.includes(id)) return !hiddenIds.includes(id);
    return friendIds.includes(id) && !(edited && (await hasRemovedTag(work, edited.id, id)));
  }

  const wanted = [...new Set(taggedUserIds)];
  const allowed = await Promise.all(wanted.map(isAllowed));
  return wanted.filter((_, index) => allowed[index]);
}

/** What a member typed and chose, as a check-in stores it. */
export async function detailsFrom(
  work: Work,
  userId: string,
  input: CheckInForm,
  edited?: CheckIn,
): Promise<Details> {
  return {
    ...strainFields(input),
    form: input.form,
    note: input.note || null,
    visibility: input.visibility,
    taggedUserIds: await allowedTags(work, userId, input, edited),
  };
}
