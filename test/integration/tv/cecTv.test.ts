import { getSimulatedAppId } from '@armrest/dev/simulatedBox/steam/simulatedGames';
import '@armrest/mobile/src/locales/i18n';
import { createAppRuntime } from '@armrest/mobile/src/runtime/appRuntime';
import { fetchCecStatus, pressCecKey } from '@armrest/mobile/src/services/agent/api/cec.api';
import { evaluateChecks } from '@armrest/mobile/src/services/diagnosis/checks';
import { describeTvError } from '@armrest/mobile/src/services/tv/describeTvError';
import { registerCleanup } from '../../support/cleanup';
import { createTestHome } from '../../support/createTestHome';
import { createTestPhone, seedPairedBox } from '../../support/phone/seedPhone';
import { installVirtualClock } from '../../support/virtualClock';
import { waitUntil } from '../../support/waitUntil';

const APP_ID = getSimulatedAppId('Tidewalker');

async function startDockedHandheld() {
  installVirtualClock();
  const home = createTestHome();
  const box = home.handheld;
  await home.startBox(box);
  const phone = createTestPhone(home);
  const boxId = await seedPairedBox(phone, box, 'Deck');
  const runtime = await createAppRuntime(phone.platform);
  const agentClient = runtime.boxesStore.getState().agentClients[boxId];
  registerCleanup(agentClient.closeConnections);
  const addTv = () => runtime.tvsStore.getState().addCecTv(boxId, 'Deck TV');
  return { box, boxId, cec: box.cec, runtime, agentClient, addTv };
}

async function connectCecTv() {
  const context = await startDockedHandheld();
  const { id } = await context.addTv();
  const { tvClients, retainClient } = context.runtime.tvsStore.getState();
  const client = tvClients[id];
  registerCleanup(retainClient(client));
  await client.connect();
  return { ...context, client, tv: context.cec.tv };
}

function readErrorMessage(operation: Promise<unknown>): Promise<unknown> {
  return operation.catch((error: unknown) => describeTvError(error, 'cec'));
}

describe('the adapter', () => {
  test.each([
    ['ready', () => undefined],
    ['missing', (box) => box.cec.setAdapterPresent(false)],
    ['program_missing', (box) => box.machine.removeProgram('cec-ctl')],
    ['permission_denied', (box) => (box.cec.hasDeviceAccess = false)],
  ])('is reported as %s, and stays unconfigured', async (expectedState, prepareBox) => {
    const { box, agentClient } = await startDockedHandheld();
    prepareBox(box);

    expect(await fetchCecStatus(agentClient)).toEqual({ adapter: expectedState });
    expect(box.cec.osdName).toBeNull();
  });

  test("keeps another daemon's configuration, also while it has no address", async () => {
    const { cec, agentClient } = await startDockedHandheld();
    cec.osdName = 'cecd';
    cec.tv.dropsHotplugInStandby = true;
    cec.tv.enterStandby();

    expect(await pressCecKey(agentClient, 'ok')).toBe(false);
    expect(cec.osdName).toBe('cecd');
  });

  test('refuses a key outside the list', async () => {
    const { agentClient } = await startDockedHandheld();

    await expect(pressCecKey(agentClient, 'eject')).rejects.toMatchObject({
      errorCode: 'invalid_request',
    });
  });
});

describe('adding the TV', () => {
  test('twice saves one TV, linked to the box', async () => {
    const { boxId, runtime, addTv } = await startDockedHandheld();

    await addTv();
    await addTv();

    expect(runtime.tvsStore.getState().tvs).toMatchObject([
      { kind: 'cec', adapterBoxId: boxId, linkedBoxId: boxId, linkedInputId: 'HDMI' },
    ]);
  });

  test('names the setting when the TV has HDMI-CEC disabled, and saves nothing', async () => {
    const { cec, runtime, addTv } = await startDockedHandheld();
    cec.tv.isCecEnabled = false;

    expect(await readErrorMessage(addTv())).toMatch(/enable HDMI-CEC/);
    expect(runtime.tvsStore.getState().tvs).toEqual([]);
  });
});

test.each([
  [false, 'tv:volume-up'],
  [true, 'soundbar:volume-up'],
])('with hasSoundbar=%s, a volume key arrives as %s', async (hasSoundbar, expectedKey) => {
  const { client, tv } = await connectCecTv();
  tv.hasSoundbar = hasSoundbar;

  await client.pressKey('ok');
  await client.stepVolume('up');

  expect(tv.pressedKeys).toEqual(['tv:select', expectedKey]);
});

test.each([
  ['volume', (client) => client.stepVolume('up')],
  ['direction', (client) => client.pressKey('down')],
])('drops the repeats of a held %s key while three are pending', async (_keyType, sendKey) => {
  const { client, tv } = await connectCecTv();

  await Promise.all(Array.from({ length: 12 }, () => sendKey(client)));

  expect(tv.pressedKeys).toHaveLength(3);
});

test('rejects a key that the TV does not acknowledge', async () => {
  const { client, tv } = await connectCecTv();
  tv.isCecEnabled = false;

  await expect(client.pressKey('ok')).rejects.toMatchObject({ errorCode: 'unreachable' });
});

test('reports a TV that acknowledges Standby and stays on', async () => {
  const { client, tv } = await connectCecTv();
  tv.allowsPowerOff = false;

  expect(await readErrorMessage(client.setPower(false))).toMatch(/didn't act on the request/);
});

test('the black-screen check does not blame the TV while its box is unreachable', () => {
  const { tvPower } = evaluateChecks({
    hasNetworkAccess: true,
    box: { status: 'unreachable' },
    tv: { kind: 'cec' },
    tvState: { connection: 'unreachable' },
  });

  expect(tvPower).toEqual({ status: 'unknown', reason: 'box_unreachable' });
});

describe('turning on', () => {
  async function connectTvInStandby(tvSettings = {}) {
    const context = await connectCecTv();
    Object.assign(context.tv, tvSettings).enterStandby();
    await waitUntil(() => context.client.getState().power !== 'on');
    return context;
  }

  test('reaches a TV that has dropped its hotplug signal', async () => {
    const { box, client, tv } = await connectTvInStandby({ dropsHotplugInStandby: true });
    box.cec.needsHotplugSignal = false;

    await client.setPower(true);

    expect(tv.powerState).toBe('on');
  });

  test("fails when a dock's adapter has lost the hotplug signal", async () => {
    const { client } = await connectTvInStandby({ dropsHotplugInStandby: true });

    expect(await readErrorMessage(client.setPower(true))).toMatch(/^The TV stayed off/);
  });

  test('wakes the box first', async () => {
    const { box, client, tv } = await connectTvInStandby();
    box.hardware.setWakeOnLanEnabled(true);
    await box.power.shutDownTo('asleep');

    await client.setPower(true);

    expect([box.power.state, tv.powerState]).toEqual(['on', 'on']);
  });

  test('fails when the TV acknowledges the command and stays off', async () => {
    const { client } = await connectTvInStandby({ allowsPowerOn: false });

    expect(await readErrorMessage(client.setPower(true))).toMatch(/^The TV stayed off/);
  });

  test('follows the box in one-tap play, and the TV then shows the box', async () => {
    const { box, boxId, runtime, tv } = await connectTvInStandby();
    box.hardware.setWakeOnLanEnabled(true);
    await box.power.shutDownTo('asleep');
    const target = { kind: 'game', name: 'Tidewalker', appId: APP_ID, coverUrl: null };

    const playing = runtime.playController.playTarget({ boxId, target });
    const { stepIds } = runtime.playStore.getState().sequence;
    await playing;

    expect(stepIds).toEqual(['box', 'tvPower', 'tvInput', 'steam', 'launch']);
    expect([tv.isShowingBox, box.steam.getRunningAppId()]).toEqual([true, APP_ID]);
  });
});
