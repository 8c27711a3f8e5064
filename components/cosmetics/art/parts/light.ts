import type { Marks } from '../drawing';
import { across, down, radial } from '../paint';
import { circle, dot, inked, line, oval, place, polar, repeat, scatter, shape, through } from '../pen';

export function glow(
  x: number,
  y: number,
  radius: number,
  color: string,
  strength = 0.7,
  height = radius,
): string {
  return oval(
    x,
    y,
    radius,
    height,
    radial([color, 0, strength], [color, 0.45, strength * 0.35], [color, 1, 0]),
  );
}

export function sparkle(x: number, y: number, size: number, color = '#FFFFFF'): string {
  return place(x, y, shape('M0-10Q1.4-1.4 10 0Q1.4 1.4 0 10Q-1.4 1.4-10 0Q-1.4-1.4 0-10z', color), size / 10);
}

export function goldStar(x: number, y: number, size: number, degrees = 0): string {
  const points = `${through(repeat(10, (index) => polar(index * 36, index % 2 ? 5.2 : 10)))}z`;
  return place(x, y, inked(points, down('#FFF7C2', '#FBBF24'), '#C77706', 1.3), size / 10, degrees);
}

/** Small stars across a banner, down to `depth`. */
export function starfield(seed: number, count: number, depth: number): Marks {
  return [0.9, 0.45].map((opacity, pass) =>
    shape(
      scatter(seed + pass, count / 2, (between) =>
        circle(between(0, 400), between(0, depth), between(0.3, 0.85)),
      ).join(''),
      '#FFFFFF',
      opacity,
    ),
  );
}

export function shootingStar(x: number, y: number, scale = 1): string {
  return place(
    x,
    y,
    [
      shape('M0-1L-54 0L0 1z', across(['#FFFFFF', 0, 0], '#FFFFFF')),
      glow(0, 0, 6, '#FFFFFF'),
      dot(0, 0, 1.3, '#FFFFFF'),
    ],
    scale,
    24,
  );
}

export function firefly(x: number, y: number, size: number, color = '#FDE047'): Marks {
  return [glow(x, y, size * 5, color, 0.8), dot(x, y, size * 1.15, color), dot(x, y, size * 0.6, '#FFFFFF')];
}

/** A lit glass tube along a path. */
export function neon(d: string, color: string, width = 3): Marks {
  return [
    line(d, color, width * 3.6, 0.12),
    line(d, color, width * 2.2, 0.25),
    line(d, color, width),
    line(d, '#FFFFFF', width * 0.36, 0.92),
  ];
}

/** Shafts of light that fan down from a point. */
export function rays(x: number, y: number, angles: number[], color: string, strength: number): Marks {
  const paint = down([color, 0, strength], [color, 1, 0]);
  return angles.map((degrees, index) =>
    place(x, y, shape(`M-1 0h2L${7 + (index % 3) * 6} 210H-8z`, paint), 1, degrees),
  );
}
