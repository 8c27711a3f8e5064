import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { RADIUS, SCRIM } from '@/constants/tokens';
import { useTheme } from '@/contexts/theme';
import type { TrayPhoto } from '@/hooks/photos/tray-photo';
import { Icon } from '../ui/icon';
import { Text } from '../ui/text';
import { Touchable } from '../ui/touchable';

interface Props {
  photo: TrayPhoto;
  place: number;
  chosen: boolean;
  onPress(): void;
}

export const THUMB = { width: 49, height: 49, borderRadius: RADIUS.input } as const;

export function TrayThumb({ photo, place, chosen, onPress }: Props): ReactNode {
  const { colors } = useTheme();
  const { status, progress, previewUri, caption, fileName } = photo;
  return (
    <Touchable
      role="radio"
      aria-checked={chosen}
      label={`Photo ${place + 1}: ${caption || fileName}, ${status}`}
      onPress={onPress}
      style={[THUMB, chosen && [styles.ring, { borderColor: colors.primary }]]}
    >
      <View style={[styles.picture, chosen && styles.ringed, { backgroundColor: colors.fill }]}>
        <Image source={previewUri} accessibilityLabel="" cachePolicy="none" style={StyleSheet.absoluteFill} />
        {status !== 'uploaded' && (
          <View style={[StyleSheet.absoluteFill, styles.veil]}>
            {status === 'preparing' && <ActivityIndicator aria-hidden color={colors.onMedia} />}
            {status === 'failed' && <Icon name="alert-circle" size={22} color="onMedia" />}
            {status === 'uploading' && (
              <Text variant="caption" color="onMedia" allowFontScaling={false}>
                {`${Math.round(progress * 100)}%`}
              </Text>
            )}
          </View>
        )}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  ring: { borderWidth: 2, padding: 2 },
  picture: { flex: 1, borderRadius: RADIUS.input, overflow: 'hidden' },
  ringed: { borderRadius: RADIUS.input - 4 },
  veil: { alignItems: 'center', justifyContent: 'center', backgroundColor: SCRIM },
});
