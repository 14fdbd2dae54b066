import { homedir, tmpdir } from 'node:os';
import { createLinuxHost } from './createLinuxHost';

const INPUT_HOST = {
  getMonotonicTimeMs: jest.fn(),
  createInputDevice: jest.fn(),
  loadKeymap: jest.fn(),
};
const PROCESS_ID_ABOVE_KERNEL_LIMIT = 2 ** 30;
const LIMITS = { timeoutMs: 30_000, maxOutputBytes: 1024 };
const host = createLinuxHost(INPUT_HOST, {});

function buildNodeArgv(script: string, ...scriptArguments: string[]): string[] {
  return [process.execPath, '-e', script, ...scriptArguments];
}

test.each([
  ['/custom', '/custom'],
  [undefined, `${homedir()}/.config`],
  ['', `${homedir()}/.config`],
  ['relative', `${homedir()}/.config`],
])('resolves XDG_CONFIG_HOME=%j', (XDG_CONFIG_HOME, expectedDirectory) => {
  expect(createLinuxHost(INPUT_HOST, { XDG_CONFIG_HOME }).configDirectory).toBe(expectedDirectory);
});

test('extends PATH with the usual directories, and drops relative ones', () => {
  expect(createLinuxHost(INPUT_HOST, { PATH: '/opt/bin::.:/usr/bin' }).programDirectories).toEqual([
    '/opt/bin',
    '/usr/bin',
    '/usr/local/bin',
    '/usr/games',
    '/snap/bin',
    `${homedir()}/.local/bin`,
  ]);
});

test('generates PINs of six digits', () => {
  expect(Array.from({ length: 200 }, host.generatePin).join('')).toMatch(/^\d{1200}$/);
});

test('reads the usage of a filesystem', async () => {
  const { usedBytes, availableBytes } = await host.readFilesystemUsage(tmpdir());

  expect(usedBytes + availableBytes).toBeGreaterThan(0);
});

test('passes arguments without a shell, and resolves on a non-zero exit code', async () => {
  const script = 'console.log(process.argv[1]); console.error("warning"); process.exitCode = 3';

  const result = await host.runProgram({ ...LIMITS, argv: buildNodeArgv(script, '$HOME; é *') });

  expect(result).toEqual({ exitCode: 3, stdout: '$HOME; é *\n', stderr: 'warning\n' });
});

test('closes the standard input of a program', async () => {
  const argv = buildNodeArgv('process.stdin.resume()');

  expect(await host.runProgram({ ...LIMITS, argv })).toMatchObject({ exitCode: 0 });
});

test.each([
  ['is missing', { argv: ['armrest-missing-program'] }, /ENOENT/],
  ['exceeds the output cap', { argv: buildNodeArgv('console.log("x".repeat(2000))') }, /MAXBUFFER/],
  ['hangs', { argv: buildNodeArgv('setInterval(() => {}, 1000)'), timeoutMs: 50 }, /timed out/],
])('rejects when a program %s', async (_fault, request, expectedMessage) => {
  await expect(host.runProgram({ ...LIMITS, ...request })).rejects.toThrow(expectedMessage);
});

test.each([
  ['process.exitCode = 7', 7],
  ['process.kill(process.pid, "SIGKILL")', 137],
])('the foreground program `%s` has the exit code %i', async (script, expectedExitCode) => {
  expect(await host.runForegroundProgram(buildNodeArgv(script))).toBe(expectedExitCode);
});

test('ignores a signal to a process that has exited', () => {
  expect(() => host.signalProcess(PROCESS_ID_ABOVE_KERNEL_LIMIT, 'SIGTERM')).not.toThrow();
});

test("ignores a signal to another user's process", () => {
  jest.spyOn(process, 'kill').mockImplementationOnce(() => {
    throw Object.assign(new Error('kill EPERM'), { code: 'EPERM' });
  });

  expect(() => host.signalProcess(PROCESS_ID_ABOVE_KERNEL_LIMIT, 'SIGTERM')).not.toThrow();
});
