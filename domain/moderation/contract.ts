import { z } from 'zod/v3';
import { handle } from '../accounts/fields';
import { action } from '../action';
import { id, line, paragraphs, requestId } from '../fields';
import type { Page } from '../page';
import type { CaseDetail, CaseSummary, LogLine, MemberRecord } from './console';
import { COMMENT_MAX, REASONS, REPORT_STATUSES, TARGET_TYPES } from './report';
import { EXPLANATION_MAX, MOST_SUSPENSION_DAYS, VERDICTS } from './verdicts';

/** The sort value and the id of a page's last row. */
export const bookmark = z.tuple([z.number().finite(), id]);
export type Bookmark = z.output<typeof bookmark>;

const target = { targetType: z.enum(TARGET_TYPES), targetId: id };
const paged = { cursor: bookmark.nullish() };

export const reportForm = z.object({
  reason: z.enum(REASONS, { message: 'Choose a reason.' }),
  comment: paragraphs(COMMENT_MAX).nullish(),
});
export type ReportForm = z.output<typeof reportForm>;

export const handleForm = z.object({ handle });
export const memberReportForm = reportForm.extend(handleForm.shape);
export const explanationForm = z.object({ reason: line(1, EXPLANATION_MAX) });

const DAYS_RULE = `Enter a number of days from 1 to ${MOST_SUSPENSION_DAYS}.`;
export const term = z.union(
  [z.number().int().min(1, DAYS_RULE).max(MOST_SUSPENSION_DAYS, DAYS_RULE), z.literal('permanent')],
  { errorMap: () => ({ message: DAYS_RULE }) },
);

const repeatable = { requestId: requestId.nullish() };
const oneReport = (): { reports: number } => ({ reports: 1 });

export const moderationActions = {
  report: action('contributor', reportForm.extend({ ...target, ...repeatable }), oneReport).returns(),
  /** Reaches someone whose profile a block hides. */
  reportMember: action('contributor', memberReportForm.extend(repeatable), oneReport).returns<{
    /** Set if the two still see each other, so that a block can be offered. */
    userId: string | null;
  }>(),

  listCases: action(
    'moderator',
    z.object({
      ...paged,
      status: z.enum(REPORT_STATUSES),
      targetType: target.targetType.nullish(),
      reason: reportForm.shape.reason.nullish(),
    }),
  ).returns<Page<CaseSummary, Bookmark>>(),
  getCase: action('moderator', z.object({ caseId: id })).returns<CaseDetail>(),
  decideCase: action(
    'moderator',
    explanationForm
      .extend({
        ...target,
        requestId,
        verdict: z.enum(VERDICTS),
        term: term.nullish(),
        /** The revision that the moderator saw. Without it, only an open case can be decided. */
        revision: z.number().int().safe().nullish(),
      })
      .refine((input) => (input.verdict === 'suspend') === Boolean(input.term), { path: ['term'] }),
  ).returns<{ revision: number }>(),
  listModerationLog: action('moderator', z.object(paged)).returns<Page<LogLine, Bookmark>>(),

  listSuspended: action('moderator', z.object(paged)).returns<Page<MemberRecord, Bookmark>>(),
  liftSuspension: action('moderator', explanationForm.extend({ requestId, userId: id })).returns(),

  listModerators: action('moderator', z.object({})).returns<MemberRecord[]>(),
  setRole: action('moderator', handleForm.extend({ role: z.enum(['member', 'moderator']) })).returns(),
};

export const moderationRefusals = {
  'already-reported': "You've already reported this.",
  'own-report': "You can't report yourself or what you posted.",
  'no-such-handle': 'Nobody has that handle.',
  'own-case': 'This is about you, so another moderator has to decide it.',
  'case-changed': 'A new report or decision came in meanwhile. Have another look.',
};
