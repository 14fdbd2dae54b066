import { symlinkSync } from 'node:fs';
import { PLAYERS_FILE_NAME } from '@armrest/agent/src/input/playerNumbers';
import { NEUTRAL_PAD_STATE } from '@armrest/dev/simulatedBox/input/deviceState';
import { InputChannel } from '@armrest/mobile/src/services/input/inputChannel';
import type { PadMode } from '@armrest/shared';
import { createInMemoryBox, DEVICE_CREATION_MS } from '../support/agent/createInMemoryBox';
import { InMemoryInputClient } from '../support/agent/inMemoryInputClient';
import { registerCleanup } from '../support/cleanup';

const SETTLE_MS = 2 * DEVICE_CREATION_MS;
const RETENTION_MS = 30_000;

jest.useFakeTimers();
afterEach(() => jest.clearAllTimers());

function startBox() {
  const box = createInMemoryBox();
  registerCleanup(() => box.machine.removePath('/'));
  let registry = box.createRegistry();

  async function connectPhone(padMode: PadMode, deviceId = 'phone') {
    const channel = new InputChannel(new InMemoryInputClient(registry, deviceId));
    channel.setPadMode(padMode);
    channel.openChannel();
    await jest.advanceTimersByTimeAsync(SETTLE_MS);
    return channel;
  }

  async function restartAgent(...channels: InputChannel[]) {
    for (const channel of channels) channel.closeChannel();
    await jest.advanceTimersByTimeAsync(RETENTION_MS + SETTLE_MS);
    registry = box.createRegistry();
  }

  return { ...box, connectPhone, restartAgent };
}

const getPlayerNumber = (channel: InputChannel) => channel.statusStore.getState().playerNumber;

describe('an on-demand pad', () => {
  test('is not plugged in by keys, the mouse, a release, a deep reset or a session change', async () => {
    const { input, systemd, connectPhone } = startBox();
    const channel = await connectPhone('on_demand');

    channel.pressKey('ArrowUp');
    channel.movePointer(1, 1);
    channel.setButton('A', false);
    channel.releaseInputs();
    await jest.advanceTimersByTimeAsync(SETTLE_MS);
    channel.performDeepReset();
    systemd.setSession('desktop');
    await jest.advanceTimersByTimeAsync(5000);

    expect(channel.statusStore.getState().state).toBe('connected');
    expect(input.getPadState()).toBeNull();
  });

  test('holds the tap that plugged it in for long enough for a game to see it', async () => {
    const { input, connectPhone } = startBox();

    (await connectPhone('on_demand')).tapButton('GUIDE');

    await jest.advanceTimersByTimeAsync(DEVICE_CREATION_MS + 50);
    expect(input.getPadState()?.pressedButtons).toEqual(['GUIDE']);
    await jest.advanceTimersByTimeAsync(50);
    expect(input.getPadState()).toEqual(NEUTRAL_PAD_STATE);
  });

  test('gets the whole chord that plugged it in, although the channel closes first', async () => {
    const { input, connectPhone } = startBox();
    const channel = await connectPhone('on_demand');

    channel.openQuickAccess();
    await jest.advanceTimersByTimeAsync(300);
    channel.closeChannel();
    await jest.advanceTimersByTimeAsync(SETTLE_MS);

    const buttons = input.getButtonEdges().map(({ button }) => button);
    expect(buttons).toEqual(['GUIDE', 'A', 'A', 'GUIDE']);
  });

  test.each([
    { elapsedMs: RETENTION_MS - SETTLE_MS, expected: NEUTRAL_PAD_STATE },
    { elapsedMs: RETENTION_MS + SETTLE_MS, expected: null },
  ])('is $expected $elapsedMs ms after its last press', async ({ elapsedMs, expected }) => {
    const { input, connectPhone } = startBox();

    (await connectPhone('on_demand')).tapButton('GUIDE');
    await jest.advanceTimersByTimeAsync(elapsedMs);

    expect(input.getPadState()).toEqual(expected);
  });

  test('stays plugged in while a button is held', async () => {
    const { input, connectPhone } = startBox();

    (await connectPhone('on_demand')).setButton('A', true);
    await jest.advanceTimersByTimeAsync(2 * RETENTION_MS);

    expect(input.getPadState()?.pressedButtons).toEqual(['A']);
  });

  test('reports that it cannot be created', async () => {
    const { input, connectPhone } = startBox();
    const channel = await connectPhone('on_demand');
    input.hasUinputAccess = false;

    channel.tapButton('GUIDE');
    await jest.advanceTimersByTimeAsync(SETTLE_MS);

    expect(channel.statusStore.getState().state).toBe('unavailable');
  });
});

describe.each(['on_demand', 'always'] as const)(
  'with padMode=%s, a tap before Steam has opened the pad',
  (padMode) => {
    const INPUT_DEVICES = [
      'N: Name="Armrest keyboard"\nP: Phys=armrest/player1\nH: Handlers=sysrq kbd event6 ',
      'N: Name="Microsoft X-Box 360 pad"\nP: Phys=armrest/player1\nH: Handlers=event7 js0 ',
    ].join('\n\n');
    const TAP_EDGES = [true, false].map((isPressed) => ({ button: 'A', isPressed }));

    async function tapButton() {
      const { input, machine, connectPhone } = startBox();
      const descriptorDirectory = `/proc/${machine.startProcess({ argv: ['steam'] })}/fd`;
      const openDeviceInSteam = (nodeNumber: number) =>
        symlinkSync(
          `/dev/input/event${nodeNumber}`,
          machine.resolvePath(`${descriptorDirectory}/${nodeNumber}`),
        );
      machine.writeFile('/proc/bus/input/devices', INPUT_DEVICES);
      machine.writeFile(`${descriptorDirectory}/0`, '');
      openDeviceInSteam(6);
      const channel = await connectPhone(padMode);
      channel.tapButton('A');
      await jest.advanceTimersByTimeAsync(SETTLE_MS);

      async function openPadInSteam() {
        openDeviceInSteam(7);
        await jest.advanceTimersByTimeAsync(SETTLE_MS);
      }

      return { input, channel, openPadInSteam };
    }

    test('is written only after Steam has opened it', async () => {
      const { input, openPadInSteam } = await tapButton();
      expect(input.getButtonEdges()).toEqual([]);

      await openPadInSteam();

      expect(input.getButtonEdges()).toEqual(TAP_EDGES);
    });

    test('is written once when the user repeats it during the wait', async () => {
      const { input, channel, openPadInSteam } = await tapButton();

      channel.tapButton('A');
      await openPadInSteam();

      expect(input.getButtonEdges()).toEqual(TAP_EDGES);
    });

    test('is written within 4 s when Steam never opens it', async () => {
      const { input } = await tapButton();

      await jest.advanceTimersByTimeAsync(4000 - SETTLE_MS);

      expect(input.getButtonEdges()).toEqual(TAP_EDGES);
    });

    test('is discarded when the pad is destroyed during the wait', async () => {
      const { input, channel } = await tapButton();

      channel.performDeepReset();
      await jest.advanceTimersByTimeAsync(10_000);

      expect(input.getButtonEdges()).toEqual([]);
    });
  },
);

test.each([
  { from: 'on_demand', to: 'always', expected: NEUTRAL_PAD_STATE },
  { from: 'always', to: 'on_demand', expected: null },
] as const)('an unused pad is $expected after a change from $from to $to', async (testCase) => {
  const { input, connectPhone } = startBox();

  (await connectPhone(testCase.from)).setPadMode(testCase.to);
  await jest.advanceTimersByTimeAsync(RETENTION_MS + SETTLE_MS);

  expect(input.getPadState()).toEqual(testCase.expected);
});

describe('after a restart of the agent with two players', () => {
  async function restartWithTwoPlayers() {
    const box = startBox();
    await box.restartAgent(
      await box.connectPhone('always', 'first'),
      await box.connectPhone('always', 'second'),
    );
    return box;
  }

  test('each keeps its number when player 2 reconnects first', async () => {
    const { connectPhone } = await restartWithTwoPlayers();

    const channels = [
      await connectPhone('always', 'second'),
      await connectPhone('always', 'first'),
    ];
    await jest.advanceTimersByTimeAsync(SETTLE_MS);

    expect(channels.map(getPlayerNumber)).toEqual([2, 1]);
  });

  test("player 2's pad waits up to 6 s for player 1's, because a game numbers them in order", async () => {
    const { input, connectPhone } = await restartWithTwoPlayers();

    await connectPhone('always', 'second');

    expect(input.getPadState(2)).toBeNull();
    await jest.advanceTimersByTimeAsync(6000);
    expect(input.getPadState(2)).toEqual(NEUTRAL_PAD_STATE);
  });

  test.each([
    [3, 0],
    [1, 60_000],
  ])('a new phone is player %d after %d ms', async (expectedNumber, elapsedMs) => {
    const { connectPhone } = await restartWithTwoPlayers();
    jest.advanceTimersByTime(elapsedMs);

    expect(getPlayerNumber(await connectPhone('on_demand', 'third'))).toBe(expectedNumber);
  });
});

test('a damaged file of player numbers does not prevent input', async () => {
  const { machine, connectPhone, restartAgent } = startBox();
  machine.writeFile(`${machine.profile.homeDirectory}/.config/armrest/${PLAYERS_FILE_NAME}`, '{');

  await restartAgent();

  expect(getPlayerNumber(await connectPhone('always'))).toBe(1);
});
