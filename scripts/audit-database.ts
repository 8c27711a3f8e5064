import type { Query } from 'firebase-admin/firestore';
import type { Circle } from '@/domain/friends/circle';
import { rankFor } from '@/domain/rewards/ranks';
import { pagesOf } from '@/functions/core/reads';
import type { Server } from '@/functions/core/server';
import { friendshipsIn } from '@/functions/friends/friendships';
import { tilesFromSpots } from '@/functions/map/rebuild';
import type { Spot } from '@/domain/spots/spot';

type Report = (finding: string) => void;
type Check = (server: Server, report: Report) => Promise<void>;

async function walk<T>(query: Query<T>, visit: (data: T, id: string) => void): Promise<void> {
  for await (const page of pagesOf(query, 1000)) for (const doc of page) visit(doc.data(), doc.id);
}

/** Adds up a pair of numbers for each key. */
async function sumsOf<T>(
  query: Query<T>,
  terms: (data: T) => [key: string, number, number],
): Promise<Map<string, [number, number]>> {
  const sums = new Map<string, [number, number]>();
  await walk(query, (data) => {
    const [key, first, second] = terms(data);
    const [firstSum, secondSum] = sums.get(key) ?? [0, 0];
    sums.set(key, [firstSum + first, secondSum + second]);
  });
  return sums;
}

const balances: Check = async ({ db }, report) => {
  const ledgers = await sumsOf(db.ledger, (entry) => [entry.userId, entry.deltaBuds, entry.deltaXp]);
  await walk(db.users, (user, id) => {
    const [buds, xp] = ledgers.get(id) ?? [0, 0];
    if (user.buds !== buds || user.xp !== xp || buds < 0 || user.rank !== rankFor(xp)) {
      report(
        `balance: users/${id} has ${user.buds} Buds, ${user.xp} XP and rank ${user.rank}; its ledger sums to ${buds} Buds and ${xp} XP`,
      );
    }
  });
};

const averages: Check = async ({ db }, report) => {
  const ratings = await sumsOf(db.ratings, (rating) => [rating.spotId, rating.stars, 1]);
  await walk(db.spots, ({ ratingAvg, ratingCount }, id) => {
    const [stars, count] = ratings.get(id) ?? [0, 0];
    if (ratingCount !== count || Math.abs(ratingAvg - (count && stars / count)) > 1e-9) {
      report(
        `average: spots/${id} says ${ratingAvg} from ${ratingCount}; its ${count} ratings hold ${stars} stars`,
      );
    }
  });
};

const tiles: Check = async ({ db }, report) => {
  const spots: Spot[] = [];
  await walk(db.spots, (spot) => spots.push(spot));
  const wanted = tilesFromSpots(spots);
  await walk(db.mapTiles, ({ packed }, id) => {
    if (wanted.get(id)?.packed !== packed) report(`tile: mapTiles/${id} does not match its spots`);
    wanted.delete(id);
  });
  for (const id of wanted.keys()) report(`tile: mapTiles/${id} is missing`);
};

const circles: Check = async (server, report) => {
  const tie = (owner: string, list: keyof Circle, other: string): string =>
    `${other} in ${list} of circles/${owner}`;
  const wanted = new Set<string>();
  await walk(friendshipsIn(server), ({ status, requesterId, addresseeId }) => {
    if (status !== 'accepted' && status !== 'blocked') return;
    const list = status === 'accepted' ? 'friendIds' : 'hiddenIds';
    wanted.add(tie(requesterId, list, addresseeId)).add(tie(addresseeId, list, requesterId));
  });
  await walk(server.db.circles, (circle, id) => {
    const ties = (['friendIds', 'hiddenIds'] as const).flatMap((list) =>
      circle[list].map((other) => tie(id, list, other)),
    );
    for (const each of ties) if (!wanted.delete(each)) report(`circle: no friendship puts ${each}`);
  });
  for (const each of wanted) report(`circle: a friendship calls for ${each}`);
};

/** Where what is derived disagrees with what it is derived from. It only reads. */
export async function auditDatabase(server: Server): Promise<string[]> {
  const findings: string[] = [];
  for (const check of [balances, averages, tiles, circles])
    await check(server, (finding) => findings.push(finding));
  return findings;
}
