import { type ReactNode, useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, ClipPath, G, Path, Rect } from 'react-native-svg';
import { FLOATING, SPACE } from '@/constants/tokens';
import { useTheme } from '@/contexts/theme';
import { Button } from './button';
import { Icon, type IconName } from './icon';
import { Column } from './layout';
import { Text } from './text';

interface Props {
  /** Stands on the drawn hill, to say what is missing. */
  icon: IconName;
  title: string;
  body?: string;
  action?: { title: string; onPress(): void };
}

function Hillside({ icon }: Pick<Props, 'icon'>): ReactNode {
  const { colors } = useTheme();
  const clip = useId();
  return (
    <View aria-hidden>
      <Svg width={184} height={124} viewBox="0 0 184 124">
        <ClipPath id={clip}>
          <Rect width={184} height={124} rx={62} />
        </ClipPath>
        <G clipPath={`url(#${clip})`} fill={colors.primary}>
          <Rect width={184} height={124} opacity={0.1} />
          <Circle cx={140} cy={58} r={24} fill="#FDBA74" opacity={0.3} />
          <Circle cx={140} cy={58} r={14} fill="#FDBA74" />
          <Path d="M0 76c22-22 40-24 66-8s56 14 76 4 30-8 42-4v56H0z" opacity={0.25} />
          <Path d="M0 108c36-4 58-26 92-26s56 20 92 22v20H0z" opacity={0.5} />
          <Path d="m34 76-9 17h5l-7 12h22l-7-12h5zM152 82l-7 13h4l-5 9h16l-5-9h4z" opacity={0.8} />
          <Path
            d="M38 38q4-4 8 0 4-4 8 0M56 26q3-3 6 0 3-3 6 0"
            fill="none"
            stroke={colors.primary}
            strokeWidth={1.5}
            strokeLinecap="round"
            opacity={0.6}
          />
        </G>
      </Svg>
      <View style={[styles.sign, FLOATING, { backgroundColor: colors.card }]}>
        <Icon name={icon} size={26} color="primary" />
      </View>
    </View>
  );
}

export function EmptyState({ icon, title, body, action }: Props): ReactNode {
  return (
    <Column gap={SPACE.card} style={styles.state}>
      <Hillside icon={icon} />
      <Column gap={6} style={styles.words}>
        <Text role="heading" variant="heading" centred>
          {title}
        </Text>
        {body ? (
          <Text color="muted" centred>
            {body}
          </Text>
        ) : null}
      </Column>
      {action && <Button small kind="secondary" {...action} />}
    </Column>
  );
}

const styles = StyleSheet.create({
  state: { alignItems: 'center', paddingVertical: SPACE.wide },
  words: { maxWidth: 300, width: '100%' },
  sign: {
    position: 'absolute',
    left: 66,
    top: 40,
    width: 52,
    height: 52,
    borderRadius: 18,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
