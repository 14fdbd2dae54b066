import { NativeModules, Platform } from 'react-native';

type NativeCallback = (error?: unknown, result?: unknown) => void;

const openSocketIds = new Set<number>();

/** iOS passes a string to a callback; Android passes a plain object. */
export function buildNativeError(message: string): unknown {
  return Platform.OS === 'android' ? { code: 'error', message } : message;
}

function findSocketError(id: number): unknown {
  return openSocketIds.has(id) ? null : buildNativeError(`no client found with id ${id}`);
}

export const fakeUdpModule = {
  createSocket: jest.fn((id: number) => openSocketIds.add(id)),
  bind: jest.fn((id: number, port: number, address: string, _: object, callback: NativeCallback) =>
    callback(findSocketError(id), { address, port }),
  ),
  setBroadcast: jest.fn((id: number, _isEnabled: boolean, callback: NativeCallback) =>
    callback(findSocketError(id)),
  ),
  send: jest.fn(
    (id: number, _base64: string, _port: number, _address: string, callback: NativeCallback) =>
      callback(findSocketError(id)),
  ),
  close: jest.fn((id: number, callback: NativeCallback) => {
    const error = findSocketError(id);
    openSocketIds.delete(id);
    setTimeout(() => callback(error), 0);
  }),
};

NativeModules.UdpSockets = fakeUdpModule;
