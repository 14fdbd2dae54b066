import type { AgentClient } from '@armrest/mobile/src/services/agent/agentClient.types';
import type { ChannelStatus } from '@armrest/mobile/src/services/input/channelStatus';
import { InputChannel } from '@armrest/mobile/src/services/input/inputChannel';
import { waitUntil } from '../waitUntil';

type ChannelState = ChannelStatus['state'];

export function waitForChannelState(channel: InputChannel, state: ChannelState): Promise<void> {
  return waitUntil(() => channel.statusStore.getState().state === state);
}

/** Connects with the pad plugged in. The caller closes the channel. */
export async function connectInputChannel(
  client: AgentClient,
  expectedState: ChannelState = 'connected',
): Promise<InputChannel> {
  const channel = new InputChannel(client);
  channel.setPadMode('always');
  channel.openChannel();
  try {
    await waitForChannelState(channel, expectedState);
    return channel;
  } catch (error) {
    // An open channel reconnects forever, which would keep the process alive.
    channel.closeChannel();
    throw error;
  }
}

/** Resolves at the next heartbeat. The agent responds to a ping after the messages that precede it. */
export function waitForPong({ statusStore }: InputChannel): Promise<void> {
  const previousHistory = statusStore.getState().latencyHistoryMs;
  return waitUntil(() => statusStore.getState().latencyHistoryMs !== previousHistory);
}
