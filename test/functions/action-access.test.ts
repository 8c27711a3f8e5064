import { ACTIONS } from '@/domain/actions';
import { DAY } from '@/domain/time';
import { sceneForEveryAction } from '../support/every-action';
import { outcomeOf, setUpWorld } from '../support/world';

const world = setUpWorld();

/** The only writes that a suspended member is not refused outright. The two edits allow only taking away. */
const OPEN_WHILE_SUSPENDED = [
  ...['createProfile', 'editProfile', 'deleteAccount', 'restoreAccount'],
  ...['blockUser', 'unblockUser', 'unfriend', 'declineFriend', 'cancelFriendRequest', 'removeTag'],
  ...['editCheckIn', 'deleteCheckIn', 'deletePhoto', 'deleteSpot', 'discardUploads'],
];

const NAMES = Object.keys(ACTIONS);
const FOR_MODERATORS = NAMES.filter((name) => ACTIONS[name].access === 'moderator');

async function expectAllRefused({ reading, writing }, member, names, code) {
  const outcomes = {};
  for (const name of names)
    outcomes[name] = await outcomeOf(member.call(name, (reading[name] ?? writing[name])?.input));
  expect(outcomes).toEqual(Object.fromEntries(names.map((name) => [name, code])));
}

test('every moderator action is refused for a member, and for the old token of a demoted moderator', async () => {
  const scene = await sceneForEveryAction(world);
  const [demoted, moderator] = await Promise.all([world.moderator(), world.moderator()]);
  expect(await outcomeOf(demoted.call('listModerators'))).toBe('ok');
  await moderator.call('setRole', { handle: demoted.handle, role: 'member' });

  expect(FOR_MODERATORS).toEqual(expect.arrayContaining(['decideCase', 'setRole', 'saveZone', 'listCases']));
  await expectAllRefused(scene, scene.me, FOR_MODERATORS, 'not-allowed');
  await expectAllRefused(scene, demoted, FOR_MODERATORS, 'not-allowed');
});

test('a suspended member is refused every posting action, and can still browse, block and delete', async () => {
  const scene = await sceneForEveryAction(world);
  const { me, stranger, reading, writing } = scene;
  const target = { targetType: 'user', targetId: me.id };
  await stranger.call('report', { ...target, reason: 'harassment' });
  await (
    await world.moderator()
  ).call('decideCase', { ...target, verdict: 'suspend', term: 3, reason: 'Threats.' });

  const posting = NAMES.filter(
    (name) => !reading[name] && ![...OPEN_WHILE_SUSPENDED, ...FOR_MODERATORS].includes(name),
  );
  expect(posting).toEqual(expect.arrayContaining(['checkIn', 'addSpot', 'rateSpot', 'buyItem', 'report']));
  await expectAllRefused(scene, me, posting, 'suspended');
  await expect(me.call('checkIn', writing.checkIn.input)).rejects.toMatchObject({
    facts: { until: world.now + 3 * DAY },
  });

  await me.call('getSpot', reading.getSpot.input);
  await world.clientOf(me.id).doc(`users/${me.id}`).update({ defaultVisibility: 'private' });
  for (const name of ['blockUser', 'deleteCheckIn', 'deletePhoto', 'deleteSpot', 'deleteAccount'])
    await me.call(name, writing[name].input);
  expect(await me.account()).toMatchObject({
    defaultVisibility: 'private',
    status: 'deletionPending',
    suspended: true,
  });
});
