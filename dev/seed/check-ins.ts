import { randomUUID } from 'node:crypto';
import type { ActionInput } from '@/domain/actions';
import { STRAINS } from '@/domain/strains/catalogue';
import { DAY, MINUTE } from '@/domain/time';
import { awardAchievements } from '@/functions/achievements/award';
import { read } from '@/functions/core/reads';
import { samplePhotoFiles } from './sample-folder';
import { type Stage, standingAt } from './stage';
import { uploadPhoto } from './upload-photo';

const SPAN = 24 * DAY;
const ROUNDS = 48;
const FAVOURITES = (['hybrid', 'indica', 'sativa'] as const).flatMap((type) =>
  STRAINS.filter((strain) => strain.type === type).slice(0, 6),
);
const NOTES = [
  'The sky did the whole show tonight.',
  'Had it all to ourselves.',
  'Long week. This helps.',
  'A heron landed right in front of us.',
  'Brought tea this time. Good call.',
  'Windy, but worth the walk.',
  'New favourite, no question.',
  'Quiet enough to hear the water.',
  'Stayed until the lamps came on.',
  'Walked the long way round to get here.',
  'Someone is practising the trumpet across the river.',
  'Finished my book here.',
  'Picked up some litter on the way out.',
  'Cold hands, great view.',
];

async function outing(
  { dice, spots, memberIds }: Stage,
  userId: string,
  recent: boolean,
): Promise<ActionInput<'checkIn'>> {
  const spot = dice.pick(dice.chance(0.55) ? spots.slice(0, 12) : spots);
  return {
    requestId: randomUUID(),
    spotId: spot.id,
    fix: standingAt(spot),
    form: dice.pick(['flower', 'flower', 'preRoll', 'preRoll', 'vape', 'edible']),
    visibility: dice.pick(['public', 'public', 'public', 'friends', 'friends', 'friends', 'private']),
    strainId: dice.chance(0.85) ? dice.pick(FAVOURITES).id : null,
    note: dice.chance(0.65) ? dice.pick(NOTES) : null,
    taggedUserIds: memberIds.filter(() => dice.chance(0.05)),
    photo: dice.chance(recent ? 0.55 : 0.1)
      ? await uploadPhoto(userId, dice.pick(await samplePhotoFiles(spot.category)))
      : null,
  };
}

/** The other triggers can wait, but an achievement takes its date from the moment that it is awarded. */
async function checkInAndEarn(stage: Stage, userId: string, input: ActionInput<'checkIn'>): Promise<void> {
  const [server] = await Promise.all([stage.server(), stage.act(userId, 'checkIn', input)]);
  const account = await read(server.db.users.doc(userId));
  await awardAchievements(server, { id: userId, before: account, after: account });
}

/** A few weeks of check-ins that end shortly before now. Members early in the list go out most. */
export async function seedCheckIns(stage: Stage): Promise<void> {
  const { dice, memberIds } = stage;
  for (let left = ROUNDS - 1; left >= 0; left--) {
    const out = dice.shuffled(memberIds.filter((_, index) => dice.chance(0.95 - index * 0.07)));
    const posts: Promise<unknown>[] = [];
    for (const [turn, userId] of out.entries()) {
      const input = await outing(stage, userId, left < 5);
      stage.now = stage.today - (left * SPAN) / ROUNDS - (out.length - turn) * 37 * MINUTE;
      posts.push(checkInAndEarn(stage, userId, input));
    }
    await Promise.all(posts);
  }
}
