// Clients by other authors check the fake TVs, so that our clients and fakes cannot share a mistake.
// They run in child processes: lgtv2 uses `import.meta`, and androidtv-remote cannot be stopped.
import { fork, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { FakeGoogleTv } from '@armrest/dev/fakeTv/fakeGoogleTv';
import { FakeTizenTv } from '@armrest/dev/fakeTv/fakeTizenTv';
import { FakeWebOsTv } from '@armrest/dev/fakeTv/fakeWebOsTv';
import { SimulatedNetwork } from '@armrest/dev/network/simulatedNetwork';
import { TV_KEY_CODES } from '@armrest/mobile/src/services/tv/tvKeyCodes';
import { waitUntil } from '../../support/waitUntil';

const EXPECTED_REPORT = { isOn: true, volume: 19, isMuted: true };
const EXPECTED_TV_STATE = { power: 'on', volume: 19, isMuted: true, inputId: 'HDMI_3' };

let network: SimulatedNetwork;
let webOsTv: FakeWebOsTv;
let googleTv: FakeGoogleTv;
let tizenTv: FakeTizenTv;
let clientProcess: ChildProcess;

function startClient(scriptPath: string, scriptArguments: string[]): void {
  clientProcess = fork(scriptPath, scriptArguments, {
    stdio: ['ignore', 'ignore', 'inherit', 'ipc'],
  });
}

beforeEach(async () => {
  network = new SimulatedNetwork();
  webOsTv = await new FakeWebOsTv(network).start();
  googleTv = await new FakeGoogleTv(network).start();
  tizenTv = await new FakeTizenTv(network).start();
});

afterEach(async () => {
  if (clientProcess.kill()) await once(clientProcess, 'exit');
  await Promise.all([webOsTv.stop(), googleTv.stop(), tizenTv.stop()]);
});

test.each([
  ['transitional', 'ws', 3000],
  ['new', 'wss', 3001],
] as const)(
  'lgtv2 pairs with and controls the fake LG TV on %s firmware',
  async (firmware, scheme, port) => {
    webOsTv.setFirmware(firmware);
    const url = `${scheme}://127.0.0.1:${network.getLoopbackPort(webOsTv.ip, port)}`;

    startClient(require.resolve('./independentClients/runLgtv2.mjs'), [url]);
    const [report] = await once(clientProcess, 'message');
    await waitUntil(() => webOsTv.recordedKeys.includes('HOME'));

    expect(report).toEqual(EXPECTED_REPORT);
    expect(webOsTv.getState()).toEqual(EXPECTED_TV_STATE);
  },
);

test('androidtv-remote pairs with and controls the fake Google TV', async () => {
  const ports = [6467, 6466].map((port) => String(network.getLoopbackPort(googleTv.ip, port)));

  startClient(require.resolve('./independentClients/runAndroidTvRemote.mjs'), ports);
  await once(clientProcess, 'message');
  clientProcess.send(googleTv.pairingCode ?? '');
  const [report] = await once(clientProcess, 'message');
  await waitUntil(() => googleTv.acknowledgedPingCount > 0);

  expect(report).toEqual(EXPECTED_REPORT);
  expect(googleTv.getState()).toEqual(EXPECTED_TV_STATE);
  expect(googleTv.recordedKeys).toEqual(['TV_INPUT_HDMI_3', 'HOME', 'VOLUME_UP', 'VOLUME_MUTE']);
});

test('samsung-tv-control pairs with and controls the fake Samsung TV', async () => {
  tizenTv.needsTextAnnouncement = false;
  const port = String(network.getLoopbackPort(tizenTv.ip, 8002));

  startClient(require.resolve('./independentClients/runSamsungTvControl.mjs'), [port]);
  const [{ appNames, keyNames }] = await once(clientProcess, 'message');
  await waitUntil(() => tizenTv.launchedAppIds.length > 0);
  tizenTv.submitText();

  expect(appNames).toEqual(['Netflix', 'YouTube', 'Internet']);
  expect(keyNames).toEqual(
    expect.arrayContaining(Object.values(TV_KEY_CODES).map(({ tizen }) => tizen)),
  );
  expect(tizenTv.getState()).toMatchObject({ volume: 19, isMuted: true });
  expect(tizenTv.submittedTexts).toEqual(['Amélie']);
  expect(tizenTv.prompt.shownCount).toBe(1);
});
