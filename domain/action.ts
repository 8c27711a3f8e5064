import type { z } from 'zod/v3';
import type { Spending } from './quotas';

/**
 * Who may call an action. Each level also demands the ones before it.
 * - `signedIn`: anyone with a sign-in, even before Profile setup.
 * - `owner`: has an account, which may be waiting for deletion.
 * - `member`: the account is not being deleted. Suspended members pass.
 * - `contributor`: not suspended.
 * - `moderator`: holds the role, in both the token and the account.
 */
export type Access = 'signedIn' | 'owner' | 'member' | 'contributor' | 'moderator';

export interface Contract<Level extends Access, Schema extends z.ZodTypeAny, Result> {
  access: Level;
  input: Schema;
  spends?(input: z.output<Schema>): Spending;
  /** Carries the result's type; never set. */
  result?: Result;
}

/** Declares an action: `action('member', schema).returns<Result>()`. One without a result returns null. */
export function action<Level extends Access, Schema extends z.ZodTypeAny>(
  access: Level,
  input: Schema,
  spends?: (input: z.output<Schema>) => Spending,
): { returns<Result = null>(): Contract<Level, Schema, Result> } {
  return { returns: () => ({ access, input, spends }) };
}
