import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useGuestSession } from '../hooks/useGuestSession';
import { usePhoneMonitor } from '../hooks/usePhoneMonitor';
import { GuestEndedScreen } from '../screens/guest/GuestEndedScreen';
import { GuestPadScreen } from '../screens/guest/GuestPadScreen';
import { JoinAsGuestScreen } from '../screens/pairing/JoinAsGuestScreen';
import type { GuestRoutes } from '../types/navigation.types';
import { getDefaultOrientation, PAD_SCREEN_OPTIONS } from './screenOptions';

const Stack = createNativeStackNavigator<GuestRoutes>();

/** Replaces `RootNavigator` while this phone is a guest. It polls nothing and has no paywall. */
export function GuestNavigator() {
  const { hasEnded } = useGuestSession();
  usePhoneMonitor();
  return (
    <Stack.Navigator screenOptions={{ headerShown: false, orientation: getDefaultOrientation() }}>
      {hasEnded ? (
        <Stack.Group>
          <Stack.Screen name="GuestEnded" component={GuestEndedScreen} />
          <Stack.Screen name="JoinAsGuest" component={JoinAsGuestScreen} />
        </Stack.Group>
      ) : (
        <Stack.Screen name="GuestPad" component={GuestPadScreen} options={PAD_SCREEN_OPTIONS} />
      )}
    </Stack.Navigator>
  );
}
