import { z } from 'zod/v3';
import { action } from '../action';
import { DAY, type Millis } from '../time';

export const GRACE_DAYS = 30;
export const DELETION_GRACE = GRACE_DAYS * DAY;

/** Everything stored about one member, by the name of its collection. */
type DataExport = { format: 1; exportedAt: Millis } & Record<string, unknown>;

const nothing = z.object({});

export const privacyActions = {
  exportData: action('owner', nothing).returns<DataExport>(),
  deleteAccount: action('owner', nothing).returns(),
  restoreAccount: action('owner', nothing).returns(),
};

export const privacyRefusals = {
  'stale-sign-in': 'Confirm that it is you by signing in again.',
  'apple-not-revoked':
    "Your account is being deleted, but Apple wasn't told. Remove Highground under Sign in with Apple, in your iPhone's Settings.",
};
