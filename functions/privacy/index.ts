import type { Area } from '../core/area';
import { deleteAccount, restoreAccount } from './departure';
import { hidePostsWhileLeaving } from './hide-posts';

export const privacy: Area = {
  actions: { deleteAccount, restoreAccount },
  triggers: { users: hidePostsWhileLeaving },
};
