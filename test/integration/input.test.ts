import { NEUTRAL_PAD_STATE } from '@armrest/dev/simulatedBox/input/deviceState';
import type { AgentClient } from '@armrest/mobile/src/services/agent/agentClient.types';
import { fetchLogPage } from '@armrest/mobile/src/services/agent/api/logs.api';
import type { ChannelStatus } from '@armrest/mobile/src/services/input/channelStatus';
import { connectInputChannel, waitForChannelState } from '../support/agent/connectInputChannel';
import { pairClient } from '../support/agent/pairClient';
import { startPairedClient } from '../support/agent/startPairedClient';
import { registerCleanup } from '../support/cleanup';
import { waitUntil } from '../support/waitUntil';

async function openChannel(client: AgentClient, expectedState?: ChannelStatus['state']) {
  const channel = await connectInputChannel(client, expectedState);
  registerCleanup(() => channel.closeChannel());
  return channel;
}

async function openPlainWebSocket(client: AgentClient) {
  const webSocket = await client.openWebSocket('/v1/input');
  const events: unknown[] = [];
  webSocket.setListener({ onText: (text) => events.push(JSON.parse(text)), onClose: jest.fn() });
  return { webSocket, events };
}

async function startConnectedChannel() {
  const { network, simulatedBox, client } = await startPairedClient();
  return {
    simulatedBox,
    client,
    input: simulatedBox.input,
    channel: await openChannel(client),
    pairAnotherPhone: async () =>
      (await pairClient(network, await simulatedBox.openPairing())).client,
  };
}

async function startWithHeldButton() {
  const fixture = await startConnectedChannel();
  fixture.channel.setButton('A', true);
  await waitUntil(() => fixture.input.getButtonEdges().length === 1);
  return fixture;
}

test('holds both sticks, a trigger, a D-pad diagonal and a button at once', async () => {
  const { channel, input } = await startConnectedChannel();

  channel.setAxes({ LX: -0.42, LY: 1 });
  channel.setAxes({ RX: 0.5, RY: -1, RT: 0.4 });
  channel.setButton('UP', true);
  channel.setButton('RIGHT', true);
  channel.setButton('X', true);
  await waitUntil(() => input.getButtonEdges().length === 3);

  expect(input.getPadState()).toEqual({
    pressedButtons: ['X', 'UP', 'RIGHT'],
    axes: { LX: -0.42, LY: 1, RX: 0.5, RY: -1, LT: 0, RT: 0.4 },
  });
});

test('moves, scrolls and clicks the mouse', async () => {
  const { channel, input } = await startConnectedChannel();

  channel.movePointer(12, -7);
  channel.scrollWheel(-1.5);
  channel.clickMouseButton('right');
  await waitUntil(() => input.getButtonEdges().length === 2);

  expect(input.getMouseState()).toEqual({ pressedButtons: [], x: 12, y: -7, scrollDetents: -1.5 });
  expect(input.getButtonEdges()[0]).toEqual({ button: 'right', isPressed: true });
});

test('the `text` message reports the characters that the layout lacks, and types the rest', async () => {
  const { client, simulatedBox } = await startPairedClient();
  const { webSocket, events } = await openPlainWebSocket(client);
  await waitUntil(() => events.length === 1);

  webSocket.sendText(JSON.stringify({ t: 'text', s: '“Pokémon” 🎮\n' }));
  await waitUntil(() => events.length === 2);

  expect(simulatedBox.input.getTypedText()).toBe('"Pokmon" \n');
  expect(events[1]).toMatchObject({ errorCode: 'untypable_character', characters: ['é', '🎮'] });
});

test('logs neither typed text nor its untypable characters', async () => {
  const { channel, client } = await startConnectedChannel();

  await channel.typeText({ id: 'first', text: 'hunter2' });
  await channel.typeText({ id: 'second', text: '🎮' });

  const page = await fetchLogPage(client, { unit: 'user/armrest-agent.service', cursor: null });
  expect(JSON.stringify(page)).toContain('Test phone');
  expect(JSON.stringify(page)).not.toMatch(/hunter2|🎮/u);
});

test('applies a button press while a long text is still being typed', async () => {
  const { channel, input } = await startConnectedChannel();

  void channel.typeText({ id: 'first', text: 'A'.repeat(2000) });
  channel.setButton('A', true);
  await waitUntil(() => input.getButtonEdges().length === 1);

  expect(input.getTypedText().length).toBeLessThan(2000);
});

test('releases a held button on a session change, then accepts new input', async () => {
  const { channel, input, simulatedBox } = await startWithHeldButton();

  simulatedBox.systemd.setSession('desktop');
  await waitUntil(() => channel.statusStore.getState().reconnectCount === 1);
  await waitForChannelState(channel, 'connected');
  channel.setButton('B', true);
  await waitUntil(() => input.getButtonEdges().length === 3);

  expect(input.getPadState()?.pressedButtons).toEqual(['B']);
  expect(input.getDeviceCounts()).toEqual({ createdCount: 6, destroyedCount: 3 });
});

test('keeps the pad, in its neutral state, across a plain reconnect', async () => {
  const { channel, input } = await startWithHeldButton();

  channel.closeChannel();
  channel.openChannel();
  await waitForChannelState(channel, 'connected');

  expect(input.getPadState()).toEqual(NEUTRAL_PAD_STATE);
  expect(input.getDeviceCounts()).toEqual({ createdCount: 3, destroyedCount: 0 });
});

test('recreates the devices on a deep reset', async () => {
  const { channel, input } = await startConnectedChannel();

  channel.performDeepReset();
  await waitForChannelState(channel, 'connected');

  expect(input.getDeviceCounts()).toEqual({ createdCount: 6, destroyedCount: 3 });
});

test('reconnects after the agent restarts', async () => {
  const { channel, input, simulatedBox } = await startWithHeldButton();

  await simulatedBox.stopAgent();
  await waitForChannelState(channel, 'reconnecting');
  await simulatedBox.startAgent();
  await waitForChannelState(channel, 'connected');

  expect(input.getPadState()).toEqual(NEUTRAL_PAD_STATE);
});

test('removes the pad and closes the channel when the token is revoked', async () => {
  const { channel, input, simulatedBox } = await startWithHeldButton();

  simulatedBox.revokeAllDevices();
  await waitForChannelState(channel, 'closed');

  expect(input.getPadState()).toBeNull();
  expect(channel.statusStore.getState().lastError?.errorCode).toBe('unauthorized');
});

test('gives a second phone its own pad', async () => {
  const { input, pairAnotherPhone } = await startWithHeldButton();
  const secondChannel = await openChannel(await pairAnotherPhone());

  secondChannel.setButton('Y', true);
  await waitUntil(() => input.getButtonEdges(2).length === 1);

  expect(input.getPadState(1)?.pressedButtons).toEqual(['A']);
  expect(input.getPadState(2)?.pressedButtons).toEqual(['Y']);
});

test('refuses the channel of a fifth phone', async () => {
  const { pairAnotherPhone } = await startConnectedChannel();
  await openChannel(await pairAnotherPhone());
  await openChannel(await pairAnotherPhone());
  await openChannel(await pairAnotherPhone());

  const fifthChannel = await openChannel(await pairAnotherPhone(), 'reconnecting');

  expect(fifthChannel.statusStore.getState().lastError?.errorCode).toBe('rate_limited');
});

test('connects on a deep reset once uinput access is granted', async () => {
  const { simulatedBox, client } = await startPairedClient();
  simulatedBox.input.hasUinputAccess = false;
  const channel = await openChannel(client, 'unavailable');

  simulatedBox.input.hasUinputAccess = true;
  channel.performDeepReset();
  await waitForChannelState(channel, 'connected');

  expect(simulatedBox.input.getPadState()).toEqual(NEUTRAL_PAD_STATE);
});

test.each([
  ['invalid_request', '{"t":"btn"'],
  ['payload_too_large', ' '.repeat(17 * 1024)],
])('responds with %s and keeps the channel open', async (errorCode, payload) => {
  const { client } = await startPairedClient();
  const { webSocket, events } = await openPlainWebSocket(client);

  webSocket.sendText(payload, '{"t":"ping","id":7}');
  await waitUntil(() => events.length === 3);

  expect(events).toMatchObject([{ t: 'ready' }, { t: 'error', errorCode }, { t: 'pong', id: 7 }]);
});

test('a client that sends no query has a pad at once, and receives no rumble', async () => {
  const { client, simulatedBox } = await startPairedClient();
  const { webSocket, events } = await openPlainWebSocket(client);
  await waitUntil(() => events.length === 1);

  simulatedBox.input.setRumble(0xffff, 0);
  webSocket.sendText('{"t":"ping","id":7}');
  await waitUntil(() => events.length >= 2);

  expect(simulatedBox.input.getPadState()).toEqual(NEUTRAL_PAD_STATE);
  expect(events).toMatchObject([{ t: 'ready' }, { t: 'pong' }]);
});

test('refuses an unknown pad mode', async () => {
  const { client } = await startPairedClient();

  await expect(
    client.sendRequest({ method: 'GET', path: '/v1/input?padMode=never' }),
  ).rejects.toThrow('padMode');
});

test('refuses a request that is no WebSocket upgrade', async () => {
  const { client } = await startPairedClient();

  await expect(client.sendRequest({ method: 'GET', path: '/v1/input' })).rejects.toMatchObject({
    errorCode: 'invalid_request',
  });
});
