import { read } from '@/functions/core/reads';
import { outcomeOf, setUpWorld } from '../support/world';

const world = setUpWorld();

async function memberWithAvatar() {
  const member = await world.member();
  const avatarUrl = member.photo().url;
  await member.call('editProfile', { avatarUrl });
  return { ...member, avatarUrl };
}

async function removedFiles() {
  await world.sweep();
  return world.media.remove.mock.calls.flat();
}

test('a new name is tidied, reaches the card, and leaves the avatar alone', async () => {
  const member = await memberWithAvatar();
  await member.call('editProfile', { displayName: '\uFEFF  Zoë \n <b>Berg</b> ', handle: 'another' });
  expect(await read(world.db.profiles.doc(member.id))).toMatchObject({
    displayName: 'Zoë <b>Berg</b>',
    handle: member.handle,
    avatarUrl: member.avatarUrl,
  });
  expect(await removedFiles()).toEqual([]);
});

test("a replaced avatar's file is removed, and repeating the call spares the new one", async () => {
  const member = await memberWithAvatar();
  const avatarUrl = member.photo().url;
  await member.call('editProfile', { avatarUrl });
  await member.call('editProfile', { avatarUrl });
  expect(await member.account()).toMatchObject({ avatarUrl });
  expect(await removedFiles()).toEqual([member.avatarUrl]);
});

test("a bad name, or a file that is not the member's own, changes nothing", async () => {
  const [member, other] = await Promise.all([memberWithAvatar(), world.member()]);
  const before = await member.account();
  const attempts = [
    { displayName: ' \u200B ' },
    { displayName: 'x'.repeat(41) },
    { displayName: 'Robin', avatarUrl: other.photo().url },
    { avatarUrl: 'https://tracker.test/pixel.jpg' },
  ].map((input) => outcomeOf(member.call('editProfile', input)));

  expect(await Promise.all(attempts)).toEqual([
    'invalid-input',
    'invalid-input',
    'foreign-media',
    'foreign-media',
  ]);
  expect(await member.account()).toEqual(before);
  expect(await removedFiles()).toEqual([]);
});

test('a suspended member can take their avatar down, and change nothing else', async () => {
  const member = await memberWithAvatar();
  await world.db.users.doc(member.id).update({ suspended: true, status: 'suspended' });
  const edit = (input) => outcomeOf(member.call('editProfile', input));

  expect(await edit({ displayName: 'Robin', avatarUrl: null })).toBe('suspended');
  expect(await edit({ avatarUrl: member.photo().url })).toBe('suspended');
  expect(await edit({ displayName: member.displayName, avatarUrl: null })).toBe('ok');
  expect(await removedFiles()).toEqual([member.avatarUrl]);
});
