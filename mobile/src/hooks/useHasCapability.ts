import type { AgentClient } from '../services/agent/agentClient.types';
import { fetchAgentInfo } from '../services/agent/api/info.api';
import { useActiveBox } from './useActiveBox';
import { useAgentQuery } from './useAgentQuery';
import { useBoxesStore } from './useStores';

const REFETCH_INTERVAL_MS = 3000;

/** Whether the active box's agent lists `capability`. While it is false, show `UpdateAgentNotice`. */
export function useHasCapability(capability: string): boolean {
  const box = useActiveBox();
  const updateAgentProfile = useBoxesStore((state) => state.updateAgentProfile);
  const hasCapability = box.capabilities.includes(capability);

  async function refreshCapabilities(client: AgentClient): Promise<string[]> {
    const { agentVersion, capabilities } = await fetchAgentInfo(client);
    await updateAgentProfile(box.id, { agentVersion, capabilities });
    return capabilities;
  }

  // An upgrade can restart the agent between two polls, and the poller then refreshes nothing.
  useAgentQuery('capabilities', refreshCapabilities, {
    isEnabled: !hasCapability,
    refetchIntervalMs: REFETCH_INTERVAL_MS,
  });
  return hasCapability;
}
