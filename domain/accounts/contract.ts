import { z } from 'zod/v3';
import { action } from '../action';
import { mediaUrl } from '../photos/fields';
import { MINIMUM_AGE } from './age';
import { displayName, handle, profileForm } from './fields';

export const editProfileForm = z.object({ displayName, avatarUrl: mediaUrl.nullable() });

export const accountActions = {
  checkHandle: action('signedIn', z.object({ handle })).returns<{ available: boolean }>(),
  createProfile: action(
    'signedIn',
    profileForm.extend({
      /** The device's time zone, so that a birthday begins at its own midnight. */
      utcOffsetMinutes: z
        .number()
        .int()
        .min(-12 * 60)
        .max(14 * 60)
        .nullish(),
      avatarUrl: mediaUrl.nullish(),
    }),
  ).returns(),
  /** What is left out stays as it is. A suspended member can only remove their avatar. */
  editProfile: action('member', editProfileForm.partial()).returns(),
};

export const accountRefusals = {
  'signed-out': 'Sign in to continue.',
  'no-profile': 'Finish setting up your profile first.',
  'account-leaving': 'This account is being deleted.',
  suspended: 'Your account is suspended. You can still look around.',
  underage: `Highground is for adults aged ${MINIMUM_AGE} and over.`,
  'handle-taken': 'That handle is taken.',
  'wrong-credentials': "That e-mail and password don't match.",
  'email-taken': 'That e-mail already has an account. Sign in instead.',
  'invalid-email': 'That e-mail address is not valid.',
  'weak-password': 'Choose a stronger password.',
  'too-many-attempts': 'Too many attempts. Wait a few minutes and try again.',
  'account-closed': 'This account has been closed.',
};
