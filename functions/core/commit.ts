import type { z } from 'zod/v3';
import type { User } from '@/domain/accounts/user';
import type { Access, Contract } from '@/domain/action';
import { type ActionName, ACTIONS } from '@/domain/actions';
import { spend } from '@/domain/quotas';
import { Refusal } from '@/domain/refusal';
import { WEEK } from '@/domain/time';
import { admit, type Caller } from './access';
import type { Call } from './area';
import type { Server } from './server';
import { Work } from './work';

export type AnyInput = { requestId?: string };

/** Makes `Call.commit` for one request. */
export function commitFor(server: Server, caller: Caller, name: ActionName, input: AnyInput): Call['commit'] {
  const contract: Contract<Access, z.ZodTypeAny, unknown> = ACTIONS[name];
  const { userId } = caller;
  const { db, now } = server;
  const receiptRef = input.requestId
    ? db.receipts.doc(`${userId}_${name}_${input.requestId.toLowerCase()}`)
    : null;

  return <Result>(steps: (work: Work, user: User) => Promise<Result>) =>
    Work.run(server, async (work) => {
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
