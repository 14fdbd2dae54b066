import type { SleepTimerRequest } from '@armrest/shared';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useActiveBox, useAgentClient } from '../../hooks/useActiveBox';
import { useAppRuntime } from '../../hooks/useAppRuntime';
import { useToast } from '../../hooks/useToast';
import type { BoxPoller } from '../../runtime/boxPoller';
import { describeActionError } from '../../services/actions/describeActionError';
import { cancelSleepTimer, startSleepTimer } from '../../services/agent/api/power.api';
import { describeError } from '../../services/agent/describeError';
import { formatSleepDelay } from './sleepDelays';

/** The first call can join a poll that was sent before the timer changed. */
async function refreshTimer(pollBox: BoxPoller, boxId: string): Promise<void> {
  await pollBox(boxId);
  await pollBox(boxId);
}

export function useStartSleepTimer() {
  const { t } = useTranslation();
  const { pollBox } = useAppRuntime();
  const { showToast } = useToast();
  const { id: boxId, name } = useActiveBox();
  const client = useAgentClient();

  return useMutation({
    mutationFn: (request: SleepTimerRequest) => startSleepTimer(client, request),
    onSuccess(_result, request) {
      const duration = request.trigger === 'delay' ? formatSleepDelay(request.delayS) : undefined;
      showToast('success', t(`power.timer.started.${request.trigger}`, { name, duration }));
      void refreshTimer(pollBox, boxId);
    },
    onError: (error) => showToast('error', describeActionError(error, 'suspend', name)),
  });
}

export function useCancelSleepTimer() {
  const { t } = useTranslation();
  const { pollBox } = useAppRuntime();
  const { showToast } = useToast();
  const { id: boxId, name } = useActiveBox();
  const client = useAgentClient();

  return useMutation({
    mutationFn: () => cancelSleepTimer(client),
    async onSuccess() {
      showToast('info', t('power.timer.cancelled', { name }));
      await refreshTimer(pollBox, boxId);
    },
    onError: (error) =>
      showToast('error', t('power.timer.cancelFailed', { cause: describeError(error) })),
  });
}
