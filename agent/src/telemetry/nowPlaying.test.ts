import { createAgentContext, type AgentContext } from '../agentContext';
import { listRunningPrograms } from '../launchers/runningPrograms';
import { computeLauncherId } from '../steam/launcherId';
import { buildProcessFiles } from '../testing/processFiles';
import { encodeShortcuts } from '../testing/steamFiles';
import {
  ACCOUNT_CONFIG,
  buildManifestFile,
  buildReaperProcess,
  createSteamHost,
  LIBRARY_CACHE,
} from '../testing/steamFixtures';
import { createProgramDescriber } from './nowPlaying';

const LAUNCHER_ARGV = ['armrest-agent', 'run-launcher', computeLauncherId(['retroarch'])];

function readRunningPrograms(context: AgentContext) {
  return Promise.all(listRunningPrograms(context).map(createProgramDescriber(context)));
}

async function readNowPlaying(context: AgentContext) {
  return (await readRunningPrograms(context))[0] ?? null;
}

function createContext(...processes: Parameters<typeof buildProcessFiles>) {
  return createAgentContext(
    createSteamHost({
      '/proc/stat': 'btime 1790000000\n',
      [`${LIBRARY_CACHE}/10/library_600x900.jpg`]: 'image',
      [`${ACCOUNT_CONFIG}/shortcuts.vdf`]: encodeShortcuts([
        { appid: 0x80000001, AppName: 'MAME' },
      ]),
      ...buildManifestFile(10, 'Alpha'),
      ...buildProcessFiles(...processes),
    }),
  );
}

afterEach(() => jest.useRealTimers());

test('describes the running game', async () => {
  const context = createContext({ ...buildReaperProcess(50, 10), startTicks: 4000 });

  expect(await readNowPlaying(context)).toEqual({
    title: 'Alpha',
    appId: 10,
    coverUrl: expect.stringContaining('/v1/games/10/cover'),
    startedAt: '2026-09-21T14:14:00.000Z',
  });
});

test.each([
  ['2147483649', 'MAME'],
  [String(0x80000001_02000000n), 'MAME'],
  ['77', 'Steam app 77'],
])('names AppId=%s %s', async (appId, title) => {
  const context = createContext(buildReaperProcess(50, appId));

  expect(await readNowPlaying(context)).toMatchObject({ title });
});

test('lists every running game, newest first', async () => {
  const context = createContext(
    { ...buildReaperProcess(50, 10), startTicks: 900 },
    { ...buildReaperProcess(60, 77), startTicks: 100 },
  );

  expect(await readRunningPrograms(context)).toMatchObject([{ appId: 10 }, { appId: 77 }]);
});

test('lists a launcher that Steam started once, with the label from the allowlist', async () => {
  const context = createContext(
    {
      processId: 50,
      name: 'reaper',
      argv: ['reaper', 'SteamLaunch', 'AppId=2147483650', '--', ...LAUNCHER_ARGV],
    },
    { processId: 51, name: 'armrest-agent', argv: LAUNCHER_ARGV },
  );

  expect(await readRunningPrograms(context)).toMatchObject([
    { title: 'RetroArch', appId: 2147483650, launcherCommand: 'retroarch' },
  ]);
});

test('reports the running game while the library scan is blocked', async () => {
  const context = createContext(buildReaperProcess(50, 10));
  jest.spyOn(context.steamLibrary, 'readCatalog').mockReturnValue(new Promise(() => undefined));
  jest.useFakeTimers();

  const nowPlaying = readNowPlaying(context);
  await jest.advanceTimersByTimeAsync(500);

  expect(await nowPlaying).toMatchObject({ appId: 10, title: 'Steam app 10' });
});

test.each([
  ['the audio workstation', 'reaper song.rpp'],
  ['an install script', 'reaper SteamLaunch AppId=10 Install=1 -- setup.exe'],
  ["an id among the program's own arguments", 'reaper SteamLaunch -- game AppId=10'],
])('reports no game for %s', async (_description, commandLine) => {
  const context = createContext({ processId: 50, name: 'reaper', argv: commandLine.split(' ') });

  expect(await readNowPlaying(context)).toBeNull();
});

test.each([10, 77])('does not check the library again while app %i runs', async (appId) => {
  const context = createContext(buildReaperProcess(50, appId));
  await readNowPlaying(context);
  const readCatalog = jest.spyOn(context.steamLibrary, 'readCatalog');

  await readNowPlaying(context);

  expect(readCatalog).not.toHaveBeenCalled();
});
