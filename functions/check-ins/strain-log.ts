import type { CheckIn } from '@/domain/check-ins/check-in';
import { strainNamed } from '@/domain/strains/catalogue';
import type { Millis } from '@/domain/time';
import type { Work } from '../core/work';

export async function logStrain(work: Work, { userId, strainName, createdAt }: CheckIn): Promise<void> {
  if (!strainName) return;
  const strain = strainNamed(strainName);
  const ref = work.db.strainLog(userId).doc(strain.id);
  const entry = (await work.read(ref)) ?? {
    ...strain,
    count: 0,
    firstTriedAt: createdAt,
    lastTriedAt: createdAt,
  };
  work.set(ref, {
    ...entry,
    count: entry.count + 1,
    firstTriedAt: Math.min(entry.firstTriedAt, createdAt),
    lastTriedAt: Math.max(entry.lastTriedAt, createdAt),
  });
}

export async function unlogStrain(work: Work, { id, userId, strainKey }: CheckIn): Promise<void> {
  if (!strainKey) return;
  const sameStrain = work.db.checkIns
    .where('userId', '==', userId)
    .where('strainKey', '==', strainKey)
    .where('status', 'in', ['visible', 'hidden']);
  const outermost = async (direction: 'asc' | 'desc'): Promise<Millis | undefined> =>
    (await work.find(sameStrain.orderBy('createdAt', direction).limit(2))).find((other) => other.id !== id)
      ?.createdAt;

  const ref = work.db.strainLog(userId).doc(strainKey);
  const [entry, firstTriedAt, lastTriedAt] = await Promise.all([
    work.read(ref),
    outermost('asc'),
    outermost('desc'),
  ]);
  if (!entry || firstTriedAt === undefined || lastTriedAt === undefined) work.delete(ref);
  else work.set(ref, { ...entry, count: entry.count - 1, firstTriedAt, lastTriedAt });
}

/** Moves an edited check-in to its new strain. A new spelling of the same one renames the entry. */
export async function relogStrain(work: Work, before: CheckIn, after: CheckIn): Promise<void> {
  if (before.strainKey !== after.strainKey) {
    await Promise.all([unlogStrain(work, before), logStrain(work, after)]);
  } else if (after.strainKey && after.strainName && after.strainName !== before.strainName) {
    work.update(work.db.strainLog(after.userId).doc(after.strainKey), { name: after.strainName });
  }
}
