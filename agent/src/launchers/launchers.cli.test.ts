import { readHostFile } from '../host/hostFiles';
import { createTestHost } from '../testing/createTestHost';
import { runCli } from '../testing/runCli';
import { listAllowedLaunchers } from './launcherAllowlist';
import { computeLauncherId } from '../steam/launcherId';

afterEach(() => {
  jest.restoreAllMocks();
  process.exitCode = undefined;
});

test.each([[['mame --rom "Pac Man"']], [['mame', '--rom', 'Pac Man']]])(
  'allow %j adds that argument vector',
  async (words) => {
    const host = createTestHost({ '/usr/bin/mame': '' });

    expect(await runCli(host, 'allow', ...words)).toBe("Allowed: mame --rom 'Pac Man'");
    expect(listAllowedLaunchers(host)).toContainEqual({
      label: 'mame',
      argv: ['mame', '--rom', 'Pac Man'],
    });
  },
);

test('allow reports a command that is allowed already', async () => {
  const host = createTestHost({ '/usr/bin/kodi': '' });

  expect(await runCli(host, 'allow', 'kodi')).toBe('Already allowed: kodi');
});

test('allow warns about a program that is not installed', async () => {
  expect(await runCli(createTestHost(), 'allow', 'mame')).toContain('not installed');
});

test('allow rejects shell syntax', async () => {
  await expect(runCli(createTestHost(), 'allow', 'mame; id')).rejects.toThrow('without a shell');
});

test('allow leaves a damaged allowlist as it is', async () => {
  const path = '/home/deck/.config/armrest/launchers.json';
  const host = createTestHost({ [path]: '{"added": [' });

  await expect(runCli(host, 'allow', 'mame')).rejects.toThrow('State file is damaged');
  expect(await readHostFile(host, path)).toBe('{"added": [');
});

test.each(['mame', 'kodi'])('disallow removes %s', async (program) => {
  const host = createTestHost();
  await runCli(host, 'allow', program);

  await runCli(host, 'disallow', program);

  expect(listAllowedLaunchers(host)).not.toContainEqual(
    expect.objectContaining({ argv: [program] }),
  );
});

test('allow restores a default that was removed', async () => {
  const host = createTestHost();
  const defaultLaunchers = listAllowedLaunchers(host);
  await runCli(host, 'disallow', 'kodi');

  await runCli(host, 'allow', 'kodi');

  expect(listAllowedLaunchers(host)).toEqual(defaultLaunchers);
});

test('disallow fails for a command that is not listed', async () => {
  await expect(runCli(createTestHost(), 'disallow', 'mame')).rejects.toThrow(
    'Not on the allowlist',
  );
});

test("run-launcher runs the command and exits with the program's code", async () => {
  const host = createTestHost({}, { runForegroundProgram: jest.fn().mockResolvedValue(3) });

  await runCli(host, 'run-launcher', computeLauncherId(['kodi']));

  expect(host.runForegroundProgram).toHaveBeenCalledWith(['kodi']);
  expect(process.exitCode).toBe(3);
});

test('run-launcher rejects a launcher that was disallowed since', async () => {
  const host = createTestHost();
  await runCli(host, 'disallow', 'kodi');

  const result = runCli(host, 'run-launcher', computeLauncherId(['kodi']));

  await expect(result).rejects.toThrow('not on the allowlist');
  expect(host.runForegroundProgram).not.toHaveBeenCalled();
});
