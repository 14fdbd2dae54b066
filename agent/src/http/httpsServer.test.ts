import { once } from 'node:events';
import https from 'node:https';
import { connect as connectTcp, type Socket } from 'node:net';
import { connect as connectTls } from 'node:tls';
import { pairDevice, sendRequest, startTestAgent } from '../testing/startTestAgent';
import * as peerAddress from './peerAddress';

async function openSilentConnection(port: number): Promise<Socket> {
  const socket = connectTcp(port, '127.0.0.1');
  await once(socket, 'connect');
  return socket.resume();
}

afterEach(() => jest.restoreAllMocks());

test('keeps a connection alive for 60 s', async () => {
  const { port } = await startTestAgent();
  const socket = connectTls(port, '127.0.0.1', { rejectUnauthorized: false });

  socket.write('GET /v1/info HTTP/1.1\r\nHost: testbox.local\r\n\r\n');
  const [response] = await once(socket.setEncoding('utf8'), 'data');
  socket.destroy();

  expect(response).toContain('Keep-Alive: timeout=60');
});

test('responds with 408 to a client whose headers stay incomplete', async () => {
  const { createServer } = https;
  // Runs the agent's timeouts 200 times as fast.
  jest.spyOn(https, 'createServer').mockImplementation((options, listener) => {
    const headersTimeout = Number(options.headersTimeout) / 200;
    return createServer({ ...options, headersTimeout, connectionsCheckingInterval: 20 }, listener);
  });
  const { port } = await startTestAgent();
  const socket = connectTls(port, '127.0.0.1', { rejectUnauthorized: false });

  socket.write('GET /v1/info HTTP/1.1\r\nHost: box\r\n');
  const [response] = await once(socket.setEncoding('utf8'), 'data');
  socket.destroy();

  expect(response).toContain('HTTP/1.1 408');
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
