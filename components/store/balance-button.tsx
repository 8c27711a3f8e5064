import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { RADIUS, SPACE } from '@/constants/tokens';
import { useMember } from '@/contexts/member';
import { useTheme } from '@/contexts/theme';
import { counted } from '@/domain/text';
import { useCounted } from '@/hooks/store/use-counted';
import { BudsAmount } from '../ui/buds';
import { Touchable } from '../ui/touchable';

export function BalanceButton(): ReactNode {
  const { buds } = useMember().me;
  const { colors } = useTheme();
  const navigation = useNavigation();
  return (
    <Touchable
      label={`Balance: ${counted(buds, 'Bud')}. See history`}
      onPress={() => navigation.navigate('BudsHistory')}
      style={[styles.pill, { backgroundColor: colors.card, borderColor: colors.border }]}
    >
      <BudsAmount amount={useCounted(buds)} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  pill: { borderWidth: 1, borderRadius: RADIUS.pill, paddingHorizontal: SPACE.gap },
});
