import { DeviceEventEmitter, NativeModules, Platform } from 'react-native';

export const HOME_WIFI_DETAILS = { ipAddress: '192.168.1.20', subnet: '255.255.255.0' };

/** A connection without internet access. Only Android reports reachability natively. */
export function buildNativeState(type: string, details: object = {}): object {
  return {
    type,
    details,
    isConnected: type !== 'none' && type !== 'unknown',
    ...(Platform.OS === 'android' && { isInternetReachable: false }),
  };
}

export function emitNativeState(state: object): void {
  DeviceEventEmitter.emit('netInfo.networkStatusDidChange', state);
}

export const fakeNetInfoModule = {
  getCurrentState: jest.fn(() => Promise.resolve(buildNativeState('wifi', HOME_WIFI_DETAILS))),
  configure: jest.fn(),
  addListener: jest.fn(),
  removeListeners: jest.fn(),
};

// jest-expo defines this module with a getter, so an assignment has no effect.
Object.defineProperty(NativeModules, 'RNCNetInfo', { value: fakeNetInfoModule });
