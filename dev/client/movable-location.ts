import { distanceM, type Fix, offsetBy, type Point } from '@/domain/geo/point';
import { HOUR } from '@/domain/time';
import type { LocationSource } from '@/services/location';
import { fetchJson, FILE_SERVER } from './address';
import { advanceClock } from './dev-clock';
import { useDevState } from './dev-state';

const TRAVEL_KMH = 100;

async function current(): Promise<Fix> {
  const start = await fetchJson<Point>(`${FILE_SERVER}/start`);
  const { position, movedFrom } = useDevState.getState();
  // A position that was set in another sample town is left behind.
  const { lat, lng } = position && movedFrom && distanceM(movedFrom, start) === 0 ? position : start;
  return { lat, lng, accuracyM: 8, mocked: false };
}

/** The clock moves on by the journey's time, so that the server sees no jump. */
export async function travelTo({ lat, lng }: Point): Promise<void> {
  const position = { lat, lng };
  await advanceClock((distanceM(await current(), position) / 1000 / TRAVEL_KMH) * HOUR);
  useDevState.setState({
    position,
    movedFrom: await fetchJson<Point>(`${FILE_SERVER}/start`),
    picking: false,
    deviceLocation: false,
  });
}

export async function travelToSpot(spotId: string): Promise<void> {
  await travelTo(offsetBy(await fetchJson<Point>(`${FILE_SERVER}/spots/${spotId}`), -8, 6));
}

export const movableLocation: LocationSource = {
  access: async () => 'precise',
  ask: async () => 'precise',
  current,
  watch: async (onFix) =>
    useDevState.subscribe(({ position }, before) => {
      if (JSON.stringify(position) !== JSON.stringify(before.position)) void current().then(onFix);
    }),
};
