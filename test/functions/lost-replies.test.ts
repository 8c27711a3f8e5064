import { ACTIONS } from '@/domain/actions';
import { dumpOf } from '../support/dump';
import { sceneForEveryAction } from '../support/every-action';
import { outcomeOf, setUpWorld } from '../support/world';
import { restorePoint } from '../support/restore-point';

const world = setUpWorld();

/** A daily limit counts tries, so it is left out. */
async function state() {
  const documents = await dumpOf(world.firestore);
  for (const data of Object.values(documents)) delete data.usage;
  return documents;
}

test('the scene covers every action, and the reading ones write nothing', async () => {
  const { reading, writing } = await sceneForEveryAction(world);
  expect(Object.keys({ ...reading, ...writing }).sort()).toEqual(Object.keys(ACTIONS).sort());

  const before = await dumpOf(world.firestore);
  for (const [name, { caller, input }] of Object.entries(reading))
    expect([name, await outcomeOf(caller.call(name, input))]).toEqual([name, 'ok']);
  expect(await dumpOf(world.firestore)).toEqual(before);
});

test('every writing action acts once, when the connection drops before the commit and again after it', async () => {
  const { writing } = await sceneForEveryAction(world);
  const restore = await restorePoint(world);
  const before = await state();
  const runTransaction = world.firestore.runTransaction.bind(world.firestore);

  for (const [name, { caller, input }] of Object.entries(writing)) {
    const cut = jest
      .spyOn(world.firestore, 'runTransaction')
      .mockImplementation((steps) =>
        runTransaction((transaction) => steps(transaction).then(() => Promise.reject({ code: 'dropped' }))),
      );
    expect([name, await outcomeOf(caller.call(name, input)), await state()]).toEqual([
      name,
      'dropped',
      before,
    ]);
    cut.mockRestore();

    await caller.call(name, input);
    const done = await state();
    expect([name, done]).not.toEqual([name, before]);
    expect([name, await outcomeOf(caller.call(name, input)), await state()]).toEqual([name, 'ok', done]);

    // Its triggers then arrive a second time, last first.
    const delivered = [];
    await world.backend.settle((written) =>
      world.backend.trigger(written).then(() => void delivered.unshift(written)),
    );
    const settled = await state();
    for (const written of delivered) await world.backend.trigger(written);
    expect([name, await state()]).toEqual([name, settled]);
    await restore();
  }
}, 600_000);
