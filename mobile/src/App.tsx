import './locales/i18n';
import { DarkTheme, NavigationContainer } from '@react-navigation/native';
import { QueryClientProvider } from '@tanstack/react-query';
import { StatusBar } from 'expo-status-bar';
import { ErrorBoundary } from 'react-error-boundary';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { SheetProvider } from './components/SheetProvider';
import { ToastPresenter } from './components/toast/ToastPresenter';
import { AppRuntimeContext } from './hooks/useAppRuntime';
import { useAppStartup } from './hooks/useAppStartup';
import { useGuestStore } from './hooks/useGuestSession';
import { GuestNavigator } from './navigation/GuestNavigator';
import { RootNavigator } from './navigation/RootNavigator';
import type { PlatformServices } from './platform/platform.types';
import { RecoveryScreen } from './screens/recovery/RecoveryScreen';
import { colors } from './theme';

const NAVIGATION_THEME = {
  ...DarkTheme,
  colors: { ...DarkTheme.colors, background: colors.screen },
};

interface Props {
  platform: PlatformServices;
}

export function App({ platform }: Props) {
  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider>
        <StatusBar style="light" />
        <ErrorBoundary
          fallbackRender={(props) => <RecoveryScreen {...props} platform={platform} />}
        >
          <AppContent platform={platform} />
        </ErrorBoundary>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

function AppContent({ platform }: Props) {
  const runtime = useAppStartup(platform);
  if (!runtime) return null;
  return (
    <AppRuntimeContext value={runtime}>
      <QueryClientProvider client={runtime.queryClient}>
        <AppNavigation />
      </QueryClientProvider>
    </AppRuntimeContext>
  );
}

function AppNavigation() {
  const isGuest = useGuestStore((state) => state.session !== null);
  return (
    // The key discards the navigation state, which belongs to one of the two navigators.
    <NavigationContainer key={isGuest ? 'guest' : 'owner'} theme={NAVIGATION_THEME}>
      <SheetProvider>
        {isGuest ? <GuestNavigator /> : <RootNavigator />}
        <ToastPresenter />
      </SheetProvider>
    </NavigationContainer>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1, backgroundColor: colors.screen },
});
