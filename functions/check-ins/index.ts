import type { Area } from '../core/area';
import { checkIn } from './check-in';
import { deleteCheckIn } from './delete-check-in';
import { editCheckIn } from './edit-check-in';
import { forgetRemovedTags } from './removed-tags';

export const checkIns: Area = {
  transactions: { checkIn, deleteCheckIn, editCheckIn },
  triggers: { checkIns: forgetRemovedTags },
};
