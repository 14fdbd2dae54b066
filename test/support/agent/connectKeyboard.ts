import { InputChannel } from '@armrest/mobile/src/services/input/inputChannel';
import { createKeyboardDraftStore } from '@armrest/mobile/src/services/input/keyboard/keyboardDraft';
import { RemoteKeyboard } from '@armrest/mobile/src/services/input/keyboard/remoteKeyboard';
import type { DisplaySession } from '@armrest/shared';
import { createInMemoryBox, DEVICE_CREATION_MS } from './createInMemoryBox';
import { InMemoryInputClient } from './inMemoryInputClient';
import { registerCleanup } from '../cleanup';

/** Covers a heartbeat timeout, a reconnect and the typing of 630 characters. */
export function finishTyping(): Promise<void> {
  return jest.advanceTimersByTimeAsync(15_000);
}

/** The app's keyboard on an in-memory box. It needs fake timers. */
export async function connectKeyboard(session: DisplaySession = 'game') {
  const box = createInMemoryBox();
  box.systemd.setSession(session);
  const registry = box.createRegistry();
  registerCleanup(() => box.machine.removePath('/'));

  async function connectPhone(deviceId: string) {
    const client = new InMemoryInputClient(registry, deviceId);
    const channel = new InputChannel(client);
    const keyboard = new RemoteKeyboard(channel, createKeyboardDraftStore());
    channel.openChannel();
    await jest.advanceTimersByTimeAsync(DEVICE_CREATION_MS + 100);

    function sendText(text: string) {
      keyboard.changeText(text);
      keyboard.sendDraft();
    }

    /** Also waits for a real file read, which no amount of fake time completes. */
    async function waitForResult() {
      while (keyboard.draftStore.getState().isSending) await jest.advanceTimersByTimeAsync(100);
    }

    return {
      client,
      channel,
      keyboard,
      sendText,
      waitForResult,
      getDraft: keyboard.draftStore.getState,
    };
  }

  return { ...box, ...(await connectPhone('first')), connectPhone };
}
