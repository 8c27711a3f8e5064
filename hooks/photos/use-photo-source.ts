import { useState } from 'react';
import { PixelRatio } from 'react-native';
import { create } from 'zustand';
import type { Picture } from '@/domain/photos/photo';
import { type Size, sizesToTry } from '@/domain/photos/sizes';
import { useIsOnline } from '../data/loaded';
import { useMediaUri } from './use-media-uri';

const useRetries = create<number>(() => 0);

/** Photos tend to break together, so one tap tries them all again. */
export function retryBrokenPhotos(): void {
  useRetries.setState((retries) => retries + 1);
}

/** The file to draw over a box of points; null once every size has failed. Reconnecting starts afresh. */
export function usePhotoSource(picture: Picture, box: Size): { uri: string | null; onError(): void } {
  const mediaUri = useMediaUri();
  const round = [picture.id, useRetries(), useIsOnline()].join();
  const [failed, setFailed] = useState({ round, count: 0 });
  if (failed.round !== round && failed.count > 0) setFailed({ round, count: 0 });

  const density = PixelRatio.get();
  const size = sizesToTry(picture, { width: box.width * density, height: box.height * density })[
    failed.count
  ];
  return {
    uri: size ? mediaUri(picture[size]) : null,
    onError: () => setFailed({ round, count: failed.count + 1 }),
  };
}
