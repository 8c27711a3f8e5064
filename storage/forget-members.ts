import type { MemberCache } from './member-cache';

const FORGOTTEN = 'forgotten';

/**
 * Drops every copy and every read in memory that mentions a newly hidden member. It remembers on the device
 * whom it has dealt with, so that a block which came while the app was closed is dealt with too.
 */
export async function forgetMembers(
  { queries, copies, essentials }: MemberCache,
  hiddenIds: string[],
): Promise<void> {
  const forgotten = (await essentials.getItem(FORGOTTEN))?.split(' ') ?? [];
  const added = hiddenIds.filter((id) => !forgotten.includes(id));
  if (added.length > 0) {
    const mention = new RegExp(`\\b(${added.join('|')})\\b`);
    // Copies go first: a read that is reset would paint from its copy again.
    const stale = (await copies.entries()).filter((entry) => mention.test(entry.join(' ')));
    await Promise.all(stale.map(([key]) => copies.removeItem(key)));
    void queries.resetQueries({
      // A first reply that is still on its way may date from before the block.
      predicate: ({ queryHash, state }) =>
        (state.fetchStatus === 'fetching' && state.data === undefined) ||
        mention.test(queryHash + JSON.stringify(state.data)),
    });
  }
  await essentials.setItem(FORGOTTEN, hiddenIds.join(' '));
}
