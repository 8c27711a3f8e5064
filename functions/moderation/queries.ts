import { FieldPath, type OrderByDirection, type Query } from 'firebase-admin/firestore';
import type { Bookmark } from '@/domain/moderation/contract';
import type { Page } from '@/domain/page';
import { find } from '../core/reads';

interface Paging<Field> {
  by: Field;
  direction: OrderByDirection;
  size: number;
  cursor?: Bookmark | null;
}

/** One page of a query that is sorted by a number, which many rows may share. */
export async function readPage<Field extends string, Row extends { id: string } & Record<Field, number>>(
  query: Query<Row>,
  { by, direction, size, cursor }: Paging<Field>,
): Promise<Page<Row, Bookmark>> {
  const sorted = query.orderBy(by, direction).orderBy(FieldPath.documentId(), direction).limit(size);
  const items = await find(cursor ? sorted.startAfter(...cursor) : sorted);
  const last = items[size - 1];
  return { items, next: last ? [last[by], last.id] : null };
}

export async function countOf<Row>(query: Query<Row>): Promise<number> {
  return (await query.count().get()).data().count;
}
