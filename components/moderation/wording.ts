import type { LogLine, MemberRecord } from '@/domain/moderation/console';
import type { LoggedAction } from '@/domain/moderation/log';
import { type Reason, TARGET_NAMES, type TargetType } from '@/domain/moderation/report';
import { termText, type Verdict } from '@/domain/moderation/verdicts';
import { formatDate } from '@/services/locale';
import type { IconName } from '../ui/icon';

export const TARGET_ICONS: Record<TargetType, IconName> = {
  spot: 'location',
  photo: 'image',
  checkIn: 'chatbubble-ellipses',
  user: 'person',
};

export const ACTION_ICONS: Record<LoggedAction, IconName> = {
  dismiss: 'checkmark',
  hide: 'eye-off',
  restore: 'eye',
  removeText: 'text',
  remove: 'trash',
  warn: 'warning',
  suspend: 'pause',
  closeAccount: 'person-remove',
  liftSuspension: 'play',
  appoint: 'shield-checkmark',
  demote: 'shield-outline',
  saveZone: 'map',
  liftZone: 'map-outline',
  importZones: 'layers',
  importOn: 'layers',
  importOff: 'layers-outline',
};

interface VerdictWording {
  title: string;
  detail: string;
  done: string;
  destructive?: boolean;
}

export function verdictWording(verdict: Verdict, targetType: TargetType): VerdictWording {
  const name = TARGET_NAMES[targetType];
  const noun = name.toLowerCase();
  const comment = targetType === 'photo' ? 'caption' : 'note';
  return {
    dismiss: {
      title: 'Dismiss reports',
      detail: 'Anything that they hid comes back.',
      done: 'Reports dismissed',
    },
    hide: {
      title: `Hide ${noun}`,
      detail: 'Out of sight until it is restored.',
      done: `${name} hidden`,
    },
    restore: { title: `Restore ${noun}`, detail: 'Members can see it again.', done: `${name} restored` },
    removeText: {
      title: `Remove ${comment}`,
      detail: `Only the text goes. The ${noun} stays.`,
      done: 'Text removed',
    },
    remove: {
      title: `Remove ${noun}`,
      detail:
        targetType === 'photo' ? 'This cannot be undone.' : 'Takes back its reward, and cannot be undone.',
      done: `${name} removed`,
      destructive: true,
    },
    warn: { title: 'Warn member', detail: 'The warning stays on their record.', done: 'Warning sent' },
    suspend: {
      title: 'Suspend member',
      detail: 'They can browse, but not post, rate, buy or report.',
      done: 'Member suspended',
      destructive: true,
    },
    closeAccount: {
      title: 'Close account',
      detail: 'Upholds “underage”, and cannot be undone.',
      done: 'Account closed',
      destructive: true,
    },
  }[verdict];
}

const BREACHES: Record<Reason, string> = {
  illegalOrUnsafeLocation: 'The place is off limits or unsafe.',
  inappropriatePhoto: "The photo doesn't belong here.",
  harassment: 'This harasses someone.',
  spam: "Advertising isn't allowed.",
  underage: 'Highground is for adults only.',
  other: 'This breaks the community rules.',
};

/** Explanations that a moderator can give with one tap. */
export function suggestedReasons(verdict: Verdict, reported: Reason[]): string[] {
  if (verdict === 'dismiss') return ['No rule is broken.', 'Not enough to go on.', 'Already dealt with.'];
  if (verdict === 'restore') return ['We had another look.', 'It has been put right.'];
  if (verdict === 'closeAccount') return [BREACHES.underage];
  return [...new Set<Reason>([...reported, 'other'])].map((reason) => BREACHES[reason]);
}

export function standingText({ closed, suspended, suspendedUntil }: MemberRecord): string | null {
  if (closed) return 'Account closed';
  if (!suspended) return null;
  return suspendedUntil === null ? 'Suspended permanently' : `Suspended until ${formatDate(suspendedUntil)}`;
}

export function deedText({ action, member, targetType, label, term }: LogLine): string {
  const who = member ? `@${member.handle}` : 'a deleted user';
  const what =
    !targetType || targetType === 'user' ? who : `a ${TARGET_NAMES[targetType].toLowerCase()} by ${who}`;
  return {
    dismiss: `Dismissed reports about ${what}`,
    hide: `Hid ${what}`,
    restore: `Restored ${what}`,
    removeText: `Removed the text from ${what}`,
    remove: `Removed ${what}`,
    warn: `Warned ${who}`,
    suspend: `Suspended ${who} ${termText(term ?? 'permanent')}`,
    closeAccount: `Closed the account of ${who}`,
    liftSuspension: `Lifted the suspension of ${who}`,
    appoint: `Made ${who} a moderator`,
    demote: `Took the moderator role from ${who}`,
    saveZone: `Saved the zone “${label}”`,
    liftZone: `Lifted the zone “${label}”`,
    importZones: `Imported “${label}”`,
    importOn: `Switched “${label}” on`,
    importOff: `Switched “${label}” off`,
  }[action];
}
