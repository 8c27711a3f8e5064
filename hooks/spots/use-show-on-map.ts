import { useNavigation } from '@react-navigation/native';
import type { Pin } from '@/domain/map/pin';
import { ZOOMS } from '@/domain/map/zooms';

/** Returns a function that goes back to the Map tab, with a spot's sheet open. */
export function useShowOnMap(): (spot: Pick<Pin, 'id' | 'lat' | 'lng'>) => void {
  const navigation = useNavigation();
  return ({ id, lat, lng }) =>
    navigation.navigate(
      'Tabs',
      { screen: 'Map', params: { lat, lng, zoom: ZOOMS.spot, spotId: id } },
      { pop: true },
    );
}
