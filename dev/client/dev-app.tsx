import { type ReactNode, useEffect, useMemo } from 'react';
import { App } from '@/app/app';
import { navigationRef } from '@/app/navigation/navigation-ref';
import type { Adapters } from '@/contexts/adapters';
import type { MapViewProps } from '@/contexts/map-view';
import { deviceLocation } from '@/services/location';
import { PlatformMap } from '../map/platform-map';
import { deviceMediaStore } from '../media/device-media-store';
import { devicePushGateway } from '../push/device-push-gateway';
import { HOST, PORTS } from './address';
import { devClock, syncClock } from './dev-clock';
import { useDevState } from './dev-state';
import { connectToEmulators } from './emulator-connection';
import { movableLocation, travelTo } from './movable-location';

/** Lets the panel move the position to a tap or to the open spot. */
function DevMap(props: MapViewProps): ReactNode {
  const picking = useDevState((state) => state.picking);
  const { selectedPinId } = props;
  useEffect(() => {
    if (selectedPinId) useDevState.setState({ openSpotId: selectedPinId });
  }, [selectedPinId]);
  return <PlatformMap {...props} onPress={picking ? travelTo : props.onPress} />;
}

const connection = connectToEmulators(HOST, PORTS);
const FIXED = {
  connection,
  MapView: DevMap,
  clock: devClock,
  media: deviceMediaStore,
  push: devicePushGateway(connection),
};

export function DevApp(): ReactNode {
  const fromDevice = useDevState((state) => state.deviceLocation);
  const adapters = useMemo(
    (): Adapters => ({ ...FIXED, location: fromDevice ? deviceLocation : movableLocation }),
    [fromDevice],
  );

  useEffect(() => {
    // Offline, the offset from the last run stands.
    void Promise.allSettled([syncClock()]);
    return navigationRef.addListener('state', () => {
      const { spotId } = (navigationRef.getCurrentRoute()?.params ?? {}) as { spotId?: string };
      if (spotId) useDevState.setState({ openSpotId: spotId });
    });
  }, []);

  return <App adapters={adapters} />;
}
