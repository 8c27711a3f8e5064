import { getLocales } from 'expo-localization';
import { useEffect, useMemo, useState } from 'react';
import type { Camera } from '@/contexts/map-view';
import { ZOOMS } from '@/domain/map/zooms';
import { capitalOf } from '@/domain/places/capital';
import { usePosition } from '../location/use-position';
import { useRecentSearches } from '../search/use-recent-searches';

/** Long enough for most first fixes, so that the map does not open elsewhere and then jump. */
const FIX_WAIT_MS = 1500;

const CAPITAL = { ...capitalOf(getLocales()[0].regionCode), zoom: ZOOMS.city };

/** Where a map opens without a position: the last searched place, else the capital of the device's country. */
export function useFallbackPlace(): (Camera & { name: string }) | null {
  const { recent } = useRecentSearches();
  return recent ? (recent.find((found) => found.place)?.place ?? CAPITAL) : null;
}

/** Where a map opens. Null for the moment that it takes to know; it follows the position afterwards. */
export function useStartCamera(): Camera | null {
  const { access, fix, lost } = usePosition();
  const fallback = useFallbackPlace();
  const [waited, setWaited] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setWaited(true), FIX_WAIT_MS);
    return () => clearTimeout(timer);
  }, []);

  const hopeless = waited || lost || access === 'denied' || access === 'unasked';
  return useMemo(() => {
    if (fix) return { lat: fix.lat, lng: fix.lng, zoom: ZOOMS.walk };
    return hopeless && fallback ? { lat: fallback.lat, lng: fallback.lng, zoom: fallback.zoom } : null;
  }, [fix, hopeless, fallback]);
}
