import type { ReactNode } from 'react';
import { openLocationSettings } from '@/hooks/location/settings';
import { usePosition } from '@/hooks/location/use-position';
import { useFallbackPlace } from '@/hooks/map/use-start-camera';
import { Notice } from '../ui/notice';

const SETTINGS = { title: 'Open settings', onPress: openLocationSettings };

/** Why the map has no good position, and what mends that. Nothing when it has one. */
export function LocationNotice({ onFindMe }: { onFindMe(): void }): ReactNode {
  const { access, lost } = usePosition();
  const fallback = useFallbackPlace();
  if (access === 'denied' || access === 'unasked')
    return (
      <Notice
        icon="location"
        title="Location is off"
        body={fallback ? `The map starts in ${fallback.name}.` : undefined}
        action={access === 'denied' ? SETTINGS : { title: 'Turn on', onPress: onFindMe }}
      />
    );
  if (lost)
    return (
      <Notice
        tone="warning"
        title="Your position couldn't be found"
        body="Check that location is on, or move into the open."
        action={{ title: 'Try again', onPress: onFindMe }}
      />
    );
  if (access !== 'approximate') return null;
  return (
    <Notice
      tone="warning"
      icon="locate"
      title="Your location is approximate"
      body="Check-ins and zone warnings need Precise Location."
      action={SETTINGS}
    />
  );
}
