import type { Millis } from '../time';
import type { Reason, Report, ReportStatus, Target, TargetType } from './report';

type ReasonCounts = Partial<Record<Reason, number>>;

export interface QueueFilter {
  status: ReportStatus;
  targetType?: TargetType | null;
  reason?: Reason | null;
}

/** All reports about one target. */
export interface ReportCase extends Target {
  id: string;
  authorId: string | null;
  status: ReportStatus;
  /** The open reports by reason, or once none is open, those that were last. */
  reasons: ReasonCounts;
  openedAt: Millis;
  resolvedAt: Millis | null;
  /** Rises with every report and decision, so that nobody decides on what they have not seen. */
  revision: number;
}

/** `reportCases/{id}`: a case with the two fields by which one index serves every view of the queue. */
export interface QueuedCase extends ReportCase {
  filters: string[];
  place: number;
}

/** Later than any date, so that subtracting it puts a case ahead of all that keep theirs. */
const HEAD_START = 1e15;

export function caseId({ targetType, targetId }: Target): string {
  return `${targetType}_${targetId}`;
}

export function filterKey({ status, targetType, reason }: QueueFilter): string {
  return [status, targetType, reason].join('/');
}

export function reportCount({ reasons }: Pick<ReportCase, 'reasons'>): number {
  return Object.values(reasons).reduce((sum, count) => sum + count, 0);
}

export function reasonsOf({ reasons }: Pick<ReportCase, 'reasons'>): Reason[] {
  const weight = (reason: Reason): number => (reason === 'underage' ? HEAD_START : (reasons[reason] ?? 0));
  return (Object.keys(reasons) as Reason[]).sort((a, b) => weight(b) - weight(a) || a.localeCompare(b));
}

/** Open cases stand "underage" first and then oldest first; decided ones latest first. */
export function queued(reportCase: ReportCase): QueuedCase {
  const { status, reasons, openedAt, resolvedAt } = reportCase;
  return {
    ...reportCase,
    filters: [null, reportCase.targetType].flatMap((targetType) =>
      [null, ...reasonsOf(reportCase)].map((reason) => filterKey({ status, targetType, reason })),
    ),
    place: resolvedAt === null ? openedAt - (reasons.underage ? HEAD_START : 0) : -resolvedAt,
  };
}

function counting(counts: ReasonCounts, { reason }: Report): ReasonCounts {
  return { ...counts, [reason]: (counts[reason] ?? 0) + 1 };
}

/** A report about a decided case opens it again, and the count starts afresh. */
export function withReport(earlier: ReportCase | null, report: Report): ReportCase {
  const open = earlier?.status === 'open' ? earlier : null;
  return {
    id: report.caseId,
    targetType: report.targetType,
    targetId: report.targetId,
    authorId: report.authorId,
    status: 'open',
    reasons: counting(open?.reasons ?? {}, report),
    openedAt: open?.openedAt ?? report.createdAt,
    resolvedAt: null,
    revision: (earlier?.revision ?? 0) + 1,
  };
}

/** The case after a decision. It takes `status` only if that left no report open. */
export function afterDecision(
  earlier: ReportCase,
  stillOpen: Report[],
  status: ReportStatus,
  now: Millis,
): ReportCase {
  const revision = earlier.revision + 1;
  if (stillOpen.length === 0) return { ...earlier, revision, status, resolvedAt: now };
  return {
    ...earlier,
    revision,
    reasons: stillOpen.reduce(counting, {}),
    openedAt: Math.min(...stillOpen.map((report) => report.createdAt)),
  };
}
