import type { InterfaceAddress } from '../host/linuxHost.types';
import { createTestHost } from '../testing/createTestHost';
import { buildAdvertisement, buildQrPayload, buildServiceName } from './agentEndpoint';

const FINGERPRINT = '0123456789abcdef'.repeat(4);
const ENDPOINT = { address: '0.0.0.0', port: 8747, fingerprint: FINGERPRINT };
const WIFI: InterfaceAddress = {
  interfaceName: 'wlan0',
  macAddress: '02:00:00:00:00:01',
  family: 'IPv4',
  address: '192.168.1.40',
  prefixLength: 24,
};
const OTHER_ADDRESSES: InterfaceAddress[] = [
  { ...WIFI, interfaceName: 'podman0', address: '10.88.0.1' },
  { ...WIFI, interfaceName: 'tailscale0', address: '100.70.1.2', macAddress: '00:00:00:00:00:00' },
  { ...WIFI, family: 'IPv6', address: 'fe80::1' },
];

test('advertises the protocol version, the fingerprint and the hostname', () => {
  expect(buildAdvertisement(createTestHost(), ENDPOINT)).toEqual({
    name: 'testbox-012345',
    type: 'armrest',
    port: 8747,
    txt: { v: '1', fp: FINGERPRINT, host: 'testbox.local' },
  });
});

test('shortens a long hostname so that the service name fits a DNS label', () => {
  expect(buildServiceName('x'.repeat(64), FINGERPRINT)).toBe(`${'x'.repeat(56)}-012345`);
});

test.each([
  ['0.0.0.0', '192.168.1.40', [...OTHER_ADDRESSES, WIFI]],
  ['::', '192.168.1.40', [WIFI]],
  ['127.0.0.1', '127.0.0.1', [WIFI]],
  ['0.0.0.0', '127.0.0.1', []],
])('bound to %s, puts %s into the QR code', (address, expectedIp, interfaceAddresses) => {
  const host = createTestHost({}, { listInterfaceAddresses: () => interfaceAddresses });

  expect(buildQrPayload(host, { ...ENDPOINT, address }, '024680')).toEqual({
    v: 1,
    host: 'testbox.local',
    ip: expectedIp,
    port: 8747,
    fp: FINGERPRINT,
    code: '024680',
  });
});
