import { rmSync } from 'node:fs';
import { resolveHostPath } from '../host/hostFiles';
import {
  ACCESS_LISTS_PATH,
  createSetupHost,
  LINGER_PATH,
  STATE_PATH,
  WAKEUP_PATH,
} from '../testing/createSetupHost';
import { captureOutput } from '../testing/runCli';
import { startTestAgent } from '../testing/startTestAgent';
import { formatUnitBlock } from '../testing/unitBlock';
import type { LinuxHost } from '../host/linuxHost.types';
import { printStatusReport } from './statusReport';

const HEALTHY_FILES = {
  [ACCESS_LISTS_PATH]: '',
  [LINGER_PATH]: '',
  [WAKEUP_PATH]: 'enabled\n',
  '/dev/uinput': '',
  '/proc/net/tcp': '   0: 00000000:222B 00000000:0000 0A 00000000:00000000\n',
  '/usr/bin/steam': '',
};

afterEach(() => jest.restoreAllMocks());

function readReport(host: LinuxHost): Promise<string> {
  return captureOutput(() => printStatusReport(host));
}

async function startBox(files = {}, replies = {}): Promise<LinuxHost> {
  const host = createSetupHost({ ...HEALTHY_FILES, ...files }, replies);
  await startTestAgent(host);
  return host;
}

test('passes all ten checks on a box that is set up', async () => {
  expect(await readReport(await startBox())).toMatch(/^( {2}✓ .*\n?){10}$/);
});

test('counts a failure, but not a warning', async () => {
  const host = await startBox({ [WAKEUP_PATH]: 'disabled' }, { journalctl: { exitCode: 1 } });
  jest.spyOn(console, 'log').mockImplementation();

  expect(await printStatusReport(host)).toBe(1);
});

test.each([
  [LINGER_PATH, /✗ Service.*\s+Fix: sudo loginctl enable-linger deck/],
  ['/proc/net/tcp', /✗ Port +Nothing listens on port 8747/],
  ['/dev/uinput', /✗ uinput.*\s+Fix: Run "armrest-agent setup"/],
  [ACCESS_LISTS_PATH, /✗ uinput +Allowed for now.*✗ polkit +Allowed for now/s],
  ['/usr/bin/steam', /! Steam.*\s+Fix: Install Steam/],
  [WAKEUP_PATH, /! Wake-on-LAN +Not supported by eth0/],
])('reports a box without %s', async (path, expectedPattern) => {
  const host = await startBox();
  rmSync(resolveHostPath(host, path));

  expect(await readReport(host)).toMatch(expectedPattern);
});

test.each([
  [
    /✗ Service +Not installed/,
    { '-- armrest-agent.service': formatUnitBlock({ LoadState: 'not-found' }) },
  ],
  [
    /✗ Service +Stopped/,
    { '-- armrest-agent.service': formatUnitBlock({ ActiveState: 'inactive' }) },
  ],
  [
    /✗ Service.*\s+Fix: .*journalctl/,
    { '-- armrest-agent.service': formatUnitBlock({ ActiveState: 'activating' }) },
  ],
  [/✗ Journal/, { journalctl: { exitCode: 1 } }],
  [/✗ polkit +Cannot sleep/, { CanReboot: '{"data":["challenge"]}' }],
  [/✗ polkit +Could not be checked/, { CanReboot: { exitCode: 1 } }],
])("reports %s from a program's output", async (expectedPattern, replies) => {
  expect(await readReport(await startBox({}, replies))).toMatch(expectedPattern);
});

test.each([
  [/! Wake-on-LAN +Off for eth0.*\s+Fix: Run "armrest-agent setup"/, { [WAKEUP_PATH]: 'disabled' }],
  [/! Wake-on-LAN.*\s+Fix: .*wake-on-wlan magic/, { '/sys/class/net/eth0/phy80211/name': 'phy0' }],
])('reports %s from a file', async (expectedPattern, files) => {
  expect(await readReport(await startBox(files))).toMatch(expectedPattern);
});

test('reports another program on the port', async () => {
  expect(await readReport(createSetupHost(HEALTHY_FILES))).toMatch(/✗ Port +Another program/);
});

test('reports a damaged state file with its path', async () => {
  const host = createSetupHost({ [STATE_PATH]: '' });

  expect(await readReport(host)).toMatch(/✗ Saved state +State file is damaged.*state\.json/);
});
