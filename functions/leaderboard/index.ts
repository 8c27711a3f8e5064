import type { Area } from '../core/area';
import { publishStandings } from './publish';
import { keepRowsCurrent } from './rows';

export const leaderboard: Area = {
  triggers: { users: keepRowsCurrent },
  sweeps: { hourly: publishStandings },
};
