import type { Area } from '../core/area';
import { checkHandle, createProfile } from './create-profile';

export const accounts: Area = { actions: { checkHandle, createProfile } };
