import type { Visibility } from '../check-ins/check-in';
import type { NotificationType } from '../notifications/notification';
import type { Usage } from '../quotas';
import { rankFor } from '../rewards/ranks';
import type { Category } from '../spots/spot';
import { type Millis, utcDay, weekId } from '../time';

/** `profiles/{id}`: the card that other members see. */
export interface Profile {
  id: string;
  handle: string;
  displayName: string;
  avatarUrl: string | null;
  frameItemId: string | null;
  bannerItemId: string | null;
  nameStyleItemId: string | null;
  xp: number;
  rank: number;
}

/** Counts of what stands now. Deleting something lowers them again. */
export interface Stats {
  checkIns: number;
  /** Different spots checked in at, by category. */
  visited: Partial<Record<Category, number>>;
  /** Added spots that have earned their reward. */
  spots: number;
  ratings: number;
  photos: number;
  /** Helpful votes that the member's photos hold. */
  helpfulVotes: number;
  friends: number;
  items: number;
  /** Store collections owned in full. */
  collections: number;
}

export type AccountStatus = 'active' | 'suspended' | 'deletionPending' | 'deleted';

/** `users/{id}`: read by its owner alone. */
export interface User extends Profile {
  birthDate: string;
  role: 'member' | 'moderator';
  buds: number;
  /** XP earned in the latest week with any. */
  week: { id: string; xp: number };
  /** What other members may know. It follows hourly, since live figures would date a private check-in. */
  published: Pick<User, 'xp' | 'week' | 'achievementIds'>;
  /** XP or achievements have changed since they were last published. */
  xpUnpublished: boolean;
  defaultVisibility: Visibility;
  showOnLeaderboard: boolean;
  notify: Record<NotificationType, boolean>;
  /** The Store item that the member is saving for. */
  goalItemId: string | null;
  /** Derived by `statusOf` whenever the account is saved. */
  status: AccountStatus;
  suspended: boolean;
  /** Null while suspended means permanently. */
  suspendedUntil: Millis | null;
  /** When the account will be erased. */
  deleteAt: Millis | null;
  /** The account cannot be restored: a moderator closed it, or its erasure has begun. */
  closed: boolean;
  stats: Stats;
  achievementIds: string[];
  /** Earned as a newcomer, so their rewards are still waiting. */
  unpaidAchievementIds: string[];
  usage: Usage;
  createdAt: Millis;
}

/** A suspension ends on time even if the sweep that clears it has yet to run. */
export function isSuspended(user: User, now: Millis): boolean {
  return user.suspended && (user.suspendedUntil === null || user.suspendedUntil > now);
}

export function statusOf(user: User, now: Millis): AccountStatus {
  if (user.closed) return 'deleted';
  if (user.deleteAt !== null) return 'deletionPending';
  return isSuspended(user, now) ? 'suspended' : 'active';
}

/** The part of a profile that changes at once. XP and rank follow hourly. */
export type Appearance = Omit<Profile, 'xp' | 'rank'>;

export function appearanceOf({
  id,
  handle,
  displayName,
  avatarUrl,
  frameItemId,
  bannerItemId,
  nameStyleItemId,
}: Appearance): Appearance {
  return { id, handle, displayName, avatarUrl, frameItemId, bannerItemId, nameStyleItemId };
}

/** The member as others see them, with the XP and rank of the last publication. */
export function cardOf(user: User): Profile {
  const { xp } = user.published;
  return { ...appearanceOf(user), xp, rank: rankFor(xp) };
}

export function newUser(
  identity: Pick<User, 'id' | 'handle' | 'displayName' | 'birthDate' | 'avatarUrl'>,
  now: Millis,
): User {
  return {
    ...identity,
    frameItemId: null,
    bannerItemId: null,
    nameStyleItemId: null,
    role: 'member',
    buds: 0,
    xp: 0,
    rank: 1,
    week: { id: weekId(now), xp: 0 },
    published: { xp: 0, week: { id: weekId(now), xp: 0 }, achievementIds: [] },
    xpUnpublished: false,
    defaultVisibility: 'friends',
    showOnLeaderboard: true,
    notify: { friendRequest: true, tagged: true, achievement: true, moderation: true },
    goalItemId: null,
    status: 'active',
    suspended: false,
    suspendedUntil: null,
    deleteAt: null,
    closed: false,
    stats: {
      checkIns: 0,
      visited: {},
      spots: 0,
      ratings: 0,
      photos: 0,
      helpfulVotes: 0,
      friends: 0,
      items: 0,
      collections: 0,
    },
    achievementIds: [],
    unpaidAchievementIds: [],
    usage: { day: utcDay(now), spent: {} },
    createdAt: now,
  };
}
