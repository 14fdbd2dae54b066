import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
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
  /** It lasts while the next read is pending, unless the query was inactive in between. */
  error: Error | null;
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

  // TanStack Query clears the error of a query without data as soon as the next read starts.
  const [previousError, setPreviousError] = useState<Error | null>(null);
  const latestError = error ?? (isFetched && data === undefined ? previousError : null);
  const retainedError = isActive ? latestError : null;
  if (retainedError !== previousError) setPreviousError(retainedError);

  // Leaving the app cancels a read, which is not a failure of the box.
  const isError = latestError !== null && !hasErrorCode(latestError, 'cancelled');
  const isCurrent = isBoxAvailable && !isError && !(isPolled && isStale);
  return {
    data: isCurrent ? data : undefined,
    lastData: data,
    error: isError ? latestError : null,
    isError,
    refetch,
  };
}
