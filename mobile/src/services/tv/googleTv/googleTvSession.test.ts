import { FakeByteSocket } from '../../network/testing/fakeByteSocket';
import { createTvClient } from '../tvClient';
import { createTvEndpoint } from '../tvPairing';
import { encodeFrame } from './protobuf';

const peerPublicKey = { modulusHex: 'c1', exponentHex: '10001' };

function createClient() {
  const socket = new FakeByteSocket();
  const connectTls = jest.fn().mockResolvedValue({ socket, peerPublicKey });
  const client = createTvClient({
    platform: {
      deviceName: 'Test phone',
      sockets: { connectTls, connectTcp: jest.fn() },
      keychain: { getSecret: async () => 'PEM', setSecret: jest.fn(), deleteSecret: jest.fn() },
    },
    endpoint: createTvEndpoint({ kind: 'googletv', ip: '127.0.1.21' }),
    sendWakePackets: jest.fn(),
  });
  return { client, socket, connectTls };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test.each([
  [
    'error:10000416:SSL routines:OPENSSL_internal:SSLV3_ALERT_CERTIFICATE_UNKNOWN',
    'pairing_required',
  ],
  [
    'The operation couldn’t be completed. (kCFStreamErrorDomainSSL error -9829.)',
    'pairing_required',
  ],
  ['Connection reset by peer', 'unreachable'],
])('reads the socket error %j as %s', async (message, connection) => {
  const { client, socket } = createClient();
  socket.emitClose(new Error(message));

  await expect(client.connect()).resolves.toMatchObject({ connection });
});

test('reads a TV that sends nothing after the TLS handshake as unreachable', async () => {
  const { client } = createClient();

  void client.connect();
  await jest.advanceTimersByTimeAsync(5000);

  expect(client.getState().connection).toBe('unreachable');
});

test('connects on a retry to a TV that was slow', async () => {
  const { client, connectTls } = createClient();
  void client.connect();
  await jest.advanceTimersByTimeAsync(5000);
  const nextSocket = new FakeByteSocket();
  nextSocket.emitData(encodeFrame({ 40: { 1: 1 } }));
  connectTls.mockResolvedValue({ socket: nextSocket, peerPublicKey });

  await jest.advanceTimersByTimeAsync(500);

  expect(client.getState().connection).toBe('connected');
});

test('activates only the features that the TV supports', async () => {
  const { client, socket } = createClient();
  socket.emitData(
    encodeFrame({ 1: { 1: 0b0111 } }),
    encodeFrame({ 2: {} }),
    encodeFrame({ 40: {} }),
  );

  await client.connect();

  expect(socket.writes[1]).toEqual(encodeFrame({ 2: { 1: 0b0011 } }));
});

test('sends the power key once to a TV that is slow to report on', async () => {
  const { client, socket } = createClient();
  socket.emitData(encodeFrame({ 40: {} }));
  await client.connect();

  const result = client.setPower(true);
  await jest.advanceTimersByTimeAsync(10_000);
  socket.emitData(encodeFrame({ 40: { 1: 1 } }));

  await expect(result).resolves.toBe('confirmed');
  expect(socket.writes).toEqual([encodeFrame({ 10: { 1: 26, 2: 3 } })]);
});
