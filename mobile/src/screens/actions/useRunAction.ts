import type { BoxAction } from '@armrest/shared';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useActiveBox } from '../../hooks/useActiveBox';
import { useAppRuntime } from '../../hooks/useAppRuntime';
import { useRootNavigation } from '../../hooks/useRootNavigation';
import { useToast } from '../../hooks/useToast';
import { runBoxAction } from '../../runtime/runBoxAction';
import { describeActionError } from '../../services/actions/describeActionError';
import { hasErrorCode } from '../../services/agent/agentError';

const AGENT_ERROR_LOG = { unit: 'user/armrest-agent.service', showsErrorsOnly: true };

/** Sends the action once. The result toast and `onSettled` also follow after the caller unmounts. */
export function useRunAction({ id: actionId, versionChange }: BoxAction, onSettled?: () => void) {
  const { t } = useTranslation();
  const { id: boxId, name } = useActiveBox();
  const runtime = useAppRuntime();
  const navigation = useRootNavigation();
  const { showToast } = useToast();
  const body = versionChange && { targetId: versionChange.targetId };

  function openAgentLog(): void {
    // The user can have switched to another box while the action was pending.
    runtime.boxesStore.getState().activateBox(boxId);
    navigation.popTo('BoxTabs', { screen: 'Logs', params: AGENT_ERROR_LOG });
  }

  return useMutation({
    mutationFn: () => runBoxAction(runtime, boxId, actionId, body),
    onSuccess(outcome) {
      if (outcome === 'unchanged') {
        showToast('info', t('actions.unchanged', { name, context: actionId }));
        return;
      }
      showToast('success', t(`actions.${actionId}.success`, { name }));
      if (outcome === 'completed') void runtime.pollBox(boxId);
    },
    onError(error) {
      const logAction = hasErrorCode(error, 'command_failed')
        ? { label: t('actions.showLog'), onPress: openAgentLog }
        : undefined;
      showToast('error', describeActionError(error, actionId, name), logAction);
    },
    onSettled: () => onSettled?.(),
  });
}
