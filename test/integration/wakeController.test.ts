import '@armrest/mobile/src/locales/i18n';
import { createAppRuntime } from '@armrest/mobile/src/runtime/appRuntime';
import { createTestHome } from '../support/createTestHome';
import { createTestPhone } from '../support/phone/seedPhone';
import { seedPairedTv } from '../support/phone/seedTv';
import { installVirtualClock } from '../support/virtualClock';

const TEN_HOURS_MS = 10 * 60 * 60 * 1000;

/** The TV ignores magic packets until its `wakesOnMagicPacket` is set. */
async function startPoweredOffTv() {
  installVirtualClock();
  const home = createTestHome();
  const phone = createTestPhone(home);
  const fakeTv = await home.webOsTv.start();
  const { id } = await seedPairedTv(phone, fakeTv);
  fakeTv.wakesOnMagicPacket = false;
  fakeTv.setState({ power: 'off' });

  const runtime = await createAppRuntime(phone.platform);
  const { tvs, tvClients, retainClient } = runtime.tvsStore.getState();
  return {
    ...runtime,
    fakeTv,
    conditions: home.conditions,
    startWake: () => runtime.wakeController.startTvWake(tvs[0], tvClients[id]),
    retainTv: () => retainClient(tvClients[id]),
    getAttempt: () => runtime.wakeStore.getState().attempts[id],
  };
}

test('turning on a TV resumes after a moment in the background', async () => {
  const { fakeTv, startWake, phoneStore, toastStore } = await startPoweredOffTv();
  const attempt = startWake();

  phoneStore.setState({ isInForeground: false });
  phoneStore.setState({ isInForeground: true });
  fakeTv.wakesOnMagicPacket = true;
  await attempt;

  expect(toastStore.getState().toast.message).toBe('LG OLED is on');
});

test('turning on a TV ends as interrupted after hours in the background', async () => {
  const { startWake, conditions, phoneStore, getAttempt } = await startPoweredOffTv();
  const attempt = startWake();

  phoneStore.setState({ isInForeground: false });
  conditions.setState({ clockOffsetMs: TEN_HOURS_MS });
  phoneStore.setState({ isInForeground: true });
  await attempt;

  expect(getAttempt().errorMessage).toMatch(/^This was interrupted/);
});

test('a TV turns on after the screen that started the attempt has released it', async () => {
  const { fakeTv, startWake, retainTv, toastStore } = await startPoweredOffTv();
  const releaseTv = retainTv();
  const attempt = startWake();

  releaseTv();
  fakeTv.wakesOnMagicPacket = true;
  await attempt;

  expect(toastStore.getState().toast.message).toBe('LG OLED is on');
});
