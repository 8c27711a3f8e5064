import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { tint } from '@/constants/theme';
import { RADIUS, SPACE } from '@/constants/tokens';
import { useTheme } from '@/contexts/theme';
import type { PhotoSource } from '@/domain/photos/picked';
import { Icon, type IconName } from '../ui/icon';
import { Text } from '../ui/text';
import { Touchable } from '../ui/touchable';
import { THUMB } from './tray-thumb';

interface Props {
  /** As small as the thumbnails beside them. */
  compact?: boolean;
  disabled: boolean;
  onPick(source: PhotoSource): void;
}

const SOURCES: { source: PhotoSource; icon: IconName; title: string }[] = [
  { source: 'camera', icon: 'camera-outline', title: 'Take a photo' },
  { source: 'library', icon: 'images-outline', title: 'From library' },
];

export function TraySources({ compact, disabled, onPick }: Props): ReactNode {
  const { primary } = useTheme().colors;
  const look = { borderColor: tint(primary, 0.45), backgroundColor: tint(primary, 0.06) };
  return SOURCES.map(({ source, icon, title }) => (
    <Touchable
      key={source}
      label={title}
      disabled={disabled}
      onPress={() => onPick(source)}
      style={[styles.source, compact ? THUMB : styles.roomy, look]}
    >
      <Icon name={icon} size={compact ? 22 : 26} color="primary" />
      {!compact && (
        <Text variant="label" color="primary" centred>
          {title}
        </Text>
      )}
    </Touchable>
  ));
}

const styles = StyleSheet.create({
  source: { alignItems: 'center', borderWidth: 1.5, borderStyle: 'dashed' },
  roomy: { flex: 1, minHeight: 96, gap: 6, padding: SPACE.small, borderRadius: RADIUS.card },
});
