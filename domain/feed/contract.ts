import { z } from 'zod/v3';
import { action } from '../action';
import type { CheckIn } from '../check-ins/check-in';
import { id } from '../fields';
import type { Page } from '../page';

const cursor = z.object({ createdAt: z.number().finite(), id });
const aCheckIn = z.object({ checkInId: id });

export const feedActions = {
  getPost: action('member', aCheckIn).returns<CheckIn>(),
  listPosts: action('member', z.object({ userId: id, after: cursor.nullish() })).returns<
    Page<CheckIn, z.output<typeof cursor>>
  >(),
  removeTag: action('member', aCheckIn).returns(),
};
