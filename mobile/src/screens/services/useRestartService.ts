import { useIsMutating, useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useActiveBox, useAgentClient } from '../../hooks/useActiveBox';
import { useAppRuntime } from '../../hooks/useAppRuntime';
import { useToast } from '../../hooks/useToast';
import { pollAfterChange } from '../../runtime/boxPoller';
import { hasErrorCode } from '../../services/agent/agentError';
import { restartService } from '../../services/agent/api/services.api';
import { useShowLogAction } from '../logs/useShowLogAction';

/** `isRestarting` is also true for a restart of `unit` that another row or screen has sent. */
export function useRestartService(unit: string, name: string) {
  const { t } = useTranslation();
  const boxId = useActiveBox().id;
  const client = useAgentClient();
  const { pollBox, queryClient } = useAppRuntime();
  const { showToast, showErrorToast } = useToast();
  const showLogAction = useShowLogAction(unit);
  const mutationKey = [boxId, 'restartService', unit];

  const { mutate } = useMutation({
    mutationKey,
    mutationFn: () => restartService(client, unit),
    onSuccess(outcome) {
      if (outcome === 'completed') showToast('success', t('services.restart.success', { name }));
      else showToast('info', t('services.restart.accepted', { name }));
    },
    async onError(error) {
      if (hasErrorCode(error, 'command_failed')) {
        // A poll during the restart can have read `unit` as running, which contradicts the toast.
        await pollAfterChange(pollBox, boxId);
        showToast('error', t('services.restart.failure', { name }), showLogAction);
      } else {
        showErrorToast(error);
      }
    },
    onSettled() {
      void pollBox(boxId);
      void queryClient.invalidateQueries({ queryKey: [boxId, 'logs', unit] });
      void queryClient.invalidateQueries({ queryKey: [boxId, `failure/${unit}`] });
    },
  });
  return { sendRestart: () => mutate(), isRestarting: useIsMutating({ mutationKey }) > 0 };
}
