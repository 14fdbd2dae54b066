import tty from 'node:tty';
import { stripVTControlCharacters } from 'node:util';
import { COMMAND_TABLE } from '../commands/commandTable';
import type { LinuxHost } from '../host/linuxHost.types';
import { createTestHost } from '../testing/createTestHost';
import { pairDevice, sendRequest, startExchange, startTestAgent } from '../testing/startTestAgent';
import { createProgram } from './createProgram';

const PIN = '024680';

let host: LinuxHost;

beforeEach(() => {
  host = createTestHost({ '/usr/bin/my-emulator': '' }, { generatePin: () => PIN });
  jest.spyOn(console, 'log').mockImplementation();
});

afterEach(() => jest.restoreAllMocks());

/** Resolves to what the command printed. */
async function runCli(...cliArguments: string[]): Promise<string> {
  const { mock } = jest.mocked(console.log).mockClear();
  const program = createProgram(host);
  for (const command of program.commands) {
    command.exitOverride().configureOutput({ writeErr: jest.fn() });
  }
  await program.parseAsync(cliArguments, { from: 'user' });
  return stripVTControlCharacters(mock.calls.join('\n'));
}

function waitForCall(mockFunction: (text: string) => void): Promise<string> {
  return new Promise((resolve) => jest.mocked(mockFunction).mockImplementationOnce(resolve));
}

describe('run', () => {
  test.each([true, false])('prints the PIN only on a terminal (%s)', async (isTerminal) => {
    jest.spyOn(tty, 'isatty').mockReturnValue(isTerminal);
    jest.spyOn(process, 'exit').mockImplementation();
    const output = runCli('run', '--host', '127.0.0.1', '--port', '0');
    await waitForCall(host.writeLogLine);

    process.emit('SIGTERM');

    expect((await output).includes(PIN)).toBe(isTerminal);
  });

  test.each([
    ['--port', '65536', 'Expected a number from 0 to 65535.'],
    ['--port', '80a', 'Expected a number from 0 to 65535.'],
    ['--host', '', 'Expected an IP address of this box.'],
  ])('refuses %s %j', async (option, value, expectedMessage) => {
    await expect(runCli('run', '--host=127.0.0.1', option, value)).rejects.toThrow(expectedMessage);
  });
});

describe('pair', () => {
  test('prints the QR payload with --json', async () => {
    const { port, fingerprint } = await startTestAgent(host);

    expect(JSON.parse(await runCli('pair', '--json'))).toEqual({
      v: 1,
      host: 'testbox.local',
      ip: '127.0.0.1',
      port,
      fp: fingerprint,
      code: PIN,
    });
  });

  test('prints the QR code and the PIN, then the phone that paired', async () => {
    const agent = await startTestAgent(host);
    const output = runCli('pair');
    await waitForCall(console.log);

    await (await startExchange(agent, PIN)).finishExchange('Pixel');

    expect(await output).toMatch(/█.*PIN +024680.*Pixel is paired\.$/s);
  });

  test('fails with the next step when the agent is not running', async () => {
    await expect(runCli('pair')).rejects.toThrow(/not running.*"armrest-agent setup"/);
  });
});

describe('devices', () => {
  test('list-devices says how to add the first phone', async () => {
    await startTestAgent(host);

    expect(await runCli('list-devices')).toContain('Run "armrest-agent pair"');
  });

  test('revoke-device takes the id that list-devices prints, in either case', async () => {
    const agent = await startTestAgent(host);
    const token = await pairDevice(agent, 'Pixel');
    const [deviceId] = (await runCli('list-devices')).split(' ');

    const output = await runCli('revoke-device', deviceId.toUpperCase());

    expect(output).toBe('Pixel can no longer use this box.');
    expect((await sendRequest(agent, 'GET /v1/info', { token })).status).toBe(401);
  });

  test('revoke-device names an unknown id', async () => {
    await startTestAgent(host);

    await expect(runCli('revoke-device', 'a/b &')).rejects.toThrow('has this id: id=a/b &');
  });
});

describe('allowlist', () => {
  test('prints every entry of the command table', async () => {
    const expectedLines = Object.values(COMMAND_TABLE).map(({ argv }) => `  ${argv.join(' ')}`);

    expect((await runCli('allowlist')).split('\n')).toEqual(expect.arrayContaining(expectedLines));
  });

  test('prints a launcher command that was allowed', async () => {
    await runCli('allow', 'my-emulator --fullscreen');

    expect(await runCli('allowlist')).toContain('\n  my-emulator --fullscreen');
  });
});
