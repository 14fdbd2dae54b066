import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { runBestEffort } from '../../utils/runBestEffort';
import { usePlatform } from '../../hooks/useAppRuntime';

/**
 * Requests the permission on mount, and again after `openCameraSettings`. Android's prompt sends
 * the app to the background too, so a request at every return would repeat it.
 */
export function useCameraPermission() {
  const { qrScanner, openSystemSettings } = usePlatform();
  const [permission, setPermission] = useState<'pending' | 'granted' | 'denied'>('pending');
  const [isInSettings, setIsInSettings] = useState(false);

  useEffect(() => {
    if (isInSettings) return;
    qrScanner.requestCameraPermission().then(
      (isGranted) => setPermission(isGranted ? 'granted' : 'denied'),
      () => setPermission('denied'),
    );
  }, [isInSettings, qrScanner]);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') setIsInSettings(false);
    });
    return () => subscription.remove();
  }, []);

  function openCameraSettings() {
    setIsInSettings(true);
    runBestEffort(openSystemSettings());
  }

  return { permission, openCameraSettings };
}
