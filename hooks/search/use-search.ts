import { keepPreviousData } from '@tanstack/react-query';
import type { ActionInput, ActionResult } from '@/domain/actions';
import { type Point, rounded } from '@/domain/geo/point';
import { asPin } from '@/domain/map/pin';
import type { Place } from '@/domain/places/place';
import type { ListedSpot } from '@/domain/search/contract';
import type { Found } from '@/domain/search/recent';
import { matchSpots } from '@/domain/search/spot-names';
import { CATEGORIES } from '@/domain/spots/spot';
import { fold } from '@/domain/text';
import type { Loaded } from '../data/loaded';
import { actionKey, useCaller } from '../data/use-action';
import { useFetched } from '../data/use-fetched';
import { useNearby } from '../map/use-nearby';
import { useDebounced } from '../use-debounced';

/** About a kilometre: enough to rank by, and no more than the server needs to know. */
const NEAR_DECIMALS = 2;
const PLACES_ABOVE_SPOTS = 3;

export interface Search {
  spots: ListedSpot[];
  places: Place[];
  best: Found | undefined;
  credits: string[];
  /** Whether a place is more likely meant than a spot. */
  placesFirst: boolean;
  /** What is shown is still the answer to an earlier query. */
  searching: boolean;
  error: Error | null;
  offline: boolean;
  retry(): void;
}

/** An answer with the query that it belongs to. The last one stays up until the next is in. */
function useAnswer<Name extends 'searchPlaces' | 'searchSpots'>(
  name: Name,
  input: ActionInput<Name> & { query: string },
): Loaded<ActionResult<Name> & { query: string }> {
  const call = useCaller();
  const { query } = input;
  return useFetched(actionKey(name, input), async () => ({ ...(await call(name, input)), query }), {
    enabled: query !== '',
    placeholderData: query ? keepPreviousData : undefined,
  });
}

/** Spots and places for what is being typed. Offline, the spots whose pins are on the device are still found. */
export function useSearch(typed: string, centre: Point | undefined): Search {
  const query = useDebounced(typed, 200);
  const input = { query, near: centre ? rounded(centre, NEAR_DECIMALS) : null };
  const placeSearch = useAnswer('searchPlaces', input);
  const spotSearch = useAnswer('searchSpots', input);
  const copies = useNearby(spotSearch.offline ? (centre ?? null) : null, CATEGORIES);

  const places = placeSearch.data?.places ?? [];
  const spots =
    spotSearch.data?.spots ??
    matchSpots(copies.data?.pins ?? [], query, centre).map((pin) => ({ ...pin, address: null, cover: null }));
  const fit = (found?: { name: string }): number =>
    found ? Number(fold(found.name).startsWith(fold(query))) + Number(fold(found.name) === fold(query)) : -1;
  const [place, spot] = [places[0], spots[0]];
  const placesFirst = fit(place) > fit(spot);

  return {
    spots,
    // Fewer, so that the spots below them are not pushed under the keyboard.
    places: placesFirst && spot ? places.slice(0, PLACES_ABOVE_SPOTS) : places,
    best: placesFirst ? place && { place } : spot && { spot: asPin(spot) },
    credits: placeSearch.data?.credits ?? [],
    placesFirst,
    searching:
      typed !== query || [placeSearch, spotSearch].some(({ data, error }) => !error && data?.query !== query),
    error: placeSearch.error ?? spotSearch.error,
    offline: placeSearch.offline || spotSearch.offline,
    retry() {
      placeSearch.retry();
      spotSearch.retry();
    },
  };
}
