import { buildNativeError, fakeUdpModule } from './testing/fakeUdpModule';
import { TimeoutError } from '@armrest/shared';
import { DeviceEventEmitter } from 'react-native';
import { openUdpSocket } from './udpSocket';

const DATAGRAM = Uint8Array.of(1, 2, 255);
const DATAGRAM_BASE64 = 'AQL/';

function getSocketId() {
  return fakeUdpModule.createSocket.mock.calls[0][0];
}

function emitDatagram() {
  const event = { data: DATAGRAM_BASE64, address: '192.168.1.50', port: 1900 };
  DeviceEventEmitter.emit(`udp-${getSocketId()}-data`, event);
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  // The library logs each call in a development build.
  jest.spyOn(console, 'log').mockImplementation();
});

test('binds an ephemeral port and enables broadcast', async () => {
  await openUdpSocket();

  expect(fakeUdpModule.bind.mock.calls[0].slice(1, 3)).toEqual([0, '0.0.0.0']);
  expect(fakeUdpModule.setBroadcast).toHaveBeenCalledWith(
    getSocketId(),
    true,
    expect.any(Function),
  );
});

test('rejects and closes the socket when the bind fails', async () => {
  fakeUdpModule.bind.mockImplementationOnce((_id, _port, _address, _options, callback) =>
    callback(buildNativeError('Permission denied')),
  );

  await expect(openUdpSocket()).rejects.toThrow('UDP bind failed: reason=Permission denied');
  expect(fakeUdpModule.close).toHaveBeenCalledTimes(1);
});

test('sends the whole datagram to the address and port', async () => {
  const socket = await openUdpSocket();

  await socket.sendDatagram(DATAGRAM, '192.168.1.255', 9);

  expect(fakeUdpModule.send.mock.calls[0].slice(1, 4)).toEqual([
    DATAGRAM_BASE64,
    9,
    '192.168.1.255',
  ]);
});

test('rejects a refused datagram with the native reason', async () => {
  const socket = await openUdpSocket();
  fakeUdpModule.send.mockImplementationOnce((_id, _base64, _port, _address, callback) =>
    callback(buildNativeError('No route to host')),
  );

  await expect(socket.sendDatagram(DATAGRAM, '192.168.1.255', 9)).rejects.toThrow(
    'UDP send failed: address=192.168.1.255 port=9 reason=No route to host',
  );
});

test('times out when the native module never reports the result of a send', async () => {
  const socket = await openUdpSocket();
  fakeUdpModule.send.mockImplementationOnce(() => undefined);

  const sendResult = socket.sendDatagram(DATAGRAM, '192.168.1.255', 9);
  jest.runAllTimers();

  await expect(sendResult).rejects.toBeInstanceOf(TimeoutError);
});

test("delivers a datagram with its sender's address", async () => {
  const onDatagram = jest.fn();
  await openUdpSocket(onDatagram);

  emitDatagram();

  expect(onDatagram.mock.calls).toEqual([[DATAGRAM, '192.168.1.50']]);
});

test('delivers nothing after close()', async () => {
  const onDatagram = jest.fn();
  const socket = await openUdpSocket(onDatagram);

  socket.close();
  emitDatagram();

  expect(onDatagram).not.toHaveBeenCalled();
});

test('tolerates the native error that a second close() causes', async () => {
  const socket = await openUdpSocket();

  socket.close();
  socket.close();

  expect(() => jest.runAllTimers()).not.toThrow();
});
