import { offsetBy } from '@/domain/geo/point';
import { caseId } from '@/domain/moderation/report-case';
import { DAY, MINUTE } from '@/domain/time';
import { find, read } from '@/functions/core/reads';
import { outcomeOf, setUpWorld } from '../support/world';

const world = setUpWorld();
let moderator, author, spot;

beforeEach(async () => {
  [moderator, author] = await Promise.all([world.moderator(), world.member()]);
  spot = await author.addSpot({ name: 'Heron Bench' });
});

async function reported(targetType, targetId, ...reasons) {
  for (const reason of reasons.length > 0 ? reasons : ['spam']) {
    world.advance(MINUTE);
    await (await world.member()).call('report', { targetType, targetId, reason });
  }
  return { targetType, targetId };
}

const caseOf = (target) => moderator.call('getCase', { caseId: caseId(target) });

async function decide(target, verdict, input = {}) {
  world.advance(MINUTE);
  const { revision } = await caseOf(target);
  return moderator.call('decideCase', { ...target, verdict, revision, reason: 'Because.', ...input });
}

const queue = async (filter = {}) =>
  (await moderator.call('listCases', { status: 'open', ...filter })).items.map((each) => each.targetType);
const currentSpot = () => read(world.db.spots.doc(spot.id));
const toldToAuthor = async () =>
  (await find(world.db.notifications.where('userId', '==', author.id)))
    .filter(({ type }) => type === 'moderation')
    .sort((a, b) => a.createdAt - b.createdAt)
    .map(({ message }) => message);

test('the queue groups by target, puts "underage" first and then the oldest, and filters', async () => {
  const place = await reported('spot', spot.id);
  await reported('photo', spot.cover.id, 'inappropriatePhoto');
  await reported('user', author.id, 'spam', 'underage');
  await reported('spot', spot.id, 'other');

  expect(await queue()).toEqual(['user', 'spot', 'photo']);
  expect(await queue({ reason: 'spam' })).toEqual(['user', 'spot']);
  expect(await queue({ targetType: 'photo' })).toEqual(['photo']);
  expect(await queue({ targetType: 'photo', reason: 'spam' })).toEqual([]);
  await decide(place, 'dismiss');
  expect([await queue(), await queue({ status: 'dismissed' })]).toEqual([['user', 'photo'], ['spot']]);
});

test('a case shows the evidence after an edit, the warnings, and the record of each reporter', async () => {
  const reporter = await world.member();
  const photo = { targetType: 'photo', targetId: spot.cover.id };
  const place = { targetType: 'spot', targetId: spot.id };
  for (const target of [photo, place]) await reporter.call('report', { ...target, reason: 'spam' });
  await decide(photo, 'dismiss');
  await decide(await reported('user', author.id), 'warn');
  await author.call('editSpot', { spotId: spot.id, name: 'Innocent', category: 'bench' });

  expect(await caseOf(place)).toMatchObject({
    preview: { text: 'Innocent', pin: { lat: spot.lat } },
    warnings: 1,
    reports: [{ evidence: 'Heron Bench', reporter: { id: reporter.id, filed: 2, dismissed: 1 } }],
    history: [{ action: 'warn', moderator: { id: moderator.id }, reason: 'Because.' }, { action: 'dismiss' }],
  });
});

test('dismissing restores an auto-hidden item, tells nobody, and starts the count afresh', async () => {
  const target = await reported('spot', spot.id, 'spam', 'spam', 'other');
  expect((await currentSpot()).status).toBe('hidden');
  await decide(target, 'dismiss');
  await reported('spot', spot.id, 'spam', 'spam');
  expect((await currentSpot()).status).toBe('visible');
  await reported('spot', spot.id);
  expect((await currentSpot()).status).toBe('hidden');
  expect(await toldToAuthor()).toEqual([]);

  await decide(target, 'warn');
  expect((await currentSpot()).hiddenBy).toEqual(['moderator']);
});

test('hiding and restoring are logged and explained, and leave what a zone hides', async () => {
  const target = await reported('spot', spot.id);
  await decide(target, 'hide', { reason: 'Private land.' });
  await world.zone();
  await decide(target, 'restore');
  expect(await currentSpot()).toMatchObject({ status: 'hidden', hiddenBy: ['zone'] });
  expect(await toldToAuthor()).toEqual(
    expect.arrayContaining([
      'A moderator hid your spot “Heron Bench”. Reason: Private land.',
      'A moderator restored your spot “Heron Bench”. Reason: Because.',
    ]),
  );
  expect((await moderator.call('listModerationLog')).items[0]).toMatchObject({
    action: 'restore',
    moderatorId: moderator.id,
    memberId: author.id,
    createdAt: world.now,
  });
});

test('two moderators at once cause one outcome, which takes the reward back once and not below zero', async () => {
  world.advance(DAY);
  await world.sweep();
  await world.settle();
  await world.db.users.doc(author.id).update({ buds: 5 });
  const target = await reported('spot', spot.id);
  const { revision } = await caseOf(target);

  const outcomes = await Promise.all(
    [moderator, await world.moderator()].map((each) =>
      outcomeOf(each.call('decideCase', { ...target, revision, verdict: 'remove', reason: 'Unsafe.' })),
    ),
  );
  await world.settle();
  expect(outcomes.sort()).toEqual(['case-changed', 'ok']);
  expect(await outcomeOf(decide(target, 'restore'))).toBe('case-changed');
  expect((await author.ledger()).filter(({ reason }) => reason === 'reversal')).toMatchObject([
    { deltaBuds: -5, deltaXp: -50 },
  ]);
  expect(await author.account()).toMatchObject({ buds: 0, xp: 0, stats: { spots: 0, photos: 0 } });
  expect(await toldToAuthor()).toHaveLength(1);
  expect(await find(world.db.mapTiles)).toEqual([]);
});

test('a removed check-in leaves feeds, the gallery and the strain log, and deleting it takes no more', async () => {
  const friend = await world.member();
  await world.befriend(author, friend);
  await author.checkIn(await world.spot(offsetBy(spot, 0, 60)), { visibility: 'private' });
  const photo = author.photo();
  const { checkInId } = await author.checkIn(spot, { visibility: 'public', strainText: 'Blue Dream', photo });
  await world.settle();
  const feed = world.firestore.collection(`feeds/${friend.id}/entries`);
  expect(await find(feed)).toHaveLength(1);

  await decide(await reported('checkIn', checkInId), 'remove');
  await world.settle();
  expect([await find(feed), await find(world.db.strainLog(author.id))]).toEqual([[], []]);
  expect((await currentSpot()).photoCount).toBe(1);
  expect(world.media.remove).toHaveBeenCalledWith(photo.url);
  await author.call('deleteCheckIn', { checkInId });
  expect(await author.account()).toMatchObject({ buds: 10, xp: 20, stats: { checkIns: 1 } });
});

test('removing only the text clears every copy at once and keeps the post', async () => {
  await author.call('captionPhoto', { photoId: spot.cover.id, caption: 'Rude' });
  const { checkInId } = await author.checkIn(spot, {
    visibility: 'public',
    note: 'Rude',
    photo: { ...author.photo(), caption: 'Rude' },
  });
  await world.settle();
  await decide(await reported('photo', spot.cover.id), 'removeText');
  await decide(await reported('checkIn', checkInId, 'spam', 'spam', 'spam'), 'removeText');

  const { spots, photos, checkIns } = world.db;
  const everything = (await Promise.all([spots, photos, checkIns].map(find))).flat();
  expect(JSON.stringify(everything)).not.toContain('Rude');
  expect(everything.map(({ status }) => status)).toEqual(Array(4).fill('visible'));
  expect((await author.account()).buds).toBe(10);
});

test('a suspension dismisses the open reports that the member filed, and ends by itself', async () => {
  const elsewhere = await world.spot(offsetBy(spot, 0, 60));
  await author.call('report', {
    ...(await reported('spot', elsewhere.id, 'spam', 'spam')),
    reason: 'underage',
  });
  const target = await reported('user', author.id);
  for (const term of [undefined, 0, 91, 1.5])
    expect(await outcomeOf(decide(target, 'suspend', { term }))).toBe('invalid-input');

  await decide(target, 'suspend', { term: 7 });
  const suspendedUntil = world.now + 7 * DAY;
  await decide(target, 'suspend', { term: 1 });
  expect(await author.account()).toMatchObject({ status: 'suspended', suspendedUntil });
  const { reasons, preview } = await caseOf({ targetType: 'spot', targetId: elsewhere.id });
  expect([reasons, preview.status]).toEqual([{ spam: 2 }, 'visible']);

  world.advance(7 * DAY);
  await world.sweep();
  expect(await author.account()).toMatchObject({ status: 'active', suspended: false, suspendedUntil: null });
  expect((await toldToAuthor()).at(-1)).toContain('has ended');
});

test('a permanent suspension lasts until it is lifted', async () => {
  await decide(await reported('user', author.id), 'suspend', { term: 'permanent' });
  world.advance(400 * DAY);
  await world.sweep();
  expect((await moderator.call('listSuspended')).items).toMatchObject([
    { id: author.id, suspendedUntil: null },
  ]);
  expect(await outcomeOf(author.checkIn(spot))).toBe('suspended');

  await moderator.call('liftSuspension', { userId: author.id, reason: 'Served.' });
  expect(await outcomeOf(author.checkIn(spot))).toBe('ok');
  expect((await toldToAuthor()).at(-1)).toBe('A moderator lifted your suspension. Reason: Served.');
});

test('"underage" stays open after a lesser verdict, and upholding it closes the account for good', async () => {
  const target = await reported('user', author.id);
  expect(await outcomeOf(decide(target, 'closeAccount'))).toBe('case-changed');
  await reported('user', author.id, 'underage');
  await decide(target, 'warn');
  expect(await queue({ reason: 'underage' })).toEqual(['user']);

  await decide(target, 'closeAccount');
  expect(await queue()).toEqual([]);
  expect(await read(world.db.profiles.doc(author.id))).toBeNull();
  expect(await outcomeOf(author.call('restoreAccount'))).toBe('account-closed');
});

test('a case about something deleted keeps its evidence and can be decided', async () => {
  const { checkInId } = await author.checkIn(spot, { visibility: 'public', note: 'Rude' });
  const target = await reported('checkIn', checkInId);
  await author.call('deleteCheckIn', { checkInId });
  expect(await caseOf(target)).toMatchObject({
    preview: null,
    reports: [{ evidence: 'Rude' }],
    verdicts: ['dismiss', 'warn', 'suspend'],
  });
  await decide(target, 'warn');
  expect(await queue()).toEqual([]);
});

test('moderators neither see nor decide reports about themselves', async () => {
  const target = await reported('user', moderator.id);
  expect(await queue()).toEqual([]);
  expect(await outcomeOf(caseOf(target))).toBe('not-found');
  const dismissal = { ...target, verdict: 'dismiss', reason: 'Robin made this up.' };
  expect(await outcomeOf(moderator.call('decideCase', dismissal))).toBe('own-case');

  await (await world.moderator()).call('decideCase', dismissal);
  expect(JSON.stringify(await moderator.call('listModerationLog'))).not.toContain('Robin');
});

test('a friends-only check-in stays closed to moderators, even when its photo is reported', async () => {
  const friend = await world.member();
  await world.befriend(author, friend);
  const { checkInId } = await author.checkIn(spot, { note: 'Between us', photo: author.photo() });
  const photo = { targetType: 'photo', targetId: (await read(world.db.checkIns.doc(checkInId))).photoId };
  await friend.call('report', { ...photo, reason: 'inappropriatePhoto' });

  expect(JSON.stringify(await caseOf(photo))).not.toMatch(
    new RegExp(`Between us|Heron|${spot.id}|${checkInId}`),
  );
  const post = { targetType: 'checkIn', targetId: checkInId };
  expect(await outcomeOf(caseOf(post))).toBe('not-found');
  expect(await outcomeOf(moderator.call('report', { ...post, reason: 'spam' }))).toBe('not-found');
  const client = world.clientOf(moderator.id, { moderator: true });
  expect(await outcomeOf(client.doc(`checkIns/${checkInId}`).get())).toBe('permission-denied');
});

test('a moderator appoints and demotes others, but not themselves', async () => {
  const setRole = (handle, role) => outcomeOf(moderator.call('setRole', { handle, role }));
  expect(await setRole(author.handle, 'moderator')).toBe('ok');
  expect((await world.auth.getUser(author.id)).customClaims).toEqual({ moderator: true });
  expect(await moderator.call('listModerators')).toHaveLength(2);

  expect(await setRole(moderator.handle, 'member')).toBe('own-case');
  expect(await setRole(author.handle, 'member')).toBe('ok');
  expect((await world.auth.getUser(author.id)).customClaims?.moderator).toBeUndefined();
  expect(
    await outcomeOf(world.clientOf(author.id).doc(`users/${author.id}`).update({ role: 'moderator' })),
  ).toBe('permission-denied');
});
