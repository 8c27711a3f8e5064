import type { Camera } from '@/contexts/map-view';
import type { AppArea } from '../navigation/area';
import { NewZoneScreen, ZoneEditorScreen } from './zone-editor-screen';
import { ZonesScreen } from './zones-screen';

declare module '@/constants/routes' {
  interface ExtraRoutes {
    NewZone: Camera | undefined;
    ZoneEditor: { zoneId: string };
  }
}

export const zones: AppArea = {
  screens: {
    Zones: { screen: () => ZonesScreen, path: 'zones' },
    NewZone: { screen: () => NewZoneScreen, path: 'zones/new', rises: true },
    ZoneEditor: { screen: () => ZoneEditorScreen, path: 'zones/:zoneId' },
  },
};
