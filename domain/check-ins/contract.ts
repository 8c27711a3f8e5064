import { z } from 'zod/v3';
import { action } from '../action';
import { fix, id, line, paragraphs, requestId } from '../fields';
import { uploadedPhoto } from '../photos/fields';
import type { NoRewardReason, Reward } from '../rewards/rewards';
import { STRAIN_NAME_MAX } from '../strains/strain';
import { type CheckIn, FORMS, MOST_TAGS, NOTE_MAX, VISIBILITIES } from './check-in';

export interface CheckInOutcome {
  checkInId: string;
  /** As first posted, which a retry of the same request does not change. */
  visibility: CheckIn['visibility'];
  reward: Reward | null;
  noReward: NoRewardReason | null;
  /** Set when this check-in reached it. */
  newRank: number | null;
  /** The balance afterwards. */
  buds: number;
}

export const checkInForm = z.object({
  strainId: id.nullish(),
  strainText: line(0, STRAIN_NAME_MAX).nullish(),
  form: z.enum(FORMS),
  note: paragraphs(NOTE_MAX).nullish(),
  visibility: z.enum(VISIBILITIES),
  taggedUserIds: z.array(id).max(MOST_TAGS, `Tag at most ${MOST_TAGS} friends.`).nullish(),
});

export type CheckInForm = z.output<typeof checkInForm>;

/** A check-in as its form shows it. */
export function formOf({ strainName, form, note, visibility, taggedUserIds }: CheckIn): CheckInForm {
  return { strainText: strainName ?? '', form, note: note ?? '', visibility, taggedUserIds };
}

export const checkInActions = {
  checkIn: action(
    'contributor',
    checkInForm.extend({ requestId, spotId: id, fix, photo: uploadedPhoto.nullish() }),
    ({ photo }) => ({ checkIns: 1, photos: photo ? 1 : 0 }),
  ).returns<CheckInOutcome>(),
  /** Open to suspended members, who may narrow the visibility. */
  editCheckIn: action('member', checkInForm.extend({ checkInId: id })).returns(),
  deleteCheckIn: action('member', z.object({ checkInId: id })).returns(),
};

export const checkInRefusals = {
  'unknown-strain': "That strain isn't in the catalogue. Type its name instead.",
  'hidden-check-in': 'While this check-in is hidden, you can only narrow who sees it, or delete it.',
};
