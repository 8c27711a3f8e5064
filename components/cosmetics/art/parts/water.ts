import type { Marks } from '../drawing';
import { radial } from '../paint';
import { circle, dot, inked, line } from '../pen';

export function bubble(x: number, y: number, radius: number): Marks {
  return [
    inked(circle(x, y, radius), radial(['#E0F7FF', 0.4, 0.25], ['#7DD3FC', 1, 0.8]), '#2BA3E0', 0.8),
    dot(x - radius * 0.35, y - radius * 0.35, radius * 0.26, '#FFFFFF'),
  ];
}

export function ripples(x: number, y: number, radius: number, color: string): Marks {
  return [0.4, 0.7, 1].map((share) =>
    line(circle(x, y, radius * share, radius * share * 0.14), color, 0.7, 1.15 - share),
  );
}
