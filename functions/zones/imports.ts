import { createHash } from 'node:crypto';
import type { CollectionReference, Query } from 'firebase-admin/firestore';
import { Refusal } from '@/domain/refusal';
import { fold } from '@/domain/text';
import type { RestrictedZone, SpotEffect, ZoneImport } from '@/domain/zones/zone';
import type { Handler } from '../core/area';
import { collectionOf } from '../core/collections';
import { find } from '../core/reads';
import type { Server } from '../core/server';
import { Work } from '../core/work';
import { writeLog } from '../moderation/log';
import { countOf } from '../moderation/queries';
import { runSpotCheck } from './spot-checks';
import { NO_EFFECT, together } from './spots-under';
import { storeZones, zoneOf, ZONES_A_BATCH } from './store-zones';

export function zoneImports({ firestore }: Server): CollectionReference<ZoneImport> {
  return collectionOf(firestore, 'zoneImports');
}

export function idFrom(text: string): string {
  return createHash('sha256').update(text).digest('hex').slice(0, 20);
}

export function importIdOf(name: string): string {
  return idFrom(fold(name));
}

export function zonesOfImport({ db }: Server, importId: string): Query<RestrictedZone> {
  return db.restrictedZones.where('importId', '==', importId);
}

/** Sets an import's switch. `followSwitch` then takes its zones along. */
export async function flipSwitch(
  work: Work,
  { importId, active }: { importId: string; active: boolean },
  moderatorId: string | null,
): Promise<void> {
  const ref = zoneImports(work.server).doc(importId);
  const stored = await work.read(ref);
  if (!stored) throw new Refusal('not-found');
  if (stored.active === active) return;
  work.update(ref, { active, switching: true });
  writeLog(work, { action: active ? 'importOn' : 'importOff', moderatorId, label: stored.name });
}

async function switchBatch(work: Work, importId: string): Promise<string | null> {
  const ref = zoneImports(work.server).doc(importId);
  const stored = await work.read(ref);
  if (!stored?.switching) return null;
  const { active } = stored;
  const behind = await work.find(
    zonesOfImport(work.server, importId)
      .where('active', '==', !active)
      .orderBy('geohash')
      .limit(ZONES_A_BATCH),
  );
  if (behind.length < ZONES_A_BATCH) work.update(ref, { switching: false });
  return storeZones(
    work,
    behind.map(zoneOf).map((before) => ({ before, after: { ...before, active } })),
  );
}

export async function followSwitch(server: Server, importId: string): Promise<SpotEffect> {
  let effect = NO_EFFECT;
  for (;;) {
    const checkId = await Work.run(server, (work) => switchBatch(work, importId));
    if (!checkId) return effect;
    effect = together(effect, await runSpotCheck(server, checkId));
  }
}

export async function finishSwitches(server: Server): Promise<void> {
  for (const { id } of await find(zoneImports(server).where('switching', '==', true)))
    await followSwitch(server, id);
}

export const switchZoneImport: Handler<'switchZoneImport'> = async (call, input) => {
  await call.commit((work, moderator) => flipSwitch(work, input, moderator.id));
  return followSwitch(call, input.importId);
};

export const listZoneImports: Handler<'listZoneImports'> = async (call) => {
  const imports = await find(zoneImports(call).orderBy('importedAt', 'desc'));
  const counted = await Promise.all(
    imports.map(async (each) => ({ ...each, zoneCount: await countOf(zonesOfImport(call, each.id)) })),
  );
  return counted.filter(({ zoneCount }) => zoneCount > 0);
};
