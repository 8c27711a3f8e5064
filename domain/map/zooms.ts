/** How close the map goes, counted in 256-point tiles as Google Maps does. */
export const ZOOMS = { city: 12, town: 13.5, quarter: 14.5, walk: 15.5, street: 16.5, spot: 17 } as const;
