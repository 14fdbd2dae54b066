import { getSimulatedAppId } from '@armrest/dev/simulatedBox/steam/simulatedGames';
import '@armrest/mobile/src/locales/i18n';
import { createAppRuntime } from '@armrest/mobile/src/runtime/appRuntime';
import { recordAgentRequests } from '../support/agent/agentRequests';
import { registerCleanup } from '../support/cleanup';
import { createTestHome } from '../support/createTestHome';
import { createTestPhone, seedPairedBox } from '../support/phone/seedPhone';
import { seedPairedTv } from '../support/phone/seedTv';
import { installSkippableTimers } from '../support/skippableTimers';
import { waitUntil } from '../support/waitUntil';

const APP_ID = getSimulatedAppId('Tidewalker');
const GAME = { kind: 'game', name: 'Tidewalker', appId: APP_ID, coverUrl: null };

async function startLivingRoom({ tvName = 'webOsTv', linkedInputId = 'HDMI_2' } = {}) {
  const home = createTestHome();
  await home.startBox(home.pc);
  const phone = createTestPhone(home);
  const boxId = await seedPairedBox(phone, home.pc, 'Living room');
  if (tvName) await seedPairedTv(phone, await home[tvName].start(), linkedInputId);

  const { boxesStore, tvsStore, playStore, pollBox } = await createAppRuntime(phone.platform);
  const { boxes, agentClients } = boxesStore.getState();
  const { playTarget, closeSequence } = playStore.getState();
  const onNotAllowed = jest.fn();
  registerCleanup(() => agentClients[boxId].closeConnections());
  await pollBox(boxId);

  /** Connects the TV first, as the Games screen does. */
  function tapTarget(target = GAME) {
    const { tvClients, retainClient } = tvsStore.getState();
    for (const client of Object.values(tvClients)) registerCleanup(retainClient(client));
    registerCleanup(closeSequence);
    return playTarget({ box: boxes[0], agentClient: agentClients[boxId], target, onNotAllowed });
  }

  const getSequence = () => playStore.getState().sequence;
  return {
    pc: home.pc,
    tv: home[tvName],
    tapTarget,
    onNotAllowed,
    closeSequence,
    getSequence,
    getProgress: () => getSequence().progressStore.getState(),
    waitForSequenceEnd: () => waitUntil(() => getSequence() === null),
  };
}

test.each([['webOsTv'], ['googleTv'], [null]])(
  'launches without a sequence when everything is on: tvName=%s',
  async (tvName) => {
    const { pc, tapTarget } = await startLivingRoom({ tvName });

    expect(await tapTarget()).toBe('launched');
    expect(pc.steam.getRunningAppId()).toBe(APP_ID);
  },
);

test('a launch without a sequence still sends the input to a Google TV', async () => {
  const { tv, tapTarget } = await startLivingRoom({ tvName: 'googleTv' });
  tv.setState({ inputId: null });

  await tapTarget();

  await waitUntil(() => tv.getState().inputId !== null);
  expect(tv.getState().inputId).toBe('HDMI_2');
});

test('does not wait for Steam on a desktop, where the launch starts it', async () => {
  const { pc, tapTarget, waitForSequenceEnd } = await startLivingRoom({ tvName: null });
  pc.systemd.setSession('desktop');
  pc.steam.stopSteam();

  await tapTarget();
  await waitForSequenceEnd();

  expect(pc.steam.getRunningAppId()).toBe(APP_ID);
});

test('wakes the box only after the TV is on and shows its input', async () => {
  const { pc, tv, tapTarget, waitForSequenceEnd } = await startLivingRoom();
  tv.setState({ power: 'off', inputId: 'HDMI_1' });
  await pc.power.shutDownTo('off');
  const tvStateAtBoot = new Promise((resolve) => {
    pc.machine.once('sessionChanged', () => resolve(tv.getState()));
  });

  await tapTarget();
  await waitForSequenceEnd();

  expect(await tvStateAtBoot).toMatchObject({ power: 'on', inputId: 'HDMI_2' });
});

test('sends one launch to a box that fell asleep after its last poll', async () => {
  const listLaunchRequests = recordAgentRequests('/v1/games/');
  const { pc, tapTarget, waitForSequenceEnd } = await startLivingRoom({ tvName: null });
  await pc.power.shutDownTo('asleep');

  await tapTarget();
  await waitForSequenceEnd();

  expect(pc.steam.getRunningAppId()).toBe(APP_ID);
  expect(listLaunchRequests()).toHaveLength(1);
});

test('turns on a TV without a chosen input, and leaves its input alone', async () => {
  const { pc, tv, tapTarget, waitForSequenceEnd } = await startLivingRoom({ linkedInputId: null });
  tv.setState({ power: 'off', inputId: 'HDMI_3' });

  await tapTarget();
  await waitForSequenceEnd();

  expect(tv.getState()).toMatchObject({ power: 'on', inputId: 'HDMI_3' });
  expect(pc.steam.getRunningAppId()).toBe(APP_ID);
});

test('skipping a TV that stays off skips its input too', async () => {
  const { tv, tapTarget, getSequence, waitForSequenceEnd } = await startLivingRoom();
  tv.wakesOnMagicPacket = false;
  tv.setState({ power: 'off' });
  await tapTarget();
  const sequence = getSequence();

  sequence.skipStep(0);
  await waitForSequenceEnd();

  const { outcomes } = sequence.progressStore.getState();
  expect(outcomes).toEqual(['skipped', 'skipped', 'done', 'done', 'done']);
});

test('reports a launcher that the allowlist refuses after the wake', async () => {
  const { pc, tapTarget, onNotAllowed, waitForSequenceEnd } = await startLivingRoom();
  await pc.power.shutDownTo('asleep');

  await tapTarget({ kind: 'launcher', name: 'Editor', command: 'kate' });
  await waitForSequenceEnd();

  expect(onNotAllowed).toHaveBeenCalledTimes(1);
});

describe('while Steam has not started', () => {
  async function startWaitingForSteam() {
    installSkippableTimers();
    const livingRoom = await startLivingRoom({ tvName: null });
    livingRoom.pc.steam.stopSteam();
    await livingRoom.tapTarget();
    await waitUntil(() => livingRoom.getProgress().outcomes.length === 1);
    return livingRoom;
  }

  test('fails the step after its timeout', async () => {
    const { getProgress } = await startWaitingForSteam();

    jest.advanceTimersByTime(60_000);

    await waitUntil(() => getProgress().failureMessage !== null);
    expect(getProgress().failureMessage).toMatch(/^Steam didn't start/);
  });

  test('a cancelled sequence launches nothing, also after a late Skip', async () => {
    const listLaunchRequests = recordAgentRequests('/v1/games/');
    const { getSequence, closeSequence } = await startWaitingForSteam();
    const sequence = getSequence();

    closeSequence();
    sequence.skipStep(1);
    await jest.advanceTimersByTimeAsync(60_000);

    expect(listLaunchRequests()).toEqual([]);
  });
});
