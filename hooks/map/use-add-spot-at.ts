import { useNavigation } from '@react-navigation/native';
import type { Point } from '@/domain/geo/point';
import { Refusal } from '@/domain/refusal';
import { useIsOnline } from '../data/loaded';
import { showFailure } from '../feedback/toast';

/** Returns a function that opens Add spot with its pin at a point. Offline it says so, since nothing can be queued. */
export function useAddSpotAt(): (point: Point | null) => void {
  const navigation = useNavigation();
  const online = useIsOnline();
  return (point) => {
    if (online) navigation.navigate('AddSpot', point ? { lat: point.lat, lng: point.lng } : undefined);
    else showFailure(new Refusal('offline'));
  };
}
