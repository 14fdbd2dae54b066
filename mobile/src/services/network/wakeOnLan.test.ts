import { buildMagicPacket } from '@armrest/shared';
import { sendWakePackets } from './wakeOnLan';

const MAC_ADDRESS = '02:00:00:00:01:0a';
const TARGET = {
  macAddresses: [MAC_ADDRESS],
  targetIp: '127.0.1.10',
  subnet: { ipAddress: '127.0.1.50', subnetMask: '255.255.252.0' },
};
const DESTINATIONS = ['255.255.255.255', '127.0.3.255', '127.0.1.10'];

/** Records datagrams in memory. As on iOS, a socket is unusable after a refused send. */
function createPlatform(refusedAddresses: string[] = []) {
  const datagrams: { bytes: Uint8Array; address: string; port: number }[] = [];
  const close = jest.fn();
  const openUdpSocket = jest.fn(async () => {
    let hasFailed = false;
    async function sendDatagram(bytes: Uint8Array, address: string, port: number) {
      hasFailed ||= refusedAddresses.includes(address);
      if (hasFailed) throw new Error('No route to host');
      datagrams.push({ bytes, address, port });
    }
    return { sendDatagram, close };
  });
  const listAddresses = () => datagrams.map(({ address }) => address);
  return { openUdpSocket, close, datagrams, listAddresses };
}

async function runAllRounds(...parameters: Parameters<typeof sendWakePackets>) {
  const [delivery] = await Promise.all([sendWakePackets(...parameters), jest.runAllTimersAsync()]);
  return delivery;
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test.each([
  [99, 1],
  [100, 2],
  [200, 3],
  [1000, 3],
])('after %i ms each destination has received %i rounds', async (elapsedMs, roundCount) => {
  const platform = createPlatform();

  void sendWakePackets(platform, TARGET);
  await jest.advanceTimersByTimeAsync(elapsedMs);

  expect(platform.listAddresses()).toEqual(Array(roundCount).fill(DESTINATIONS).flat());
});

test('sends the magic packet of a second MAC address to UDP port 9', async () => {
  const platform = createPlatform();
  const secondMacAddress = '02:00:00:00:01:0b';

  await runAllRounds(platform, { ...TARGET, macAddresses: [MAC_ADDRESS, secondMacAddress] });

  const bytes = buildMagicPacket(secondMacAddress);
  expect(platform.datagrams).toContainEqual({ bytes, address: TARGET.targetIp, port: 9 });
});

test('sends every unicast round when both broadcasts are refused', async () => {
  const platform = createPlatform(DESTINATIONS.slice(0, 2));

  await runAllRounds(platform, TARGET);

  expect(platform.listAddresses()).toEqual(Array(3).fill(TARGET.targetIp));
});

test.each([
  ['broadcast', DESTINATIONS.slice(0, 1)],
  ['unicast', DESTINATIONS.slice(0, 2)],
])('reports a %s delivery when %j are refused', async (expectedDelivery, refusedAddresses) => {
  expect(await runAllRounds(createPlatform(refusedAddresses), TARGET)).toBe(expectedDelivery);
});

test.each([
  null,
  { ipAddress: '::1', subnetMask: '255.255.255.0' },
  { ipAddress: '127.0.1.50', subnetMask: '255.0.255.0' },
])('omits the subnet broadcast for the subnet %j', async (subnet) => {
  const platform = createPlatform();

  await runAllRounds(platform, { ...TARGET, subnet });

  expect(new Set(platform.listAddresses())).toEqual(new Set(['255.255.255.255', TARGET.targetIp]));
});

test('rejects and closes its sockets when every destination is refused', async () => {
  const platform = createPlatform(DESTINATIONS);

  await expect(sendWakePackets(platform, TARGET)).rejects.toThrow('No route to host');
  expect(platform.close).toHaveBeenCalledTimes(platform.openUdpSocket.mock.calls.length);
});

test('rejects when no MAC address is known', async () => {
  const result = sendWakePackets(createPlatform(), { ...TARGET, macAddresses: [] });

  await expect(result).rejects.toThrow('macAddresses is empty');
});
