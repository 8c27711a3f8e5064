import type { BoundingBox, LatLng, Region } from 'react-native-maps';
import type { Camera, Viewport } from '@/contexts/map-view';
import { normaliseBounds } from '@/domain/geo/bounds';
import { type Point, wrapLng } from '@/domain/geo/point';

const TILE_POINTS = 256;

export function toLatLng({ lat, lng }: Point): LatLng {
  return { latitude: lat, longitude: lng };
}

export function toPoint({ latitude, longitude }: LatLng): Point {
  return { lat: latitude, lng: wrapLng(longitude) };
}

export function toNativeCamera(camera: Camera): {
  center: LatLng;
  zoom: number;
  heading: number;
  pitch: number;
} {
  return { center: toLatLng(camera), zoom: camera.zoom, heading: 0, pitch: 0 };
}

export function toViewport(region: Region, widthPoints: number): Viewport {
  const { lat, lng } = toPoint(region);
  // Across the antimeridian the span comes back negative.
  const span = region.longitudeDelta <= 0 ? region.longitudeDelta + 360 : region.longitudeDelta;
  const rise = region.latitudeDelta / 2;
  return {
    lat,
    lng,
    zoom: Math.log2((360 / span) * (widthPoints / TILE_POINTS)),
    bounds: normaliseBounds({
      south: lat - rise,
      north: lat + rise,
      west: lng - span / 2,
      east: lng + span / 2,
    }),
  };
}

export function regionBetween({ southWest, northEast }: BoundingBox): Region {
  const latitudeDelta = northEast.latitude - southWest.latitude;
  const longitudeDelta = (northEast.longitude - southWest.longitude + 360) % 360;
  return {
    latitude: southWest.latitude + latitudeDelta / 2,
    longitude: southWest.longitude + longitudeDelta / 2,
    latitudeDelta,
    longitudeDelta,
  };
}
