import type { AgentClient } from '@armrest/mobile/src/services/agent/agentClient.types';
import {
  announceCecActiveSource,
  fetchCecPower,
  fetchCecStatus,
  pressCecKey,
  setCecPower,
} from '@armrest/mobile/src/services/agent/api/cec.api';
import { cecKeySchema, type CecAdapterState, type CecPower } from '@armrest/shared';
import { ensureSetup, pairPhone, runWithPassword } from './guest/guestAgent';
import {
  DOWNLOAD_PATH,
  runCheckedInGuest,
  startOnTerminal,
  type GuestProcess,
} from './guest/guestShell';
import { retryOnTimeout, waitForSuccess } from './guest/retry';
import { BOX_CEC_DEVICE, loadVividAdapters, TV_CEC_DEVICE } from './guest/guestDevices';

let client: AgentClient;
let tvFollower: GuestProcess;

function runAsRoot(command: string): Promise<string> {
  return runCheckedInGuest('root', command);
}

function readAdapterState(): Promise<CecAdapterState> {
  return retryOnTimeout(async () => (await fetchCecStatus(client)).adapter);
}

function expectPower(expectedPower: CecPower): Promise<void> {
  return waitForSuccess(async () => expect(await fetchCecPower(client)).toBe(expectedPower));
}

async function pressAllKeys(): Promise<void> {
  for (const key of cecKeySchema.options) await retryOnTimeout(() => pressCecKey(client, key));
}

beforeAll(async () => {
  await ensureSetup();
  await loadVividAdapters();
  await runAsRoot(`cec-ctl -d ${TV_CEC_DEVICE} --tv`);
  tvFollower = startOnTerminal('root', `cec-follower -d ${TV_CEC_DEVICE} --verbose --show-state`);
  await tvFollower.waitForOutput('Logical Address');
  client = await pairPhone();
});

afterAll(async () => {
  client.closeConnections();
  await tvFollower.stopProcess();
  await waitForSuccess(() => runAsRoot('modprobe --remove vivid'));
});

test('an adapter that appears after setup is usable', async () => {
  expect(await readAdapterState()).toBe('ready');
});

test('configures an unconfigured adapter at the first message', async () => {
  await expectPower('on');

  expect(await runAsRoot(`cec-ctl -d ${BOX_CEC_DEVICE}`)).toMatch(/OSD Name +: 'Armrest'/);
});

test('the TV receives a different UI command for each key', async () => {
  await pressAllKeys();
  await tvFollower.waitForOutput('ui-cmd: mute');

  const uiCommands = new Set(tvFollower.output.match(/ui-cmd: \S+/g));
  expect(uiCommands.size).toBe(cecKeySchema.options.length);
});

test("announces the box's own input", async () => {
  expect(await retryOnTimeout(() => announceCecActiveSource(client))).toBe(true);

  await waitForSuccess(() =>
    expect(tvFollower.output).toMatch(/ACTIVE_SOURCE.*\s+phys-addr: 1\.0\.0\.0/),
  );
});

test.each([
  ['off', false],
  ['on', true],
] as const)('turns the TV %s', async (expectedPower, isOn) => {
  expect(await retryOnTimeout(() => setCecPower(client, isOn))).toBe(true);

  await expectPower(expectedPower);
});

test("uses another daemon's configuration and leaves it unchanged", async () => {
  await runAsRoot(`cec-ctl -d ${BOX_CEC_DEVICE} --tuner --osd-name cecd`);
  const configuration = await runAsRoot(`cec-ctl -d ${BOX_CEC_DEVICE}`);

  await expectPower('on');

  expect(await runAsRoot(`cec-ctl -d ${BOX_CEC_DEVICE}`)).toBe(configuration);
});

test('reports a message that the TV does not acknowledge', async () => {
  await runAsRoot(`cec-ctl -d ${TV_CEC_DEVICE} --clear`);

  expect(await retryOnTimeout(() => pressCecKey(client, 'ok'))).toBe(false);
  await expectPower('unreachable');
});

describe('with the cable unplugged', () => {
  // The TV's own adapter is on the same machine, and would look like a second unplugged output.
  beforeAll(() => runAsRoot(`v4l2-ctl --clear-edid && rm ${TV_CEC_DEVICE}`));

  test('reports an undelivered message, although cec-ctl exits with 0', async () => {
    expect(await readAdapterState()).toBe('disconnected');
    expect(await retryOnTimeout(() => setCecPower(client, false))).toBe(false);
  });

  test("keeps the other daemon's configuration, which has no address now", async () => {
    await expectPower('unreachable');

    expect(await runAsRoot(`cec-ctl -d ${BOX_CEC_DEVICE}`)).toMatch(/Mask +: 0x0000.*'cecd'/s);
  });
});

test('setup grants access on an installation that predates the udev rule', async () => {
  await runAsRoot(`rm /etc/udev/rules.d/*armrest* && setfacl --remove-all ${BOX_CEC_DEVICE}`);
  expect(await readAdapterState()).toBe('permission_denied');

  const { output } = await runWithPassword(`${DOWNLOAD_PATH} setup --yes`);

  expect(output).toMatch(/✓ HDMI-CEC +Can use the adapter/);
  expect(await readAdapterState()).toBe('disconnected');
});
