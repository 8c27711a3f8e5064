import * as z from 'zod/mini';
import type { Profile } from '../accounts/user';
import { action } from '../action';
import type { CheckIn } from '../check-ins/check-in';
import { fix, id, line, paragraphs, point, requestId } from '../fields';
import { uploadedPhotos } from '../photos/fields';
import type { GalleryPhoto } from '../photos/photo';
import type { RatingSummary } from './rating';
import { CATEGORIES, DESCRIPTION_MAX, MOST_STARS, type Spot, SPOT_NAME_LENGTH } from './spot';

/** All that Spot detail shows first. */
export interface SpotDetail {
  spot: Omit<Spot, 'creatorId' | 'hiddenBy' | 'rewardDueAt' | 'createdAt'>;
  /** The name of the restricted zone that it lies in. */
  zoneName: string | null;
  myStars: number | null;
  photos: GalleryPhoto[];
  checkIns: CheckIn[];
  /** The cards of everyone named above. */
  people: Profile[];
}

export const spotForm = z.object({
  name: line(SPOT_NAME_LENGTH.min, SPOT_NAME_LENGTH.max),
  category: z.enum(CATEGORIES, 'Choose a category.'),
  description: z.nullish(paragraphs(DESCRIPTION_MAX)),
});

export const spotActions = {
  getSpot: action('member', z.object({ spotId: id })).returns<SpotDetail>(),
  addSpot: action(
    'contributor',
    z.extend(spotForm, {
      ...point.shape,
      requestId,
      fix,
      address: z.nullish(line(0, 200)),
      photos: uploadedPhotos,
    }),
    ({ photos }) => ({ spots: 1, photos: photos.length }),
  ).returns<{ spotId: string }>(),
  rateSpot: action(
    'contributor',
    z.object({ spotId: id, stars: z.int().check(z.gte(1), z.lte(MOST_STARS)) }),
  ).returns<RatingSummary>(),
};

export const spotRefusals = {};
