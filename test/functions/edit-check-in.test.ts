import { formOf } from '@/domain/check-ins/contract';
import { DAY } from '@/domain/time';
import { find, read } from '@/functions/core/reads';
import { outcomeOf, setUpWorld } from '../support/world';

const world = setUpWorld();
const { db } = world;
let author, spot;

beforeEach(async () => {
  [author, spot] = await Promise.all([world.member(), world.spot()]);
});

async function post(input) {
  const { checkInId } = await author.checkIn(spot, input);
  const stored = () => read(db.checkIns.doc(checkInId));
  const edit = async (changes, as = author) =>
    as.call('editCheckIn', { ...formOf(await stored()), checkInId, ...changes });
  return { checkInId, stored, edit };
}

async function friendsOfAuthor(count) {
  const friends = await Promise.all(Array.from({ length: count }, () => world.member()));
  for (const friend of friends) await world.befriend(author, friend);
  return friends;
}

test('an edit changes the details, pays nothing, and is the same when repeated', async () => {
  const { stored, edit } = await post({ note: 'Windy' });
  const before = await stored();
  const changes = { note: ' Calm now ', form: 'vape', spotId: 'elsewhere' };
  world.advance(DAY);
  await edit(changes);
  world.advance(DAY);
  await edit(changes);
  expect(await stored()).toEqual({
    ...before,
    note: 'Calm now',
    form: 'vape',
    editedAt: before.createdAt + DAY,
  });
  expect(await author.ledger()).toHaveLength(1);
});

test("nobody edits another member's check-in, or a removed one", async () => {
  const { checkInId, edit } = await post();
  expect(await outcomeOf(edit({ note: 'Mine now' }, await world.moderator()))).toBe('not-allowed');
  await db.checkIns.doc(checkInId).update({ status: 'removed' });
  expect(await outcomeOf(edit({ note: 'Back again' }))).toBe('not-found');
});

test('its photo leaves the gallery with the edit that narrows it, before any trigger, and can return', async () => {
  const [stranger, photo] = [await world.member(), author.photo()];
  const { edit } = await post({ visibility: 'public', photo });
  const seenByStranger = async () => JSON.stringify(await stranger.call('getSpot', { spotId: spot.id }));
  await world.settle();
  expect(await seenByStranger()).toContain(photo.url);

  await edit({ visibility: 'friends' });
  expect(await seenByStranger()).not.toContain(author.id);
  await edit({ visibility: 'public' });
  expect(await find(db.photos.where('uploaderId', '==', author.id))).toMatchObject([{ shared: true }]);
});

test.each([
  ['suspended', () => db.users.doc(author.id).update({ suspended: true, status: 'suspended' })],
  ['hidden-check-in', (id) => db.checkIns.doc(id).update({ status: 'hidden', hiddenBy: ['reports'] })],
])('anything but a narrower visibility is refused as %s', async (code, restrain) => {
  const [tagged, other] = await friendsOfAuthor(2);
  const { checkInId, stored, edit } = await post({
    visibility: 'public',
    strainId: 'bluedream',
    note: 'Windy',
    taggedUserIds: [tagged.id],
  });
  await restrain(checkInId);

  await edit({ visibility: 'friends' });
  for (const changes of [
    { visibility: 'public' },
    { visibility: 'private', note: 'Calm' },
    { strainText: 'OG Kush' },
    { form: 'vape' },
    { taggedUserIds: [tagged.id, other.id] },
  ])
    expect(await outcomeOf(edit(changes))).toBe(code);
  await edit({ visibility: 'private' });
  expect(await stored()).toMatchObject({ visibility: 'private', note: 'Windy', taggedUserIds: [] });
});

test("an edit tags friends only, keeps a former friend's tag, and never puts back one that was removed", async () => {
  const [[shy, former, forgotten], stranger] = [await friendsOfAuthor(3), await world.member()];
  const { checkInId, stored, edit } = await post({ taggedUserIds: [shy.id, former.id] });
  await shy.call('removeTag', { checkInId });
  await former.call('unfriend', { userId: author.id });

  await edit({ taggedUserIds: [shy.id, former.id, forgotten.id, stranger.id] });
  expect((await stored()).taggedUserIds).toEqual([former.id, forgotten.id]);
  expect(JSON.stringify(await stored())).not.toContain(shy.id);

  await world.settle();
  await author.call('deleteCheckIn', { checkInId });
  await world.settle();
  expect(await find(world.firestore.collection('removedTags'))).toEqual([]);
});

test.each(['editCheckIn', 'deleteCheckIn'])(
  'after %s takes a photo out of public view, it is no cover even before the trigger runs',
  async (action) => {
    const [author, creator] = await Promise.all([world.member(), world.member()]);
    const place = await creator.addSpot();
    await creator.call('deletePhoto', { photoId: place.cover.id });
    const { checkInId } = await author.checkIn(place, { visibility: 'public', photo: author.photo() });
    await world.settle();
    const cover = async () => (await creator.call('listSpots', { spotIds: [place.id] })).spots[0].cover;
    expect(await cover()).toMatchObject({ uploaderId: author.id });

    await author.call(action, { checkInId, form: 'flower', visibility: 'private' });
    expect(await cover()).toBeNull();
  },
);
