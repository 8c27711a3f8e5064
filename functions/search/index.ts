import type { Area } from '../core/area';
import { listSpots } from './list-spots';
import { searchSpots } from './search-spots';
import { keepNamesCurrent } from './spot-names';

export const search: Area = { actions: { listSpots, searchSpots }, triggers: { spots: keepNamesCurrent } };
