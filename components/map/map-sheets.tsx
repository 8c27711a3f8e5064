import type { ReactNode } from 'react';
import type { Pin } from '@/domain/map/pin';
import type { MapCamera } from '@/hooks/map/use-map-camera';
import type { MapSheetState } from '@/hooks/map/use-map-sheet';
import { SpotSheet } from '../spots/spot-sheet';
import { LocationPrimer } from './location-primer';
import { NearMeSheet } from './near-me-sheet';
import { ZoneSheet } from './zone-sheet';

interface Props {
  sheets: MapSheetState;
  camera: MapCamera;
  selected: Pin | null;
}

/** Draws whichever sheet is open. */
export function MapSheets({
  sheets: { sheet, listHeight, open, close, locate },
  camera,
  selected,
}: Props): ReactNode {
  switch (sheet?.kind) {
    case 'primer':
      return <LocationPrimer onContinue={() => void locate(sheet.purpose)} onClose={close} />;
    case 'zone':
      return <ZoneSheet zone={sheet.zone} onClose={close} />;
    case 'nearMe':
      return (
        <NearMeSheet
          from={sheet.from}
          height={listHeight}
          onSpotPress={(pin) => open({ kind: 'spot', spotId: pin.id, pin, backTo: sheet })}
          onClose={close}
        />
      );
    case 'spot':
      return (
        selected && (
          <SpotSheet
            pin={selected}
            onCover={(height) => camera.keepAbove(height, selected)}
            onClose={() => (sheet.backTo ? open(sheet.backTo) : close())}
          />
        )
      );
    default:
      return null;
  }
}
