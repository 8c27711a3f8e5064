import type { ReactNode } from 'react';
import { ModeratorsOnly } from '@/components/moderation/moderators-only';
import { BackHeader, Screen } from '@/components/ui/screen';
import { Skeleton } from '@/components/ui/skeleton';
import { LoadFailure } from '@/components/ui/when-loaded';
import { ZoneEditor } from '@/components/zones/zone-editor';
import type { ScreenProps } from '@/constants/routes';
import { RADIUS } from '@/constants/tokens';
import type { Camera } from '@/contexts/map-view';
import type { Bounds } from '@/domain/geo/bounds';
import { sizeOf } from '@/domain/zones/outline';
import { centreOf } from '@/domain/zones/zone';
import type { Loaded } from '@/hooks/data/loaded';
import { useActionResult } from '@/hooks/data/use-action';
import { useStartCamera } from '@/hooks/map/use-start-camera';

const TITLES = { add: 'New zone', edit: 'Edit zone' };
const CLOSEST_ZOOM = 19;

/** At this zoom the zone is as wide, or as high, as one 256-point tile. */
function cameraOver(bounds: Bounds): Camera {
  const { widthM, heightM } = sizeOf(bounds);
  const degrees = (bounds.east - bounds.west) * Math.max(1, heightM / widthM);
  return { ...centreOf(bounds), zoom: Math.min(CLOSEST_ZOOM, Math.log2(360 / degrees)) };
}

function Waiting({ title, on }: { title: string; on?: Loaded<unknown> }): ReactNode {
  return (
    <Screen header={<BackHeader title={title} />}>
      {on?.error ? <LoadFailure {...on} /> : <Skeleton height={420} radius={RADIUS.hero} />}
    </Screen>
  );
}

function StoredZone({ zoneId }: { zoneId: string }): ReactNode {
  const zone = useActionResult('getZone', { zoneId }, { gcTime: 0 });
  if (!zone.data) return <Waiting title={TITLES.edit} on={zone} />;
  return <ZoneEditor title={zone.data.name} zone={zone.data} camera={cameraOver(zone.data.bounds)} />;
}

export function ZoneEditorScreen({ route: { params } }: ScreenProps<'ZoneEditor'>): ReactNode {
  return (
    <ModeratorsOnly title={TITLES.edit}>
      <StoredZone key={params.zoneId} zoneId={params.zoneId} />
    </ModeratorsOnly>
  );
}

export function NewZoneScreen({ route }: ScreenProps<'NewZone'>): ReactNode {
  const start = useStartCamera();
  return (
    <ModeratorsOnly title={TITLES.add}>
      {start ? (
        <ZoneEditor title={TITLES.add} camera={{ ...start, ...route.params }} />
      ) : (
        <Waiting title={TITLES.add} />
      )}
    </ModeratorsOnly>
  );
}
