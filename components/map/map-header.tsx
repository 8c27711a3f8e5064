import type { ReactNode } from 'react';
import { StyleSheet, type ViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SPACE } from '@/constants/tokens';
import { type Bounds, contains } from '@/domain/geo/bounds';
import type { Loaded } from '@/hooks/data/loaded';
import { usePosition } from '@/hooks/location/use-position';
import type { MapSheetState } from '@/hooks/map/use-map-sheet';
import { SuspensionNotice } from '../accounts/posting-notice';
import { OfflineBadge } from '../ui/badge';
import { Column, Row } from '../ui/layout';
import { Notice } from '../ui/notice';
import { LocationNotice } from './location-notice';
import { MapFilters } from './map-filters';
import { SearchBar } from './search-bar';
import { ZonePill } from './zone-pill';

interface Props extends Pick<ViewProps, 'onLayout'> {
  view?: Bounds;
  spots: Loaded<unknown>;
  sheets: MapSheetState;
  /** The name of the search result in view. */
  found?: string;
  onSearch(): void;
}

/** What floats over the top of the map. Banners make way while a sheet takes up its foot. */
export function MapHeader({ view, spots, sheets, found, onSearch, onLayout }: Props): ReactNode {
  const { top } = useSafeAreaInsets();
  // An approximate position can be kilometres off, which says nothing about a zone.
  const standingAt = usePosition(({ access, fix }) => (access === 'precise' ? fix : null));
  return (
    <Column gap={0} onLayout={onLayout} style={[styles.header, { top: top + SPACE.gap }]}>
      <Column gap={SPACE.tight}>
        <SearchBar found={found} onPress={onSearch} />
        <MapFilters />
      </Column>
      <Row style={styles.status}>
        {standingAt && (
          <ZonePill
            at={standingAt}
            outOfView={view !== undefined && !contains(view, standingAt)}
            onZonePress={(zone) => sheets.open({ kind: 'zone', zone })}
          />
        )}
        {spots.offline && (
          <Row style={styles.offline}>
            <OfflineBadge />
          </Row>
        )}
      </Row>
      {!sheets.sheet && (
        <Column gap={SPACE.small} style={styles.banners}>
          {spots.error && !spots.offline && (
            <Notice
              tone="danger"
              title="Spots couldn't be loaded"
              action={{ title: 'Try again', onPress: spots.retry }}
            />
          )}
          {!sheets.locating && <LocationNotice onFindMe={() => sheets.findMe('centre')} />}
          <SuspensionNotice />
        </Column>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  header: { position: 'absolute', left: SPACE.gutter, right: SPACE.gutter, pointerEvents: 'box-none' },
  status: { pointerEvents: 'box-none' },
  offline: { marginLeft: 'auto', paddingVertical: SPACE.tight },
  banners: { marginTop: SPACE.tight, pointerEvents: 'box-none' },
});
