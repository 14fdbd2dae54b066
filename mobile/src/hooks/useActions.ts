import type { ActionId, BoxAction } from '@armrest/shared';
import {
  useIsMutating,
  useMutation,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { fetchActions, runAction } from '../services/agent/api/actions.api';
import { getActionKeyPrefix } from '../runtime/recentActions';
import { describeError } from '../services/agent/describeError';
import { useActiveBox, useAgentClient } from './useActiveBox';
import { useAgentQuery } from './useAgentQuery';
import { useAppRuntime } from './useAppRuntime';
import { useLiveState } from './useLiveState';
import { useToast } from './useToast';

const RESOURCE_NAME = 'actions';

export function useActions(): UseQueryResult<BoxAction[]> {
  const boxId = useActiveBox().id;
  const queryClient = useQueryClient();
  const session = useLiveState(boxId, (state) => state.telemetry?.session);

  // Support for `close-big-picture` depends on the display session.
  useEffect(() => {
    void queryClient.invalidateQueries({ queryKey: [boxId, RESOURCE_NAME] });
  }, [boxId, queryClient, session]);

  return useAgentQuery(RESOURCE_NAME, fetchActions);
}

/** Sends the action once. The result toast and `onSettled` also follow after the caller unmounts. */
export function useRunAction(actionId: ActionId, onSettled?: () => void) {
  const { t } = useTranslation();
  const { id: boxId, name } = useActiveBox();
  const client = useAgentClient();
  const { pollBox } = useAppRuntime();
  const { showToast } = useToast();

  return useMutation({
    mutationKey: [...getActionKeyPrefix(boxId), actionId],
    mutationFn: () => runAction(client, actionId),
    onSuccess(outcome) {
      if (outcome === 'unchanged') {
        showToast('info', t('actions.unchanged', { name, context: actionId }));
        return;
      }
      showToast('success', t(`actions.${actionId}.success`, { name }));
      if (outcome === 'completed') void pollBox(boxId);
    },
    onError(error) {
      const title = t(`actions.${actionId}.title`);
      showToast('error', t('actions.failure', { title, cause: describeError(error) }));
    },
    onSettled: () => onSettled?.(),
  });
}

/** True while a request for `actionId` awaits its response, whichever screen sent it. */
export function useIsActionPending(actionId: ActionId): boolean {
  return useIsMutating({ mutationKey: [...getActionKeyPrefix(useActiveBox().id), actionId] }) > 0;
}
