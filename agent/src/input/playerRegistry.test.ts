import { waitForDelay, type ChannelEvent, type InputMessage } from '@armrest/shared';
import { createAgentContext } from '../agentContext';
import { EV_KEY } from '../host/evdevCodes';
import { createMockDevice } from '../testing/createMockDevice';
import { createTestHost, writeHostFiles } from '../testing/createTestHost';
import { buildProcessFiles } from '../testing/processFiles';
import { PlayerRegistry } from './playerRegistry';

const CREATION_MS = 500;
const KEYBOARD_ADOPTION_MS = 2500;
const GAMESCOPE = { processId: 10, name: 'gamescope-wl' };
const PRESS_A = { t: 'btn', b: 'A', d: 1 } as const;
const A_PRESSED = [EV_KEY, 304, 1];
const A_RELEASED = [EV_KEY, 304, 0];

function createRegistry() {
  /** In the order of creation: each player's pad, mouse and keyboard. */
  const devices: ReturnType<typeof createMockDevice>[] = [];
  const host = createTestHost(buildProcessFiles(GAMESCOPE), {
    createInputDevice: jest.fn(async () => {
      const device = createMockDevice();
      devices.push(device);
      await waitForDelay(CREATION_MS);
      return device;
    }),
  });
  const context = createAgentContext(host);
  const registry = new PlayerRegistry(context);

  async function connectPhone(
    deviceId = 'phone',
    { elapsedMs = CREATION_MS, access = 'full', padMode = 'always' } = {},
  ) {
    const events: ChannelEvent[] = [];
    const recordEvent = (text: string) => events.push(JSON.parse(text));
    const socket = { bufferedAmount: 0, send: recordEvent, terminate: jest.fn() };
    const channel = registry.openChannel(deviceId, access, socket, { padMode, rumble: false });
    await jest.advanceTimersByTimeAsync(elapsedMs);
    return {
      events,
      socket,
      sendMessage: (message: InputMessage) => channel?.receivePayload(JSON.stringify(message)),
      closeChannel: () => channel?.closeChannel(),
    };
  }

  const countLiveDevices = () =>
    devices.filter(({ destroyDevice }) => jest.mocked(destroyDevice).mock.calls.length === 0)
      .length;
  return { context, host, devices, connectPhone, countLiveDevices };
}

jest.useFakeTimers();
afterEach(() => jest.clearAllTimers());

describe('player numbers', () => {
  async function connectFourPhones(access = 'full') {
    const { connectPhone } = createRegistry();
    const phones = [
      await connectPhone('first', { access }),
      await connectPhone('second', { access }),
      await connectPhone('third', { access }),
      await connectPhone('fourth', { access }),
    ];
    return { connectPhone, phones };
  }

  test('follow the order of connection', async () => {
    const { phones } = await connectFourPhones();

    expect(phones.flatMap(({ events }) => events)).toMatchObject(
      [1, 2, 3, 4].map((playerNumber) => ({ t: 'ready', playerNumber })),
    );
  });

  test.each(['full', 'guest'])('are refused to a fifth phone with access=%s', async (access) => {
    const { connectPhone } = await connectFourPhones(access);

    expect((await connectPhone('fifth', { access })).socket.terminate).toHaveBeenCalled();
  });

  test('continue at 5 for a phone with full access while four guests are connected', async () => {
    const { connectPhone } = await connectFourPhones('guest');

    expect((await connectPhone('owner')).events).toMatchObject([{ t: 'ready', playerNumber: 5 }]);
  });

  test('start at 1 again for player 5 after the guests have disconnected', async () => {
    const { connectPhone } = await connectFourPhones('guest');
    await connectPhone('owner');

    await jest.advanceTimersByTimeAsync(60_000);

    expect((await connectPhone('owner')).events).toMatchObject([{ t: 'ready', playerNumber: 1 }]);
  });

  test('are reassigned from a disconnected phone to a fifth phone', async () => {
    const { connectPhone, phones } = await connectFourPhones();

    phones[1].closeChannel();

    expect((await connectPhone('fifth')).events).toMatchObject([{ t: 'ready', playerNumber: 2 }]);
  });

  test('stay with a phone that reconnects while all four are in use', async () => {
    const { connectPhone } = await connectFourPhones();

    expect((await connectPhone('third')).events).toMatchObject([{ t: 'ready', playerNumber: 3 }]);
  });
});

describe('a held button', () => {
  async function holdButton() {
    const { context, devices, connectPhone } = createRegistry();
    const phone = await connectPhone();
    phone.sendMessage(PRESS_A);
    return { context, connectPhone, phone, padEvents: devices[0].events };
  }

  test.each<[string, (fixture: Awaited<ReturnType<typeof holdButton>>) => unknown]>([
    ['the phone requests it', ({ phone }) => phone.sendMessage({ t: 'release_inputs' })],
    ['the channel closes', ({ phone }) => phone.closeChannel()],
    ['the channel is idle for 4 s', () => jest.advanceTimersByTime(4000)],
    ['the phone opens another channel', ({ connectPhone }) => connectPhone()],
    ['the token is revoked', ({ context }) => context.events.emit('deviceRevoked', 'phone')],
    ['the agent stops', ({ context }) => context.events.emit('stopping')],
  ])('is released when %s', async (_description, triggerRelease) => {
    const fixture = await holdButton();

    await triggerRelease(fixture);

    expect(fixture.padEvents).toEqual([A_PRESSED, A_RELEASED]);
  });

  test('stays pressed while pings arrive', async () => {
    const { phone, padEvents } = await holdButton();

    jest.advanceTimersByTime(3999);
    phone.sendMessage({ t: 'ping', id: 1 });
    jest.advanceTimersByTime(3999);

    expect(padEvents).toEqual([A_PRESSED]);
  });
});

test('releases the held key and discards the queued one when the channel closes', async () => {
  const { connectPhone, devices } = createRegistry();
  const phone = await connectPhone('phone', { elapsedMs: KEYBOARD_ADOPTION_MS });
  phone.sendMessage({ t: 'key', k: 'Esc' });
  phone.sendMessage({ t: 'key', k: 'Enter' });
  await jest.advanceTimersByTimeAsync(0);

  phone.closeChannel();
  await jest.advanceTimersByTimeAsync(1000);

  expect(devices[2].events).toEqual([
    [EV_KEY, 1, 1],
    [EV_KEY, 1, 0],
  ]);
});

test('ignores the late messages and the close of a replaced channel', async () => {
  const { connectPhone, devices } = createRegistry();
  const replacedPhone = await connectPhone();
  (await connectPhone()).sendMessage(PRESS_A);

  replacedPhone.sendMessage({ t: 'btn', b: 'B', d: 1 });
  replacedPhone.closeChannel();

  expect(devices[0].events).toEqual([A_PRESSED]);
});

test.each([
  [3, 29_999],
  [0, 30_000],
])('has %d devices %d ms after the channel closed', async (expectedCount, elapsedMs) => {
  const { connectPhone, countLiveDevices } = createRegistry();
  (await connectPhone()).closeChannel();

  jest.advanceTimersByTime(elapsedMs);

  expect(countLiveDevices()).toBe(expectedCount);
});

test('stops watching the session once the last pad is destroyed', async () => {
  (await createRegistry().connectPhone()).closeChannel();

  jest.advanceTimersByTime(30_000);

  expect(jest.getTimerCount()).toBe(0);
});

test.each([
  ['switch', 'kwin_wayland', 'desktop'],
  ['restart between two polls', 'gamescope-wl', 'game'],
])('recreates the devices before it announces a session %s', async (_change, name, session) => {
  const { host, devices, connectPhone } = createRegistry();
  const phone = await connectPhone();

  writeHostFiles(host, buildProcessFiles({ ...GAMESCOPE, state: 'Z' }, { processId: 11, name }));
  await jest.advanceTimersByTimeAsync(1000 + CREATION_MS);

  expect(devices).toHaveLength(6);
  expect(phone.events.at(-1)).toEqual({ t: 'session', session });
});

test('creates one set of devices for overlapping recreate requests', async () => {
  const { devices, connectPhone, countLiveDevices } = createRegistry();
  const phone = await connectPhone();

  phone.sendMessage({ t: 'recreate_devices' });
  phone.sendMessage({ t: 'recreate_devices' });
  await jest.advanceTimersByTimeAsync(CREATION_MS);

  expect(devices).toHaveLength(6);
  expect(countLiveDevices()).toBe(3);
});

test('destroys devices whose creation ends after the token is revoked', async () => {
  const { context, connectPhone, countLiveDevices } = createRegistry();
  await connectPhone('phone', { elapsedMs: 0 });

  context.events.emit('deviceRevoked', 'phone');
  await jest.advanceTimersByTimeAsync(CREATION_MS);

  expect(countLiveDevices()).toBe(0);
});

test('destroys the other devices when one cannot be created', async () => {
  const { host, connectPhone, countLiveDevices } = createRegistry();
  jest.mocked(host.createInputDevice).mockRejectedValueOnce(new Error('EACCES'));

  const phone = await connectPhone();

  expect(phone.events).toMatchObject([{ errorCode: 'permission_denied' }]);
  expect(countLiveDevices()).toBe(0);
});

test('stops sending to a phone that does not read', async () => {
  const phone = await createRegistry().connectPhone();
  phone.socket.bufferedAmount = 1024 * 1024;

  phone.sendMessage({ t: 'ping', id: 1 });

  expect(phone.events).toMatchObject([{ t: 'ready', playerNumber: 1 }]);
});
