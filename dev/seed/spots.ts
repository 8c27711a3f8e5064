import { randomUUID } from 'node:crypto';
import { distanceM, offsetBy, type Point } from '@/domain/geo/point';
import { inRange } from '@/domain/geo/presence';
import { type Category, CATEGORY_NAMES, SPOT_NAME_LENGTH } from '@/domain/spots/spot';
import { HOUR } from '@/domain/time';
import { zoneAt, type ZoneShape } from '@/domain/zones/zone';
import { zonesAt } from '@/functions/zones/zones-at';
import { nth } from '../world/dice';
import { readSamplePoints, samplePhotoFiles } from './sample-folder';
import { type Stage, standingAt } from './stage';
import { uploadPhoto } from './upload-photo';

type Site = Point & { category: Category; name?: string };
type Place = Point & { kind: string; name?: string; street?: string };

const MOST_SPOTS = 150;
/** Real data has rows of benches, which would be one spot. */
const LEAST_GAP_M = 35;

const DESCRIPTIONS: Record<Category, string[]> = {
  park: [
    'Wide open grass with sun until late. Bring a blanket.',
    'Plenty of room to keep your distance, and shade under the old trees.',
    'Busy on Sundays, almost empty on weekday evenings. Bins by the gate.',
  ],
  bench: [
    'Faces west, so come for the sunset. Room for three.',
    'Set back from the path and out of the wind.',
    'A good backrest, a bin beside it and hardly anyone passing.',
  ],
  viewpoint: [
    'A short climb, and the whole town lies below you.',
    'Best just after sundown, when the lights come on. It gets windy.',
    'On a clear day you can count every spire.',
  ],
  quietCorner: [
    'Follow the narrow path until you only hear birds.',
    'Tucked in behind the trees and dry in light rain.',
    'Easy to miss, which is the point. Take your litter with you.',
  ],
  other: [
    'Sit at the end with your feet over the water.',
    'Warm stone in the evening. Slippery after rain.',
    'Boats drift past and nobody minds you.',
  ],
};

function nearest<T extends Point>(points: T[], to: Point): T | undefined {
  const score = ({ lat, lng }: Point): number =>
    (lat - to.lat) ** 2 + ((lng - to.lng) * Math.cos((lat * Math.PI) / 180)) ** 2;
  return points.reduce<T | undefined>(
    (best, point) => (best && score(best) <= score(point) ? best : point),
    undefined,
  );
}

/** Outside every zone, with a few spots in range, and as central as that allows. */
function chooseStart(sites: Site[], zones: ZoneShape[], centre: Point): Point {
  const options = sites.map((site) => offsetBy(site, -34, -26)).filter((point) => !zoneAt(zones, point));
  const reach = (point: Point): number => Math.min(4, sites.filter((site) => inRange(point, site)).length);
  return nth(
    options.sort((a, b) => reach(b) - reach(a) || distanceM(a, centre) - distanceM(b, centre)),
    0,
  );
}

export async function seedSpots(stage: Stage): Promise<void> {
  const { dice, memberIds } = stage;
  const [all, places] = await Promise.all([
    readSamplePoints<Site>('spots'),
    readSamplePoints<Place>('places'),
  ]);
  const zones = await zonesAt(await stage.server(), all);
  const town = places.find(({ kind }) => kind === 'city');
  const addresses = places.filter(({ street }) => street);

  const sites: Site[] = [];
  for (const site of all) {
    if (!zoneAt(zones, site) && sites.every((other) => distanceM(other, site) > LEAST_GAP_M))
      sites.push(site);
  }
  stage.start = chooseStart(sites, zones, town ?? nth(sites, 0));
  const chosen = sites
    .sort((a, b) => distanceM(a, stage.start) - distanceM(b, stage.start))
    .slice(0, MOST_SPOTS);

  async function add({ lat, lng, category, name }: Site, index: number): Promise<void> {
    const creatorId = nth(memberIds, index);
    const street = nearest(addresses, { lat, lng })?.street;
    const description = dice.pick(DESCRIPTIONS[category]);
    const files = await samplePhotoFiles(category);
    const picks = [0, 1, 2].slice(0, index < 24 ? 3 : 1).map((extra) => nth(files, index * 5 + extra));
    const { spotId } = await stage.act(creatorId, 'addSpot', {
      requestId: randomUUID(),
      lat,
      lng,
      fix: standingAt({ lat, lng }),
      category,
      description,
      name: (name ?? [CATEGORY_NAMES[category], street].filter(Boolean).join(' by ')).slice(
        0,
        SPOT_NAME_LENGTH.max,
      ),
      address: [street, town?.name].filter(Boolean).join(', '),
      photos: await Promise.all(picks.map((file) => uploadPhoto(creatorId, file))),
    });
    stage.spots[index] = { id: spotId, lat, lng, category, creatorId };
  }

  for (let first = 0; first < chosen.length; first += memberIds.length) {
    stage.now += 20 * HOUR;
    await Promise.all(
      chosen.slice(first, first + memberIds.length).map((site, turn) => add(site, first + turn)),
    );
  }
}

/** In one round no two members rate the same spot, so their transactions never wait for each other. */
export async function seedRatings(stage: Stage): Promise<void> {
  const { dice, memberIds, spots } = stage;
  for (let round = 0; round < spots.length; round++) {
    await Promise.all(
      memberIds.map((userId, turn) => {
        const index = (round + turn) % spots.length;
        const stars = Math.min(5, Math.round(3.4 + ((index * 7 + 4) % 5) * 0.32 + dice.between(-0.7, 0.9)));
        return (
          dice.chance(index < 24 ? 0.65 : 0.16) &&
          stage.act(userId, 'rateSpot', { spotId: nth(spots, index).id, stars })
        );
      }),
    );
  }
}
