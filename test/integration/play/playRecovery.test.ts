import { canSkipStep } from '@armrest/mobile/src/services/play/playRules';
import { recordAgentRequests } from '../../support/agent/agentRequests';
import { GAME, startPlayRuntime } from '../../support/phone/startPlayRuntime';
import { waitUntil } from '../../support/waitUntil';

const ONE_HOUR_MS = 60 * 60_000;

test('a box that ignores Wake-on-LAN fails its step with advice', async () => {
  const { pc, playTarget, getLastSequence } = await startPlayRuntime();
  pc.hardware.setWakeOnLanEnabled(false);
  await pc.power.shutDownTo('asleep');
  void playTarget();
  await waitUntil(getLastSequence);

  jest.advanceTimersByTime(60_000);

  await waitUntil(() => getLastSequence().failure);
  expect(getLastSequence().failure.message).toMatch(/^No answer after a minute/);
});

test('a sequence that resumes does not turn on a TV that the user has skipped', async () => {
  const home = await startPlayRuntime({ tvName: 'webOsTv' });
  const { pc, tv } = home;
  tv.wakesOnMagicPacket = false;
  tv.setState({ power: 'off' });
  pc.steam.stopSteam();
  const result = home.playTarget();
  await waitUntil(home.getLastSequence);
  home.playController.skipStep(0);
  await waitUntil(() => home.getLastSequence().outcomes.includes('done'));
  const setPower = jest.spyOn(home.tvClient, 'setPower');

  home.backgroundApp(1000);
  pc.steam.startSteam();
  await result;

  expect(setPower).not.toHaveBeenCalled();
});

describe('after waking has failed', () => {
  async function failWake() {
    const home = await startPlayRuntime();
    home.platform.openUdpSocket = () => Promise.reject(new Error('UDP socket was refused'));
    await home.pc.power.shutDownTo('asleep');
    const result = home.playTarget();
    await waitUntil(() => home.getLastSequence()?.failure);

    async function pressPowerButton() {
      home.pc.power.pressPowerButton();
      await waitUntil(() => home.pc.isAgentRunning);
      await home.pollBox();
    }
    return { ...home, result, pressPowerButton };
  }

  test('the step names the cause', async () => {
    const { getLastSequence } = await failWake();

    expect(getLastSequence().failure.message).toMatch(/^This phone couldn't send the wake signal/);
  });

  test('the step cannot be skipped', async () => {
    const { getLastSequence } = await failWake();

    expect(canSkipStep(getLastSequence())).toBe(false);
  });

  test("the box's power button launches nothing after Cancel", async () => {
    const { pc, playController, pressPowerButton } = await failWake();
    playController.closeSequence();

    await pressPowerButton();
    await jest.advanceTimersByTimeAsync(5000);

    expect(pc.steam.getRunningAppId()).toBeNull();
  });

  test("the box's power button resumes the sequence", async () => {
    const { pressPowerButton, result } = await failWake();

    await pressPowerButton();

    expect(await result).toBe('launched');
  });

  test('a box that turns on an hour later does not resume the sequence', async () => {
    const { backgroundApp, pressPowerButton, getLastSequence } = await failWake();
    backgroundApp(ONE_HOUR_MS);

    await pressPowerButton();

    expect(getLastSequence().failure).not.toBeNull();
  });
});

describe('while Steam has not started', () => {
  async function startWaitingForSteam(tvName = undefined) {
    const home = await startPlayRuntime({ tvName });
    home.pc.steam.stopSteam();
    const result = home.playTarget();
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

  test('the sequence resumes after a second in the background', async () => {
    const { pc, backgroundApp, result } = await startWaitingForSteam();

    backgroundApp(1000);
    pc.steam.startSteam();

    expect(await result).toBe('launched');
  });

  test('the sequence waits for Retry after an hour in the background', async () => {
    const { backgroundApp, getLastSequence } = await startWaitingForSteam();

    backgroundApp(ONE_HOUR_MS);

    expect(getLastSequence().failure.message).toMatch(/^This was interrupted/);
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
    const { pc, tv, tvClient, playController, backgroundApp, result } =
      await startWaitingForSteam('webOsTv');
    backgroundApp(ONE_HOUR_MS);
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
    const home = await startPlayRuntime();
    const { sendRequest } = home.client;
    let releaseResponse;
    jest.spyOn(home.client, 'sendRequest').mockImplementationOnce(async (request) => {
      if (isDelivered) await sendRequest(request);
      await new Promise((resolve) => (releaseResponse = resolve));
    });
    home.pc.steam.stopSteam();
    const result = home.playTarget();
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
    const { playController, backgroundApp, listLaunchRequests, result } = await startLaunching();
    backgroundApp(ONE_HOUR_MS);

    playController.retrySequence();

    expect(await result).toBe('launched');
    expect(listLaunchRequests()).toHaveLength(1);
  });

  test('a request that never arrived is repeated only by Launch again', async () => {
    const home = await startLaunching({ isDelivered: false });
    home.backgroundApp(ONE_HOUR_MS);
    home.playController.retrySequence();
    await waitUntil(() => home.getLastSequence().outcomes.length === 2);
    jest.advanceTimersByTime(10_000);
    await waitUntil(() => home.getLastSequence().failure?.recovery === 'launchAgain');
    expect(home.listLaunchRequests()).toEqual([]);

    home.playController.launchAgain();
    await home.result;

    expect(home.pc.steam.getRunningAppId()).toBe(GAME.appId);
  });
});
