import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { useCanConnect } from '../../hooks/usePhoneMonitor';

/** A choice that overrides a default until the screen loses focus or the user leaves the app. */
export function useVisitChoice<T>() {
  const [choice, setChoice] = useState<T | null>(null);
  const canConnect = useCanConnect();
  useFocusEffect(
    useCallback(() => {
      if (canConnect) return () => setChoice(null);
    }, [canConnect]),
  );
  return [choice, setChoice] as const;
}
