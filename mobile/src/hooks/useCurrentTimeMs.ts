import { useEffect, useState } from 'react';
import { usePlatform } from './useAppRuntime';

/** The phone's wall clock, read again every `intervalMs`. */
export function useCurrentTimeMs(intervalMs: number): number {
  const { getTimeMs } = usePlatform();
  const [timeMs, setTimeMs] = useState(getTimeMs);
  useEffect(() => {
    const timer = setInterval(() => setTimeMs(getTimeMs()), intervalMs);
    return () => clearInterval(timer);
  }, [getTimeMs, intervalMs]);
  return timeMs;
}
