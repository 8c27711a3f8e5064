/** How close the map goes, counted in 256-point tiles as Google Maps does. */
export const ZOOMS = {
  country: 6,
  city: 13.2,
  town: 14,
  quarter: 15,
  walk: 15.5,
  street: 16.5,
  spot: 17,
} as const;
