import { randomUUID } from 'node:crypto';
import { standingAt } from '@/dev/seed/stage';
import { times } from '@/dev/world/dice';
import { offsetBy } from '@/domain/geo/point';
import { PHOTOS_A_PAGE } from '@/domain/photos/contract';
import { filesOf } from '@/domain/photos/fields';
import { blurToDay } from '@/domain/photos/photo';
import { HOUR, MINUTE } from '@/domain/time';
import { find, read } from '@/functions/core/reads';
import { withdrawVotesOf } from '@/functions/photos/votes';
import { outcomeOf, setUpWorld } from '../support/world';

const world = setUpWorld();
let creator, ada, bob, spot;

beforeEach(async () => {
  [creator, ada, bob] = await Promise.all(times(3, () => world.member()));
  spot = await creator.addSpot();
  world.advance(MINUTE);
});

const post = (member, input = {}) =>
  member.call('addPhotos', { spotId: spot.id, fix: standingAt(spot), photos: [member.photo()], ...input });
const add = async (member, photo = member.photo()) => (await post(member, { photos: [photo] })).photoIds[0];
const vote = (member, photoId, helpful = true) => member.call('votePhoto', { photoId, helpful });
const page = (member, order = 'top', after = null) =>
  member.call('listPhotos', { spotId: spot.id, order, after });
const idsIn = ({ items }) => items.map(({ id }) => id);
const removed = () => world.media.remove.mock.calls.flat();
const stats = async (member) => (await member.account()).stats;

async function front() {
  const { cover, photoCount } = await read(world.db.spots.doc(spot.id));
  return [cover?.id ?? null, photoCount];
}

describe('adding', () => {
  test('is for the creator, anyone who checked in, and anyone within 200 m', async () => {
    const from = (metres) => ({ fix: standingAt(offsetBy(spot, metres, 0)) });
    expect(await outcomeOf(post(ada, { fix: null }))).toBe('not-visited');
    expect(await outcomeOf(post(ada, from(201)))).toBe('not-visited');
    expect(await outcomeOf(post(ada, { fix: null, photos: [bob.photo()] }))).toBe('not-visited');
    expect(await outcomeOf(post(ada, { fix: { ...standingAt(spot), mocked: true } }))).toBe(
      'implausible-location',
    );
    expect(await bob.call('hasVisited', { spotId: spot.id })).toEqual({ visited: false });

    await bob.checkIn(spot, { visibility: 'private' });
    expect(await bob.call('hasVisited', { spotId: spot.id })).toEqual({ visited: true });
    await post(ada, from(199));
    await post(bob, { fix: null });
    await post(creator, from(5000));
    expect(await front()).toEqual([spot.cover.id, 4]);
  });

  test("refuses a file that is someone else's, or that a photo or an avatar uses already", async () => {
    const [used, fresh] = [ada.photo(), ada.photo()];
    await add(ada, used);
    expect(await outcomeOf(add(ada, { ...fresh, thumbUrl: bob.photo().thumbUrl }))).toBe('foreign-media');
    expect(await outcomeOf(add(ada, { ...fresh, url: used.thumbUrl }))).toBe('media-in-use');
    expect(await outcomeOf(post(ada, { photos: [fresh, fresh] }))).toBe('media-in-use');
    expect(await outcomeOf(ada.checkIn(spot, { photo: used }))).toBe('media-in-use');

    await world.db.users.doc(ada.id).update({ avatarUrl: fresh.mediumUrl });
    expect(await outcomeOf(add(ada, fresh))).toBe('media-in-use');
    expect(await stats(ada)).toMatchObject({ photos: 1 });
  });

  test('the same file twice at once, or again after a lost reply, makes one photo', async () => {
    const photo = ada.photo();
    const outcomes = await Promise.all(times(2, () => outcomeOf(add(ada, photo))));
    expect(outcomes.sort()).toEqual(['media-in-use', 'ok']);

    const input = { requestId: randomUUID(), photos: [bob.photo()] };
    expect(await post(bob, input)).toEqual(await post(bob, input));
    expect(await front()).toEqual([spot.cover.id, 3]);
  });
});

describe('Helpful', () => {
  test('counts once a person, takes the cover, and can be taken back', async () => {
    const photoId = await add(ada);
    expect(await outcomeOf(vote(ada, photoId))).toBe('own-photo');
    await Promise.all([vote(bob, photoId), vote(bob, photoId)]);
    expect(await front()).toEqual([photoId, 2]);
    expect((await page(bob)).items[0]).toMatchObject({ id: photoId, helpfulCount: 1, voted: true });
    expect((await creator.call('getSpot', { spotId: spot.id })).photos[0]).toMatchObject({
      id: photoId,
      voted: false,
    });
    expect(await stats(ada)).toMatchObject({ photos: 1, helpfulVotes: 1 });

    await vote(bob, photoId, false);
    expect(await vote(bob, photoId, false)).toEqual({ helpfulCount: 0 });
    expect(await front()).toEqual([spot.cover.id, 2]);
    expect(await stats(ada)).toMatchObject({ helpfulVotes: 0 });
  });

  test("an erased member's votes are withdrawn", async () => {
    await vote(bob, await add(ada));
    await world.settle();
    await withdrawVotesOf(await world.server(), bob.id);
    await world.settle();
    expect(await front()).toEqual([spot.cover.id, 2]);
    expect(await stats(ada)).toMatchObject({ helpfulVotes: 0 });
    expect(await find(world.firestore.collection('photoVotes'))).toEqual([]);
  });
});

test('the next photo takes over a hidden cover, the cover returns with it, and the last leaves none', async () => {
  const photoId = await add(ada);
  const mark = async (id, status) => {
    await world.settle();
    await world.db.photos.doc(id).update({ status });
    await world.settle();
    return front();
  };
  expect(await mark(spot.cover.id, 'hidden')).toEqual([photoId, 1]);
  expect(await outcomeOf(vote(bob, spot.cover.id))).toBe('not-found');
  expect(await mark(spot.cover.id, 'visible')).toEqual([spot.cover.id, 2]);
  expect(removed()).toEqual([]);

  expect(await mark(spot.cover.id, 'removed')).toEqual([photoId, 1]);
  expect(removed()).toEqual(filesOf(spot.cover));
  expect(await stats(creator)).toMatchObject({ photos: 0 });
  await ada.call('deletePhoto', { photoId });
  expect(await front()).toEqual([null, 0]);
});

describe("a check-in's photo", () => {
  const checkIn = async (visibility) => {
    const { checkInId } = await ada.checkIn(spot, { visibility, photo: ada.photo() });
    await world.settle();
    return read(world.db.checkIns.doc(checkInId));
  };

  test.each(['friends', 'private'])(
    'never reaches the gallery, cover or counts when it is %s',
    async (visibility) => {
      await creator.call('deletePhoto', { photoId: spot.cover.id });
      const { photoId } = await checkIn(visibility);
      expect(await front()).toEqual([null, 0]);
      for (const order of ['top', 'newest', 'mine']) expect(idsIn(await page(ada, order))).toEqual([]);
      expect(await outcomeOf(vote(bob, photoId))).toBe('not-found');
      expect(await stats(ada)).toMatchObject({ photos: 0 });
      expect((await ada.call('listMyPhotos')).items).toMatchObject([
        { id: photoId, shared: false, spotName: spot.name },
      ]);
    },
  );

  test('leaves them when the check-in stops being public', async () => {
    const { id, photoId } = await checkIn('public');
    await vote(bob, photoId);
    expect(await front()).toEqual([photoId, 2]);

    await ada.call('editCheckIn', { checkInId: id, form: 'flower', visibility: 'friends' });
    expect(idsIn(await page(bob))).toEqual([spot.cover.id]);
    await world.settle();
    expect(await front()).toEqual([spot.cover.id, 1]);
    expect(await stats(ada)).toMatchObject({ photos: 0, helpfulVotes: 0 });
  });

  test('is captioned, hidden and deleted in the check-in too', async () => {
    const { id, photoId } = await checkIn('friends');
    const stored = () => read(world.db.checkIns.doc(id));
    await ada.call('captionPhoto', { photoId, caption: '\uFEFF  <b>Dusk</b>\n here ' });
    expect((await stored()).photo.caption).toBe('<b>Dusk</b> here');

    await world.db.photos.doc(photoId).update({ status: 'hidden' });
    await world.settle();
    expect(await stored()).toMatchObject({ photoId, photo: null });
    await ada.call('deletePhoto', { photoId });
    expect(await stored()).toMatchObject({ photoId: null, photo: null });
  });

  test('loses its files with the check-in', async () => {
    const { id, photo } = await checkIn('private');
    await ada.call('deleteCheckIn', { checkInId: id });
    await world.settle();
    expect(removed()).toEqual(filesOf(photo));
  });
});

describe('the gallery', () => {
  async function fill() {
    const ids = [spot.cover.id];
    while (ids.length <= PHOTOS_A_PAGE) {
      world.advance(MINUTE);
      ids.push(...(await post(ada, { photos: times(5, ada.photo) })).photoIds);
    }
    return ids;
  }

  test('pages in each order, and skips nothing when the last photo of a page is deleted', async () => {
    const oldestFirst = await fill();
    const newestFirst = [...oldestFirst].reverse();
    const all = async (order) => {
      const first = await page(ada, order);
      return [...idsIn(first), ...idsIn(await page(ada, order, first.next))];
    };
    await vote(bob, newestFirst[0]);
    expect(await all('top')).toEqual([newestFirst[0], ...oldestFirst.slice(0, -1)]);
    expect(await all('newest')).toEqual(newestFirst);
    expect(await all('mine')).toEqual(newestFirst.slice(0, -1));

    for (const order of ['top', 'newest']) {
      const [before, first] = [await all(order), await page(bob, order)];
      await ada.call('deletePhoto', { photoId: first.next.photoId });
      const seen = idsIn(first);
      for (let { next } = first; next;) {
        const further = await page(bob, order, next);
        seen.push(...idsIn(further));
        next = further.next;
      }
      expect([...new Set(seen)]).toEqual(before);
    }
  });

  test("tells others a photo's day and never its minute, not even in a cursor", async () => {
    await fill();
    const seen = JSON.stringify([
      await page(bob, 'newest'),
      (await bob.call('getSpot', { spotId: spot.id })).photos,
    ]);
    expect(new Set(seen.match(/(?<=:)\d{13}/g))).toEqual(new Set([String(blurToDay(world.now))]));
    expect((await page(ada, 'mine')).items[4].createdAt).toBe(world.now);
  });

  test('leaves out uploaders who are blocked either way, or leaving', async () => {
    const photoId = await add(ada);
    await vote(creator, photoId);
    await ada.call('blockUser', { userId: bob.id });
    const detail = await bob.call('getSpot', { spotId: spot.id });
    expect(JSON.stringify([detail, await page(bob)])).not.toContain(ada.id);
    expect(detail.spot.cover.id).toBe(spot.cover.id);
    expect(await outcomeOf(vote(bob, photoId))).toBe('not-found');

    expect(idsIn(await page(creator))).toEqual([photoId, spot.cover.id]);
    await ada.call('deleteAccount');
    expect(idsIn(await page(creator))).toEqual([spot.cover.id]);
  });
});

describe('deleting', () => {
  test('and captioning are for the owner alone', async () => {
    const photoId = await add(ada);
    expect(await outcomeOf(bob.call('deletePhoto', { photoId }))).toBe('not-allowed');
    expect(await outcomeOf(creator.call('captionPhoto', { photoId, caption: 'Mine' }))).toBe('not-allowed');
    expect(await outcomeOf(ada.call('captionPhoto', { photoId, caption: '🌄'.repeat(141) }))).toBe(
      'invalid-input',
    );
    expect(await outcomeOf(ada.call('captionPhoto', { photoId, caption: '🌄'.repeat(140) }))).toBe('ok');
    expect(removed()).toEqual([]);
  });

  test('removes its votes and files, and goes on trying while the store is down', async () => {
    const photo = ada.photo();
    const photoId = await add(ada, photo);
    await vote(bob, photoId);
    world.media.remove.mockImplementation(async (url) => {
      if (url !== photo.url) throw new Error('The store is down');
    });
    await ada.call('deletePhoto', { photoId });
    await ada.call('deletePhoto', { photoId });
    await world.sweep();
    expect(await stats(ada)).toMatchObject({ photos: 0, helpfulVotes: 0 });
    expect(await find(world.firestore.collection('photoVotes'))).toEqual([]);

    world.media.remove.mockReset();
    await world.sweep();
    await world.sweep();
    expect(removed()).toEqual([photo.mediumUrl, photo.thumbUrl]);
  });

  test('works when the spot is gone', async () => {
    const photo = ada.photo();
    const photoId = await add(ada, photo);
    await creator.call('deleteSpot', { spotId: spot.id });
    expect(await outcomeOf(page(ada))).toBe('not-found');
    expect((await ada.call('listMyPhotos')).items).toMatchObject([{ id: photoId, spotName: null }]);
    await ada.call('deletePhoto', { photoId });
    expect(removed()).toEqual(filesOf(photo));
  });

  test("a draft's uploads spares those of a post whose reply was lost, and anyone else's", async () => {
    const [abandoned, posted] = [ada.photo(), ada.photo()];
    await ada.call('discardUploads', { urls: [abandoned, posted].flatMap(filesOf) });
    await world.sweep();
    await add(ada, posted);
    expect(await outcomeOf(ada.call('discardUploads', { urls: [bob.photo().url] }))).toBe('foreign-media');

    world.advance(HOUR);
    await world.sweep();
    expect(removed()).toEqual(filesOf(abandoned));
  });
});
