import { deleteDoc, doc, getDoc, updateDoc } from 'firebase/firestore';
import { outcomeOf, setUpWorld } from '../support/world';

const world = setUpWorld();

test('no client reads or writes a photo, a vote or the files to remove, not even their owner', async () => {
  const [owner, voter] = await Promise.all([world.member(), world.member()]);
  const spot = await owner.addSpot();
  await voter.call('votePhoto', { photoId: spot.cover.id, helpful: true });
  await owner.call('discardUploads', { urls: [owner.photo().url] });

  for (const collection of ['photos', 'photoVotes', 'mediaTrash']) {
    const [{ path }] = await world.firestore.collection(collection).listDocuments();
    for (const userId of [owner.id, voter.id, null]) {
      const ref = doc(world.clientOf(userId), path);
      for (const attempt of [getDoc, (at) => updateDoc(at, { helpfulCount: 99 }), deleteDoc])
        expect(await outcomeOf(attempt(ref))).toBe('permission-denied');
    }
  }
});
