import fc from 'fast-check';
import { DAY } from '@/domain/time';
import { withdrawCheckIn } from '@/functions/check-ins/delete-check-in';
import { find } from '@/functions/core/reads';
import { Work } from '@/functions/core/work';
import { outcomeOf, setUpWorld } from '../support/world';

const world = setUpWorld();
const { db } = world;
let member, spot;

beforeEach(async () => {
  [member, spot] = await Promise.all([world.member(), world.spot()]);
});

const log = () => find(db.strainLog(member.id));
const edit = (checkInId, strainText) =>
  member.call('editCheckIn', { checkInId, strainText, form: 'flower', visibility: 'friends' });

async function smoke(strain) {
  world.advance(DAY);
  return (await member.checkIn(spot, strain)).checkInId;
}

async function removeAsModerator(checkInId) {
  await Work.run(await world.server(), async (work) => {
    const checkIn = await work.read(db.checkIns.doc(checkInId));
    if (!checkIn) return;
    await withdrawCheckIn(work, await work.account(member.id), checkIn);
    work.update(db.checkIns.doc(checkInId), { status: 'removed' });
  });
}

test("any spelling of a strain, at any visibility, counts under the catalogue's entry", async () => {
  const start = world.now;
  await smoke({ strainText: ' blue  dream', visibility: 'private' });
  await smoke({ strainText: 'BLUE-DRÉAM', visibility: 'public' });
  await smoke({ strainId: 'bluedream' });
  await smoke({ strainText: '  ' });
  expect(await log()).toEqual([
    {
      id: 'bluedream',
      name: 'Blue Dream',
      type: 'hybrid',
      count: 3,
      firstTriedAt: start + DAY,
      lastTriedAt: start + 3 * DAY,
    },
  ]);
});

test('free text is logged as typed, whatever it holds, and never enters the catalogue', async () => {
  const names = ['../up/one', '__proto__', '...', 'Omas Balkon', '🌿🌿', '青い夢'];
  for (const strainText of names) await smoke({ strainText });
  expect((await log()).map(({ name }) => name).sort()).toEqual(names.sort());
  expect(await find(world.firestore.collection('strains'))).toEqual([]);
});

test('mending the spelling of free text renames its entry', async () => {
  await edit(await smoke({ strainText: 'omas balkon' }), "Oma's Balkon");
  expect(await log()).toMatchObject([{ name: "Oma's Balkon", type: 'unknown', count: 1 }]);
});

test('after any posts, edits, deletions and removals, the log is what the standing check-ins say', async () => {
  const step = fc.tuple(
    fc.constantFrom('post', 'edit', 'edit', 'delete', 'remove'),
    fc.nat(),
    fc.constantFrom('Blue Dream', 'blue dream', 'Omas Balkon', ''),
  );
  const check = async (steps) => {
    member = await world.member();
    const ids = [];
    for (let count = 0; count < 3; count++) ids.push(await smoke({ strainId: 'bluedream' }));
    for (const [kind, pick, strainText] of steps) {
      const checkInId = ids[pick % ids.length];
      if (kind === 'post') ids.push(await smoke({ strainText }));
      if (kind === 'edit')
        expect(['ok', 'not-found']).toContain(await outcomeOf(edit(checkInId, strainText)));
      if (kind === 'delete') await member.call('deleteCheckIn', { checkInId });
      if (kind === 'remove') await removeAsModerator(checkInId);

      const standing = (await find(db.checkIns.where('userId', '==', member.id))).filter(
        ({ status, strainKey }) => status !== 'removed' && strainKey,
      );
      const expected = [...new Set(standing.map(({ strainKey }) => strainKey))].sort().map((id) => {
        const times = standing.filter(({ strainKey }) => strainKey === id).map(({ createdAt }) => createdAt);
        return { id, count: times.length, firstTriedAt: Math.min(...times), lastTriedAt: Math.max(...times) };
      });
      expect(await log()).toMatchObject(expected);
    }
  };
  await fc.assert(fc.asyncProperty(fc.array(step, { minLength: 10, maxLength: 12 }), check), {
    numRuns: 4,
    endOnFailure: true,
  });
});
