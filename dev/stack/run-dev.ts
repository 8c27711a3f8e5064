import { rm } from 'node:fs/promises';
import path from 'node:path';
import { setTimeout as pause } from 'node:timers/promises';
import { parseArgs } from 'node:util';
import { MINUTE } from '@/domain/time';
import { LOOPBACK } from '../ports';
import { emailOf, SAMPLE_MEMBERS, SAMPLE_PASSWORD } from '../seed/members';
import { PORT_OFFSET, PORTS, SAMPLE_DIR } from '../server/environment';
import type { InProcessBackend } from '../server/in-process';
import { startBackend } from './backend';
import { runStack } from './lifetime';
import { startMetro } from './metro';
import { requireFreePorts } from './prerequisites';

/** The emulator fires no schedules. */
async function keepSweeping(backend: InProcessBackend): Promise<never> {
  for (let minute = 0; ; minute++) {
    await backend.sweep(minute % 60 === 0 ? undefined : ['frequent']).catch(console.error);
    await pause(MINUTE);
  }
}

function printAccounts(): void {
  console.log(`\nSample accounts, all with the password ${SAMPLE_PASSWORD}`);
  for (const member of SAMPLE_MEMBERS) console.log(`  ${emailOf(member).padEnd(26)}${member.about ?? ''}`);
}

runStack(async () => {
  const flag = { type: 'boolean' } as const;
  const { values } = parseArgs({ options: { reset: flag, lan: flag, 'backend-only': flag } });
  const host = values.lan ? '0.0.0.0' : LOOPBACK;
  const folder = path.join('.local', 'data', `${path.basename(SAMPLE_DIR)}-${PORT_OFFSET}`);

  await requireFreePorts(host, values['backend-only'] ? [PORTS.firestore] : [PORTS.firestore, PORTS.app]);
  if (values.reset) await rm(folder, { recursive: true, force: true });
  const { backend, stopped } = await startBackend({ host, folder, keepData: true });
  console.log('Backend ready');
  printAccounts();

  const running: Promise<number>[] = [stopped, keepSweeping(backend)];
  if (!values['backend-only']) {
    console.log(`\nHighground is at http://localhost:${PORTS.app}\n`);
    running.push(startMetro({ lan: values.lan }).exited);
  }
  return Promise.race(running);
});
