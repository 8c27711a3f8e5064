import type { Marks } from './drawing';

export type XY = [x: number, y: number];
type Between = (least: number, most: number) => number;

export function join(marks: Marks): string {
  return typeof marks === 'string' ? marks : marks.map(join).join('');
}

const LONG_NUMBER = /\d+\.\d{3,}(e-\d+)?/g;

export function tag(
  name: string,
  attributes: Record<string, string | number | undefined>,
  children: Marks = '',
): string {
  const written = Object.entries(attributes)
    .map(([key, value]) => (value === undefined ? '' : ` ${key}="${value}"`))
    .join('')
    .replace(LONG_NUMBER, (number) => Number(number).toFixed(2));
  return children === '' ? `<${name}${written}/>` : `<${name}${written}>${join(children)}</${name}>`;
}

export function shape(d: string, fill: string, opacity?: number): string {
  return tag('path', { d, fill, 'fill-opacity': opacity });
}

/** A shape with an outline. */
export function inked(d: string, fill: string, stroke: string, width = 1, opacity?: number): string {
  return tag('path', {
    d,
    fill,
    stroke,
    'stroke-width': width,
    'stroke-opacity': opacity,
    'stroke-linecap': 'round',
    'stroke-linejoin': 'round',
  });
}

export function line(d: string, stroke: string, width = 1, opacity?: number): string {
  return inked(d, 'none', stroke, width, opacity);
}

export function oval(cx: number, cy: number, rx: number, ry: number, fill: string, opacity?: number): string {
  return tag('ellipse', { cx, cy, rx, ry, fill, 'fill-opacity': opacity });
}

export function dot(cx: number, cy: number, r: number, fill: string, opacity?: number): string {
  return tag('circle', { cx, cy, r, fill, 'fill-opacity': opacity });
}

export function box(
  x: number,
  y: number,
  width: number,
  height: number,
  fill: string,
  opacity?: number,
): string {
  return tag('rect', { x, y, width, height, fill, 'fill-opacity': opacity });
}

export function place(x: number, y: number, marks: Marks, scale = 1, degrees = 0): string {
  const steps = [
    `translate(${x} ${y})`,
    degrees !== 0 && `rotate(${degrees})`,
    scale !== 1 && `scale(${scale})`,
  ];
  return tag('g', { transform: steps.filter(Boolean).join(' ') }, marks);
}

export function stretch(x: number, y: number, marks: Marks): string {
  return tag('g', { transform: `scale(${x} ${y})` }, marks);
}

export function flip(marks: Marks): string {
  return stretch(-1, 1, marks);
}

export function mirrored(marks: Marks): Marks {
  return [marks, flip(marks)];
}

export function fade(opacity: number, marks: Marks): string {
  return tag('g', { opacity }, marks);
}

/** Angles run clockwise from the top, in degrees. */
export function polar(degrees: number, radius: number): XY {
  const radians = (degrees * Math.PI) / 180;
  return [Math.sin(radians) * radius, -Math.cos(radians) * radius];
}

/** Stands marks on a circle around the origin, with their tops pointing away from it. */
export function around(degrees: number, radius: number, marks: Marks, scale = 1, lean = 0): string {
  return place(...polar(degrees, radius), marks, scale, degrees + lean);
}

export function repeat<T>(count: number, make: (index: number, share: number) => T): T[] {
  return Array.from({ length: count }, (_, index) => make(index, index / Math.max(1, count - 1)));
}

/** Like `repeat`, with numbers that look random and are the same for the same seed. */
export function scatter<T>(seed: number, count: number, make: (between: Between, index: number) => T): T[] {
  let state = seed * 7919 + 104729;
  const between: Between = (least, most) => {
    state = (state * 48271) % 2147483647;
    return least + (state / 2147483647) * (most - least);
  };
  return repeat(count, (index) => make(between, index));
}

// The rest return path data.

export function through(points: XY[]): string {
  return `M${points.map(([x, y]) => `${x.toFixed(1)} ${y.toFixed(1)}`).join('L')}`;
}

export function circle(x: number, y: number, rx: number, ry = rx): string {
  return `M${x - rx} ${y}a${rx} ${ry} 0 1 0 ${2 * rx} 0a${rx} ${ry} 0 1 0 ${-2 * rx} 0z`;
}

export function arc(from: number, to: number, radius: number): string {
  return `M${polar(from, radius).join(' ')}A${radius} ${radius} 0 ${to - from > 180 ? 1 : 0} 1 ${polar(to, radius).join(' ')}`;
}

/** A curved stroke that narrows to a point: a reed, a branch, a tine. */
export function taper([x, y]: XY, [bendX, bendY]: XY, [tipX, tipY]: XY, width: number): string {
  const half = width / 2 / Math.hypot(tipX - x, tipY - y);
  const [dx, dy] = [(y - tipY) * half, (tipX - x) * half];
  return `M${x - dx} ${y - dy}Q${bendX - dx} ${bendY - dy} ${tipX} ${tipY}Q${bendX + dx} ${bendY + dy} ${x + dx} ${y + dy}z`;
}
