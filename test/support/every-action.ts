import { randomUUID } from 'node:crypto';
import { standingAt } from '@/dev/seed/stage';
import { offsetBy } from '@/domain/geo/point';
import { STORE_ITEMS } from '@/domain/store/catalogue';
import { Work } from '@/functions/core/work';
import { postToLedger } from '@/functions/rewards/ledger';
import { squareAround } from './cast';

/** A lived-in scene, with a caller and an input that succeeds for every action, split by whether it writes. */
export async function sceneForEveryAction(world) {
  const [me, friend, asker, asked, blocked, stranger, leaver, suspended] = await Promise.all(
    Array.from({ length: 8 }, () => world.member()),
  );
  const [moderator, newcomer] = await Promise.all([world.moderator(), world.newcomer()]);
  await world.befriend(me, friend);
  await asker.call('requestFriend', { userId: me.id });
  await me.call('requestFriend', { userId: asked.id });
  await me.call('blockUser', { userId: blocked.id });
  await leaver.call('deleteAccount');
  await world.db.users.doc(suspended.id).update({ suspended: true, status: 'suspended' });

  const spot = await me.addSpot();
  const theirs = await friend.addSpot(offsetBy(spot, 60, 0));
  const { checkInId } = await me.checkIn(spot, {
    note: 'Mine',
    strainText: 'Haze',
    visibility: 'private',
    photo: me.photo(),
  });
  const tagging = await friend.checkIn(spot, { taggedUserIds: [me.id] });
  const reported = { targetType: 'checkIn', targetId: tagging.checkInId };
  await me.call('report', { ...reported, reason: 'spam' });
  const {
    items: [openCase],
  } = await moderator.call('listCases', { status: 'open' });
  const { zoneId } = await world.zone(offsetBy(spot, 900, 0));
  await world.firestore
    .doc('zoneImports/town')
    .set({ id: 'town', name: 'town', active: true, bufferM: 100, updatedAt: 0 });

  const [owned, wanted] = STORE_ITEMS.filter(({ priceBuds, minRank }) => priceBuds === 50 && minRank === 1);
  for (const item of [owned, wanted]) await world.firestore.doc(`storeItems/${item.id}`).set(item);
  await Work.run(await world.server(), async (work) =>
    postToLedger(work, await work.account(me.id), {
      buds: 200,
      xp: 0,
      reason: 'achievement',
      refId: 'funds',
    }),
  );
  await me.call('buyItem', { itemId: owned.id, expectedPrice: 50 });
  await world.settle();

  const [spotId, photoId, fix, here] = [spot.id, spot.cover.id, standingAt(spot), world.here];
  const details = {
    form: 'vape',
    visibility: 'public',
    note: 'A note',
    strainText: 'Gelato',
    taggedUserIds: [friend.id],
  };
  const place = { name: 'Willow Rest', category: 'park', description: 'Shady' };
  const polygon = squareAround(spot, 20);
  const after = { createdAt: world.now, id: spotId };
  const afterPhoto = { photoId, helpfulCount: 0, day: world.now };
  const cursor = [world.now, zoneId];
  const by = (caller, input = {}) => ({ caller, input: { requestId: randomUUID(), ...input } });

  const reading = {
    checkHandle: by(newcomer, { handle: 'robin' }),
    getAchievements: by(me, { userId: friend.id }),
    searchMembers: by(me, { query: friend.handle }),
    listFriends: by(me),
    listFriendRequests: by(me),
    listBlocked: by(me),
    exportData: by(me),
    getPost: by(me, { checkInId }),
    listPosts: by(me, { userId: stranger.id, after }),
    listPhotos: by(me, { spotId, order: 'top', after: afterPhoto }),
    listMyPhotos: by(me, { after: afterPhoto }),
    hasVisited: by(me, { spotId }),
    searchPlaces: by(me, { query: 'aachen', near: here }),
    reverseGeocode: by(me, here),
    getDirections: by(me, { from: here, to: offsetBy(here, 500, 0), app: 'apple' }),
    searchSpots: by(me, { query: spot.name, near: here }),
    listSpots: by(me, { spotIds: [spotId] }),
    getSpot: by(me, { spotId }),
    mySpots: by(me, { after }),
    listCases: by(moderator, { status: 'open', targetType: 'checkIn', reason: 'spam', cursor }),
    getCase: by(moderator, { caseId: openCase.id }),
    listModerationLog: by(moderator, { cursor }),
    listSuspended: by(moderator, { cursor }),
    listModerators: by(moderator),
    listZoneImports: by(moderator),
    listZones: by(moderator, { search: 'elm', cursor }),
    getZone: by(moderator, { zoneId }),
    previewZone: by(moderator, { zoneId, polygon, active: true }),
  };
  const writing = {
    createProfile: by(newcomer, {
      handle: 'robin',
      displayName: 'Robin',
      birthDate: '1990-01-01',
      utcOffsetMinutes: 60,
    }),
    editProfile: by(me, { displayName: 'Renamed', avatarUrl: me.photo().url }),
    checkIn: by(me, { ...details, spotId: theirs.id, fix, photo: me.photo() }),
    editCheckIn: by(me, { ...details, checkInId }),
    deleteCheckIn: by(me, { checkInId }),
    removeTag: by(me, { checkInId: tagging.checkInId }),
    requestFriend: by(me, { userId: stranger.id }),
    acceptFriend: by(me, { userId: asker.id }),
    declineFriend: by(me, { userId: asker.id }),
    cancelFriendRequest: by(me, { userId: asked.id }),
    unfriend: by(me, { userId: friend.id }),
    blockUser: by(me, { userId: friend.id }),
    unblockUser: by(me, { userId: blocked.id }),
    addPhotos: by(me, { spotId, photos: [{ ...me.photo(), caption: 'Dusk' }], fix }),
    captionPhoto: by(me, { photoId, caption: 'Dawn' }),
    deletePhoto: by(me, { photoId }),
    votePhoto: by(me, { photoId: theirs.cover.id, helpful: true }),
    discardUploads: by(me, { urls: [me.photo().url] }),
    addSpot: by(me, { ...place, ...offsetBy(spot, 0, 90), fix, address: 'Elm Street', photos: [me.photo()] }),
    editSpot: by(me, { ...place, spotId }),
    deleteSpot: by(me, { spotId }),
    rateSpot: by(me, { spotId: theirs.id, stars: 4 }),
    buyItem: by(me, { itemId: wanted.id, expectedPrice: 50 }),
    equipItem: by(me, { itemId: owned.id, type: owned.type }),
    report: by(me, { targetType: 'spot', targetId: theirs.id, reason: 'spam', comment: 'An advert' }),
    reportMember: by(me, { handle: blocked.handle, reason: 'spam', comment: 'An advert' }),
    deleteAccount: by(me),
    restoreAccount: by(leaver),
    decideCase: by(moderator, {
      ...reported,
      verdict: 'remove',
      reason: 'An advert',
      revision: null,
      term: null,
    }),
    liftSuspension: by(moderator, { userId: suspended.id, reason: 'A mistake' }),
    setRole: by(moderator, { handle: friend.handle, role: 'moderator' }),
    saveZone: by(moderator, { zoneId: null, name: 'School', polygon, source: 'moderator', active: true }),
    switchZoneImport: by(moderator, { importId: 'town', active: false }),
  };
  return {
    reading,
    writing,
    me,
    stranger,
    mine: [
      `spots/${spotId}`,
      `checkIns/${checkInId}`,
      `photos/${photoId}`,
      `users/${me.id}`,
      `circles/${me.id}`,
    ],
  };
}
