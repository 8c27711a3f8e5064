import type { Area } from '../core/area';
import { addSpot } from './add-spot';
import { getSpot } from './get-spot';
import { rateSpot } from './rate-spot';

export const spots: Area = { actions: { addSpot, getSpot, rateSpot } };
