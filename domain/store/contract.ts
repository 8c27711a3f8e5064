import { z } from 'zod/v3';
import { action } from '../action';
import { id } from '../fields';
import { ITEM_TYPES } from './item';

export const storeActions = {
  /** Returns the balance afterwards. Buying what one owns already charges nothing. */
  buyItem: action(
    'contributor',
    z.object({ itemId: id, expectedPrice: z.number().int().safe().min(0) }),
  ).returns<{
    buds: number;
  }>(),
  /** Null takes off the item of that type. */
  equipItem: action('contributor', z.object({ type: z.enum(ITEM_TYPES), itemId: id.nullable() })).returns(),
};

export const storeRefusals = {
  'insufficient-buds': "You don't have enough Buds for that.",
  'rank-too-low': "You haven't reached the rank for that yet.",
  'price-changed': 'The price has changed, so nothing was charged. Check it and try again.',
  'item-retired': 'That item is no longer sold.',
  'not-owned': "You don't own that item.",
};
