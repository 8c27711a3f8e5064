import { randomUUID } from 'node:crypto';
import { find, read } from '@/functions/core/reads';
import { forgetMember } from '@/functions/moderation/forget-member';
import { outcomeOf, setUpWorld } from '../support/world';

const world = setUpWorld();

const members = (count) => Promise.all(Array.from({ length: count }, () => world.member()));
const report = (member, targetType, targetId, input = {}) =>
  outcomeOf(member.call('report', { targetType, targetId, reason: 'spam', ...input }));
const stored = (name) => find(world.firestore.collection(name));

test('three reports that arrive together hide a photo at once, and it leaves the cover', async () => {
  const [spot, reporters] = await Promise.all([world.spot(), members(3)]);
  await world.settle();
  expect(await Promise.all(reporters.map((each) => report(each, 'photo', spot.cover.id)))).toEqual([
    'ok',
    'ok',
    'ok',
  ]);
  expect(await read(world.db.photos.doc(spot.cover.id))).toMatchObject({
    status: 'hidden',
    hiddenBy: ['reports'],
  });
  expect(await stored('reportCases')).toMatchObject([{ status: 'open', reasons: { spam: 3 } }]);

  await world.settle();
  expect(await read(world.db.spots.doc(spot.id))).toMatchObject({ cover: null, photoCount: 0 });
});

test('a member counts once for a target, and a retry is not a second report', async () => {
  const [spot, [one, other]] = await Promise.all([world.spot(), members(2)]);
  const retried = { requestId: randomUUID() };
  expect(await report(one, 'spot', spot.id, retried)).toBe('ok');
  expect(await report(one, 'spot', spot.id, retried)).toBe('ok');
  expect(await report(one, 'spot', spot.id, { requestId: undefined })).toBe('already-reported');
  expect(await report(other, 'spot', spot.id)).toBe('ok');

  expect(await read(world.db.spots.doc(spot.id))).toMatchObject({ status: 'visible' });
  expect((await one.account()).usage.spent.reports).toBe(1);
});

test('members report only what they can see, and never their own', async () => {
  const [author, friend, stranger, blocked] = await members(4);
  const spot = await author.addSpot();
  await world.befriend(author, friend);
  await author.call('blockUser', { userId: blocked.id });
  const forFriends = (await author.checkIn(spot, { photo: author.photo() })).checkInId;
  const secret = (await author.checkIn(spot, { visibility: 'private' })).checkInId;
  const { photoId } = await read(world.db.checkIns.doc(forFriends));

  for (const [type, id] of Object.entries({
    spot: spot.id,
    photo: photoId,
    checkIn: forFriends,
    user: author.id,
  })) {
    expect(await report(author, type, id)).toBe('own-report');
    expect(await report(friend, type, 'missing')).toBe('not-found');
  }
  expect(await report(friend, 'checkIn', secret)).toBe('not-found');
  expect(await report(stranger, 'checkIn', forFriends)).toBe('not-found');
  expect(await report(stranger, 'photo', photoId)).toBe('not-found');
  expect(await report(blocked, 'photo', spot.cover.id)).toBe('not-found');
  expect(await stored('reports')).toEqual([]);

  expect(await report(friend, 'checkIn', forFriends)).toBe('ok');
  expect(await report(friend, 'photo', photoId)).toBe('ok');
});

test('a member is reported by handle across a block, and no number of reports hides them', async () => {
  const [troll, [victim, ...others]] = await Promise.all([world.member({ handle: 'Troll_9' }), members(3)]);
  await troll.call('blockUser', { userId: victim.id });
  const byHandle = (member, handle) => member.call('reportMember', { handle, reason: 'harassment' });

  expect(await byHandle(victim, ' @troll_9 ')).toEqual({ userId: null });
  for (const other of others) expect(await byHandle(other, 'TROLL_9')).toEqual({ userId: troll.id });
  expect(await outcomeOf(byHandle(victim, 'nobody_here'))).toBe('no-such-handle');
  expect(await troll.account()).toMatchObject({ status: 'active' });
  expect(await read(world.db.profiles.doc(troll.id))).not.toBeNull();
});

test('the author can read neither reports nor cases, and is told of no reporter', async () => {
  const [author, reporter] = await members(2);
  const [spot, moderator] = await Promise.all([author.addSpot(), world.moderator()]);
  await report(reporter, 'spot', spot.id, { comment: 'Seen from my window' });
  await moderator.call('decideCase', {
    targetType: 'spot',
    targetId: spot.id,
    verdict: 'warn',
    reason: 'No adverts.',
  });

  for (const name of ['reports', 'reportCases', 'moderationLog'])
    expect(await outcomeOf(world.clientOf(author.id).collection(name).get())).toBe('permission-denied');
  const inbox = JSON.stringify(await stored('notifications'));
  expect(inbox).toContain('No adverts.');
  for (const secret of [reporter.id, moderator.id, 'window']) expect(inbox).not.toContain(secret);
});

test('a forgotten member leaves no trace as author, reporter or moderator, and their cases still close', async () => {
  const [leaver, moderator, other] = await Promise.all([
    world.moderator({ handle: 'zelda_z', displayName: 'Zelda' }),
    world.moderator(),
    world.member(),
  ]);
  const spot = await leaver.addSpot({ description: 'Zelda was here' });
  const { checkInId } = await leaver.checkIn(spot, { visibility: 'public', note: 'Zelda again' });
  for (const [type, id] of Object.entries({ spot: spot.id, checkIn: checkInId, user: leaver.id }))
    await report(other, type, id, { comment: 'Zelda did it' });
  await report(leaver, 'user', other.id, { comment: 'Says Zelda' });
  const warn = { targetType: 'user', verdict: 'warn', reason: 'About Zelda' };
  await leaver.call('decideCase', { ...warn, targetId: other.id });
  await moderator.call('decideCase', { ...warn, targetId: leaver.id });

  await world.db.users.doc(leaver.id).delete();
  await forgetMember(await world.server(), leaver.id);
  await forgetMember(await world.server(), leaver.id);
  await moderator.call('decideCase', {
    targetType: 'spot',
    targetId: spot.id,
    verdict: 'remove',
    reason: 'Unsafe',
  });

  const left = JSON.stringify(await Promise.all(['reports', 'reportCases', 'moderationLog'].map(stored)));
  expect(left).not.toMatch(new RegExp(`zelda|${leaver.id}`, 'i'));
  expect(await stored('reportCases')).toMatchObject([{ status: 'actioned' }, { status: 'actioned' }]);
});
