import { InputChannel } from '../services/input/inputChannel';
import type { InputClient } from '../services/input/inputConnection';
import { createLeaseRegistry } from '../utils/leaseRegistry';

interface InputChannels {
  /** One channel per client: the agent ends a channel when another opens with the same token. */
  getChannel: (client: InputClient) => InputChannel;
  /** Keeps `channel` open until the returned function, which also releases its inputs, is called. */
  retainChannel: (channel: InputChannel) => () => void;
}

export function createInputChannels(): InputChannels {
  const channels = new WeakMap<InputClient, InputChannel>();
  const acquireLease = createLeaseRegistry((channel: InputChannel) => channel.closeChannel());

  return {
    getChannel(client) {
      const channel = channels.get(client) ?? new InputChannel(client);
      channels.set(client, channel);
      return channel;
    },

    retainChannel(channel) {
      const releaseLease = acquireLease(channel);
      channel.openChannel();
      return () => {
        channel.releaseInputs();
        releaseLease();
      };
    },
  };
}
