import { expireGuests } from '@armrest/dev/phone/otherPhones';
import { createAgentClient } from '@armrest/mobile/src/services/agent/agentClient';
import {
  channelEventSchema,
  inputMessageSchema,
  type ChannelEvent,
  type InputMessage,
} from '@armrest/shared';
import { connectInputChannel, waitForChannelState } from '../support/agent/connectInputChannel';
import { registerCleanup } from '../support/cleanup';
import { createTestHome } from '../support/createTestHome';
import { seedGuestPass } from '../support/phone/seedGuestPass';
import { createTestPhone } from '../support/phone/seedPhone';
import { installVirtualClock } from '../support/virtualClock';
import { waitUntil } from '../support/waitUntil';

const PAD_MESSAGES: InputMessage[] = [
  { t: 'btn', b: 'A', d: 1 },
  { t: 'axis', a: 'LX', v: 1 },
  { t: 'pad_mode', mode: 'always' },
  { t: 'ping', id: 1 },
  { t: 'release_inputs' },
  { t: 'recreate_devices' },
];
const REFUSED_MESSAGES: InputMessage[] = [
  { t: 'rel', dx: 5, dy: 5 },
  { t: 'click', b: 'left' },
  { t: 'mouse_button', b: 'left', d: 1 },
  { t: 'scroll', dy: 1 },
  { t: 'text', s: 'reboot' },
  { t: 'key', k: 'Enter' },
  { t: 'shortcut', m: ['Ctrl', 'Alt'], k: 't' },
  { t: 'type_text', id: 'text-1', s: 'reboot' },
  { t: 'query_text', id: 'text-1' },
];
const FINAL_PING_ID = 99;

async function startGuestClient() {
  const home = createTestHome();
  const phone = createTestPhone(home);
  const pass = await seedGuestPass(phone, home.pc);
  const { platform } = phone;
  return {
    home,
    client: createAgentClient({ platform, token: pass.token, getEndpoint: () => pass }),
  };
}

/** Resolves to the error codes with which the agent responds to `message`. */
async function sendAsGuest(message: InputMessage): Promise<string[]> {
  const { client } = await startGuestClient();
  const webSocket = await client.openWebSocket('/v1/input');
  registerCleanup(() => webSocket.close());
  const events: ChannelEvent[] = [];
  webSocket.setListener({
    onText: (text) => events.push(channelEventSchema.parse(JSON.parse(text))),
    onClose: jest.fn(),
  });

  webSocket.sendText(JSON.stringify(message), JSON.stringify({ t: 'ping', id: FINAL_PING_ID }));

  await waitUntil(() => events.some((event) => event.t === 'pong' && event.id === FINAL_PING_ID));
  return events.filter((event) => event.t === 'error').map(({ errorCode }) => errorCode);
}

async function startGuestChannel() {
  installVirtualClock();
  const { home, client } = await startGuestClient();
  const channel = await connectInputChannel(client);
  registerCleanup(() => channel.closeChannel());
  return { home, channel, input: home.pc.input };
}

test('tests every message type of the protocol', () => {
  const testedTypes = [...PAD_MESSAGES, ...REFUSED_MESSAGES].map(({ t }) => t);
  const protocolTypes = inputMessageSchema.options.map(({ shape }) => shape.t.value);

  expect(testedTypes.sort()).toEqual(protocolTypes.sort());
});

test.each(PAD_MESSAGES)('accepts $t from a guest', async (message) => {
  expect(await sendAsGuest(message)).toEqual([]);
});

test.each(REFUSED_MESSAGES)('refuses $t from a guest', async (message) => {
  expect(await sendAsGuest(message)).toEqual(['not_allowed']);
});

test("applies a guest's button, and not the click before it", async () => {
  const { channel, input } = await startGuestChannel();

  channel.clickMouseButton('left');
  channel.setButton('A', true);

  await waitUntil(() => input.getButtonEdges().length > 0);
  expect(input.getButtonEdges()).toEqual([{ button: 'A', isPressed: true }]);
});

test('releases a held button and ends the open channel when access expires', async () => {
  const { home, channel, input } = await startGuestChannel();
  channel.setButton('A', true);
  await waitUntil(() => input.getButtonEdges().length === 1);

  expireGuests(home);

  await waitForChannelState(channel, 'closed');
  expect(channel.statusStore.getState().lastError).toMatchObject({ errorCode: 'unauthorized' });
  expect(input.getButtonEdges().at(-1)).toEqual({ button: 'A', isPressed: false });
});
