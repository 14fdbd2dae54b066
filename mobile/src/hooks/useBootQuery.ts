import type { OsStatus } from '@armrest/shared';
import type { AgentClient } from '../services/agent/agentClient.types';
import { fetchOsStatus } from '../services/agent/api/os.api';
import { getLastTelemetry } from '../services/polling/liveState';
import { useActiveBox } from './useActiveBox';
import { useAgentQuery, type AgentQuery } from './useAgentQuery';
import { useLiveState } from './useLiveState';
import { usePreferencesStore } from './useStores';

/** `resourceName` with the id of the active box's current boot. */
function useBootResourceName(resourceName: string): string {
  const bootId = useLiveState(useActiveBox().id, (state) => getLastTelemetry(state)?.bootId);
  return `${resourceName}/${bootId ?? 'unknown'}`;
}

/** As `useAgentQuery`, for a resource that a reboot replaces. Without `capability` it has no data. */
export function useBootQuery<T>(
  capability: string,
  resourceName: string,
  fetchResource: (client: AgentClient) => Promise<T>,
): AgentQuery<T> {
  const { id: boxId, capabilities } = useActiveBox();
  const hasPollResult = useLiveState(boxId, ({ status }) => status !== 'connecting');
  return useAgentQuery(useBootResourceName(resourceName), fetchResource, {
    isEnabled: hasPollResult && capabilities.includes(capability),
  });
}

/** Reads a notice about the active box's current boot. `notice` is null after `dismissNotice`. */
export function useBootNotice<T>(
  capability: string,
  resourceName: string,
  fetchNotice: (client: AgentClient) => Promise<T | null>,
): { notice: T | null; dismissNotice: () => void } {
  const { data = null } = useBootQuery(capability, resourceName, fetchNotice);
  const noticeId = useBootResourceName(resourceName);
  const isDismissed = usePreferencesStore((state) => state.dismissedNoticeIds.includes(noticeId));
  const dismissNotice = usePreferencesStore((state) => state.dismissNotice);
  return { notice: isDismissed ? null : data, dismissNotice: () => dismissNotice(noticeId) };
}

/** Undefined until it has been read, and with an agent that cannot roll back. */
export function useOsStatus(): OsStatus | undefined {
  return useBootQuery('os-rollback', 'os', fetchOsStatus).lastData;
}
