import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';
import { useEntitlementMonitor } from '../hooks/useEntitlement';
import { usePhoneMonitor } from '../hooks/usePhoneMonitor';
import { useBoxesStore, usePreferencesStore } from '../hooks/useStores';
import { useTelemetryPolling } from '../hooks/useTelemetryPolling';
import { BlackScreenCheckScreen } from '../screens/diagnosis/BlackScreenCheckScreen';
import { BoxControllersScreen } from '../screens/boxControllers/BoxControllersScreen';
import { ConfirmTvInputScreen } from '../screens/boxSetup/ConfirmTvInputScreen';
import { ReadinessScreen } from '../screens/boxSetup/ReadinessScreen';
import { TvOfferScreen } from '../screens/boxSetup/TvOfferScreen';
import { LargePadScreen } from '../screens/controller/LargePadScreen';
import { SoundCheckScreen } from '../screens/diagnosis/SoundCheckScreen';
import { DiagnosticsScreen } from '../screens/diagnostics/DiagnosticsScreen';
import { FleetScreen } from '../screens/fleet/FleetScreen';
import { LauncherEditorScreen } from '../screens/launchers/LauncherEditorScreen';
import { ErrorLinesScreen } from '../screens/logs/ErrorLinesScreen';
import { JoinAsGuestScreen } from '../screens/pairing/JoinAsGuestScreen';
import { NameBoxScreen } from '../screens/pairing/NameBoxScreen';
import { PairingScreen } from '../screens/pairing/PairingScreen';
import { PaywallGate } from '../screens/paywall/PaywallScreen';
import { PhonesScreen } from '../screens/phones/PhonesScreen';
import { TvRemoteScreen } from '../screens/remote/TvRemoteScreen';
import { RemotePlayHostScreen } from '../screens/remotePlay/RemotePlayHostScreen';
import { ReportScreen } from '../screens/report/ReportScreen';
import { ScreenViewerScreen } from '../screens/screenCapture/ScreenViewerScreen';
import { WatchedServicesScreen } from '../screens/services/WatchedServicesScreen';
import { AboutScreen } from '../screens/settings/AboutScreen';
import { AppSettingsScreen } from '../screens/settings/AppSettingsScreen';
import { StorageScreen } from '../screens/storage/StorageScreen';
import { AddTvScreen } from '../screens/tvs/AddTvScreen';
import { TvDetailsScreen } from '../screens/tvs/TvDetailsScreen';
import { TvListScreen } from '../screens/tvs/TvListScreen';
import { SetupGuideScreen } from '../screens/welcome/SetupGuideScreen';
import { WelcomeScreen } from '../screens/welcome/WelcomeScreen';
import type { RootRoutes } from '../types/navigation.types';
import { BoxTabsNavigator } from './BoxTabsNavigator';
import {
  getDefaultOrientation,
  isAboveTabs,
  isTabletDevice,
  OVERLAY_SCREEN_OPTIONS,
  PAD_SCREEN_OPTIONS,
} from './screenOptions';
import { getPollingScope, hasPaywall } from './routeRules';

const Stack = createNativeStackNavigator<RootRoutes>();

export function RootNavigator() {
  const hasBoxes = useBoxesStore((state) => state.boxes.length > 0);
  const isGamepad = usePreferencesStore((state) => state.controllerMode === 'gamepad');
  const orientation = getDefaultOrientation();
  return (
    <Stack.Navigator
      screenOptions={({ navigation, route }) => ({
        headerShown: false,
        orientation,
        ...(isTabletDevice() &&
          isAboveTabs(navigation.getState(), route) &&
          OVERLAY_SCREEN_OPTIONS),
      })}
      layout={({ state, children }) => (
        <AppMonitors routeName={state.routes[state.index]?.name}>{children}</AppMonitors>
      )}
      screenLayout={({ route, children }) =>
        hasPaywall(route.name) ? <PaywallGate>{children}</PaywallGate> : children
      }
    >
      {hasBoxes ? (
        <Stack.Group>
          <Stack.Screen name="BoxTabs" component={BoxTabsNavigator} />
          <Stack.Screen name="Fleet" component={FleetScreen} />
          <Stack.Screen name="TvOffer" component={TvOfferScreen} />
          <Stack.Screen name="ConfirmTvInput" component={ConfirmTvInputScreen} />
          <Stack.Screen name="Readiness" component={ReadinessScreen} />
          <Stack.Screen name="Phones" component={PhonesScreen} />
          <Stack.Screen name="WatchedServices" component={WatchedServicesScreen} />
          <Stack.Screen
            name="LargePad"
            component={LargePadScreen}
            options={isGamepad ? PAD_SCREEN_OPTIONS : { ...PAD_SCREEN_OPTIONS, orientation }}
          />
          <Stack.Screen name="BoxControllers" component={BoxControllersScreen} />
          <Stack.Screen
            name="ScreenViewer"
            component={ScreenViewerScreen}
            options={{ orientation: 'default', animation: 'fade', gestureEnabled: false }}
          />
          <Stack.Screen name="Diagnostics" component={DiagnosticsScreen} />
          <Stack.Screen name="LauncherEditor" component={LauncherEditorScreen} />
          <Stack.Screen name="RemotePlayHost" component={RemotePlayHostScreen} />
          <Stack.Screen name="BlackScreenCheck" component={BlackScreenCheckScreen} />
          <Stack.Screen name="SoundCheck" component={SoundCheckScreen} />
          <Stack.Screen name="Storage" component={StorageScreen} />
          <Stack.Screen name="ErrorLines" component={ErrorLinesScreen} />
          <Stack.Screen name="Report" component={ReportScreen} />
        </Stack.Group>
      ) : (
        <Stack.Group>
          <Stack.Screen name="Welcome" component={WelcomeScreen} />
          <Stack.Screen name="TvRemote" component={TvRemoteScreen} />
        </Stack.Group>
      )}
      <Stack.Screen name="SetupGuide" component={SetupGuideScreen} />
      <Stack.Screen name="Pairing" component={PairingScreen} />
      <Stack.Screen name="JoinAsGuest" component={JoinAsGuestScreen} />
      <Stack.Screen name="NameBox" component={NameBoxScreen} />
      {/* A changed key closes these screens, so deleting the last box ends on Welcome. */}
      <Stack.Group navigationKey={hasBoxes ? 'paired' : 'unpaired'}>
        <Stack.Screen name="TvList" component={TvListScreen} />
        <Stack.Screen name="TvDetails" component={TvDetailsScreen} />
        <Stack.Screen name="AddTv" component={AddTvScreen} />
        <Stack.Screen name="AppSettings" component={AppSettingsScreen} />
        <Stack.Screen name="About" component={AboutScreen} />
      </Stack.Group>
    </Stack.Navigator>
  );
}

function AppMonitors({ routeName, children }: { routeName?: string; children: ReactNode }) {
  usePhoneMonitor();
  useEntitlementMonitor();
  useTelemetryPolling(getPollingScope(routeName));
  return children;
}
