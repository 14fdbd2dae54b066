import { createAppRuntime, type AppRuntime } from '@armrest/mobile/src/runtime/appRuntime';
import { pairWithAgent } from '@armrest/mobile/src/services/pairing/pairing.service';
import { KeychainUnavailableError } from '@armrest/mobile/src/services/keychain/readSecret';
import { createTestHome } from '../support/createTestHome';
import { createTestPhone, seedPairedBox } from '../support/phone/seedPhone';
import { seedPairedTv } from '../support/phone/seedTv';
import { waitUntil } from '../support/waitUntil';

async function startPairedPhone() {
  const home = createTestHome();
  await home.startBox(home.pc);
  const phone = createTestPhone(home);
  const boxId = await seedPairedBox(phone, home.pc, 'Living room');
  return { home, phone, boxId, startRuntime: () => createAppRuntime(phone.platform) };
}

async function pairBox({ platform }, simulatedBox) {
  const { ip, port, code } = await simulatedBox.openPairing();
  return pairWithAgent(platform, { ip, port }, code);
}

async function pollStatus({ pollBox, telemetryStore }: AppRuntime, boxId: string) {
  await pollBox(boxId);
  return telemetryStore.getState().liveStates[boxId].status;
}

function readStores({ boxesStore, preferencesStore, tvsStore }: AppRuntime) {
  return { ...boxesStore.getState(), ...preferencesStore.getState(), ...tvsStore.getState() };
}

test.each([
  ['deleting a box', ({ deleteBox, boxes }) => deleteBox(boxes[0])],
  ['deleting a TV', ({ deleteTv, tvs }) => deleteTv(tvs[0])],
  ['renaming a box', ({ renameBox, boxes }) => renameBox(boxes[0].id, 'Office')],
  ['watching a unit', ({ setWatchedUnits, boxes }) => setWatchedUnits(boxes[0].id, ['a.service'])],
  ['disabling haptics', ({ updatePreferences }) => updatePreferences({ haptics: false })],
  ['setting the interval', ({ updatePreferences }) => updatePreferences({ pollSeconds: 9 })],
])('%s changes neither state nor storage when the database fails', async (_title, applyChange) => {
  const { home, phone, startRuntime } = await startPairedPhone();
  await home.webOsTv.start();
  await seedPairedTv(phone, home.webOsTv);
  const runtime = await startRuntime();
  const initialState = readStores(runtime);
  const initialEntries = new Map(phone.storageEntries);
  home.conditions.setState({ isDatabaseFailing: true });

  await expect(applyChange(initialState)).rejects.toThrow('isDatabaseFailing');

  expect(readStores(runtime)).toEqual(initialState);
  expect(phone.storageEntries).toEqual(initialEntries);
});

describe.each(['isDatabaseFailing', 'isKeychainFailing'])('a pairing with %s', (conditionName) => {
  async function failToSavePairing(boxName: 'pc' | 'handheld') {
    const pairedPhone = await startPairedPhone();
    const { home, phone, startRuntime } = pairedPhone;
    await home.startBox(home.handheld);
    const { savePairedAgent } = (await startRuntime()).boxesStore.getState();
    const initialEntries = new Map(phone.storageEntries);
    const pairedAgent = await pairBox(phone, home[boxName]);
    home.conditions.setState({ [conditionName]: true });
    await expect(savePairedAgent(pairedAgent)).rejects.toThrow(conditionName);
    home.conditions.setState({ [conditionName]: false });
    return { ...pairedPhone, initialEntries };
  }

  test('leaves no token on the phone or on the box', async () => {
    const { home, phone, initialEntries } = await failToSavePairing('handheld');

    await waitUntil(() => home.handheld.agent.listDevices().length === 0);
    expect(phone.storageEntries).toEqual(initialEntries);
  });

  test("keeps a known box's earlier token valid", async () => {
    const { home, boxId, startRuntime } = await failToSavePairing('pc');

    await waitUntil(() => home.pc.agent.listDevices().length === 1);
    expect(await pollStatus(await startRuntime(), boxId)).toBe('online');
  });
});

describe('pairing a known box again', () => {
  async function pairAgain() {
    const pairedPhone = await startPairedPhone();
    const { home, phone, startRuntime } = pairedPhone;
    const runtime = await startRuntime();
    const initialEntryCount = phone.storageEntries.size;
    await runtime.boxesStore.getState().savePairedAgent(await pairBox(phone, home.pc));
    return { ...pairedPhone, runtime, initialEntryCount };
  }

  test('revokes and deletes its earlier token', async () => {
    const { home, phone, boxId, runtime, initialEntryCount } = await pairAgain();

    await runtime.pollBox(boxId);

    await waitUntil(() => phone.storageEntries.size === initialEntryCount);
    expect(home.pc.agent.listDevices()).toHaveLength(1);
    expect(await pollStatus(runtime, boxId)).toBe('online');
  });

  test('repeats a failed revocation after a restart of the app', async () => {
    const { home, boxId, runtime, startRuntime } = await pairAgain();
    await home.pc.stopAgent();
    await expect(runtime.boxesStore.getState().revokeReplacedTokens(boxId)).rejects.toThrow();
    await home.pc.startAgent();

    expect(await pollStatus(await startRuntime(), boxId)).toBe('online');

    await waitUntil(() => home.pc.agent.listDevices().length === 1);
  });
});

test('an unreadable token affects only its box', async () => {
  const { home, phone, boxId, startRuntime } = await startPairedPhone();
  await home.startBox(home.handheld);
  const otherBoxId = await seedPairedBox(phone, home.handheld, 'Deck');
  const [{ tokenRef }] = (await startRuntime()).boxesStore.getState().boxes;
  home.conditions.setState({ unreadableKeychainKeys: [tokenRef] });

  const runtime = await startRuntime();

  expect(await pollStatus(runtime, boxId)).toBe('revoked');
  expect(await pollStatus(runtime, otherBoxId)).toBe('online');
});

test('a malformed entitlement does not restart a trial that has ended', async () => {
  const { home, phone, startRuntime } = await startPairedPhone();
  await phone.platform.keychain.setSecret('entitlement', '{"format');
  home.conditions.setState({ clockOffsetMs: 8 * 24 * 60 * 60 * 1000 });

  const { entitlementStore } = await startRuntime();

  expect(entitlementStore.getState().remainingTrialDays).toBe(0);
});

test('an unavailable keychain fails the startup instead of unpairing every box', async () => {
  const { home, startRuntime } = await startPairedPhone();
  home.conditions.setState({ isKeychainFailing: true });

  await expect(startRuntime()).rejects.toThrow(KeychainUnavailableError);
});
