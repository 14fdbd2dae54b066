import { isDisplaySessionUnit, type DisplayStatus, type Telemetry } from '@armrest/shared';
import { replaceEqualDeep } from '@tanstack/react-query';
import { useRef } from 'react';
import { useActiveBox } from '../../hooks/useActiveBox';
import { useAgentQuery } from '../../hooks/useAgentQuery';
import { fetchDisplayStatus } from '../../services/agent/api/display.api';
import { getHealthVerdict, needsDisplayStatus } from '../../services/diagnosis/boxHealth';
import type { Verdict } from '../../services/diagnosis/diagnosis.types';
import { useFocusedLiveState } from './useFocusedLiveState';

const REFETCH_INTERVAL_MS = 5000;

interface BoxHealth {
  verdict: Verdict;
  /** The failed watched units that `verdict` does not cover. */
  failedUnits: string[];
}

/** What is wrong with the active box. A poll that does not change the result renders nothing. */
export function useBoxHealth(): BoxHealth {
  const boxId = useActiveBox().id;
  const { data: display } = useAgentQuery('display', fetchDisplayStatus, {
    isEnabled: useFocusedLiveState(boxId, needsDisplayStatus),
    refetchIntervalMs: REFETCH_INTERVAL_MS,
  });
  const healthRef = useRef<BoxHealth>(null);

  return useFocusedLiveState(boxId, (state) => {
    healthRef.current = replaceEqualDeep(healthRef.current, {
      verdict: getHealthVerdict(state, display),
      failedUnits: listFailedUnits(state.telemetry, display),
    });
    return healthRef.current;
  });
}

/** Game Mode's units keep their last failure while the desktop runs, so only the verdict judges them. */
function listFailedUnits(
  telemetry: Telemetry | null,
  display: DisplayStatus | undefined,
): string[] {
  return (telemetry?.services ?? [])
    .filter(({ activeState }) => activeState === 'failed')
    .map(({ unit }) => unit)
    .filter((unit) => !isDisplaySessionUnit(unit) && unit !== display?.displayManager?.unit);
}
