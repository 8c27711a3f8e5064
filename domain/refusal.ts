import { accountRefusals } from './accounts/contract';
import { checkInRefusals } from './check-ins/contract';
import { friendRefusals } from './friends/contract';
import { locationRefusals } from './geo/presence';
import { moderationRefusals } from './moderation/contract';
import { photoRefusals } from './photos/contract';
import { privacyRefusals } from './privacy/contract';
import { spotRefusals } from './spots/contract';
import { storeRefusals } from './store/contract';
import { zoneRefusals } from './zones/contract';

const WORDING = {
  offline: "You're offline.",
  'timed-out': 'That is taking too long. Check your connection and try again.',
  unexpected: 'Something went wrong. Please try again.',
  'invalid-input': 'Some of that is not valid. Check it and try again.',
  'not-found': 'That is no longer available.',
  'not-allowed': "You can't do that.",
  'rate-limited': "You've reached today's limit for that. Try again tomorrow.",
  ...accountRefusals,
  ...checkInRefusals,
  ...friendRefusals,
  ...locationRefusals,
  ...moderationRefusals,
  ...photoRefusals,
  ...privacyRefusals,
  ...spotRefusals,
  ...storeRefusals,
  ...zoneRefusals,
};

export type RefusalCode = keyof typeof WORDING;

/** An expected "no". The code picks the wording, and `facts` lets a screen say more. */
export class Refusal extends Error {
  constructor(
    readonly code: RefusalCode,
    readonly facts: Record<string, unknown> = {},
  ) {
    super(WORDING[code]);
    this.name = 'Refusal';
  }
}

export function isRefusalCode(code: unknown): code is RefusalCode {
  return typeof code === 'string' && Object.hasOwn(WORDING, code);
}

export function isRefusal(error: unknown, ...codes: RefusalCode[]): error is Refusal {
  return error instanceof Refusal && codes.includes(error.code);
}

/** Whether the server could not be reached, as opposed to having said no. */
export function isUnreachable(error: unknown): boolean {
  return isRefusal(error, 'offline', 'timed-out');
}

/** What to tell a member about any failure. */
export function messageOf(error: unknown): string {
  return error instanceof Refusal ? error.message : WORDING.unexpected;
}
