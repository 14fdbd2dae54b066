import { mkdirSync, rmSync, symlinkSync } from 'node:fs';
import { pollUntil } from '@armrest/shared';
import { resolveHostPath } from '../host/hostFiles';
import { writeHostFiles } from '../testing/createTestHost';
import {
  buildAppInfoShards,
  encodeAppInfo,
  encodeShortcuts,
  formatAppManifest,
  formatCloudStorage,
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
const FLATPAK_HOME = '/home/deck/.var/app/com.valvesoftware.Steam';
const TYPED_APPS = [
  { appId: 10, name: 'Alpha', type: 'game' },
  { appId: 20, name: 'Beta Demo', type: 'Demo' },
  { appId: 30, name: 'Alpha Soundtrack', type: 'Music' },
  { appId: 40, name: 'Alpha Dedicated Server', type: 'Tool' },
  { appId: 250820, name: 'SteamVR', type: 'Tool' },
];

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
    '.var/app/com.valvesoftware.Steam/data/Steam',
    'snap/steam/common/.local/share/Steam',
    'snap/steam/common/.steam/root',
    '.snap/data/steam/common/.local/share/Steam',
  ])('finds the games below ~/%s', async (directory) => {
    const { listNames } = createLibrary(
      buildManifestFile(10, 'Alpha', {}, `/home/deck/${directory}`),
    );

    expect(await listNames()).toEqual(['Alpha']);
  });

  test.each([`${SD_CARD}/SteamApps`, `${SD_CARD.toLowerCase()}/steamapps`])(
    'finds the games of a library that is spelled %s',
    async (directory) => {
      const { listNames } = createLibrary({
        ...TWO_LIBRARIES,
        [`${directory}/appmanifest_20.acf`]: formatAppManifest(20, 'Beta'),
      });

      expect(await listNames()).toEqual(['Alpha', 'Beta']);
    },
  );

  test.each(['SteamApps', 'config'])('reads the library list from %s', async (directory) => {
    const { listNames } = createLibrary({
      [`${STEAM_ROOT}/${directory}/libraryfolders.vdf`]: formatLibraryFolders([
        STEAM_ROOT,
        SD_CARD,
      ]),
      ...buildManifestFile(20, 'Beta', {}, SD_CARD),
    });

    expect(await listNames()).toEqual(['Beta']);
  });

  test.each([
    `${FLATPAK_HOME}/Games/steamapps`,
    `${FLATPAK_HOME}/Games/SteamApps`,
    '/home/deck/Games/steamapps',
  ])("finds the Flatpak's library ~/Games at %s", async (directory) => {
    const { listNames } = createLibrary({
      [`${FLATPAK_HOME}/.local/share/Steam/steamapps/libraryfolders.vdf`]: formatLibraryFolders([
        STEAM_ROOT,
        '/home/deck/Games',
      ]),
      [`${directory}/appmanifest_20.acf`]: formatAppManifest(20, 'Beta'),
    });

    expect(await listNames()).toEqual(['Beta']);
  });

  test("takes the name from an old manifest's UserConfig", async () => {
    const files = buildManifestFile(10, '', { installdir: 'alpha', UserConfig: { name: 'Alpha' } });

    expect(await createLibrary(files).listNames()).toEqual(['Alpha']);
  });

  test.each([
    ['one file', { [`${STEAM_ROOT}/appcache/appinfo.vdf`]: encodeAppInfo(TYPED_APPS) }],
    ['shards', buildAppInfoShards(STEAM_ROOT, TYPED_APPS)],
  ])('omits soundtracks and tools by their type in app info of %s', async (_format, files) => {
    const manifests = TYPED_APPS.flatMap(({ appId, name }) =>
      Object.entries(buildManifestFile(appId, name)),
    );
    const { listNames } = createLibrary({ ...Object.fromEntries(manifests), ...files });

    expect(await listNames()).toEqual(['Alpha', 'Beta Demo']);
  });

  test('omits a game once it is in the Hidden collection', async () => {
    const { host, listNames } = createLibrary({
      ...TWO_LIBRARIES,
      ...buildManifestFile(20, 'Beta'),
    });
    await listNames();

    writeHostFiles(host, {
      [`${ACCOUNT_CONFIG}/cloudstorage/cloud-storage-namespace-1.json`]: formatCloudStorage({
        favorite: [10],
        hidden: [20],
      }),
    });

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
  ])('detects %s', async (_description, files) => {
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

  test('detects a removed game', async () => {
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
