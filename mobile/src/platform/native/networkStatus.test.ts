import {
  buildNativeState,
  emitNativeState,
  fakeNetInfoModule,
  HOME_WIFI_DETAILS,
} from './testing/fakeNetInfoModule';
import { AppState } from 'react-native';
import { watchNetworkStatus } from './networkStatus';

const HOME_SUBNET = { ipAddress: '192.168.1.20', subnetMask: '255.255.255.0' };

const onChange = jest.fn();
let stopWatching: () => void;

beforeEach(async () => {
  jest.useFakeTimers();
  jest.spyOn(AppState, 'addEventListener');
  jest.clearAllMocks();
  globalThis.fetch = jest.fn();
  stopWatching = watchNetworkStatus(onChange);
  await jest.runAllTimersAsync();
});

afterEach(() => stopWatching());

test('reports the current status to a new listener', () => {
  emitNativeState(buildNativeState('cellular'));
  const onOtherChange = jest.fn();

  watchNetworkStatus(onOtherChange)();

  expect(onOtherChange.mock.calls).toEqual([[{ isOnLocalNetwork: false, subnet: null }]]);
});

test.each(['wifi', 'ethernet'])('counts %s without internet access as local', (type) => {
  emitNativeState(buildNativeState('none'));
  emitNativeState(buildNativeState(type, HOME_WIFI_DETAILS));

  expect(onChange).toHaveBeenLastCalledWith({ isOnLocalNetwork: true, subnet: HOME_SUBNET });
});

test.each([
  ['none', false],
  ['cellular', false],
  ['vpn', true],
  ['unknown', true],
])('reports a %s connection as isOnLocalNetwork=%s', (type, isOnLocalNetwork) => {
  emitNativeState(buildNativeState(type));

  expect(onChange).toHaveBeenLastCalledWith({ isOnLocalNetwork, subnet: null });
});

test.each([{}, { ipAddress: '0.0.0.0', subnet: '0.0.0.0' }, { ipAddress: '192.168.1.20' }])(
  'reports no subnet for the Wi-Fi details %j',
  (details) => {
    emitNativeState(buildNativeState('wifi', details));

    expect(onChange).toHaveBeenLastCalledWith({ isOnLocalNetwork: true, subnet: null });
  },
);

test('sends no reachability request', () => {
  emitNativeState(buildNativeState('wifi', HOME_WIFI_DETAILS));

  expect(fetch).not.toHaveBeenCalled();
});

test('reads the status again on foreground', async () => {
  fakeNetInfoModule.getCurrentState.mockResolvedValueOnce(buildNativeState('cellular'));
  const [, onAppStateChange] = jest.mocked(AppState.addEventListener).mock.calls[0];

  onAppStateChange('active');
  await jest.runAllTimersAsync();

  expect(onChange).toHaveBeenLastCalledWith({ isOnLocalNetwork: false, subnet: null });
});

test('reports nothing after it is stopped', () => {
  stopWatching();
  onChange.mockClear();

  emitNativeState(buildNativeState('none'));

  expect(onChange).not.toHaveBeenCalled();
});
