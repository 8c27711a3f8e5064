import type { Marks } from '../drawing';
import { down } from '../paint';
import { box, circle, line, place, repeat, scatter, shape, through, type XY } from '../pen';
import { fir } from './plants';

export function sky(...stops: Parameters<typeof down>): string {
  return box(0, 0, 400, 180, down(...stops));
}

function skyline(seed: number, y: number, swell: number): (x: number) => number {
  return (x) =>
    y +
    swell *
      (Math.sin(x / 61 + seed * 2.1) * 0.65 +
        Math.sin(x / 27 + seed * 5.3) * 0.3 +
        Math.sin(x / 11 + seed) * 0.06);
}

/** Rolling ground across a banner, from about `y` down. */
export function hills(seed: number, y: number, swell: number, paint: string): string {
  const heightAt = skyline(seed, y, swell);
  return shape(`${through(repeat(81, (index) => [index * 5, heightAt(index * 5)]))}V180H0z`, paint);
}

/** Wooded hills whose foot is lost in `mist`. */
export function woods(
  seed: number,
  y: number,
  swell: number,
  treeHeight: number,
  color: string,
  mist = color,
): Marks {
  const heightAt = skyline(seed, y, swell);
  const step = treeHeight * 0.36;
  const trees = scatter(seed, Math.ceil(400 / step) + 1, (between, index) => {
    const x = (index + between(-0.4, 0.4)) * step;
    return fir(x, heightAt(x) + treeHeight * 0.14, treeHeight * between(0.6, 1.15));
  });
  return [
    shape(trees.join(''), color),
    hills(seed, y, swell, color),
    box(0, y - swell, 400, 180, down([mist, 0, 0], [mist, 0.24, 0.95])),
  ];
}

export interface Rock {
  lit: string;
  shade: string;
  snow: string;
  snowShade: string;
}

/** A snowy mountain, lit from the left, with the middle of its foot at the given place. */
export function peak(x: number, y: number, height: number, { lit, shade, snow, snowShade }: Rock): string {
  return place(
    x,
    y,
    [
      shape(
        'M-100 0L-72-28L-62-31L-44-56L-35-57L-16-86L-9-89L0-100L12-84L19-81L34-57L43-60L62-32L72-27L100 0z',
        lit,
      ),
      shape('M0-100L12-84L19-81L34-57L43-60L62-32L72-27L100 0H14L2-18L12-34L-3-52L5-68L-3-82z', shade),
      shape('M-35-57L-30-40L-38-26L-30 0H-20L-27-24L-21-38zM-62-31L-58-16L-64 0H-54L-52-17z', shade, 0.45),
      shape(
        'M0-100L-9-89L-16-86L-35-57L-44-56L-53-43L-40-48L-37-39L-27-53L-22-42L-14-58L-9-40L-3-52L5-68L-3-82z',
        snow,
      ),
      shape(
        'M0-100L12-84L19-81L34-57L43-60L53-45L42-50L39-38L28-52L24-43L15-58L12-34L-3-52L5-68L-3-82z',
        snowShade,
      ),
      shape('M-9-84L-16-68L-10-73zM-20-70L-27-58L-20-63zM10-78L17-63L18-71z', shade, 0.55),
    ],
    height / 100,
  );
}

/** Path data for a heaped cloud 60 wide, with its flat base on the origin. */
export const CLOUD =
  'M-23 0a7 7 0 0 1-1-14a9 9 0 0 1 12-5a12.5 12.5 0 0 1 23.5 1a8.5 8.5 0 0 1 11.5 5a6.5 6.5 0 0 1 0 13z';

/** A long, thin cloud. */
export function wisp(x: number, y: number, scale: number, color: string, opacity: number): string {
  return place(
    x,
    y,
    shape(
      'M-50 0Q-36-4-24-4Q-18-10-7-8Q2-14 13-7Q24-8 29-3Q42-3 54 0Q30 3 6 2Q20 5 30 6Q-6 8-24 3Q-38 2-50 0z',
      color,
      opacity,
    ),
    scale,
  );
}

/** A bank of cloud from `y` down. */
export function cloudBank(seed: number, y: number, puff: number, paint: string): string {
  const heightAt = skyline(seed, y, puff * 0.6);
  let x = -puff;
  const puffs = scatter(seed, Math.ceil(400 / puff), (between) => {
    const width = puff * between(0.7, 2.1);
    x += width;
    return `A${width * 0.6} ${width * 0.52} 0 0 1 ${x} ${heightAt(x) + between(-2, 2)}`;
  });
  return shape(`M${-puff} ${y}${puffs.join('')}V190H${-puff}z`, paint);
}

export function flock(seed: number, x: number, y: number, count: number, color: string): Marks {
  const bird = shape('M-7-2Q-3-4 0 0Q3-5 8-4Q3-3 0 2Q-3-2-7-2z', color);
  return scatter(seed, count, (between, index) =>
    place(x + index * 11 + between(-4, 4), y + between(-10, 10), bird, between(0.4, 0.75), between(-14, 14)),
  );
}

/** The broken reflection of a light on water, widening from `top` to `bottom`. */
export function glitter(
  seed: number,
  x: number,
  [top, bottom]: XY,
  width: number,
  color: string,
  opacity = 0.7,
): string {
  const count = Math.round((bottom - top) / 2.6);
  const streaks = scatter(seed, count, (between, index) => {
    const reach = width * (0.5 + index / count);
    return circle(
      x + between(-0.4, 0.4) * reach,
      top + index * 2.6,
      between(0.2, 0.6) * reach,
      between(0.35, 0.75),
    );
  });
  return shape(streaks.join(''), color, opacity);
}

/** Seen from behind, standing on the origin. */
export function bench(color: string): string {
  return line('M-15-16H15M-15-12H15M-16-7.5H16M-12-17V0M12-17V0', color, 2.1);
}

/** Someone seated on the origin, seen from behind. */
export function sitter(color: string): string {
  return shape(`M-5.5 0C-6.5-8-6-13-2-14H2C6-13 6.5-8 5.5 0z${circle(0, -17.3, 3.3, 3.7)}`, color);
}

/** Lit from within, pitched on the origin. */
export function tent(): Marks {
  return [
    shape('M-6-22L16-19Q22-7 31-1L10 1z', down('#FB923C', '#C2410C')),
    shape('M-6-22Q-12-8-23 0L10 1Q0-8-6-22z', down('#FDBA74', '#F97316')),
    shape('M-6-16Q-8-6-13 0.3L1 0.7Q-4-6-6-16z', down('#FFFFFF', '#FDE047')),
    line('M-6-24V-22L16-19Q22-7 31-1L10 1L-23 0Q-12-8-6-22Q0-8 10 1', '#7C2D12', 0.8),
  ];
}
