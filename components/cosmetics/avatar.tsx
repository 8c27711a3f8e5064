import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '@/contexts/theme';
import type { Appearance } from '@/domain/accounts/user';
import { useMediaUri } from '@/hooks/photos/use-media-uri';
import { Text } from '../ui/text';
import { FRAME_CANVAS } from './art/drawing';
import { Artwork } from './artwork';
import { bundled, FRAMES } from './bundled';

/** Opaque, because an avatar can lie on a banner. */
const GROUND = { light: '#E9DFF9', dark: '#2A2342' };

interface Props {
  person: Appearance;
  /** A frame reaches a fifth of this beyond each side, and takes no room. */
  size: number;
  /** Lets rare frames move. Leave it off in lists. */
  animated?: boolean;
}

export function Avatar({ person, size, animated }: Props): ReactNode {
  const { scheme } = useTheme();
  const uriOf = useMediaUri();
  const frame = bundled(FRAMES, person.frameItemId);
  return (
    <View aria-hidden style={{ width: size, height: size }}>
      <View style={[styles.face, { borderRadius: size / 2, backgroundColor: GROUND[scheme] }]}>
        <Text
          variant="strong"
          color="primary"
          allowFontScaling={false}
          style={{ fontSize: size * 0.42, lineHeight: size * 0.6 }}
        >
          {Array.from(person.displayName)[0]?.toUpperCase()}
        </Text>
        {person.avatarUrl ? (
          <Image
            alt=""
            source={uriOf(person.avatarUrl)}
            recyclingKey={person.id}
            style={StyleSheet.absoluteFill}
          />
        ) : null}
      </View>
      {frame && <Artwork drawing={frame} canvas={FRAME_CANVAS} animated={animated} style={styles.frame} />}
    </View>
  );
}

const styles = StyleSheet.create({
  face: { flex: 1, alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
  frame: {
    position: 'absolute',
    left: '-20%',
    top: '-20%',
    width: '140%',
    height: '140%',
    pointerEvents: 'none',
  },
});
