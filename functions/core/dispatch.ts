import { z } from 'zod/v3';
import type { User } from '@/domain/accounts/user';
import type { Access, Contract } from '@/domain/action';
import { type ActionName, ACTIONS } from '@/domain/actions';
import { spend } from '@/domain/quotas';
import { Refusal } from '@/domain/refusal';
import { WEEK } from '@/domain/time';
import { admit, type Caller } from './access';
import type { Area, Call, SignedInCall } from './area';
import { read } from './reads';
import type { Server } from './server';
import { Work } from './work';

type AnyInput = { requestId?: string };
type AnyContract = Contract<Access, z.ZodTypeAny, unknown>;
type AnyHandler = (call: SignedInCall, input: AnyInput) => Promise<unknown>;

export const envelope = z.object({
  action: z.enum(Object.keys(ACTIONS) as [ActionName, ...ActionName[]]),
  input: z.unknown().optional(),
});

function parse<Schema extends z.ZodTypeAny>(schema: Schema, value: unknown): z.output<Schema> {
  const parsed = schema.safeParse(value);
  if (parsed.success) return parsed.data;
  throw new Refusal('invalid-input', {
    fields: [...new Set(parsed.error.issues.map(({ path }) => String(path[0] ?? '')))],
  });
}

async function openCall(
  server: Server,
  caller: Caller,
  name: ActionName,
  input: AnyInput,
): Promise<SignedInCall | Call> {
  const contract: AnyContract = ACTIONS[name];
  const { userId, signedInAt } = caller;
  const { db, now } = server;
  const call = { ...server, userId, signedInAt };
  if (contract.access === 'signedIn') return call;

  const receiptRef = input.requestId
    ? db.receipts.doc(`${userId}_${name}_${input.requestId.toLowerCase()}`)
    : null;

  function commit<Result>(steps: (work: Work, user: User) => Promise<Result>): Promise<Result> {
    return Work.run(server, async (work) => {
      const [account, receipt] = await Promise.all([
        work.account(userId),
        receiptRef && work.read(receiptRef),
      ]);
      const user = admit(contract.access, caller, account, now);
      if (receipt) return JSON.parse(receipt.result) as Result;

      if (contract.spends) {
        const usage = spend(user.usage, contract.spends(input), now);
        if (!usage) throw new Refusal('rate-limited');
        user.usage = usage;
      }
      const result = await steps(work, user);
      if (receiptRef)
        work.set(receiptRef, {
          userId,
          result: JSON.stringify(result ?? null),
          expiresAt: new Date(now + WEEK),
        });
      return result;
    });
  }

  return { ...call, commit, user: admit(contract.access, caller, await read(db.users.doc(userId)), now) };
}

/** Runs one `{action, input}` request: sign-in, input, account, access, and then the handler. */
export async function dispatch(
  server: Server,
  areas: Area[],
  caller: Caller | null,
  request: unknown,
): Promise<unknown> {
  if (!caller) throw new Refusal('signed-out');
  const { action, input: sent } = parse(envelope, request);
  const handler = areas.map((area) => area.actions?.[action]).find(Boolean) as AnyHandler | undefined;
  if (!handler) throw new Refusal('invalid-input', { fields: ['action'] });

  const input = parse<z.ZodTypeAny>(ACTIONS[action].input, sent ?? {}) as AnyInput;
  return (await handler(await openCall(server, caller, action, input), input)) ?? null;
}
