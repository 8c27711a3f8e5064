import { memo, type ReactNode } from 'react';
import { StyleSheet, Text as Span, type TextStyle, View } from 'react-native';
import { interpolateColor } from 'react-native-reanimated';
import { TYPE } from '@/constants/tokens';
import { useTheme } from '@/contexts/theme';
import type { Appearance } from '@/domain/accounts/user';
import { nameBands } from '@/domain/store/name-bands';
import { useTypeface } from '@/hooks/store/use-typeface';
import { Text } from '../ui/text';
import { CHARM_CANVAS } from './art/drawing';
import { Artwork } from './artwork';
import { bundled } from './bundled';
import { NAME_STYLES, type NameStyle } from './name-styles';
import { Shimmer } from './shimmer';

/** The steps of a gradient. Small text needs fewer to look smooth. */
const BANDS = { label: 4, strong: 4, title: 12, headline: 16 };

interface Props {
  person: Appearance;
  variant?: keyof typeof BANDS;
  /** Lets rare styles move. Leave it off in lists. */
  animated?: boolean;
}

/** The gradient is made of coloured spans, so that the name stays text: it truncates, scales and is read out. */
function inGradient(name: string, inks: string[], most: number): ReactNode {
  const bands = nameBands(name, most);
  if (inks.length < 2 || bands.length < 2) return name;
  const stops = inks.map((_, index) => index / (inks.length - 1));
  const spans = bands.slice(0, -1).map((band, index) => (
    <Span key={index} style={{ color: interpolateColor(index / (bands.length - 1), stops, inks) }}>
      {band}
    </Span>
  ));
  // The last band takes the colour of the text around it.
  return [spans, bands.at(-1)];
}

interface LetteringProps extends Required<Omit<Props, 'person'>> {
  name: string;
  look: NameStyle;
}

const Lettering = memo(function Lettering({ name, look, variant, animated }: LetteringProps): ReactNode {
  const { scheme } = useTheme();
  const { typeface, scale, inks, shadow, charm, plate, shimmers } = look;
  const { fontSize, lineHeight } = TYPE[variant];
  const letters: TextStyle = {
    color: inks[scheme].at(-1),
    // Swashes and glows get a taller line, which takes no more room than a plain one.
    lineHeight: fontSize * 2,
    marginVertical: lineHeight / 2 - fontSize - (plate ? 1 : 0),
    ...(useTypeface(typeface) && { fontFamily: typeface, fontSize: fontSize * scale }),
    ...(shadow && {
      textShadowColor: shadow.color[scheme],
      textShadowOffset: { width: shadow.x, height: shadow.y },
      textShadowRadius: shadow.blur,
    }),
  };
  return (
    <View style={styles.line}>
      <View style={[styles.line, plate && styles.plate, plate]}>
        <Text variant={variant} numberOfLines={1} style={[styles.letters, letters]}>
          {inGradient(name, inks[scheme], BANDS[variant])}
        </Text>
        <Artwork
          drawing={charm}
          canvas={CHARM_CANVAS}
          animated={animated}
          style={{ width: fontSize, height: fontSize }}
        />
        {animated && shimmers && <Shimmer borderRadius={plate?.borderRadius} />}
      </View>
    </View>
  );
});

export function StyledName({ person, variant = 'strong', animated = false }: Props): ReactNode {
  const look = bundled(NAME_STYLES, person.nameStyleItemId);
  if (look) return <Lettering name={person.displayName} look={look} variant={variant} animated={animated} />;
  return (
    <Text variant={variant} numberOfLines={1}>
      {person.displayName}
    </Text>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: 2, flexShrink: 1, maxWidth: '100%' },
  letters: { flexShrink: 1, letterSpacing: 0, paddingHorizontal: 2 },
  plate: { borderWidth: 1, top: -1, paddingHorizontal: 6 },
});
