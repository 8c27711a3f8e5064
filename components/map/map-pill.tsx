import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { ColorName } from '@/constants/theme';
import { FLOATING, RADIUS, SPACE } from '@/constants/tokens';
import { useTheme } from '@/contexts/theme';
import { Icon, type IconName } from '../ui/icon';
import { Column, Row } from '../ui/layout';
import { Text } from '../ui/text';
import { Touchable } from '../ui/touchable';

interface Props {
  icon: IconName;
  iconColor?: ColorName;
  title: string;
  detail?: string;
  /** Solid red. */
  alarming?: boolean;
  onPress(): void;
}

/** A few words that float on the map. */
export function MapPill({ icon, iconColor = 'muted', title, detail, alarming, onPress }: Props): ReactNode {
  const { colors } = useTheme();
  const ink = alarming ? 'onPrimary' : 'text';
  const ground = alarming
    ? { backgroundColor: colors.danger, borderColor: colors.danger }
    : { backgroundColor: colors.card, borderColor: colors.border };
  return (
    <Touchable onPress={onPress} style={styles.shrink}>
      <Row gap={6} style={[styles.pill, FLOATING, ground]}>
        <Icon name={icon} size={detail ? 20 : 15} color={alarming ? ink : iconColor} />
        <Column gap={0} style={styles.shrink}>
          <Text variant="caption" color={ink} maxFontSizeMultiplier={1.4}>
            {title}
          </Text>
          {detail ? (
            <Text variant="small" color={ink} numberOfLines={1} maxFontSizeMultiplier={1.4}>
              {detail}
            </Text>
          ) : null}
        </Column>
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  shrink: { flexShrink: 1 },
  pill: {
    borderWidth: 1,
    borderRadius: RADIUS.hero,
    paddingLeft: 10,
    paddingRight: SPACE.gap,
    paddingVertical: 6,
    marginVertical: SPACE.tight,
  },
});
