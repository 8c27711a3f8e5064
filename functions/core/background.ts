import type { Area, Change, Schedule, Watched } from './area';
import type { Server } from './server';

type AnyTrigger = (server: Server, change: Change<unknown>) => Promise<void>;

/** Lets every job finish before failing, so that one area's fault starves no other. */
export async function finishAll(jobs: (Promise<unknown> | undefined)[]): Promise<void> {
  const faults = (await Promise.allSettled(jobs)).flatMap((job): unknown[] =>
    job.status === 'rejected' ? [job.reason] : [],
  );
  if (faults.length > 0) throw faults.length === 1 ? faults[0] : new AggregateError(faults);
}

export function watchedBy(areas: Area[]): (keyof Watched)[] {
  return [...new Set(areas.flatMap((area) => Object.keys(area.triggers ?? {})))] as (keyof Watched)[];
}

export function runTriggers(
  server: Server,
  areas: Area[],
  collection: keyof Watched,
  change: Change<unknown>,
): Promise<void> {
  return finishAll(
    areas.map((area) => (area.triggers?.[collection] as AnyTrigger | undefined)?.(server, change)),
  );
}

export function runSweeps(server: Server, areas: Area[], schedule: Schedule): Promise<void> {
  return finishAll(areas.map((area) => area.sweeps?.[schedule]?.(server)));
}
