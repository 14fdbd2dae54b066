// The executable has Bun's HTTP and WebSocket servers, whereas the other fault tests have Node's.
import type { AgentClient } from '@armrest/mobile/src/services/agent/agentClient.types';
import type { InputChannel } from '@armrest/mobile/src/services/input/inputChannel';
import { connectRawSocket } from '../support/agent/connectRawSocket';
import { waitUntil } from '../support/waitUntil';
import { ensureSetup, openInputChannel, pairPhone } from './guest/guestAgent';
import { GUEST_TIMEOUT_MS } from './guest/guestShell';

const REQUEST_HEAD = 'GET /v1/info HTTP/1.1\r\nHost: box\r\n';
const UNINTERRUPTED_CHANNEL = { state: 'connected', reconnectCount: 0 };

let secondClient: AgentClient;
let channel: InputChannel;

beforeAll(async () => {
  await ensureSetup();
  secondClient = await pairPhone();
  channel = await openInputChannel(await pairPhone());
});

afterAll(() => channel.closeChannel());

/** Resolves to the size of the response, when the agent has closed the connection. */
async function sendUntilClosed(bytes: string): Promise<number> {
  const socket = await connectRawSocket(Number(process.env.GUEST_AGENT_PORT));
  socket.resume().write(bytes);
  await waitUntil(() => socket.destroyed, GUEST_TIMEOUT_MS);
  return socket.bytesRead;
}

test('a client that stalls in its headers is disconnected, and an older channel is not', async () => {
  await sendUntilClosed(REQUEST_HEAD);

  expect(channel.statusStore.getState()).toMatchObject(UNINTERRUPTED_CHANNEL);
});

test('a client that pipelines 10,000 requests is disconnected', async () => {
  expect(await sendUntilClosed(`${REQUEST_HEAD}\r\n`.repeat(10_000))).toBeLessThan(10_000);
});

test('a message above 64 KiB closes only its own channel', async () => {
  const webSocket = await secondClient.openWebSocket('/v1/input');
  const onClose = jest.fn();
  webSocket.setListener({ onText: jest.fn(), onClose });

  webSocket.sendText(' '.repeat(64 * 1024 + 1));
  await waitUntil(() => onClose.mock.calls.length > 0, GUEST_TIMEOUT_MS);

  expect(String(onClose.mock.calls[0])).toContain('closeCode=1009');
  expect(channel.statusStore.getState()).toMatchObject(UNINTERRUPTED_CHANNEL);
});
