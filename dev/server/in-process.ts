import type { QueryDocumentSnapshot } from 'firebase-admin/firestore';
import { type ActionInput, type ActionName, type ActionResult, callableFor } from '@/domain/actions';
import { AREAS } from '@/functions/areas';
import type { Caller } from '@/functions/core/access';
import { type Change, type Schedule, SCHEDULES, type Watched } from '@/functions/core/area';
import { runSweeps, runTriggers, watchedBy } from '@/functions/core/background';
import { dispatch } from '@/functions/core/dispatch';
import { openServer, type ServerDeps } from '@/functions/core/server';

interface Written extends Change<unknown> {
  collection: keyof Watched;
}

/** Runs the real handlers in this process, without the Functions emulator: for the seed, tests and benchmarks. */
export class InProcessBackend {
  private seen = new Map<string, QueryDocumentSnapshot>();

  constructor(readonly deps: ServerDeps) {}

  async call<Name extends ActionName>(
    caller: Partial<Caller> & { userId: string },
    action: Name,
    input: ActionInput<Name>,
  ): Promise<ActionResult<Name>> {
    const server = await openServer(this.deps);
    const token = { moderatorClaim: false, signedInAt: Date.now(), ...caller };
    return (await dispatch(server, AREAS[callableFor(action)], token, {
      action,
      input,
    })) as ActionResult<Name>;
  }

  /** The writes to watched collections since the last look. Several to one document come as one. */
  async takeWrites(): Promise<Written[]> {
    const { firestore } = await openServer(this.deps);
    const snapshots = await Promise.all(watchedBy(AREAS.api).map((name) => firestore.collection(name).get()));
    const earlier = this.seen;
    this.seen = new Map(snapshots.flatMap(({ docs }) => docs).map((doc) => [doc.ref.path, doc]));

    return [...new Map([...earlier, ...this.seen])].flatMap(([path, { id, ref }]) => {
      const [before, after] = [earlier.get(path), this.seen.get(path)];
      if (before && after?.updateTime.isEqual(before.updateTime)) return [];
      return [
        {
          collection: ref.parent.id as keyof Watched,
          id,
          before: before?.data() ?? null,
          after: after?.data() ?? null,
        },
      ];
    });
  }

  async trigger(written: Written): Promise<void> {
    await runTriggers(await openServer(this.deps), AREAS.api, written.collection, written);
  }

  /** Runs triggers, and those that they set off, until none is left. */
  async settle(run = (written: Written): Promise<void> => this.trigger(written)): Promise<void> {
    for (let writes = await this.takeWrites(); writes.length > 0; writes = await this.takeWrites()) {
      for (const written of writes) await run(written);
    }
  }

  async sweep(schedules = Object.keys(SCHEDULES) as Schedule[]): Promise<void> {
    for (const schedule of schedules) await runSweeps(await openServer(this.deps), AREAS.api, schedule);
  }
}
