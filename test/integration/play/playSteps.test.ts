import {
  DISPLAY_MANAGER_UNIT,
  GAME_MODE_UNIT,
} from '@armrest/dev/simulatedBox/systemd/unitCatalog';
import { recordAgentRequests } from '../../support/agent/agentRequests';
import { registerCleanup } from '../../support/cleanup';
import { GAME, startPlayRuntime } from '../../support/phone/startPlayRuntime';
import { waitUntil } from '../../support/waitUntil';

test.each([['webOsTv'], ['googleTv'], [undefined]])(
  'launches without a sequence when everything is on: tvName=%s',
  async (tvName) => {
    const { pc, playTarget, getLastSequence } = await startPlayRuntime({ tvName });

    expect(await playTarget()).toBe('launched');
    expect(getLastSequence()).toBeNull();
    expect(pc.steam.getRunningAppId()).toBe(GAME.appId);
  },
);

test('a launch without a sequence still sends the input to a Google TV', async () => {
  const { tv, playTarget } = await startPlayRuntime({ tvName: 'googleTv' });
  tv.setState({ inputId: null });

  await playTarget();

  await waitUntil(() => tv.getState().inputId !== null);
  expect(tv.getState().inputId).toBe('HDMI_2');
});

test('wakes a Samsung TV, and leaves its input to the user', async () => {
  const { tv, pc, playTarget, getLastSequence } = await startPlayRuntime({
    tvName: 'tizenTv',
    linkedInputId: null,
  });
  tv.setState({ power: 'off' });

  await playTarget();

  expect(getLastSequence().outcomes.slice(0, 2)).toEqual(['done', 'manual']);
  expect(tv.getState().power).toBe('on');
  expect(tv.recordedKeys).toEqual([]);
  expect(pc.steam.getRunningAppId()).toBe(GAME.appId);
});

test('turns on the screen of an LG TV in Screen Off mode', async () => {
  const { tv, playTarget } = await startPlayRuntime({ tvName: 'webOsTv' });
  tv.setState({ power: 'screen_off' });

  await playTarget();

  expect(tv.getState().power).toBe('on');
});

test('does not wait for Steam on a desktop, where the launch starts it', async () => {
  const { pc, playTarget } = await startPlayRuntime();
  pc.systemd.setSession('desktop');
  pc.steam.stopSteam();

  await playTarget();

  expect(pc.steam.getRunningAppId()).toBe(GAME.appId);
});

test('wakes the box only after the TV is on and shows its input', async () => {
  const { pc, tv, playTarget } = await startPlayRuntime({ tvName: 'webOsTv' });
  tv.setState({ power: 'off', inputId: 'HDMI_1' });
  await pc.power.shutDownTo('off');
  const tvStateAtBoot = new Promise((resolve) => {
    pc.machine.once('sessionChanged', () => resolve(tv.getState()));
  });

  await playTarget();

  expect(await tvStateAtBoot).toMatchObject({ power: 'on', inputId: 'HDMI_2' });
});

test('sends one launch to a box that fell asleep after its last poll', async () => {
  const listLaunchRequests = recordAgentRequests('/v1/games/');
  const { pc, playTarget } = await startPlayRuntime();
  await pc.power.shutDownTo('asleep');

  await playTarget();

  expect(pc.steam.getRunningAppId()).toBe(GAME.appId);
  expect(listLaunchRequests()).toHaveLength(1);
});

test('turns on a TV without a chosen input, and keeps its input', async () => {
  const { pc, tv, playTarget } = await startPlayRuntime({ tvName: 'webOsTv', linkedInputId: null });
  tv.setState({ power: 'off', inputId: 'HDMI_3' });

  await playTarget();

  expect(tv.getState()).toMatchObject({ power: 'on', inputId: 'HDMI_3' });
  expect(pc.steam.getRunningAppId()).toBe(GAME.appId);
});

test('skipping a TV that stays off skips its input too', async () => {
  const { tv, playTarget, playController, getLastSequence } = await startPlayRuntime({
    tvName: 'webOsTv',
  });
  tv.wakesOnMagicPacket = false;
  tv.setState({ power: 'off' });
  const result = playTarget();
  await waitUntil(getLastSequence);

  playController.skipStep(0);
  await result;

  expect(getLastSequence().outcomes).toEqual(['skipped', 'skipped', 'done', 'done', 'done']);
});

test('rejects when the allowlist rejects a launcher after the wake', async () => {
  const { pc, playTarget } = await startPlayRuntime();
  await pc.power.shutDownTo('asleep');

  const result = playTarget({ kind: 'launcher', name: 'Editor', command: 'kate' });

  await expect(result).rejects.toMatchObject({ errorCode: 'not_allowed' });
});

test.each([
  ['failed', DISPLAY_MANAGER_UNIT, 'The display manager has stopped'],
  ['crash-looping', GAME_MODE_UNIT, 'Game Mode keeps crashing'],
])('a %s %s leads to the black-screen check without a wait', async (condition, unit, cause) => {
  const { pc, playTarget, getLastSequence } = await startPlayRuntime();
  pc.systemd.setUnitState(unit, condition);
  const listDisplayRequests = recordAgentRequests('/v1/display');

  void playTarget();
  await waitUntil(() => getLastSequence()?.failure);

  expect(getLastSequence().failure).toEqual({
    message: `${cause}, so Steam can't start.`,
    recovery: 'checkScreen',
  });
  expect(listDisplayRequests()).toHaveLength(1);
});

test.each([
  ['webOsTv', 'on', 'HDMI_1'],
  ['webOsTv', 'off', 'HDMI_2'],
  ['googleTv', 'on', 'HDMI_1'],
  ['googleTv', 'standby', 'HDMI_2'],
])('with keepsTvInput, a %s that was %s ends on %s', async (tvName, power, expectedInputId) => {
  const { boxId, pc, tv, tvClient, playController, playStore } = await startPlayRuntime({ tvName });
  registerCleanup(tvClient.close);
  tv.setState({ power, inputId: 'HDMI_1' });
  await pc.power.shutDownTo('asleep');

  playController.turnOnBox(boxId, { keepsTvInput: true });
  await waitUntil(() => playStore.getState().sequence === null);

  expect(tv.getState()).toMatchObject({ power: 'on', inputId: expectedInputId });
});
