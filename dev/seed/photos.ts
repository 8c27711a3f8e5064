import { randomUUID } from 'node:crypto';
import { DAY, HOUR } from '@/domain/time';
import { nth, times } from '../world/dice';
import { samplePhotoFiles } from './sample-folder';
import type { SeededSpot, Stage } from './stage';
import { uploadPhoto } from './upload-photo';

interface Post {
  photoIds: string[];
  userId: string;
}

/** How many members add photos to each of the spots nearest the start. */
const CONTRIBUTORS = [6, 5, 4, 3, 2, 2];
const PHOTOS_A_POST = 2;
/** Width over height, as phones frame them. */
const SHAPES = [3 / 4, 4 / 3, 1, 2 / 3, 16 / 9, 3 / 4, 3 / 2];
const CAPTIONS = [
  'Twenty minutes before sunset',
  'The view when you sit down',
  'Come up the small path on the left',
  'Out of the wind on this side',
  'Nobody here on a weekday',
  'Worth the walk',
  'Still dry after a night of rain',
  'Room for a blanket and three friends',
  'The light does this most evenings',
];

async function contribute(stage: Stage, spot: SeededSpot, userId: string, round: number): Promise<Post> {
  const { dice } = stage;
  const captions = times(PHOTOS_A_POST, (place) =>
    dice.chance(place === 0 ? 0.95 : 0.5)
      ? nth(CAPTIONS, stage.spots.indexOf(spot) * 4 + round * PHOTOS_A_POST + place)
      : null,
  );
  const files = await samplePhotoFiles(spot.category);
  const photos = await Promise.all(
    captions.map(async (caption, place) => {
      // Follows on from the three files that the spot was added with.
      const file = (stage.spots.indexOf(spot) * 5 + 3 + round * PHOTOS_A_POST + place) % files.length;
      return { ...(await uploadPhoto(userId, nth(files, file), nth(SHAPES, file))), caption };
    }),
  );
  const input = { requestId: randomUUID(), spotId: spot.id, photos };
  return { ...(await stage.act(userId, 'addPhotos', input)), userId };
}

/** Earlier posts have had longer to gather votes. */
async function vote(stage: Stage, { photoIds, userId }: Post, votes: number): Promise<void> {
  const voterIds = stage.dice.shuffled(stage.memberIds.filter((id) => id !== userId)).slice(0, votes);
  for (const voterId of voterIds)
    await stage.act(voterId, 'votePhoto', { photoId: nth(photoIds, 0), helpful: true });
}

export async function seedPhotos(stage: Stage): Promise<void> {
  const { db } = await stage.server();
  const resumeAt = stage.now;
  for (const [place, spot] of stage.spots.slice(0, CONTRIBUTORS.length).entries()) {
    const visits = await Promise.all(stage.memberIds.map((id) => db.visits(id).doc(spot.id).get()));
    const visitorIds = stage.memberIds
      .filter((_, index) => visits[index]?.exists)
      .slice(0, CONTRIBUTORS[place]);
    for (const [round, userId] of stage.dice.shuffled(visitorIds).entries()) {
      const left = visitorIds.length - round - 1;
      stage.now = resumeAt - left * 2 * DAY - place * 5 * HOUR;
      await vote(stage, await contribute(stage, spot, userId, round), left);
    }
  }
  stage.now = resumeAt;
}
