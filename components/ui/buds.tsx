import type { ReactNode } from 'react';
import Svg, { Circle, Path } from 'react-native-svg';
import { SPACE, type TextVariant, TYPE } from '@/constants/tokens';
import { useTheme } from '@/contexts/theme';
import { counted, grouped } from '@/domain/text';
import { Row } from './layout';
import { Text } from './text';

/** A coin with a closed bud on it. */
export function BudsIcon({ size }: { size: number }): ReactNode {
  const { colors } = useTheme();
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 24 24">
      <Circle cx={12} cy={12} r={11.5} fill={colors.success} />
      <Path
        d="M12 4.5c2.7 2.5 3.3 5.4 0 8.7-3.3-3.3-2.7-6.2 0-8.7zM6 10.7c3.7.6 5.6 3.2 5.4 7.8C7.7 17.9 5.9 15.3 6 10.7zM18 10.7c.1 4.6-1.7 7.2-5.4 7.8-.2-4.6 1.7-7.2 5.4-7.8z"
        fill={colors.background}
      />
    </Svg>
  );
}

export function BudsAmount({
  amount,
  variant = 'strong',
}: {
  amount: number;
  variant?: TextVariant;
}): ReactNode {
  return (
    <Row accessible role="img" aria-label={counted(amount, 'Bud')} gap={SPACE.tight}>
      <BudsIcon size={TYPE[variant].fontSize + 2} />
      <Text variant={variant} color="success">
        {grouped(amount)}
      </Text>
    </Row>
  );
}
