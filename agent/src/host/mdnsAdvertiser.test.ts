import dgram from 'node:dgram';
import { EventEmitter } from 'node:events';
import os from 'node:os';
import Bonjour from 'bonjour-service';
import { listInterfaceAddresses } from './hostNetwork';
import { MdnsAdvertiser } from './mdnsAdvertiser';

const ADVERTISEMENT = { name: 'steamdeck-ab12cd', type: 'armrest', port: 8747, txt: { v: '1' } };

const groupMembers = new Set<FakeMulticastSocket>();
const host = { listInterfaceAddresses, writeLogLine: jest.fn() };

/** Delivers each packet in process, to the other sockets that joined the group. */
class FakeMulticastSocket extends EventEmitter {
  setMulticastTTL = jest.fn();

  bind(_port: number, onListening: () => void) {
    process.nextTick(onListening);
  }

  addMembership() {
    if (groupMembers.has(this)) throw Object.assign(new Error(), { code: 'EADDRINUSE' });
    groupMembers.add(this);
  }

  send(packet: Buffer, _offset, _length, _port, _address, onSent: () => void) {
    for (const member of groupMembers) if (member !== this) member.emit('message', packet, {});
    onSent();
  }

  close(onClosed?: () => void) {
    groupMembers.delete(this);
    onClosed?.();
  }
}

function setWifiAddresses(...addresses: string[]): void {
  const common = { family: 'IPv4', internal: false, mac: '02:00:00:00:00:01' };
  const wlan0 = addresses.map((address) => ({ ...common, address, cidr: `${address}/24` }));
  jest.spyOn(os, 'networkInterfaces').mockReturnValue({ wlan0 });
}

function deliverPackets(): Promise<void> {
  return new Promise((resolve) => setImmediate(resolve));
}

async function startAdvertiser(): Promise<MdnsAdvertiser> {
  const advertiser = new MdnsAdvertiser(host, ADVERTISEMENT);
  await deliverPackets();
  return advertiser;
}

async function startBrowser(): Promise<Bonjour.Browser> {
  const socket = new FakeMulticastSocket();
  socket.addMembership();
  const browser = new Bonjour({ socket, bind: false }).find({ type: 'armrest' });
  await deliverPackets();
  return browser;
}

beforeEach(() => {
  jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate'] });
  jest.spyOn(dgram, 'createSocket').mockImplementation(() => new FakeMulticastSocket());
  setWifiAddresses('192.168.1.40');
});

afterEach(() => {
  groupMembers.clear();
  host.writeLogLine.mockClear();
  jest.restoreAllMocks();
  jest.useRealTimers();
});

test('answers a browser with a target that no other box has', async () => {
  await startAdvertiser();

  expect((await startBrowser()).services).toMatchObject([
    { ...ADVERTISEMENT, host: 'steamdeck-ab12cd.local', addresses: ['192.168.1.40'] },
  ]);
});

test('answers with the new address alone after the address changed', async () => {
  await startAdvertiser();

  setWifiAddresses('192.168.1.77');

  expect((await startBrowser()).services).toMatchObject([{ addresses: ['192.168.1.77'] }]);
  expect(host.writeLogLine).not.toHaveBeenCalled();
});

test('announces itself when the network comes up after the agent', async () => {
  setWifiAddresses();
  await startAdvertiser();
  const browser = await startBrowser();

  setWifiAddresses('192.168.1.40');
  jest.advanceTimersByTime(3000);
  await deliverPackets();

  expect(browser.services).toMatchObject([{ addresses: ['192.168.1.40'] }]);
});

test('does not poll the interfaces while the box has an address', async () => {
  await startAdvertiser();
  jest.mocked(os.networkInterfaces).mockClear();

  jest.advanceTimersByTime(60_000);

  expect(os.networkInterfaces).not.toHaveBeenCalled();
});

test('removes the service from a browser when it is withdrawn', async () => {
  const advertiser = await startAdvertiser();
  const browser = await startBrowser();

  await advertiser.withdrawService();

  expect(browser.services).toEqual([]);
});

test('only logs that the port cannot be bound', async () => {
  jest.spyOn(FakeMulticastSocket.prototype, 'bind').mockImplementation(function (this) {
    this.emit('error', new Error('bind EADDRINUSE'));
  });

  await (await startAdvertiser()).withdrawService();

  expect(host.writeLogLine).toHaveBeenCalledWith('mDNS failed: cause="Error: bind EADDRINUSE"');
});
