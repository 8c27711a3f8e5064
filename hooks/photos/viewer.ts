import { useEffect, useEffectEvent, useId } from 'react';
import { create } from 'zustand';
import type { CreditedPhoto, MyPhoto, Picture } from '@/domain/photos/photo';
import type { Paged } from '../data/use-paged';

/** The viewer shows as much of a photo as its source knows. */
export type ViewedPhoto = Picture & Partial<CreditedPhoto & MyPhoto>;

interface Viewer {
  /** In the order in which they were opened: a vote never moves a photo under the finger. Empty while closed. */
  photos: ViewedPhoto[];
  currentId: string | null;
  /** The last photo to be zoomed into, which is drawn from its largest file. */
  zoomedId?: string;
  deletedIds: string[];
  /** The list that hands over further pages. */
  sourceId: string | null;
  hasMore: boolean;
}

const CLOSED: Viewer = {
  photos: [],
  currentId: null,
  zoomedId: undefined,
  deletedIds: [],
  sourceId: null,
  hasMore: false,
};
/** The next page is asked for this many photos before the end. */
const LOOK_AHEAD = 4;

export const useViewer = create<Viewer>(() => CLOSED);

export function openPhotos(photos: ViewedPhoto[], currentId: string): void {
  useViewer.setState({ ...CLOSED, photos, currentId });
}

export function openPhoto(picture: ViewedPhoto): void {
  openPhotos([picture], picture.id);
}

export function closeViewer(): void {
  useViewer.setState(CLOSED);
}

export function turnViewerTo(index: number): void {
  useViewer.setState(({ photos, currentId }) => ({ currentId: photos[index]?.id ?? currentId }));
}

export function noteZoomOn(index: number): void {
  useViewer.setState(({ photos }) => ({ zoomedId: photos[index]?.id }));
}

export function amendViewed(id: string, changes: Partial<ViewedPhoto>): void {
  useViewer.setState(({ photos }) => ({
    photos: photos.map((photo) => (photo.id === id ? { ...photo, ...changes } : photo)),
  }));
}

/** Moves on to a neighbour, or closes if there is none. */
export function dropViewed(id: string): void {
  useViewer.setState(({ photos, currentId, deletedIds }) => {
    const place = photos.findIndex((photo) => photo.id === id);
    const neighbour = photos[place + 1] ?? photos[place - 1];
    return {
      photos: photos.filter((photo) => photo.id !== id),
      currentId: currentId === id ? (neighbour?.id ?? null) : currentId,
      deletedIds: [...deletedIds, id],
    };
  });
}

/** Returns a function that opens the viewer on one photo of a paged list, which grows as it is swiped through. */
export function useViewerOver({
  data: photos,
  hasMore,
  loadMore,
}: Paged<ViewedPhoto>): (photoId: string) => void {
  const id = useId();
  const nearEnd = useViewer(
    (viewer) =>
      viewer.sourceId === id &&
      viewer.photos.slice(-LOOK_AHEAD).some((photo) => photo.id === viewer.currentId) &&
      viewer.currentId,
  );
  const askForMore = useEffectEvent(loadMore);

  useEffect(() => {
    if (nearEnd) askForMore();
  }, [nearEnd]);

  useEffect(() => {
    const viewer = useViewer.getState();
    if (viewer.sourceId !== id || viewer.photos.length === 0) return;
    const known = new Set([...viewer.photos.map((photo) => photo.id), ...viewer.deletedIds]);
    const further = photos?.filter((photo) => !known.has(photo.id)) ?? [];
    useViewer.setState({ photos: [...viewer.photos, ...further], hasMore });
  }, [id, photos, hasMore]);

  return (currentId) =>
    useViewer.setState({ ...CLOSED, photos: photos ?? [], currentId, sourceId: id, hasMore });
}
