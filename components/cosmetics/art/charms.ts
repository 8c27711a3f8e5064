import type { Drawing, Marks, Motion } from './drawing';
import { down, slant } from './paint';
import { crystal } from './parts/ice';
import { neon, sparkle } from './parts/light';
import { leaf } from './parts/plants';
import { bubble } from './parts/water';
import { circle, dot, inked, line, place, polar, repeat, shape, through } from './pen';

function charm(draw: () => Marks, motion?: Motion): Drawing {
  return () => [{ marks: draw(), motion }];
}

/** The small pictures that follow a styled name. */
export const CHARMS = {
  sunset: charm(() => [
    place(
      0,
      3,
      line(
        repeat(5, (index) => through([polar(index * 36 - 72, 9), polar(index * 36 - 72, 11.3)])).join(''),
        '#FB923C',
        1.6,
      ),
    ),
    shape('M-6.6 3a6.6 6.6 0 0 1 13.2 0z', down('#FCD34D', '#F9622B')),
    line('M-10 5.5H10M-5.5 9H5.5', '#E0459B', 1.7),
  ]),
  crown: charm(() => [
    inked('M-8 7L-10-4L-4 0L0-8L4 0L10-4L8 7z', down('#FFF7C2', '#E8A317'), '#F5C84B', 0.8),
    shape(circle(-10, -5, 1.6) + circle(0, -9, 1.7) + circle(10, -5, 1.6), '#FFF7C2'),
    dot(0, 3, 1.9, '#E11D48'),
  ]),
  sprig: charm(() => [
    line('M-9 10Q-3 6 1-2', '#2F8F3F', 1.3),
    place(0, 0, leaf(), 0.62, 30),
    place(-4, 6, leaf(), 0.55, -22),
    place(-4, 6, leaf(), 0.62, 84),
  ]),
  acorn: charm(() => [
    place(-1, 4, leaf(['#FDBA4A', '#DC4A14', '#7C2D12']), 0.88, 40),
    place(
      -4,
      3,
      [
        inked('M-5 0C-5 6-2 7 0 8.4C2 7 5 6 5 0z', slant('#F6C177', '#B4621B'), '#6B3410', 0.7),
        inked('M-6 1C-6-6 6-6 6 1zM0-4l1-3', '#8A4B1C', '#6B3410', 1.1),
      ],
      1,
      16,
    ),
  ]),
  moon: charm(() => [
    inked('M0-10A10 10 0 1 0 9 5A8.6 8.6 0 0 1 0-10z', slant('#FFF7C2', '#FBBF24'), '#C77706', 0.8),
    sparkle(6, -4, 4.5, '#8B9CFA'),
  ]),
  sparkles: charm(
    () => [sparkle(-2, 1, 9, '#FDE68A'), sparkle(7, -7, 4.5, '#F9A8D4'), sparkle(7.5, 7.5, 3.2, '#7DD3FC')],
    { kind: 'twinkle', seconds: 1.8 },
  ),
  bubbles: charm(() => [bubble(-4, 4.5, 6.4), bubble(5.5, -4.5, 4.4), bubble(-3.5, -8, 2.4)]),
  wave: charm(() => [
    inked('M-11 9C-9-1-5-9 3-9Q10-9 10-2Q7-5 4-3C0 0 4 8 11 9z', down('#38D6F0', '#1D5FD8'), '#1D5FD8', 0.7),
    line('M-5-2Q-1-8 6-6M-6 6Q-5 1-2-2M-1 7Q-2 4-1 2', '#FFFFFF', 1.2),
  ]),
  life: charm(() => [
    shape('M-7.5-9h6v3h3v-3h6v3h3v6h-3v3h-3v3h-3v3h-3v-3h-3v-3h-3v-3h-3v-6h3z', down('#FF6BBA', '#E0197F')),
    shape('M-7.5-6h3v3h-3z', '#FFFFFF'),
  ]),
  bolt: charm(() => neon('M3-9L-6 2H-1L-3 9L6-2H1z', '#19D3F5', 1.6), { kind: 'flicker', seconds: 3 }),
  ice: charm(() => [
    place(-2, 10, crystal(), 0.48, -32),
    place(2, 10, crystal(), 0.54, 30),
    place(0, 11, crystal(), 0.74),
  ]),
  arrow: charm(() => inked('M-9-2H1V-7L9 0L1 7V2H-9z', '#FCD34D', '#FCD34D', 1.2)),
} satisfies Record<string, Drawing>;
