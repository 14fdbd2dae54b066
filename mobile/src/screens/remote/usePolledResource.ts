import { useMutation, useQueryClient } from '@tanstack/react-query';
import type { AgentClient } from '../../services/agent/agentClient.types';
import { useActiveBox, useAgentClient } from '../../hooks/useActiveBox';
import { useAgentQuery } from '../../hooks/useAgentQuery';
import { usePreferencesStore } from '../../hooks/useStores';
import { useToast } from '../../hooks/useToast';

/** Polls a resource of the active box. `applyChange` merges the response to a request into it. */
export function usePolledResource<T extends object>(
  resourceName: string,
  fetchResource: (client: AgentClient) => Promise<T | null>,
) {
  const client = useAgentClient();
  const queryClient = useQueryClient();
  const queryKey = [useActiveBox().id, resourceName];
  const { showErrorToast } = useToast();
  const refetchIntervalMs = usePreferencesStore((state) => state.pollSeconds * 1000);
  const { data, isError } = useAgentQuery(resourceName, fetchResource, { refetchIntervalMs });

  const { mutateAsync } = useMutation({
    mutationKey: queryKey,
    mutationFn: (sendChange: (client: AgentClient) => Promise<Partial<T>>) => sendChange(client),
    async onSuccess(changes) {
      // A poll that started before the change would restore the old value.
      await queryClient.cancelQueries({ queryKey });
      queryClient.setQueryData<T>(queryKey, (state) => state && { ...state, ...changes });
    },
  });

  /** Never rejects. */
  async function applyChange(sendChange: (client: AgentClient) => Promise<Partial<T>>) {
    await mutateAsync(sendChange).catch(showErrorToast);
  }

  return {
    data,
    hasLoadFailed: isError,
    applyChange,
    countPendingChanges: () => queryClient.isMutating({ mutationKey: queryKey }),
  };
}
