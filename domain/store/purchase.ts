import type { User } from '../accounts/user';
import { xpForRank } from '../rewards/ranks';
import { CHECK_IN_REWARD, NEW_SPOT_REWARD, type Reward } from '../rewards/rewards';
import { counted } from '../text';
import { SLOTS, type StoreItem } from './item';

type Purse = Pick<User, 'buds' | 'xp' | 'rank'>;
type Obstacle = 'item-retired' | 'rank-too-low' | 'insufficient-buds';
export type ItemState = 'equipped' | 'owned' | 'affordable' | Obstacle;

export interface GoalProgress {
  detail: string;
  /** From 0 to 1. */
  progress: number;
}

export function obstacleTo(item: StoreItem, buyer: Purse): Obstacle | null {
  if (!item.active) return 'item-retired';
  if (buyer.rank < item.minRank) return 'rank-too-low';
  return buyer.buds < item.priceBuds ? 'insufficient-buds' : null;
}

export function stateOf(item: StoreItem, member: User, ownedIds: readonly string[]): ItemState {
  if (member[SLOTS[item.type]] === item.id) return 'equipped';
  return ownedIds.includes(item.id) ? 'owned' : (obstacleTo(item, member) ?? 'affordable');
}

function budsToGo(item: StoreItem, buds: number): string {
  return counted(item.priceBuds - buds, 'more Bud');
}

function waysToEarn(amount: number, kind: keyof Reward): string {
  const checkIns = counted(Math.ceil(amount / CHECK_IN_REWARD[kind]), 'check-in');
  return `${checkIns} or ${counted(Math.ceil(amount / NEW_SPOT_REWARD[kind]), 'new spot')}`;
}

/** Each thing that a buyer lacks, and how to earn it. */
export function shortfalls(item: StoreItem, buyer: Purse): { missing: string; remedy: string }[] {
  const xp = xpForRank(item.minRank) - buyer.xp;
  const buds = item.priceBuds - buyer.buds;
  return [
    buyer.rank < item.minRank && {
      missing: `rank ${item.minRank}`,
      remedy: `The rank is ${counted(xp, 'XP', 'XP')} away: ${waysToEarn(xp, 'xp')}.`,
    },
    buds > 0 && {
      missing: budsToGo(item, buyer.buds),
      remedy: `Earn the Buds with ${waysToEarn(buds, 'buds')}.`,
    },
  ].filter((shortfall) => shortfall !== false);
}

/** How near a goal is. Whichever of Buds and rank is further off sets the progress. */
export function goalProgress(item: StoreItem, saver: Purse): GoalProgress {
  const share = (held: number, needed: number): number => (held >= needed ? 1 : held / needed);
  const progress = Math.min(share(saver.buds, item.priceBuds), share(saver.xp, xpForRank(item.minRank)));
  if (saver.buds < item.priceBuds)
    return { progress, detail: `${budsToGo(item, saver.buds)} for ${item.name}` };
  if (saver.rank < item.minRank) return { progress, detail: `${item.name} unlocks at rank ${item.minRank}` };
  return { progress, detail: `You have enough for ${item.name}` };
}

/** What an item's card says: "Equipped", "Owned", "50 Buds", "10 more Buds" or "Rank 3". */
export function stateText(item: StoreItem, state: ItemState, buds: number): string {
  return {
    equipped: 'Equipped',
    owned: 'Owned',
    affordable: counted(item.priceBuds, 'Bud'),
    'insufficient-buds': budsToGo(item, buds),
    'rank-too-low': `Rank ${item.minRank}`,
    'item-retired': 'No longer sold',
  }[state];
}
