import type { Area } from '../core/area';
import { checkIn } from './check-in';
import { deleteCheckIn } from './delete-check-in';

export const checkIns: Area = { actions: { checkIn, deleteCheckIn } };
