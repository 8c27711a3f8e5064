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
    land: '#131217',
    green: '#15251C',
    wood: '#122D1E',
    water: '#10273B',
    building: '#1D1B23',
    road: '#302E39',
    roadEdge: '#0C0B0F',
    label: '#A3A0AE',
  },
};
