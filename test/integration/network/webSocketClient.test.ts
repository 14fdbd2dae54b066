import { once } from 'node:events';
import type { IncomingMessage } from 'node:http';
import type { AddressInfo } from 'node:net';
import { createNodeSockets } from '@armrest/dev/network/nodeSockets';
import { SimulatedNetwork } from '@armrest/dev/network/simulatedNetwork';
import { openWebSocket } from '@armrest/mobile/src/services/network/webSocket';
import { MAX_MESSAGE_BYTES } from '@armrest/mobile/src/services/network/webSocketFrames';
import { WebSocketServer, type WebSocket } from 'ws';
import { waitUntil } from '../../support/waitUntil';

const ADDRESS = { host: '127.0.1.40', port: 3000, timeoutMs: 10_000 };

let server: WebSocketServer;

async function connectToServer() {
  const network = new SimulatedNetwork();
  network.registerTcpPort(ADDRESS.host, ADDRESS.port, (server.address() as AddressInfo).port);
  const acceptance = once(server, 'connection');
  const socket = await createNodeSockets(network).connectTcp(ADDRESS);
  const connection = await openWebSocket(socket, { ...ADDRESS, path: '/' });
  const listener = { onText: jest.fn(), onPong: jest.fn(), onClose: jest.fn() };
  connection.setListener(listener);
  const [peer, request] = (await acceptance) as [WebSocket, IncomingMessage];
  return { connection, listener, peer, request };
}

async function waitForCall(callback: jest.Mock): Promise<unknown[]> {
  await waitUntil(() => callback.mock.calls.length > 0);
  return callback.mock.calls[0];
}

beforeEach(async () => {
  server = new WebSocketServer({ host: '127.0.0.1', port: 0 });
  await once(server, 'listening');
});

afterEach(async () => {
  server.clients.forEach((peer) => peer.terminate());
  server.close();
  await once(server, 'close');
});

test('sends no Origin header', async () => {
  const { request } = await connectToServer();

  expect(request.headers).not.toHaveProperty('origin');
});

test.each([0, 125, 126, 65_535, 65_536, MAX_MESSAGE_BYTES])(
  'exchanges a message of %i bytes with ws',
  async (byteCount) => {
    const { connection, listener, peer } = await connectToServer();
    const text = ''.padEnd(byteCount, 'abcde');
    peer.on('message', (data) => peer.send(data.toString()));

    connection.sendText(text);

    expect(await waitForCall(listener.onText)).toEqual([text]);
  },
);

test('joins fragments that split a character', async () => {
  const { listener, peer } = await connectToServer();
  const bytes = Buffer.from('🎮');

  peer.send(bytes.subarray(0, 1), { binary: false, fin: false });
  peer.send(bytes.subarray(1), { binary: false, fin: true });

  expect(await waitForCall(listener.onText)).toEqual(['🎮']);
});

test('ignores a binary message', async () => {
  const { listener, peer } = await connectToServer();

  peer.send(Buffer.from('binary'));
  peer.send('text');

  expect(await waitForCall(listener.onText)).toEqual(['text']);
});

test('answers a ping with its payload', async () => {
  const { peer } = await connectToServer();

  peer.ping('payload');
  const [payload] = await once(peer, 'pong');

  expect(payload.toString()).toBe('payload');
});

test('reports the pong that answers its ping', async () => {
  const { connection, listener } = await connectToServer();

  connection.sendPing();

  expect(await waitForCall(listener.onPong)).toEqual([]);
});

test('closes with code 1000', async () => {
  const { connection, peer } = await connectToServer();

  connection.close();
  const [closeCode] = await once(peer, 'close');

  expect(closeCode).toBe(1000);
});

test.each([
  [1000, undefined],
  [1008, new Error('WebSocket closed by peer: closeCode=1008 reason=invalid origin')],
])('reports a close by the peer with code %i', async (closeCode, expectedError) => {
  const { listener, peer } = await connectToServer();

  peer.close(closeCode, 'invalid origin');

  expect(await waitForCall(listener.onClose)).toEqual([expectedError]);
});
