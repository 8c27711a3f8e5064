import { BOARDS } from '@/domain/leaderboard/board';
import { DAY, WEEK, weekId, weekStart } from '@/domain/time';
import { read } from '@/functions/core/reads';
import { Work } from '@/functions/core/work';
import { rowsOn } from '@/functions/leaderboard/rows';
import { postToLedger } from '@/functions/rewards/ledger';
import { setUpWorld } from '../support/world';

const world = setUpWorld();

const rowsOf = ({ id }) => Promise.all(BOARDS.map((board) => read(rowsOn(world, board).doc(id))));

/** The XP that others can read: on the weekly board, on the all-time board and on the card. */
async function publicXp(member) {
  await world.settle();
  return [...(await rowsOf(member)), await read(world.db.profiles.doc(member.id))].map(
    (each) => each?.xp ?? null,
  );
}

function appear({ id }, showOnLeaderboard) {
  return world.clientOf(id).doc(`users/${id}`).update({ showOnLeaderboard });
}

async function publish() {
  await world.settle();
  await world.backend.sweep(['hourly']);
  await world.settle();
}

/** Has one published check-in. */
async function listedMember() {
  const [member, spot] = await Promise.all([world.member(), world.spot()]);
  const { checkInId } = await member.checkIn(spot);
  await publish();
  return { member, spot, checkInId };
}

test('only the hourly sweep tells others of new XP: not a rename, opting in or restoring', async () => {
  const { member, spot } = await listedMember();
  world.advance(DAY);
  const steps = [
    () => member.checkIn(spot, { visibility: 'private' }),
    () => world.backend.sweep(['frequent']),
    () => member.call('editProfile', { displayName: 'Someone Else' }),
    () =>
      appear(member, false)
        .then(world.settle)
        .then(() => appear(member, true)),
    () =>
      member
        .call('deleteAccount')
        .then(world.settle)
        .then(() => member.call('restoreAccount')),
  ];
  for (const step of steps) {
    await step();
    expect(await publicXp(member)).toEqual([20, 20, 20]);
  }

  await publish();
  expect(await publicXp(member)).toEqual([40, 40, 40]);
});

test('a row is the card and its XP, nothing more, and follows a change of card at once', async () => {
  const { member } = await listedMember();
  const { url } = member.photo();
  await member.call('editProfile', { displayName: 'Robin', avatarUrl: url });
  await world.settle();

  const card = await read(world.db.profiles.doc(member.id));
  expect(card).toMatchObject({ displayName: 'Robin', avatarUrl: url });
  expect(await rowsOf(member)).toEqual([
    { ...card, week: weekId(world.now) },
    { ...card, week: null },
  ]);
});

test('opting out leaves every board at once, and opting in restores what was earned meanwhile', async () => {
  const { member, spot } = await listedMember();
  await appear(member, false);
  expect(await publicXp(member)).toEqual([null, null, 20]);

  world.advance(DAY);
  await member.checkIn(spot);
  await publish();
  expect(await publicXp(member)).toEqual([null, null, 40]);

  await appear(member, true);
  expect(await publicXp(member)).toEqual([40, 40, 40]);
});

test("opting out just after the week has turned also takes last week's row", async () => {
  const { member, checkInId } = await listedMember();
  await member.call('deleteCheckIn', { checkInId });
  await publish();
  world.advance(WEEK);
  await appear(member, false);
  expect(await publicXp(member)).toEqual([null, null, 0]);
});

test('the sweep brings back neither rows nor card of someone who is leaving', async () => {
  const { member, spot } = await listedMember();
  world.advance(DAY);
  await member.checkIn(spot);
  await member.call('deleteAccount');
  expect(await publicXp(member)).toEqual([null, null, null]);
  await publish();
  expect(await publicXp(member)).toEqual([null, null, null]);

  world.advance(29 * DAY);
  await member.call('restoreAccount');
  expect(await publicXp(member)).toEqual([null, 40, 40]);
});

test('a late trigger writes no row for an account that is gone', async () => {
  const { member } = await listedMember();
  const before = await member.account();
  await world.db.users.doc(member.id).delete();
  await world.settle();
  await world.backend.trigger({
    collection: 'users',
    id: member.id,
    before,
    after: { ...before, displayName: 'Late' },
  });
  expect(await rowsOf(member)).toEqual([null, null]);
});

test('the week turns at Monday 00:00 UTC, and no past week is kept', async () => {
  const [sunday, monday, spot] = await Promise.all([world.member(), world.member(), world.spot()]);
  world.now = weekStart(world.now) + WEEK - 1;
  await sunday.checkIn(spot);
  await publish();
  expect(await publicXp(sunday)).toEqual([20, 20, 20]);

  world.advance(1);
  await monday.checkIn(spot);
  await publish();
  expect(await publicXp(sunday)).toEqual([null, 20, 20]);
  expect(await publicXp(monday)).toEqual([20, 20, 20]);
});

test('a reversal lowers all-time XP, while the week sums only what was gained', async () => {
  const { member, checkInId } = await listedMember();
  await member.call('deleteCheckIn', { checkInId });
  await publish();
  expect(await publicXp(member)).toEqual([20, null, 0]);
});

test('the published rank turns at 100 and 400 XP', async () => {
  const member = await world.member();
  const ranks = {};
  for (const [step, xp] of [99, 1, 299, 1].entries()) {
    await Work.run(await world.server(), async (work) =>
      postToLedger(work, await work.account(member.id), {
        buds: 0,
        xp,
        reason: 'achievement',
        refId: `step${step}`,
      }),
    );
    await publish();
    const card = await read(world.db.profiles.doc(member.id));
    ranks[card.xp] = [...new Set([card, ...(await rowsOf(member))].map(({ rank }) => rank))];
  }
  expect(ranks).toEqual({ 99: [1], 100: [2], 399: [2], 400: [3] });
});

test('one sweep publishes more members than fit a page', async () => {
  const account = await (await world.member()).account();
  const ids = Array.from({ length: 55 }, (_, index) => `many${index}`);
  await Promise.all(
    ids.map((id) => world.db.users.doc(id).set({ ...account, id, xp: 20, xpUnpublished: true })),
  );
  await world.backend.sweep(['hourly']);
  expect((await rowsOn(world, 'allTime').count().get()).data().count).toBe(ids.length);
});
