import { useIsFocused, useNavigation } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SCRIM, SPACE, TOUCH } from '@/constants/tokens';
import { useTheme } from '@/contexts/theme';
import type { SpotDetail } from '@/domain/spots/contract';
import { shareSpot } from '@/hooks/spots/share-spot';
import { IconButton } from '../ui/icon-button';
import { Row } from '../ui/layout';
import { Text } from '../ui/text';
import { SpotMenu } from './spot-menu';

/** Below the status bar. */
export const TOP_BAR_HEIGHT = TOUCH.least + 2 * SPACE.gap;

interface Props {
  detail: SpotDetail;
  /** The photos have scrolled away, so the bar has a ground of its own and names the spot. */
  solid: boolean;
}

export function SpotTopBar({ detail, solid }: Props): ReactNode {
  const navigation = useNavigation();
  const focused = useIsFocused();
  const { colors } = useTheme();
  const { top } = useSafeAreaInsets();
  const kind = solid ? 'outlined' : 'onMedia';
  const ground = { backgroundColor: colors.background, borderColor: colors.border };
  return (
    <Row
      style={[styles.bar, { paddingTop: top + SPACE.gap }, solid ? [styles.solid, ground] : styles.floating]}
    >
      {!solid && <View style={[styles.statusShade, { height: top }]} />}
      {!solid && focused && <StatusBar style="light" />}
      <IconButton kind={kind} icon="chevron-back" label="Back" onPress={() => navigation.goBack()} />
      <View style={styles.name}>
        {solid && (
          <Text variant="heading" numberOfLines={1}>
            {detail.spot.name}
          </Text>
        )}
      </View>
      <IconButton kind={kind} icon="share-outline" label="Share" onPress={() => shareSpot(detail.spot)} />
      <SpotMenu kind={kind} detail={detail} />
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    paddingHorizontal: SPACE.gutter,
    paddingBottom: SPACE.gap,
  },
  floating: { pointerEvents: 'box-none' },
  solid: { borderBottomWidth: StyleSheet.hairlineWidth },
  statusShade: { position: 'absolute', top: 0, left: 0, right: 0, backgroundColor: SCRIM, opacity: 0.5 },
  name: { flex: 1, paddingLeft: SPACE.tight, pointerEvents: 'none' },
});
