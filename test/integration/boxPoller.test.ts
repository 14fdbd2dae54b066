import { createCoreRuntime } from '@armrest/mobile/src/runtime/coreRuntime';
import { registerCleanup } from '../support/cleanup';
import { createTestHome } from '../support/createTestHome';
import { createTestPhone, seedPairedBox } from '../support/phone/seedPhone';
import { waitUntil } from '../support/waitUntil';

async function startRuntime() {
  const home = createTestHome();
  await Promise.all(home.boxes.map((box) => home.startBox(box)));
  const phone = createTestPhone(home);
  const handheldId = await seedPairedBox(phone, home.handheld, 'Steam Deck');
  const pcId = await seedPairedBox(phone, home.pc, 'Living room');
  const runtime = await createCoreRuntime(phone.platform);
  const getLiveState = (boxId) => runtime.telemetryStore.getState().liveStates[boxId];
  return { ...runtime, home, pcId, handheldId, getLiveState };
}

test('a poll that starts during another joins it', async () => {
  const { pollBox, pcId, getLiveState } = await startRuntime();

  await Promise.all([pollBox(pcId), pollBox(pcId)]);

  expect(getLiveState(pcId).history).toHaveLength(1);
});

test('later polls open no connection', async () => {
  const { pollBox, pcId, platform, boxesStore } = await startRuntime();
  await pollBox(pcId);
  await waitUntil(() => pcId in boxesStore.getState().watchedUnits);
  const connectTls = jest.spyOn(platform.sockets, 'connectTls');

  await pollBox(pcId);
  await pollBox(pcId);

  expect(connectTls).not.toHaveBeenCalled();
});

test('a box whose connection hangs delays no other', async () => {
  const { pollBox, pcId, handheldId, platform, boxesStore, getLiveState } = await startRuntime();
  const connectTls = jest
    .spyOn(platform.sockets, 'connectTls')
    .mockReturnValueOnce(new Promise(() => {}));
  registerCleanup(() => boxesStore.getState().agentClients[handheldId].closeConnections());
  void pollBox(handheldId);
  await waitUntil(() => connectTls.mock.calls.length === 1);

  await pollBox(pcId);

  expect(getLiveState(pcId).status).toBe('online');
  expect(getLiveState(handheldId)).toMatchObject({
    status: 'connecting',
    consecutiveFailureCount: 0,
  });
});

test('a poll that the app cancels is not a failure of the box', async () => {
  const { pollBox, pcId, boxesStore, getLiveState } = await startRuntime();
  await pollBox(pcId);

  const poll = pollBox(pcId);
  boxesStore.getState().agentClients[pcId].closeConnections();
  await poll;

  expect(getLiveState(pcId)).toMatchObject({ consecutiveFailureCount: 0, lastFailure: null });
});

test('a new box watches its display manager, Game Mode session and agent', async () => {
  const { pollBox, pcId, boxesStore } = await startRuntime();

  await pollBox(pcId);

  await waitUntil(() => pcId in boxesStore.getState().watchedUnits);
  expect([...boxesStore.getState().watchedUnits[pcId]].sort()).toEqual([
    'system/sddm.service',
    'user/armrest-agent.service',
    'user/gamescope-session.service',
  ]);
});

test('the next poll loads the default units when their request was cancelled', async () => {
  const { pollBox, pcId, boxesStore } = await startRuntime();
  await pollBox(pcId);
  boxesStore.getState().agentClients[pcId].closeConnections();

  await pollBox(pcId);

  await waitUntil(() => pcId in boxesStore.getState().watchedUnits);
  expect(boxesStore.getState().watchedUnits[pcId]).toContain('system/sddm.service');
});

test('an emptied list of watched units stays chosen after a restart', async () => {
  const { pcId, boxesStore, platform } = await startRuntime();
  await boxesStore.getState().setWatchedUnits(pcId, []);

  const restartedRuntime = await createCoreRuntime(platform);

  expect(restartedRuntime.boxesStore.getState().watchedUnits).toEqual({ [pcId]: [] });
});

test('the last-seen time persists across a restart', async () => {
  const { pollBox, pcId, platform, home, getLiveState } = await startRuntime();
  home.conditions.setState({ clockOffsetMs: 3_600_000 });
  await pollBox(pcId);

  const restartedRuntime = await createCoreRuntime(platform);

  expect(restartedRuntime.telemetryStore.getState().liveStates[pcId].lastSeenAt).toBe(
    getLiveState(pcId).lastSeenAt,
  );
});

describe('ten hours after the last poll', () => {
  const CLOCK_OFFSET_MS = 10 * 60 * 60 * 1000;

  test('a box is connecting, without a current reading, as soon as the app returns', async () => {
    const { pollBox, pcId, phoneStore, home, getLiveState } = await startRuntime();
    await pollBox(pcId);
    phoneStore.setState({ isInForeground: false });
    home.conditions.setState({ clockOffsetMs: CLOCK_OFFSET_MS });

    phoneStore.setState({ isInForeground: true });

    expect(getLiveState(pcId)).toMatchObject({ status: 'connecting', telemetry: null });
  });

  test('a box that no screen has polled is connecting before Fleet opens', async () => {
    const { pollBox, pcId, handheldId, home, getLiveState } = await startRuntime();
    await pollBox(handheldId);
    home.conditions.setState({ clockOffsetMs: CLOCK_OFFSET_MS });

    await pollBox(pcId);

    expect(getLiveState(handheldId)).toMatchObject({ status: 'connecting', telemetry: null });
  });
});

test('an agent that responds with errors is not unreachable', async () => {
  const { pollBox, pcId, home } = await startRuntime();
  home.pc.setTelemetryFailing(true);

  await pollBox(pcId);
  await pollBox(pcId);

  expect(await pollBox(pcId)).toMatchObject({ status: 'agent_error' });
});

test('a reinstalled agent is reported as a changed key', async () => {
  const { pollBox, pcId, home } = await startRuntime();

  await home.pc.reinstallAgent();

  expect(await pollBox(pcId)).toMatchObject({ status: 'key_changed' });
});

test("another paired box at a sleeping box's address is not a changed key", async () => {
  const { pollBox, pcId, home } = await startRuntime();
  await home.pc.stopAgent();
  await home.handheld.stopAgent();
  home.handheld.ip = home.pc.ip;
  await home.handheld.startAgent();

  const { lastFailure } = await pollBox(pcId);

  expect(lastFailure.error.errorCode).toBe('unreachable');
});

test("an unpaired box at a sleeping box's address is not a changed key", async () => {
  const { pollBox, pcId, home } = await startRuntime();
  await home.pc.stopAgent();
  home.handheld.ip = home.pc.ip;
  await home.handheld.reinstallAgent();

  const { lastFailure } = await pollBox(pcId);

  expect(lastFailure.error.errorCode).toBe('unreachable');
});
