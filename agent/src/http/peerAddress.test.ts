import { createTestHost } from '../testing/createTestHost';
import { isLanPeer, isLoopbackAddress } from './peerAddress';

const INTERFACE = { interfaceName: 'eth0', macAddress: '02:00:00:00:00:01' };
const host = createTestHost(
  {},
  {
    listInterfaceAddresses: () => [
      { ...INTERFACE, family: 'IPv4', address: '198.51.100.7', prefixLength: 24 },
      { ...INTERFACE, family: 'IPv6', address: '2001:db8:0:1::7', prefixLength: 64 },
    ],
  },
);

test.each([
  '127.0.0.1',
  '10.1.2.3',
  '172.31.255.254',
  '192.168.0.12',
  '169.254.3.4',
  '::1',
  '::ffff:192.168.0.12',
  'fd12::1',
  'fe80::1%eth0',
  '198.51.100.200',
  '2001:db8:0:1::99',
])('accepts the peer %s', (address) => {
  expect(isLanPeer(host, address)).toBe(true);
});

test.each(['203.0.113.5', '172.32.0.1', '100.64.0.1', '::ffff:203.0.113.5', '2001:db8:0:2::1'])(
  'refuses the peer %s',
  (address) => {
    expect(isLanPeer(host, address)).toBe(false);
  },
);

test.each(['0.0.0.0', '::', '192.168.0.12'])('does not classify %s as loopback', (address) => {
  expect(isLoopbackAddress(address)).toBe(false);
});
