import { once } from 'node:events';
import { get } from 'node:http';
import { connect } from 'node:net';
import { text } from 'node:stream/consumers';
import type { QrPayload } from '@armrest/shared';
import { renderSVG } from 'uqr';
import type { LinuxHost } from '../host/linuxHost.types';
import { createTestHost, writeHostFiles } from '../testing/createTestHost';
import { servePinPage } from './pinPageServer';
import { PinSession } from './pinSession';

const QR_PAYLOAD: QrPayload = {
  v: 1,
  host: '<b>box.local',
  ip: '192.168.1.40',
  port: 9000,
  fp: 'ab'.repeat(32),
  code: '024680',
};

// The server's side of a connection always belongs to the agent's user.
const OWN_SOCKET = { table: 'tcp', address: '0100007F', state: '01', userId: process.getuid() };

let host: LinuxHost;
let session: PinSession;
let pageUrl: string;

beforeEach(async () => {
  host = createTestHost();
  session = new PinSession(host, QR_PAYLOAD);
  pageUrl = await servePinPage(host, session);
});

afterEach(() => session.closePin({ status: 'cancelled' }));

function formatSocketRow({ address, state, userId }: typeof OWN_SOCKET, ports: number[]): string {
  const endpoints = ports.map((port) => `${address}:${port.toString(16).toUpperCase()}`).join(' ');
  return `   0: ${endpoints} ${state} 00000000:00000000 00:00000000 00000000  ${userId}        0 1\n`;
}

/** Connects, lists both ends of the connection in the host's socket table, then sends the request. */
async function startRequest(url: string, headers = {}, clientSocket = OWN_SOCKET) {
  const socket = connect(Number(new URL(url).port), '127.0.0.1');
  await once(socket, 'connect');
  writeHostFiles(host, {
    [`/proc/net/${clientSocket.table}`]:
      formatSocketRow(OWN_SOCKET, [socket.remotePort, socket.localPort]) +
      formatSocketRow(clientSocket, [socket.localPort, socket.remotePort]),
  });
  return get(url, { headers, createConnection: () => socket });
}

async function fetchUrl(url: string, headers = {}, clientSocket = OWN_SOCKET) {
  const [response] = await once(await startRequest(url, headers, clientSocket), 'response');
  return { status: response.statusCode, body: await text(response) };
}

test.each([
  ['PIN', '<span>0</span><span>2</span><span>4</span><span>6</span><span>8</span><span>0</span>'],
  ['QR code', renderSVG(JSON.stringify(QR_PAYLOAD), { border: 4 })],
  ['hostname as text', '&lt;b&gt;box.local'],
  ['address with a custom port', '192.168.1.40:9000'],
])('shows the %s', async (_part, expectedMarkup) => {
  expect((await fetchUrl(pageUrl)).body).toContain(expectedMarkup);
});

test('rejects another Host', async () => {
  expect(await fetchUrl(pageUrl, { Host: 'rebound.example' })).toEqual({ status: 403, body: '' });
});

test.each([
  ['belongs to another user', { userId: OWN_SOCKET.userId + 1 }],
  ['is closing, so that the kernel no longer reports its owner', { state: '05' }],
  ['is not in the socket table', { address: '0200007F' }],
])('rejects a client whose socket %s', async (_description, socketFields) => {
  const response = await fetchUrl(pageUrl, {}, { ...OWN_SOCKET, ...socketFields });

  expect(response).toEqual({ status: 403, body: '' });
});

test("serves the agent's user on an IPv6 socket with a mapped address", async () => {
  const clientSocket = {
    ...OWN_SOCKET,
    table: 'tcp6',
    address: '0000000000000000FFFF00000100007F',
  };

  expect((await fetchUrl(pageUrl, {}, clientSocket)).status).toBe(200);
});

test('serves nothing at another path', async () => {
  expect((await fetchUrl(new URL(pageUrl).origin)).status).toBe(404);
});

test('sends the paired phone to a waiting page', async () => {
  const request = await startRequest(`${pageUrl}/outcome`, { Expect: '100-continue' });
  await once(request, 'continue');

  session.closePin({ status: 'paired', deviceName: 'Pixel' });

  const [response] = await once(request, 'response');
  expect(JSON.parse(await text(response))).toEqual({ status: 'paired', deviceName: 'Pixel' });
});

test('stops listening when the PIN closes', async () => {
  session.closePin({ status: 'expired' });
  await session.outcome;

  await expect(fetchUrl(pageUrl)).rejects.toMatchObject({ code: 'ECONNREFUSED' });
});

test('a PIN expires after five minutes', async () => {
  jest.useFakeTimers();
  const { outcome } = new PinSession(createTestHost(), QR_PAYLOAD);

  jest.advanceTimersByTime(300_000);
  jest.useRealTimers();

  expect(await outcome).toEqual({ status: 'expired' });
});
