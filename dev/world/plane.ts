import { nth, times } from './dice';

/** Metres east and north of the town's centre. */
export type Xy = [x: number, y: number];

export function gap([ax, ay]: Xy, [bx, by]: Xy = [0, 0]): number {
  return Math.hypot(bx - ax, by - ay);
}

export function towards([ax, ay]: Xy, [bx, by]: Xy, share: number): Xy {
  return [ax + (bx - ax) * share, ay + (by - ay) * share];
}

export function middleOf(corners: Xy[]): Xy {
  return corners.reduce((mean, corner, index) => towards(mean, corner, 1 / (index + 1)));
}

export function sidesOf(corners: Xy[]): [Xy, Xy][] {
  return corners.map((corner, index) => [corner, nth(corners, index + 1)]);
}

export function ringAround([x, y]: Xy, radiusAt: (angle: number) => number): Xy[] {
  return times(28, (step) => {
    const angle = (step / 28) * 2 * Math.PI;
    return [x + Math.cos(angle) * radiusAt(angle), y + Math.sin(angle) * radiusAt(angle)];
  });
}

/** The same path with a point at least every `step` metres. */
export function densify(path: Xy[], step: number): Xy[] {
  return path.flatMap((from, index) => {
    const to = path[index + 1];
    const count = to ? Math.ceil(gap(from, to) / step) : 1;
    return times(count, (part) => towards(from, to ?? from, part / count));
  });
}

/** The part of a convex shape where `height` is not negative, and the ends of the cut. */
function clip(corners: Xy[], height: (point: Xy) => number): { kept: Xy[]; cut: Xy[] } {
  const kept: Xy[] = [];
  const cut: Xy[] = [];
  for (const [from, to] of sidesOf(corners)) {
    const [a, b] = [height(from), height(to)];
    if (a >= 0) kept.push(from);
    if (a * b >= 0) continue;
    const crossing = towards(from, to, a / (a - b));
    kept.push(crossing);
    cut.push(crossing);
  }
  return { kept, cut };
}

export function inset(corners: Xy[], metres: number): Xy[] {
  return sidesOf(corners).reduce((shape, [[ax, ay], [bx, by]]) => {
    const side = ([x, y]: Xy): number =>
      ((bx - ax) * (y - ay) - (by - ay) * (x - ax)) / Math.hypot(bx - ax, by - ay);
    const inwards = Math.sign(side(middleOf(corners)));
    return clip(shape, (point) => side(point) * inwards - metres).kept;
  }, corners);
}

/** Cuts a convex shape across its longest side, again and again, until no side is longer than `size`. */
export function divide(corners: Xy[], size: number, where: () => number): { parts: Xy[][]; cuts: Xy[][] } {
  const [longest] = sidesOf(corners).sort((a, b) => gap(...b) - gap(...a));
  if (!longest || gap(...longest) <= size) return { parts: longest ? [corners] : [], cuts: [] };

  const [[ax, ay], [bx, by]] = longest;
  const [cx, cy] = towards(...longest, where());
  const along = ([x, y]: Xy): number => (x - cx) * (bx - ax) + (y - cy) * (by - ay);
  const { kept, cut } = clip(corners, along);
  const halves = [kept, clip(corners, (point) => -along(point)).kept].map((half) =>
    divide(half, size, where),
  );
  return { parts: halves.flatMap((half) => half.parts), cuts: [cut, ...halves.flatMap((half) => half.cuts)] };
}
