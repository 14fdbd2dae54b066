import type { SleepTimerRequest } from '@armrest/shared';
import { useMutation } from '@tanstack/react-query';
import { t } from 'i18next';
import { useActiveBox, useAgentClient } from '../../hooks/useActiveBox';
import { useAppRuntime } from '../../hooks/useAppRuntime';
import { useToast } from '../../hooks/useToast';
import { pollAfterChange } from '../../runtime/boxPoller';
import { describeActionError } from '../../services/actions/describeActionError';
import { cancelSleepTimer, startSleepTimer } from '../../services/agent/api/power.api';
import { describeError } from '../../services/agent/describeError';
import { formatElapsedTime } from '../../utils/formatTime';

const HOUR_S = 3600;

export const SLEEP_DELAYS_S = [HOUR_S / 4, HOUR_S / 2, HOUR_S, 2 * HOUR_S];
export const DEFAULT_SLEEP_DELAY_S = HOUR_S / 2;

/** `30 min`, `1 h 12 min` or `2 h`. It rounds up, so the last minute does not read as 0. */
export function formatSleepDelay(delayS: number): string {
  return formatElapsedTime(Math.max(1, Math.ceil(delayS / 60)) * 60);
}

export function useStartSleepTimer() {
  const { pollBox } = useAppRuntime();
  const { showToast } = useToast();
  const { id: boxId, name } = useActiveBox();
  const client = useAgentClient();

  return useMutation({
    mutationFn: (request: SleepTimerRequest) => startSleepTimer(client, request),
    onSuccess(_result, request) {
      const duration = request.trigger === 'delay' ? formatSleepDelay(request.delayS) : undefined;
      showToast('success', t(`power.timer.started.${request.trigger}`, { name, duration }));
      void pollAfterChange(pollBox, boxId);
    },
    onError: (error) => showToast('error', describeActionError(error, 'suspend', name)),
  });
}

export function useCancelSleepTimer() {
  const { pollBox } = useAppRuntime();
  const { showToast } = useToast();
  const { id: boxId, name } = useActiveBox();
  const client = useAgentClient();

  return useMutation({
    mutationFn: () => cancelSleepTimer(client),
    async onSuccess() {
      showToast('info', t('power.timer.cancelled', { name }));
      await pollAfterChange(pollBox, boxId);
    },
    onError: (error) =>
      showToast('error', t('power.timer.cancelFailed', { cause: describeError(error) })),
  });
}
