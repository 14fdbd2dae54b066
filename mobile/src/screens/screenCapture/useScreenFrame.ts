import { SCREEN_CAPTURE_INTERVAL_MS } from '@armrest/shared';
import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { Buffer } from 'buffer';
import { useActiveBox, useAgentClient } from '../../hooks/useActiveBox';
import { usePlatform } from '../../hooks/useAppRuntime';
import { useIsBoxAvailable } from '../../hooks/useBoxStatus';
import { useCanConnect } from '../../hooks/usePhoneMonitor';
import { fetchScreenFrame } from '../../services/agent/api/screen.api';

const RETRY_DELAY_MS = 3000;
const MIN_REFETCH_DELAY_MS = 100;

export type CaptureResult =
  | { kind: 'frame'; dataUri: string; capturedAtMs: number; refetchDelayMs: number }
  | { kind: 'error'; error: unknown; refetchDelayMs: number };

/**
 * Captures the active box's screen about once a second while the picture can be seen. Returns
 * undefined until the first response. A frame is a data URI, so it never reaches the phone's disk.
 */
export function useScreenFrame(isEnabled: boolean): CaptureResult | undefined {
  const client = useAgentClient();
  const { getTimeMs } = usePlatform();
  const isFocused = useIsFocused();
  const isBoxAvailable = useIsBoxAvailable();
  const canConnect = useCanConnect();

  // A failure is a result, so that it replaces the frame and stays on screen during the retry.
  async function captureFrame(): Promise<CaptureResult> {
    try {
      const { jpeg, ageMs } = await fetchScreenFrame(client);
      return {
        kind: 'frame',
        dataUri: `data:image/jpeg;base64,${Buffer.from(jpeg).toString('base64')}`,
        capturedAtMs: getTimeMs() - ageMs,
        refetchDelayMs: Math.max(SCREEN_CAPTURE_INTERVAL_MS - ageMs, MIN_REFETCH_DELAY_MS),
      };
    } catch (error) {
      return { kind: 'error', error, refetchDelayMs: RETRY_DELAY_MS };
    }
  }

  return useQuery({
    queryKey: [useActiveBox().id, 'screen'],
    queryFn: captureFrame,
    enabled: isEnabled && isFocused && isBoxAvailable && canConnect,
    refetchInterval: ({ state }) => state.data?.refetchDelayMs,
    gcTime: 0,
  }).data;
}
