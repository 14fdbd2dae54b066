import tty from 'node:tty';
import { COMMAND_TABLE } from '../commands/commandTable';
import type { LinuxHost } from '../host/linuxHost.types';
import { createTestHost } from '../testing/createTestHost';
import { failFileWrites } from '../testing/failFileWrites';
import { runCli } from '../testing/runCli';
import { pairDevice, sendRequest, startExchange, startTestAgent } from '../testing/startTestAgent';

const PIN = '024680';

let host: LinuxHost;

beforeEach(() => {
  host = createTestHost({ '/usr/bin/my-emulator': '' }, { generatePin: () => PIN });
});

afterEach(() => jest.restoreAllMocks());

function waitForCall(mockFunction: (text: string) => void): Promise<string> {
  return new Promise((resolve) => jest.mocked(mockFunction).mockImplementationOnce(resolve));
}

describe('run', () => {
  test.each([true, false])('prints the PIN only on a terminal (%s)', async (isTerminal) => {
    jest.spyOn(tty, 'isatty').mockReturnValue(isTerminal);
    jest.spyOn(process, 'exit').mockImplementation();
    const output = runCli(host, 'run', '--host', '127.0.0.1', '--port', '0');
    await waitForCall(host.writeLogLine);

    process.emit('SIGTERM');

    expect((await output).includes(PIN)).toBe(isTerminal);
  });

  test.each([
    ['--port', '65536', 'Expected a number from 0 to 65535.'],
    ['--port', '80a', 'Expected a number from 0 to 65535.'],
    ['--host', '', 'Expected an IP address of this box.'],
  ])('rejects %s %j', async (option, value, expectedMessage) => {
    await expect(runCli(host, 'run', '--host=127.0.0.1', option, value)).rejects.toThrow(
      expectedMessage,
    );
  });
});

describe('pair', () => {
  test('prints the QR payload with --json', async () => {
    const { port, fingerprint } = await startTestAgent(host);

    expect(JSON.parse(await runCli(host, 'pair', '--json'))).toEqual({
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
    const output = runCli(host, 'pair');
    await waitForCall(console.log);

    await (await startExchange(agent, PIN)).finishExchange('Pixel');

    expect(await output).toMatch(/█.*PIN +024680.*Pixel is paired\.$/s);
  });

  test('fails with the next step when the agent is not running', async () => {
    await expect(runCli(host, 'pair')).rejects.toThrow(/not running.*"armrest-agent setup"/);
  });
});

describe('devices', () => {
  test('list-devices prints the pairing command when no phone is paired', async () => {
    await startTestAgent(host);

    expect(await runCli(host, 'list-devices')).toContain('Run "armrest-agent pair"');
  });

  test('revoke-device takes the id that list-devices prints, in either case', async () => {
    const agent = await startTestAgent(host);
    const token = await pairDevice(agent, 'Pixel');
    const [deviceId] = (await runCli(host, 'list-devices')).split(' ');

    const output = await runCli(host, 'revoke-device', deviceId.toUpperCase());

    expect(output).toBe('Pixel can no longer use this box.');
    expect((await sendRequest(agent, 'GET /v1/info', { token })).status).toBe(401);
  });

  test('revoke-device on a full disk reports that the revocation is not saved yet', async () => {
    const agent = await startTestAgent(host);
    await pairDevice(agent, 'Pixel');
    failFileWrites();

    const output = await runCli(host, 'revoke-device', agent.listDevices()[0].id);

    expect(output).toContain('Pixel can no longer use this box.\nThis is not saved yet');
  });

  test('revoke-device names an unknown id', async () => {
    await startTestAgent(host);

    await expect(runCli(host, 'revoke-device', 'a/b &')).rejects.toThrow('has this id: id=a/b &');
  });
});

describe('allowlist', () => {
  test('prints every entry of the command table', async () => {
    const expectedLines = Object.values(COMMAND_TABLE).map(({ argv }) => `  ${argv.join(' ')}`);

    expect((await runCli(host, 'allowlist')).split('\n')).toEqual(
      expect.arrayContaining(expectedLines),
    );
  });

  test('prints a launcher command that was allowed', async () => {
    await runCli(host, 'allow', 'my-emulator --fullscreen');

    expect(await runCli(host, 'allowlist')).toContain('\n  my-emulator --fullscreen');
  });
});
