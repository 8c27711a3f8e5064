import type { DocumentData, Query } from 'firebase-admin/firestore';
import type { Target } from '@/domain/moderation/report';
import { pagesOf } from '../core/reads';
import type { Server } from '../core/server';
import { recordsIn } from './records';

/** Changes every document of a query, or deletes those for which `changesTo` gives null. */
async function scrub<T>(query: Query<T>, changesTo: (data: T) => Partial<NoInfer<T>> | null): Promise<void> {
  for await (const page of pagesOf(query)) {
    const batch = query.firestore.batch();
    for (const snapshot of page) {
      const changes = changesTo(snapshot.data());
      if (changes) batch.update(snapshot.ref, changes as DocumentData);
      else batch.delete(snapshot.ref);
    }
    await batch.commit();
  }
}

/** Spots outlive their creator, so their cases stay for moderators to decide or to undo. */
function outlivesAuthor({ targetType }: Target): boolean {
  return targetType === 'spot';
}

/** Leaves nothing of a member in reports, cases and the log. Reports that they filed stay, without a name. */
export async function forgetMember(server: Server, userId: string): Promise<void> {
  const { reports, cases, log } = recordsIn(server);
  await scrub(cases.where('authorId', '==', userId), (each) =>
    outlivesAuthor(each) ? { authorId: null } : null,
  );
  await scrub(reports.where('authorId', '==', userId), (each) =>
    outlivesAuthor(each) ? { authorId: null, evidence: null, comment: null } : null,
  );
  await scrub(reports.where('reporterId', '==', userId), () => ({ reporterId: null, comment: null }));
  await scrub(reports.where('moderatorId', '==', userId), () => ({ moderatorId: null }));
  await scrub(log.where('memberId', '==', userId), () => null);
  await scrub(log.where('moderatorId', '==', userId), () => ({ moderatorId: null, reason: null }));
}
