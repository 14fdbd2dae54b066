import type { ActionId, BoxAction } from '@armrest/shared';
import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { fetchActions } from '../services/agent/api/actions.api';
import { useActiveBox } from './useActiveBox';
import { useAgentQuery, type AgentQuery } from './useAgentQuery';
import { useLiveState } from './useLiveState';
import { useOsStatus } from './useBootQuery';

const RESOURCE_NAME = 'actions';

export function useActions(): AgentQuery<BoxAction[]> {
  const boxId = useActiveBox().id;
  const queryClient = useQueryClient();
  const session = useLiveState(boxId, (state) => state.telemetry?.session);

  // Support for `close-big-picture` depends on the display session.
  useEffect(() => {
    void queryClient.invalidateQueries({ queryKey: [boxId, RESOURCE_NAME] });
  }, [boxId, queryClient, session]);

  const query = useAgentQuery(RESOURCE_NAME, fetchActions);
  const rollbackAction = useOsStatus()?.rollbackAction ?? [];
  return {
    ...query,
    data: query.data?.concat(rollbackAction),
    lastData: query.lastData?.concat(rollbackAction),
  };
}

/** True while a request for `actionId` awaits its response, whichever screen sent it. */
export function useIsActionPending(actionId: ActionId): boolean {
  return useLiveState(useActiveBox().id, ({ recentActions }) =>
    recentActions.some(({ id, status }) => id === actionId && status === 'pending'),
  );
}
