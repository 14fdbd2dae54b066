import { once } from 'node:events';
import { text } from 'node:stream/consumers';
import { fetchTelemetry } from '@armrest/mobile/src/services/agent/api/telemetry.api';
import { connectRawSocket } from '../../support/agent/connectRawSocket';
import { pairClient } from '../../support/agent/pairClient';
import { registerCleanup } from '../../support/cleanup';
import { waitUntil } from '../../support/waitUntil';
import { startClientWithInput, UNINTERRUPTED_PRESS } from './startClientWithInput';

const REQUEST_HEAD = 'GET /v1/info HTTP/1.1\r\nHost: box\r\n';
const PAIRING_HEAD = 'POST /v1/pairing/start HTTP/1.1\r\nHost: box\r\nContent-Length: 99\r\n';

async function startWithRawClient() {
  const phone = await startClientWithInput();
  async function sendBytes(bytes: string) {
    const socket = await connectRawSocket(phone.simulatedBox.agent.port);
    registerCleanup(() => socket.destroy());
    socket.write(bytes);
    return socket;
  }
  const sendOnSockets = (socketCount: number, bytes: string) =>
    Promise.all(Array.from({ length: socketCount }, () => sendBytes(bytes)));
  return { ...phone, sendBytes, sendOnSockets };
}

async function startWithSecondChannel() {
  const phone = await startClientWithInput();
  const { client } = await pairClient(phone.network, await phone.simulatedBox.openPairing());
  const webSocket = await client.openWebSocket('/v1/input');
  const listener = { onText: jest.fn(), onClose: jest.fn() };
  webSocket.setListener(listener);
  await waitUntil(() => listener.onText.mock.calls.length > 0);
  return { ...phone, webSocket, listener };
}

test.each([
  ['headers', REQUEST_HEAD],
  ['body', `${PAIRING_HEAD}\r\n{`],
])('a phone keeps working while 128 clients stall in their %s', async (_part, bytes) => {
  const { client, pressButton, sendBytes, sendOnSockets } = await startWithRawClient();
  const oldestSocket = (await sendBytes(bytes)).resume();

  await sendOnSockets(127, bytes);
  await waitUntil(() => oldestSocket.destroyed);

  expect(await pressButton()).toEqual(UNINTERRUPTED_PRESS);
  expect(await fetchTelemetry(client, [])).toMatchObject({ cpuTempC: 64 });
});

test('a flood of requests without a token is refused while input flows', async () => {
  const { pressButton, sendOnSockets } = await startWithRawClient();

  const sockets = await sendOnSockets(100, `${REQUEST_HEAD}Connection: close\r\n\r\n`);

  expect(await pressButton()).toEqual(UNINTERRUPTED_PRESS);
  const responses = await Promise.all(sockets.map((socket) => text(socket)));
  expect(responses.join('').match(/HTTP\/1\.1 401/g)).toHaveLength(100);
});

test.each([
  ['plain requests', ''],
  ['requests with an unknown expectation', 'Expect: nothing\r\n'],
])('a client that pipelines 10,000 %s is disconnected, and input flows', async (_title, header) => {
  const { pressButton, sendBytes } = await startWithRawClient();

  const socket = (await sendBytes(`${REQUEST_HEAD}${header}\r\n`.repeat(10_000))).resume();
  await waitUntil(() => socket.destroyed);

  expect(socket.bytesRead).toBeLessThan(10_000);
  expect(await pressButton()).toEqual(UNINTERRUPTED_PRESS);
});

test.each([
  ['bytes that are not HTTP', 400, '\0'.repeat(1000)],
  ['20 KB of headers', 431, `${REQUEST_HEAD}Cookie: ${'a'.repeat(20_000)}\r\n\r\n`],
])('a client that sends %s gets status %i, and input flows', async (_title, status, bytes) => {
  const { pressButton, sendBytes } = await startWithRawClient();

  const [response] = await once(await sendBytes(bytes), 'data');

  expect(String(response)).toContain(`HTTP/1.1 ${status}`);
  expect(await pressButton()).toEqual(UNINTERRUPTED_PRESS);
});

test('a flood of input from one phone loses no message, of its own or of another', async () => {
  const { simulatedBox, pressButton, webSocket, listener } = await startWithSecondChannel();
  const movements = Array<string>(10_000).fill('{"t":"rel","dx":1,"dy":0}');

  webSocket.sendText(...movements, '{"t":"ping","id":1}');

  expect(await pressButton()).toEqual(UNINTERRUPTED_PRESS);
  await waitUntil(() => listener.onText.mock.calls.length === 2);
  expect(simulatedBox.input.getMouseState(2)).toMatchObject({ x: movements.length });
});

test('a message above 64 KiB closes only its own channel, and releases its buttons', async () => {
  const { simulatedBox, pressButton, webSocket, listener } = await startWithSecondChannel();

  webSocket.sendText('{"t":"btn","b":"B","d":1}', ' '.repeat(64 * 1024 + 1));
  await waitUntil(() => listener.onClose.mock.calls.length === 1);

  expect(await pressButton()).toEqual(UNINTERRUPTED_PRESS);
  expect(simulatedBox.input.getButtonEdges(2)).toHaveLength(2);
});
