import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { Point } from '@/domain/geo/point';
import type { ArticleName } from './articles';

export type TabRoutes = {
  /** With a point, the map moves there; with a spot as well, it opens that spot's sheet. */
  Map: (Point & { zoom?: number; spotId?: string }) | undefined;
  Feed: undefined;
  Store: undefined;
  Leaderboard: undefined;
  Profile: undefined;
};

export type Routes = {
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;

  Search: { near?: Point } | undefined;

  Spot: { spotId: string };
  AddSpot: Point | undefined;
  EditSpot: { spotId: string };

  CheckIn: { spotId: string };
  EditCheckIn: { checkInId: string };

  AddPhotos: { spotId: string };
  Gallery: { spotId: string };
  MyPhotos: undefined;

  FittingRoom: { itemId: string };
  Wardrobe: undefined;
  BudsHistory: undefined;

  Friends: undefined;
  Blocked: undefined;
  Member: { userId: string };
  Post: { checkInId: string };
  Inbox: undefined;

  EditProfile: undefined;
  Achievements: undefined;
  Settings: undefined;
  Article: { name: ArticleName };
  DeleteAccount: undefined;

  Moderation: undefined;
  Case: { caseId: string };
  ReportMember: undefined;
  Zones: undefined;
  NewZone: (Point & { zoom: number }) | undefined;
  ZoneEditor: { zoneId: string };
};

export type RouteName = keyof Routes;
export type ScreenProps<Name extends RouteName> = NativeStackScreenProps<Routes, Name>;

declare global {
  // React Navigation types `useNavigation` through this namespace.
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends Routes {}
  }
}
