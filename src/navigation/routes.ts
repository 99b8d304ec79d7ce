import type {NavigatorScreenParams} from '@react-navigation/native';
import type {NativeStackScreenProps} from '@react-navigation/native-stack';

import type {Position, SpotFields, VoteValue} from '@hitoiki/domain';

export const NOTICES = [
  'rules',
  'accuracy',
  'terms',
  'privacy',
  'contact',
  'licences',
] as const;

export type TabRoutes = {
  Map: undefined;
  Favourites: undefined;
  Account: undefined;
  Settings: undefined;
};

export type Routes = {
  FirstLaunch: undefined;
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  /** `vote` is an answer given elsewhere, to be cast on arrival. */
  SpotDetail: {spotId: string; vote?: VoteValue};
  AddSpot: {mapCentre: Position};
  EditSpot: {spotId: string; fields: SpotFields; mayEditDirectly: boolean};
  Comment: {spotId: string};
  Report: {spotId: string; commentId?: string};
  SignIn: undefined;
  DisplayName: undefined;
  MyPosts: undefined;
  Moderation: undefined;
  BlockedAuthors: undefined;
  Notice: {notice: (typeof NOTICES)[number]};
};

export type RouteProps<Name extends keyof Routes> = NativeStackScreenProps<
  Routes,
  Name
>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends Routes {}
  }
}
