import * as z from 'zod/mini';
import { action } from '../action';
import { id, line, point, requestId } from '../fields';
import { ZONE_NAME_MAX, ZONE_SOURCES } from './zone';

const ring = z.array(z.tuple([point.shape.lng, point.shape.lat])).check(z.minLength(4), z.maxLength(2000));
const polygon = z.object({
  type: z.literal('Polygon'),
  coordinates: z.array(ring).check(z.minLength(1), z.maxLength(50)),
});

export const zoneActions = {
  saveZone: action(
    'moderator',
    z.object({
      requestId,
      zoneId: z.nullish(id),
      name: line(1, ZONE_NAME_MAX),
      polygon,
      source: z.enum(ZONE_SOURCES),
      active: z.boolean(),
    }),
  ).returns<{ zoneId: string }>(),
};

export const zoneRefusals = {};
