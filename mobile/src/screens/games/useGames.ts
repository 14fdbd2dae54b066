import { queryOptions, useQuery } from '@tanstack/react-query';
import { replaceGameLibrary, selectGameLibrary } from '../../database/gameLibraries.repository';
import type { AgentClient } from '../../services/agent/agentClient.types';
import {
  fetchDownloads,
  fetchGameLibrary,
  fetchSteamStatus,
} from '../../services/agent/api/games.api';
import { fetchRemotePlayHosts } from '../../services/agent/api/remotePlay.api';
import { runBestEffort } from '../../utils/runBestEffort';
import { useActiveBox } from '../../hooks/useActiveBox';
import { useAgentQuery } from '../../hooks/useAgentQuery';
import { useAppRuntime } from '../../hooks/useAppRuntime';
import { useRecentCoverPrefetch } from './useRecentCoverPrefetch';

// Shared by the library and the downloads, so a finished download moves into the grid.
const REFETCH_OPTIONS = { refetchIntervalMs: 5000 };

export type GameLibraryState = ReturnType<typeof useGameLibrary>;

/** `games` are the cached ones until the box responds, and undefined when there are neither. */
export function useGameLibrary(refetchOptions = REFETCH_OPTIONS) {
  const { database, queryClient } = useAppRuntime();
  const boxId = useActiveBox().id;
  const cacheOptions = queryOptions({
    queryKey: [boxId, 'cachedGames'],
    queryFn: () => selectGameLibrary(database, boxId),
    staleTime: Infinity,
  });

  async function refreshLibrary(client: AgentClient) {
    // An unreadable cache is replaced like a missing one.
    const cachedLibrary = await queryClient.query(cacheOptions).catch(() => null);
    const library = await fetchGameLibrary(client, cachedLibrary);
    if (library !== cachedLibrary) {
      queryClient.setQueryData(cacheOptions.queryKey, library);
      runBestEffort(replaceGameLibrary(database, boxId, library));
    }
    return library;
  }

  const cacheQuery = useQuery(cacheOptions);
  useRecentCoverPrefetch(boxId, cacheQuery.data?.games);
  const { error, refetch } = useAgentQuery('games', refreshLibrary, refetchOptions);
  return { games: cacheQuery.data?.games, isReadingCache: cacheQuery.isPending, error, refetch };
}

export function useDownloads() {
  return useAgentQuery('downloads', fetchDownloads, REFETCH_OPTIONS);
}

export function useSteamStatus() {
  return useAgentQuery('steam', fetchSteamStatus);
}

export function useRemotePlayHosts() {
  return useAgentQuery('remotePlayHosts', fetchRemotePlayHosts, { refetchIntervalMs: 10_000 });
}
