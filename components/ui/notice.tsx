import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { type ColorName, tint } from '@/constants/theme';
import { RADIUS, SPACE } from '@/constants/tokens';
import { useTheme } from '@/contexts/theme';
import { messageOf } from '@/domain/refusal';
import { Button } from './button';
import { Icon, type IconName } from './icon';
import { Column, Row } from './layout';
import { Text } from './text';

const TONES = {
  info: { color: 'primary', icon: 'information-circle' },
  success: { color: 'success', icon: 'checkmark-circle' },
  warning: { color: 'gold', icon: 'warning' },
  danger: { color: 'danger', icon: 'alert-circle' },
} satisfies Record<string, { color: ColorName; icon: IconName }>;

interface Props {
  tone?: keyof typeof TONES;
  icon?: IconName;
  title: string;
  body?: string;
  action?: { title: string; onPress(): void };
}

/** A banner. It is opaque, so it can lie on the map too. */
export function Notice({ tone = 'info', icon, title, body, action }: Props): ReactNode {
  const { colors } = useTheme();
  const { color } = TONES[tone];
  return (
    <View
      role={tone === 'danger' ? 'alert' : undefined}
      style={[styles.ground, { backgroundColor: colors.background }]}
    >
      <Row gap={SPACE.gap} style={[styles.notice, { backgroundColor: tint(colors[color], 0.12) }]}>
        <Icon name={icon ?? TONES[tone].icon} color={color} size={22} />
        <Column grow gap={2}>
          <Text variant="label">{title}</Text>
          {body ? <Text variant="small">{body}</Text> : null}
        </Column>
        {action && <Button small kind="quiet" {...action} style={styles.action} />}
      </Row>
    </View>
  );
}

/** Why something failed, in place. Nothing without an error. */
export function Failure({ error }: { error: unknown }): ReactNode {
  return error ? <Notice tone="danger" title={messageOf(error)} /> : null;
}

const styles = StyleSheet.create({
  ground: { borderRadius: RADIUS.card, overflow: 'hidden' },
  notice: { paddingVertical: SPACE.gap, paddingHorizontal: 14 },
  action: {
    marginVertical: -SPACE.small,
    marginRight: -SPACE.small,
    paddingHorizontal: SPACE.small,
    maxWidth: '42%',
  },
});
