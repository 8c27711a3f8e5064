import type { ViewStyle } from 'react-native';
import type { CSSStyle } from 'react-native-reanimated';
import type { Motion } from './art/drawing';

function shifted(
  [x, y]: [number, number],
  share: number,
): [{ translateX: `${number}%` }, { translateY: `${number}%` }] {
  return [{ translateX: `${x * share}%` }, { translateY: `${y * share}%` }];
}

function course(motion: Motion): CSSStyle<ViewStyle> {
  switch (motion.kind) {
    case 'spin':
      return {
        animationTimingFunction: 'linear',
        animationName: {
          from: { transform: [{ rotate: '0deg' }] },
          to: { transform: [{ rotate: motion.backwards ? '-360deg' : '360deg' }] },
        },
      };
    case 'sway':
      return {
        transformOrigin: `${motion.pivot[0]}% ${motion.pivot[1]}%`,
        animationName: {
          '0%, 100%': { transform: [{ rotate: '0deg' }] },
          '50%': { transform: [{ rotate: `${motion.degrees}deg` }] },
        },
      };
    case 'drift':
      return {
        animationName: {
          '0%, 100%': { transform: shifted(motion.by, 0) },
          '50%': { transform: shifted(motion.by, 1) },
        },
      };
    case 'pass':
      return {
        animationTimingFunction: 'linear',
        animationName: {
          from: { opacity: 0, transform: shifted(motion.by, -0.5) },
          '20%, 70%': { opacity: 1 },
          to: { opacity: 0, transform: shifted(motion.by, 0.5) },
        },
      };
    case 'twinkle':
      return { animationName: { '0%, 100%': { opacity: 1 }, '50%': { opacity: 0.35 } } };
    case 'flicker':
      return {
        animationName: { '0%, 60%, 66%, 74%, 80%, 100%': { opacity: 1 }, '63%, 77%': { opacity: 0.25 } },
      };
  }
}

/** A motion as a Reanimated CSS animation, which runs without the JavaScript thread. */
export function animationOf(motion: Motion, playing: boolean): CSSStyle<ViewStyle> {
  return {
    animationDuration: motion.seconds * 1000,
    animationIterationCount: 'infinite',
    animationTimingFunction: 'ease-in-out',
    animationPlayState: playing ? 'running' : 'paused',
    ...course(motion),
  };
}
