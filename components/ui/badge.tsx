import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { type ColorName, tint } from '@/constants/theme';
import { RADIUS, SPACE } from '@/constants/tokens';
import { useTheme } from '@/contexts/theme';
import { Icon, type IconName } from './icon';
import { Row } from './layout';
import { Text } from './text';

interface Props {
  title: string;
  color?: ColorName;
  icon?: IconName;
}

/** A small label that is not pressable. The fill is faint enough for every colour to keep its contrast. */
export function Badge({ title, color = 'muted', icon }: Props): ReactNode {
  const { colors } = useTheme();
  return (
    <View style={[styles.ground, { backgroundColor: colors.card }]}>
      <Row
        gap={SPACE.tight}
        style={[
          styles.badge,
          { backgroundColor: tint(colors[color], 0.07), borderColor: tint(colors[color], 0.22) },
        ]}
      >
        {icon && <Icon name={icon} size={13} color={color} />}
        <Text variant="caption" color={color} numberOfLines={1} style={styles.title}>
          {title}
        </Text>
      </Row>
    </View>
  );
}

export function OfflineBadge(): ReactNode {
  return <Badge title="Offline" icon="cloud-offline" color="text" />;
}

const styles = StyleSheet.create({
  ground: { borderRadius: RADIUS.pill, flexShrink: 1, maxWidth: '100%' },
  badge: { borderRadius: RADIUS.pill, borderWidth: 1, paddingHorizontal: 9, paddingVertical: 3 },
  title: { flexShrink: 1 },
});
