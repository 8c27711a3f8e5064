import { useState } from 'react';
import { useWindowDimensions } from 'react-native';
import type { Point } from '@/domain/geo/point';
import { ZOOMS } from '@/domain/map/zooms';
import type { ZoneShape } from '@/domain/zones/zone';
import { isRefusal } from '@/domain/refusal';
import { showFailure } from '../feedback/toast';
import { useAnyFix, usePosition } from '../location/use-position';
import type { MapCamera } from './use-map-camera';
import type { Selection } from './use-selected-pin';

/** What a member wants their position for. */
type Purpose = 'centre' | 'nearMe';

/** The one sheet that lies over the map. */
type MapSheet =
  | { kind: 'primer'; purpose: Purpose }
  | { kind: 'nearMe'; from: Point }
  | { kind: 'zone'; zone: ZoneShape }
  | ({ kind: 'spot'; backTo?: MapSheet } & Selection);

export interface MapSheetState {
  sheet: MapSheet | null;
  /** How tall the Near me list is. */
  listHeight: number;
  locating: Purpose | null;
  open(sheet: MapSheet): void;
  close(): void;
  /** Explains itself first if the system would prompt, or has refused. */
  findMe(purpose: Purpose): void;
  /** Prompts if need be. */
  locate(purpose: Purpose): Promise<void>;
}

const LIST_SHARE = 0.56;

export function useMapSheet(camera: MapCamera): MapSheetState {
  const access = usePosition((position) => position.access);
  const anyFix = useAnyFix();
  const listHeight = Math.round(useWindowDimensions().height * LIST_SHARE);
  const [chosen, setChosen] = useState<MapSheet | null>();
  const [locating, setLocating] = useState<Purpose | null>(null);

  const needsPrimer = access === 'unasked' || access === 'denied';
  const greeting: MapSheet | null = access === 'unasked' ? { kind: 'primer', purpose: 'centre' } : null;
  const sheet = chosen === undefined ? greeting : chosen;

  async function locate(purpose: Purpose): Promise<void> {
    setChosen(null);
    setLocating(purpose);
    try {
      const { lat, lng } = await anyFix();
      if (purpose === 'centre') return camera.moveTo({ lat, lng, zoom: ZOOMS.walk });
      camera.showAbove(listHeight, { lat, lng }, ZOOMS.walk);
      setChosen({ kind: 'nearMe', from: { lat, lng } });
    } catch (error) {
      // The banner answers a refusal.
      if (!isRefusal(error, 'location-denied')) showFailure(error);
    } finally {
      setLocating(null);
    }
  }

  return {
    // The primer goes by itself once location is allowed in Settings.
    sheet: sheet?.kind === 'primer' && !needsPrimer ? null : sheet,
    listHeight,
    locating,
    locate,
    open: setChosen,
    close: () => setChosen(null),
    findMe: (purpose) => (needsPrimer ? setChosen({ kind: 'primer', purpose }) : void locate(purpose)),
  };
}
