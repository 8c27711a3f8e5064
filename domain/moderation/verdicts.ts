import { type Hideable, withCause } from '../content-status';
import { counted } from '../text';
import type { Report } from './report';
import { reasonsOf, type ReportCase } from './report-case';

export const VERDICTS = [
  'dismiss',
  'hide',
  'restore',
  'removeText',
  'remove',
  'warn',
  'suspend',
  'closeAccount',
] as const;
export type Verdict = (typeof VERDICTS)[number];

export const MOST_SUSPENSION_DAYS = 90;
export const EXPLANATION_MAX = 300;

/** How long a suspension lasts, in days. */
export type Term = number | 'permanent';

interface Standing {
  reportCase: ReportCase;
  /** Null for a member, and for what has been deleted. */
  item: Hideable | null;
  hasComment: boolean;
  /** The author's account is neither erased nor closed. */
  hasAuthor: boolean;
}

/** Upholding "underage" against a member means closing the account, so a lesser verdict leaves it open. */
export function settles(verdict: Verdict, report: Pick<Report, 'targetType' | 'reason'>): boolean {
  const aboutAge = report.targetType === 'user' && report.reason === 'underage';
  return !aboutAge || verdict === 'dismiss' || verdict === 'closeAccount';
}

export function possibleVerdicts({ reportCase, item, hasComment, hasAuthor }: Standing): Verdict[] {
  const stands = item !== null && item.status !== 'removed';
  const heldBack = stands && item.hiddenBy.includes('moderator');
  const punishable =
    hasAuthor && reasonsOf(reportCase).some((reason) => settles('warn', { ...reportCase, reason }));
  const possible: Record<Verdict, boolean> = {
    dismiss: reportCase.status === 'open',
    hide: stands && !heldBack,
    restore: heldBack,
    removeText: stands && hasComment,
    remove: stands,
    warn: punishable,
    suspend: hasAuthor,
    closeAccount: hasAuthor && reasonsOf(reportCase).includes('underage'),
  };
  return VERDICTS.filter((verdict) => possible[verdict]);
}

/** Reports hide an item only until a decision. If that goes against its author, it stays hidden. */
export function statusAfter(verdict: Verdict, item: Hideable): Hideable {
  const reviewed = withCause(item, 'reports', false);
  switch (verdict) {
    case 'dismiss':
    case 'removeText':
      return reviewed;
    case 'hide':
    case 'restore':
      return withCause(reviewed, 'moderator', verdict === 'hide');
    case 'remove':
      return { ...reviewed, status: 'removed' };
    default:
      return item.hiddenBy.includes('reports') ? withCause(reviewed, 'moderator', true) : reviewed;
  }
}

export function termText(term: Term): string {
  return term === 'permanent' ? 'permanently' : `for ${counted(term, 'day')}`;
}
