import { useIsFocused } from '@react-navigation/native';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { AgentClient } from '../services/agent/agentClient.types';
import { useActiveBox, useAgentClient } from './useActiveBox';
import { useIsBoxAvailable } from './useBoxStatus';

interface AgentQueryOptions {
  refetchIntervalMs?: number;
}

/**
 * Reads a resource of the active box under the key `[boxId, resourceName]`. It fetches when its
 * screen gains focus and when the box becomes available, and not otherwise.
 */
export function useAgentQuery<T>(
  resourceName: string,
  fetchResource: (client: AgentClient) => Promise<T>,
  { refetchIntervalMs }: AgentQueryOptions = {},
): UseQueryResult<T> {
  const client = useAgentClient();
  const isFocused = useIsFocused();
  const isBoxAvailable = useIsBoxAvailable();
  return useQuery({
    queryKey: [useActiveBox().id, resourceName],
    queryFn: () => fetchResource(client),
    enabled: isFocused && isBoxAvailable,
    refetchInterval: refetchIntervalMs,
  });
}
