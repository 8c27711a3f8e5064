import * as z from 'zod/mini';
import { action } from '../action';
import { fix, id, line, paragraphs, requestId } from '../fields';
import { uploadedPhoto } from '../photos/fields';
import type { NoRewardReason, Reward } from '../rewards/rewards';
import { STRAIN_NAME_MAX } from '../strains/strain';
import { FORMS, MOST_TAGS, NOTE_MAX, VISIBILITIES } from './check-in';

export interface CheckInOutcome {
  checkInId: string;
  reward: Reward | null;
  noReward: NoRewardReason | null;
  /** Set when this check-in reached it. */
  newRank: number | null;
  /** The balance afterwards. */
  buds: number;
}

export const checkInForm = z.object({
  strainId: z.nullish(id),
  strainText: z.nullish(line(0, STRAIN_NAME_MAX)),
  form: z.enum(FORMS),
  note: z.nullish(paragraphs(NOTE_MAX)),
  visibility: z.enum(VISIBILITIES),
  taggedUserIds: z.nullish(z.array(id).check(z.maxLength(MOST_TAGS, `Tag at most ${MOST_TAGS} friends.`))),
});

export type CheckInForm = z.output<typeof checkInForm>;

export const checkInActions = {
  checkIn: action(
    'contributor',
    z.extend(checkInForm, { requestId, spotId: id, fix, photo: z.nullish(uploadedPhoto) }),
    ({ photo }) => ({ checkIns: 1, photos: photo ? 1 : 0 }),
  ).returns<CheckInOutcome>(),
  deleteCheckIn: action('member', z.object({ checkInId: id })).returns(),
};

export const checkInRefusals = {
  'unknown-strain': "That strain isn't in the catalogue. Type its name instead.",
};
