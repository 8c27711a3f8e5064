import { directionsFor } from '@/domain/places/directions';
import type { Area } from '../core/area';
import { addressAt } from './address';
import { openAtlas } from './atlas';
import { findPlaces } from './find-places';

const GEONAMES_CREDIT = 'GeoNames, CC BY 4.0';

export const places: Area = {
  actions: {
    async searchPlaces(call, { query, near }) {
      const atlas = await openAtlas(call);
      return {
        places: findPlaces(atlas, query, near ?? null),
        credits: [...new Set([GEONAMES_CREDIT, ...atlas.local.credits])],
      };
    },
    reverseGeocode: async (call, point) => ({ address: addressAt(await openAtlas(call), point) }),
    getDirections: async (_call, input) => directionsFor(input),
  },
};
