/** SVG markup, nested in any way. */
export type Marks = string | readonly Marks[];

/** How a layer moves. Distances and pivots are in hundredths of the drawing's width and height. */
export type Motion = { seconds: number } & (
  | { kind: 'spin'; backwards?: boolean }
  | { kind: 'sway'; degrees: number; pivot: [number, number] }
  | { kind: 'drift' | 'pass'; by: [number, number] }
  | { kind: 'twinkle' | 'flicker' }
);

interface Layer {
  marks: Marks;
  motion?: Motion;
}

/** Layers from back to front. A function, so that nothing is drawn until it is shown. */
export type Drawing = () => Layer[];

export interface Canvas {
  x: number;
  y: number;
  width: number;
  height: number;
}

/** The avatar is the circle of radius 50 around the origin. */
export const FRAME_CANVAS: Canvas = { x: -70, y: -70, width: 140, height: 140 };
/** A banner's edges may be cropped, and an avatar covers its lower left. */
export const BANNER_CANVAS: Canvas = { x: 0, y: 0, width: 400, height: 180 };
/** The small picture beside a name. */
export const CHARM_CANVAS: Canvas = { x: -12, y: -12, width: 24, height: 24 };
