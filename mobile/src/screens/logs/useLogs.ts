import type { LogLine, LogPage } from '@armrest/shared';
import { useIsFocused } from '@react-navigation/native';
import {
  infiniteQueryOptions,
  useInfiniteQuery,
  useMutation,
  useQueryClient,
  type InfiniteData,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';
import { useState } from 'react';
import { useActiveBox, useAgentClient } from '../../hooks/useActiveBox';
import { useIsBoxAvailable } from '../../hooks/useBoxStatus';
import { hasErrorCode, isConnectionError } from '../../services/agent/agentError';
import { fetchLogPage, WARNING_PRIORITY } from '../../services/agent/api/logs.api';

const RETRY_INTERVAL_MS = 2000;

/** Its `data` is every loaded line, newest first. */
export type LogLinesQuery = UseInfiniteQueryResult<LogLine[]>;

function selectLines({ pages }: InfiniteData<LogPage>): LogLine[] {
  return pages.flatMap((page) => page.lines);
}

/** A restart of the agent or a switch to another app ends a read, and the box stays available. */
function isInterruption(error: unknown): boolean {
  return isConnectionError(error) || hasErrorCode(error, 'cancelled');
}

export function useLogs(unit: string, showsErrorsOnly: boolean) {
  const client = useAgentClient();
  const queryClient = useQueryClient();
  const isFocused = useIsFocused();
  const isBoxAvailable = useIsBoxAvailable();
  const [isScrolled, setIsScrolled] = useState(false);
  const maxPriority = showsErrorsOnly ? WARNING_PRIORITY : undefined;
  const queryKey = [useActiveBox().id, 'logs', unit, maxPriority];

  const pagingOptions = infiniteQueryOptions({
    queryKey,
    queryFn: ({ pageParam }) => fetchLogPage(client, { unit, cursor: pageParam, maxPriority }),
    initialPageParam: null as string | null,
    getNextPageParam: (page) => page.nextCursor,
  });

  const query = useInfiniteQuery({
    ...pagingOptions,
    select: selectLines,
    enabled: isFocused && isBoxAvailable,
    // A return to the tab refetches stale data, which would move the lines that the user is reading.
    staleTime: isScrolled ? Infinity : 0,
    // The lines must not move while the user looks up a copied one in another app.
    refetchOnWindowFocus: false,
    refetchInterval: ({ state }) => !isScrolled && isInterruption(state.error) && RETRY_INTERVAL_MS,
  });

  const refresh = useMutation({
    async mutationFn() {
      // A refresh would otherwise join a running "Load older".
      await queryClient.cancelQueries({ queryKey });
      // The newest page replaces the loaded ones only once it has arrived.
      await queryClient.infiniteQuery({ ...pagingOptions, pages: 1 });
    },
  });

  return {
    query,
    isRefreshing: refresh.isPending,
    refreshLines: () => refresh.mutate(),
    setIsScrolled,
  };
}
