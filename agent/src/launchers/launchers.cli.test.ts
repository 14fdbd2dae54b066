import { Command } from 'commander';
import { readHostFile } from '../host/hostFiles';
import type { LinuxHost } from '../host/linuxHost.types';
import { createTestHost } from '../testing/createTestHost';
import { listAllowedCommands } from './launcherAllowlist';
import { computeLauncherId } from './launcherId';
import { registerLauncherCommands } from './launchers.cli';

/** Resolves to the printed lines. */
async function runCli(host: LinuxHost, ...cliArguments: string[]): Promise<string[]> {
  const lines: string[] = [];
  jest.spyOn(console, 'log').mockImplementation((line: string) => lines.push(line));
  const program = new Command().enablePositionalOptions().exitOverride();
  registerLauncherCommands(program, host);
  await program.parseAsync(cliArguments, { from: 'user' });
  return lines;
}

afterEach(() => {
  jest.restoreAllMocks();
  process.exitCode = undefined;
});

test.each([[['mame --rom "Pac Man"']], [['mame', '--rom', 'Pac Man']]])(
  'allow %j adds that argument vector',
  async (words) => {
    const host = createTestHost({ '/usr/bin/mame': '' });

    expect(await runCli(host, 'allow', ...words)).toEqual(["Allowed: mame --rom 'Pac Man'"]);
    expect(await listAllowedCommands(host)).toContainEqual(['mame', '--rom', 'Pac Man']);
  },
);

test('allow reports a command that is allowed already', async () => {
  const host = createTestHost({ '/usr/bin/kodi': '' });

  expect(await runCli(host, 'allow', 'kodi')).toEqual(['Already allowed: kodi']);
});

test('allow warns about a program that is not installed', async () => {
  expect((await runCli(createTestHost(), 'allow', 'mame'))[1]).toContain('not installed');
});

test('allow refuses shell syntax', async () => {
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

  expect(await listAllowedCommands(host)).not.toContainEqual([program]);
});

test('allow restores a default that was removed', async () => {
  const host = createTestHost();
  const defaultCommands = await listAllowedCommands(host);
  await runCli(host, 'disallow', 'kodi');

  await runCli(host, 'allow', 'kodi');

  expect(await listAllowedCommands(host)).toEqual(defaultCommands);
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

test('run-launcher refuses a launcher that was disallowed since', async () => {
  const host = createTestHost();
  await runCli(host, 'disallow', 'kodi');

  const result = runCli(host, 'run-launcher', computeLauncherId(['kodi']));

  await expect(result).rejects.toThrow('not on the allowlist');
  expect(host.runForegroundProgram).not.toHaveBeenCalled();
});
