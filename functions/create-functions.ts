import { onDocumentWritten } from 'firebase-functions/v2/firestore';
import { onCall } from 'firebase-functions/v2/https';
import { onSchedule } from 'firebase-functions/v2/scheduler';
import { FUNCTIONS_REGION as region } from '@/domain/actions';
import { AREAS } from './areas';
import { type Schedule, SCHEDULES, type Watched } from './core/area';
import { runSweeps, runTriggers, watchedBy } from './core/background';
import { answer } from './core/callable';
import { openServer, type ServerDeps } from './core/server';

type Exports = Record<'api' | 'places' | 'written' | 'sweep', object>;

/** The Cloud Functions, for an entry point to export. */
export function createFunctions(deps: ServerDeps): Exports {
  const trigger = (collection: keyof Watched): object =>
    onDocumentWritten(
      { document: `${collection}/{id}`, region, retry: true, timeoutSeconds: 300 },
      async ({ data }) => {
        if (!data) return;
        const change = {
          id: data.after.id,
          before: data.before.data() ?? null,
          after: data.after.data() ?? null,
        };
        await runTriggers(await openServer(deps), AREAS.api, collection, change);
      },
    );

  const sweep = (schedule: Schedule): object =>
    onSchedule({ schedule: SCHEDULES[schedule], region, timeoutSeconds: 290, memory: '512MiB' }, async () =>
      runSweeps(await openServer(deps), AREAS.api, schedule),
    );

  return {
    api: onCall({ region, memory: '256MiB' }, (request) => answer(deps, AREAS.api, request)),
    places: onCall({ region, memory: '512MiB' }, (request) => answer(deps, AREAS.places, request)),
    written: Object.fromEntries(watchedBy(AREAS.api).map((collection) => [collection, trigger(collection)])),
    sweep: { frequent: sweep('frequent'), hourly: sweep('hourly') },
  };
}
