import type { SleepTimerRequest } from '@armrest/shared';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useActiveBox, useAgentClient } from '../../hooks/useActiveBox';
import { useAppRuntime } from '../../hooks/useAppRuntime';
import { useToast } from '../../hooks/useToast';
import { pollAfterChange } from '../../runtime/boxPoller';
import { describeActionError } from '../../services/actions/describeActionError';
import { cancelSleepTimer, startSleepTimer } from '../../services/agent/api/power.api';
import { describeError } from '../../services/agent/describeError';
import { formatSleepDelay } from './sleepDelays';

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
      void pollAfterChange(pollBox, boxId);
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
      await pollAfterChange(pollBox, boxId);
    },
    onError: (error) =>
      showToast('error', t('power.timer.cancelFailed', { cause: describeError(error) })),
  });
}
