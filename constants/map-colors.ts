import type { Scheme } from './theme';

const light = {
  land: '#F4F2EE',
  green: '#D5EBCB',
  wood: '#C0DFB7',
  water: '#AED5EE',
  building: '#E6E2DB',
  road: '#FFFFFF',
  roadEdge: '#DDD8CF',
  label: '#5F5B66',
};

/** A quiet ground, on which pins and restricted zones stand out. */
export const MAP_COLORS: Record<Scheme, typeof light> = {
  light,
  dark: {
    land: '#24222B',
    green: '#21372B',
    wood: '#1D3F2B',
    water: '#1A3852',
    building: '#2D2A36',
    road: '#413E4D',
    roadEdge: '#1B1A21',
    label: '#BDBAC8',
  },
};
