import type { Marks } from '../drawing';
import { across, globe } from '../paint';
import { dot, shape } from '../pen';

/** Half of a flat ring: the near half for a `side` of 1, the far half for -1. */
function halfRing(inner: number, outer: number, side: number): string {
  const [out, back] = side > 0 ? [0, 1] : [1, 0];
  return `M${-outer} 0A${outer} ${outer * 0.26} 0 0 ${out} ${outer} 0H${inner}A${inner} ${inner * 0.22} 0 0 ${back} ${-inner} 0z`;
}

function rings(side: number): Marks {
  return [
    shape(halfRing(50, 66, side), across('#FFE9C2', '#F9A8D4', '#8B5CF6')),
    shape(halfRing(69, 77, side), across('#F9A8D4', '#C084FC', '#6D4AE0'), 0.9),
  ];
}

/** A belt of cloud between two heights on the globe. */
function belt(top: number, bottom: number): string {
  const [upper, lower] = [Math.sqrt(1600 - top ** 2), Math.sqrt(1600 - bottom ** 2)];
  return `M${-upper} ${top}Q0 ${top + 11} ${upper} ${top}A40 40 0 0 1 ${lower} ${bottom}Q0 ${bottom + 11} ${-lower} ${bottom}A40 40 0 0 1 ${-upper} ${top}z`;
}

/** A gas giant of radius 40 around the origin. */
export function ringedPlanet(): Marks {
  return [
    rings(-1),
    dot(0, 0, 40, globe('#FFF3CF', '#FDB25C', '#E8567E')),
    shape(belt(-30, -25) + belt(-16, -8) + belt(-4, -2) + belt(16, 23), '#C2366B', 0.36),
    shape(belt(-22, -19) + belt(2, 7) + belt(27, 30), '#FFF7E0', 0.4),
    dot(0, 0, 40.2, globe(['#2A1065', 0.4, 0], ['#2A1065', 0.92, 0.85])),
    rings(1),
  ];
}
