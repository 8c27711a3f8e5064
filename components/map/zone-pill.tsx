import type { ReactNode } from 'react';
import type { Point } from '@/domain/geo/point';
import type { ZoneShape } from '@/domain/zones/zone';
import { showToast } from '@/hooks/feedback/toast';
import { useZoneHere } from '@/hooks/map/use-zone-here';
import { MapPill } from './map-pill';

function explain(): void {
  showToast({
    tone: 'info',
    title: 'No restricted zone is mapped where you stand',
    detail: 'The map may be incomplete. Local law and signs still apply.',
  });
}

interface Props {
  at: Point;
  /** The map shows somewhere else, which the pill must not seem to speak of. */
  outOfView: boolean;
  onZonePress(zone: ZoneShape): void;
}

/** Whether the member stands in a restricted zone. */
export function ZonePill({ at, outOfView, onZonePress }: Props): ReactNode {
  const { data: zone, error, retry } = useZoneHere(at);
  if (zone)
    return (
      <MapPill
        alarming
        icon="ban"
        title="In a restricted zone"
        detail={zone.name}
        onPress={() => onZonePress(zone)}
      />
    );
  if (zone === null)
    return (
      <MapPill
        icon="information-circle"
        iconColor="primary"
        title="No known restriction"
        detail={outOfView ? "Where you're standing" : undefined}
        onPress={explain}
      />
    );
  if (error)
    return <MapPill icon="warning" iconColor="gold" title="Zones couldn't be loaded" onPress={retry} />;
  return <MapPill icon="time" title="Checking for zones…" onPress={retry} />;
}
