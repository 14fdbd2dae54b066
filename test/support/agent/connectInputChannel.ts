import type { AgentClient } from '@armrest/mobile/src/services/agent/agentClient.types';
import { InputChannel } from '@armrest/mobile/src/services/input/inputChannel';
import { waitUntil } from '../waitUntil';

/** The caller closes the channel. */
export async function connectInputChannel(client: AgentClient): Promise<InputChannel> {
  const channel = new InputChannel(client);
  channel.openChannel();
  await waitUntil(() => channel.statusStore.getState().state === 'connected');
  return channel;
}
