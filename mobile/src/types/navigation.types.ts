import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { CompositeScreenProps, NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type GamesSection = 'library' | 'launchers' | 'remotePlay';

export type BoxTabRoutes = {
  Dashboard: undefined;
  Actions: undefined;
  Games: { section: GamesSection } | undefined;
  Controller: undefined;
  Remote: undefined;
  Logs: { unit: string } | undefined;
};

export type RootRoutes = {
  Welcome: undefined;
  TvRemote: { tvId: string } | undefined;
  /** `boxId` preselects a saved box that is paired again. */
  Pairing: { method: 'qr' | 'pin'; boxId?: string };
  /** The naming step for the box that pairing has just made active. */
  NameBox: undefined;
  SetupGuide: undefined;
  TvOffer: undefined;
  ConfirmTvInput: { tvId: string };
  Readiness: undefined;
  BoxTabs: NavigatorScreenParams<BoxTabRoutes> | undefined;
  Fleet: undefined;
  WatchedServices: undefined;
  LargePad: undefined;
  BoxControllers: undefined;
  ScreenViewer: undefined;
  Diagnostics: undefined;
  LauncherEditor: { launcherId: string } | undefined;
  RemotePlayHost: { hostId: string };
  TvList: undefined;
  TvDetails: { tvId: string };
  /** `tvId` names a saved TV that is paired again. */
  AddTv: { tvId: string } | undefined;
  BlackScreenCheck: undefined;
  SoundCheck: undefined;
  ErrorLines: { unit: string };
  Report: undefined;
  /** The default is the home disk. */
  Storage: { mount: string } | undefined;
  AppSettings: undefined;
  About: undefined;
  Phones: undefined;
  JoinAsGuest: undefined;
};

export type GuestRoutes = {
  GuestPad: undefined;
  GuestEnded: undefined;
  JoinAsGuest: undefined;
};

export type RootScreenProps<RouteName extends keyof RootRoutes> = NativeStackScreenProps<
  RootRoutes,
  RouteName
>;

export type BoxTabScreenProps<RouteName extends keyof BoxTabRoutes> = CompositeScreenProps<
  BottomTabScreenProps<BoxTabRoutes, RouteName>,
  RootScreenProps<'BoxTabs'>
>;
