import { useEffect, useState } from 'react';
import { usePlatform } from './useAppRuntime';

/** Asks once per mount. */
export function useCameraPermission(): 'pending' | 'granted' | 'denied' {
  const { qrScanner } = usePlatform();
  const [isGranted, setIsGranted] = useState<boolean | null>(null);

  useEffect(() => {
    qrScanner.requestCameraPermission().then(setIsGranted, () => setIsGranted(false));
  }, [qrScanner]);

  if (isGranted === null) return 'pending';
  return isGranted ? 'granted' : 'denied';
}
