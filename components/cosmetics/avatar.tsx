import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { tint } from '@/constants/theme';
import { useTheme } from '@/contexts/theme';
import type { Appearance } from '@/domain/accounts/user';
import { Text } from '../ui/text';

interface Props {
  person: Appearance;
  size: number;
  /** Lets rare frames move. Leave it off in lists. */
  animated?: boolean;
}

export function Avatar({ person, size }: Props): ReactNode {
  const { colors } = useTheme();
  return (
    <View
      aria-hidden
      style={[
        styles.face,
        { width: size, height: size, borderRadius: size / 2, backgroundColor: tint(colors.primary, 0.15) },
      ]}
    >
      <Text
        variant="strong"
        color="primary"
        allowFontScaling={false}
        style={{ fontSize: size * 0.42, lineHeight: size * 0.6 }}
      >
        {Array.from(person.displayName)[0]?.toUpperCase()}
      </Text>
      {person.avatarUrl ? (
        <Image alt="" source={person.avatarUrl} recyclingKey={person.id} style={StyleSheet.absoluteFill} />
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  face: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
});
