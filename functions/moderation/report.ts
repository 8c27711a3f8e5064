import { createHash } from 'node:crypto';
import type { ParsedInput } from '@/domain/actions';
import { withCause } from '@/domain/content-status';
import { type Report, REPORTS_THAT_HIDE } from '@/domain/moderation/report';
import { caseId, queued, reportCount, withReport } from '@/domain/moderation/report-case';
import type { Photo } from '@/domain/photos/photo';
import { Refusal } from '@/domain/refusal';
import { canOpen } from '@/domain/spots/spot';
import { circleOf, visiblePeople } from '../accounts/people';
import type { Steps } from '../core/area';
import { read } from '../core/reads';
import type { Server } from '../core/server';
import type { Work } from '../core/work';
import { canSeeCheckIn } from '../feed/can-see';
import { changeStatus } from './content';
import { holderOf } from './members';
import { recordsIn } from './records';
import { authorIdOf, contentOf, readSubject, type Subject, textOf } from './subject';

async function canSeePhoto(server: Server, viewerId: string, photo: Photo): Promise<boolean> {
  const { spots, checkIns } = server.db;
  if (photo.status !== 'visible') return false;
  if (photo.checkInId) {
    const checkIn = await read(checkIns.doc(photo.checkInId));
    return checkIn !== null && canSeeCheckIn(server, viewerId, checkIn);
  }
  const [spot, circle] = await Promise.all([read(spots.doc(photo.spotId)), circleOf(server, viewerId)]);
  return (
    spot !== null && canOpen(spot) && (await visiblePeople(server, circle, [photo.uploaderId])).length > 0
  );
}

/** A block shields nobody from being reported, so a member only has to be there. */
async function canReport(server: Server, viewerId: string, { type, item }: Subject): Promise<boolean> {
  switch (type) {
    case 'user':
      return item.deleteAt === null;
    case 'spot':
      return canOpen(item);
    case 'photo':
      return canSeePhoto(server, viewerId, item);
    case 'checkIn':
      return canSeeCheckIn(server, viewerId, item);
  }
}

async function fileReport(work: Work, reporterId: string, input: ParsedInput<'report'>): Promise<void> {
  const { reports, cases } = recordsIn(work.server);
  const caseRef = cases.doc(caseId(input));
  // Hashed, so that the report can outlive its reporter's account without naming it.
  const ref = reports.doc(createHash('sha256').update(`${caseRef.id}/${reporterId}`).digest('hex'));
  const [repeated, earlier, subject] = await Promise.all([
    work.read(ref),
    work.read(caseRef),
    readSubject(work, input),
  ]);
  if (repeated) throw new Refusal('already-reported');
  if (subject && authorIdOf(subject) === reporterId) throw new Refusal('own-report');
  if (!subject || !(await canReport(work.server, reporterId, subject))) throw new Refusal('not-found');

  const report: Report = {
    id: ref.id,
    caseId: caseRef.id,
    targetType: input.targetType,
    targetId: input.targetId,
    reporterId,
    authorId: authorIdOf(subject),
    reason: input.reason,
    comment: input.comment || null,
    evidence: textOf(subject),
    status: 'open',
    moderatorId: null,
    resolvedAt: null,
    createdAt: work.now,
  };
  const reportCase = withReport(earlier, report);
  work.set(ref, report);
  work.set(caseRef, queued(reportCase));

  const content = contentOf(subject);
  if (content && reportCount(reportCase) >= REPORTS_THAT_HIDE)
    await changeStatus(work, content, withCause(content.item, 'reports', true));
}

export const report: Steps<'report'> = (work, user, input) => fileReport(work, user.id, input);

export const reportMember: Steps<'reportMember'> = async (work, user, { handle, ...input }) => {
  const [targetId, circle] = await Promise.all([
    holderOf(work.server, handle),
    circleOf(work.server, user.id),
  ]);
  await fileReport(work, user.id, { ...input, targetType: 'user', targetId });
  return { userId: circle.hiddenIds.includes(targetId) ? null : targetId };
};
