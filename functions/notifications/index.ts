import type { Area } from '../core/area';
import { sendPush } from './send-push';

export const notifications: Area = { triggers: { notifications: sendPush } };
