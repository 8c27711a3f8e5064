import type { ActionResult, ParsedInput } from '@/domain/actions';
import { caseId } from '@/domain/moderation/report-case';
import { settles, statusAfter } from '@/domain/moderation/verdicts';
import { Refusal } from '@/domain/refusal';
import type { Handler } from '../core/area';
import { read } from '../core/reads';
import type { Work } from '../core/work';
import { notify } from '../notifications/notify';
import { closeAccount } from '../privacy/departure';
import { changeStatus, removeComments } from './content';
import { writeLog } from './log';
import { noticeOf } from './notice';
import { recordsIn } from './records';
import { dismissReportsBy, settleReports } from './settle-reports';
import { contentOf, readSubject, verdictsOn } from './subject';
import { suspend } from './suspensions';

async function decide(
  work: Work,
  moderatorId: string,
  decision: ParsedInput<'decideCase'>,
): Promise<ActionResult<'decideCase'>> {
  const { targetType, targetId, verdict, reason, term = null, revision = null } = decision;
  const reportCase = await work.read(recordsIn(work.server).cases.doc(caseId(decision)));
  if (!reportCase) throw new Refusal('not-found');
  if (reportCase.authorId === moderatorId) throw new Refusal('own-case');

  const [subject, author] = await Promise.all([
    readSubject(work, decision),
    reportCase.authorId ? work.account(reportCase.authorId) : null,
  ]);
  const asSeen = revision === null ? reportCase.status === 'open' : revision === reportCase.revision;
  if (!asSeen || !verdictsOn(reportCase, subject, author).includes(verdict))
    throw new Refusal('case-changed');

  await settleReports(work, reportCase, {
    status: verdict === 'dismiss' ? 'dismissed' : 'actioned',
    moderatorId,
    covers: (report) => settles(verdict, report),
  });
  const content = contentOf(subject);
  const next = content && statusAfter(verdict, content.item);
  if (content && next) await changeStatus(work, content, next);
  // An upheld report forfeits a reward that is still to come.
  if (content?.type === 'spot' && verdict !== 'dismiss' && reportCase.status === 'open')
    work.update(work.db.spots.doc(content.item.id), { rewardDueAt: null, rewardPausedAt: null });
  if (content && verdict === 'removeText') await removeComments(work, content);
  if (author && term) suspend(author, term, work.now);
  if (author && verdict === 'closeAccount') await closeAccount(work, author);

  const entryId = writeLog(work, {
    action: verdict,
    moderatorId,
    memberId: author?.id ?? null,
    caseId: reportCase.id,
    targetType,
    term,
    reason,
  });
  const message = noticeOf(decision, subject);
  if (author && message) {
    const opens = next?.status === 'visible' && (targetType === 'spot' || targetType === 'checkIn');
    await notify(work, {
      userId: author.id,
      type: 'moderation',
      refId: targetId,
      message,
      opens: opens ? targetType : null,
      occasion: entryId,
    });
  }
  return { revision: reportCase.revision + 1 };
}

export const decideCase: Handler<'decideCase'> = async (call, decision) => {
  const outcome = await call.commit((work, moderator) => decide(work, moderator.id, decision));
  if (decision.verdict === 'suspend' || decision.verdict === 'closeAccount') {
    const authorId = (await read(recordsIn(call).cases.doc(caseId(decision))))?.authorId;
    if (authorId) await dismissReportsBy(call, authorId, call.userId);
  }
  return outcome;
};
