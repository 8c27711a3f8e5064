import type { ActionInput, ActionName, ActionResult } from '@/domain/actions';
import type { Fix, Point } from '@/domain/geo/point';
import type { Category } from '@/domain/spots/spot';
import { DAY, type Millis } from '@/domain/time';
import { openServer, type Server, type ServerDeps } from '@/functions/core/server';
import { InProcessBackend } from '../server/in-process';
import { Dice } from '../world/dice';

export interface SeededSpot extends Point {
  id: string;
  category: Category;
  creatorId: string;
}

export const MODERATOR_ID = 'mira';

export function standingAt({ lat, lng }: Point): Fix {
  return { lat, lng, accuracyM: 8, mocked: false };
}

/** What the seed's steps share. Its clock starts in the past, and each step moves it on. */
export class Stage {
  readonly today: Millis = Date.now();
  now: Millis = this.today - 45 * DAY;
  readonly dice = new Dice(420);
  readonly backend: InProcessBackend;
  /** A sample member's id is their first name. */
  readonly memberIds: string[] = [];
  /** Nearest to `start` first. */
  spots: SeededSpot[] = [];
  start: Point = { lat: 0, lng: 0 };

  constructor(deps: ServerDeps) {
    this.backend = new InProcessBackend({ ...deps, push: null, clock: { now: () => this.now } });
  }

  server(): Promise<Server> {
    return openServer(this.backend.deps);
  }

  /** The call happens at the stage's `now` of this moment, even if that moves on before it is done. */
  act<Name extends ActionName>(
    userId: string,
    action: Name,
    input: ActionInput<Name>,
  ): Promise<ActionResult<Name>> {
    return this.backend.call({ userId, moderatorClaim: userId === MODERATOR_ID }, action, input);
  }
}
