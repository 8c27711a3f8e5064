import { createFunctions } from '@/functions/create-functions';
import { devDeps } from '../server/deps';

export const { api, places, written, sweep } = createFunctions(devDeps());
