import type { CheckIn } from '@/domain/check-ins/check-in';
import { asSeenBy, type Viewer } from '@/domain/feed/audience';
import { circleOf } from '../accounts/people';
import { read } from '../core/reads';
import type { Server } from '../core/server';

/** The viewer with their circle, or null if the author is blocked either way, leaving or gone. */
export async function viewerOf(server: Server, viewerId: string, authorId: string): Promise<Viewer | null> {
  const [circle, author] = await Promise.all([
    circleOf(server, viewerId),
    read(server.db.profiles.doc(authorId)),
  ]);
  return author && !circle.hiddenIds.includes(authorId) ? { ...circle, id: viewerId } : null;
}

export async function seenBy(server: Server, viewerId: string, checkIn: CheckIn): Promise<CheckIn | null> {
  const viewer = await viewerOf(server, viewerId, checkIn.userId);
  return viewer && asSeenBy(checkIn, viewer);
}

export async function canSeeCheckIn(server: Server, viewerId: string, checkIn: CheckIn): Promise<boolean> {
  return (await seenBy(server, viewerId, checkIn)) !== null;
}
