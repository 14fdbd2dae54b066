import { focusManager } from '@tanstack/react-query';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { canPhoneConnect } from '../store/phoneStore';
import { useAppRuntime } from './useAppRuntime';
import { usePhoneStore } from './useStores';

export function useCanConnect(): boolean {
  return usePhoneStore(canPhoneConnect);
}

/** Writes the network status and the app's lifecycle state to the phone store. */
export function usePhoneMonitor(): void {
  const { platform, phoneStore, boxesStore } = useAppRuntime();
  const canConnect = useCanConnect();

  useEffect(() => {
    return platform.watchNetworkStatus((status) => phoneStore.setState(status));
  }, [platform, phoneStore]);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (appState) => {
      phoneStore.setState({ isInForeground: appState !== 'background' });
      focusManager.setFocused(appState === 'active');
    });
    return () => subscription.remove();
  }, [phoneStore]);

  useEffect(() => {
    if (!canConnect) return;
    // Close every socket, because iOS emits no close event for one that it reclaims in the
    // background.
    return () => {
      for (const client of Object.values(boxesStore.getState().agentClients)) {
        client.closeConnections();
      }
    };
  }, [canConnect, boxesStore]);
}
