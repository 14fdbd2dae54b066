import type { ActionId } from '@armrest/shared';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useActiveBox } from '../../hooks/useActiveBox';
import { useAppRuntime } from '../../hooks/useAppRuntime';
import { useToast } from '../../hooks/useToast';
import { runBoxAction } from '../../runtime/runBoxAction';
import { describeError } from '../../services/agent/describeError';

/** Sends the action once. The result toast and `onSettled` also follow after the caller unmounts. */
export function useRunAction(actionId: ActionId, onSettled?: () => void) {
  const { t } = useTranslation();
  const { id: boxId, name } = useActiveBox();
  const runtime = useAppRuntime();
  const { showToast } = useToast();

  return useMutation({
    mutationFn: () => runBoxAction(runtime, boxId, actionId),
    onSuccess(outcome) {
      if (outcome === 'unchanged') {
        showToast('info', t('actions.unchanged', { name, context: actionId }));
        return;
      }
      showToast('success', t(`actions.${actionId}.success`, { name }));
      if (outcome === 'completed') void runtime.pollBox(boxId);
    },
    onError(error) {
      const title = t(`actions.${actionId}.title`);
      showToast('error', t('actions.failure', { title, cause: describeError(error) }));
    },
    onSettled: () => onSettled?.(),
  });
}
