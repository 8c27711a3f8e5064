import { openURL } from 'expo-linking';
import { useState } from 'react';
import { Platform } from 'react-native';
import type { Point } from '@/domain/geo/point';
import { compassText, type Directions, directionsFor, walkText } from '@/domain/places/directions';
import { formatDistance } from '@/services/locale';
import { useActionResult } from '../data/use-action';
import { showToast } from '../feedback/toast';
import { usePosition } from '../location/use-position';

/** Nearer than this, a bearing is GPS noise. */
const ARRIVED_M = 15;

function summaryOf({ way }: Directions): string | null {
  if (!way) return null;
  if (way.distanceM <= ARRIVED_M) return "You're here";
  const heading = `${formatDistance(way.distanceM)} ${compassText(way.bearing)}`;
  return way.walkMinutes === null ? heading : `${heading} · ${walkText(way.walkMinutes)}`;
}

/** The way to a spot. The server is asked once; until it answers, offline and on the move, the device works it out. */
export function useDirections({ lat, lng }: Point): { summary: string | null; open(): void } {
  const fix = usePosition((position) => position.fix);
  const [start] = useState(fix);
  const request = { to: { lat, lng }, app: Platform.OS === 'ios' ? 'apple' : 'google' } as const;
  const { data } = useActionResult('getDirections', {
    ...request,
    from: start && { lat: start.lat, lng: start.lng },
  });
  const directions = data && fix === start ? data : directionsFor({ ...request, from: fix });
  return {
    summary: summaryOf(directions),
    open: () =>
      void openURL(directions.url).catch(() =>
        showToast({ tone: 'failure', title: 'No app on this device can show directions.' }),
      ),
  };
}
