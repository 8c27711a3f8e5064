import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '@/contexts/theme';
import type { Appearance } from '@/domain/accounts/user';
import { plainByDay, plainByNight } from './art/banners/plain';
import { BANNER_CANVAS } from './art/drawing';
import { Artwork } from './artwork';
import { BANNERS, bundled } from './bundled';

const PLAIN = { light: plainByDay, dark: plainByNight };

interface Props {
  person: Pick<Appearance, 'bannerItemId'>;
  height: number;
  /** Lets rare banners move. Leave it off in lists. */
  animated?: boolean;
}

/** Fills its parent's width. The scene keeps its shape, and is cropped around its subject, right of the middle. */
export function Banner({ person, height, animated }: Props): ReactNode {
  const { scheme } = useTheme();
  const aspectRatio = BANNER_CANVAS.width / BANNER_CANVAS.height;
  return (
    <View aria-hidden style={[styles.window, { height }]}>
      <Artwork
        drawing={bundled(BANNERS, person.bannerItemId) ?? PLAIN[scheme]}
        canvas={BANNER_CANVAS}
        animated={animated}
        style={[styles.scene, { aspectRatio, minHeight: height, minWidth: height * aspectRatio }]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  scene: { width: '100%', left: '68%', transform: [{ translateX: '-68%' }] },
  window: {
    alignSelf: 'stretch',
    justifyContent: 'center',
    overflow: 'hidden',
    pointerEvents: 'none',
  },
});
