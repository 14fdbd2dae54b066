import { FakeWebOsTv } from '@armrest/dev/fakeTv/fakeWebOsTv';
import { createCoreRuntime } from '@armrest/mobile/src/runtime/coreRuntime';
import { createTvsStore } from '@armrest/mobile/src/store/tvsStore';
import { createWakeSender } from '@armrest/mobile/src/runtime/wakeSender';
import { registerCleanup } from '../../support/cleanup';
import { createTestHome } from '../../support/createTestHome';
import { createTestPhone, seedPairedBox } from '../../support/phone/seedPhone';
import { submitShownCode, seedPairedTv } from '../../support/phone/seedTv';
import { startOtherTv } from '../../support/startOtherTv';
import { waitUntil } from '../../support/waitUntil';

const NO_LINK = { linkedBoxId: null, linkedInputId: null };

async function loadStores({ platform }) {
  const core = await createCoreRuntime(platform);
  const sendWakeOnLan = createWakeSender(core);
  const { getState } = await createTvsStore(core, sendWakeOnLan);
  registerCleanup(() => Object.values(getState().tvClients).forEach((client) => client.close()));
  return { boxesStore: core.boxesStore, sendWakeOnLan, getState };
}

/** Both boxes and both TVs are paired. The PC is active, on HDMI 2 of the LG TV. */
async function startPairedHome() {
  const home = createTestHome();
  await home.startDevices();
  const phone = createTestPhone(home);
  await seedPairedBox(phone, home.handheld, 'Steam Deck');
  await seedPairedBox(phone, home.pc, 'Living room');
  await seedPairedTv(phone, home.webOsTv, 'HDMI_2');
  await seedPairedTv(phone, home.googleTv);
  const stores = await loadStores(phone);
  const [webOsTv, googleTv] = stores.getState().tvs;
  const readStoredTvs = async () => (await loadStores(phone)).getState().tvs;
  return { home, phone, webOsTv, googleTv, readStoredTvs, ...stores };
}

function listTvKeys({ storageEntries }) {
  return [...storageEntries].filter(([key]) => key.includes('tvKey.'));
}

test('unlinks the TV of a deleted box', async () => {
  const { boxesStore, getState, readStoredTvs } = await startPairedHome();
  const { boxes, deleteBox } = boxesStore.getState();

  await deleteBox(boxes[1]);

  expect(getState().tvs).toMatchObject([NO_LINK, NO_LINK]);
  expect(await readStoredTvs()).toEqual(getState().tvs);
});

test("unlinks a box's previous TV", async () => {
  const { webOsTv, googleTv, getState, readStoredTvs } = await startPairedHome();
  const link = { linkedBoxId: webOsTv.linkedBoxId, linkedInputId: 'HDMI_1' };

  await getState().linkTv(googleTv.id, link);

  expect(getState().tvs).toMatchObject([NO_LINK, link]);
  expect(await readStoredTvs()).toEqual(getState().tvs);
});

test('updates a saved TV that is added again at a new address', async () => {
  const { home, phone, webOsTv, googleTv, getState, readStoredTvs } = await startPairedHome();
  home.webOsTv.setIp('127.0.1.77');
  const target = { kind: 'webos', ip: '127.0.1.77', name: null };

  await getState().pairTv(target, { onStep: jest.fn() });

  const expectedTv = { ...webOsTv, ip: '127.0.1.77', clientKeyRef: expect.any(String) };
  expect(await readStoredTvs()).toEqual([expectedTv, googleTv]);
  expect(listTvKeys(phone)).toHaveLength(1);
});

test('keeps the identifier and MAC address of a Google TV that is paired again by a typed address', async () => {
  const { home, googleTv, getState } = await startPairedHome();
  home.googleTv.announcesMacAddress = false;

  const { tv } = await getState().pairTv(
    { kind: 'googletv', ip: googleTv.ip, name: null },
    { tvId: googleTv.id, onStep: (step) => submitShownCode(home.googleTv, step) },
  );

  expect(tv).toMatchObject({
    deviceId: home.googleTv.deviceId,
    macAddresses: home.googleTv.macAddresses,
  });
});

test('does not pair again without TLS once a TV has paired with it', async () => {
  const { home, webOsTv, getState } = await startPairedHome();
  home.webOsTv.setFirmware('old');

  const pairing = getState().pairTv(webOsTv, { tvId: webOsTv.id, onStep: jest.fn() });

  await expect(pairing).rejects.toMatchObject({ errorCode: 'unreachable' });
});

test('keeps only the previous key when a new pairing cannot be saved', async () => {
  const { home, phone, webOsTv, getState } = await startPairedHome();
  const previousKeys = listTvKeys(phone);
  home.conditions.setState({ isDatabaseFailing: true });

  await expect(getState().pairTv(webOsTv, { onStep: jest.fn() })).rejects.toThrow();

  expect(listTvKeys(phone)).toEqual(previousKeys);
});

describe('Pair again with another TV', () => {
  /** Resolves when the warning is shown. `savedChanges` are applied to the saved LG TV first. */
  async function openWarning(savedChanges = {}) {
    const pairedHome = await startPairedHome();
    const { home, webOsTv, getState } = pairedHome;
    await getState().changeEndpoint(webOsTv, savedChanges);
    const otherTv = await startOtherTv(FakeWebOsTv, home.network, '127.0.1.30');
    const abortController = new AbortController();
    const onStep = jest.fn();
    const pairing = getState().pairTv(otherTv, {
      tvId: webOsTv.id,
      onStep,
      signal: abortController.signal,
    });
    await waitUntil(() => onStep.mock.lastCall[0].name === 'confirming_other_tv');
    return { ...pairedHome, otherTv, abortController, pairing, step: onStep.mock.lastCall[0] };
  }

  test('warns before the other TV shows a prompt', async () => {
    const { otherTv, step } = await openWarning();

    expect(step).toMatchObject({ savedName: 'LG OLED', canReplace: true });
    expect(otherTv.prompt.shownCount).toBe(0);
  });

  test('keeps both TVs on request', async () => {
    const { webOsTv, googleTv, step, pairing, readStoredTvs } = await openWarning();

    step.submitChoice('keepBoth');
    await pairing;

    expect(await readStoredTvs()).toMatchObject([webOsTv, googleTv, { name: 'Kitchen TV' }]);
  });

  test('replaces the saved TV on request, and keeps its name and link', async () => {
    const { otherTv, googleTv, step, pairing, readStoredTvs } = await openWarning();
    const { deviceId, macAddresses } = otherTv;

    step.submitChoice('replace');
    await pairing;

    expect(await readStoredTvs()).toMatchObject([
      { name: 'LG OLED', linkedInputId: 'HDMI_2', deviceId, macAddresses },
      googleTv,
    ]);
  });

  test('discards the new key on Cancel for a TV that was saved without an identifier', async () => {
    const { phone, abortController, pairing } = await openWarning({ deviceId: null });

    abortController.abort();

    await expect(pairing).rejects.toMatchObject({ errorCode: 'cancelled' });
    expect(listTvKeys(phone)).toHaveLength(1);
  });
});

test('does not prompt again after a restart on an LG TV that has forgotten the phone', async () => {
  const { home, phone, webOsTv, getState } = await startPairedHome();
  home.webOsTv.clearPairings();
  await getState().tvClients[webOsTv.id].connect();
  home.webOsTv.prompt.shownCount = 0;

  const { tvClients } = (await loadStores(phone)).getState();

  await expect(tvClients[webOsTv.id].connect()).resolves.toMatchObject({
    connection: 'pairing_required',
  });
  expect(home.webOsTv.prompt.shownCount).toBe(0);
});

test('keeps a client connected while another lease is held', async () => {
  const { webOsTv, getState } = await startPairedHome();
  const { tvClients, retainClient } = getState();
  const client = tvClients[webOsTv.id];
  registerCleanup(retainClient(client));

  retainClient(client)();

  await waitUntil(() => client.getState().connection !== 'connecting');
  expect(client.getState().connection).toBe('connected');
});

describe('Wake-on-LAN from a phone that cannot send UDP', () => {
  async function startWithoutUdp() {
    const { home, phone, sendWakeOnLan } = await startPairedHome();
    phone.platform.openUdpSocket = () => Promise.reject(new Error('No route to host'));
    return { home, sendWakeOnLan };
  }

  test('wakes the active box through an agent that has never been polled', async () => {
    const { home, sendWakeOnLan } = await startWithoutUdp();
    await home.pc.power.shutDownTo('asleep');

    await sendWakeOnLan({ macAddresses: [home.pc.profile.macAddress], targetIp: home.pc.ip });

    expect(home.pc.power.state).not.toBe('asleep');
  });

  test('rejects when no agent answers either', async () => {
    const { home, sendWakeOnLan } = await startWithoutUdp();
    await Promise.all([home.pc.stopAgent(), home.handheld.stopAgent()]);
    const { macAddresses, ip } = home.webOsTv;

    await expect(sendWakeOnLan({ macAddresses, targetIp: ip })).rejects.toThrow();
  });
});
