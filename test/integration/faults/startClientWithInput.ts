import { connectInputChannel } from '../../support/agent/connectInputChannel';
import { startPairedClient } from '../../support/agent/startPairedClient';
import { registerCleanup } from '../../support/cleanup';
import { waitUntil } from '../../support/waitUntil';

export const UNINTERRUPTED_PRESS = { pressedButtons: ['A'], reconnectCount: 0 };

/** A paired client with a connected input channel. */
export async function startClientWithInput() {
  const fixture = await startPairedClient();
  const { input } = fixture.simulatedBox;
  const channel = await connectInputChannel(fixture.client);
  registerCleanup(() => channel.closeChannel());

  /** Presses A, and resolves when the pad has received it. */
  async function pressButton() {
    channel.setButton('A', true);
    await waitUntil(() => input.getButtonEdges().length > 0);
    return {
      pressedButtons: input.getPadState()?.pressedButtons,
      reconnectCount: channel.statusStore.getState().reconnectCount,
    };
  }

  return { ...fixture, pressButton };
}
