import type { AppArea } from '../navigation/area';

export const zones: AppArea = {
  screens: {
    Zones: {
      screen: () => (require('./zones-screen') as typeof import('./zones-screen')).ZonesScreen,
      path: 'zones',
    },
    NewZone: {
      screen: () => (require('./zone-editor-screen') as typeof import('./zone-editor-screen')).NewZoneScreen,
      path: 'zones/new',
      rises: true,
    },
    ZoneEditor: {
      screen: () =>
        (require('./zone-editor-screen') as typeof import('./zone-editor-screen')).ZoneEditorScreen,
      path: 'zones/:zoneId',
    },
  },
};
