import { useEffect, useImperativeHandle, useState } from 'react';
import { View } from 'react-native';

/** Stands in for the native views of react-native-maps, so that the app's own adapter runs for real. */
export const nativeMap = { animateCamera: jest.fn(), setCamera: jest.fn() };
export const PROVIDER_GOOGLE = 'google';

export default function MapView({ ref, ...props }) {
  const [{ initialCamera, onMapReady }] = useState(props);
  const corner = (by) => ({
    latitude: initialCamera.center.latitude + by,
    longitude: initialCamera.center.longitude + by,
  });
  useImperativeHandle(ref, () => ({
    ...nativeMap,
    getMapBoundaries: async () => ({ southWest: corner(-0.005), northEast: corner(0.005) }),
  }));
  useEffect(() => void onMapReady(), [onMapReady]);
  return <View testID="map" {...props} />;
}

export function Marker({ ref, ...props }) {
  useImperativeHandle(ref, () => ({ redraw: jest.fn() }));
  return <View testID="marker" {...props} />;
}

export function Polygon(props) {
  return <View testID="polygon" {...props} />;
}
