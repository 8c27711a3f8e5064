import type { ReactNode } from 'react';
import { LinearGradient, Stop } from 'react-native-svg';

export type Metal = readonly [light: string, middle: string, dark: string];

export const METALS = {
  stone: ['#D6D3D1', '#A8A29E', '#78716C'],
  bronze: ['#F6CBA0', '#CD8A4F', '#8F5226'],
  silver: ['#F1F5F9', '#B4BFCE', '#74829A'],
  gold: ['#FEF0A8', '#F5BD35', '#B9740E'],
} satisfies Record<string, Metal>;

/** Colours spread evenly from the top of a shape to its foot. Goes inside `Defs`. */
export function Fade({ id, colors }: { id: string; colors: readonly string[] }): ReactNode {
  return (
    <LinearGradient id={id} x1={0} y1={0} x2={0} y2={1}>
      {colors.map((color, index) => (
        <Stop key={index} offset={index / (colors.length - 1)} stopColor={color} />
      ))}
    </LinearGradient>
  );
}
