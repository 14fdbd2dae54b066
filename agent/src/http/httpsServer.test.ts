import { once } from 'node:events';
import https from 'node:https';
import { connect as connectTcp, type Socket } from 'node:net';
import { connect as connectTls } from 'node:tls';
import { WebSocket } from 'ws';
import { PhoneChannel } from '../input/phoneChannel';
import { createMockDevice } from '../testing/createMockDevice';
import { createTestHost } from '../testing/createTestHost';
import { pairDevice, sendRequest, startTestAgent } from '../testing/startTestAgent';
import * as peerAddress from './peerAddress';

async function openSilentConnection(port: number): Promise<Socket> {
  const socket = connectTcp(port, '127.0.0.1');
  await once(socket, 'connect');
  return socket.resume();
}

afterEach(() => jest.useRealTimers().restoreAllMocks());

test('keeps a connection alive for 60 s', async () => {
  const { port } = await startTestAgent();
  const socket = connectTls(port, '127.0.0.1', { rejectUnauthorized: false });

  socket.write('GET /v1/info HTTP/1.1\r\nHost: testbox.local\r\n\r\n');
  const [response] = await once(socket.setEncoding('utf8'), 'data');
  socket.destroy();

  expect(response).toContain('Keep-Alive: timeout=60');
});

test("turns off the runtime's periodic check of connections", async () => {
  const createServer = jest.spyOn(https, 'createServer');

  await startTestAgent();

  expect(createServer.mock.results[0].value.connectionsCheckingInterval).toBe(2 ** 31 - 1);
});

describe('with a slow client', () => {
  const REQUEST_HEAD = 'GET /v1/info HTTP/1.1\r\nHost: box\r\n';

  async function connectToNewAgent() {
    const { port } = await startTestAgent();
    jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate'] });
    const socket = connectTls(port, '127.0.0.1', { rejectUnauthorized: false });
    await once(socket, 'secureConnect');
    const closed = new Promise((resolve) => socket.on('error', resolve).on('close', resolve));
    return { socket: socket.setEncoding('utf8').resume(), closed };
  }

  test('closes a connection whose first headers are incomplete after 20 s', async () => {
    const { socket, closed } = await connectToNewAgent();
    socket.write(REQUEST_HEAD);

    jest.advanceTimersByTime(20_000);
    await closed;

    expect(socket.bytesRead).toBe(0);
  });

  test('serves a second request 59 s after the first', async () => {
    const { socket } = await connectToNewAgent();
    socket.write(`${REQUEST_HEAD}\r\n`);
    await once(socket, 'data');

    jest.advanceTimersByTime(59_000);
    socket.write(`${REQUEST_HEAD}\r\n`);

    expect(await once(socket, 'data')).toEqual([expect.stringContaining('HTTP/1.1 401')]);
  });
});

test('applies no request timeout to an input channel', async () => {
  const createInputDevice = () => Promise.resolve(createMockDevice());
  const agent = await startTestAgent(createTestHost({}, { createInputDevice }));
  jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate'] });
  const headers = { Authorization: `Bearer ${await pairDevice(agent)}` };
  // Disables the channel's own heartbeat timeout.
  jest.spyOn(PhoneChannel.prototype, 'closeChannel').mockReturnValueOnce();
  const url = `wss://127.0.0.1:${agent.port}/v1/input`;
  const webSocket = new WebSocket(url, { headers, rejectUnauthorized: false });
  await once(webSocket, 'message');

  jest.advanceTimersByTime(300_000);
  webSocket.ping();

  const firstEvent = Promise.race(
    ['pong', 'close'].map((eventName) => once(webSocket, eventName).then(() => eventName)),
  );
  expect(await firstEvent).toBe('pong');
});

test('serves a paired phone while 128 silent connections are open', async () => {
  const agent = await startTestAgent();
  const token = await pairDevice(agent);
  const oldestClosed = once(await openSilentConnection(agent.port), 'close');
  await Promise.all(Array.from({ length: 127 }, () => openSilentConnection(agent.port)));

  const response = await sendRequest(agent, 'GET /v1/info', { token });

  expect(response.status).toBe(200);
  await oldestClosed;
});

test("evicts a silent connection instead of a paired phone's older one", async () => {
  const agent = await startTestAgent();
  const token = await pairDevice(agent);
  const phoneSocket = connectTls(agent.port, '127.0.0.1', { rejectUnauthorized: false });
  phoneSocket.write(`GET /v1/info HTTP/1.1\r\nHost: box\r\nAuthorization: Bearer ${token}\r\n\r\n`);
  await once(phoneSocket, 'data');
  const silentSocket = await openSilentConnection(agent.port);
  const firstClosed = Promise.race([
    once(phoneSocket, 'close').then(() => 'phone'),
    once(silentSocket, 'close').then(() => 'silent'),
  ]);

  await Promise.all(Array.from({ length: 127 }, () => openSilentConnection(agent.port)));

  expect(await firstClosed).toBe('silent');
});

test('closes the connection of a peer outside the LAN before the TLS handshake', async () => {
  const agent = await startTestAgent();
  jest.spyOn(peerAddress, 'isLanPeer').mockReturnValue(false);

  const response = sendRequest(agent, 'POST /v1/pairing/pin');

  await expect(response).rejects.toMatchObject({ code: 'ECONNRESET' });
});
