import type { AgentClient } from '../services/agent/agentClient.types';
import { findBox } from '../store/boxesStore';
import type { Box } from '../types/box.types';
import type { CoreRuntime } from './coreRuntime';

/** Throws when the box has been deleted. */
export function getPairedBox(
  { boxesStore }: CoreRuntime,
  boxId: string,
): { box: Box; client: AgentClient } {
  const box = findBox(boxesStore.getState(), boxId);
  const client = boxesStore.getState().agentClients[boxId];
  if (!box || !client) throw new Error(`Box does not exist: boxId=${boxId}`);
  return { box, client };
}
