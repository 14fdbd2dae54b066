import fs from 'node:fs';
import { listHostDirectorySync, readHostFileSync, resolveHostPath } from '../host/hostFiles';
import {
  ACCESS_LISTS_PATH,
  createSetupHost,
  INSTALLED_PATH,
  listCommandLines,
  STATE_PATH,
  UNIT_PATH,
  WAKEUP_PATH,
} from '../testing/createSetupHost';
import { failFileWrites } from '../testing/failFileWrites';
import { runCli } from '../testing/runCli';
import { confirmEveryPrompt, setUpBox } from '../testing/setUpBox';
import { formatUnitBlock } from '../testing/unitBlock';

const NO_PASSWORD_REPLIES = { 'passwd --status': 'deck NP 2026-01-01 0 99999 7 -1\n' };

afterEach(() => jest.restoreAllMocks());

describe('the service', () => {
  test('replaces an older executable', async () => {
    const host = createSetupHost({ [INSTALLED_PATH]: 'old build' });

    await setUpBox(host);

    expect(readHostFileSync(host, INSTALLED_PATH)).toBe('new build');
    expect(fs.statSync(resolveHostPath(host, INSTALLED_PATH)).mode & 0o700).toBe(0o700);
  });

  test('keeps the older executable and its process on a full disk', async () => {
    const host = createSetupHost({ [INSTALLED_PATH]: 'old build' });
    failFileWrites();

    await expect(runCli(host, 'setup')).rejects.toThrow(/not installed.*ENOSPC/);

    expect(readHostFileSync(host, INSTALLED_PATH)).toBe('old build');
    expect(listCommandLines(host, 'systemctl').join()).not.toContain('restart');
  });

  test('quotes a configuration directory with a space and a percent sign', async () => {
    const host = { ...createSetupHost(), configDirectory: '/data/100% mine' };

    await setUpBox(host);

    expect(readHostFileSync(host, '/data/100% mine/systemd/user/armrest-agent.service')).toContain(
      '\nEnvironment="XDG_CONFIG_HOME=/data/100%% mine"\n',
    );
  });

  test('is not installed over a damaged state file', async () => {
    const host = createSetupHost({ [STATE_PATH]: '{"formatVer' });

    await expect(runCli(host, 'setup')).rejects.toThrow('State file is damaged');

    expect(readHostFileSync(host, UNIT_PATH)).toBeNull();
  });

  test('is not installed beside an agent that runs in a terminal', async () => {
    const replies = { '-- armrest-agent.service': formatUnitBlock({ ActiveState: 'inactive' }) };

    await expect(setUpBox(createSetupHost({}, replies))).rejects.toThrow('in another terminal');
  });

  test("names the cause when the user's systemd does not respond", async () => {
    const replies = { '-- armrest-agent.service': { exitCode: 1, stderr: 'No medium found' } };

    await expect(setUpBox(createSetupHost({}, replies))).rejects.toThrow(/not with su.*No medium/s);
  });
});

describe('the sudo step', () => {
  test('runs only system programs', async () => {
    const host = createSetupHost();
    const rulePath = '/etc/polkit-1/rules.d/40-armrest-agent-deck.rules';
    const cecRulePath = '/etc/udev/rules.d/99-armrest-agent-deck.rules';

    await setUpBox(host);

    expect(listCommandLines(host, 'sudo')).toEqual([
      `sudo install -D --mode=644 /run/user/1000/armrest-setup${ACCESS_LISTS_PATH} ${ACCESS_LISTS_PATH}`,
      `sudo install -D --mode=644 /run/user/1000/armrest-setup${rulePath} ${rulePath}`,
      `sudo install -D --mode=644 /run/user/1000/armrest-setup${cecRulePath} ${cecRulePath}`,
      `sudo systemd-tmpfiles --create ${ACCESS_LISTS_PATH}`,
    ]);
  });

  test('leaves no staged file', async () => {
    const host = createSetupHost();

    await setUpBox(host);

    expect(listHostDirectorySync(host, '/run/user/1000')).toEqual(['armrest.sock']);
  });

  test('when declined, runs no sudo and still shows the PIN', async () => {
    const host = createSetupHost();

    const output = await setUpBox(host, () => Promise.resolve(false));

    expect(listCommandLines(host, 'sudo')).toEqual([]);
    expect(output).toMatch(/Skipped the sudo step.*█.*PIN +135790/s);
  });

  test('does not prompt for a password again after sudo has failed', async () => {
    const stderr = 'sudo: 3 incorrect password attempts';
    const host = createSetupHost({}, { 'sudo install': { exitCode: 1, stderr } });

    expect(await setUpBox(host)).toContain(stderr);
    expect(listCommandLines(host, 'sudo')).toHaveLength(1);
  });

  test('prints how to set a password for an account without one', async () => {
    const host = createSetupHost({}, { ...NO_PASSWORD_REPLIES, 'sudo --non': { exitCode: 1 } });

    expect(await setUpBox(host)).toMatch(/Set one with "passwd".*PIN +135790/s);
  });

  test('runs on an account without a password when sudo needs none', async () => {
    const host = createSetupHost({}, NO_PASSWORD_REPLIES);

    await setUpBox(host);

    expect(listCommandLines(host, 'sudo').at(-1)).toContain('systemd-tmpfiles');
  });
});

describe('Wake-on-LAN', () => {
  test('is turned on for the wired interface', async () => {
    const host = createSetupHost({ [WAKEUP_PATH]: 'disabled\n' });

    await setUpBox(host);

    expect(listCommandLines(host, 'sudo').join()).toMatch(/link\.d.*trigger.*\/net\/eth0$/);
  });

  test('stays off when only the permissions are accepted', async () => {
    const host = createSetupHost({ [WAKEUP_PATH]: 'disabled\n' });

    await setUpBox(host, (question) => Promise.resolve(question.includes('sudo')));

    expect(listCommandLines(host, 'sudo').join()).not.toMatch(/link\.d|udevadm/);
  });

  test.each([
    ['already on', { [WAKEUP_PATH]: 'enabled\n' }],
    ['on Wi-Fi', { [WAKEUP_PATH]: 'disabled\n', '/sys/class/net/eth0/phy80211/name': 'phy0' }],
  ])('is not offered when %s', async (_, files) => {
    const requestConfirmation = jest.fn(confirmEveryPrompt);

    await setUpBox(createSetupHost(files), requestConfirmation);

    expect(requestConfirmation.mock.calls).toEqual([['Continue with sudo?', true]]);
  });
});
