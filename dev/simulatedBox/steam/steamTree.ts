import { createHash } from 'node:crypto';
import { renameSync, truncateSync } from 'node:fs';
import {
  buildAppInfoShards,
  encodeShortcuts,
  formatAppManifest,
  formatCloudStorage,
  formatConnectionLogLine,
  formatLibraryFolders,
  formatLocalConfig,
  formatLogLine,
  formatRemoteClients,
  formatTextVdf,
  type VdfTree,
} from '@armrest/agent/src/testing/steamFiles';
import type { SimulatedMachine } from '../simulatedMachine';
import {
  DOWNLOADING_GAME,
  HIDDEN_GAME,
  listInstalledGames,
  PROTON_TOOL,
  REMOTE_GAMES,
  REMOTE_HOSTS,
  SHORTCUT_GAME,
  UNLISTED_APPS,
  type CoverLayout,
  type SimulatedGame,
} from './simulatedGames';

const ACCOUNT_ID = '52079950';
const STEAM_ID = '76561198012345678';
const SECOND_LIBRARIES = { 'desktop-pc': '/var/mnt/games', handheld: '/run/media/deck/SD512' };
const SECONDS_PER_HOUR = 3600;
const BYTES_PER_GB = 1e9;
const DEFAULT_GAME_SIZE_GB = 0.2;
const SHADER_CACHE_BYTES = 9e9;
const SHADER_CACHES_PER_LIBRARY = 3;
const DOWNLOAD_FIELDS = { StateFlags: 1026, BytesToDownload: 31e9 };
const INITIAL_DOWNLOADED_BYTES = 12.4e9;
const DOWNLOAD_START_MESSAGE = `AppID ${DOWNLOADING_GAME.appId} update started : download ${INITIAL_DOWNLOADED_BYTES}/${DOWNLOAD_FIELDS.BytesToDownload}`;
const DOWNLOAD_PAUSE_MESSAGES = [
  `AppID ${DOWNLOADING_GAME.appId} update canceled : Disabled (Suspended)`,
  `AppID ${DOWNLOADING_GAME.appId} App update changed : None`,
];
/** The agent ignores these. They give a manifest its real size, which benchmarks depend on. */
const UNUSED_MANIFEST_FIELDS: VdfTree = {
  LastUpdated: 1_790_000_000,
  StagingSize: 0,
  buildid: 20_481_337,
  LastOwner: STEAM_ID,
  UpdateResult: 0,
  BytesToDownload: 0,
  BytesDownloaded: 0,
  BytesToStage: 0,
  BytesStaged: 0,
  TargetBuildID: 20_481_337,
  AutoUpdateBehavior: 0,
  AllowOtherDownloadsWhileRunning: 0,
  ScheduledAutoUpdate: 0,
  InstalledDepots: {
    1: { manifest: '7301148825530964417', size: 18_000_000_000 },
    2: { manifest: '1864402957713380652', size: 400_000_000 },
  },
  UserConfig: { language: 'english' },
  MountedConfig: { language: 'english' },
};

interface SimulatedShortcut {
  appId: number;
  name: string;
  argv: string[];
}

/** The files of a simulated Steam installation. */
export class SteamTree {
  readonly shortcuts: SimulatedShortcut[] = [];
  private readonly rootDirectory: string;
  private readonly accountDirectory: string;
  private readonly libraryDirectories: string[];
  private readonly manifestPaths = new Map<number, string>();
  private readonly appSettings: VdfTree = {};
  private knownApps: SimulatedGame[] = [];
  private connectionLog = '';
  private contentLog = '';

  constructor(private readonly machine: SimulatedMachine) {
    const root = `${machine.profile.homeDirectory}/.local/share/Steam`;
    const secondLibrary = SECOND_LIBRARIES[machine.profile.kind];
    this.rootDirectory = root;
    this.accountDirectory = `${root}/userdata/${ACCOUNT_ID}/config`;
    this.libraryDirectories = [root];
    this.addLibrary(secondLibrary);

    const games = listInstalledGames(machine.profile);
    const homeGameCount = Math.ceil(games.length / 2);
    this.installGames([...games.slice(0, homeGameCount), ...UNLISTED_APPS]);
    this.installGames(games.slice(homeGameCount), secondLibrary);
    this.writeShaderCaches(games, root);
    this.writeShaderCaches(games.slice(homeGameCount), secondLibrary);
    this.addAppInfo([...REMOTE_GAMES, ...UNLISTED_APPS]);
    this.setDownloadedBytes(INITIAL_DOWNLOADED_BYTES);
    this.addShortcut({ ...SHORTCUT_GAME, argv: ['/usr/bin/pixel-arcade', '--fullscreen'] });

    const files = {
      [`steamapps/common/${PROTON_TOOL.name}/toolmanifest.vdf`]: formatTextVdf({ manifest: {} }),
      [`steamapps/downloading/${DOWNLOADING_GAME.appId}/content.pak`]: '',
      'config/loginusers.vdf': formatTextVdf({ users: { [STEAM_ID]: { MostRecent: 1 } } }),
      'config/remoteclients.vdf': formatRemoteClients(REMOTE_HOSTS),
      [`userdata/${ACCOUNT_ID}/config/cloudstorage/cloud-storage-namespace-1.json`]:
        formatCloudStorage({ hidden: [HIDDEN_GAME.appId] }),
    };
    for (const [path, content] of Object.entries(files)) {
      machine.writeFile(`${root}/${path}`, content);
    }
  }

  addLibrary(directory: string): void {
    this.libraryDirectories.push(directory);
    this.machine.writeFile(`${directory}/libraryfolder.vdf`, formatTextVdf({ libraryfolder: {} }));
    this.machine.writeFile(
      `${this.rootDirectory}/steamapps/libraryfolders.vdf`,
      formatLibraryFolders(this.libraryDirectories),
    );
  }

  installGames(games: SimulatedGame[], libraryDirectory = this.rootDirectory): void {
    const nowS = Math.floor(Date.now() / 1000);
    for (const game of games) {
      this.writeManifest(game, libraryDirectory);
      if (game.hoursSincePlayed === undefined) continue;
      this.appSettings[game.appId] = {
        LastPlayed: nowS - game.hoursSincePlayed * SECONDS_PER_HOUR,
        // In minutes. A more recent game has more.
        Playtime: Math.ceil(5000 / game.hoursSincePlayed),
      };
    }
    const localConfig = formatLocalConfig(this.appSettings);
    this.machine.writeFile(`${this.accountDirectory}/localconfig.vdf`, localConfig);
  }

  addAppInfo(apps: SimulatedGame[]): void {
    this.knownApps = [...this.knownApps, ...apps];
    const shards = buildAppInfoShards(this.rootDirectory, this.knownApps);
    for (const [path, shard] of Object.entries(shards)) this.machine.writeFile(path, shard);
  }

  setDownloadedBytes(downloadedBytes: number): void {
    const fields = { ...DOWNLOAD_FIELDS, BytesDownloaded: downloadedBytes };
    this.writeManifest(DOWNLOADING_GAME, this.rootDirectory, fields);
  }

  /** As Steam does, this leaves the manifest unchanged. */
  logDownloadRate(megabitsPerSecond: number): void {
    this.appendContentLog([`Current download rate: ${megabitsPerSecond.toFixed(3)} Mbps`]);
  }

  /** Steam records a pause in its log alone. The manifest keeps its state flags. */
  logDownloadPause(isPaused: boolean): void {
    this.appendContentLog(isPaused ? DOWNLOAD_PAUSE_MESSAGES : [DOWNLOAD_START_MESSAGE]);
  }

  queueDownload(game: SimulatedGame): void {
    this.writeManifest(game, this.rootDirectory, DOWNLOAD_FIELDS);
  }

  removeGame(appId: number): void {
    const manifestPath = this.manifestPaths.get(appId);
    if (!manifestPath) throw new Error(`Game is not installed: appId=${appId}`);
    this.machine.removePath(manifestPath);
    this.manifestPaths.delete(appId);
  }

  addShortcut(shortcut: SimulatedShortcut): void {
    this.shortcuts.push(shortcut);
    const entries = this.shortcuts.map(({ appId, name, argv }) => {
      const [executable = '', ...options] = argv.map((argument) => `"${argument}"`);
      return { appid: appId, AppName: name, Exe: executable, LaunchOptions: options.join(' ') };
    });
    this.machine.writeFile(`${this.accountDirectory}/shortcuts.vdf`, encodeShortcuts(entries));
  }

  /** resvg writes only PNG. Decoders detect the format from the content, not the extension. */
  writeCover(appId: number, layout: CoverLayout, image: Uint8Array): void {
    const cachePath = `${this.rootDirectory}/appcache/librarycache/${appId}`;
    const digest = createHash('sha1').update(image).digest('hex');
    const paths = {
      flat: `${cachePath}_library_600x900.jpg`,
      directory: `${cachePath}/library_600x900.jpg`,
      hashed: `${cachePath}/${digest}/library_capsule.jpg`,
      custom: `${this.accountDirectory}/grid/${appId}p.png`,
    };
    this.machine.writeFile(paths[layout], image);
  }

  logConnection(remoteHost: { id: string; name: string }, isConnected: boolean): void {
    this.connectionLog += formatConnectionLogLine(remoteHost, isConnected, Date.now());
    this.machine.writeFile(`${this.rootDirectory}/logs/remote_connections.txt`, this.connectionLog);
  }

  private appendContentLog(messages: string[]): void {
    this.contentLog ||= formatLogLine(DOWNLOAD_START_MESSAGE, Date.now());
    this.contentLog += messages.map((message) => formatLogLine(message, Date.now())).join('');
    this.machine.writeFile(`${this.rootDirectory}/logs/content_log.txt`, this.contentLog);
  }

  /** The files are sparse, so they occupy no real space. */
  private writeShaderCaches(games: SimulatedGame[], libraryDirectory: string): void {
    for (const { appId } of games.slice(0, SHADER_CACHES_PER_LIBRARY)) {
      const cacheDirectory = `${libraryDirectory}/steamapps/shadercache/${appId}`;
      this.machine.writeFile(`${cacheDirectory}/transcoded_video.foz`, 'cutscenes');
      const path = `${cacheDirectory}/fozpipelinesv6/steam_pipeline_cache.foz`;
      this.machine.writeFile(path, '');
      truncateSync(this.machine.resolvePath(path), SHADER_CACHE_BYTES);
      this.machine.allocatedBytesByPath.set(path, SHADER_CACHE_BYTES);
    }
  }

  private writeManifest(
    { appId, name, sizeGb }: SimulatedGame,
    libraryDirectory: string,
    fields: VdfTree = {},
  ): void {
    const path = `${libraryDirectory}/steamapps/appmanifest_${appId}.acf`;
    const SizeOnDisk = (sizeGb ?? DEFAULT_GAME_SIZE_GB) * BYTES_PER_GB;
    const manifest = formatAppManifest(appId, name, {
      SizeOnDisk,
      ...UNUSED_MANIFEST_FIELDS,
      ...fields,
    });
    if (sizeGb !== undefined) this.machine.allocatedBytesByPath.set(path, SizeOnDisk);
    // Replacing the file by a rename also changes the modification time of `steamapps`.
    this.machine.writeFile(`${path}.tmp`, manifest);
    renameSync(this.machine.resolvePath(`${path}.tmp`), this.machine.resolvePath(path));
    this.manifestPaths.set(appId, path);
  }
}
