import { randomUUID } from 'node:crypto';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { standingAt } from '@/dev/seed/stage';
import type { InProcessBackend } from '@/dev/server/in-process';
import { offsetBy } from '@/domain/geo/point';
import { collectionsIn } from '@/functions/core/collections';
import { find, read } from '@/functions/core/reads';
import { openServer } from '@/functions/core/server';
import { assignRole } from '@/functions/moderation/roles';

export function squareAround(centre, halfM) {
  const corners = [
    [-1, -1],
    [-1, 1],
    [1, 1],
    [1, -1],
    [-1, -1],
  ].map(([north, east]) => offsetBy(centre, north * halfM, east * halfM));
  return { type: 'Polygon', coordinates: [corners.map(({ lat, lng }) => [lng, lat])] };
}

/** Makes members, spots and zones around `here`, through the real handlers. For server tests and journeys. */
export function castFor(backend: InProcessBackend, here, makePhoto) {
  const firestore = getFirestore(backend.deps.app);
  const auth = getAuth(backend.deps.app);
  const db = collectionsIn(firestore);
  const server = () => openServer(backend.deps);

  /** Someone with a sign-in and no profile yet. */
  async function newcomer({ moderatorClaim = false } = {}) {
    const id = `u${randomUUID().slice(0, 8)}`;
    const login = { email: `${id}@example.test`, password: randomUUID() };
    await auth.createUser({ uid: id, ...login });
    const call = (action, input = {}) =>
      backend.call({ userId: id, moderatorClaim }, action, { requestId: randomUUID(), ...input });
    return {
      id,
      ...login,
      /** Adds a fresh `requestId` unless the input has one. */
      call,
      account: () => read(db.users.doc(id)),
      ledger: () => find(db.ledger.where('userId', '==', id)),
      photo: () => makePhoto(id),
      checkIn: (spot, input = {}) =>
        call('checkIn', {
          spotId: spot.id,
          fix: standingAt(spot),
          form: 'flower',
          visibility: 'friends',
          ...input,
        }),
      async addSpot(input = {}) {
        const spot = { ...here, name: randomUUID().slice(0, 8), category: 'bench', ...input };
        const { spotId } = await call('addSpot', {
          fix: standingAt(spot),
          photos: input.photos ?? [await makePhoto(id)],
          ...spot,
        });
        return read(db.spots.doc(spotId));
      },
    };
  }

  async function member(profile = {}, token = {}) {
    const person = await newcomer(token);
    const names = {
      handle: person.id,
      displayName: `Member ${person.id}`,
      birthDate: '1990-06-15',
      ...profile,
    };
    await person.call('createProfile', names);
    return { ...person, ...names };
  }

  async function moderator(profile = {}) {
    const person = await member(profile, { moderatorClaim: true });
    await assignRole(await server(), person.id, 'moderator');
    return person;
  }

  return {
    backend,
    firestore,
    auth,
    db,
    server,
    here,
    newcomer,
    member,
    moderator,
    /** A spot added by someone new. */
    spot: async (input = {}) => (await member()).addSpot(input),
    zone: async (centre = here, halfM = 50, input = {}) =>
      (await moderator()).call('saveZone', {
        name: 'Elm Street School',
        polygon: squareAround(centre, halfM),
        source: 'moderator',
        active: true,
        ...input,
      }),
    async befriend(one, other) {
      await one.call('requestFriend', { userId: other.id });
      await other.call('acceptFriend', { userId: one.id });
    },
  };
}
