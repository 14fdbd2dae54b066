import type { PollingScope } from '../hooks/useTelemetryPolling';
import type { RootRoutes } from '../types/navigation.types';

type RouteNames = (keyof RootRoutes)[];

const ROUTES_WITHOUT_BOX: string[] = [
  'Welcome',
  'SetupGuide',
  'Pairing',
  'JoinAsGuest',
  'About',
] satisfies RouteNames;
const ROUTES_WITH_ALL_BOXES: string[] = ['Fleet', 'AppSettings'] satisfies RouteNames;
const ROUTES_WITHOUT_PAYWALL: RouteNames = [
  'Fleet',
  'Diagnostics',
  'Phones',
  'JoinAsGuest',
  'AppSettings',
  'About',
];

export function getPollingScope(routeName: string | undefined): PollingScope {
  if (routeName === undefined || ROUTES_WITHOUT_BOX.includes(routeName)) return 'none';
  return ROUTES_WITH_ALL_BOXES.includes(routeName) ? 'allBoxes' : 'activeBox';
}

export function hasPaywall(routeName: keyof RootRoutes): boolean {
  return !ROUTES_WITHOUT_PAYWALL.includes(routeName);
}
