import { AGENT_UNIT, type BoxAction } from '@armrest/shared';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useActiveBox } from '../../hooks/useActiveBox';
import { useAppRuntime } from '../../hooks/useAppRuntime';
import { useToast } from '../../hooks/useToast';
import { runBoxAction } from '../../runtime/runBoxAction';
import { describeActionError } from '../../services/actions/describeActionError';
import { UnconfirmedShutdownError } from '../../services/actions/powerAction';
import { hasErrorCode } from '../../services/agent/agentError';
import { useShowLogAction } from '../logs/useShowLogAction';

/** Sends the action once. The result toast and `onSettled` also follow after the caller unmounts. */
export function useRunAction({ id: actionId, versionChange }: BoxAction, onSettled?: () => void) {
  const { t } = useTranslation();
  const { id: boxId, name } = useActiveBox();
  const runtime = useAppRuntime();
  const showLogAction = useShowLogAction(AGENT_UNIT);
  const { showToast } = useToast();
  const body = versionChange && { targetId: versionChange.targetId };

  return useMutation({
    mutationFn: () => runBoxAction(runtime, boxId, actionId, body),
    onSuccess(outcome) {
      if (outcome === 'unchanged') {
        showToast('info', t('actions.unchanged', { name, context: actionId }));
        return;
      }
      // The banner of a sleeping box and the rollback's notice already state these results.
      if (actionId === 'suspend' || actionId === 'roll-back-os') {
        void runtime.pollBox(boxId);
        return;
      }
      showToast('success', t(`actions.${actionId}.success`, { name }));
      if (outcome === 'completed') void runtime.pollBox(boxId);
    },
    onError(error) {
      // Locking the phone is not a failure, and the box's status shows the result.
      if (error instanceof UnconfirmedShutdownError) return;
      const logAction = hasErrorCode(error, 'command_failed') ? showLogAction : undefined;
      showToast('error', describeActionError(error, actionId, name), logAction);
      // A failed rollback has met a new update, or has left its version selected.
      if (versionChange) void runtime.queryClient.invalidateQueries({ queryKey: [boxId] });
    },
    onSettled: () => onSettled?.(),
  });
}
