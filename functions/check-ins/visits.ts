import type { User } from '@/domain/accounts/user';
import type { CheckIn } from '@/domain/check-ins/check-in';
import type { Work } from '../core/work';

/** Counts a check-in in, or out of, its author's totals. The last one at a spot leaves no trace of it. */
export async function countVisit(
  work: Work,
  { id, stats }: User,
  checkIn: CheckIn,
  change: 1 | -1,
): Promise<void> {
  const ref = work.db.visits(id).doc(checkIn.spotId);
  const { count: before, category } = (await work.read(ref)) ?? { count: 0, category: checkIn.spotCategory };
  const count = before + change;

  stats.checkIns += change;
  stats.visited[category] = (stats.visited[category] ?? 0) + Number(count > 0) - Number(before > 0);
  if (count > 0) work.set(ref, { count, category });
  else work.delete(ref);
}
