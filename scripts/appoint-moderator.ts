import { parseArgs } from 'node:util';
import { handle } from '@/domain/accounts/fields';
import { isRefusal } from '@/domain/refusal';
import { holderOf } from '@/functions/moderation/members';
import { assignRole } from '@/functions/moderation/roles';
import { operatorServer } from './operator-server';
import { Complaint, runScript } from './run-script';

const USAGE = 'Usage: npm run moderator -- HANDLE [--revoke]';

runScript(async () => {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: { revoke: { type: 'boolean' }, help: { type: 'boolean' } },
  });
  if (values.help) return console.log(USAGE);
  if (positionals.length !== 1) throw new Complaint(USAGE);
  const typed = handle.safeParse(positionals[0]);
  if (!typed.success) throw new Complaint(`That is not a handle. ${typed.error.issues[0]?.message}`);

  const server = await operatorServer();
  const userId = await holderOf(server, typed.data).catch((error: unknown) => {
    if (!isRefusal(error, 'no-such-handle')) throw error;
    throw new Complaint(
      `Nobody has the handle @${typed.data}. They must sign up and set up a profile first.`,
    );
  });
  await assignRole(server, userId, values.revoke ? 'member' : 'moderator');
  console.log(`@${typed.data} is ${values.revoke ? 'no longer' : 'now'} a moderator.`);
});
