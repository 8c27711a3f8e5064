import type { Area } from '../core/area';
import { finishSwitches, listZoneImports, switchZoneImport } from './imports';
import { getZone, listZones } from './list-zones';
import { previewZone, saveZone } from './save-zone';
import { checkNewSpot, finishSpotChecks } from './spot-checks';

export const zones: Area = {
  actions: { listZones, getZone, previewZone, saveZone, listZoneImports, switchZoneImport },
  triggers: { spots: checkNewSpot },
  sweeps: {
    async frequent(server) {
      await finishSpotChecks(server);
      await finishSwitches(server);
    },
  },
};
