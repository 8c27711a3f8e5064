import type { Area } from '../core/area';
import { checkHandle, createProfile } from './create-profile';
import { editProfile } from './edit-profile';

export const accounts: Area = { actions: { checkHandle, createProfile }, transactions: { editProfile } };
