import type { LogLine, LogPage } from '@armrest/shared';
import { useIsFocused } from '@react-navigation/native';
import {
  useInfiniteQuery,
  useMutation,
  useQueryClient,
  type InfiniteData,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';
import { fetchLogPage } from '../services/agent/api/logs.api';
import { useActiveBox, useAgentClient } from './useActiveBox';
import { useIsBoxAvailable } from './useBoxStatus';

// systemd reports a failed unit as a warning, so "errors only" includes this priority.
const WARNING_PRIORITY = 4;

type LogPages = InfiniteData<LogPage, string | null>;

/** Its `data` is every loaded line, newest first. */
export type LogLinesQuery = UseInfiniteQueryResult<LogLine[]>;

function selectLines({ pages }: LogPages): LogLine[] {
  return pages.flatMap((page) => page.lines);
}

function dropOlderPages(data: LogPages | undefined): LogPages | undefined {
  return data && { pages: data.pages.slice(0, 1), pageParams: data.pageParams.slice(0, 1) };
}

export function useLogs(unit: string, showsErrorsOnly: boolean) {
  const client = useAgentClient();
  const queryClient = useQueryClient();
  const isFocused = useIsFocused();
  const isBoxAvailable = useIsBoxAvailable();
  const maxPriority = showsErrorsOnly ? WARNING_PRIORITY : undefined;
  const queryKey = [useActiveBox().id, 'logs', unit, maxPriority];

  const query = useInfiniteQuery({
    queryKey,
    queryFn: ({ pageParam }) => fetchLogPage(client, { unit, cursor: pageParam, maxPriority }),
    initialPageParam: null as string | null,
    getNextPageParam: (page) => page.nextCursor,
    select: selectLines,
    enabled: isFocused && isBoxAvailable,
    // The lines must not move while the user looks up a copied one in another app.
    refetchOnWindowFocus: false,
  });

  const refresh = useMutation({
    mutationFn() {
      // A refetch would otherwise request every loaded page again, one after another.
      queryClient.setQueryData(queryKey, dropOlderPages);
      return query.refetch();
    },
  });

  return { query, isRefreshing: refresh.isPending, refreshLines: () => refresh.mutate() };
}
