import type { CaseSummary, Preview, ReportLine } from '@/domain/moderation/console';
import type { Report } from '@/domain/moderation/report';
import { filterKey, type QueuedCase } from '@/domain/moderation/report-case';
import { pictureOf } from '@/domain/photos/photo';
import { Refusal } from '@/domain/refusal';
import type { Handler } from '../core/area';
import { find, read } from '../core/reads';
import type { Server } from '../core/server';
import { pinOf } from '../spots/pin-of';
import { withNames } from './log';
import { appearancesOf, recordOf } from './members';
import { countOf, readPage } from './queries';
import { recordsIn } from './records';
import { photoOf, readSubject, type Subject, textOf, verdictsOn } from './subject';

const CASES_A_PAGE = 15;
const LATEST_REPORTS = 20;
const LATEST_DECISIONS = 10;

async function titleOf({ db }: Server, { type, item }: Subject): Promise<string> {
  if (type === 'user') return item.displayName;
  if (type === 'spot') return item.name;
  if (type === 'checkIn') return `Check-in at ${item.spotName}`;
  // Where a friends-only photo was taken belongs to its check-in, which nobody has reported.
  const spot = item.shared ? await read(db.spots.doc(item.spotId)) : null;
  return spot ? `Photo of ${spot.name}` : 'Photo';
}

async function previewOf(server: Server, subject: Subject): Promise<Preview> {
  const { type, item } = subject;
  const { status, hiddenBy } = type === 'user' ? { status: 'visible' as const, hiddenBy: [] } : item;
  const picture = type === 'spot' ? item.cover : photoOf(subject);
  return {
    title: await titleOf(server, subject),
    text: textOf(subject),
    picture: picture && status !== 'removed' ? pictureOf(picture) : null,
    pin: type === 'spot' ? pinOf(item) : null,
    status,
    hiddenBy,
  };
}

async function summarise(
  server: Server,
  { filters, place, ...reportCase }: QueuedCase,
): Promise<{ summary: CaseSummary; subject: Subject | null }> {
  const { db, now } = server;
  const { authorId } = reportCase;
  const [subject, author, warnings] = await Promise.all([
    readSubject({ db, read }, reportCase),
    authorId ? read(db.users.doc(authorId)) : null,
    authorId
      ? countOf(recordsIn(server).log.where('memberId', '==', authorId).where('action', '==', 'warn'))
      : 0,
  ]);
  const preview = subject && (await previewOf(server, subject));
  return { subject, summary: { ...reportCase, preview, author: author && recordOf(author, now), warnings } };
}

async function withReporters(server: Server, reports: Report[]): Promise<ReportLine[]> {
  const named = await appearancesOf(
    server,
    reports.map((report) => report.reporterId),
  );
  return Promise.all(
    reports.map(async (report) => {
      const person = named(report.reporterId);
      if (!person) return { ...report, reporter: null };
      const theirs = recordsIn(server).reports.where('reporterId', '==', person.id);
      const [filed, dismissed] = await Promise.all([
        countOf(theirs),
        countOf(theirs.where('status', '==', 'dismissed')),
      ]);
      return { ...report, reporter: { ...person, filed, dismissed } };
    }),
  );
}

/** Cases about the caller are left out, here and below: an author never learns who reported. */
export const listCases: Handler<'listCases'> = async (call, { cursor, ...filter }) => {
  const page = await readPage(recordsIn(call).cases.where('filters', 'array-contains', filterKey(filter)), {
    by: 'place',
    direction: 'asc',
    size: CASES_A_PAGE,
    cursor,
  });
  const aboutOthers = page.items.filter(({ authorId }) => authorId !== call.userId);
  return {
    ...page,
    items: await Promise.all(aboutOthers.map(async (each) => (await summarise(call, each)).summary)),
  };
};

export const getCase: Handler<'getCase'> = async (call, { caseId }) => {
  const { cases, reports, log } = recordsIn(call);
  const stored = await read(cases.doc(caseId));
  if (!stored || stored.authorId === call.userId) throw new Refusal('not-found');

  const decisions = stored.authorId
    ? log.where('memberId', '==', stored.authorId)
    : log.where('caseId', '==', caseId);
  const [{ summary, subject }, lines, history] = await Promise.all([
    summarise(call, stored),
    find(reports.where('caseId', '==', caseId).orderBy('createdAt', 'desc').limit(LATEST_REPORTS)).then(
      (found) => withReporters(call, found),
    ),
    find(decisions.orderBy('createdAt', 'desc').limit(LATEST_DECISIONS)).then((found) =>
      withNames(call, found),
    ),
  ]);
  return { ...summary, reports: lines, history, verdicts: verdictsOn(stored, subject, summary.author) };
};
