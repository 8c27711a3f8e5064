import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { FLOATING, RADIUS, SPACE } from '@/constants/tokens';
import { useTheme } from '@/contexts/theme';
import type { MapSheetState } from '@/hooks/map/use-map-sheet';
import { Button } from '../ui/button';
import { IconButton } from '../ui/icon-button';
import { Column, Row } from '../ui/layout';

interface Props extends Pick<MapSheetState, 'locating' | 'findMe'> {
  onAddSpot(): void;
  /** A pill about what the map is not showing. */
  children: ReactNode;
}

/** The buttons at the map's foot, within reach of a thumb and clear of the map maker's logo. */
export function MapActions({ locating, findMe, onAddSpot, children }: Props): ReactNode {
  const { colors } = useTheme();
  return (
    <Column style={styles.foot}>
      <Row style={styles.upper}>
        <Row grow style={styles.seeThrough}>
          {children}
        </Row>
        <IconButton
          kind="floating"
          icon="locate"
          color="primary"
          label="Centre the map on me"
          disabled={locating === 'centre'}
          onPress={() => findMe('centre')}
        />
      </Row>
      <Row style={styles.buttons}>
        <Button
          kind="quiet"
          icon="add"
          title="Add spot"
          onPress={onAddSpot}
          style={[
            styles.button,
            styles.outlined,
            { backgroundColor: colors.card, borderColor: colors.border },
          ]}
        />
        <Button
          icon="navigate"
          title="Near me"
          busy={locating === 'nearMe'}
          onPress={() => findMe('nearMe')}
          style={styles.button}
        />
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  foot: {
    position: 'absolute',
    left: SPACE.gutter,
    right: SPACE.gutter,
    bottom: SPACE.wide,
    pointerEvents: 'box-none',
  },
  upper: { alignItems: 'flex-end', pointerEvents: 'box-none' },
  seeThrough: { pointerEvents: 'box-none' },
  buttons: { justifyContent: 'space-between', pointerEvents: 'box-none' },
  button: {
    ...FLOATING,
    flexShrink: 1,
    borderRadius: RADIUS.pill,
    paddingLeft: SPACE.card,
    paddingRight: SPACE.gutter,
  },
  outlined: { borderWidth: 1 },
});
