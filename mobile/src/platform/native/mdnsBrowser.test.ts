import {
  emitScanEvent,
  failScans,
  fakeZeroconfModule,
  listScannedServiceTypes,
} from './testing/fakeZeroconfModule';
import { PermissionsAndroid, Platform } from 'react-native';
import type { MdnsBrowser, NetworkStatus } from '../network.types';
import { createMdnsBrowser } from './mdnsBrowser';

const NATIVE_BOX = {
  name: 'bazzite-3fa9',
  host: 'bazzite.local.',
  addresses: ['fe80::1', '192.168.1.40'],
  port: 8747,
  txt: { v: '1' },
};
const EXPECTED_BOX = {
  name: 'bazzite-3fa9',
  hostname: 'bazzite.local',
  ip: '192.168.1.40',
  port: 8747,
  txt: { v: '1' },
};

const PHONE_SUBNET = { ipAddress: '192.168.1.23', subnetMask: '255.255.255.0' };
const BOX_WITH_BRIDGES = {
  ...NATIVE_BOX,
  addresses: ['172.17.0.1', '192.168.122.1', '192.168.1.40'],
};

const watchNetworkStatus = jest.fn();
let mdns: MdnsBrowser;

function emitSubnet(subnet: NetworkStatus['subnet']): void {
  watchNetworkStatus.mock.lastCall[0]({ isOnLocalNetwork: true, subnet });
}

beforeEach(() => {
  jest.useFakeTimers();
  mdns = createMdnsBrowser(watchNetworkStatus);
});

describe('browseServices', () => {
  const onChange = jest.fn();
  let stopBrowsing: () => void;

  beforeEach(() => {
    onChange.mockClear();
    stopBrowsing = mdns.browseServices('armrest', onChange);
  });

  afterEach(() => stopBrowsing());

  test('reports a resolved service with its IPv4 address and no trailing dot', () => {
    emitScanEvent('armrest', 'Resolved', NATIVE_BOX);

    expect(onChange).toHaveBeenLastCalledWith([EXPECTED_BOX]);
  });

  test("prefers the address in the phone's subnet", () => {
    emitSubnet(PHONE_SUBNET);

    emitScanEvent('armrest', 'Resolved', BOX_WITH_BRIDGES);

    expect(onChange).toHaveBeenLastCalledWith([EXPECTED_BOX]);
  });

  test('prefers the hostname in the TXT record', () => {
    const txt = { host: 'bazzite.local' };
    const host = Platform.select({ ios: 'bazzite-3fa9.local.', android: '192.168.1.40' });

    emitScanEvent('armrest', 'Resolved', { ...NATIVE_BOX, host, txt });

    expect(onChange).toHaveBeenLastCalledWith([{ ...EXPECTED_BOX, txt }]);
  });

  test.each([
    ['is not resolved yet', 'Found', { name: 'steamdeck' }],
    ['has only an IPv6 address', 'Resolved', { name: 'steamdeck', addresses: ['fe80::2'] }],
    ['has no host or address', 'Resolved', { name: 'steamdeck', port: 8747, txt: {} }],
  ] as const)('omits a service that %s', (_description, eventName, fields) => {
    emitScanEvent('armrest', 'Resolved', NATIVE_BOX);
    emitScanEvent('armrest', eventName, fields);

    expect(onChange).toHaveBeenLastCalledWith([EXPECTED_BOX]);
  });

  test('drops a service that leaves the network', () => {
    emitScanEvent('armrest', 'Resolved', NATIVE_BOX);
    emitScanEvent('armrest', 'Remove', { name: NATIVE_BOX.name });

    expect(onChange).toHaveBeenLastCalledWith([]);
  });

  test('keeps the results of concurrent service types apart', () => {
    const onTvsChange = jest.fn();
    const stopBrowsingTvs = mdns.browseServices('airplay', onTvsChange);

    emitScanEvent('armrest', 'Resolved', NATIVE_BOX);
    emitScanEvent('airplay', 'Resolved', { ...NATIVE_BOX, name: 'TV' });
    stopBrowsingTvs();

    expect(onChange).toHaveBeenLastCalledWith([EXPECTED_BOX]);
    expect(onTvsChange).toHaveBeenLastCalledWith([{ ...EXPECTED_BOX, name: 'TV' }]);
  });

  test('continues when another browse of the same type stops', () => {
    const stopOtherBrowse = mdns.browseServices('armrest', jest.fn());

    stopOtherBrowse();
    emitScanEvent('armrest', 'Resolved', NATIVE_BOX);

    expect(onChange).toHaveBeenLastCalledWith([EXPECTED_BOX]);
  });

  test('restarts a scan that failed', () => {
    failScans('armrest');
    jest.runAllTimers();
    emitScanEvent('armrest', 'Resolved', NATIVE_BOX);

    expect(onChange).toHaveBeenLastCalledWith([EXPECTED_BOX]);
  });

  test('keeps its results when one service fails to resolve', () => {
    emitScanEvent('armrest', 'Resolved', NATIVE_BOX);
    emitScanEvent('armrest', 'Error', { code: 'TIMEOUT', serviceName: 'steamdeck' });
    jest.runAllTimers();

    expect(onChange).toHaveBeenLastCalledWith([EXPECTED_BOX]);
  });

  test('ends the native scan when stopped', () => {
    stopBrowsing();

    expect(listScannedServiceTypes()).toEqual([]);
  });

  test('cancels a pending restart when stopped', () => {
    failScans('armrest');
    stopBrowsing();
    jest.runAllTimers();

    expect(listScannedServiceTypes()).toEqual([]);
  });
});

describe('resolveService', () => {
  test('passes the name, the type and a timeout in seconds', async () => {
    fakeZeroconfModule.resolveService.mockResolvedValueOnce(NATIVE_BOX);

    await mdns.resolveService('armrest', 'bazzite-3fa9', 1500);

    expect(fakeZeroconfModule.resolveService.mock.lastCall).toEqual(
      Platform.select({
        ios: ['bazzite-3fa9', 'armrest', 'tcp', 'local.', { timeout: 1.5 }],
        android: ['bazzite-3fa9', 'armrest', 'tcp', 'local.', 'NSD', { timeout: 1.5 }],
      }),
    );
  });

  test.each([
    ['192.168.1.40', PHONE_SUBNET],
    ['172.17.0.1', { ...PHONE_SUBNET, ipAddress: '10.0.0.5' }],
    ['172.17.0.1', null],
  ])('selects %s for the phone subnet %j', async (expectedIp, subnet) => {
    emitSubnet(subnet);
    fakeZeroconfModule.resolveService.mockResolvedValueOnce(BOX_WITH_BRIDGES);

    const service = await mdns.resolveService('armrest', 'bazzite-3fa9', 1500);

    expect(service?.ip).toBe(expectedIp);
  });

  test('resolves one service while another is pending', async () => {
    fakeZeroconfModule.resolveService
      .mockReturnValueOnce(new Promise(() => undefined))
      .mockResolvedValueOnce(NATIVE_BOX);

    void mdns.resolveService('armrest', 'steamdeck', 1500);

    expect(await mdns.resolveService('armrest', 'bazzite-3fa9', 1500)).toEqual(EXPECTED_BOX);
  });

  test.each([
    [4000, 1],
    [60_000, 2],
  ])('a retry %i ms into an unanswered query makes %i native calls', async (delayMs, callCount) => {
    fakeZeroconfModule.resolveService.mockClear().mockReturnValue(new Promise(() => undefined));
    void mdns.resolveService('armrest', 'steamdeck', 1500);
    await jest.advanceTimersByTimeAsync(delayMs);

    void mdns.resolveService('armrest', 'steamdeck', 1500);

    expect(fakeZeroconfModule.resolveService).toHaveBeenCalledTimes(callCount);
  });

  test('returns null when the native module rejects', async () => {
    fakeZeroconfModule.resolveService.mockRejectedValueOnce(new Error('timed out'));

    expect(await mdns.resolveService('armrest', 'steamdeck', 1500)).toBeNull();
  });

  test('returns null after timeoutMs when the native module does not respond', async () => {
    fakeZeroconfModule.resolveService.mockReturnValueOnce(new Promise(() => undefined));

    const resolution = mdns.resolveService('armrest', 'steamdeck', 1500);
    jest.advanceTimersByTime(1500);

    expect(await resolution).toBeNull();
  });
});

describe('checkLocalNetworkAccess', () => {
  test.each(['granted', 'denied', 'unknown'])('reports %s', async (access) => {
    jest.spyOn(PermissionsAndroid, 'request').mockResolvedValue('denied');
    fakeZeroconfModule.checkLocalNetworkAccess.mockResolvedValueOnce(access);

    expect(await mdns.checkLocalNetworkAccess()).toBe(access);
  });

  test("never advertises the agent's service type", async () => {
    await mdns.checkLocalNetworkAccess();

    expect(fakeZeroconfModule.checkLocalNetworkAccess.mock.lastCall).toEqual(
      Platform.select({ ios: ['_armrest-probe._tcp', expect.any(Number)], android: [] }),
    );
  });
});
