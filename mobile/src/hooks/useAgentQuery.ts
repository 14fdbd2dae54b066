import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import type { AgentClient } from '../services/agent/agentClient.types';
import { hasErrorCode } from '../services/agent/agentError';
import { useActiveBox, useAgentClient } from './useActiveBox';
import { useIsBoxAvailable } from './useBoxStatus';

// A polled result is outdated once its successor is overdue by this time.
const MAX_POLL_DELAY_MS = 10_000;

interface AgentQueryOptions {
  /** For a resource that changes while it is on screen. */
  refetchIntervalMs?: number;
  isEnabled?: boolean;
}

export interface AgentQuery<T> {
  /** Undefined unless it is current: the box is available and the last read succeeded recently. */
  data: T | undefined;
  /** The last result of any age, for content that stays on screen disabled or in grey. */
  lastData: T | undefined;
  error: Error | null;
  /** Unlike `error`, this also lasts while the next read is pending. */
  isError: boolean;
  refetch: () => Promise<unknown>;
}

/**
 * Reads a resource of the active box under the key `[boxId, resourceName]`. It fetches when its
 * screen gains focus, when the app returns to the foreground and when the box becomes available.
 */
export function useAgentQuery<T>(
  resourceName: string,
  fetchResource: (client: AgentClient) => Promise<T>,
  { refetchIntervalMs, isEnabled = true }: AgentQueryOptions = {},
): AgentQuery<T> {
  const client = useAgentClient();
  const isBoxAvailable = useIsBoxAvailable();
  const isActive = useIsFocused() && isBoxAvailable && isEnabled;
  const isPolled = refetchIntervalMs !== undefined;
  const { data, error, isFetched, isStale, refetch } = useQuery({
    queryKey: [useActiveBox().id, resourceName],
    queryFn: () => fetchResource(client),
    enabled: isActive,
    refetchInterval: refetchIntervalMs,
    refetchOnWindowFocus: 'always',
    staleTime: isPolled ? refetchIntervalMs + MAX_POLL_DELAY_MS : 0,
  });

  // Enabling a query refetches only a stale result.
  useEffect(() => {
    if (isActive) void refetch({ cancelRefetch: false });
  }, [isActive, refetch]);

  // Leaving the app cancels a read, which is not a failure of the box.
  const isCancelled = hasErrorCode(error, 'cancelled');
  const isError = !isCancelled && (error !== null || (isFetched && data === undefined));
  const isCurrent = isBoxAvailable && !isError && !(isPolled && isStale);
  return {
    data: isCurrent ? data : undefined,
    lastData: data,
    error: isError ? error : null,
    isError,
    refetch,
  };
}
