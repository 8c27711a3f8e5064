import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SPACE } from '@/constants/tokens';
import { useTheme } from '@/contexts/theme';
import { IconButton } from './icon-button';
import { Column, Row } from './layout';
import { Text } from './text';

interface HeaderProps {
  title: string;
  /** Buttons or badges at the end. */
  children?: ReactNode;
}

/** The top of a pushed screen. */
export function BackHeader({ title, children }: HeaderProps): ReactNode {
  const navigation = useNavigation();
  return (
    <Row gap={SPACE.gap}>
      <IconButton kind="outlined" icon="chevron-back" label="Back" onPress={() => navigation.goBack()} />
      <Text role={title ? 'heading' : undefined} variant="title" numberOfLines={1} style={styles.fill}>
        {title}
      </Text>
      {children}
    </Row>
  );
}

/** The top of a tab or a welcome step: a heavy headline under an eyebrow. */
export function Headline({ eyebrow, title, children }: HeaderProps & { eyebrow: string }): ReactNode {
  return (
    <Row>
      <Column grow gap={2}>
        <Text variant="eyebrow" color="primary">
          {eyebrow}
        </Text>
        <Text role="heading" variant="headline">
          {title}
        </Text>
      </Column>
      {children}
    </Row>
  );
}

interface Props {
  /** Stays put, clear of the status bar. Without one, the content starts at the very top. */
  header?: ReactNode;
  /** The main action, in a bar that stays above the keyboard and the home bar. */
  footer?: ReactNode;
  /** `padded` scrolls inside the gutters, `bleed` scrolls edge to edge, and `fixed` is for a list or map. */
  body?: 'padded' | 'bleed' | 'fixed';
  children: ReactNode;
}

export function Screen({ header, footer, body = 'padded', children }: Props): ReactNode {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView behavior="padding" style={[styles.fill, { backgroundColor: colors.background }]}>
      {header ? (
        <Column style={[styles.header, { paddingTop: insets.top + SPACE.gap }]}>{header}</Column>
      ) : null}
      {body === 'fixed' ? (
        <View style={styles.fill}>{children}</View>
      ) : (
        <ScrollView
          tabIndex={0}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[
            body === 'padded' && styles.padded,
            { paddingBottom: SPACE.section + (footer ? 0 : insets.bottom) },
          ]}
        >
          {children}
        </ScrollView>
      )}
      {footer ? (
        <Column
          gap={SPACE.small}
          style={[
            styles.footer,
            { borderColor: colors.border, paddingBottom: Math.max(insets.bottom, SPACE.card) },
          ]}
        >
          {footer}
        </Column>
      ) : null}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  header: { paddingHorizontal: SPACE.gutter, paddingBottom: SPACE.gap },
  padded: { paddingHorizontal: SPACE.gutter, paddingTop: SPACE.small, gap: SPACE.gutter },
  footer: {
    paddingHorizontal: SPACE.gutter,
    paddingTop: SPACE.gap,
    borderTopWidth: StyleSheet.hairlineWidth,
  },
});
