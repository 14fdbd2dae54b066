import { createCoreRuntime } from '@armrest/mobile/src/runtime/coreRuntime';
import { runBoxAction } from '@armrest/mobile/src/runtime/runBoxAction';
import { watchShutdownNotice } from '@armrest/mobile/src/runtime/watchShutdownNotice';
import { runAction } from '@armrest/mobile/src/services/agent/api/actions.api';
import { fetchOsStatus } from '@armrest/mobile/src/services/agent/api/os.api';
import {
  cancelSleepTimer,
  startSleepTimer,
} from '@armrest/mobile/src/services/agent/api/power.api';
import { fetchTelemetry } from '@armrest/mobile/src/services/agent/api/telemetry.api';
import { MAX_CONNECTION_COUNT } from '@armrest/mobile/src/services/agent/connectionPool';
import { getEffectiveStatus } from '@armrest/mobile/src/services/polling/liveState';
import { registerCleanup } from '../support/cleanup';
import { createTestHome } from '../support/createTestHome';
import { createTestPhone, seedPairedBox } from '../support/phone/seedPhone';
import { installVirtualClock } from '../support/virtualClock';
import { waitUntil } from '../support/waitUntil';

const AFTER_15_MINUTES = { trigger: 'delay', delayS: 900 };
const AFTER_DOWNLOADS = { trigger: 'downloads' };

async function startPairedPhone(home) {
  const phone = createTestPhone(home);
  const boxId = await seedPairedBox(phone, home.pc, 'Living room');

  /** A cold start, `elapsedMinutes` from now. */
  async function startApp(elapsedMinutes = 0) {
    const getTimeMs = () => Date.now() + elapsedMinutes * 60_000;
    const runtime = await createCoreRuntime({ ...phone.platform, getTimeMs });
    const client = runtime.boxesStore.getState().agentClients[boxId];
    registerCleanup(client.closeConnections);
    const getStatus = () =>
      getEffectiveStatus(runtime.telemetryStore.getState().liveStates[boxId], true);

    async function pollStatus(pollCount = 1) {
      for (let index = 0; index < pollCount; index += 1) await runtime.pollBox(boxId);
      return getStatus();
    }
    return { runtime, client, getStatus, pollStatus };
  }

  const app = await startApp();
  await app.pollStatus();
  return { ...app, boxId, startApp };
}

async function startPairedHome() {
  installVirtualClock();
  const home = createTestHome();
  await home.startBox(home.pc);
  home.pc.power.startupDelayMs = 3_600_000;
  return { home, pc: home.pc, ...(await startPairedPhone(home)) };
}

test.each([
  ['suspend', 600, 'asleep'],
  ['power-off', 600, 'off'],
  ['reboot', 1, 'restarting'],
  ['reboot', 6, 'connecting'],
])(
  'after %s, a cold start %i minutes later is %s without a poll',
  async (actionId, minutes, expected) => {
    const { runtime, boxId, startApp } = await startPairedHome();

    await runBoxAction(runtime, boxId, actionId);

    expect((await startApp(minutes)).getStatus()).toBe(expected);
  },
);

test('a sleep is remembered when the phone is locked before the box has gone down', async () => {
  const { pc, runtime, boxId, startApp } = await startPairedHome();
  pc.machine.once('powerRequested', () => runtime.phoneStore.setState({ isInForeground: false }));

  await expect(runBoxAction(runtime, boxId, 'suspend')).rejects.toMatchObject({
    errorCode: 'cancelled',
  });

  expect((await startApp(600)).getStatus()).toBe('asleep');
});

test('a box that has woken is unreachable when it next drops off', async () => {
  const { pc, runtime, boxId, startApp } = await startPairedHome();
  await runBoxAction(runtime, boxId, 'suspend');
  await pc.startAgent();
  await (await startApp(600)).pollStatus();

  await pc.stopAgent();

  expect(await (await startApp(700)).pollStatus(3)).toBe('unreachable');
});

test.each([
  ['suspend', 'asleep'],
  ['poweroff', 'off'],
  ['reboot', 'restarting'],
])("the agent's notice of a %s on the box makes it %s", async (verb, expected) => {
  const { pc, runtime, boxId, pollStatus } = await startPairedHome();
  const listenerCount = pc.machine.listenerCount('powerRequested');
  watchShutdownNotice(runtime, boxId);
  await waitUntil(() => pc.machine.listenerCount('powerRequested') > listenerCount);

  pc.systemd.logind.requestPower(verb);
  await waitUntil(() => !pc.isAgentRunning);

  expect(await pollStatus()).toBe(expected);
});

test('repeated watches for a notice leave a pooled connection for polls', async () => {
  const { runtime, boxId } = await startPairedHome();

  Array.from({ length: MAX_CONNECTION_COUNT }).forEach(() => watchShutdownNotice(runtime, boxId));

  expect((await runtime.pollBox(boxId)).consecutiveFailureCount).toBe(0);
});

describe('sleep timer', () => {
  async function requestRollback(client) {
    const { targetId } = (await fetchOsStatus(client)).rollbackAction.versionChange;
    await runAction(client, 'roll-back-os', { targetId });
  }

  test.each([
    [AFTER_15_MINUTES, 20, 0, 'asleep'],
    [AFTER_15_MINUTES, 5, 3, 'unreachable'],
    [AFTER_DOWNLOADS, 20, 0, 'connecting'],
    [AFTER_DOWNLOADS, 20, 1, 'asleep'],
    [AFTER_DOWNLOADS, 600, 0, 'asleep'],
  ])(
    'with %j, after %i minutes and %i failed polls the box is %s',
    async (request, minutes, pollCount, expected) => {
      const { pc, client, pollStatus, startApp } = await startPairedHome();
      await startSleepTimer(client, request);
      await pollStatus();

      await pc.stopAgent();

      expect(await (await startApp(minutes)).pollStatus(pollCount)).toBe(expected);
    },
  );

  test('puts the box to sleep without a phone, and is gone after the wake', async () => {
    const { pc, client, runtime, boxId } = await startPairedHome();
    const readingTimer = setInterval(() => pc.hardware.advanceReadings(), 1000);
    registerCleanup(() => clearInterval(readingTimer));
    await startSleepTimer(client, { trigger: 'delay', delayS: 3 });

    await waitUntil(() => pc.power.state === 'asleep');
    pc.power.startupDelayMs = 0;
    pc.power.pressPowerButton();
    await waitUntil(() => pc.power.state === 'on' && pc.isAgentRunning);

    expect((await runtime.pollBox(boxId)).history.at(-1).telemetry.sleepTimer).toBeNull();
  });

  test('is postponed by a rollback that is requested shortly before it is due', async () => {
    const { pc, client, runtime, boxId } = await startPairedHome();
    pc.systemd.logind.powerFault = 'no_effect';
    await startSleepTimer(client, { trigger: 'delay', delayS: 30 });

    await requestRollback(client);
    await jest.advanceTimersByTimeAsync(15_000);

    expect((await runtime.pollBox(boxId)).telemetry.sleepTimer.remainingS).toBeGreaterThan(240);
  });

  test("is dropped by a rollback's reboot", async () => {
    const { pc, client } = await startPairedHome();
    const previousAgent = pc.agent;
    pc.power.startupDelayMs = 0;
    await startSleepTimer(client, AFTER_15_MINUTES);

    await requestRollback(client);
    await waitUntil(() => pc.isAgentRunning && pc.agent !== previousAgent);

    expect((await fetchTelemetry(client, [])).sleepTimer).toBeNull();
  });

  test('another phone sees it and can cancel it', async () => {
    const { home, client, runtime, boxId } = await startPairedHome();
    const otherPhone = await startPairedPhone(home);
    await startSleepTimer(otherPhone.client, AFTER_DOWNLOADS);
    expect((await runtime.pollBox(boxId)).telemetry.sleepTimer.state).toBe('downloading');

    await cancelSleepTimer(client);

    expect((await otherPhone.runtime.pollBox(otherPhone.boxId)).telemetry.sleepTimer).toBeNull();
  });

  test('is refused at once when polkit would deny the sleep', async () => {
    const { pc, client } = await startPairedHome();
    pc.systemd.setPolkitDenied(true);

    await expect(startSleepTimer(client, AFTER_15_MINUTES)).rejects.toMatchObject({
      errorCode: 'permission_denied',
    });
  });

  test.each([0, 86_401, '900'])('is refused with delayS=%j', async (delayS) => {
    const { client } = await startPairedHome();

    await expect(startSleepTimer(client, { trigger: 'delay', delayS })).rejects.toMatchObject({
      errorCode: 'invalid_request',
    });
  });
});
