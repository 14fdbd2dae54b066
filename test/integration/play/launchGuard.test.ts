import { saveLauncherExit } from '@armrest/agent/src/launchers/launcherExit';
import { computeLauncherId } from '@armrest/agent/src/steam/launcherId';
import { createSimulatedHost } from '@armrest/dev/simulatedBox/simulatedHost';
import { getSimulatedAppId } from '@armrest/dev/simulatedBox/steam/simulatedGames';
import { recordAgentRequests } from '../../support/agent/agentRequests';
import { GAME, startPlayRuntime } from '../../support/phone/startPlayRuntime';
import { waitUntil } from '../../support/waitUntil';

const LAUNCHER = { kind: 'launcher', name: 'Emulator', command: 'retroarch' };

test('another target is not launched while a launch awaits its response', async () => {
  const { toastStore, playTarget } = await startPlayRuntime();
  const launchToast = new Promise((resolve) => toastStore.subscribe(resolve));
  const firstResult = playTarget(LAUNCHER);
  await launchToast;

  expect(await playTarget()).toBe('cancelled');
  expect(await firstResult).toBe('launched');
});

test('a launch stops counting as starting on a box whose telemetry fails', async () => {
  const { pc, playStore, playTarget, pollBox } = await startPlayRuntime();
  pc.setTelemetryFailing(true);
  jest.advanceTimersByTime(20_000);
  await pollBox();
  await playTarget();

  jest.advanceTimersByTime(20_000);
  await pollBox();

  expect(playStore.getState().startingLaunches).toEqual([]);
});

describe('while another game runs', () => {
  async function openQuitPrompt({ isAsleep = false } = {}) {
    const home = await startPlayRuntime();
    home.pc.steam.startGame(getSimulatedAppId('Mosswood'), Date.now() - 60_000);
    await (isAsleep ? home.pc.power.shutDownTo('asleep') : home.pollBox());
    const result = home.playTarget();
    await waitUntil(() => home.playStore.getState().quitPrompt);

    async function listRunningTitles() {
      return (await home.pollBox()).telemetry.runningPrograms.map(({ title }) => title);
    }
    return { ...home, result, listRunningTitles };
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
    const { playStore, launchGuard, result, listRunningTitles } = await openQuitPrompt();
    playStore.subscribe(
      ({ quitPrompt }) => quitPrompt?.isQuitting && launchGuard.submitChoice('cancel'),
    );

    launchGuard.submitChoice('quit');

    expect(await result).toBe('cancelled');
    expect(await listRunningTitles()).toEqual([]);
  });
});

describe('after a launch', () => {
  async function launchOnce({ isStarted }) {
    const listLaunchRequests = recordAgentRequests('/v1/games/');
    const home = await startPlayRuntime();
    await home.playTarget();
    if (!isStarted) home.pc.steam.stopGame(GAME.appId);
    return { ...home, listLaunchRequests };
  }

  test.each([
    ['Tidewalker is already playing', true],
    ['Tidewalker is still launching', false],
  ])('a second tap sends no launch and shows "%s"', async (message, isStarted) => {
    const { getToast, playTarget, listLaunchRequests } = await launchOnce({ isStarted });

    await playTarget();

    expect(listLaunchRequests()).toHaveLength(1);
    expect(getToast()).toMatchObject({ message });
  });

  test('a second tap launches again when the game has not appeared within 20 s', async () => {
    const { playTarget } = await launchOnce({ isStarted: false });

    jest.advanceTimersByTime(20_000);

    expect(await playTarget()).toBe('launched');
  });

  test('reports a game that has not appeared within 20 s', async () => {
    const { pollBox, getToast } = await launchOnce({ isStarted: false });
    jest.advanceTimersByTime(10_000);
    await pollBox();

    jest.advanceTimersByTime(10_000);
    await pollBox();

    expect(getToast().message).toMatch(/^Tidewalker isn't running yet/);
  });

  test('does not report a game that can have run while the app was in the background', async () => {
    const { pollBox, getToast } = await launchOnce({ isStarted: false });

    jest.advanceTimersByTime(60_000);
    await pollBox();

    expect(getToast().message).toBe('Launching Tidewalker…');
  });
});

describe('a launcher that fails after its startup', () => {
  async function failLauncher() {
    const home = await startPlayRuntime();
    await home.playTarget(LAUNCHER);
    saveLauncherExit(createSimulatedHost(home.pc), computeLauncherId([LAUNCHER.command]), 139);
    await home.pollBox();
    return home;
  }

  test('is reported under its label', async () => {
    const { getToast } = await failLauncher();

    expect(getToast().message).toBe('Emulator stopped with an error (exit code 139).');
  });

  test('is not reported again by the next poll', async () => {
    const { toastStore, pollBox, getToast } = await failLauncher();
    toastStore.getState().hideToast();

    await pollBox();

    expect(getToast()).toBeNull();
  });

  test('is not reported again after a restart of the app', async () => {
    const { restartApp } = await failLauncher();

    const { toastStore } = await restartApp();

    expect(toastStore.getState().toast).toBeNull();
  });
});
