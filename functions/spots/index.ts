import type { Area } from '../core/area';
import { finishAll } from '../core/background';
import { addSpot } from './add-spot';
import { deleteSpot, dropRatings } from './delete-spot';
import { editSpot } from './edit-spot';
import { getSpot } from './get-spot';
import { mySpots } from './my-spots';
import { keepRewardClock, payRewards } from './pay-rewards';
import { rateSpot } from './rate-spot';

export const spots: Area = {
  actions: { getSpot, mySpots },
  transactions: { addSpot, deleteSpot, editSpot, rateSpot },
  triggers: {
    spots: (server, change) => finishAll([keepRewardClock(server, change), dropRatings(server, change)]),
  },
  sweeps: { frequent: payRewards },
};
