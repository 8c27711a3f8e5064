import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import type { Point } from '@/domain/geo/point';

interface DevState {
  /** Null until moved away from the sample's starting point. */
  position: Point | null;
  /** That starting point, which tells one sample from another. */
  movedFrom: Point | null;
  deviceLocation: boolean;
  /** The next tap on the map moves the position. */
  picking: boolean;
  clockOffset: number;
  openSpotId: string | null;
  panelHidden: boolean;
}

export const useDevState = create(
  persist<DevState>(
    () => ({
      position: null,
      movedFrom: null,
      deviceLocation: false,
      picking: false,
      clockOffset: 0,
      openSpotId: null,
      panelHidden: false,
    }),
    { name: 'dev/state', storage: createJSONStorage(() => AsyncStorage) },
  ),
);
