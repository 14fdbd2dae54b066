import { rmSync } from 'node:fs';
import { resolveHostPath } from '../host/hostFiles';
import {
  ACCESS_LISTS_PATH,
  createSetupHost,
  LINGER_PATH,
  listCommandLines,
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
const FIREWALLD_REPLIES = { '-- firewalld.service': formatUnitBlock() };
const UFW_FILES = { '/etc/ufw/ufw.conf': 'ENABLED=yes\n' };

afterEach(() => jest.restoreAllMocks());

function readReport(host: LinuxHost): Promise<string> {
  return captureOutput(() => printStatusReport(host));
}

async function startBox(files = {}, replies = {}): Promise<LinuxHost> {
  const host = createSetupHost({ ...HEALTHY_FILES, ...files }, replies);
  await startTestAgent(host);
  return host;
}

test('passes all nine checks on a box that is set up', async () => {
  expect(await readReport(await startBox())).toMatch(/^( {2}✓ .*\n?){9}$/);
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
  [/✓ Firewall +firewalld allows/, { ...FIREWALLD_REPLIES, 'firewall-cmd': 'yes\n' }],
  [
    /! Firewall.*no rule.*\s+Fix: .*--add-port=8747/,
    { ...FIREWALLD_REPLIES, 'firewall-cmd': 'no\n' },
  ],
])("reports %s from a program's output", async (expectedPattern, replies) => {
  expect(await readReport(await startBox({}, replies))).toMatch(expectedPattern);
});

test.each([
  [/! Firewall.*only root.*\s+Fix: .*sudo ufw allow 8747/, UFW_FILES],
  [
    /✓ Firewall +ufw allows/,
    { ...UFW_FILES, '/etc/ufw/user.rules': '-A ufw-user-input -p tcp --dport 8747 -j ACCEPT\n' },
  ],
  [/! Wake-on-LAN +Off for eth0.*\s+Fix: Run "armrest-agent setup"/, { [WAKEUP_PATH]: 'disabled' }],
  [/! Wake-on-LAN.*\s+Fix: .*wake-on-wlan magic/, { '/sys/class/net/eth0/phy80211/name': 'phy0' }],
])('reports %s from a file', async (expectedPattern, files) => {
  expect(await readReport(await startBox(files))).toMatch(expectedPattern);
});

test('does not query a firewalld that would prompt for a password', async () => {
  const host = await startBox({}, { ...FIREWALLD_REPLIES, pkcheck: { exitCode: 2 } });

  await readReport(host);

  expect(listCommandLines(host, 'firewall-cmd')).toEqual([]);
});

test('reports another program on the port', async () => {
  expect(await readReport(createSetupHost(HEALTHY_FILES))).toMatch(/✗ Port +Another program/);
});

test('reports a damaged state file with its path', async () => {
  const host = createSetupHost({ [STATE_PATH]: '' });

  expect(await readReport(host)).toMatch(/✗ Saved state +State file is damaged.*state\.json/);
});
