import type { Millis } from '../time';

export const TARGET_TYPES = ['spot', 'photo', 'checkIn', 'user'] as const;
export type TargetType = (typeof TARGET_TYPES)[number];
export const TARGET_NAMES: Record<TargetType, string> = {
  spot: 'Spot',
  photo: 'Photo',
  checkIn: 'Check-in',
  user: 'Member',
};

export const REASONS = [
  'illegalOrUnsafeLocation',
  'inappropriatePhoto',
  'harassment',
  'spam',
  'underage',
  'other',
] as const;
export type Reason = (typeof REASONS)[number];
export const REASON_NAMES: Record<Reason, string> = {
  illegalOrUnsafeLocation: 'Illegal or unsafe location',
  inappropriatePhoto: 'Inappropriate photo',
  harassment: 'Harassment',
  spam: 'Spam',
  underage: 'Underage',
  other: 'Other',
};

export const REPORT_STATUSES = ['open', 'actioned', 'dismissed'] as const;
export type ReportStatus = (typeof REPORT_STATUSES)[number];
export const STATUS_NAMES: Record<ReportStatus, string> = {
  open: 'Open',
  actioned: 'Actioned',
  dismissed: 'Dismissed',
};

export const COMMENT_MAX = 300;

/** So many open reports hide a spot, photo or check-in until a moderator has looked. */
export const REPORTS_THAT_HIDE = 3;

export interface Target {
  targetType: TargetType;
  targetId: string;
}

/** `reports/{id}`: one for each member and target. */
export interface Report extends Target {
  id: string;
  caseId: string;
  /** Null once that account is erased, as are `authorId` and `moderatorId`. */
  reporterId: string | null;
  authorId: string | null;
  reason: Reason;
  comment: string | null;
  /** The target's text when it was reported. */
  evidence: string | null;
  status: ReportStatus;
  moderatorId: string | null;
  resolvedAt: Millis | null;
  createdAt: Millis;
}
