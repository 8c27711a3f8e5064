import { type ReactNode, useState } from 'react';
import { ModeratorsOnly } from '@/components/moderation/moderators-only';
import { OfflineBadge } from '@/components/ui/badge';
import { Button } from '@/components/ui/button';
import { Segmented } from '@/components/ui/choices';
import { BackHeader, Screen } from '@/components/ui/screen';
import { SearchField } from '@/components/ui/text-field';
import { ImportList } from '@/components/zones/import-list';
import { ZoneList } from '@/components/zones/zone-list';
import { ZoneMap } from '@/components/zones/zone-map';
import type { ScreenProps } from '@/constants/routes';
import type { Viewport } from '@/contexts/map-view';
import { useIsOnline } from '@/hooks/data/loaded';

const TITLE = 'Restricted zones';
const PARTS = { list: 'List', map: 'Map', imports: 'Imports' };

export function ZonesScreen({ navigation }: ScreenProps<'Zones'>): ReactNode {
  const [part, setPart] = useState<keyof typeof PARTS>('list');
  const [search, setSearch] = useState('');
  const [viewport, setViewport] = useState<Viewport | null>(null);
  const online = useIsOnline();
  const drawHere = (): void =>
    navigation.navigate(
      'NewZone',
      viewport ? { lat: viewport.lat, lng: viewport.lng, zoom: viewport.zoom } : undefined,
    );

  const header = (
    <>
      <BackHeader title={TITLE}>{!online && <OfflineBadge />}</BackHeader>
      <Segmented<keyof typeof PARTS> label="View" options={PARTS} value={part} onChange={setPart} />
      {part === 'list' && <SearchField label="Search zones" value={search} onChangeText={setSearch} />}
    </>
  );
  return (
    <ModeratorsOnly title={TITLE}>
      <Screen
        header={header}
        body={part === 'imports' ? 'padded' : 'fixed'}
        footer={<Button icon="add" title="Draw a zone" onPress={drawHere} />}
      >
        {part === 'list' && <ZoneList search={search} />}
        {part === 'map' && <ZoneMap viewport={viewport} onViewportChange={setViewport} />}
        {part === 'imports' && <ImportList />}
      </Screen>
    </ModeratorsOnly>
  );
}
