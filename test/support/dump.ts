import declared from '@/firestore.indexes.json';

/** Every document in a project, by path, subcollections included. */
export async function dumpOf(parent) {
  const collections = await parent.listCollections();
  const parts = await Promise.all(
    collections.map(async (collection) => {
      const { docs } = await collection.get();
      const parents = ['users', 'feeds', 'leaderboards'].includes(collection.id)
        ? await collection.listDocuments()
        : [];
      return Object.assign(
        Object.fromEntries(docs.map((doc) => [doc.ref.path, doc.data()])),
        ...(await Promise.all(parents.map(dumpOf))),
      );
    }),
  );
  return Object.assign({}, ...parts);
}

/** The emulator has no TTL policies, so this does what the declared ones would. */
export async function expireDocuments({ firestore, now }) {
  for (const { collectionGroup, fieldPath } of declared.fieldOverrides.filter(({ ttl }) => ttl)) {
    const { docs } = await firestore.collection(collectionGroup).get();
    await Promise.all(
      docs.filter((doc) => doc.get(fieldPath).toMillis() <= now).map(({ ref }) => ref.delete()),
    );
  }
}
