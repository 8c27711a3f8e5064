import type { DocumentReference, Query } from 'firebase-admin/firestore';
import { pagesOf } from './reads';
import type { Server } from './server';
import { Work } from './work';

/** Gives each document of a query of any size a transaction of its own, in which it is read afresh. */
export async function workThrough<T>(
  server: Server,
  query: Query<T>,
  step: (work: Work, current: T, ref: DocumentReference<T>) => void | Promise<void>,
): Promise<void> {
  for await (const page of pagesOf(query)) {
    for (const { ref } of page) {
      await Work.run(server, async (work) => {
        const current = await work.read(ref);
        if (current) await step(work, current, ref);
      });
    }
  }
}

export async function deleteAll(query: Query): Promise<void> {
  for await (const page of pagesOf(query))
    await page.reduce((batch, { ref }) => batch.delete(ref), query.firestore.batch()).commit();
}
