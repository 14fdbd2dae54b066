import { buildMagicPacket } from '@armrest/shared';
import type { InterfaceAddress } from '../host/linuxHost.types';
import { createRouteClient } from '../testing/createRouteClient';
import { createTestHost } from '../testing/createTestHost';
import { createWakeOnLanRoutes } from './wakeOnLan.routes';

const TARGET_MAC_ADDRESS = '02:00:00:00:01:0b';

function buildAddress(address: string, prefixLength: number): InterfaceAddress {
  const family = address.includes(':') ? 'IPv6' : 'IPv4';
  return { interfaceName: 'eth0', macAddress: '02:00:00:00:01:0a', family, address, prefixLength };
}

function createFixture(addresses = [buildAddress('127.0.1.10', 22)]) {
  const host = createTestHost(
    {},
    { listInterfaceAddresses: () => addresses, getTimeMs: jest.fn(() => 0) },
  );
  const { post } = createRouteClient(createWakeOnLanRoutes, host);
  const requestWake = (macAddress = TARGET_MAC_ADDRESS) => post('/wake-on-lan', { macAddress });
  return { host, requestWake };
}

async function createRateLimitedFixture(elapsedMs: number) {
  const fixture = createFixture();
  await Promise.all(Array.from({ length: 20 }, () => fixture.requestWake()));
  jest.mocked(fixture.host.getTimeMs).mockReturnValue(elapsedMs);
  return fixture;
}

test('sends one magic packet to port 9 of each IPv4 subnet', async () => {
  const { host, requestWake } = createFixture([
    buildAddress('127.0.1.10', 22),
    buildAddress('127.0.1.11', 22),
    buildAddress('127.9.0.1', 32),
    buildAddress('::1', 16),
  ]);

  await requestWake(' 02-00-00-00-01-0B ');

  expect(jest.mocked(host.sendBroadcast).mock.calls).toEqual([
    [buildMagicPacket(TARGET_MAC_ADDRESS), '127.0.3.255', 9],
  ]);
});

test('succeeds when one of two subnets is unreachable', async () => {
  const { host, requestWake } = createFixture([
    buildAddress('127.0.1.10', 24),
    buildAddress('127.0.2.10', 24),
  ]);
  jest.mocked(host.sendBroadcast).mockRejectedValueOnce(new Error('ENETUNREACH'));

  expect(await requestWake()).toHaveProperty('status', 204);
});

test('fails when every subnet is unreachable', async () => {
  const { host, requestWake } = createFixture();
  jest.mocked(host.sendBroadcast).mockRejectedValue(new Error('ENETUNREACH'));

  expect((await requestWake()).body).toMatchObject({ errorCode: 'command_failed' });
});

test('is unsupported without an IPv4 subnet', async () => {
  expect((await createFixture([]).requestWake()).body).toMatchObject({ errorCode: 'unsupported' });
});

test('rejects a malformed MAC address', async () => {
  expect((await createFixture().requestWake('02:00')).body).toMatchObject({
    errorCode: 'invalid_request',
  });
});

test('rejects the 21st request within 10 s', async () => {
  const { requestWake } = await createRateLimitedFixture(2500);

  expect((await requestWake()).body).toMatchObject({ errorCode: 'rate_limited', retryAfterS: 8 });
});

test('accepts requests again after 10 s', async () => {
  const { requestWake } = await createRateLimitedFixture(10_000);

  expect(await requestWake()).toHaveProperty('status', 204);
});
