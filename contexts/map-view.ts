import type { Ref } from 'react';
import type { Bounds } from '@/domain/geo/bounds';
import type { Point } from '@/domain/geo/point';
import type { Cluster } from '@/domain/map/markers';
import type { Pin } from '@/domain/map/pin';
import type { ZoneShape } from '@/domain/zones/zone';

/** `zoom` counts 256-point tiles, as Google Maps does: 16 shows a few streets. */
export interface Camera extends Point {
  zoom: number;
}

export interface Viewport extends Camera {
  bounds: Bounds;
}

export interface MapControl {
  moveTo(camera: Camera): void;
}

/** Something that the member can drag: a new spot's pin, or a corner of a zone. */
export interface Handle extends Point {
  id: string;
  look: 'pin' | 'corner';
  label: string;
}

/** What the app asks of a map. It fills its parent. */
export interface MapViewProps {
  ref?: Ref<MapControl>;
  initialCamera: Camera;
  /** A still map is a picture: it takes no gestures. */
  still?: boolean;
  pins?: Pin[];
  selectedPinId?: string | null;
  clusters?: Cluster[];
  zones?: ZoneShape[];
  handles?: Handle[];
  position?: Point | null;
  /** A search result. */
  place?: (Point & { name: string }) | null;
  /** Called once the map is ready, and after every move. */
  onViewportChange?(viewport: Viewport): void;
  onPress?(point: Point): void;
  onLongPress?(point: Point): void;
  onPinPress?(pin: Pin): void;
  onClusterPress?(cluster: Cluster): void;
  onHandleMove?(id: string, to: Point): void;
}
