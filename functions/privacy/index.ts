import type { Area } from '../core/area';
import { deleteAccount, restoreAccount } from './departure';
import { eraseDueAccounts } from './erase';
import { exportData } from './export-data';
import { hidePostsWhileLeaving } from './hide-posts';

export const privacy: Area = {
  actions: { deleteAccount, exportData },
  transactions: { restoreAccount },
  triggers: { users: hidePostsWhileLeaving },
  sweeps: { hourly: eraseDueAccounts },
};
