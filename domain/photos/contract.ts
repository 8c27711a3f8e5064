import { z } from 'zod/v3';
import { action } from '../action';
import { fix, id, requestId } from '../fields';
import { RANGE_M } from '../geo/presence';
import type { Page } from '../page';
import { CAPTION_MAX, captionForm, mediaUrl, uploadedPhotos } from './fields';
import { type CreditedPhoto, GALLERY_ORDERS, type MyPhoto } from './photo';

export const PHOTOS_A_PAGE = 24;
/** The most values that one Firestore filter takes. */
export const MOST_URLS_A_DISCARD = 30;

/** The last photo of a page. It holds the day alone, like everything else that leaves the server. */
const cursor = z.object({ photoId: id, helpfulCount: z.number().int().safe(), day: z.number().int().safe() });
export type PhotoCursor = z.output<typeof cursor>;

export const photoActions = {
  listPhotos: action(
    'member',
    z.object({ spotId: id, order: z.enum(GALLERY_ORDERS), after: cursor.nullish() }),
  ).returns<Page<CreditedPhoto, PhotoCursor>>(),
  listMyPhotos: action('member', z.object({ after: cursor.nullish() })).returns<Page<MyPhoto, PhotoCursor>>(),
  /** Whether the caller may add photos without being at the spot now. */
  hasVisited: action('member', z.object({ spotId: id })).returns<{ visited: boolean }>(),
  addPhotos: action(
    'contributor',
    z.object({ requestId, spotId: id, photos: uploadedPhotos, fix: fix.nullish() }),
    ({ photos }) => ({ photos: photos.length }),
  ).returns<{ photoIds: string[] }>(),
  captionPhoto: action('contributor', captionForm.extend({ photoId: id })).returns(),
  deletePhoto: action('member', z.object({ photoId: id })).returns(),
  votePhoto: action('contributor', z.object({ photoId: id, helpful: z.boolean() })).returns<{
    helpfulCount: number;
  }>(),
  /** Removes the caller's files, unless a photo or their avatar turns out to use them. */
  discardUploads: action(
    'signedIn',
    z.object({ urls: z.array(mediaUrl).max(MOST_URLS_A_DISCARD) }),
  ).returns(),
};

export const photoRefusals = {
  'foreign-media': "That photo wasn't uploaded from your account. Add it again.",
  'media-in-use': 'One of these photos has already been posted.',
  'not-visited': `Only visitors can add photos. Check in here first, or get within ${RANGE_M} m.`,
  'own-photo': "You can't vote for your own photo.",
  'upload-failed': "A photo didn't upload. Retry it or remove it.",
  'photo-unusable': "A photo couldn't be added, so nothing was posted yet.",
  'caption-too-long': `A caption can have at most ${CAPTION_MAX} characters.`,
  'photos-unavailable': 'Photos are unavailable in this version of the app.',
};
