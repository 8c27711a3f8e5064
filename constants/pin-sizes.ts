/** The map's bitmaps, in points. */
export const PIN_SIZES = {
  plain: { width: 44, height: 46 },
  selected: { width: 60, height: 63 },
  pin: { width: 56, height: 56 },
  corner: { width: 44, height: 44 },
  position: { width: 44, height: 44 },
} as const;
