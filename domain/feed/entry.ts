import type { Millis } from '../time';

export const FEED_PAGE = 20;

/** `feeds/{uid}/entries/{checkInId}`: a pointer. The check-in is read under its own rule. */
export interface FeedEntry {
  checkInId: string;
  authorId: string;
  /** The feed's owner is tagged, so the entry outlasts the friendship. */
  tagged: boolean;
  /** Changes whenever the check-in does, which tells an open feed to read it again. */
  revision: string;
  createdAt: Millis;
}

export function feedPath(userId: string): string {
  return `feeds/${userId}/entries`;
}
