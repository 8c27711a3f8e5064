import type { CheckIn } from '@/domain/check-ins/check-in';
import type { CheckInForm } from '@/domain/check-ins/contract';
import { Refusal } from '@/domain/refusal';
import { catalogueStrain } from '@/domain/strains/catalogue';
import { strainKey } from '@/domain/strains/strain';
import type { Work } from '../core/work';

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

/** Others are dropped without a word: a refusal would tell the author who has blocked them. */
async function taggableFriends(
  work: Work,
  userId: string,
  { visibility, taggedUserIds }: CheckInForm,
): Promise<string[]> {
  if (visibility === 'private' || !taggedUserIds?.length) return [];
  const circle = await work.read(work.db.circles.doc(userId));
  return [...new Set(taggedUserIds)].filter((id) => circle?.friendIds.includes(id));
}

/** What a member typed and chose, as a check-in stores it. */
export async function detailsFrom(work: Work, userId: string, input: CheckInForm): Promise<Details> {
  return {
    ...strainFields(input),
    form: input.form,
    note: input.note || null,
    visibility: input.visibility,
    taggedUserIds: await taggableFriends(work, userId, input),
  };
}
