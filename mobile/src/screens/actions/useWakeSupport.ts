import { useActiveBox } from '../../hooks/useActiveBox';
import { useAgentQuery } from '../../hooks/useAgentQuery';
import { fetchWakeOnLanStatus } from '../../services/agent/api/wakeOnLan.api';
import { getWakeSupport, type WakeSupport } from '../../services/wake/wakeRules';

/** Whether the active box is set up for Wake-on-LAN. Undefined until the box has been asked. */
export function useWakeSupport(): WakeSupport | undefined {
  const { macAddresses } = useActiveBox();
  const { data, isPending } = useAgentQuery('wakeOnLan', fetchWakeOnLanStatus);
  return isPending ? undefined : getWakeSupport(data, macAddresses);
}
