import type { Canvas, Marks } from './drawing';
import { join, tag } from './pen';

/** Bare colours are spaced evenly. */
type Stop = string | [color: string, offset: number, opacity?: number];

const ids = new Map<string, number>();
const definitions: string[] = [];

function gradient(kind: string, direction: Record<string, number>, stops: Stop[]): string {
  const key = JSON.stringify([kind, direction, stops]);
  const id = ids.get(key) ?? definitions.length;
  ids.set(key, id);
  definitions[id] ??= tag(
    kind,
    { id: `paint${id}`, ...direction },
    stops.map((stop, index) => {
      const [color, offset, opacity] = typeof stop === 'string' ? [stop, index / (stops.length - 1)] : stop;
      return tag('stop', { offset, 'stop-color': color, 'stop-opacity': opacity });
    }),
  );
  return `url(#paint${id})`;
}

export function down(...stops: Stop[]): string {
  return gradient('linearGradient', { x1: 0, y1: 0, x2: 0, y2: 1 }, stops);
}

export function across(...stops: Stop[]): string {
  return gradient('linearGradient', { x1: 0, y1: 0, x2: 1, y2: 0 }, stops);
}

export function slant(...stops: Stop[]): string {
  return gradient('linearGradient', { x1: 0, y1: 0, x2: 1, y2: 1 }, stops);
}

export function radial(...stops: Stop[]): string {
  return gradient('radialGradient', { cx: 0.5, cy: 0.5, r: 0.5 }, stops);
}

/** Shades a ball that is lit from the upper left. */
export function globe(...stops: Stop[]): string {
  return gradient('radialGradient', { cx: 0.32, cy: 0.28, r: 0.85 }, stops);
}

/** A whole SVG document, with the gradients that it uses. Two on one web page need different scopes. */
export function svgOf({ x, y, width, height }: Canvas, marks: Marks, scope = ''): string {
  const body = join(marks);
  const used = [...new Set(body.match(/paint\d+/g))].map((name) => definitions[Number(name.slice(5))] ?? '');
  return tag(
    'svg',
    { xmlns: 'http://www.w3.org/2000/svg', width, height, viewBox: `0 0 ${width} ${height}` },
    [tag('defs', {}, used), tag('g', { transform: `translate(${-x} ${-y})` }, body)],
  ).replace(/paint(?=\d)/g, `p${scope}`);
}
