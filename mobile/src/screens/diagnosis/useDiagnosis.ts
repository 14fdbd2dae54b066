import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useActiveBox, useAgentClient } from '../../hooks/useActiveBox';
import { useAppRuntime } from '../../hooks/useAppRuntime';
import { useBoxStatus } from '../../hooks/useBoxStatus';
import { usePhoneNetworkFault } from '../../hooks/usePhoneNetworkFault';
import { useLiveState } from '../../hooks/useLiveState';
import { useCanConnect } from '../../hooks/usePhoneMonitor';
import { useLinkedTv, useTvClient, useTvState } from '../../hooks/useTvs';
import type { AgentClient } from '../../services/agent/agentClient.types';
import type { BoxReading, Readings, Symptom } from '../../services/diagnosis/diagnosis.types';
import { isBoxRecovering } from '../../services/diagnosis/verdict';
import { findPairingError, hasAgentResponded } from '../../services/polling/liveState';
import { SHUTDOWN_STATUSES } from '../../services/polling/shutdown';
import { useFixOptions } from './useFixOptions';

const REFETCH_INTERVAL_MS = 3000;
const PENDING_READING = { status: 'pending' } as const;

/** Must not reject: a failed request is part of the details. */
type DetailsFetcher<Details> = (client: AgentClient) => Promise<Details>;

/**
 * Unlike `useAgentQuery`, this also queries an unreachable box, and keeps no reading between
 * visits.
 */
function useBoxReading<Details>(
  boxId: string,
  symptom: Symptom,
  fetchDetails: DetailsFetcher<Details>,
) {
  const { pollBox, queryClient } = useAppRuntime();
  const client = useAgentClient();
  const isFocused = useIsFocused();
  const canConnect = useCanConnect();
  // A box that wakes or goes down changes the key, which discards the reading from before.
  const queryKey = [boxId, symptom, useLiveState(boxId, hasAgentResponded)];

  async function readBox(): Promise<BoxReading<Details>> {
    const startedAtMs = performance.now();
    const liveState = await pollBox(boxId);
    const latencyMs = Math.ceil(performance.now() - startedAtMs);
    if (findPairingError(liveState?.status)) return { status: 'revoked' };
    if (!hasAgentResponded(liveState)) {
      const actionId = liveState?.shutdown?.actionId;
      return { status: 'unreachable', shutdownStatus: actionId && SHUTDOWN_STATUSES[actionId] };
    }
    const uptimeS = liveState?.telemetry?.uptimeS ?? null;
    return { status: 'online', latencyMs, uptimeS, ...(await fetchDetails(client)) };
  }

  const { data } = useQuery({
    queryKey,
    queryFn: readBox,
    enabled: isFocused && canConnect,
    refetchInterval: REFETCH_INTERVAL_MS,
    gcTime: 0,
  });
  return {
    box: data ?? PENDING_READING,
    resetReading: () => void queryClient.resetQueries({ queryKey }),
  };
}

/** Reads the active box and its TV concurrently, for as long as the screen is visible. */
export function useDiagnosis<Details>(symptom: Symptom, fetchDetails: DetailsFetcher<Details>) {
  const boxId = useActiveBox().id;
  const { box, resetReading } = useBoxReading(boxId, symptom, fetchDetails);
  const tv = useLinkedTv();
  const tvClient = useTvClient(tv?.id);
  const tvState = useTvState(tvClient, (state) => state);
  const isUnreachable = box.status === 'unreachable';
  const hasNetworkAccess = usePhoneNetworkFault({ isEnabled: isUnreachable }) === null;
  const isRestarting = useBoxStatus(boxId) === 'restarting';
  const fixOptions = useFixOptions();
  const { recentActions, currentTimeMs } = fixOptions;

  const readings: Readings<Details> = { hasNetworkAccess, box, tv, tvState };
  const isRecovering = isRestarting || isBoxRecovering(box, recentActions, currentTimeMs);

  function checkAgain(): void {
    resetReading();
    if (tvState.connection === 'unreachable') void tvClient?.connect();
  }

  return { readings, isRecovering, fixOptions, checkAgain };
}
