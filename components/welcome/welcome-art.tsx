import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Svg, { Circle, Defs, G, LinearGradient, Path, RadialGradient, Rect, Stop } from 'react-native-svg';
import { RADIUS, SPACE } from '@/constants/tokens';
import { Row } from '../ui/layout';
import { Mark } from '../ui/mark';
import { Text } from '../ui/text';

const PINE = 'M0-46-9-27h5l-9 16h6l-9 15h14v7h4v-7h14l-9-15h6l-9-16h5z';
const PINES = [
  'translate(26 246) scale(1.5)',
  'translate(58 246)',
  'translate(330 284) scale(0.9)',
  'translate(352 284) scale(1.3)',
];

/** Two friends on a hilltop bench at sunset. */
export function WelcomeArt(): ReactNode {
  // On a short screen the picture gives way, so that the reminder under the date stays in view.
  const height = Math.max(150, Math.min(320, useWindowDimensions().height - 520));
  return (
    <View style={[styles.frame, { height, marginTop: useSafeAreaInsets().top + SPACE.gap }]}>
      <Svg aria-hidden width="100%" height="100%" viewBox="0 0 366 320" preserveAspectRatio="xMidYMid slice">
        <Defs>
          <LinearGradient id="welcome-sky" x1="0" y1="0" x2="0" y2="1">
            <Stop offset="0" stopColor="#2E1065" />
            <Stop offset="0.3" stopColor="#6D28D9" />
            <Stop offset="0.52" stopColor="#E879A6" />
            <Stop offset="0.68" stopColor="#FDBA74" />
          </LinearGradient>
          <RadialGradient id="welcome-glow">
            <Stop offset="0.2" stopColor="#FEF3C7" stopOpacity={0.8} />
            <Stop offset="1" stopColor="#FDBA74" stopOpacity={0} />
          </RadialGradient>
        </Defs>
        <Rect width={366} height={320} fill="url(#welcome-sky)" />
        <Path
          d="M236 30h.1M300 52h.1M334 24h.1M268 74h.1M204 62h.1M44 92h.1M118 80h.1M344 92h.1"
          stroke="#FFFFFF"
          strokeWidth={2.2}
          strokeLinecap="round"
          opacity={0.75}
        />
        <Circle cx={238} cy={186} r={120} fill="url(#welcome-glow)" />
        <Circle cx={238} cy={186} r={36} fill="#FFF7DB" />
        <Path
          d="M40 146h62M66 157h58M284 138h48"
          stroke="#FBCFE8"
          strokeWidth={6}
          strokeLinecap="round"
          opacity={0.4}
        />
        <Path d="M0 196c30-18 52-24 84-10s50 16 78 10 50 20 92 12 66-34 112-22v134H0z" fill="#C26BC4" />
        <Path d="M0 226c50-16 90 0 140 4s76 10 116-4 74-12 110-4v98H0z" fill="#8B46C9" />
        <Path d="M120 280c60-10 90-34 150-30s70-6 96-6v76H120z" fill="#5B21B6" />
        <Path
          d="M268 262h.1M282 268h.1M296 260h.1M308 266h.1M256 268h.1M290 276h.1"
          stroke="#FDE68A"
          strokeWidth={2.6}
          strokeLinecap="round"
        />
        <G fill="#1E0A45">
          <Path d="M0 258c46-10 90-22 140-16 70 8 110 50 226 50v28H0z" />
          {PINES.map((transform) => (
            <Path key={transform} d={PINE} transform={transform} />
          ))}
          <Path d="M96 214h62v5H96zM94 226h66v4H94zM100 214h4v30h-4zM150 214h4v32h-4zM108 227v-14c0-7 4-10 9-10s9 3 9 10v14zM129 227v-12c0-7 3-10 8-10s9 3 9 10v12z" />
          <Circle cx={117} cy={196} r={6.5} />
          <Circle cx={135} cy={198.5} r={6.2} />
        </G>
      </Svg>
      <Row style={styles.name}>
        <Mark size={34} color="onMedia" />
        <Text variant="title" color="onMedia">
          Highground
        </Text>
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    alignSelf: 'center',
    width: '94%',
    borderRadius: RADIUS.hero,
    overflow: 'hidden',
    backgroundColor: '#2E1065',
  },
  name: { position: 'absolute', top: SPACE.card, left: SPACE.card },
});
