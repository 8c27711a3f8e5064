import type { Marks } from '../drawing';
import { arc, circle, line } from '../pen';

export function ring(radius: number, paint: string, width: number, opacity?: number): string {
  return line(circle(0, 0, radius), paint, width, opacity);
}

/** The polished rim that most frames are built on. Its inner edge just covers the avatar's. */
export function band(paint: string, edge: string, width = 6): Marks {
  const radius = 48.5 + width / 2;
  return [
    ring(47, '#000000', 2.5, 0.14),
    ring(radius, edge, width + 1.8),
    ring(radius, paint, width),
    line(arc(292, 338, radius) + arc(343, 346, radius) + arc(118, 140, radius), '#FFFFFF', 1.2, 0.6),
  ];
}
