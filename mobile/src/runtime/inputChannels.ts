import { InputChannel } from '../services/input/inputChannel';
import type { InputClient } from '../services/input/inputConnection';
import {
  createKeyboardDraftStore,
  type KeyboardDraftStore,
} from '../services/input/keyboard/keyboardDraft';
import { RemoteKeyboard } from '../services/input/keyboard/remoteKeyboard';
import { createLeaseRegistry } from '../utils/leaseRegistry';

interface InputChannels {
  /** One channel per client: the agent ends a channel when another opens with the same token. */
  getChannel: (client: InputClient) => InputChannel;
  /** Each box has its own draft, which remains when pairing again replaces the box's client. */
  getKeyboard: (boxId: string, client: InputClient) => RemoteKeyboard;
  /** Keeps `channel` open until the returned function, which also releases its inputs, is called. */
  retainChannel: (channel: InputChannel) => () => void;
  /** Keeps the pad of `channel` plugged in until the returned function is called. */
  retainPad: (channel: InputChannel) => () => void;
}

export function createInputChannels(): InputChannels {
  const channels = new WeakMap<InputClient, InputChannel>();
  const keyboards = new WeakMap<InputClient, RemoteKeyboard>();
  const draftStoresByBoxId = new Map<string, KeyboardDraftStore>();
  const acquireLease = createLeaseRegistry((channel: InputChannel) => channel.closeChannel());
  const acquirePadLease = createLeaseRegistry((channel: InputChannel) =>
    channel.setPadMode('on_demand'),
  );

  function getChannel(client: InputClient): InputChannel {
    const channel = channels.get(client) ?? new InputChannel(client);
    channels.set(client, channel);
    return channel;
  }

  return {
    getChannel,

    getKeyboard(boxId, client) {
      const draftStore = draftStoresByBoxId.get(boxId) ?? createKeyboardDraftStore();
      const keyboard = keyboards.get(client) ?? new RemoteKeyboard(getChannel(client), draftStore);
      draftStoresByBoxId.set(boxId, draftStore);
      keyboards.set(client, keyboard);
      return keyboard;
    },

    retainChannel(channel) {
      const releaseLease = acquireLease(channel);
      channel.openChannel();
      return () => {
        channel.releaseInputs();
        releaseLease();
      };
    },

    retainPad(channel) {
      channel.setPadMode('always');
      return acquirePadLease(channel);
    },
  };
}
