import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { fetchDisplayStatus } from '../../services/agent/api/display.api';
import type { BoxReading } from '../../services/diagnosis/diagnosis.types';
import { evaluateChecks } from '../../services/diagnosis/checks';
import { getVerdict, hasDisplayFault, isBoxRecovering } from '../../services/diagnosis/verdict';
import { findPairingError, hasAgentResponded } from '../../services/polling/liveState';
import { useActiveBox, useAgentClient } from '../../hooks/useActiveBox';
import { useAppRuntime } from '../../hooks/useAppRuntime';
import { useBoxStatus } from '../../hooks/useBoxStatus';
import { useIsLocalNetworkDenied } from '../../hooks/useIsLocalNetworkDenied';
import { useLiveState } from '../../hooks/useLiveState';
import { useCanConnect } from '../../hooks/usePhoneMonitor';
import { usePhoneStore } from '../../hooks/useStores';
import { useLinkedTv, useTvClient, useTvState } from '../../hooks/useTvs';
import { useFixEvaluation } from './useFixEvaluation';
import { useFixOptions } from './useFixOptions';

const REFETCH_INTERVAL_MS = 3000;
const PENDING_READING: BoxReading = { status: 'pending' };

/**
 * Unlike `useAgentQuery`, this also queries an unreachable box, and keeps no reading between
 * visits.
 */
function useBoxReading(boxId: string) {
  const { pollBox, queryClient } = useAppRuntime();
  const client = useAgentClient();
  const isFocused = useIsFocused();
  const canConnect = useCanConnect();
  // A box that wakes or goes down changes the key, which discards the reading from before.
  const queryKey = [boxId, 'blackScreen', useLiveState(boxId, hasAgentResponded)];

  async function readBox(): Promise<BoxReading> {
    const startedAtMs = performance.now();
    const liveState = await pollBox(boxId);
    const latencyMs = Math.ceil(performance.now() - startedAtMs);
    if (findPairingError(liveState?.status)) return { status: 'revoked' };
    if (!hasAgentResponded(liveState)) return { status: 'unreachable' };
    const display = await fetchDisplayStatus(client).catch(() => null);
    return { status: 'online', latencyMs, uptimeS: liveState?.telemetry?.uptimeS ?? null, display };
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

/** Checks the active box and its TV concurrently, for as long as the screen is visible. */
export function useBlackScreenCheck() {
  const boxId = useActiveBox().id;
  const { box, resetReading } = useBoxReading(boxId);
  const tv = useLinkedTv();
  const tvClient = useTvClient(tv?.id);
  const tvState = useTvState(tvClient, (state) => state);
  const isOnLocalNetwork = usePhoneStore((state) => state.isOnLocalNetwork);
  const isUnreachable = box.status === 'unreachable';
  const isAccessDenied = useIsLocalNetworkDenied({ isEnabled: isUnreachable }) && isUnreachable;
  const isRestarting = useBoxStatus(boxId) === 'restarting';
  const fixOptions = useFixOptions();
  const { recentActions, currentTimeMs } = fixOptions;

  const hasNetworkAccess = isOnLocalNetwork && !isAccessDenied;
  const results = evaluateChecks({ hasNetworkAccess, box, tv, tvState });
  const isRecovering = isRestarting || isBoxRecovering(box, recentActions, currentTimeMs);
  useFixEvaluation(boxId, hasDisplayFault(results) && !isRecovering, currentTimeMs);

  function checkAgain(): void {
    resetReading();
    if (tvState.connection === 'unreachable') void tvClient?.connect();
  }

  return {
    results,
    verdict: getVerdict(results, isRecovering),
    fixOptions,
    checkAgain,
  };
}
