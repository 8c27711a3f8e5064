import type { ReactNode } from 'react';
import { View } from 'react-native';
import { tint } from '@/constants/theme';
import { useTheme } from '@/contexts/theme';
import type { Appearance } from '@/domain/accounts/user';

interface Props {
  person: Appearance;
  height: number;
  /** Lets rare banners move. Leave it off in lists. */
  animated?: boolean;
}

export function Banner({ height }: Props): ReactNode {
  return <View style={{ height, backgroundColor: tint(useTheme().colors.primary, 0.15) }} />;
}
