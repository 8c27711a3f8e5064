import { offsetBy } from '@/domain/geo/point';
import { STORE_ITEMS } from '@/domain/store/catalogue';
import { DAY, HOUR, MINUTE } from '@/domain/time';
import { publishCatalogue } from '@/functions/catalogue/publish';
import { read } from '@/functions/core/reads';
import { auditDatabase } from '@/scripts/audit-database';
import { dumpOf, expireDocuments } from '../support/dump';
import { outcomeOf, setUpWorld } from '../support/world';

const world = setUpWorld();

async function catchUp() {
  for (let round = 0; round < 2; round++) {
    await world.settle();
    await world.sweep();
  }
  await world.settle();
}

/** Takes a member through every feature. Whatever they type holds the word "Zebra". */
async function livedInAccount() {
  await publishCatalogue(await world.server());
  const leaver = await world.member({
    handle: 'zebra_handle',
    displayName: 'Zebra Name',
    birthDate: '1977-07-07',
  });
  const [friend, blocked, blocker, asker, asked] = await Promise.all(
    [1, 2, 3, 4, 5].map(() => world.member()),
  );
  const moderator = await world.moderator();
  const files = [];
  const photo = () => {
    const made = leaver.photo();
    files.push(made.url, made.mediumUrl, made.thumbUrl);
    return { ...made, caption: 'Zebra caption' };
  };

  const avatarUrl = leaver.photo().url;
  files.push(avatarUrl);
  await leaver.call('editProfile', { avatarUrl });
  await world.befriend(leaver, friend);
  await asker.call('requestFriend', { userId: leaver.id });
  await leaver.call('requestFriend', { userId: asked.id });
  await leaver.call('blockUser', { userId: blocked.id });
  await blocker.call('blockUser', { userId: leaver.id });

  const ownSpot = await leaver.addSpot({ photos: [photo()] });
  const otherSpot = await friend.addSpot(offsetBy(world.here, 80, 0));
  const {
    photoIds: [photoId],
  } = await leaver.call('addPhotos', {
    spotId: otherSpot.id,
    photos: [photo()],
    fix: { ...world.here, accuracyM: 5, mocked: false },
  });
  await friend.call('votePhoto', { photoId, helpful: true });
  await asker.call('votePhoto', { photoId, helpful: true });
  await leaver.call('votePhoto', { photoId: otherSpot.cover.id, helpful: true });
  await leaver.call('rateSpot', { spotId: otherSpot.id, stars: 1 });
  await friend.call('rateSpot', { spotId: otherSpot.id, stars: 4 });

  const posts = [];
  for (const visibility of ['public', 'friends', 'private']) {
    posts.push(
      await leaver.checkIn(otherSpot, {
        visibility,
        note: 'Zebra note',
        strainText: 'Zebra Kush',
        taggedUserIds: [friend.id],
        photo: photo(),
      }),
    );
    world.advance(9 * HOUR);
  }
  const tagging = await friend.checkIn(ownSpot, { taggedUserIds: [leaver.id] });
  await leaver.call('removeTag', await friend.checkIn(otherSpot, { taggedUserIds: [leaver.id] }));
  await friend.call('removeTag', posts[0]);
  await catchUp();

  const item = STORE_ITEMS.find(({ priceBuds, minRank }) => priceBuds === 50 && minRank === 1);
  await leaver.call('buyItem', { itemId: item.id, expectedPrice: 50 });
  await leaver.call('equipItem', { itemId: item.id, type: item.type });
  await leaver.call('report', {
    targetType: 'checkIn',
    targetId: tagging.checkInId,
    reason: 'spam',
    comment: 'Zebra comment',
  });
  await friend.call('report', { targetType: 'checkIn', targetId: posts[1].checkInId, reason: 'other' });
  await asker.call('report', { targetType: 'user', targetId: leaver.id, reason: 'spam' });
  await moderator.call('decideCase', {
    targetType: 'user',
    targetId: leaver.id,
    verdict: 'warn',
    reason: 'Please be kind.',
  });
  await catchUp();
  return {
    leaver,
    friend,
    asked,
    blocker,
    others: [friend, blocked, blocker, asker, asked, moderator],
    ownSpot,
    otherSpot,
    posts,
    files,
    photoId,
  };
}

test('deleting needs a fresh sign-in', async () => {
  const { id, account } = await world.member();
  expect(
    await outcomeOf(
      world.backend.call({ userId: id, signedInAt: Date.now() - 6 * MINUTE }, 'deleteAccount', {}),
    ),
  ).toBe('stale-sign-in');
  expect(await account()).toMatchObject({ status: 'active' });
});

test('a leaving member vanishes before any trigger has run, and restoring on day 29 brings all back but lifts no suspension', async () => {
  const { leaver, friend, otherSpot, posts, photoId } = await livedInAccount();
  await world.db.users.doc(leaver.id).update({ suspended: true, suspendedUntil: world.now + 60 * DAY });
  const client = world.clientOf(friend.id);
  const traces = async () => {
    const replies = await Promise.all([
      friend.call('getSpot', { spotId: otherSpot.id }),
      friend.call('listSpots', { spotIds: [otherSpot.id] }),
      friend.call('listPhotos', { spotId: otherSpot.id, order: 'top' }),
      friend.call('listFriends'),
      client
        .doc(`profiles/${leaver.id}`)
        .get()
        .then((card) => card.data() ?? null),
      friend.call('searchMembers', { query: 'zebra' }),
    ]);
    const reads = await Promise.all(
      [client.doc(`checkIns/${posts[1].checkInId}`).get(), friend.call('getPost', posts[0])].map(outcomeOf),
    );
    return new Set([
      ...replies.map((reply) => JSON.stringify(reply).includes(leaver.id)),
      ...reads.map((outcome) => outcome === 'ok'),
    ]);
  };
  expect(await traces()).toEqual(new Set([true]));

  await leaver.call('deleteAccount');
  expect(await traces()).toEqual(new Set([false]));
  expect(await outcomeOf(leaver.call('listFriends'))).toBe('account-leaving');
  world.advance(29 * DAY);
  await catchUp();
  expect((await read(world.db.spots.doc(otherSpot.id))).cover.id).toBe(otherSpot.cover.id);

  await leaver.call('restoreAccount');
  world.advance(2 * DAY);
  await catchUp();
  expect(await traces()).toEqual(new Set([true]));
  expect((await read(world.db.spots.doc(otherSpot.id))).cover.id).toBe(photoId);
  expect(await leaver.account()).toMatchObject({ status: 'suspended', deleteAt: null });
  expect(world.media.remove).not.toHaveBeenCalled();
});

test('after 30 days an interrupted erasure is finished by the next sweep, and nothing of the person is left', async () => {
  const { leaver, friend, others, ownSpot, otherSpot, files } = await livedInAccount();
  const balances = () =>
    Promise.all(others.map(async ({ account }) => account().then(({ buds, xp }) => [buds, xp])));
  const balancesBefore = await balances();
  await leaver.call('deleteAccount');
  await catchUp();
  world.advance(30 * DAY);
  expect(await outcomeOf(leaver.call('restoreAccount'))).toBe('account-closed');

  const runTransaction = world.firestore.runTransaction.bind(world.firestore);
  for (const survives of [1, 4]) {
    let left = survives;
    const cut = jest
      .spyOn(world.firestore, 'runTransaction')
      .mockImplementation((...args) =>
        left-- > 0 ? runTransaction(...args) : Promise.reject(new Error('Cut short')),
      );
    await expect(world.backend.sweep(['hourly'])).rejects.toBeDefined();
    cut.mockRestore();
    expect(await leaver.account()).not.toBeNull();
  }
  const stored = new Set(files);
  world.media.remove
    .mockRejectedValueOnce(new Error('The store is down'))
    .mockImplementation(async (url) => void stored.delete(url));
  await catchUp();
  await expireDocuments(world);

  const traces = Object.entries(await dumpOf(world.firestore)).map((entry) => JSON.stringify(entry));
  expect(traces.filter((text) => new RegExp(`${leaver.id}|zebra|1977-07-07`, 'i').test(text))).toEqual([]);
  expect([...stored]).toEqual([]);
  expect(await outcomeOf(world.auth.getUser(leaver.id))).toBe('auth/user-not-found');

  expect(await balances()).toEqual(balancesBefore);
  expect(await read(world.db.spots.doc(otherSpot.id))).toMatchObject({
    ratingAvg: 4,
    ratingCount: 1,
    photoCount: 1,
    cover: { id: otherSpot.cover.id },
  });
  expect(await friend.call('getSpot', { spotId: ownSpot.id })).toMatchObject({
    credit: { userId: null },
    spot: { status: 'visible', cover: null },
  });
  expect(await friend.call('checkHandle', { handle: 'Zebra_Handle' })).toEqual({ available: true });
  expect(await auditDatabase(await world.server())).toEqual([]);
});

test('the export holds what a member stored, and nothing that is kept from them', async () => {
  const { leaver, asked, blocker, others } = await livedInAccount();
  await asked.call('declineFriend', { userId: leaver.id });
  const data = await leaver.call('exportData');

  expect(data.account).toMatchObject({ email: leaver.email, birthDate: '1977-07-07' });
  expect(data.checkIns.map(({ visibility }) => visibility).sort()).toEqual(['friends', 'private', 'public']);
  expect(Object.keys(data).filter((name) => Array.isArray(data[name]) && data[name].length === 0)).toEqual(
    [],
  );
  expect(data.friendRequests.sent).toMatchObject([{ id: asked.id }]);
  for (const secret of ['declined', blocker.id, others.at(-1).id, others[0].birthDate, others[0].email])
    expect(JSON.stringify(data)).not.toContain(secret);
});

test("a check-in's photo returns to the gallery with its author, if its reports were dismissed meanwhile", async () => {
  const [author, spot, moderator, ...reporters] = await Promise.all([
    world.member(),
    world.spot(),
    world.moderator(),
    ...[1, 2, 3].map(() => world.member()),
  ]);
  const { checkInId } = await author.checkIn(spot, { visibility: 'public', photo: author.photo() });
  const target = { targetType: 'checkIn', targetId: checkInId };
  async function photosShown() {
    await world.settle();
    return (await moderator.call('listPhotos', { spotId: spot.id, order: 'newest' })).items.length;
  }
  expect(await photosShown()).toBe(2);

  for (const reporter of reporters) await reporter.call('report', { ...target, reason: 'spam' });
  await author.call('deleteAccount');
  await world.settle();
  await moderator.call('decideCase', { ...target, verdict: 'dismiss', reason: 'No rule is broken.' });
  expect(await photosShown()).toBe(1);

  await author.call('restoreAccount');
  expect(await photosShown()).toBe(2);
});
