import { ACTIONS } from '@/domain/actions';
import { DAY } from '@/domain/time';
import { outcomeOf, setUpWorld } from '../support/world';

const world = setUpWorld();

/** A suspended member is refused every action that is not named here or by the pattern for reading. */
const OPEN_WHILE_SUSPENDED = [
  ...['checkHandle', 'createProfile', 'editProfile', 'exportData', 'deleteAccount', 'restoreAccount'],
  ...['blockUser', 'unblockUser', 'unfriend', 'declineFriend', 'cancelFriendRequest', 'removeTag'],
  ...['editCheckIn', 'deleteCheckIn', 'deletePhoto', 'deleteSpot', 'discardUploads'],
  ...['hasVisited', 'mySpots', 'reverseGeocode'],
];
const READING = /^(get|list|search)[A-Z]/;

const NAMES = Object.keys(ACTIONS);
const FOR_MODERATORS = NAMES.filter((name) => ACTIONS[name].access === 'moderator');
const POSTING = NAMES.filter((name) => !READING.test(name) && !OPEN_WHILE_SUSPENDED.includes(name));

/** Input is checked before access, so it is waved through: a new action then needs no sample here. */
async function expectAllRefused(member, names, code) {
  const outcomes = {};
  for (const name of names) {
    const lenient = jest.replaceProperty(ACTIONS[name], 'input', {
      safeParse: (data) => ({ success: true, data }),
    });
    outcomes[name] = await outcomeOf(member.call(name)).finally(() => lenient.restore());
  }
  expect(outcomes).toEqual(Object.fromEntries(names.map((name) => [name, code])));
}

test('every moderator action is refused for a member, and for the old token of a demoted moderator', async () => {
  const [member, demoted, moderator] = await Promise.all([
    world.member(),
    world.moderator(),
    world.moderator(),
  ]);
  expect(await outcomeOf(demoted.call('listModerators'))).toBe('ok');
  await moderator.call('setRole', { handle: demoted.handle, role: 'member' });

  expect(FOR_MODERATORS).toEqual(expect.arrayContaining(['decideCase', 'setRole', 'saveZone', 'listCases']));
  await expectAllRefused(member, FOR_MODERATORS, 'not-allowed');
  await expectAllRefused(demoted, FOR_MODERATORS, 'not-allowed');
});

test('a suspended member is refused every posting action, and can still browse, block and delete', async () => {
  const [member, other, moderator] = await Promise.all([
    world.moderator(),
    world.member(),
    world.moderator(),
  ]);
  const spot = await member.addSpot();
  const { checkInId } = await member.checkIn(spot);
  const target = { targetType: 'user', targetId: member.id };
  await other.call('report', { ...target, reason: 'harassment' });
  await moderator.call('decideCase', { ...target, verdict: 'suspend', term: 3, reason: 'Harassment.' });

  expect(POSTING).toEqual(expect.arrayContaining(['checkIn', 'addSpot', 'rateSpot', 'buyItem', 'report']));
  await expectAllRefused(member, [...new Set([...POSTING, ...FOR_MODERATORS])], 'suspended');
  await expect(member.checkIn(spot)).rejects.toMatchObject({ facts: { until: world.now + 3 * DAY } });

  await member.call('getSpot', { spotId: spot.id });
  await member.call('blockUser', { userId: other.id });
  await world.clientOf(member.id).doc(`users/${member.id}`).update({ defaultVisibility: 'private' });
  await member.call('deleteCheckIn', { checkInId });
  await member.call('deleteSpot', { spotId: spot.id });
  await member.call('deleteAccount');
  expect(await member.account()).toMatchObject({
    defaultVisibility: 'private',
    status: 'deletionPending',
    suspended: true,
  });
});
