import { once } from 'node:events';
import cors from 'cors';
import express, { static as serveFolder } from 'express';
import { getFirestore } from 'firebase-admin/firestore';
import { readGazetteer } from '@/functions/places/gazetteer-file';
import { townNames } from '../map/town-names';
import { worldOutlines } from '../map/world-outlines';
import { mediaRoutes } from '../media/media-routes';
import { seededStart } from '../seed/seed';
import { addToClock, clockOffset } from '../server/deps';
import { PORTS, SAMPLE_DIR } from '../server/environment';
import type { InProcessBackend } from '../server/in-process';

/** Serves photos and the browser map's layers, and answers the dev panel. */
export async function startFileServer(
  backend: InProcessBackend,
  host: string,
  mediaFolder: string,
): Promise<void> {
  const firestore = getFirestore(backend.deps.app);
  const world = JSON.stringify(await worldOutlines());
  const gazetteer = await readGazetteer();
  const server = express()
    .use(cors())
    .use('/media', mediaRoutes(mediaFolder))
    .use('/sample', serveFolder(SAMPLE_DIR))
    .get('/world.geojson', (_request, response) => response.type('json').send(world))
    .get('/towns/:edges', async ({ params }, response) => {
      const [west = 0, south = 0, east = 0, north = 0] = params.edges.split(',').map(Number);
      response.json(townNames(gazetteer, { west, south, east, north }, await seededStart(firestore)));
    })
    .get('/start', async (_request, response) => response.json(await seededStart(firestore)))
    .get('/spots/:id', async ({ params }, response) => {
      const spot = await firestore.collection('spots').doc(params.id).get();
      response.status(spot.exists ? 200 : 404).json({ lat: spot.get('lat'), lng: spot.get('lng') });
    })
    .get('/clock', async (_request, response) => response.json(await clockOffset(firestore)))
    .post('/clock/:milliseconds', async ({ params }, response) => {
      await addToClock(firestore, Math.max(0, Number(params.milliseconds) || 0));
      await backend.sweep();
      response.json(await clockOffset(firestore));
    })
    .listen(PORTS.files, host);
  await once(server, 'listening');
}
