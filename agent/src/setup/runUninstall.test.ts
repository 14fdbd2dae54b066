import { listHostDirectorySync, readHostFileSync } from '../host/hostFiles';
import {
  ACCESS_LISTS_PATH,
  createSetupHost,
  DOWNLOAD_PATH,
  INSTALLED_PATH,
  LINGER_PATH,
  listCommandLines,
  STATE_PATH,
  UNIT_PATH,
} from '../testing/createSetupHost';
import { captureOutput, runCli } from '../testing/runCli';
import { startTestAgent } from '../testing/startTestAgent';
import { runUninstall } from './runUninstall';

const BASHRC_PATH = '/home/deck/.bashrc';
const DROP_IN_DIRECTORY = '/etc/systemd/network/99-default.link.d';

afterEach(() => jest.restoreAllMocks());

async function setUpAndUninstall(files: Record<string, string> = {}) {
  const host = createSetupHost(files);
  await startTestAgent(host);
  await runCli(host, 'setup', '--yes');
  await runCli(host, 'uninstall', '--yes');
  return host;
}

test.each([INSTALLED_PATH, UNIT_PATH, STATE_PATH])('removes %s', async (path) => {
  expect(readHostFileSync(await setUpAndUninstall(), path)).toBeNull();
});

test.each([INSTALLED_PATH, UNIT_PATH, BASHRC_PATH])(
  'removes the temporary file that a killed setup left beside %s',
  async (path) => {
    // The process id is above the kernel's limit.
    const temporaryPath = `${path}.4194305.tmp`;
    const host = createSetupHost({ [BASHRC_PATH]: '', [temporaryPath]: 'partial' });

    await runCli(host, 'uninstall', '--yes');

    expect(readHostFileSync(host, temporaryPath)).toBeNull();
  },
);

test("removes only the agent's files from the runtime directory", async () => {
  const host = createSetupHost({
    '/run/user/1000/armrest.sock': '',
    '/run/user/1000/armrest-sleep-timer.json': '{}',
    '/run/user/1000/armrest-launchers/0123456789abcdef.json': '{}',
    '/run/user/1000/gamescope-environment': '',
  });

  await runCli(host, 'uninstall', '--yes');

  expect(listHostDirectorySync(host, '/run/user/1000')).toEqual(['gamescope-environment']);
});

test('keeps the downloaded file', async () => {
  expect(readHostFileSync(await setUpAndUninstall(), DOWNLOAD_PATH)).toBe('new build');
});

test('turns off the lingering that setup turned on', async () => {
  expect(listCommandLines(await setUpAndUninstall(), 'loginctl')).toEqual([
    'loginctl --no-ask-password enable-linger deck',
    'loginctl --no-ask-password disable-linger deck',
  ]);
});

test('keeps lingering that was on before setup', async () => {
  expect(listCommandLines(await setUpAndUninstall({ [LINGER_PATH]: '' }), 'loginctl')).toEqual([]);
});

test('removes nothing when declined', async () => {
  const host = createSetupHost({ [INSTALLED_PATH]: 'old build', [UNIT_PATH]: '' });

  const result = captureOutput(() => runUninstall(host, () => Promise.resolve(false)));

  await expect(result).rejects.toThrow('Nothing was removed.');
  expect(readHostFileSync(host, INSTALLED_PATH)).toBe('old build');
});

test('needs no sudo when setup was granted none', async () => {
  const host = createSetupHost({ [UNIT_PATH]: '' });

  await runCli(host, 'uninstall', '--yes');

  expect(listCommandLines(host, 'sudo')).toEqual([]);
});

test.each([
  ['removes', 'armrest-agent-deck.conf', true],
  ['keeps', 'mtu.conf', false],
])('%s the link drop-in directory that holds only %s', async (_, fileName, isRemoved) => {
  const host = createSetupHost({
    [ACCESS_LISTS_PATH]: '',
    [`${DROP_IN_DIRECTORY}/${fileName}`]: '',
  });

  await runCli(host, 'uninstall', '--yes');

  expect(listCommandLines(host, 'sudo')[0].endsWith(DROP_IN_DIRECTORY)).toBe(isRemoved);
});

test('prints the remaining commands when sudo fails', async () => {
  const host = createSetupHost(
    { [ACCESS_LISTS_PATH]: '', '/dev/uinput': '', '/var/log/journal/id/system.journal': '' },
    { 'sudo rm': { exitCode: 1, stderr: 'deck is not in the sudoers file.' } },
  );

  await expect(runCli(host, 'uninstall', '--yes')).rejects.toThrow(
    /sudoers.*sudo rm .*sudo setfacl --remove=group:1001 \/dev\/uinput.*sudo find \/var\/log\/journal -not/s,
  );
});
