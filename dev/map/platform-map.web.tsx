import { lazy, type ReactNode, Suspense } from 'react';
import type { MapViewProps } from '@/contexts/map-view';

const LibreMap = lazy(async () => ({ default: (await import('./libre-map')).LibreMap }));

export function PlatformMap(props: MapViewProps): ReactNode {
  return (
    <Suspense>
      <LibreMap {...props} />
    </Suspense>
  );
}
