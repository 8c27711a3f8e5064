import type { LogLine } from '@/domain/moderation/console';
import type { LogEntry } from '@/domain/moderation/log';
import type { Handler } from '../core/area';
import type { Server } from '../core/server';
import type { Work } from '../core/work';
import { appearancesOf } from './members';
import { readPage } from './queries';
import { recordsIn } from './records';

type Deed = Pick<LogEntry, 'action' | 'moderatorId'> &
  Partial<Omit<LogEntry, 'id' | 'byOperator' | 'createdAt'>>;

/** A null `moderatorId` stands for an operator's script. Returns the entry's id. */
export function writeLog(work: Work, deed: Deed): string {
  const ref = recordsIn(work.server).log.doc();
  work.set(ref, {
    memberId: null,
    caseId: null,
    targetType: null,
    label: null,
    term: null,
    reason: null,
    ...deed,
    id: ref.id,
    byOperator: deed.moderatorId === null,
    createdAt: work.now,
  });
  return ref.id;
}

export async function withNames(server: Server, entries: LogEntry[]): Promise<LogLine[]> {
  const named = await appearancesOf(
    server,
    entries.flatMap((entry) => [entry.moderatorId, entry.memberId]),
  );
  return entries.map((entry) => ({
    ...entry,
    moderator: named(entry.moderatorId),
    member: named(entry.memberId),
  }));
}

export const listModerationLog: Handler<'listModerationLog'> = async (call, { cursor }) => {
  const page = await readPage(recordsIn(call).log, { by: 'createdAt', direction: 'desc', size: 30, cursor });
  // A note on a dismissal is for other moderators, and may name the reporter.
  const shown = page.items.filter((entry) => !(entry.action === 'dismiss' && entry.memberId === call.userId));
  return { ...page, items: await withNames(call, shown) };
};
