import { fetchRemotePlayHosts } from '../../services/agent/api/remotePlay.api';
import { useAgentQuery } from '../../hooks/useAgentQuery';

const REFETCH_INTERVAL_MS = 10_000;

export function useRemotePlayHosts() {
  return useAgentQuery('remotePlayHosts', fetchRemotePlayHosts, {
    refetchIntervalMs: REFETCH_INTERVAL_MS,
  });
}
