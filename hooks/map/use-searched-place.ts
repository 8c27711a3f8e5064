import { type RouteProp, useRoute } from '@react-navigation/native';
import type { TabRoutes } from '@/constants/routes';
import type { Viewport } from '@/contexts/map-view';
import { contains } from '@/domain/geo/bounds';
import type { Place } from '@/domain/places/place';
import { useRecentSearches } from '../search/use-recent-searches';

/** The search result that the map was sent to, while it is in view. */
export function useSearchedPlace(viewport: Viewport | null): Place | null {
  const { params } = useRoute<RouteProp<TabRoutes, 'Map'>>();
  const place = useRecentSearches().recent?.[0]?.place;
  const sentThere = place !== undefined && place.lat === params?.lat && place.lng === params.lng;
  return sentThere && viewport && contains(viewport.bounds, place) ? place : null;
}
