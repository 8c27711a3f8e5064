import { isDeepStrictEqual } from 'node:util';
import { geohashOf } from '@/domain/geo/cells';
import {
  centreOf,
  type RestrictedZone,
  type SpotEffect,
  type Zone,
  type ZoneShape,
} from '@/domain/zones/zone';
import { pagesOf, readAll } from '../core/reads';
import type { Server } from '../core/server';
import { Work } from '../core/work';
import { writeLog } from '../moderation/log';
import { importIdOf, zoneImports, zonesOfImport } from './imports';
import { finishSpotChecks, runSpotCheck } from './spot-checks';
import { forecast, together } from './spots-under';
import { movesOf, storeZones, type ZoneChange, zoneOf, ZONES_A_BATCH } from './store-zones';

/** What a file asks for: each zone as it should be, or null for one that has left the file. */
interface ImportPlan {
  id: string;
  name: string;
  bufferM: number;
  wanted: [zoneId: string, shape: ZoneShape | null][];
  /** How many zones an import of this name has now, and how many of those the file lacks. */
  earlier: number;
  missing: number;
}

interface ImportOutcome extends SpotEffect {
  added: number;
  updated: number;
  unchanged: number;
  removed: number;
  /** Zones that a moderator has edited, which no import touches again. */
  edited: number;
}

type Step = ZoneChange & { fate: Exclude<keyof ImportOutcome, keyof SpotEffect> };
export type Progress = (done: number, total: number) => void;

export async function planImport(
  server: Server,
  { name, bufferM }: Pick<ImportPlan, 'name' | 'bufferM'>,
  shapes: ZoneShape[],
): Promise<ImportPlan> {
  const id = importIdOf(name);
  const earlierIds: string[] = [];
  for await (const page of pagesOf(zonesOfImport(server, id).orderBy('geohash').select('geohash'), 2000))
    earlierIds.push(...page.map((zone) => zone.id));

  const inFile = new Set(shapes.map((shape) => shape.id));
  const missingIds = earlierIds.filter((zoneId) => !inFile.has(zoneId));
  // Neighbours share a batch, so that it rewrites few cells.
  const byPlace = shapes
    .map((shape) => ({ shape, geohash: geohashOf(centreOf(shape.bounds)) }))
    .sort((a, b) => a.geohash.localeCompare(b.geohash));
  // Removals come last, so that a site which was redrawn is never without a zone.
  const wanted = [
    ...byPlace.map(({ shape }): ImportPlan['wanted'][number] => [shape.id, shape]),
    ...missingIds.map((zoneId): ImportPlan['wanted'][number] => [zoneId, null]),
  ];
  return { id, name, bufferM, wanted, earlier: earlierIds.length, missing: missingIds.length };
}

function stepsFor(
  batch: ImportPlan['wanted'],
  stored: (RestrictedZone | null)[],
  { importId, active }: Pick<Zone, 'importId' | 'active'>,
): Step[] {
  const existing = new Map(stored.flatMap((zone) => (zone ? [[zone.id, zoneOf(zone)]] : [])));
  return batch.map(([zoneId, shape]) => {
    const before = existing.get(zoneId) ?? null;
    const after: Zone | null = shape && { ...shape, source: 'community', active, importId };
    if (before?.importId === null) return { fate: 'edited', before: null, after: null };
    if (isDeepStrictEqual(before, after)) return { fate: 'unchanged', before: null, after: null };
    return { fate: before ? (after ? 'updated' : 'removed') : 'added', before, after };
  });
}

async function inBatches(
  { wanted }: ImportPlan,
  onProgress: Progress | undefined,
  take: (batch: ImportPlan['wanted']) => Promise<Step[]>,
): Promise<Omit<ImportOutcome, keyof SpotEffect>> {
  const tally = { added: 0, updated: 0, unchanged: 0, removed: 0, edited: 0 };
  for (let first = 0; first < wanted.length; first += ZONES_A_BATCH) {
    const batch = wanted.slice(first, first + ZONES_A_BATCH);
    for (const { fate } of await take(batch)) tally[fate] += 1;
    onProgress?.(first + batch.length, wanted.length);
  }
  return tally;
}

/** What `runImport` would do. Writes nothing. */
export async function rehearseImport(
  server: Server,
  plan: ImportPlan,
  onProgress?: Progress,
): Promise<ImportOutcome> {
  const changes: ZoneChange[] = [];
  const tally = await inBatches(plan, onProgress, async (batch) => {
    const stored = await readAll(batch.map(([zoneId]) => server.db.restrictedZones.doc(zoneId)));
    const steps = stepsFor(batch, stored, { importId: plan.id, active: true });
    changes.push(...steps);
    return steps;
  });
  return { ...tally, ...(await forecast(server, movesOf(changes))) };
}

/** Makes an import's zones match its file, a transaction for each batch. If it is cut short, run it again. */
export async function runImport(
  server: Server,
  plan: ImportPlan,
  onProgress?: Progress,
): Promise<ImportOutcome> {
  const { id, name, bufferM } = plan;
  const ref = zoneImports(server).doc(id);
  await Work.run(server, async (work) => {
    work.set(ref, { id, name, bufferM, active: true, switching: false, importedAt: work.now });
    writeLog(work, { action: 'importZones', moderatorId: null, label: name });
  });

  let effect = await finishSpotChecks(server);
  const tally = await inBatches(plan, onProgress, async (batch) => {
    const { steps, checkId } = await Work.run(server, async (work) => {
      const [record, stored] = await Promise.all([
        work.read(ref),
        Promise.all(batch.map(([zoneId]) => work.read(work.db.restrictedZones.doc(zoneId)))),
      ]);
      // A moderator may switch the import off while it runs.
      const planned = stepsFor(batch, stored, { importId: id, active: record?.active ?? true });
      return { steps: planned, checkId: await storeZones(work, planned) };
    });
    effect = together(effect, await runSpotCheck(server, checkId));
    return steps;
  });
  return { ...tally, ...effect };
}
