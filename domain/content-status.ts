export type ContentStatus = 'visible' | 'hidden' | 'removed';

/** Why an item is hidden. It returns when no cause is left. */
export type HiddenCause = 'reports' | 'moderator' | 'zone' | 'authorLeaving';

/** A spot, photo or check-in. */
export interface Hideable {
  status: ContentStatus;
  hiddenBy: HiddenCause[];
}

/** The fields to store after one cause is added or lifted. Removal is final. */
export function withCause(item: Hideable, cause: HiddenCause, applies: boolean): Hideable {
  const others = item.hiddenBy.filter((existing) => existing !== cause);
  const hiddenBy = applies ? [...others, cause] : others;
  if (item.status === 'removed') return { status: 'removed', hiddenBy };
  return { status: hiddenBy.length > 0 ? 'hidden' : 'visible', hiddenBy };
}
