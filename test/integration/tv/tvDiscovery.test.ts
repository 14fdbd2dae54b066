import { FakeGoogleTv } from '@armrest/dev/fakeTv/fakeGoogleTv';
import { FakeTizenTv } from '@armrest/dev/fakeTv/fakeTizenTv';
import { FakeWebOsTv } from '@armrest/dev/fakeTv/fakeWebOsTv';
import {
  createNodeNetworkServices,
  type NetworkServices,
} from '@armrest/dev/network/nodeNetworkServices';
import { SimulatedNetwork } from '@armrest/dev/network/simulatedNetwork';
import {
  discoverTvs,
  type DiscoveredTv,
} from '@armrest/mobile/src/services/tv/discovery/tvDiscovery';
import { registerCleanup } from '../../support/cleanup';
import { installSkippableTimers } from '../../support/skippableTimers';
import { waitUntil } from '../../support/waitUntil';

let network: SimulatedNetwork;
let platform: NetworkServices;
let webOsTv: FakeWebOsTv;
let googleTv: FakeGoogleTv;
let discoveredTvs: DiscoveredTv[];
let stopDiscovery: () => void;

async function discoverTvCount(expectedCount: number): Promise<void> {
  stopDiscovery = discoverTvs(platform, (tvs) => (discoveredTvs = tvs));
  await waitUntil(() => discoveredTvs.length === expectedCount);
}

beforeEach(async () => {
  installSkippableTimers();
  network = new SimulatedNetwork();
  platform = createNodeNetworkServices(network);
  webOsTv = await new FakeWebOsTv(network).start();
  googleTv = await new FakeGoogleTv(network).start();
});

afterEach(async () => {
  stopDiscovery();
  await Promise.all([webOsTv.stop(), googleTv.stop()]);
});

test('lists an LG TV and a Google TV', async () => {
  await discoverTvCount(2);

  expect(discoveredTvs).toMatchObject([
    { kind: 'webos', name: 'LG OLED', ip: '127.0.1.20' },
    { kind: 'googletv', name: 'Bedroom TV', ip: '127.0.1.21', deviceId: googleTv.deviceId },
  ]);
});

test('finds an LG TV by SSDP alone', async () => {
  network.setMdnsBlocked(true);

  await discoverTvCount(1);

  expect(discoveredTvs).toMatchObject([{ kind: 'webos', name: 'LG OLED', hostname: null }]);
});

test('finds a Samsung TV by SSDP alone', async () => {
  const tizenTv = await new FakeTizenTv(network).start();
  registerCleanup(() => tizenTv.stop());
  network.setMdnsBlocked(true);

  await discoverTvCount(2);

  expect(discoveredTvs[1]).toMatchObject({ kind: 'tizen', name: '[TV] Samsung QLED' });
});

test('lists a TV once when it answers both SSDP and mDNS', async () => {
  network.setMdnsBlocked(true);
  await discoverTvCount(1);

  network.setMdnsBlocked(false);

  expect(discoveredTvs.map(({ ip }) => ip)).toEqual([webOsTv.ip, googleTv.ip]);
});

test('continues by mDNS when the phone refuses multicast', async () => {
  const close = jest.fn();
  const sendDatagram = jest.fn().mockRejectedValue(new Error('No route to host'));
  platform.openUdpSocket = async () => ({ sendDatagram, close });
  webOsTv.setState({ power: 'off' });
  await discoverTvCount(1);
  await waitUntil(() => close.mock.calls.length > 0);

  webOsTv.setState({ power: 'on' });

  expect(discoveredTvs).toHaveLength(2);
});

test('repeats the SSDP search for a TV that is turned on later', async () => {
  network.setMdnsBlocked(true);
  webOsTv.setState({ power: 'off' });
  await discoverTvCount(0);

  webOsTv.setState({ power: 'on' });
  jest.advanceTimersByTime(3000);
  await waitUntil(() => discoveredTvs.length > 0);

  expect(discoveredTvs).toMatchObject([{ name: 'LG OLED' }]);
});

test('fetches no LOCATION on an address other than the one that answered', async () => {
  network.setMdnsBlocked(true);
  webOsTv.setState({ power: 'off' });
  const connectTcp = jest.spyOn(platform.sockets, 'connectTcp');
  const response = `HTTP/1.1 200 OK\r\nST: urn:lge-com:service:webos-second-screen:1\r\nLOCATION: http://${googleTv.ip}:6466/\r\n\r\n`;
  network.registerUdpPort('127.0.1.30', 1900, (_bytes, sendReply) =>
    sendReply(Buffer.from(response)),
  );

  await discoverTvCount(1);

  expect(discoveredTvs).toMatchObject([{ ip: '127.0.1.30', name: null }]);
  expect(connectTcp).not.toHaveBeenCalled();
});

test.each([
  ['Kitchen speaker', { manufacturer: 'Sonos' }, undefined],
  ['[LG] webOS TV', {}, 'webos'],
  ['Den', { manufacturer: 'LG Electronics' }, 'webos'],
  ['Den', { manufacturer: 'Samsung' }, 'tizen'],
])('classifies the AirPlay service %s with TXT %j as %s', async (name, txt, expectedKind) => {
  const ip = '127.0.1.30';
  await discoverTvCount(2);

  network.advertiseService('airplay', { name, txt, ip, hostname: ip, port: 7000 });

  expect(discoveredTvs.find((tv) => tv.ip === ip)?.kind).toBe(expectedKind);
});

test('reports host names in lowercase, as a typed name is compared', async () => {
  await discoverTvCount(2);

  expect(discoveredTvs.map(({ hostname }) => hostname)).toContain('lgwebostv.local');
});

test('reports nothing after it stops', async () => {
  await discoverTvCount(2);

  stopDiscovery();
  googleTv.setState({ power: 'off' });

  expect(discoveredTvs).toHaveLength(2);
});
