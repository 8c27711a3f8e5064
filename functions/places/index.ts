import { directionsFor } from '@/domain/places/directions';
import type { Area } from '../core/area';

export const places: Area = { actions: { getDirections: async (_call, input) => directionsFor(input) } };
