import type { AppArea } from '../navigation/area';
import { NewZoneScreen, ZoneEditorScreen } from './zone-editor-screen';
import { ZonesScreen } from './zones-screen';

export const zones: AppArea = {
  screens: {
    Zones: { screen: () => ZonesScreen, path: 'zones' },
    NewZone: { screen: () => NewZoneScreen, path: 'zones/new', rises: true },
    ZoneEditor: { screen: () => ZoneEditorScreen, path: 'zones/:zoneId' },
  },
};
