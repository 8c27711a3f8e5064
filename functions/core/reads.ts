import type { DocumentReference, Query, QueryDocumentSnapshot } from 'firebase-admin/firestore';

export async function read<T>(ref: DocumentReference<T>): Promise<T | null> {
  return (await ref.get()).data() ?? null;
}

/** Those of the documents that exist, in one round trip. */
export async function readAll<T>(refs: DocumentReference<T>[]): Promise<T[]> {
  const snapshots = (await refs[0]?.firestore.getAll(...(refs as DocumentReference[]))) ?? [];
  return snapshots.flatMap((snapshot) => (snapshot.exists ? [snapshot.data() as T] : []));
}

export async function find<T>(query: Query<T>): Promise<T[]> {
  return (await query.get()).docs.map((snapshot) => snapshot.data());
}

/** Walks a query of any size a page at a time. The documents may be changed or deleted on the way. */
export async function* pagesOf<T>(query: Query<T>, size = 200): AsyncGenerator<QueryDocumentSnapshot<T>[]> {
  let next = query;
  for (;;) {
    const { docs } = await next.limit(size).get();
    if (docs.length > 0) yield docs;
    if (docs.length < size) return;
    next = query.startAfter(docs.at(-1));
  }
}
