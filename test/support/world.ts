import { randomUUID } from 'node:crypto';
import { initializeTestEnvironment } from '@firebase/rules-unit-testing';
import { setLogLevel } from 'firebase/firestore';
import { deleteApp, initializeApp } from 'firebase-admin/app';
import { emptyProject } from '@/dev/server/empty-project';
import { LOCAL_ONLY } from '@/dev/server/environment';
import { InProcessBackend } from '@/dev/server/in-process';
import { castFor } from './cast';
import { MEDIA_PREFIX, unsentPhoto } from './unsent-photo';

/** A Wednesday, at noon UTC. */
const START = Date.UTC(2027, 2, 10, 12);

/**
 * An empty project on the emulators for each test of a file, with a clock that moves only when told to.
 * Triggers wait for `settle()`, so a test can look at the moment before they run.
 */
export function setUpWorld(deps = {}) {
  Object.assign(process.env, LOCAL_ONLY);
  setLogLevel('silent');
  const projectId = `demo-test-${process.env.JEST_WORKER_ID}`;
  const app = initializeApp({ projectId }, randomUUID());
  const media = { remove: jest.fn() };
  const push = { send: jest.fn() };
  const backend = new InProcessBackend({
    app,
    clock: { now: () => world.now },
    media,
    push,
    mediaPrefixes: [MEDIA_PREFIX],
    ...deps,
  });
  let clients;

  const world = {
    ...castFor(backend, { lat: 50.78, lng: 6.08 }, unsentPhoto),
    projectId,
    media,
    push,
    now: START,
    advance: (milliseconds) => void (world.now += milliseconds),
    settle: () => backend.settle(),
    sweep: () => backend.sweep(),
    /** Firestore as a client sees it, under the rules. Null is a visitor. */
    clientOf: (userId, claims = {}) =>
      (userId ? clients.authenticatedContext(userId, claims) : clients.unauthenticatedContext()).firestore(),
    async reset() {
      world.now = START;
      await emptyProject(projectId);
      await backend.takeWrites();
      for (const mock of [media.remove, push.send]) mock.mockReset().mockResolvedValue(undefined);
    },
  };

  beforeEach(async () => {
    clients = await initializeTestEnvironment({ projectId });
    await world.reset();
  });
  afterEach(() => clients.cleanup());
  afterAll(async () => {
    await world.firestore.terminate();
    await deleteApp(app);
  });
  return world;
}

/** The code that a call or a client's request was refused with, or 'ok'. */
export function outcomeOf(attempt) {
  return attempt.then(
    () => 'ok',
    (error) => error.code ?? Promise.reject(error),
  );
}
