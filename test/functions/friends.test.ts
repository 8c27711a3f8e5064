import { MOST_FRIENDS } from '@/domain/friends/friendship';
import { DAY, MINUTE } from '@/domain/time';
import { find, read } from '@/functions/core/reads';
import { outcomeOf, setUpWorld } from '../support/world';

const world = setUpWorld();
let ada, bo;

beforeEach(async () => {
  [ada, bo] = await Promise.all([
    world.member({ handle: 'Ada_Walks' }),
    world.member({ handle: 'bo_outside' }),
  ]);
});

const ids = (people) => people.map(({ id }) => id);
const act = (who, action, whom) => who.call(action, { userId: whom.id });
const circleOf = ({ id }) => read(world.db.circles.doc(id));
const requestNotices = () => find(world.db.notifications.where('type', '==', 'friendRequest'));

async function requestsOf(member) {
  const { received, sent } = await member.call('listFriendRequests');
  return { received: ids(received), sent: ids(sent) };
}

async function expectFriends(are) {
  for (const [one, other] of [
    [ada, bo],
    [bo, ada],
  ]) {
    expect(ids(await one.call('listFriends'))).toEqual(are ? [other.id] : []);
    expect((await one.account()).stats.friends).toBe(Number(are));
  }
}

test('only the addressee can accept, and repeating either step does no harm', async () => {
  await act(ada, 'requestFriend', bo);
  await act(ada, 'requestFriend', bo);
  expect(await requestsOf(bo)).toEqual({ received: [ada.id], sent: [] });
  expect(await requestNotices()).toMatchObject([{ userId: bo.id, actorId: ada.id, read: false }]);
  expect(await outcomeOf(act(ada, 'acceptFriend', bo))).toBe('not-found');
  expect(await outcomeOf(act(await world.member(), 'acceptFriend', ada))).toBe('not-found');
  await expectFriends(false);

  await act(bo, 'acceptFriend', ada);
  await act(bo, 'acceptFriend', ada);
  await expectFriends(true);
  expect(await requestsOf(ada)).toEqual({ received: [], sent: [] });
  expect(await requestNotices()).toMatchObject([{ read: true }]);
});

test('crossed requests become a friendship, even in the same moment', async () => {
  await Promise.all([act(ada, 'requestFriend', bo), act(bo, 'requestFriend', ada)]);
  await expectFriends(true);
  expect(await find(world.firestore.collection('friendships'))).toMatchObject([{ status: 'accepted' }]);
});

test('a cancelled request leaves the inbox and cannot be accepted', async () => {
  await act(ada, 'requestFriend', bo);
  await act(ada, 'cancelFriendRequest', bo);
  expect([await requestNotices(), await outcomeOf(act(bo, 'acceptFriend', ada))]).toEqual([[], 'not-found']);
});

test('a declined sender is not told, and cannot notify again by cancelling or blocking', async () => {
  await act(ada, 'requestFriend', bo);
  world.advance(MINUTE);
  await act(ada, 'requestFriend', await world.member());
  const seenBySender = async () => [
    await ada.call('listFriendRequests'),
    await circleOf(ada),
    await ada.account(),
  ];
  const before = await seenBySender();
  world.advance(DAY);
  await act(bo, 'declineFriend', ada);
  expect(await seenBySender()).toEqual(before);

  for (const detour of [['cancelFriendRequest'], ['blockUser', 'unblockUser']]) {
    for (const action of detour) await act(ada, action, bo);
    expect((await requestsOf(ada)).sent).not.toContain(bo.id);
    await act(ada, 'requestFriend', bo);
    expect((await requestsOf(ada)).sent).toContain(bo.id);
    expect(await requestsOf(bo)).toEqual({ received: [], sent: [] });
    expect((await requestNotices()).filter(({ userId }) => userId === bo.id)).toEqual([]);
  }

  await act(bo, 'requestFriend', ada);
  await expectFriends(true);
});

test('either friend can end the friendship, and a later request notifies anew', async () => {
  await world.befriend(ada, bo);
  await act(bo, 'unfriend', ada);
  await expectFriends(false);
  await act(ada, 'requestFriend', bo);
  expect(await requestNotices()).toMatchObject([{ userId: bo.id, read: false }]);
});

test('a block ends the friendship, and each of two blocks is lifted only by its maker', async () => {
  await world.befriend(ada, bo);
  await act(ada, 'blockUser', bo);
  await expectFriends(false);
  expect(await ada.call('listBlocked')).toMatchObject([{ userId: bo.id, person: { handle: bo.handle } }]);
  expect(await bo.call('listBlocked')).toEqual([]);
  await act(bo, 'unblockUser', ada);
  expect((await circleOf(bo)).hiddenIds).toEqual([ada.id]);

  await act(bo, 'blockUser', ada);
  expect(await bo.call('listBlocked')).toMatchObject([{ userId: ada.id, person: null }]);
  await act(ada, 'unblockUser', bo);
  expect([await ada.call('listBlocked'), (await circleOf(ada)).hiddenIds]).toEqual([[], [bo.id]]);

  await act(bo, 'unblockUser', ada);
  for (const member of [ada, bo]) expect(await circleOf(member)).toEqual({ friendIds: [], hiddenIds: [] });
});

test('someone who is blocked gets the answers that a missing member would give', async () => {
  await act(bo, 'requestFriend', ada);
  await act(ada, 'blockUser', bo);
  const actions = [
    'listPosts',
    'getAchievements',
    'requestFriend',
    'acceptFriend',
    'declineFriend',
    'cancelFriendRequest',
    'unfriend',
    'unblockUser',
    'blockUser',
  ];
  const answer = (action, whom) => act(bo, action, whom).catch(({ code }) => code);
  for (const action of actions)
    expect([action, await answer(action, ada)]).toEqual([action, await answer(action, { id: 'nobody' })]);
  expect([await requestsOf(bo), await requestNotices()]).toEqual([{ received: [], sent: [] }, []]);
});

test('search finds the start of a handle however it is typed, but not oneself or anyone hidden or leaving', async () => {
  const [adam] = await Promise.all([world.member({ handle: 'adam' }), world.member({ handle: 'nada' })]);
  const search = async (member, query) => ids(await member.call('searchMembers', { query }));
  for (const query of ['ad', '@ADA', ' Adá ']) expect(await search(bo, query)).toEqual([ada.id, adam.id]);
  for (const query of ['', '@', 'a', '../x', '__name__', '🌿🌿']) expect(await search(bo, query)).toEqual([]);
  expect(await search(ada, 'ada')).toEqual([adam.id]);

  await act(ada, 'blockUser', bo);
  await adam.call('deleteAccount');
  expect([await search(bo, 'ada'), await search(ada, 'bo')]).toEqual([[], []]);
  expect(await outcomeOf(act(bo, 'requestFriend', adam))).toBe('not-found');
});

test('nobody befriends themselves or passes the most friends', async () => {
  expect(await outcomeOf(act(ada, 'requestFriend', ada))).toBe('not-allowed');
  await act(ada, 'requestFriend', bo);
  await world.db.users.doc(ada.id).update({ 'stats.friends': MOST_FRIENDS });
  expect(await outcomeOf(act(bo, 'acceptFriend', ada))).toBe('their-friends-full');
  expect(await outcomeOf(act(ada, 'requestFriend', await world.member()))).toBe('too-many-friends');
});

test('a suspended member can unfriend and block, but not ask', async () => {
  await world.befriend(ada, bo);
  await world.db.users.doc(ada.id).update({ suspended: true });
  await act(ada, 'unfriend', bo);
  expect(await outcomeOf(act(ada, 'requestFriend', bo))).toBe('suspended');
  await act(ada, 'blockUser', bo);
  expect(await circleOf(ada)).toEqual({ friendIds: [], hiddenIds: [bo.id] });
});

test('a block can be lifted after the other account was closed', async () => {
  await act(ada, 'blockUser', bo);
  const target = { targetType: 'user', targetId: bo.id };
  await ada.call('report', { ...target, reason: 'underage' });
  const moderator = await world.moderator();
  await moderator.call('decideCase', { ...target, verdict: 'closeAccount', reason: 'Under 18.' });

  await act(ada, 'unblockUser', bo);
  expect((await circleOf(ada)).hiddenIds).toEqual([]);
});
