import { createHash } from 'node:crypto';
import { concatBytes, hexToBytes, utf8ToBytes } from '@noble/hashes/utils.js';
import fc from 'fast-check';
import { FakeByteSocket } from './testing/fakeByteSocket';
import { splitBytes } from './testing/splitBytes';
import { openWebSocket } from './webSocket';

const SEED = 6455;
const HANDSHAKE = { host: '127.0.0.1:8747', path: '/v1/input', timeoutMs: 1000 };
/** The text messages `é` and `b`. */
const TEXT_FRAMES = hexToBytes('8102c3a9810162');

function startHandshake() {
  const socket = new FakeByteSocket();
  const opening = openWebSocket(socket, HANDSHAKE);
  const handshakeKey = /Sec-WebSocket-Key: (\S+)/.exec(socket.writtenText)?.[1];
  const acceptKey = createHash('sha1')
    .update(`${handshakeKey}258EAFA5-E914-47DA-95CA-C5AB0DC85B11`)
    .digest('base64');
  const listener = { onText: jest.fn(), onClose: jest.fn() };
  return { socket, opening, listener, upgradeResponse: buildUpgradeResponse(acceptKey) };
}

function buildUpgradeResponse(acceptKey: string): string {
  const headers = `Connection: Upgrade\r\nUpgrade: WebSocket\r\nSec-WebSocket-Accept: ${acceptKey}`;
  return `HTTP/1.1 101 Switching Protocols\r\n${headers}\r\n\r\n`;
}

async function openConnection() {
  const { socket, opening, listener, upgradeResponse } = startHandshake();
  socket.emitData(upgradeResponse);
  const connection = await opening;
  connection.setListener(listener);
  return { socket, connection, listener };
}

test('delivers the messages that follow the handshake when both are split at any bytes', async () => {
  const property = fc.asyncProperty(fc.array(fc.nat()), async (offsets) => {
    const { socket, opening, listener, upgradeResponse } = startHandshake();

    socket.emitData(...splitBytes(concatBytes(utf8ToBytes(upgradeResponse), TEXT_FRAMES), offsets));
    (await opening).setListener(listener);

    expect(listener.onText.mock.calls).toEqual([['é'], ['b']]);
  });
  await fc.assert(property, { seed: SEED });
});

test('reports a close that precedes the first listener', async () => {
  const { socket, opening, listener, upgradeResponse } = startHandshake();

  socket.emitData(upgradeResponse);
  socket.emitClose();
  (await opening).setListener(listener);

  expect(listener.onClose).toHaveBeenCalledTimes(1);
});

test.each([
  ['a wrong accept key', buildUpgradeResponse('d3Jvbmc=')],
  ['status 200', 'HTTP/1.1 200 OK\r\nContent-Length: 0\r\n\r\n'],
])('closes the socket after a handshake response with %s', async (_title, response) => {
  const { socket, opening } = startHandshake();

  socket.emitData(response);

  await expect(opening).rejects.toThrow('upgrade was not accepted');
  expect(socket.isClosed).toBe(true);
});

test('sends several messages in one socket write', async () => {
  const { socket, connection } = await openConnection();
  const handshakeWriteCount = socket.writes.length;

  connection.sendText('a', 'b', 'c');

  expect(socket.writes).toHaveLength(handshakeWriteCount + 1);
});

test('delivers the messages before a protocol violation, then reports it', async () => {
  const { socket, listener } = await openConnection();

  socket.emitData(concatBytes(TEXT_FRAMES, hexToBytes('ffff')));

  expect(listener.onText).toHaveBeenCalledTimes(2);
  expect(listener.onClose.mock.calls).toEqual([[expect.any(Error)]]);
  expect(socket.isClosed).toBe(true);
});

test('calls no listener after close(), even for a message in the same chunk', async () => {
  const { socket, connection, listener } = await openConnection();
  listener.onText.mockImplementation(() => connection.close());

  socket.emitData(TEXT_FRAMES);
  socket.emitClose();

  expect(listener.onText).toHaveBeenCalledTimes(1);
  expect(listener.onClose).not.toHaveBeenCalled();
});
