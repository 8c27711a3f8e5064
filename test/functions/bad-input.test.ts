import { randomUUID } from 'node:crypto';
import { inspect } from 'node:util';
import fc from 'fast-check';
import { WriteBatch } from 'firebase-admin/firestore';
import { Refusal } from '@/domain/refusal';
import { sceneForEveryAction } from '../support/every-action';
import { restorePoint } from '../support/restore-point';
import { outcomeOf, setUpWorld } from '../support/world';

const world = setUpWorld();

/** No field of any action can take one of these. */
const NEVER_VALID = [NaN, Infinity, 'x'.repeat(200_000), [[[[[{}]]]]]];
const AWKWARD = [
  undefined,
  null,
  '',
  'a/b',
  '../users',
  '__name__',
  '.',
  '\uD800',
  '<script>\u202Eاختبار',
  'a'.repeat(300),
  -1,
  1.5,
  1e300,
  Number.MAX_SAFE_INTEGER,
  true,
  [],
  {},
];

function pathsIn(value) {
  if (typeof value !== 'object' || value === null) return [];
  const keys = Array.isArray(value) ? Object.keys(value).slice(0, 2) : Object.keys(value);
  return keys.flatMap((key) => [[key], ...pathsIn(value[key]).map((rest) => [key, ...rest])]);
}

function replaced(value, [key, ...rest], junk) {
  return key === undefined
    ? junk
    : Object.assign(Array.isArray(value) ? [] : {}, value, { [key]: replaced(value[key], rest, junk) });
}

test('whatever is put into any field of any action, it works or is refused with a code, and a refusal writes nothing', async () => {
  const { reading, writing, stranger } = await sceneForEveryAction(world);
  const restore = await restorePoint(world);
  // Every write of the Admin SDK, in a transaction or not, passes through one of these.
  const writers = ['create', 'set', 'update', 'delete'].map((method) =>
    jest.spyOn(WriteBatch.prototype, method),
  );
  const faults = [];
  let seed = 0;

  for (const [
    name,
    {
      caller,
      input: { requestId: _, ...valid },
    },
  ] of Object.entries({ ...reading, ...writing })) {
    for (const path of pathsIn(valid)) {
      for (const junk of [
        ...NEVER_VALID,
        ...AWKWARD,
        stranger.id,
        ...fc.sample(fc.jsonValue({ stringUnit: 'binary' }), { seed: seed++, numRuns: 4 }),
      ]) {
        writers.forEach((writer) => writer.mockClear());
        const error = await caller
          .call(name, { requestId: randomUUID(), ...replaced(valid, path, junk) })
          .then(
            () => null,
            (thrown) => thrown,
          );
        const wrote = writers.some((writer) => writer.mock.calls.length > 0);
        const fault = !error
          ? NEVER_VALID.includes(junk) && 'accepted'
          : error instanceof Refusal
            ? wrote && 'wrote, then refused'
            : error.message;
        if (fault)
          faults.push(`${name}.${path.join('.')} = ${inspect(junk, { maxStringLength: 20 })}: ${fault}`);
        if (wrote) await restore();
      }
    }
  }
  writers.forEach((writer) => writer.mockRestore());
  expect(faults).toEqual([]);
}, 900_000);

test("nothing that a stranger sends with a member's ids changes what is that member's, or shows their private check-in", async () => {
  const { reading, writing, stranger, mine } = await sceneForEveryAction(world);
  const snapshot = () =>
    Promise.all(mine.map(async (path) => (await world.firestore.doc(path).get()).data()));
  const before = await snapshot();
  expect(await outcomeOf(stranger.call('getPost', reading.getPost.input))).toBe('not-found');

  for (const [name, { input }] of Object.entries(writing)) {
    await stranger.call(name, input).catch((error) => expect(error).toBeInstanceOf(Refusal));
    expect([name, await snapshot()]).toEqual([name, before]);
  }
});
