import { symlinkSync } from 'node:fs';
import { resolveHostPath } from '../host/hostFiles';
import { createTestHost } from '../testing/createTestHost';
import { readWakeOnLanStatus } from './wakeOnLanStatus';

const WIRELESS_FILES = {
  '/sys/class/net/wlan0/phy80211/name': 'phy0\n',
  '/sys/class/net/wlan0/device/power/wakeup': 'enabled\n',
};
const MAGIC_PACKET_OUTPUT = 'WoWLAN is enabled:\n * wake up on magic packet\n';

function createNetworkHost(interfaceNames: string[], files: Record<string, string>, iwResult = {}) {
  return createTestHost(files, {
    runProgram: jest.fn(async () => ({ exitCode: 0, stdout: '', stderr: '', ...iwResult })),
    listInterfaceAddresses: () =>
      interfaceNames.map((interfaceName) => ({
        interfaceName,
        macAddress: '02:00:00:00:00:01',
        family: 'IPv4',
        address: '127.0.1.10',
        prefixLength: 24,
      })),
  });
}

test.each([
  { attribute: 'power/wakeup', value: 'enabled', state: 'enabled' },
  { attribute: 'power/wakeup', value: 'disabled', state: 'disabled' },
  { attribute: 'vendor', value: '0x1af4', state: 'unsupported' },
])('reports a wired interface as $state', async ({ attribute, value, state }) => {
  const host = createNetworkHost(['eth0'], {
    [`/sys/class/net/eth0/device/${attribute}`]: `${value}\n`,
  });

  expect(await readWakeOnLanStatus(host)).toEqual({ state, interfaceName: 'eth0', isWired: true });
});

test("reads a USB adapter's state from its parent device", async () => {
  const host = createNetworkHost(['eth0'], {
    '/sys/class/net/eth0/type': '1\n',
    '/sys/devices/2-1/power/wakeup': 'enabled\n',
    '/sys/devices/2-1/2-1:1.0/bInterfaceNumber': '00\n',
  });
  symlinkSync('../../../devices/2-1/2-1:1.0', resolveHostPath(host, '/sys/class/net/eth0/device'));

  expect(await readWakeOnLanStatus(host)).toMatchObject({ state: 'enabled' });
});

test.each([
  ['enabled', { stdout: MAGIC_PACKET_OUTPUT }],
  ['disabled', { stdout: 'WoWLAN is enabled:\n * wake up on disconnect\n' }],
  ['disabled', { stdout: 'WoWLAN is disabled.\n' }],
  ['unsupported', { exitCode: 161, stderr: 'command failed: Operation not supported (-95)\n' }],
  ['unknown', { exitCode: 1, stderr: 'nl80211 not found.\n' }],
])('reports Wi-Fi as %s when iw prints %j', async (state, iwResult) => {
  const host = createNetworkHost(['wlan0'], WIRELESS_FILES, iwResult);

  expect(await readWakeOnLanStatus(host)).toEqual({
    state,
    interfaceName: 'wlan0',
    isWired: false,
  });
});

test('reports Wi-Fi as unknown when iw is missing', async () => {
  const host = createNetworkHost(['wlan0'], WIRELESS_FILES);
  jest.mocked(host.runProgram).mockRejectedValue(new Error('ENOENT'));

  expect(await readWakeOnLanStatus(host)).toMatchObject({ state: 'unknown' });
});

test.each([
  ['the enabled interface', MAGIC_PACKET_OUTPUT, 'wlan0'],
  ['the wired interface when both are disabled', 'WoWLAN is disabled.\n', 'eth0'],
])('selects %s', async (_, stdout, interfaceName) => {
  const files = { ...WIRELESS_FILES, '/sys/class/net/eth0/device/power/wakeup': 'disabled\n' };
  const host = createNetworkHost(['wlan0', 'eth0'], files, { stdout });

  expect(await readWakeOnLanStatus(host)).toMatchObject({ interfaceName });
});

test('reports unknown when only a virtual interface has an address', async () => {
  const host = createNetworkHost(['br0'], { '/sys/class/net/br0/type': '1\n' });

  expect(await readWakeOnLanStatus(host)).toEqual({
    state: 'unknown',
    interfaceName: null,
    isWired: null,
  });
});
