import { Children, Fragment, type ReactNode } from 'react';
import { StyleSheet, Switch, View } from 'react-native';
import { type ColorName, tint } from '@/constants/theme';
import { SPACE, TOUCH } from '@/constants/tokens';
import { useTheme } from '@/contexts/theme';
import { Icon, type IconName } from './icon';
import { Card, Column, Row } from './layout';
import { Text } from './text';
import { Touchable } from './touchable';

/** Rows in one rounded card, under an optional eyebrow. */
export function ListGroup({
  title,
  note,
  children,
}: {
  title?: string;
  note?: string;
  children: ReactNode;
}): ReactNode {
  const { colors } = useTheme();
  return (
    <Column gap={SPACE.small}>
      {title ? (
        <Text role="heading" variant="eyebrow" color="muted">
          {title}
        </Text>
      ) : null}
      <Card gap={0} style={styles.group}>
        {Children.toArray(children).map((child, index) => (
          <Fragment key={index}>
            {index > 0 && <View style={[styles.divider, { backgroundColor: colors.border }]} />}
            {child}
          </Fragment>
        ))}
      </Card>
      {note ? (
        <Text variant="small" color="muted">
          {note}
        </Text>
      ) : null}
    </Column>
  );
}

export function IconTile({ icon, color = 'primary' }: { icon: IconName; color?: ColorName }): ReactNode {
  return (
    <View style={[styles.icon, { backgroundColor: tint(useTheme().colors[color], 0.12) }]}>
      <Icon name={icon} size={18} color={color} />
    </View>
  );
}

interface RowProps {
  title: string;
  detail?: string;
  icon?: IconName;
  destructive?: boolean;
  /** Takes the chevron's place; null leaves it empty. */
  trailing?: ReactNode;
  onPress?(): void;
}

export function ListRow({ title, detail, icon, destructive, trailing, onPress }: RowProps): ReactNode {
  const content = (
    <Row gap={SPACE.gap} style={styles.row}>
      {icon && <IconTile icon={icon} color={destructive ? 'danger' : 'primary'} />}
      <Column grow gap={0}>
        <Text color={destructive ? 'danger' : 'text'}>{title}</Text>
        {detail ? (
          <Text variant="small" color="muted">
            {detail}
          </Text>
        ) : null}
      </Column>
      {trailing === undefined && onPress ? <Icon name="chevron-forward" size={18} color="muted" /> : trailing}
    </Row>
  );
  return onPress ? <Touchable onPress={onPress}>{content}</Touchable> : content;
}

interface SwitchRowProps extends Pick<RowProps, 'title' | 'detail' | 'icon'> {
  value: boolean;
  onChange(value: boolean): void;
}

export function SwitchRow({ value, onChange, ...row }: SwitchRowProps): ReactNode {
  const { colors } = useTheme();
  // Browsers colour the thumb of a switch that is on through a prop of their own.
  const thumb = { thumbColor: colors.onMedia, activeThumbColor: colors.onMedia };
  return (
    <ListRow
      {...row}
      trailing={
        <Switch
          aria-label={row.title}
          value={value}
          onValueChange={onChange}
          trackColor={{ true: colors.primary, false: tint(colors.muted, 0.5) }}
          {...thumb}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  group: { padding: 0, overflow: 'hidden' },
  divider: { height: StyleSheet.hairlineWidth, marginLeft: SPACE.card },
  row: { minHeight: TOUCH.large + 4, paddingHorizontal: SPACE.card, paddingVertical: 10 },
  icon: { width: 32, height: 32, borderRadius: 10, alignItems: 'center', justifyContent: 'center' },
});
