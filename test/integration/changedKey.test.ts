import { createDeviceRuntime } from '@armrest/mobile/src/runtime/deviceRuntime';
import { fetchTelemetry } from '@armrest/mobile/src/services/agent/api/telemetry.api';
import { seedPairedAgent } from '../support/agent/seedPairedAgent';
import { createTestHome } from '../support/createTestHome';
import { createTestPhone, seedPairedBox } from '../support/phone/seedPhone';
import { seedPairedTv } from '../support/phone/seedTv';

const WATCHED_UNITS = ['system/cups.service'];

/** Reinstalls the agent of a configured box, and saves a new pairing for that box. */
async function pairReinstalledAgent() {
  const home = createTestHome();
  await home.startBox(home.pc);
  const phone = createTestPhone(home);
  const boxId = await seedPairedBox(phone, home.pc, 'Living room');
  await seedPairedTv(phone, await home.webOsTv.start(), 'HDMI_2');
  const { boxesStore } = await createDeviceRuntime(phone.platform);
  const { agentClients, savePairedAgent, setWatchedUnits } = boxesStore.getState();
  await setWatchedUnits(boxId, WATCHED_UNITS);

  await home.pc.reinstallAgent();
  await savePairedAgent(await seedPairedAgent(phone.platform, home.pc), boxId);
  return { platform: phone.platform, boxId, previousClient: agentClients[boxId] };
}

test('the box keeps its name, services and TV, and is not added twice', async () => {
  const { platform, boxId } = await pairReinstalledAgent();

  const { boxesStore, tvsStore, pollBox } = await createDeviceRuntime(platform);

  expect(boxesStore.getState()).toMatchObject({
    boxes: [{ id: boxId, name: 'Living room' }],
    watchedUnits: { [boxId]: WATCHED_UNITS },
  });
  expect(tvsStore.getState().tvs).toMatchObject([{ linkedBoxId: boxId }]);
  expect(await pollBox(boxId)).toMatchObject({ status: 'online' });
});

test('the earlier token is never sent to the new key', async () => {
  const { previousClient } = await pairReinstalledAgent();

  await expect(fetchTelemetry(previousClient, [])).rejects.toMatchObject({
    errorCode: 'fingerprint_mismatch',
  });
});
