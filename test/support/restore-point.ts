import { dumpOf } from './dump';

/** Returns a function that puts every document back as it is now, setting off no trigger. */
export async function restorePoint({ firestore, backend }) {
  const saved = await dumpOf(firestore);
  return async () => {
    const batch = firestore.batch();
    for (const path of Object.keys(await dumpOf(firestore)))
      if (!(path in saved)) batch.delete(firestore.doc(path));
    for (const [path, data] of Object.entries(saved)) batch.set(firestore.doc(path), data);
    await batch.commit();
    await backend.takeWrites();
  };
}
