import type { MapStyleElement } from 'react-native-maps';
import { MAP_COLORS } from '@/constants/map-colors';
import type { Scheme } from '@/constants/theme';

function styleFor(scheme: Scheme): MapStyleElement[] {
  const { land, green, water, road, roadEdge, label } = MAP_COLORS[scheme];
  const paint = (featureType: string, elementType: string, color: string): MapStyleElement => ({
    featureType,
    elementType,
    stylers: [{ color }],
  });
  return [
    paint('all', 'geometry', land),
    paint('all', 'labels.text.fill', label),
    paint('all', 'labels.text.stroke', land),
    paint('landscape.man_made', 'geometry.stroke', scheme === 'dark' ? road : roadEdge),
    paint('poi.park', 'geometry', green),
    paint('water', 'geometry', water),
    paint('road', 'geometry.fill', road),
    paint('road', 'geometry.stroke', roadEdge),
    { elementType: 'labels.icon', stylers: [{ visibility: 'off' }] },
    { featureType: 'poi.business', stylers: [{ visibility: 'off' }] },
  ];
}

export const GOOGLE_STYLES: Record<Scheme, MapStyleElement[]> = {
  light: styleFor('light'),
  dark: styleFor('dark'),
};
