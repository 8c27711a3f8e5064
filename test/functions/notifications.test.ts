import { DAY } from '@/domain/time';
import { find } from '@/functions/core/reads';
import { Work } from '@/functions/core/work';
import { notify } from '@/functions/notifications/notify';
import { sendPush } from '@/functions/notifications/send-push';
import { setUpWorld } from '../support/world';

const world = setUpWorld();
let ada, bo, spot;

beforeEach(async () => {
  [ada, bo, spot] = await Promise.all([
    world.member({ displayName: 'Ada' }),
    world.member(),
    world.spot({ name: 'Heron Bench' }),
  ]);
  await world.befriend(ada, bo);
  await world.settle();
  world.push.send.mockClear();
});

const tagBo = () => ada.checkIn(spot, { strainText: 'Blue Dream', taggedUserIds: [bo.id] });
const tagNotices = () => find(world.db.notifications.where('type', '==', 'tagged'));
const pushes = (type) => world.push.send.mock.calls.filter(([, payload]) => payload.type === type);

test('a tag is written to the inbox and then pushed, once, naming no person, spot or strain', async () => {
  const { checkInId } = await tagBo();
  await world.backend.settle(async (written) => {
    await world.backend.trigger(written);
    await world.backend.trigger(written);
  });
  const notices = await tagNotices();
  expect(notices).toMatchObject([{ userId: bo.id, actorId: ada.id, refId: checkInId, read: false }]);
  expect(pushes('tagged')).toMatchObject([[bo.id, { notificationId: notices[0].id, refId: checkInId }]]);
  expect(JSON.stringify(pushes('tagged'))).not.toMatch(/\b(Ada|Heron|Dream)\b/);
});

test.each(['friendRequest', 'tagged', 'achievement', 'moderation'])(
  'the %s switch stops the push, not the inbox',
  async (type) => {
    async function send(refId) {
      await Work.run(await world.server(), (work) =>
        notify(work, { userId: bo.id, type, refId, message: 'Heron Bench' }),
      );
      await world.settle();
    }
    await send('first');
    await world.db.users.doc(bo.id).update({ [`notify.${type}`]: false });
    await send('second');
    expect(pushes(type)).toMatchObject([[bo.id, { refId: 'first' }]]);
    expect(JSON.stringify(pushes(type))).not.toContain('Heron');
    expect(await find(world.db.notifications.where('refId', '==', 'second'))).toHaveLength(1);
  },
);

test('a failing gateway, or none, costs neither the post nor the notice', async () => {
  const logged = jest.spyOn(jest.requireActual('firebase-functions/logger'), 'error').mockImplementation();
  world.push.send.mockRejectedValue(new Error('The gateway is down'));
  const { checkInId } = await tagBo();
  await world.settle();
  const [notice] = await tagNotices();
  expect([pushes('tagged').length, notice.refId]).toEqual([1, checkInId]);
  expect(logged).toHaveBeenCalledWith('push failed', expect.any(Error));
  logged.mockRestore();
  await expect(
    sendPush({ ...(await world.server()), push: null }, { id: notice.id, before: null, after: notice }),
  ).resolves.toBeUndefined();
});

test('an edit notifies only those whom it adds, and a tag that goes takes its notice along', async () => {
  const cy = await world.member();
  await world.befriend(ada, cy);
  const { checkInId } = await tagBo();
  await world.settle();
  await ada.call('editCheckIn', {
    checkInId,
    form: 'vape',
    visibility: 'friends',
    taggedUserIds: [bo.id, cy.id],
  });
  await world.settle();
  expect(pushes('tagged').map(([userId]) => userId)).toEqual([bo.id, cy.id]);

  await bo.call('removeTag', { checkInId });
  await world.settle();
  expect(await tagNotices()).toMatchObject([{ userId: cy.id }]);
  await ada.call('deleteCheckIn', { checkInId });
  await world.settle();
  expect(await tagNotices()).toEqual([]);
});

test('a block takes back the notices between the two at once, and stops one that is on its way', async () => {
  await tagBo();
  await bo.checkIn(spot, { taggedUserIds: [ada.id] });
  await world.settle();
  await tagBo();
  await bo.call('blockUser', { userId: ada.id });
  const fromMembers = async () => (await find(world.db.notifications)).filter(({ actorId }) => actorId);
  expect(await fromMembers()).toEqual([]);
  await world.settle();
  expect([await fromMembers(), pushes('tagged').length]).toEqual([[], 2]);
});

test('a request that is cancelled and sent over and over rings once a day', async () => {
  const cy = await world.member();
  for (const wait of [0, 0, 0, DAY]) {
    world.advance(wait);
    for (const action of ['requestFriend', 'cancelFriendRequest']) {
      await cy.call(action, { userId: bo.id });
      await world.settle();
    }
  }
  expect(pushes('friendRequest')).toHaveLength(2);
});
