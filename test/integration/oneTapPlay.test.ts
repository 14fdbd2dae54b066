import { getSimulatedAppId } from '@armrest/dev/simulatedBox/steam/simulatedGames';
import {
  DISPLAY_MANAGER_UNIT,
  GAME_MODE_UNIT,
} from '@armrest/dev/simulatedBox/systemd/unitCatalog';
import '@armrest/mobile/src/locales/i18n';
import { createAppRuntime } from '@armrest/mobile/src/runtime/appRuntime';
import { recordAgentRequests } from '../support/agent/agentRequests';
import { registerCleanup } from '../support/cleanup';
import { createTestHome } from '../support/createTestHome';
import { createTestPhone, seedPairedBox } from '../support/phone/seedPhone';
import { seedPairedTv } from '../support/phone/seedTv';
import { installVirtualClock } from '../support/virtualClock';
import { waitUntil } from '../support/waitUntil';

const APP_ID = getSimulatedAppId('Tidewalker');
const GAME = { kind: 'game', name: 'Tidewalker', appId: APP_ID, coverUrl: null };

async function startPairedHome({ tvName = 'webOsTv', linkedInputId = 'HDMI_2' } = {}) {
  installVirtualClock();
  const home = createTestHome();
  await home.startBox(home.pc);
  const phone = createTestPhone(home);
  const boxId = await seedPairedBox(phone, home.pc, 'Living room');
  if (tvName) await seedPairedTv(phone, await home[tvName].start(), linkedInputId);

  const runtime = await createAppRuntime(phone.platform);
  const { boxesStore, tvsStore, playStore, playController, pollBox } = runtime;
  registerCleanup(boxesStore.getState().agentClients[boxId].closeConnections);
  await pollBox(boxId);

  /** Connects the TV first, as the Games screen does. */
  function tapTarget(target = GAME) {
    const { tvClients, retainClient } = tvsStore.getState();
    for (const client of Object.values(tvClients)) registerCleanup(retainClient(client));
    registerCleanup(() => playController.closeSequence());
    return playController.playTarget({ boxId, target });
  }

  function leaveAppBriefly() {
    runtime.phoneStore.setState({ isInForeground: false });
    runtime.phoneStore.setState({ isInForeground: true });
  }

  const sequences = [];
  playStore.subscribe(({ sequence }) => sequence && sequences.push(sequence));
  return {
    pc: home.pc,
    tv: home[tvName],
    tvClient: Object.values(tvsStore.getState().tvClients)[0],
    client: boxesStore.getState().agentClients[boxId],
    playController,
    runtime,
    pollBox: () => pollBox(boxId),
    tapTarget,
    leaveAppBriefly,
    getLastSequence: () => sequences.at(-1),
  };
}

test.each([['webOsTv'], ['googleTv'], [null]])(
  'launches without a sequence when everything is on: tvName=%s',
  async (tvName) => {
    const { pc, tapTarget, getLastSequence } = await startPairedHome({ tvName });

    expect(await tapTarget()).toBe('launched');
    expect(getLastSequence()).toBeUndefined();
    expect(pc.steam.getRunningAppId()).toBe(APP_ID);
  },
);

test('another target is not launched while a launch awaits its response', async () => {
  const { runtime, tapTarget } = await startPairedHome({ tvName: null });
  const launchToast = new Promise((resolve) => runtime.toastStore.subscribe(resolve));
  const firstResult = tapTarget({ kind: 'launcher', name: 'Emulator', command: 'retroarch' });
  await launchToast;

  expect(await tapTarget()).toBe('cancelled');
  expect(await firstResult).toBe('launched');
});

test('a launch without a sequence still sends the input to a Google TV', async () => {
  const { tv, tapTarget } = await startPairedHome({ tvName: 'googleTv' });
  tv.setState({ inputId: null });

  await tapTarget();

  await waitUntil(() => tv.getState().inputId !== null);
  expect(tv.getState().inputId).toBe('HDMI_2');
});

test('wakes a Samsung TV, and leaves its input to the user', async () => {
  const { tv, pc, tapTarget, getLastSequence } = await startPairedHome({
    tvName: 'tizenTv',
    linkedInputId: null,
  });
  tv.setState({ power: 'off' });

  await tapTarget();

  expect(getLastSequence().outcomes.slice(0, 2)).toEqual(['done', 'manual']);
  expect(tv.getState().power).toBe('on');
  expect(tv.recordedKeys).toEqual([]);
  expect(pc.steam.getRunningAppId()).toBe(APP_ID);
});

test('turns on the screen of an LG TV in Screen Off mode', async () => {
  const { tv, tapTarget } = await startPairedHome();
  tv.setState({ power: 'screen_off' });

  await tapTarget();

  expect(tv.getState().power).toBe('on');
});

test('does not wait for Steam on a desktop, where the launch starts it', async () => {
  const { pc, tapTarget } = await startPairedHome({ tvName: null });
  pc.systemd.setSession('desktop');
  pc.steam.stopSteam();

  await tapTarget();

  expect(pc.steam.getRunningAppId()).toBe(APP_ID);
});

test('wakes the box only after the TV is on and shows its input', async () => {
  const { pc, tv, tapTarget } = await startPairedHome();
  tv.setState({ power: 'off', inputId: 'HDMI_1' });
  await pc.power.shutDownTo('off');
  const tvStateAtBoot = new Promise((resolve) => {
    pc.machine.once('sessionChanged', () => resolve(tv.getState()));
  });

  await tapTarget();

  expect(await tvStateAtBoot).toMatchObject({ power: 'on', inputId: 'HDMI_2' });
});

test('sends one launch to a box that fell asleep after its last poll', async () => {
  const listLaunchRequests = recordAgentRequests('/v1/games/');
  const { pc, tapTarget } = await startPairedHome({ tvName: null });
  await pc.power.shutDownTo('asleep');

  await tapTarget();

  expect(pc.steam.getRunningAppId()).toBe(APP_ID);
  expect(listLaunchRequests()).toHaveLength(1);
});

test('turns on a TV without a chosen input, and keeps its input', async () => {
  const { pc, tv, tapTarget } = await startPairedHome({ linkedInputId: null });
  tv.setState({ power: 'off', inputId: 'HDMI_3' });

  await tapTarget();

  expect(tv.getState()).toMatchObject({ power: 'on', inputId: 'HDMI_3' });
  expect(pc.steam.getRunningAppId()).toBe(APP_ID);
});

test('skipping a TV that stays off skips its input too', async () => {
  const { tv, tapTarget, playController, getLastSequence } = await startPairedHome();
  tv.wakesOnMagicPacket = false;
  tv.setState({ power: 'off' });
  const result = tapTarget();
  await waitUntil(getLastSequence);

  playController.skipStep(0);
  await result;

  expect(getLastSequence().outcomes).toEqual(['skipped', 'skipped', 'done', 'done', 'done']);
});

test('rejects when the allowlist rejects a launcher after the wake', async () => {
  const { pc, tapTarget } = await startPairedHome({ tvName: null });
  await pc.power.shutDownTo('asleep');

  const result = tapTarget({ kind: 'launcher', name: 'Editor', command: 'kate' });

  await expect(result).rejects.toMatchObject({ errorCode: 'not_allowed' });
});

test.each([
  ['failed', DISPLAY_MANAGER_UNIT, 'The display manager has stopped'],
  ['crash-looping', GAME_MODE_UNIT, 'Game Mode keeps crashing'],
])('a %s %s leads to the black-screen check without a wait', async (condition, unit, cause) => {
  const { pc, tapTarget, getLastSequence } = await startPairedHome({ tvName: null });
  pc.systemd.setUnitState(unit, condition);
  const listDisplayRequests = recordAgentRequests('/v1/display');

  void tapTarget();
  await waitUntil(() => getLastSequence()?.failure);

  expect(getLastSequence().failure).toEqual({
    message: `${cause}, so Steam can't start.`,
    recovery: 'checkScreen',
  });
  expect(listDisplayRequests()).toHaveLength(1);
});

describe('while Steam has not started', () => {
  async function startWaitingForSteam(tvName = null) {
    const home = await startPairedHome({ tvName });
    home.pc.steam.stopSteam();
    const result = home.tapTarget();
    await waitUntil(() => {
      const sequence = home.getLastSequence();
      return sequence?.stepIds[sequence.outcomes.length] === 'steam';
    });
    return { ...home, result };
  }

  test('fails the step after its timeout', async () => {
    const { getLastSequence } = await startWaitingForSteam();

    jest.advanceTimersByTime(60_000);

    await waitUntil(() => getLastSequence().failure);
    expect(getLastSequence().failure.message).toMatch(/^Steam didn't start/);
  });

  test('a cancelled sequence launches nothing, also after a late Skip', async () => {
    const listLaunchRequests = recordAgentRequests('/v1/games/');
    const { playController, result } = await startWaitingForSteam();

    playController.closeSequence();
    playController.skipStep(1);
    await jest.advanceTimersByTimeAsync(60_000);

    expect(await result).toBe('cancelled');
    expect(listLaunchRequests()).toEqual([]);
  });

  test('Retry turns on a TV that was turned off after its step', async () => {
    const { pc, tv, tvClient, playController, leaveAppBriefly, result } =
      await startWaitingForSteam('webOsTv');
    leaveAppBriefly();
    tv.setState({ power: 'off' });
    await waitUntil(() => tvClient.getState().power !== 'on');
    pc.steam.startSteam();

    playController.retrySequence();
    await result;

    expect(tv.getState().power).toBe('on');
  });
});

describe('while the launch request awaits its response', () => {
  /** Holds back the first launch's response, or with `isDelivered` false the request itself. */
  async function startLaunching({ isDelivered = true } = {}) {
    const listLaunchRequests = recordAgentRequests('/v1/games/');
    const home = await startPairedHome({ tvName: null });
    const { sendRequest } = home.client;
    let releaseResponse;
    jest.spyOn(home.client, 'sendRequest').mockImplementationOnce(async (request) => {
      if (isDelivered) await sendRequest(request);
      await new Promise((resolve) => (releaseResponse = resolve));
    });
    home.pc.steam.stopSteam();
    const result = home.tapTarget();
    await waitUntil(home.getLastSequence);
    home.pc.steam.startSteam();
    await waitUntil(() => releaseResponse);
    return { ...home, result, listLaunchRequests, releaseResponse };
  }

  test('closing the sheet reports the launch, not a cancellation', async () => {
    const { playController, releaseResponse, result } = await startLaunching();

    playController.closeSequence();
    releaseResponse();

    expect(await result).toBe('launched');
  });

  test('Retry after an interruption sends no second request', async () => {
    const { playController, leaveAppBriefly, listLaunchRequests, result } = await startLaunching();
    leaveAppBriefly();

    playController.retrySequence();

    expect(await result).toBe('launched');
    expect(listLaunchRequests()).toHaveLength(1);
  });

  test('a request that never arrived is repeated only by Start again', async () => {
    const home = await startLaunching({ isDelivered: false });
    home.leaveAppBriefly();
    home.playController.retrySequence();
    await waitUntil(() => home.getLastSequence().outcomes.length === 2);
    jest.advanceTimersByTime(10_000);
    await waitUntil(() => home.getLastSequence().failure?.recovery === 'launchAgain');
    expect(home.listLaunchRequests()).toEqual([]);

    home.playController.launchAgain();
    await home.result;

    expect(home.pc.steam.getRunningAppId()).toBe(APP_ID);
  });
});

describe('while another game runs', () => {
  async function openQuitPrompt({ isAsleep = false } = {}) {
    const home = await startPairedHome({ tvName: null });
    const { playStore, launchGuard } = home.runtime;
    home.pc.steam.startGame(getSimulatedAppId('Mosswood'), Date.now() - 60_000);
    await (isAsleep ? home.pc.power.shutDownTo('asleep') : home.pollBox());
    const result = home.tapTarget();
    await waitUntil(() => playStore.getState().quitPrompt);

    async function listRunningTitles() {
      return (await home.pollBox()).telemetry.runningPrograms.map(({ title }) => title);
    }
    return { ...home, launchGuard, result, listRunningTitles };
  }

  test.each([
    ['quit', false, ['Tidewalker']],
    ['keep', false, ['Tidewalker', 'Mosswood']],
    ['cancel', false, ['Mosswood']],
    ['quit', true, ['Tidewalker']],
    ['cancel', true, ['Mosswood']],
  ])(
    'the choice %s with isAsleep=%s leaves %j running',
    async (choice, isAsleep, expectedTitles) => {
      const { launchGuard, result, listRunningTitles } = await openQuitPrompt({ isAsleep });

      launchGuard.submitChoice(choice);
      await result;

      expect(await listRunningTitles()).toEqual(expectedTitles);
    },
  );

  test('launches nothing when the quit fails', async () => {
    const { client, launchGuard, result, listRunningTitles } = await openQuitPrompt();
    jest.spyOn(client, 'sendRequest').mockRejectedValueOnce(new Error('Quit failed'));

    launchGuard.submitChoice('quit');

    await expect(result).rejects.toThrow('Quit failed');
    expect(await listRunningTitles()).toEqual(['Mosswood']);
  });

  test('launches nothing after a Cancel during the quit', async () => {
    const { runtime, launchGuard, result, listRunningTitles } = await openQuitPrompt();
    runtime.playStore.subscribe(
      ({ quitPrompt }) => quitPrompt?.isQuitting && launchGuard.submitChoice('cancel'),
    );

    launchGuard.submitChoice('quit');

    expect(await result).toBe('cancelled');
    expect(await listRunningTitles()).toEqual([]);
  });
});

describe('a second tap', () => {
  async function tapOnce({ isStarted }) {
    const listLaunchRequests = recordAgentRequests('/v1/games/');
    const home = await startPairedHome({ tvName: null });
    await home.tapTarget();
    if (!isStarted) home.pc.steam.stopGame(APP_ID);
    return { ...home, listLaunchRequests };
  }

  test.each([
    ['Tidewalker is already playing', true],
    ['Tidewalker is still starting', false],
  ])('sends no launch and shows "%s"', async (message, isStarted) => {
    const { runtime, tapTarget, listLaunchRequests } = await tapOnce({ isStarted });

    await tapTarget();

    expect(listLaunchRequests()).toHaveLength(1);
    expect(runtime.toastStore.getState().toast).toMatchObject({ message });
  });

  test('launches again when the game has not appeared within 20 s', async () => {
    const { tapTarget } = await tapOnce({ isStarted: false });

    jest.advanceTimersByTime(20_000);

    expect(await tapTarget()).toBe('launched');
  });
});
