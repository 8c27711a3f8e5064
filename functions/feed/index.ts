import type { Area } from '../core/area';
import { fanOut } from './fan-out';
import { followCircle } from './follow-circle';
import { getPost, listPosts } from './posts';
import { removeTag } from './tags';

export const feed: Area = {
  actions: { getPost, listPosts },
  transactions: { removeTag },
  triggers: { checkIns: fanOut, circles: followCircle },
};
