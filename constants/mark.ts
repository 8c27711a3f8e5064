/** The mark, in a 64 × 64 box: a map pin holding a hill at sunset. Shapes are in drawing order. */
export const MARK = {
  pin: 'M32 3C18.7 3 8 13.6 8 26.8c0 14.4 14.5 27.3 21.6 33.3a3.7 3.7 0 0 0 4.8 0C41.5 54.1 56 41.2 56 26.8 56 13.6 45.3 3 32 3z',
  scene: [
    { fill: '#FB923C', d: 'M14 27a18 18 0 1 1 36 0 18 18 0 1 1-36 0z' },
    { fill: '#FDBA74', d: 'M25 25a12 12 0 1 1 24 0 12 12 0 1 1-24 0z' },
    { fill: '#FEF3C7', d: 'M30.5 25a6.5 6.5 0 1 1 13 0 6.5 6.5 0 1 1-13 0z' },
    { fill: '#7C3AED', d: 'M28 37c8-8 14-10 21.9-8A18 18 0 0 1 32 45z' },
    { fill: '#2E1065', d: 'M14.45 31C18 26 21 24 24.5 25c6 1.8 10 11 20.5 14.45A18 18 0 0 1 14.45 31z' },
  ],
} as const;
