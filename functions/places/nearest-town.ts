import { distanceM, type Point } from '@/domain/geo/point';
import { type Entry, type Gazetteer, townsAround } from './gazetteer';

const FARTHEST_KM = 50;
const CANDIDATES = 12;

/** The town that a point is said to be near. A city reaches further out than the village beside it. */
export function nearestTown(gazetteers: Gazetteer[], point: Point): Entry | undefined {
  const remoteness = (town: Entry): number => distanceM(point, town) / 10 ** (town.weight / 4);
  return gazetteers
    .flatMap((gazetteer) => townsAround(gazetteer, point, CANDIDATES, FARTHEST_KM))
    .sort((a, b) => remoteness(a) - remoteness(b))[0];
}
