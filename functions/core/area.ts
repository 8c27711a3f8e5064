import type { User } from '@/domain/accounts/user';
import type { ActionAccess, ActionName, ActionResult, ParsedInput } from '@/domain/actions';
import type { CheckIn } from '@/domain/check-ins/check-in';
import type { Circle } from '@/domain/friends/circle';
import type { InboxNotification } from '@/domain/notifications/notification';
import type { Photo } from '@/domain/photos/photo';
import type { Spot } from '@/domain/spots/spot';
import type { Server } from './server';
import type { Work } from './work';

export interface SignedInCall extends Server {
  userId: string;
  /** When the caller last gave their password or used Apple sign-in. */
  signedInAt: number;
}

export interface Call extends SignedInCall {
  /** The caller's account when the call began. Change the one that `commit` hands over instead. */
  user: Readonly<User>;
  /**
   * The action's transaction; use it once. It checks access again and spends the daily quota, and for a
   * repeated `requestId` it returns the first result without running `steps`.
   */
  commit<Result>(steps: (work: Work, user: User) => Promise<Result>): Promise<Result>;
}

type Outcome<Name extends ActionName> = Promise<
  [ActionResult<Name>] extends [null] ? void : ActionResult<Name>
>;

export type Handler<Name extends ActionName> = (
  call: ActionAccess<Name> extends 'signedIn' ? SignedInCall : Call,
  input: ParsedInput<Name>,
) => Outcome<Name>;

/** An action that is one `commit` and nothing else, so the caller's account is read only once. */
export type Steps<Name extends ActionName> = (
  work: Work,
  user: User,
  input: ParsedInput<Name>,
) => Outcome<Name>;

/** The collections that triggers can watch. Each one in use costs a Cloud Function. */
export interface Watched {
  users: User;
  circles: Circle;
  spots: Spot;
  photos: Photo;
  checkIns: CheckIn;
  notifications: InboxNotification;
}

export interface Change<T> {
  id: string;
  before: T | null;
  after: T | null;
}

/** Runs at least once and in any order: take the change as a hint, re-read, and write fixed ids. */
export type Trigger<Name extends keyof Watched> = (
  server: Server,
  change: Change<Watched[Name]>,
) => Promise<void>;

export const SCHEDULES = { frequent: 'every 5 minutes', hourly: '0 * * * *' } as const;
export type Schedule = keyof typeof SCHEDULES;

/** Pages through whatever is due. If it is cut short, the next run goes on. */
export type Sweep = (server: Server) => Promise<void>;

/** What one area of the product adds to the server. */
export interface Area {
  actions?: { [Name in ActionName]?: Handler<Name> };
  transactions?: { [Name in ActionName]?: Steps<Name> };
  triggers?: { [Name in keyof Watched]?: Trigger<Name> };
  sweeps?: { [When in Schedule]?: Sweep };
}
