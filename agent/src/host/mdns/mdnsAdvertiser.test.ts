// test/network covers routing, interface changes and Avahi on the real kernel.
import dgram from 'node:dgram';
import { EventEmitter } from 'node:events';
import { decode, encode, type Packet } from 'dns-packet';
import { createTestHost } from '../../testing/createTestHost';
import type { InterfaceAddress, ServiceAdvertisement } from '../linuxHost.types';
import { MdnsAdvertiser } from './mdnsAdvertiser';

const ADVERTISEMENT = { name: 'steamdeck-ab12cd', type: 'armrest', port: 8747, txt: { v: '1' } };
const INSTANCE_NAME = 'steamdeck-ab12cd._armrest._tcp.local';
const BROWSE_QUESTION = { type: 'PTR', name: '_armrest._tcp.local' } as const;
const WIFI: InterfaceAddress = {
  interfaceName: 'wlan0',
  macAddress: '02:00:00:00:00:01',
  family: 'IPv4',
  address: '192.168.1.40',
  prefixLength: 24,
};
const ETHERNET = { ...WIFI, interfaceName: 'eth0', address: '192.168.2.40' };

class FakeMulticastSocket extends EventEmitter {
  sentPackets: Packet[] = [];
  sendError: Error | null = null;
  setMulticastInterface = jest.fn();
  setMulticastTTL = jest.fn();
  addMembership = jest.fn();
  close = jest.fn();

  bind(_port: number, _address: string, onListening: () => void) {
    setImmediate(onListening);
  }

  send(packet: Buffer, _port: number, _address: string, onSent: (error: Error | null) => void) {
    this.sentPackets.push(decode(packet));
    onSent(this.sendError);
  }

  /** Returns the packets that are sent in response. */
  receivePacket(packet: Buffer): Packet[] {
    this.sentPackets = [];
    this.emit('message', packet);
    return this.sentPackets;
  }
}

async function startAdvertiser(
  addresses = [WIFI],
  advertisement: ServiceAdvertisement = ADVERTISEMENT,
) {
  const sockets: FakeMulticastSocket[] = [];
  jest.spyOn(dgram, 'createSocket').mockImplementation(() => {
    sockets.push(new FakeMulticastSocket());
    return sockets.at(-1);
  });
  const host = createTestHost({}, { listInterfaceAddresses: () => addresses });
  const advertiser = new MdnsAdvertiser(host, advertisement);
  await jest.advanceTimersByTimeAsync(1000);
  return { host, advertiser, sockets, socket: sockets[0] };
}

function listAnnouncedAddresses({ sentPackets }: FakeMulticastSocket) {
  return sentPackets[0].answers.filter(({ type }) => type === 'A').map(({ data }) => data);
}

beforeEach(() => jest.useFakeTimers());

afterEach(() => {
  jest.restoreAllMocks();
  jest.useRealTimers();
});

test.each([
  BROWSE_QUESTION,
  { type: 'PTR', name: '_services._dns-sd._udp.local' },
  { type: 'SRV', name: INSTANCE_NAME },
  { type: 'TXT', name: INSTANCE_NAME },
  { type: 'A', name: 'SteamDeck-AB12CD.local' },
])('answers the question $type $name', async (question) => {
  const { socket } = await startAdvertiser();

  const responses = socket.receivePacket(encode({ questions: [question] }));

  expect(responses).toMatchObject([{ answers: [{ type: question.type }] }]);
});

test('answers ANY with the SRV and TXT records, and adds the address', async () => {
  const { socket } = await startAdvertiser();

  const responses = socket.receivePacket(
    encode({ questions: [{ type: 'ANY', name: INSTANCE_NAME }] }),
  );

  expect(responses).toMatchObject([
    { answers: [{ type: 'SRV' }, { type: 'TXT' }], additionals: [{ data: WIFI.address }] },
  ]);
});

test.each([
  [60, 0],
  [59, 1],
])('for a known answer with %i s left, sends %i responses', async (ttl, expectedCount) => {
  const { socket } = await startAdvertiser();
  const answers = [{ ...BROWSE_QUESTION, ttl, data: INSTANCE_NAME }];

  const responses = socket.receivePacket(encode({ questions: [BROWSE_QUESTION], answers }));

  expect(responses).toHaveLength(expectedCount);
});

test.each([
  ['another service', encode({ questions: [{ type: 'PTR', name: '_airplay._tcp.local' }] })],
  ['a response', encode({ type: 'response', questions: [BROWSE_QUESTION] })],
  ['a truncated packet', encode({ questions: [BROWSE_QUESTION] }).subarray(0, 20)],
])('ignores %s', async (_description, packet) => {
  const { socket } = await startAdvertiser();

  expect(socket.receivePacket(packet)).toEqual([]);
});

test('announces on each interface all of its own addresses', async () => {
  const { sockets } = await startAdvertiser([WIFI, { ...WIFI, address: '10.0.0.4' }, ETHERNET]);

  expect(sockets.map(listAnnouncedAddresses)).toEqual([
    [WIFI.address, '10.0.0.4'],
    [ETHERNET.address],
  ]);
});

test('announces only the address to which the service is bound', async () => {
  const advertisement = { ...ADVERTISEMENT, boundAddress: ETHERNET.address };

  const { sockets } = await startAdvertiser([WIFI, ETHERNET], advertisement);

  expect(sockets.map(listAnnouncedAddresses)).toEqual([[ETHERNET.address]]);
});

test('announces Wi-Fi again when Ethernet is disconnected', async () => {
  const addresses = [WIFI, ETHERNET];
  const { sockets } = await startAdvertiser(addresses);

  addresses.pop();
  await jest.advanceTimersByTimeAsync(5000);

  expect(sockets.slice(2).map(listAnnouncedAddresses)).toEqual([[WIFI.address]]);
});

test('sends nothing after two announcements while the interfaces are unchanged', async () => {
  const { sockets } = await startAdvertiser();

  await jest.advanceTimersByTimeAsync(60_000);

  expect(sockets.flatMap(({ sentPackets }) => sentPackets)).toHaveLength(2);
});

test('logs repeated send failures once, and still withdraws', async () => {
  const { host, advertiser, socket } = await startAdvertiser();
  socket.sendError = new Error('send EPERM');

  socket.receivePacket(encode({ questions: [BROWSE_QUESTION] }));
  await advertiser.withdrawService();

  expect(jest.mocked(host.writeLogLine).mock.calls).toEqual([
    ['mDNS failed: interfaceAddress="192.168.1.40" cause="Error: send EPERM"', 'error'],
  ]);
  expect(socket.close).toHaveBeenCalled();
});

test('logs a port that cannot be bound instead of throwing', async () => {
  jest.spyOn(FakeMulticastSocket.prototype, 'bind').mockImplementation(function (this) {
    this.emit('error', new Error('bind EADDRINUSE'));
  });

  const { host } = await startAdvertiser();

  expect(host.writeLogLine).toHaveBeenCalledWith(expect.stringContaining('EADDRINUSE'), 'error');
});
