import { mkdirSync, rmSync, symlinkSync } from 'node:fs';
import { pollUntil } from '@armrest/shared';
import { resolveHostPath } from '../host/hostFiles';
import { writeHostFiles } from '../testing/createTestHost';
import {
  encodeShortcuts,
  formatLibraryFolders,
  formatLocalConfig,
  formatTextVdf,
} from '../testing/steamFiles';
import {
  ACCOUNT_CONFIG,
  buildManifestFile,
  createSteamHost,
  LIBRARY_CACHE,
  STEAM_ROOT,
} from '../testing/steamFixtures';
import { SteamLibrary } from './steamLibrary';

const SD_CARD = '/run/media/deck/SD';
const TWO_LIBRARIES = {
  [`${STEAM_ROOT}/steamapps/libraryfolders.vdf`]: formatLibraryFolders([STEAM_ROOT, SD_CARD]),
  ...buildManifestFile(10, 'Alpha'),
};

function createLibrary(files: Parameters<typeof createSteamHost>[0]) {
  const host = createSteamHost(files);
  const library = new SteamLibrary(host);
  const listNames = async () =>
    [...(await library.readCatalog()).games.values()].map(({ name }) => name);
  return { host, library, listNames };
}

describe('discovery', () => {
  test.each([
    '.local/share/Steam',
    '.steam/debian-installation',
    '.var/app/com.valvesoftware.Steam/.local/share/Steam',
    'snap/steam/common/.local/share/Steam',
  ])('finds the games below ~/%s', async (directory) => {
    const { listNames } = createLibrary(
      buildManifestFile(10, 'Alpha', {}, `/home/deck/${directory}`),
    );

    expect(await listNames()).toEqual(['Alpha']);
  });

  test('lists a root once although a symbolic link leads to it', async () => {
    const { host, library } = createLibrary(TWO_LIBRARIES);
    mkdirSync(resolveHostPath(host, '/home/deck/.steam'));
    symlinkSync('../.local/share/Steam', resolveHostPath(host, '/home/deck/.steam/steam'));

    expect(await library.listLibraryDirectories()).toEqual([STEAM_ROOT, SD_CARD]);
  });

  test.each([
    ['an unmounted library', {}],
    [
      'a truncated manifest',
      { [`${STEAM_ROOT}/steamapps/appmanifest_5.acf`]: '"AppState"\n{\n"a' },
    ],
    ['a corrupt shortcut file', { [`${ACCOUNT_CONFIG}/shortcuts.vdf`]: '\0shortcuts' }],
    ['a corrupt library list', { [`${STEAM_ROOT}/steamapps/libraryfolders.vdf`]: '{' }],
    ['a second copy of it', buildManifestFile(10, 'Alpha', {}, SD_CARD)],
    ['the redistributables', buildManifestFile(228980, 'Steamworks Common Redistributables')],
    ['an unfinished download', buildManifestFile(20, 'Beta', { StateFlags: 1026 })],
  ])('lists just the one game beside %s', async (_description, files) => {
    expect(await createLibrary({ ...TWO_LIBRARIES, ...files }).listNames()).toEqual(['Alpha']);
  });

  test('recognizes a tool by its tool manifest, not its name', async () => {
    const { listNames } = createLibrary({
      ...buildManifestFile(10, 'Proton 11.0'),
      ...buildManifestFile(20, 'Proton Pulse'),
      [`${STEAM_ROOT}/steamapps/common/Proton 11.0/toolmanifest.vdf`]: '',
    });

    expect(await listNames()).toEqual(['Proton Pulse']);
  });

  test('lists the visible shortcuts of the account that is signed in', async () => {
    const { listNames } = createLibrary({
      [`${STEAM_ROOT}/config/loginusers.vdf`]: formatTextVdf({
        users: { '76561197960266730': { MostRecent: 0 }, '76561197960266729': { MostRecent: 1 } },
      }),
      [`${ACCOUNT_CONFIG}/shortcuts.vdf`]: encodeShortcuts([
        { AppName: 'Emulator' },
        { AppName: 'Hidden', IsHidden: 1 },
        { AppName: 'Launcher', LaunchOptions: 'run-launcher 0123456789abcdef' },
      ]),
      [`${STEAM_ROOT}/userdata/1002/config/shortcuts.vdf`]: encodeShortcuts([{ AppName: 'Other' }]),
    });

    expect(await listNames()).toEqual(['Emulator']);
  });

  test("sorts by the later of the manifest's and the account's play time", async () => {
    const { listNames } = createLibrary({
      ...buildManifestFile(10, 'Never'),
      ...buildManifestFile(20, 'Earlier', { LastPlayed: 200 }),
      ...buildManifestFile(30, 'Latest', { LastPlayed: 100 }),
      [`${ACCOUNT_CONFIG}/localconfig.vdf`]: formatLocalConfig({ 30: { LastPlayed: 300 } }),
    });

    expect(await listNames()).toEqual(['Latest', 'Earlier', 'Never']);
  });
});

describe('cache', () => {
  test('reuses the catalog while nothing changes', async () => {
    const { library } = createLibrary(TWO_LIBRARIES);

    expect(await library.readCatalog()).toBe(await library.readCatalog());
  });

  test('shares one scan between concurrent requests', async () => {
    const { library } = createLibrary(TWO_LIBRARIES);

    const [first, second] = await Promise.all([library.readCatalog(), library.readCatalog()]);

    expect(first).toBe(second);
  });

  test.each([
    ['an installed game', buildManifestFile(20, 'Beta')],
    ['a mounted library', buildManifestFile(20, 'Beta', {}, SD_CARD)],
    ['a shortcut', { [`${ACCOUNT_CONFIG}/shortcuts.vdf`]: encodeShortcuts([{ AppName: 'Beta' }]) }],
  ])('notices %s', async (_description, files) => {
    const { host, listNames } = createLibrary(TWO_LIBRARIES);
    await listNames();

    writeHostFiles(host, files);

    expect(await listNames()).toEqual(['Alpha', 'Beta']);
  });

  test.each([
    ['Steam is installed', {}],
    ['a download finishes', buildManifestFile(10, 'Alpha', { StateFlags: 1026 })],
  ])('lists the first game after %s', async (_description, files) => {
    const { host, listNames } = createLibrary(files);
    await listNames();

    writeHostFiles(host, buildManifestFile(10, 'Alpha'));

    expect(await listNames()).toEqual(['Alpha']);
  });

  test('notices a removed game', async () => {
    const { host, listNames } = createLibrary(TWO_LIBRARIES);
    await listNames();

    rmSync(resolveHostPath(host, STEAM_ROOT, 'steamapps/appmanifest_10.acf'));

    expect(await listNames()).toEqual([]);
  });

  test('finds an untracked change in the background once the catalog is 30 s old', async () => {
    const { host, library } = createLibrary({
      ...TWO_LIBRARIES,
      [`${LIBRARY_CACHE}/10/logo.png`]: '',
    });
    const path = `${LIBRARY_CACHE}/10/library_600x900.jpg`;
    await library.readCatalog();
    writeHostFiles(host, { [path]: 'image' });

    host.getTimeMs = () => Date.now() + 30_000;

    const readCover = async () => (await library.readCatalog()).games.get(10)?.cover;
    expect(await pollUntil(readCover, { timeoutMs: 20_000 })).toMatchObject({ path });
  });
});
