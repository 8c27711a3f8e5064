import type { Point } from '@/domain/geo/point';
import { useActionResult } from '../data/use-action';
import { useDebounced } from '../use-debounced';

interface AddressLookup {
  /** Null while looking, where the data has none, and when the look-up failed. */
  address: string | null;
  looking: boolean;
}

/** The address of a point that may be on the move. It is never the address of where the point was before. */
export function useAddress(point: Point | null): AddressLookup {
  const lat = useDebounced(point?.lat);
  const lng = useDebounced(point?.lng);
  const atRest = point !== null && point.lat === lat && point.lng === lng;
  const { data, error } = useActionResult(
    'reverseGeocode',
    { lat: lat ?? 0, lng: lng ?? 0 },
    { enabled: atRest, staleTime: Infinity },
  );
  if (!atRest) return { address: null, looking: point !== null };
  return { address: data?.address ?? null, looking: !data && !error };
}
