import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { RADIUS, SPACE } from '@/constants/tokens';
import { useTheme } from '@/contexts/theme';
import { distanceM } from '@/domain/geo/point';
import { sizeOf } from '@/domain/zones/outline';
import { centreOf, SOURCE_NAMES, type Zone } from '@/domain/zones/zone';
import { usePosition } from '@/hooks/location/use-position';
import { formatDistance } from '@/services/locale';
import { Badge } from '../ui/badge';
import { Icon } from '../ui/icon';
import { Column, Row } from '../ui/layout';
import { Text } from '../ui/text';
import { Touchable } from '../ui/touchable';

const TILE = 56;
const SHAPE = 38;

function pathOf({ polygon, bounds }: Zone): string {
  const { widthM, heightM } = sizeOf(bounds);
  const centre = centreOf(bounds);
  const pointsAMetre = SHAPE / Math.max(widthM, heightM);
  const x = (lng: number): number =>
    TILE / 2 + ((lng - centre.lng) / (bounds.east - bounds.west)) * widthM * pointsAMetre;
  const y = (lat: number): number =>
    TILE / 2 - ((lat - centre.lat) / (bounds.north - bounds.south)) * heightM * pointsAMetre;
  return polygon.coordinates
    .map(
      (ring) =>
        `M${ring.map(([lng = 0, lat = 0]) => `${x(lng).toFixed(1)} ${y(lat).toFixed(1)}`).join('L')}Z`,
    )
    .join('');
}

export function ZoneRow({ zone }: { zone: Zone }): ReactNode {
  const navigation = useNavigation();
  const { colors } = useTheme();
  const { fix } = usePosition();
  const ink = zone.active ? colors.danger : colors.muted;
  const facts = [
    zone.importId ? 'Imported' : SOURCE_NAMES[zone.source],
    fix && `${formatDistance(distanceM(fix, centreOf(zone.bounds)))} away`,
  ];
  return (
    <Touchable onPress={() => navigation.navigate('ZoneEditor', { zoneId: zone.id })}>
      <Row gap={SPACE.gap}>
        <View aria-hidden style={[styles.tile, { backgroundColor: colors.fill }]}>
          <Svg width={TILE} height={TILE}>
            <Path
              d={pathOf(zone)}
              fill={ink}
              fillOpacity={0.2}
              fillRule="evenodd"
              stroke={ink}
              strokeWidth={1.5}
              strokeLinejoin="round"
            />
          </Svg>
        </View>
        <Column grow gap={0}>
          <Text variant="strong" numberOfLines={2}>
            {zone.name}
          </Text>
          <Text variant="small" color="muted">
            {facts.filter(Boolean).join(' · ')}
          </Text>
        </Column>
        {!zone.active && <Badge title="Off" />}
        <Icon name="chevron-forward" size={18} color="muted" />
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({ tile: { borderRadius: RADIUS.input } });
