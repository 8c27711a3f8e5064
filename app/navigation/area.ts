import type { ComponentType } from 'react';
import type { RouteName, ScreenProps, TabRoutes } from '@/constants/routes';

export interface ScreenEntry<Name extends RouteName> {
  /** A function, so that a screen's code is not run until it is first opened. */
  screen(): ComponentType<ScreenProps<Name>>;
  /** Its deep link, such as `spot/:spotId`. */
  path: string;
  /** A form that rises from the bottom. */
  rises?: boolean;
}

/** What one area of the product adds to the signed-in app. */
export interface AppArea {
  tabs?: { [Name in keyof TabRoutes]?: () => ComponentType };
  screens: { [Name in RouteName]?: ScreenEntry<Name> };
  /** Stays mounted over all screens: for listeners, and sheets that any screen can open. */
  Resident?: ComponentType;
}
