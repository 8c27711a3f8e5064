import { outcomeOf, setUpWorld } from '../support/world';

const world = setUpWorld();

const NOBODY = [];
const OWNER = ['owner'];
const MODERATOR = ['moderator'];
const MEMBERS = ['owner', 'other', 'suspended', 'moderator', 'demoted', 'unclaimed'];

/** For each document, who may get it and who may query for it. `$` is the owner's id. Nobody may write. */
const ACCESS = {
  'users/$': [OWNER, NOBODY],
  'users/$/strainLog/x': [OWNER, OWNER],
  'users/$/visits/x': [NOBODY, NOBODY],
  'profiles/$': [MEMBERS, NOBODY],
  'circles/$': [OWNER, NOBODY],
  'feeds/$/entries/x': [OWNER, OWNER],
  'ledger/x': [OWNER, OWNER],
  'ownership/x': [OWNER, OWNER],
  'userAchievements/x': [OWNER, OWNER],
  'notifications/x': [OWNER, OWNER],
  'checkIns/x': [OWNER, OWNER],
  'mapTiles/x': [MEMBERS, NOBODY],
  'zoneCells/x': [MEMBERS, NOBODY],
  'storeItems/x': [MEMBERS, MEMBERS],
  'strains/x': [MEMBERS, MEMBERS],
  'achievements/x': [MEMBERS, MEMBERS],
  'leaderboards/allTime/rows/$': [MEMBERS, MEMBERS],
  'reports/x': [MODERATOR, NOBODY],
  'moderationLog/x': [MODERATOR, NOBODY],
  ...Object.fromEntries(
    [
      'spots',
      'ratings',
      'photos',
      'friendships',
      'restrictedZones',
      'handles',
      'whereabouts',
      'receipts',
      'reportCases',
      'zoneImports',
      'spotChecks',
      'spotNames',
      'spotBands',
      'removedTags',
      'photoVotes',
      'mediaTrash',
      'anythingElse',
    ].map((name) => [`${name}/$`, [NOBODY, NOBODY]]),
  ),
};

async function everyKindOfCaller() {
  const memberWith = async (fields) => {
    const { id } = await world.member();
    await world.db.users.doc(id).update({ id, ...fields });
    return id;
  };
  const ownerId = await memberWith({});
  const claim = { moderator: true };
  const callers = {
    visitor: world.clientOf(null),
    noProfile: world.clientOf('newcomer'),
    owner: world.clientOf(ownerId),
    other: world.clientOf(await memberWith({})),
    suspended: world.clientOf(await memberWith({ status: 'suspended', suspended: true })),
    moderator: world.clientOf(await memberWith({ role: 'moderator' }), claim),
    demoted: world.clientOf(await memberWith({}), claim),
    unclaimed: world.clientOf(await memberWith({ role: 'moderator' })),
    leaving: world.clientOf(await memberWith({ status: 'deletionPending' })),
  };
  return { ownerId, callers };
}

async function whoCan(callers, attempt) {
  const outcomes = await Promise.all(Object.values(callers).map((client) => outcomeOf(attempt(client))));
  expect(outcomes.filter((outcome) => outcome !== 'ok' && outcome !== 'permission-denied')).toEqual([]);
  return Object.keys(callers).filter((_, index) => outcomes[index] === 'ok');
}

test.each(Object.entries(ACCESS))('%s', async (pattern, [get, list]) => {
  const { ownerId, callers } = await everyKindOfCaller();
  const path = pattern.replace('$', ownerId);
  const owned = {
    userId: ownerId,
    authorId: ownerId,
    memberId: ownerId,
    status: 'visible',
    visibility: 'public',
    taggedUserIds: [],
    read: false,
  };
  await world.firestore.doc(path).set({ ...owned, ...(await world.firestore.doc(path).get()).data() });

  expect({
    get: await whoCan(callers, (client) => client.doc(path).get()),
    list: await whoCan(callers, (client) => client.doc(path).parent.where('userId', '==', ownerId).get()),
    create: await whoCan(callers, (client) => client.doc(path).parent.doc('newcomer').set(owned)),
    update: await whoCan(callers, (client) => client.doc(path).update({ name: 'changed' })),
    remove: await whoCan(callers, (client) => client.doc(path).delete()),
  }).toEqual({ get, list, create: NOBODY, update: NOBODY, remove: NOBODY });
});

test('on an account only the owner writes, and only well-typed settings', async () => {
  const { ownerId, callers } = await everyKindOfCaller();
  const writers = (change) => whoCan(callers, (client) => client.doc(`users/${ownerId}`).update(change));
  const settings = [
    { defaultVisibility: 'private' },
    { showOnLeaderboard: false },
    { 'notify.tagged': false },
    { goalItemId: 'an-item' },
    { goalItemId: null },
  ];
  const refused = [
    { buds: 999 },
    { xp: 999 },
    { rank: 9 },
    { role: 'moderator' },
    { status: 'suspended' },
    { frameItemId: 'x' },
    { bannerItemId: 'x' },
    { nameStyleItemId: 'x' },
    { birthDate: '1980-01-01' },
    { handle: 'other' },
    { avatarUrl: 'https://tracker.test/a.jpg' },
    { suspendedUntil: 1 },
    { 'usage.day': 'x' },
    { 'stats.checkIns': 99 },
    { showOnLeaderboard: true, buds: 999 },
    { defaultVisibility: 'everyone' },
    { showOnLeaderboard: 'no' },
    { 'notify.extra': true },
    { 'notify.tagged': 1 },
    { goalItemId: 'a/b' },
    { goalItemId: 1 },
  ];
  for (const change of settings) expect([change, await writers(change)]).toEqual([change, OWNER]);
  for (const change of refused) expect([change, await writers(change)]).toEqual([change, NOBODY]);
});

test('a suspended member changes privacy settings but cannot lift the suspension', async () => {
  const { id } = await world.member();
  await world.db.users.doc(id).update({ status: 'suspended', suspended: true });
  const account = world.clientOf(id).doc(`users/${id}`);
  expect(await outcomeOf(account.update({ defaultVisibility: 'private' }))).toBe('ok');
  expect(await outcomeOf(account.update({ suspended: false, status: 'active' }))).toBe('permission-denied');
});

test('only its owner marks a notification as read', async () => {
  const { ownerId, callers } = await everyKindOfCaller();
  await world.firestore.doc('notifications/x').set({ userId: ownerId, read: false });
  const writers = (change) => whoCan(callers, (client) => client.doc('notifications/x').update(change));
  expect([await writers({ read: true }), await writers({ read: 'yes' })]).toEqual([OWNER, NOBODY]);
});

test('someone without a profile can see that they have none', async () => {
  expect((await world.clientOf('newcomer').doc('users/newcomer').get()).exists).toBe(false);
});

test.each([
  ['reports', 'authorId'],
  ['moderationLog', 'memberId'],
])('a moderator cannot read %s about themselves', async (collection, field) => {
  const { id } = await world.moderator();
  await world.firestore.doc(`${collection}/x`).set({ [field]: id });
  const reports = world.clientOf(id, { moderator: true }).collection(collection);
  const attempts = [
    reports.doc('x').get(),
    reports.where(field, '==', id).get(),
    reports.where(field, '==', 'another').get(),
  ];
  expect(await Promise.all(attempts.map(outcomeOf))).toEqual([
    'permission-denied',
    'permission-denied',
    'ok',
  ]);
});
