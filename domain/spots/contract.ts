import { z } from 'zod/v3';
import type { Profile } from '../accounts/user';
import { action } from '../action';
import type { CheckIn } from '../check-ins/check-in';
import { fix, id, line, paragraphs, point, requestId } from '../fields';
import type { Pin } from '../map/pin';
import type { Page } from '../page';
import { uploadedPhotos } from '../photos/fields';
import type { GalleryPhoto } from '../photos/photo';
import type { RatingSummary } from './rating';
import type { SpotReward } from './reward';
import { CATEGORIES, DESCRIPTION_MAX, MOST_STARS, type Spot, SPOT_NAME_LENGTH } from './spot';

/** All that Spot detail shows first. */
export interface SpotDetail {
  spot: Omit<Spot, 'creatorId' | 'hiddenBy' | 'rewardDueAt' | 'rewardPausedAt' | 'createdAt'>;
  /** Who added it; an erased account has no id. Null when they are blocked or leaving. */
  credit: { userId: string | null } | null;
  /** Null for everyone but the creator. */
  myReward: SpotReward | null;
  /** The name of the restricted zone that it lies in. */
  zoneName: string | null;
  myStars: number | null;
  photos: GalleryPhoto[];
  checkIns: CheckIn[];
  /** The cards of everyone named above. */
  people: Profile[];
}

/** A spot as its creator sees it in their list. */
export interface MySpot extends Pin, Pick<Spot, 'cover' | 'status' | 'hiddenBy'> {
  reward: SpotReward;
}

export const spotForm = z.object({
  name: line(SPOT_NAME_LENGTH.min, SPOT_NAME_LENGTH.max),
  category: z.enum(CATEGORIES, { message: 'Choose a category.' }),
  description: paragraphs(DESCRIPTION_MAX).nullish(),
});

export type SpotForm = z.output<typeof spotForm>;

const mySpotsCursor = z.object({ createdAt: z.number().finite(), id });

export type MySpotsCursor = z.output<typeof mySpotsCursor>;

export const spotActions = {
  getSpot: action('member', z.object({ spotId: id })).returns<SpotDetail>(),
  addSpot: action(
    'contributor',
    spotForm.extend({
      ...point.shape,
      requestId,
      fix,
      address: line(0, 200).nullish(),
      photos: uploadedPhotos,
    }),
    ({ photos }) => ({ spots: 1, photos: photos.length }),
  ).returns<{ spotId: string }>(),
  editSpot: action('contributor', spotForm.extend({ spotId: id })).returns(),
  deleteSpot: action('member', z.object({ spotId: id })).returns(),
  mySpots: action('member', z.object({ after: mySpotsCursor.nullish() })).returns<
    Page<MySpot, MySpotsCursor>
  >(),
  rateSpot: action(
    'contributor',
    z.object({ spotId: id, stars: z.number().int().min(1).max(MOST_STARS) }),
  ).returns<RatingSummary>(),
};

export const spotRefusals = {
  /** Its `existing` fact is that spot's pin. */
  'duplicate-spot': 'This spot is already on the map.',
  'duplicate-hidden-spot': "This spot was added before and is hidden, so it can't be added again.",
};
