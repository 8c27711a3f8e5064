import { z } from 'zod/v3';
import { action } from '../action';
import { id, line, point, requestId } from '../fields';
import { bookmark, type Bookmark } from '../moderation/contract';
import type { Page } from '../page';
import { MOST_CORNERS, outlineRefusals } from './outline';
import { type SpotEffect, type Zone, ZONE_NAME_MAX, ZONE_SOURCES, type ZoneImport } from './zone';

export type ImportSummary = ZoneImport & { zoneCount: number };

const ring = z.array(z.tuple([point.shape.lng, point.shape.lat])).max(MOST_CORNERS + 1);
const polygon = z.object({
  type: z.literal('Polygon'),
  coordinates: z
    .array(ring)
    .min(1)
    .max(MOST_CORNERS / 3),
});

export const zoneForm = z.object({
  name: line(1, ZONE_NAME_MAX),
  source: z.enum(ZONE_SOURCES),
  active: z.boolean(),
});
export type ZoneForm = z.output<typeof zoneForm>;

const drawn = { zoneId: id.nullish(), polygon };

export const zoneActions = {
  listZones: action(
    'moderator',
    z.object({ search: line(0, ZONE_NAME_MAX).nullish(), cursor: bookmark.nullish() }),
  ).returns<Page<Zone, Bookmark>>(),
  getZone: action('moderator', z.object({ zoneId: id })).returns<Zone>(),
  previewZone: action('moderator', z.object({ ...drawn, active: z.boolean() })).returns<SpotEffect>(),
  saveZone: action('moderator', zoneForm.extend({ ...drawn, requestId })).returns<
    SpotEffect & { zoneId: string }
  >(),
  listZoneImports: action('moderator', z.object({})).returns<ImportSummary[]>(),
  switchZoneImport: action(
    'moderator',
    z.object({ importId: id, active: z.boolean() }),
  ).returns<SpotEffect>(),
};

export const zoneRefusals = {
  ...outlineRefusals,
  'zones-too-dense': 'Too many detailed zones overlap here. Lift or simplify some first.',
};
