import { cpSync, rmSync } from 'node:fs';
import { readHostFileSync, resolveHostPath } from '@armrest/agent/src/host/hostFiles';
import type { LinuxHost } from '@armrest/agent/src/host/linuxHost.types';
import {
  createSetupHost,
  INSTALLED_PATH,
  listCommandLines,
} from '@armrest/agent/src/testing/createSetupHost';
import { runCli } from '@armrest/agent/src/testing/runCli';
import { startTestAgent } from '@armrest/agent/src/testing/startTestAgent';
import SYSTEM_FILES from './1.1.0/systemFiles.json';

const POLKIT_RULE_PATH = '/etc/polkit-1/rules.d/40-armrest-agent-deck.rules';
const CEC_RULE_PATH = '/etc/udev/rules.d/99-armrest-agent-deck.rules';
const KEEP_LIST_PATH = '/etc/atomic-update.conf.d/armrest-agent-deck.conf';
const INSTALLED_FILE_PATHS = [...Object.keys(SYSTEM_FILES), CEC_RULE_PATH];
const UFW_RULE = 'allow from 127.0.1.0/24 to any port 8747 proto tcp comment armrest-agent';

afterEach(() => jest.restoreAllMocks());

/** A SteamOS box with the files that `setup` of release 1.1.0 wrote, an HDMI-CEC adapter and ufw. */
function createInstalledHost(): LinuxHost {
  const host = createSetupHost({
    ...SYSTEM_FILES,
    [INSTALLED_PATH]: 'old build',
    '/etc/os-release': 'ID=steamos\n',
    '/dev/uinput': '',
    '/dev/cec0': '',
    '/usr/sbin/ufw': '',
    '/etc/ufw/ufw.conf': 'ENABLED=yes\n',
  });
  const runProgram: LinuxHost['runProgram'] = (request) => {
    applyFileCommand(host, request.argv);
    return host.runProgram(request);
  };
  return { ...host, runProgram: jest.fn(runProgram) };
}

/** Applies `sudo install` and `sudo rm` to the host's files. */
function applyFileCommand(host: LinuxHost, [, programName, ...operands]: readonly string[]): void {
  const paths = operands
    .filter((operand) => operand.startsWith('/'))
    .map((path) => resolveHostPath(host, path));
  if (programName === 'install') cpSync(paths[0], paths[1]);
  if (programName !== 'rm') return;
  for (const path of paths) rmSync(path, { recursive: true, force: true });
}

async function createUpgradedHost(): Promise<LinuxHost> {
  const host = createInstalledHost();
  await startTestAgent(host);
  await runCli(host, 'setup', '--yes');
  return host;
}

function listInstalledFiles(host: LinuxHost): string[] {
  return INSTALLED_FILE_PATHS.filter((path) => readHostFileSync(host, path) !== null);
}

describe('setup over 1.1.0', () => {
  test.each([
    [POLKIT_RULE_PATH, '"bluetooth.service"'],
    [POLKIT_RULE_PATH, '"org.projectatomic.rpmostree1.rollback"'],
    [CEC_RULE_PATH, 'setfacl -m group:1001:rw-'],
    [KEEP_LIST_PATH, CEC_RULE_PATH],
  ])('adds to %s the text %s', async (path, expectedText) => {
    expect(readHostFileSync(await createUpgradedHost(), path)).toContain(expectedText);
  });

  test.each([
    'sudo udevadm trigger --subsystem-match=cec --settle',
    `sudo ufw prepend ${UFW_RULE}`,
  ])('runs %s', async (commandLine) => {
    expect(listCommandLines(await createUpgradedHost(), 'sudo')).toContain(commandLine);
  });

  test('keeps every file of 1.1.0', async () => {
    expect(listInstalledFiles(await createUpgradedHost())).toEqual(INSTALLED_FILE_PATHS);
  });
});

describe('uninstall', () => {
  test.each([
    ['after', createUpgradedHost],
    ['without', createInstalledHost],
  ])('removes every permission file %s the upgrade', async (_, createHost) => {
    const host = await createHost();

    await runCli(host, 'uninstall', '--yes');

    expect(listInstalledFiles(host)).toEqual([]);
  });

  test.each([
    'sudo setfacl --remove=group:1001 /dev/uinput /dev/cec0',
    `sudo ufw delete ${UFW_RULE}`,
  ])('runs %s after the upgrade', async (commandLine) => {
    const host = await createUpgradedHost();

    await runCli(host, 'uninstall', '--yes');

    expect(listCommandLines(host, 'sudo')).toContain(commandLine);
  });
});
