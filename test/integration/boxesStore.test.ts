import { deleteBoxRow, selectBoxes } from '@armrest/mobile/src/database/boxes.repository';
import { fetchAgentInfo } from '@armrest/mobile/src/services/agent/api/info.api';
import { createCoreRuntime } from '@armrest/mobile/src/runtime/coreRuntime';
import { createTestHome } from '../support/createTestHome';
import { createTestPhone, seedPairedBox } from '../support/phone/seedPhone';
import { waitUntil } from '../support/waitUntil';

async function startBoxesStore() {
  const home = createTestHome();
  await home.startBox(home.pc);
  const phone = createTestPhone(home);
  await seedPairedBox(phone, home.pc, 'Living room');
  const { boxesStore, telemetryStore, database } = await createCoreRuntime(phone.platform);
  const [box] = boxesStore.getState().boxes;
  return { ...boxesStore.getState(), home, phone, box, telemetryStore, database };
}

/** The handheld is paired last, which makes it the active box. */
async function startWithTwoBoxes() {
  const { home, phone } = await startBoxesStore();
  await home.startBox(home.handheld);
  await seedPairedBox(phone, home.handheld, 'Steam Deck');
  return { phone, ...(await createCoreRuntime(phone.platform)) };
}

function listStoredTokens({ storageEntries }) {
  return [...storageEntries]
    .filter(([key]) => key.startsWith('keychain.box-token.'))
    .map(([, token]) => token);
}

test('stores the token in the keychain and not in the database', async () => {
  const { phone } = await startBoxesStore();

  const [token] = listStoredTokens(phone);

  expect(Buffer.from(phone.storageEntries.get('database'), 'base64').includes(token)).toBe(false);
});

test('keeps the active box across a restart', async () => {
  const { phone, boxesStore } = await startWithTwoBoxes();
  const { boxes, activateBox } = boxesStore.getState();

  await activateBox(boxes[0].id);

  const restartedRuntime = await createCoreRuntime(phone.platform);
  expect(restartedRuntime.boxesStore.getState().activeBoxId).toBe(boxes[0].id);
});

test('deleting the active box activates another', async () => {
  const { boxesStore } = await startWithTwoBoxes();
  const { boxes, deleteBox } = boxesStore.getState();

  await deleteBox(boxes[1]);

  expect(boxesStore.getState().activeBoxId).toBe(boxes[0].id);
});

test('deleting a box removes its token from the keychain and from its agent', async () => {
  const { home, phone, box, deleteBox } = await startBoxesStore();

  await deleteBox(box);

  await waitUntil(() => home.pc.agent.listDevices().length === 0);
  expect(listStoredTokens(phone)).toEqual([]);
});

test('pairing a known box again saves its new address', async () => {
  const { box, savePairedAgent, database } = await startBoxesStore();

  await savePairedAgent({ ...box, lastIp: '127.0.1.77', token: 'new-token' });

  expect(await selectBoxes(database)).toMatchObject([
    { box: { id: box.id, name: 'Living room', lastIp: '127.0.1.77' } },
  ]);
});

test('a box that changes its IP is reached there after a restart without mDNS', async () => {
  const { home, box, agentClients, database, phone } = await startBoxesStore();
  await home.pc.stopAgent();
  home.pc.ip = '127.0.1.77';
  await home.pc.startAgent();
  await fetchAgentInfo(agentClients[box.id]);
  await waitUntil(async () => (await selectBoxes(database))[0].box.lastIp !== box.lastIp);

  home.network.setMdnsBlocked(true);
  const { boxesStore } = await createCoreRuntime(phone.platform);

  const info = await fetchAgentInfo(boxesStore.getState().agentClients[box.id]);
  expect(info.hostname).toBe(home.pc.profile.hostname);
});

test('a 401 for a replaced token does not revoke the new pairing', async () => {
  const { home, box, agentClients, savePairedAgent, telemetryStore } = await startBoxesStore();
  const replacedClient = agentClients[box.id];
  // The store would otherwise cancel the request below when it has revoked the replaced token.
  jest.spyOn(replacedClient, 'closeConnections').mockImplementation();
  home.pc.revokeAllDevices();
  await savePairedAgent({ ...box, token: 'new-token' });

  await expect(fetchAgentInfo(replacedClient)).rejects.toMatchObject({ errorCode: 'unauthorized' });

  expect(telemetryStore.getState().liveStates[box.id].status).toBe('connecting');
});

test('a profile update that overlaps a deletion does not restore the box', async () => {
  const { box, updateAgentProfile, database } = await startBoxesStore();
  await deleteBoxRow(database, box.id);

  await updateAgentProfile(box.id, { agentVersion: '2.0.0' });

  expect(await selectBoxes(database)).toEqual([]);
});

test('two units that are switched on before either is saved are both watched', async () => {
  const { box, phone, setUnitWatched } = await startBoxesStore();
  const units = ['system/cups.service', 'system/sshd.service'];

  await Promise.all(units.map((unit) => setUnitWatched(box.id, unit, true)));

  const { boxesStore } = await createCoreRuntime(phone.platform);
  expect(boxesStore.getState().watchedUnits[box.id]).toEqual(units);
});
