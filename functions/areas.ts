import type { CallableName } from '@/domain/actions';
import { accounts } from './accounts';
import { achievements } from './achievements';
import { checkIns } from './check-ins';
import type { Area } from './core/area';
import { feed } from './feed';
import { friends } from './friends';
import { leaderboard } from './leaderboard';
import { map } from './map';
import { moderation } from './moderation';
import { notifications } from './notifications';
import { photos } from './photos';
import { places } from './places';
import { privacy } from './privacy';
import { search } from './search';
import { spots } from './spots';
import { store } from './store';
import { zones } from './zones';

/** The areas behind each callable. */
export const AREAS: Record<CallableName, Area[]> = {
  api: [
    accounts,
    achievements,
    checkIns,
    feed,
    friends,
    leaderboard,
    map,
    moderation,
    notifications,
    photos,
    privacy,
    search,
    spots,
    store,
    zones,
  ],
  places: [places],
};
