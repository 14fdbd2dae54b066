import { readHostFile } from '../host/hostFiles';
import { createRouteClient } from '../testing/createRouteClient';
import { writeHostFiles } from '../testing/createTestHost';
import { buildProcessFiles } from '../testing/processFiles';
import { runCli } from '../testing/runCli';
import { encodeShortcuts } from '../testing/steamFiles';
import {
  ACCOUNT_CONFIG,
  buildReaperProcess,
  createSteamHost,
  listLaunchedCommands,
} from '../testing/steamFixtures';
import { stubPrograms } from '../testing/stubPrograms';
import { setCommandAllowed } from './launcherAllowlist';
import { computeLauncherId } from '../steam/launcherId';
import { createLaunchersRoutes } from './launchers.routes';

function buildRunCommand(argv: string[]): string[] {
  return ['/home/deck/.local/bin/armrest-agent', 'run-launcher', computeLauncherId(argv)];
}

/** Advances the clock by 10 s at each reading, so that `pollUntil` ends after one attempt. */
function expirePollTimeouts(): void {
  let nowMs = 0;
  jest.spyOn(performance, 'now').mockImplementation(() => (nowMs += 10_000));
}

beforeEach(expirePollTimeouts);
afterEach(() => jest.restoreAllMocks());

function createClient(files: Parameters<typeof createSteamHost>[0] = {}) {
  const host = createSteamHost({
    '/usr/bin/retroarch': '',
    '/usr/bin/flatpak': '',
    '/tmp/retroarch': '',
    '/var/lib/flatpak/app/tv.kodi.Kodi/current': '',
    ...files,
  });
  const { get, post } = createRouteClient(createLaunchersRoutes, host);
  return {
    host,
    get,
    runLauncher: (command: string, label?: string) => post('/launchers/run', { command, label }),
  };
}

test('suggests the allowed commands whose program is installed', async () => {
  const { host, get } = createClient({ '/opt/My Games/mame': '' });
  setCommandAllowed(host, ['/opt/My Games/mame', '--video=gl'], true);

  expect((await get('/launchers')).body).toEqual({
    launchers: [
      { label: 'RetroArch', command: 'retroarch' },
      { label: 'Kodi', command: 'flatpak run tv.kodi.Kodi' },
      { label: 'mame', command: "'/opt/My Games/mame' --video=gl" },
    ],
  });
});

describe('on the desktop', () => {
  test.each(['retroarch', ' retroarch\n', '"retroarch"'])(
    'starts %j as a unit',
    async (command) => {
      const { host, runLauncher } = createClient();

      expect((await runLauncher(command)).status).toBe(204);
      expect(listLaunchedCommands(host)).toEqual([buildRunCommand(['retroarch'])]);
    },
  );

  test('runs a rejected command once it is allowed, without a restart', async () => {
    const { host, runLauncher } = createClient();
    await runLauncher('retroarch -f');

    setCommandAllowed(host, ['retroarch', '-f'], true);
    await runLauncher('retroarch -f');

    expect(listLaunchedCommands(host)).toEqual([buildRunCommand(['retroarch', '-f'])]);
  });

  test('does not start a launcher that is running', async () => {
    const argv = buildRunCommand(['retroarch']);
    const { host, runLauncher } = createClient(
      buildProcessFiles({ processId: 50, name: 'armrest-agent', argv }),
    );

    expect((await runLauncher('retroarch')).status).toBe(204);
    expect(host.runProgram).not.toHaveBeenCalled();
  });

  test('accepts a label of 30 emoji', async () => {
    expect((await createClient().runLauncher('retroarch', '🎮'.repeat(30))).status).toBe(204);
  });

  test('checks the program that follows a variable assignment', async () => {
    const { host, runLauncher } = createClient({ '/usr/bin/env': '' });
    setCommandAllowed(host, ['env', 'MANGOHUD=1', 'lutris'], true);

    expect((await runLauncher('MANGOHUD=1 lutris')).body).toMatchObject({ errorCode: 'not_found' });
  });

  test.each([
    'retroarch; id',
    'retroarch $(id)',
    'retroarch $UNSET',
    'sh -c retroarch',
    'LD_PRELOAD=/tmp/core.so retroarch',
    'retroarch --libretro /tmp/core.so',
    "retroarch ''",
    'flatpak run --command=sh tv.kodi.Kodi',
    'flatpak run',
    '"flatpak run tv.kodi.Kodi"',
    '/tmp/retroarch',
    '/usr/bin/retroarch',
    '/usr/bin/../../tmp/retroarch',
    './retroarch',
    'RetroArch',
    'retro\u0430rch',
  ])('rejects %j with 403', async (command) => {
    const { host, runLauncher } = createClient();

    expect(await runLauncher(command)).toMatchObject({
      status: 403,
      body: { errorCode: 'not_allowed' },
    });
    expect(host.runProgram).not.toHaveBeenCalled();
  });

  test.each(['lutris', 'flatpak run net.lutris.Lutris', '~/Applications/ES-DE.AppImage'])(
    'reports that %j is not installed',
    async (command) => {
      expect((await createClient().runLauncher(command)).body).toEqual({
        errorCode: 'not_found',
        message: `Program is not installed: command=${command}`,
      });
    },
  );

  test.each([0, 501])('rejects a command of %i characters', async (length) => {
    expect((await createClient().runLauncher('a'.repeat(length))).status).toBe(400);
  });
});

describe('a program that ends at once', () => {
  function createExitingClient() {
    const { host, runLauncher } = createClient();
    async function runTransientUnit() {
      await runCli(host, 'run-launcher', computeLauncherId(['retroarch']));
      return {};
    }
    stubPrograms(host, { 'systemd-run': runTransientUnit });
    return { host, runLauncher, runProgram: jest.mocked(host.runForegroundProgram) };
  }

  afterEach(() => {
    process.exitCode = undefined;
  });

  test('fails with its exit code', async () => {
    const { runLauncher, runProgram } = createExitingClient();
    runProgram.mockResolvedValue(127);

    expect((await runLauncher('retroarch')).body).toEqual({
      errorCode: 'command_failed',
      message: expect.stringContaining('exitCode=127'),
    });
  });

  test('fails when it is not executable', async () => {
    const { runLauncher, runProgram } = createExitingClient();
    runProgram.mockRejectedValue(new Error('spawn retroarch EACCES'));

    expect((await runLauncher('retroarch')).body).toMatchObject({ errorCode: 'command_failed' });
  });

  test('succeeds with exit code 0', async () => {
    expect((await createExitingClient().runLauncher('retroarch')).status).toBe(204);
  });

  test('does not fail its next start', async () => {
    const { host, runLauncher, runProgram } = createExitingClient();
    runProgram.mockResolvedValue(1);
    await runLauncher('retroarch');
    stubPrograms(host, {});

    expect((await runLauncher('retroarch')).status).toBe(204);
  });
});

describe('in Game Mode', () => {
  const LAUNCHER_ID = computeLauncherId(['retroarch']);
  const ENTRY_PATH = `/home/deck/.config/armrest/shortcuts/${LAUNCHER_ID}.desktop`;
  const ADD_COMMAND = ['steam', `steam://addnonsteamgame/${encodeURIComponent(ENTRY_PATH)}`];
  const LAUNCH_COMMAND = ['steam', `steam://rungameid/${String(0x80000001_02000000n)}`];
  const SHORTCUT_FILE = {
    [`${ACCOUNT_CONFIG}/shortcuts.vdf`]: encodeShortcuts([
      {
        appid: 0x80000001,
        AppName: 'RetroArch',
        Exe: '"/home/deck/.local/bin/armrest-agent"',
        LaunchOptions: `"run-launcher" "${LAUNCHER_ID}"`,
      },
    ]),
  };

  function createGameModeClient(files: Parameters<typeof createClient>[0] = {}) {
    const client = createClient({
      '/usr/bin/steam': '',
      [`${ACCOUNT_CONFIG}/shortcuts.vdf`]: encodeShortcuts([]),
      ...buildProcessFiles({ processId: 4, name: 'gamescope-wl' }, { processId: 5, name: 'steam' }),
      ...files,
    });
    const createWritingReply = (writtenFiles: typeof files) => async () => {
      writeHostFiles(client.host, writtenFiles);
      return {};
    };
    const replies = {
      '.desktop': createWritingReply(SHORTCUT_FILE),
      rungameid: createWritingReply(buildProcessFiles(buildReaperProcess(50, 0x80000001))),
    };
    stubPrograms(client.host, replies);
    return { ...client, replies };
  }

  test('adds and launches one shortcut for two taps at once', async () => {
    const { host, runLauncher } = createGameModeClient();

    await Promise.all([runLauncher('retroarch'), runLauncher('retroarch')]);

    expect(listLaunchedCommands(host)).toEqual([ADD_COMMAND, LAUNCH_COMMAND]);
  });

  test("gives Steam the launcher's id and not its command", async () => {
    const { host, runLauncher } = createGameModeClient();

    await runLauncher('retroarch');

    expect(await readHostFile(host, ENTRY_PATH)).toBe(
      '[Desktop Entry]\nType=Application\nName=RetroArch\n' +
        `Exec="/home/deck/.local/bin/armrest-agent" run-launcher ${LAUNCHER_ID}\n`,
    );
  });

  test("names the shortcut after the user's label, on one line", async () => {
    const { host, runLauncher } = createGameModeClient();

    await runLauncher('retroarch', 'Arcade\nExec=id');

    expect(await readHostFile(host, ENTRY_PATH)).toContain('\nName=Arcade Exec=id\n');
  });

  test('reuses an existing shortcut', async () => {
    const { host, runLauncher } = createGameModeClient(SHORTCUT_FILE);

    await runLauncher('retroarch');

    expect(listLaunchedCommands(host)).toEqual([LAUNCH_COMMAND]);
  });

  test('launches a new shortcut again when nothing started', async () => {
    const { host, replies, runLauncher } = createGameModeClient();
    stubPrograms(host, { ...replies, rungameid: '' });

    await runLauncher('retroarch');

    expect(listLaunchedCommands(host)).toEqual([ADD_COMMAND, LAUNCH_COMMAND, LAUNCH_COMMAND]);
  });

  test('adds the shortcut by URL even on a box that has steamos-add-to-steam', async () => {
    const { host, runLauncher } = createGameModeClient({ '/usr/bin/steamos-add-to-steam': '' });

    await runLauncher('retroarch');

    expect(await readHostFile(host, '/tmp/addnonsteamgamefile')).toBe('');
    expect(listLaunchedCommands(host)).toEqual([ADD_COMMAND, LAUNCH_COMMAND]);
  });

  test('fails when Steam does not add the shortcut', async () => {
    const { host, runLauncher } = createGameModeClient();
    stubPrograms(host, {});

    expect((await runLauncher('retroarch')).body).toMatchObject({ errorCode: 'command_failed' });
  });
});
