import { randomUUID } from 'node:crypto';
import { deleteApp, initializeApp } from 'firebase/app';
import {
  collection,
  connectFirestoreEmulator,
  doc,
  getDoc,
  getDocs,
  getFirestore,
  orderBy,
  query,
  setLogLevel,
  where,
} from 'firebase/firestore/lite';
import { LOOPBACK } from '@/dev/ports';
import { standingAt } from '@/dev/seed/stage';
import { PORTS } from '@/dev/server/environment';
import { offsetBy } from '@/domain/geo/point';
import { AREAS } from '@/functions/areas';
import { dispatch } from '@/functions/core/dispatch';
import { Refusal } from '@/domain/refusal';
import { read } from '@/functions/core/reads';
import { setUpWorld } from '../support/world';

const world = setUpWorld();
setLogLevel('silent');

const NOTE = 'A note to give the check-in away';
const BIRTH_DATE = '1987-11-23';

const AUTHOR = ['author'];
/** `tagged` is no longer a friend, so the tag alone lets them in. */
const CIRCLE = ['author', 'friend', 'tagged'];
const UNBLOCKED = [...CIRCLE, 'pending', 'former', 'stranger'];
const MEMBERS = [...UNBLOCKED, 'blocked', 'blocker'];

/** Who finds the check-in, by each way in. Neither side of a block ever does, nor a visitor. */
const SEEN_BY = {
  public: {
    document: CIRCLE,
    query: CIRCLE,
    feed: CIRCLE,
    post: UNBLOCKED,
    profile: UNBLOCKED,
    spot: UNBLOCKED,
    photo: UNBLOCKED,
  },
  friends: {
    document: CIRCLE,
    query: CIRCLE,
    feed: CIRCLE,
    post: CIRCLE,
    profile: CIRCLE,
    spot: [],
    photo: AUTHOR,
  },
  private: {
    document: AUTHOR,
    query: AUTHOR,
    feed: AUTHOR,
    post: AUTHOR,
    profile: AUTHOR,
    spot: [],
    photo: AUTHOR,
  },
};

let cast, spot, device, checkIn;

const apps = [];
afterEach(() => Promise.all(apps.splice(0).map(deleteApp)));

/** The lite SDK makes plain requests, which suits thousands of refused reads better than a listen stream. */
function clientOf(userId) {
  apps.push(initializeApp({ projectId: world.projectId }, randomUUID()));
  const client = getFirestore(apps.at(-1));
  connectFirestoreEmulator(
    client,
    LOOPBACK,
    PORTS.firestore,
    userId ? { mockUserToken: { user_id: userId } } : {},
  );
  return client;
}

/** From asking for everything to asking for exactly what the rules allow. */
function filters(viewerId) {
  const byAuthor = where('userId', '==', checkIn.userId);
  const shared = [where('status', '==', 'visible'), where('visibility', '==', checkIn.visibility)];
  const tagging = where('taggedUserIds', 'array-contains', viewerId);
  return [
    [],
    [byAuthor],
    [where('spotId', '==', spot.id)],
    shared,
    [tagging],
    [byAuthor, ...shared],
    [byAuthor, ...shared, tagging],
  ];
}

const stored = async (client, path) => (await getDoc(doc(client, path))).data();
const listed = async (client, path, filter = []) =>
  (await getDocs(query(collection(client, path), ...filter, orderBy('createdAt', 'desc')))).docs.map((each) =>
    each.data(),
  );

const WAYS = {
  document: ({ client }) => [stored(client, `checkIns/${checkIn.id}`)],
  query: ({ client, id }) => filters(id).map((filter) => listed(client, 'checkIns', filter)),
  feed: ({ client, id }) =>
    [id, cast.friend.id].map(async (owner) => {
      const entries = await listed(client, `feeds/${owner}/entries`);
      return Promise.all(entries.map(({ checkInId }) => stored(client, `checkIns/${checkInId}`)));
    }),
  post: ({ call }) => [call('getPost', { checkInId: checkIn.id })],
  profile: ({ client, call }) => [
    call('listPosts', { userId: checkIn.userId }),
    ...['profiles', 'users', 'whereabouts'].map((name) => stored(client, `${name}/${checkIn.userId}`)),
  ],
  spot: ({ client, call }) => [call('getSpot', { spotId: spot.id }), stored(client, `spots/${spot.id}`)],
  photo: ({ client, call }) => [
    call('listPhotos', { spotId: spot.id, order: 'newest' }),
    call('listMyPhotos'),
    stored(client, `photos/${checkIn.photoId}`),
  ],
};

/** All that some requests bring back, as text. Refusals bring nothing; any other failure fails the test. */
async function repliesTo(requests) {
  const isNo = (error) =>
    error.code === 'permission-denied' || (error instanceof Refusal && error.code !== 'invalid-input');
  return JSON.stringify(
    await Promise.all(
      requests.map((request) => request.catch((error) => (isNo(error) ? null : Promise.reject(error)))),
    ),
  );
}

function expectNoSecrets(replies) {
  for (const secret of [BIRTH_DATE, cast.author.email, String(device.lat), String(device.lng)])
    expect(replies).not.toContain(secret);
}

async function whoSees() {
  const table = {};
  for (const [way, requests] of Object.entries(WAYS)) {
    const seen = await Promise.all(
      Object.entries(cast).map(async ([role, viewer]) => {
        const replies = await repliesTo(requests(viewer));
        if (role !== 'author') expectNoSecrets(replies);
        return replies.includes(NOTE) || replies.includes(checkIn.photo.thumbUrl) ? role : [];
      }),
    );
    table[way] = seen.flat();
  }
  return table;
}

beforeEach(async () => {
  const members = await Promise.all(
    MEMBERS.map((role) =>
      world.member({ handle: role, ...(role === 'author' && { birthDate: BIRTH_DATE }) }),
    ),
  );
  cast = {
    ...Object.fromEntries(
      members.map((member) => [member.handle, { ...member, client: clientOf(member.id) }]),
    ),
    visitor: {
      id: 'visitor',
      client: clientOf(null),
      call: async (action, input) => dispatch(await world.server(), AREAS.api, null, { action, input }),
    },
  };
  for (const role of ['friend', 'tagged', 'former', 'blocked', 'blocker'])
    await world.befriend(cast[role], cast.author);
  await cast.pending.call('requestFriend', { userId: cast.author.id });
  spot = await cast.author.addSpot();
  device = offsetBy(spot, 120, 70);
});

/** Posts while everyone is still a friend, so that the check-in reaches their feeds. */
async function post(visibility) {
  const { author, tagged, blocked, blocker } = cast;
  const { checkInId } = await author.checkIn(spot, {
    visibility,
    note: NOTE,
    photo: author.photo(),
    fix: standingAt(device),
    taggedUserIds: [tagged.id, blocked.id, blocker.id],
  });
  await world.settle();
  checkIn = await read(world.db.checkIns.doc(checkInId));
}

async function partWays() {
  const { author, tagged, former, blocked, blocker } = cast;
  await tagged.call('unfriend', { userId: author.id });
  await author.call('unfriend', { userId: former.id });
  await author.call('blockUser', { userId: blocked.id });
  await blocker.call('blockUser', { userId: author.id });
}

async function expectBeforeAndAfterTriggers(table) {
  expect({ beforeTriggers: await whoSees() }).toEqual({ beforeTriggers: table });
  await world.settle();
  expect({ afterTriggers: await whoSees() }).toEqual({ afterTriggers: table });
}

test.each([
  ['public', 'public'],
  ['friends', 'friends'],
  ['private', 'private'],
  ['public', 'friends'],
  ['public', 'private'],
  ['friends', 'private'],
])('a check-in that was posted as %s and is now %s', async (posted, visibility) => {
  await post(posted);
  if (visibility !== posted) {
    checkIn.visibility = visibility;
    await cast.author.call('editCheckIn', { ...checkIn, checkInId: checkIn.id });
  }
  await partWays();
  await expectBeforeAndAfterTriggers(SEEN_BY[visibility]);
});

test.each([
  ['deleteCheckIn', () => ({ checkInId: checkIn.id })],
  ['deleteAccount', () => ({})],
])('nobody finds a public check-in after %s', async (action, input) => {
  await post('public');
  await cast.author.call(action, input());
  await expectBeforeAndAfterTriggers(Object.fromEntries(Object.keys(WAYS).map((way) => [way, []])));
});

test('no action names either side of a block to the other, or holds what is private to a member', async () => {
  await post('public');
  await partWays();
  const { author } = cast;
  const everything = ({ call, client }) =>
    repliesTo([
      stored(client, `profiles/${author.id}`),
      call('searchMembers', { query: author.handle }),
      call('listFriends'),
      call('listFriendRequests'),
      call('getAchievements', { userId: author.id }),
      ...['post', 'profile', 'spot', 'photo'].flatMap((way) => WAYS[way]({ call, client })),
    ]);
  for (const role of MEMBERS.slice(1)) {
    const replies = await everything(cast[role]);
    expectNoSecrets(replies);
    expect([role, replies.includes(author.id)]).toEqual([role, UNBLOCKED.includes(role)]);
  }
});

test('actions name tagged friends to the circle only, and not to someone who has blocked them', async () => {
  await post('public');
  const { friend, stranger, tagged } = cast;
  const namesTagged = async (viewer) =>
    (await repliesTo(['post', 'profile', 'spot'].flatMap((way) => WAYS[way](viewer)))).includes(tagged.id);
  expect([await namesTagged(friend), await namesTagged(stranger)]).toEqual([true, false]);
  await friend.call('blockUser', { userId: tagged.id });
  expect(await namesTagged(friend)).toBe(false);
});
