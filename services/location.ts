import {
  Accuracy,
  getCurrentPositionAsync,
  getForegroundPermissionsAsync,
  type LocationObject,
  type LocationPermissionResponse,
  PermissionStatus,
  requestForegroundPermissionsAsync,
  watchPositionAsync,
} from 'expo-location';
import type { Fix } from '@/domain/geo/point';

export type LocationAccess = 'unasked' | 'precise' | 'approximate' | 'denied';

export interface LocationSource {
  access(): Promise<LocationAccess>;
  /** Shows the system's prompt. */
  ask(): Promise<LocationAccess>;
  current(): Promise<Fix>;
  /** Resolves to a function that stops watching. */
  watch(onFix: (fix: Fix) => void): Promise<() => void>;
}

/** Browsers return a stale position without `maximumAge`; phones ignore it. */
const FRESH = { accuracy: Accuracy.High, maximumAge: 0 };

function accessOf({ status, canAskAgain, ios, android }: LocationPermissionResponse): LocationAccess {
  if (status === PermissionStatus.UNDETERMINED) return 'unasked';
  // Android also says denied once "Only this time" has run out.
  if (status === PermissionStatus.DENIED) return android && canAskAgain ? 'unasked' : 'denied';
  return ios?.accuracy === 'reduced' || android?.accuracy === 'coarse' ? 'approximate' : 'precise';
}

function fixOf({ coords, mocked = false }: LocationObject): Fix {
  return {
    lat: coords.latitude,
    lng: coords.longitude,
    accuracyM: Math.max(0, coords.accuracy ?? 0),
    mocked,
  };
}

export const deviceLocation: LocationSource = {
  access: async () => accessOf(await getForegroundPermissionsAsync()),
  ask: async () => accessOf(await requestForegroundPermissionsAsync()),
  current: async () => fixOf(await getCurrentPositionAsync(FRESH)),
  async watch(onFix) {
    const subscription = await watchPositionAsync({ ...FRESH, distanceInterval: 5 }, (position) =>
      onFix(fixOf(position)),
    );
    return () => subscription.remove();
  },
};
