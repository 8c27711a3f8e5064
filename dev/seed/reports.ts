import { randomUUID } from 'node:crypto';
import type { Reason, Target } from '@/domain/moderation/report';
import { MINUTE } from '@/domain/time';
import { find } from '@/functions/core/reads';
import { nth } from '../world/dice';
import { MODERATOR_ID, type Stage } from './stage';

type Complaint = [reason: Reason, comment?: string];

/** The members to start with, whose own pages should look untroubled. */
const SPARED = ['lena', MODERATOR_ID];
const ADVERT = 'Best prices in town, message me for delivery';

/** A small queue about spots far from the start, with one case already decided. */
export async function seedReports(stage: Stage): Promise<void> {
  const { db } = await stage.server();
  const cast = stage.memberIds.filter((id) => !SPARED.includes(id)).reverse();
  const [advertiser, neighbour, youngster] = [nth(cast, 0), nth(cast, 1), nth(cast, 2)];
  const farthest = [...stage.spots].reverse();
  const spotBy = (userId: string, skip = 0): Target => ({
    targetType: 'spot',
    targetId: nth(
      farthest.filter((spot) => spot.creatorId === userId),
      skip,
    ).id,
  });

  let turn = 0;
  async function report(target: Target, minutesAgo: number, ...complaints: Complaint[]): Promise<void> {
    for (const [index, [reason, comment]] of complaints.entries()) {
      stage.now = stage.today - (minutesAgo - index * 25) * MINUTE;
      await stage.act(nth(cast.slice(3), turn++), 'report', { ...target, reason, comment });
    }
  }

  const warned = spotBy(advertiser, 1);
  await report(warned, 9000, ['spam', 'The description was an advert for a shop.']);
  stage.now += 90 * MINUTE;
  await stage.act(MODERATOR_ID, 'decideCase', {
    ...warned,
    requestId: randomUUID(),
    verdict: 'warn',
    reason: "Advertising isn't allowed.",
  });

  await report(
    spotBy(neighbour),
    1500,
    ['illegalOrUnsafeLocation', 'This is private land. There is a sign on the gate now.'],
    ['illegalOrUnsafeLocation'],
  );

  const atSpot = await find(db.photos.where('spotId', '==', spotBy(advertiser).targetId));
  const photo = atSpot.find((each) => each.uploaderId === advertiser && !each.checkInId);
  if (photo) {
    await stage.act(advertiser, 'captionPhoto', { photoId: photo.id, caption: ADVERT });
    await report(
      { targetType: 'photo', targetId: photo.id },
      320,
      ['spam', 'Selling in the caption.'],
      ['inappropriatePhoto'],
      ['spam', 'The same account did this last week.'],
    );
  }

  await report({ targetType: 'user', targetId: youngster }, 45, [
    'underage',
    'They told me that they are 17.',
  ]);

  const posts = (await find(db.checkIns.where('userId', 'in', [advertiser, neighbour, youngster]))).filter(
    ({ visibility, note }) => visibility === 'public' && note,
  );
  const [post] = farthest.flatMap(({ id }) => posts.filter(({ spotId }) => spotId === id));
  if (post)
    await report({ targetType: 'checkIn', targetId: post.id }, 20, ['other', 'They left a fire burning.']);
}
