import { getLatestNativeSocket } from './testing/fakeTcpModule';
import { TimeoutError } from '@armrest/shared';
import { DeviceEventEmitter } from 'react-native';
import { tcpSockets } from './tcpSockets';

const OPTIONS = { host: '192.168.1.40', port: 8747, timeoutMs: 1500 };

function createListener() {
  return { onData: jest.fn(), onClose: jest.fn() };
}

beforeEach(() => jest.useFakeTimers());

describe.each([
  { name: 'connectTcp', connect: () => tcpSockets.connectTcp(OPTIONS) },
  { name: 'connectTls', connect: async () => (await tcpSockets.connectTls(OPTIONS)).socket },
])('$name', ({ connect }) => {
  function startConnection() {
    const connection = connect();
    const nativeSocket = getLatestNativeSocket();
    nativeSocket.getPeerCertificate.mockResolvedValue({ modulus: 'C0FFEE', exponent: '0x10001' });
    return { connection, nativeSocket };
  }

  async function openConnection() {
    const { connection, nativeSocket } = startConnection();
    nativeSocket.emitConnect();
    const socket = await connection;
    const listener = createListener();
    socket.setListener(listener);
    return { socket, nativeSocket, listener };
  }

  test("connects to the address with Nagle's algorithm off", async () => {
    const { nativeSocket } = await openConnection();

    expect(nativeSocket.address).toEqual({ host: '192.168.1.40', port: 8747 });
    expect(nativeSocket.hasNoDelay).toBe(true);
  });

  test('writes only the bytes of a subarray', async () => {
    const { socket, nativeSocket } = await openConnection();

    socket.write(Uint8Array.of(1, 0, 255, 4).subarray(1, 3));

    expect(nativeSocket.writtenChunks).toEqual([[0, 255]]);
  });

  test('delivers data as a plain Uint8Array', async () => {
    const { nativeSocket, listener } = await openConnection();

    nativeSocket.emitData([0, 255]);

    expect(listener.onData.mock.calls[0][0]).toStrictEqual(Uint8Array.of(0, 255));
  });

  test('keeps data that precedes the connect event', async () => {
    const { connection, nativeSocket } = startConnection();
    const listener = createListener();

    nativeSocket.emitData([7]);
    nativeSocket.emitConnect();
    (await connection).setListener(listener);

    expect(listener.onData.mock.calls).toEqual([[Uint8Array.of(7)]]);
  });

  test('delivers nothing after close()', async () => {
    const { socket, nativeSocket, listener } = await openConnection();

    socket.close();
    nativeSocket.emitData([7]);
    await jest.runAllTimersAsync();

    expect(nativeSocket.isClosed).toBe(true);
    expect(listener.onData).not.toHaveBeenCalled();
    expect(listener.onClose).not.toHaveBeenCalled();
  });

  test('ignores a write after close()', async () => {
    const { socket } = await openConnection();

    socket.close();

    expect(() => socket.write(Uint8Array.of(1))).not.toThrow();
  });

  test('reports the native error text once', async () => {
    const { nativeSocket, listener } = await openConnection();

    nativeSocket.emitError('Broken pipe');
    await jest.runAllTimersAsync();

    expect(listener.onClose.mock.calls).toEqual([[new Error('Broken pipe')]]);
  });

  test('removes its native event listeners after a failed handshake', async () => {
    const initialCount = DeviceEventEmitter.listenerCount('data');
    const { connection, nativeSocket } = startConnection();

    nativeSocket.emitError('Connection reset');

    await expect(connection).rejects.toThrow('reason=Connection reset');
    expect(DeviceEventEmitter.listenerCount('data')).toBe(initialCount);
  });

  test('closes the native socket when the peer does not respond within timeoutMs', async () => {
    const { connection, nativeSocket } = startConnection();

    jest.advanceTimersByTime(OPTIONS.timeoutMs);

    await expect(connection).rejects.toBeInstanceOf(TimeoutError);
    expect(nativeSocket.isClosed).toBe(true);
  });

  test('skips setNoDelay when the peer closes immediately after connecting', async () => {
    const { connection, nativeSocket } = startConnection();
    const listener = createListener();

    nativeSocket.emitConnect();
    nativeSocket.emitEvent('end');
    (await connection).setListener(listener);

    expect(listener.onClose.mock.calls).toEqual([[undefined]]);
  });

  describe.each(['end', 'error', 'close'] as const)('on a native %s event', (eventName) => {
    test('rejects a pending connection with its address', async () => {
      const { connection, nativeSocket } = startConnection();

      nativeSocket.emitEvent(eventName);

      await expect(connection).rejects.toThrow('Connection failed: host=192.168.1.40 port=8747');
    });

    test('reports one close', async () => {
      const { nativeSocket, listener } = await openConnection();

      nativeSocket.emitEvent(eventName);
      await jest.runAllTimersAsync();

      expect(listener.onClose).toHaveBeenCalledTimes(1);
    });

    test('ignores a later write', async () => {
      const { socket, nativeSocket } = await openConnection();

      nativeSocket.emitEvent(eventName);
      socket.write(Uint8Array.of(1));

      expect(nativeSocket.writtenChunks).toEqual([]);
    });
  });
});
