import type { Area } from '../core/area';
import { buyItem } from './buy-item';
import { equipItem } from './equip-item';

export const store: Area = { transactions: { buyItem, equipItem } };
