import { isDeepStrictEqual } from 'node:util';
import {
  type DocumentData,
  type DocumentReference,
  type FieldValue,
  GrpcStatus,
  type Query,
  type Transaction,
} from 'firebase-admin/firestore';
import { appearanceOf, statusOf, type User } from '@/domain/accounts/user';
import type { Millis } from '@/domain/time';
import type { Collections } from './collections';
import type { Server } from './server';

type Changes<T> = { [Key in keyof T]?: T[Key] | FieldValue };

interface OpenAccount {
  stored: User;
  user: User;
}

const MOST_ATTEMPTS = 12;

/** A read that follows a lost conflict finds its transaction closed. The SDK tries again only after `ABORTED`. */
function rethrowAsConflict(error: unknown): never {
  if (error instanceof Error && error.message.includes('Transaction is invalid or closed'))
    Object.assign(error, { code: GrpcStatus.ABORTED });
  throw error;
}

/**
 * One transaction. Writes wait until the work is done, so steps from different areas can read and write in
 * any order. Reads see what was stored, not those waiting writes; only accounts are shared between steps.
 */
export class Work {
  readonly db: Collections;
  readonly now: Millis;
  private readonly writes: (() => void)[] = [];
  private readonly accounts = new Map<string, Promise<OpenAccount | null>>();

  private constructor(
    readonly server: Server,
    private readonly transaction: Transaction,
  ) {
    this.db = server.db;
    this.now = server.now;
  }

  /** `steps` runs again after a conflict, so it must have no effect outside the work. */
  static run<Result>(server: Server, steps: (work: Work) => Promise<Result>): Promise<Result> {
    return server.firestore.runTransaction(
      async (transaction) => {
        const work = new Work(server, transaction);
        const result = await steps(work).catch(rethrowAsConflict);
        await work.saveAccounts();
        work.writes.forEach((write) => write());
        return result;
      },
      { maxAttempts: MOST_ATTEMPTS },
    );
  }

  async read<T>(ref: DocumentReference<T>): Promise<T | null> {
    return (await this.transaction.get(ref)).data() ?? null;
  }

  async find<T>(query: Query<T>): Promise<T[]> {
    return (await this.transaction.get(query)).docs.map((snapshot) => snapshot.data());
  }

  set<T>(ref: DocumentReference<T>, data: NoInfer<T>): void {
    this.writes.push(() => this.transaction.set(ref, data));
  }

  update<T>(ref: DocumentReference<T>, changes: Changes<NoInfer<T>>): void {
    this.writes.push(() => this.transaction.update(ref, changes as DocumentData));
  }

  delete<T>(ref: DocumentReference<T>): void {
    this.writes.push(() => this.transaction.delete(ref));
  }

  /** A member's account, to change in place. It is saved with the work, with its status and public card. */
  async account(userId: string): Promise<User | null> {
    const opening =
      this.accounts.get(userId) ??
      this.read(this.db.users.doc(userId)).then(
        (stored) => stored && { stored, user: JSON.parse(JSON.stringify(stored)) as User },
      );
    this.accounts.set(userId, opening);
    return (await opening)?.user ?? null;
  }

  private async saveAccounts(): Promise<void> {
    for (const account of await Promise.all(this.accounts.values())) {
      if (!account) continue;
      const { stored, user } = account;
      user.status = statusOf(user, this.now);
      if (isDeepStrictEqual(stored, user)) continue;
      this.set(this.db.users.doc(user.id), user);

      // A member who is leaving has no card.
      const card = this.db.profiles.doc(user.id);
      if (!isDeepStrictEqual(appearanceOf(stored), appearanceOf(user)) && (await this.read(card))) {
        this.update(card, appearanceOf(user));
      }
    }
  }
}
