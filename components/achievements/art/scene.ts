import { box, disc } from '../../rewards/outlines';

export interface Shape {
  d: string;
  color: string;
  opacity: number;
  /** Drawn as a line of this width, not filled. */
  width?: number;
  /** Degrees about the centre. */
  turn?: number;
}

/** The picture on a badge, in a 96 × 96 box of which about 39 around the centre show. Colours are `#RRGGBB`. */
export interface Scene {
  sky: string[];
  shapes: Shape[];
}

export const WHITE = '#FFFFFF';
export const CREAM = '#FEF3C7';
export const NIGHT = '#1E1245';

export function fill(color: string, d: string, opacity = 1): Shape {
  return { d, color, opacity };
}

export function line(color: string, width: number, d: string, opacity = 1): Shape {
  return { d, color, opacity, width };
}

export function turned(turn: number, shapes: Shape[]): Shape[] {
  return shapes.map((shape) => ({ ...shape, turn }));
}

/** Two soft rings of light. */
export function glow(color: string, x: number, y: number, radius: number): Shape[] {
  return [fill(color, disc(x, y, radius), 0.16), fill(color, disc(x, y, radius * 0.74), 0.2)];
}

export function sun(color: string, x: number, y: number, radius: number): Shape[] {
  return [...glow(color, x, y, radius * 1.9), fill(color, disc(x, y, radius))];
}

/** Stands with its foot at the point. */
export function pine(x: number, y: number, height: number): string {
  const edge: [across: number, up: number][] = [
    [0.32, 0],
    [0.13, 0.32],
    [0.24, 0.32],
    [0.08, 0.62],
    [0.16, 0.62],
    [0, 1],
  ];
  const side = (sign: number): string[] =>
    edge.map(([across, up]) => `${x + sign * across * height} ${y - up * height}`);
  return `M${[...side(-1), ...side(1).reverse()].join('L')}z`;
}

/** Rests with the middle of its flat base at the point. */
export function cloud(x: number, y: number, width: number): string {
  const unit = width / 8;
  return (
    box(x - 4 * unit, y - 2 * unit, width, 2 * unit, unit) +
    disc(x - unit, y - 2.2 * unit, 1.8 * unit) +
    disc(x + 1.4 * unit, y - 1.9 * unit, 1.3 * unit)
  );
}

/** A far-off bird, to draw as a line. */
export function gull(x: number, y: number, wing: number): string {
  return `M${x - wing} ${y}${`q${wing / 2} ${-wing / 2} ${wing} 0`.repeat(2)}`;
}

export function specks(...points: [x: number, y: number][]): string {
  return points.map(([x, y]) => disc(x, y, 0.9)).join('');
}
