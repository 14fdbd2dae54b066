import '@armrest/mobile/src/locales/i18n';
import { createAppRuntime } from '@armrest/mobile/src/runtime/appRuntime';
import { registerCleanup } from '../support/cleanup';
import { createTestHome } from '../support/createTestHome';
import { createTestPhone, seedPairedBox } from '../support/phone/seedPhone';
import { seedPairedTv } from '../support/phone/seedTv';
import { installVirtualClock } from '../support/virtualClock';

const TEN_HOURS_MS = 10 * 60 * 60 * 1000;

/** The box and its TV are off, and ignore magic packets until `enableWakeOnLan` is called. */
async function startSleepingHome() {
  installVirtualClock();
  const home = createTestHome();
  const { pc, webOsTv } = home;
  await home.startBox(pc);
  const phone = createTestPhone(home);
  const boxId = await seedPairedBox(phone, pc, 'Living room');
  await seedPairedTv(phone, await webOsTv.start(), 'HDMI_2');
  pc.hardware.setWakeOnLanEnabled(false);
  await pc.power.shutDownTo('asleep');
  webOsTv.wakesOnMagicPacket = false;
  webOsTv.setState({ power: 'off' });

  const runtime = await createAppRuntime(phone.platform);
  const { boxes, agentClients } = runtime.boxesStore.getState();
  const { tvs, tvClients } = runtime.tvsStore.getState();
  registerCleanup(agentClients[boxId].closeConnections);
  return {
    ...runtime,
    conditions: home.conditions,
    startWake: {
      box: () => runtime.wakeController.startBoxWake(boxes[0]),
      TV: () => runtime.wakeController.startTvWake(tvs[0], tvClients[tvs[0].id]),
    },
    retainTv: () => runtime.tvsStore.getState().retainClient(tvClients[tvs[0].id]),
    listAttempts: () => Object.values(runtime.wakeStore.getState().attempts),
    enableWakeOnLan() {
      pc.hardware.setWakeOnLanEnabled(true);
      webOsTv.wakesOnMagicPacket = true;
    },
  };
}

test.each(['box', 'TV'])('waking a %s resumes after a moment in the background', async (device) => {
  const { startWake, phoneStore, toastStore, listAttempts, enableWakeOnLan } =
    await startSleepingHome();
  const attempt = startWake[device]();

  phoneStore.setState({ isInForeground: false });
  phoneStore.setState({ isInForeground: true });
  expect(listAttempts()).toMatchObject([{ status: 'waking' }]);
  enableWakeOnLan();
  await attempt;

  expect(listAttempts()).toEqual([]);
  expect(toastStore.getState().toast.kind).toBe('success');
});

test.each(['box', 'TV'])('waking a %s ends as interrupted after a long absence', async (device) => {
  const { startWake, conditions, phoneStore, listAttempts } = await startSleepingHome();
  const attempt = startWake[device]();

  phoneStore.setState({ isInForeground: false });
  conditions.setState({ clockOffsetMs: TEN_HOURS_MS });
  phoneStore.setState({ isInForeground: true });
  await attempt;

  expect(listAttempts()).toEqual([
    { status: 'failed', errorMessage: expect.stringMatching(/^This was interrupted/) },
  ]);
});

test('a TV turns on after the screen that started the attempt has released it', async () => {
  const { startWake, retainTv, toastStore, enableWakeOnLan } = await startSleepingHome();
  const releaseTv = retainTv();
  const attempt = startWake.TV();

  releaseTv();
  enableWakeOnLan();
  await attempt;

  expect(toastStore.getState().toast.message).toMatch(/ is on$/);
});
