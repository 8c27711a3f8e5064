import { withCause } from '@/domain/content-status';
import { type Report, REPORTS_THAT_HIDE, type ReportStatus } from '@/domain/moderation/report';
import { afterDecision, queued, type ReportCase } from '@/domain/moderation/report-case';
import type { Server } from '../core/server';
import type { Work } from '../core/work';
import { workThrough } from '../core/work-through';
import { changeStatus } from './content';
import { recordsIn } from './records';
import { contentOf, readSubject } from './subject';

interface Settlement {
  status: ReportStatus;
  moderatorId: string;
  covers(report: Report): boolean;
}

/** Closes some of a case's open reports, and the case with the last of them. Returns how many stay open. */
export async function settleReports(
  work: Work,
  reportCase: ReportCase,
  { status, moderatorId, covers }: Settlement,
): Promise<number> {
  const { reports, cases } = recordsIn(work.server);
  const open = await work.find(reports.where('caseId', '==', reportCase.id).where('status', '==', 'open'));
  for (const { id } of open.filter(covers))
    work.update(reports.doc(id), { status, moderatorId, resolvedAt: work.now });

  const stillOpen = open.filter((report) => !covers(report));
  work.set(cases.doc(reportCase.id), queued(afterDecision(reportCase, stillOpen, status, work.now)));
  return stillOpen.length;
}

/** Dismisses the open reports that a member has filed. What was hidden only thanks to them returns. */
export async function dismissReportsBy(
  server: Server,
  reporterId: string,
  moderatorId: string,
): Promise<void> {
  const { reports, cases } = recordsIn(server);
  const covers = (report: Report): boolean => report.reporterId === reporterId;

  const theirs = reports.where('reporterId', '==', reporterId).where('status', '==', 'open');
  await workThrough(server, theirs, async (work, report) => {
    const reportCase = report.status === 'open' ? await work.read(cases.doc(report.caseId)) : null;
    if (!reportCase) return;
    const left = await settleReports(work, reportCase, { status: 'dismissed', moderatorId, covers });
    const content = left < REPORTS_THAT_HIDE && contentOf(await readSubject(work, reportCase));
    if (content) await changeStatus(work, content, withCause(content.item, 'reports', false));
  });
}
