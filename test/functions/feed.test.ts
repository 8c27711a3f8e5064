import { times } from '@/dev/world/dice';
import { FEED_PAGE } from '@/domain/feed/entry';
import { MINUTE } from '@/domain/time';
import { find, read } from '@/functions/core/reads';
import { feedOf } from '@/functions/feed/entries';
import { FeedReader } from '@/services/feed';
import { eventually } from '../support/eventually';
import { setUpWorld } from '../support/world';

// The emulator can break a Node client's listen stream while it is being written to (firebase-tools 8654).
jest.retryTimes(1, { logErrorsBeforeRetry: true });

const world = setUpWorld();
let ada, bo, spot, stop;

beforeEach(async () => {
  [ada, bo, spot] = await Promise.all([world.member(), world.member(), world.spot()]);
});
afterEach(() => stop?.());

async function post(input = {}) {
  world.advance(MINUTE);
  return (await ada.checkIn(spot, input)).checkInId;
}

const edit = (checkInId, input) =>
  ada.call('editCheckIn', { checkInId, form: 'flower', visibility: 'friends', ...input });

async function entriesOf({ id }) {
  return (await find(feedOf(await world.server(), id).orderBy('createdAt'))).map(
    ({ checkInId }) => checkInId,
  );
}

/** Stores copies of one check-in, three to each moment, and returns their ids, newest first. */
async function history(count) {
  const ref = world.db.checkIns.doc(await post());
  const model = await read(ref);
  const batch = world.firestore.batch().delete(ref);
  const ids = times(count, (index) => `old${100 + index}`);
  ids.forEach((id, index) =>
    batch.set(world.db.checkIns.doc(id), { ...model, id, createdAt: Math.floor(index / 3) }),
  );
  await batch.commit();
  return ids.reverse();
}

function openFeed({ id }) {
  const reader = new FeedReader({ firestore: world.clientOf(id) }, id);
  const feed = { view: null, loadMore: reader.loadMore };
  stop = reader.watch(
    (view) => (feed.view = view),
    (error) => (feed.view = error),
  );
  feed.shows = (ids) =>
    eventually(() => expect(feed.view.checkIns.map((checkIn) => checkIn.id)).toEqual(ids));
  return feed;
}

test("a new friend's recent check-ins arrive, without the private ones", async () => {
  const older = await history(FEED_PAGE + 5);
  await post({ visibility: 'private' });
  await world.settle();
  await world.befriend(ada, bo);
  await world.settle();
  expect((await entriesOf(bo)).reverse()).toEqual(older.slice(0, FEED_PAGE));
});

test('posts, edits, visibility, deletions and unfriending reach an open feed', async () => {
  await world.befriend(ada, bo);
  const feed = openFeed(bo);
  await feed.shows([]);
  const [first, tagging, last] = [await post(), await post({ taggedUserIds: [bo.id] }), await post()];
  const after = async (change, ids) => {
    await change;
    await world.settle();
    await feed.shows(ids);
  };
  await after(null, [last, tagging, first]);
  await after(edit(first, { note: 'Changed' }), [last, tagging, first]);
  await eventually(() => expect(feed.view.checkIns[2].note).toBe('Changed'));
  await after(edit(first, { visibility: 'private' }), [last, tagging]);
  await after(edit(first, { visibility: 'public' }), [last, tagging, first]);
  await after(ada.call('deleteCheckIn', { checkInId: last }), [tagging, first]);
  await after(ada.call('unfriend', { userId: bo.id }), [tagging]);
  await after(bo.call('removeTag', { checkInId: tagging }), []);
  expect([await entriesOf(ada), await entriesOf(bo)]).toEqual([[first, tagging], []]);
});

test('paging neither skips nor repeats, through equal times and changes above', async () => {
  await world.befriend(ada, bo);
  const older = await history(50);
  await world.settle();
  const feed = openFeed(bo);
  await feed.shows(older.slice(0, 20));
  feed.loadMore();
  feed.loadMore();
  await feed.shows(older.slice(0, 40));

  const added = [await post(), await post()].reverse();
  await world.db.checkIns.doc(older[19]).delete();
  await world.settle();
  const all = [...added, ...older.filter((id) => id !== older[19])];
  await feed.shows(all.slice(0, 41));
  expect(feed.view.hasMore).toBe(true);
  feed.loadMore();
  await feed.shows(all);
  expect(feed.view.hasMore).toBe(false);
});

test("a member's profile pages through equal times", async () => {
  await world.befriend(ada, bo);
  const older = await history(25);
  const first = await bo.call('listPosts', { userId: ada.id });
  const second = await bo.call('listPosts', { userId: ada.id, after: first.next });
  expect([[...first.items, ...second.items].map(({ id }) => id), second.next]).toEqual([older, null]);
});

test('triggers that come late, twice and out of order leave the same feeds', async () => {
  const written = [];
  const step = async (change) => {
    const result = await change;
    written.push(...(await world.backend.takeWrites()));
    return result;
  };
  const cy = await world.member();
  await step(world.befriend(ada, bo));
  await step(world.befriend(ada, cy));
  const [kept, narrowed, deleted] = [
    await step(post()),
    await step(post({ taggedUserIds: [bo.id] })),
    await step(post()),
  ];
  await step(edit(narrowed, { visibility: 'private' }));
  await step(ada.call('deleteCheckIn', { checkInId: deleted }));
  await step(cy.call('unfriend', { userId: ada.id }));

  for (const change of [...written, ...written.toReversed()]) await world.backend.trigger(change);
  expect(await Promise.all([ada, bo, cy].map(entriesOf))).toEqual([[kept, narrowed], [kept], []]);
  expect(await find(world.db.notifications.where('type', '==', 'tagged'))).toEqual([]);
});

test('only friends are tagged, only the tagged can untag, and a block drops the tags both ways for good', async () => {
  const [cy, stranger] = await Promise.all([world.member(), world.member()]);
  await world.befriend(ada, bo);
  await world.befriend(ada, cy);
  const byAda = await post({ taggedUserIds: [bo.id, cy.id, stranger.id, bo.id] });
  const byBo = (await bo.checkIn(spot, { taggedUserIds: [ada.id] })).checkInId;
  await world.settle();
  const tags = async (id) => (await read(world.db.checkIns.doc(id))).taggedUserIds;
  await stranger.call('removeTag', { checkInId: byAda });
  expect(await tags(byAda)).toEqual([bo.id, cy.id]);

  await bo.call('blockUser', { userId: ada.id });
  await world.settle();
  await bo.call('unblockUser', { userId: ada.id });
  await world.settle();
  expect([await tags(byAda), await tags(byBo)]).toEqual([[cy.id], []]);
  expect([await entriesOf(ada), await entriesOf(bo)]).toEqual([[byAda], [byBo]]);
});
