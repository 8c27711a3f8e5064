import type { Firestore } from 'firebase-admin/firestore';
import type { Point } from '@/domain/geo/point';
import { DAY } from '@/domain/time';
import { publishCatalogue } from '@/functions/catalogue/publish';
import type { ServerDeps } from '@/functions/core/server';
import { PROJECT_ID } from '../ports';
import { emptyProject } from '../server/empty-project';
import { seedCheckIns } from './check-ins';
import { readOldNotices, seedFriends } from './friends';
import { seedMembers } from './members';
import { seedPhotos } from './photos';
import { seedReports } from './reports';
import { seedRatings, seedSpots } from './spots';
import { Stage } from './stage';
import { seedStore } from './store';
import { seedZones } from './zones';

/** Written last, so its presence means that the seed ran to its end. */
const SEEDED = 'dev/seed';

/** Where the movable position starts; null if the world has not been seeded. */
export async function seededStart(firestore: Firestore): Promise<Point | null> {
  return ((await firestore.doc(SEEDED).get()).data() as Point | undefined) ?? null;
}

async function catchUp(stage: Stage): Promise<void> {
  await stage.backend.settle();
  await stage.backend.sweep();
  await stage.backend.settle();
}

/** Creates the sample world through the real handlers, so that every ledger and count is true. */
export async function seed(deps: ServerDeps): Promise<void> {
  await emptyProject(PROJECT_ID);
  const stage = new Stage(deps);
  const server = await stage.server();
  await publishCatalogue(server);

  for (const step of [seedMembers, seedFriends, seedZones, seedSpots, seedRatings]) await step(stage);
  stage.now += DAY;
  await catchUp(stage);
  for (const step of [seedCheckIns, seedPhotos, catchUp, seedStore, seedReports]) await step(stage);
  stage.now = stage.today;
  await catchUp(stage);
  await readOldNotices(stage);
  await server.firestore.doc(SEEDED).set(stage.start);
}
