import { z } from 'zod/v3';
import type { User } from '@/domain/accounts/user';
import { type ActionName, ACTIONS } from '@/domain/actions';
import { Refusal } from '@/domain/refusal';
import { admit, type Caller } from './access';
import type { Area, Call, SignedInCall } from './area';
import { type AnyInput, commitFor } from './commit';
import { read } from './reads';
import type { Server } from './server';
import type { Work } from './work';

type AnyHandler = (call: SignedInCall | Call, input: AnyInput) => Promise<unknown>;
type AnySteps = (work: Work, user: User, input: AnyInput) => Promise<unknown>;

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

async function perform(
  server: Server,
  areas: Area[],
  caller: Caller,
  { action, input: sent }: z.output<typeof envelope>,
): Promise<unknown> {
  const { access, input: schema } = ACTIONS[action];
  const input = parse<z.ZodTypeAny>(schema, sent ?? {}) as AnyInput;
  const commit = commitFor(server, caller, action, input);

  const steps = areas.map((area) => area.transactions?.[action]).find(Boolean) as AnySteps | undefined;
  if (steps) return commit((work, user) => steps(work, user, input));

  const handler = areas.map((area) => area.actions?.[action]).find(Boolean) as AnyHandler | undefined;
  if (!handler) throw new Refusal('invalid-input', { fields: ['action'] });
  const call = { ...server, userId: caller.userId, signedInAt: caller.signedInAt };
  if (access === 'signedIn') return handler(call, input);
  const user = admit(access, caller, await read(server.db.users.doc(caller.userId)), server.now);
  return handler({ ...call, commit, user }, input);
}

/** Runs one `{action, input}` request: sign-in, input, account, access, and then the action's own work. */
export async function dispatch(
  server: Server,
  areas: Area[],
  caller: Caller | null,
  request: unknown,
): Promise<unknown> {
  if (!caller) throw new Refusal('signed-out');
  return (await perform(server, areas, caller, parse(envelope, request))) ?? null;
}
