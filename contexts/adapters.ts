import { type ComponentType, createContext, use } from 'react';
import type { PushGateway } from '@/domain/notifications/push-gateway';
import type { MediaStore } from '@/domain/photos/media-store';
import type { Clock } from '@/domain/time';
import type { Connection } from '@/services/connection';
import type { LocationSource } from '@/services/location';
import type { MapViewProps } from './map-view';

/** What an entry point hands to the app. */
export interface Adapters {
  connection: Connection;
  MapView: ComponentType<MapViewProps>;
  location: LocationSource;
  clock: Clock;
  /** Null in a build whose operator has not supplied one. */
  media: MediaStore | null;
  push: Omit<PushGateway, 'send'> | null;
}

export const AdaptersContext = createContext<Adapters | null>(null);

export function useAdapters(): Adapters {
  const adapters = use(AdaptersContext);
  if (!adapters) throw new Error('useAdapters needs <App adapters> above it');
  return adapters;
}
