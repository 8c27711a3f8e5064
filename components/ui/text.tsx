import type { ReactNode } from 'react';
import { Text as NativeText, type TextProps } from 'react-native';
import type { ColorName } from '@/constants/theme';
import { type TextVariant, TYPE } from '@/constants/tokens';
import { useTheme } from '@/contexts/theme';

interface Props extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  centred?: boolean;
}

export function Text({ variant = 'body', color = 'text', centred, style, ...props }: Props): ReactNode {
  const { colors } = useTheme();
  return (
    <NativeText
      maxFontSizeMultiplier={variant === 'headline' ? 1.4 : 2}
      {...props}
      style={[TYPE[variant], { color: colors[color] }, centred && { textAlign: 'center' }, style]}
    />
  );
}
