import * as z from 'zod/mini';
import { handle } from '../accounts/fields';
import { action } from '../action';
import { id, line, paragraphs, requestId } from '../fields';
import type { Page } from '../page';
import type { CaseDetail, CaseSummary, LogLine, MemberRecord } from './console';
import { COMMENT_MAX, REASONS, REPORT_STATUSES, TARGET_TYPES } from './report';
import { EXPLANATION_MAX, MOST_SUSPENSION_DAYS, VERDICTS } from './verdicts';

/** The sort value and the id of a page's last row. */
export const bookmark = z.tuple([z.number(), id]);
export type Bookmark = z.output<typeof bookmark>;

const target = { targetType: z.enum(TARGET_TYPES), targetId: id };
const paged = { cursor: z.nullish(bookmark) };

export const reportForm = z.object({
  reason: z.enum(REASONS, 'Choose a reason.'),
  comment: z.nullish(paragraphs(COMMENT_MAX)),
});
export type ReportForm = z.output<typeof reportForm>;

export const handleForm = z.object({ handle });
export const memberReportForm = z.extend(reportForm, handleForm.shape);
export const explanationForm = z.object({ reason: line(1, EXPLANATION_MAX) });

const DAYS_RULE = `Enter a number of days from 1 to ${MOST_SUSPENSION_DAYS}.`;
export const term = z.union(
  [z.int().check(z.gte(1, DAYS_RULE), z.lte(MOST_SUSPENSION_DAYS, DAYS_RULE)), z.literal('permanent')],
  DAYS_RULE,
);

const repeatable = { requestId: z.nullish(requestId) };
const oneReport = (): { reports: number } => ({ reports: 1 });

export const moderationActions = {
  report: action('contributor', z.extend(reportForm, { ...target, ...repeatable }), oneReport).returns(),
  /** Reaches someone whose profile a block hides. */
  reportMember: action('contributor', z.extend(memberReportForm, repeatable), oneReport).returns<{
    /** Set if the two still see each other, so that a block can be offered. */
    userId: string | null;
  }>(),

  listCases: action(
    'moderator',
    z.object({
      ...paged,
      status: z.enum(REPORT_STATUSES),
      targetType: z.nullish(target.targetType),
      reason: z.nullish(reportForm.shape.reason),
    }),
  ).returns<Page<CaseSummary, Bookmark>>(),
  getCase: action('moderator', z.object({ caseId: id })).returns<CaseDetail>(),
  decideCase: action(
    'moderator',
    z
      .extend(explanationForm, {
        ...target,
        requestId,
        verdict: z.enum(VERDICTS),
        term: z.nullish(term),
        /** The revision that the moderator saw. Without it, only an open case can be decided. */
        revision: z.nullish(z.int()),
      })
      .check(z.refine((input) => (input.verdict === 'suspend') === Boolean(input.term), { path: ['term'] })),
  ).returns<{ revision: number }>(),
  listModerationLog: action('moderator', z.object(paged)).returns<Page<LogLine, Bookmark>>(),

  listSuspended: action('moderator', z.object(paged)).returns<Page<MemberRecord, Bookmark>>(),
  liftSuspension: action('moderator', z.extend(explanationForm, { requestId, userId: id })).returns(),

  listModerators: action('moderator', z.object({})).returns<MemberRecord[]>(),
  setRole: action('moderator', z.extend(handleForm, { role: z.enum(['member', 'moderator']) })).returns(),
};

export const moderationRefusals = {
  'already-reported': "You've already reported this.",
  'own-report': "You can't report yourself or what you posted.",
  'no-such-handle': 'Nobody has that handle.',
  'own-case': 'This is about you, so another moderator has to decide it.',
  'case-changed': 'A new report or decision came in meanwhile. Have another look.',
};
