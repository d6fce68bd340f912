import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { BoardType, GameRecord } from '../domain/entities';

/** The routes after `Board` show the profile that `Board` has opened. */
export type RouteParams = {
  Home: undefined;
  Settings: undefined;
  ProfileList: { boardType: BoardType };
  NewProfile: { boardType: BoardType; name: string };
  Board: { profileId: string; name: string };
  BoardSettings: undefined;
  History: undefined;
  Statistics: undefined;
  BackSide: undefined;
  PastGames: undefined;
  PastGame: { record: GameRecord };
  Help: undefined;
};

export type ScreenProps<Route extends keyof RouteParams> = NativeStackScreenProps<
  RouteParams,
  Route
>;
