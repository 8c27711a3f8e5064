import {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
  BottomSheetModal,
  BottomSheetScrollView,
  BottomSheetTextInput,
} from '@gorhom/bottom-sheet';
import { type ReactNode, useEffect, useEffectEvent, useRef } from 'react';
import { BackHandler, Platform, StyleSheet, TextInput, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FLOATING, RADIUS, SPACE } from '@/constants/tokens';
import { TextEntryContext } from '@/contexts/text-entry';
import { useTheme } from '@/contexts/theme';
import { IconButton } from './icon-button';
import { Column, Row } from './layout';
import { Text } from './text';

interface Props {
  title: string;
  /** For content that brings its own heading and close button. */
  bare?: boolean;
  /** Leaves what is behind it usable, as the map is under a spot's sheet. */
  seeThrough?: boolean;
  /** Taller content scrolls. */
  mostHeight?: number;
  onClose(): void;
  children: ReactNode;
}

/** A sheet rises above the keyboard only for its own kind of input, which browsers cannot run. */
const IN_A_SHEET = { Entry: (Platform.OS === 'web' ? TextInput : BottomSheetTextInput) as typeof TextInput };

function Backdrop(props: BottomSheetBackdropProps): ReactNode {
  return (
    <BottomSheetBackdrop
      {...props}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      accessibilityLabel="Dismiss the sheet"
    />
  );
}

function Ground({ style }: BottomSheetBackgroundProps): ReactNode {
  const { colors, scheme } = useTheme();
  const backgroundColor = scheme === 'dark' ? colors.surface : colors.background;
  return <View style={[style, styles.ground, FLOATING, { backgroundColor, borderColor: colors.border }]} />;
}

function Grip(): ReactNode {
  return <View style={[styles.grip, { backgroundColor: useTheme().colors.border }]} />;
}

/** A bottom sheet that is open while it is mounted. */
export function Sheet({ title, bare, seeThrough, mostHeight, onClose, children }: Props): ReactNode {
  const modal = useRef<BottomSheetModal>(null);
  const mounted = useRef(false);
  const insets = useSafeAreaInsets();
  const closeOnBack = useEffectEvent(() => {
    onClose();
    return true;
  });

  useEffect(() => {
    mounted.current = true;
    modal.current?.present();
    const back = BackHandler.addEventListener('hardwareBackPress', closeOnBack);
    return () => {
      mounted.current = false;
      back.remove();
    };
  }, []);

  return (
    <BottomSheetModal
      ref={modal}
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      stackBehavior="push"
      topInset={insets.top + SPACE.section}
      maxDynamicContentSize={mostHeight}
      keyboardBlurBehavior="restore"
      backdropComponent={seeThrough ? undefined : Backdrop}
      backgroundComponent={Ground}
      handleComponent={Grip}
      // It also reports the end of its slide after being unmounted, when another sheet may be open.
      onDismiss={() => mounted.current && onClose()}
    >
      <BottomSheetScrollView keyboardShouldPersistTaps="handled">
        <Column
          role="dialog"
          aria-label={title}
          style={[styles.content, { paddingBottom: Math.max(insets.bottom, SPACE.gutter) }]}
        >
          {!bare && (
            <Row>
              <Text role="heading" variant="title" style={styles.title}>
                {title}
              </Text>
              <IconButton icon="close" label="Close" onPress={onClose} style={styles.close} />
            </Row>
          )}
          <TextEntryContext value={IN_A_SHEET}>{children}</TextEntryContext>
        </Column>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}

const styles = StyleSheet.create({
  ground: {
    borderTopLeftRadius: RADIUS.hero,
    borderTopRightRadius: RADIUS.hero,
    borderWidth: 1,
    borderBottomWidth: 0,
    pointerEvents: 'none',
  },
  grip: { alignSelf: 'center', width: 40, height: 5, borderRadius: 3, marginVertical: SPACE.small },
  content: { paddingHorizontal: SPACE.gutter },
  title: { flex: 1 },
  close: { marginRight: -10 },
});
