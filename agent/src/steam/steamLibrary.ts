import type { LinuxHost } from '../host/linuxHost.types';
import { logEvent } from '../host/logEvent';
import { AccountScanner } from './accountScanner';
import { AppInfoCache } from './appInfoCache';
import { findCover, formatCoverUrl, readImageDirectory, type Cover } from './covers';
import { ChangeTracker, ParsedFileCache } from './fileVersions';
import type { AppInfo } from './formats/appInfo';
import { parseLibraryFolders } from './formats/libraryFolders';
import { buildGameCatalog, type GameCatalog, type RootScan } from './gameCatalog';
import { LibraryScanner } from './libraryScanner';
import { mapInBatches } from './timeSlicing';
import { findSteamRoots, listRootCandidates, type SteamRoot } from './steamRoots';
import { TOOL_APP_IDS } from './steamTools';

const LIBRARY_FOLDERS_PATH = 'steamapps/libraryfolders.vdf';
// Tracking a file costs a system call per listing, so it is limited to the most recent games.
const MAX_TRACKED_COVERS = 12;
const RESCAN_INTERVAL_MS = 30_000;

interface AppDescription {
  appId: number;
  name: string | null;
  coverUrl: string | null;
  isInstalled: boolean;
  isTool: boolean;
}

interface CatalogSnapshot {
  catalog: GameCatalog;
  scannedAtMs: number;
  sources: { hasChanged: () => Promise<boolean> }[];
}

/** The box's games, cached. It reads files only when asked, and has no watcher or timer. */
export class SteamLibrary {
  private readonly libraryFolders: ParsedFileCache<string[]>;
  private readonly libraryScanners = new Map<string, LibraryScanner>();
  private readonly accountScanner: AccountScanner;
  private readonly appInfoCache: AppInfoCache;
  private roots: SteamRoot[] = [];
  private snapshot: CatalogSnapshot | null = null;
  private pendingScan: Promise<GameCatalog> | null = null;
  private runningApp: AppDescription | null = null;

  constructor(private readonly host: LinuxHost) {
    this.libraryFolders = new ParsedFileCache(host, parseLibraryFolders);
    this.accountScanner = new AccountScanner(host);
    this.appInfoCache = new AppInfoCache(host);
  }

  /** Lists the configured libraries without accessing them, so one may be unmounted. */
  async listLibraryDirectories(): Promise<string[]> {
    if (this.roots.length === 0) this.roots = await findSteamRoots(this.host);
    const directories = await Promise.all(this.roots.map((root) => this.listRootLibraries(root)));
    return [...new Set(directories.flat())];
  }

  /**
   * Rescans first when a tracked path has changed, which every install and removal causes. An old
   * catalog is returned at once and rescanned in the background, for the untracked files.
   */
  async readCatalog(): Promise<GameCatalog> {
    const { snapshot } = this;
    if (snapshot && !(await hasSnapshotChanged(snapshot))) {
      if (Math.abs(this.host.getTimeMs() - snapshot.scannedAtMs) >= RESCAN_INTERVAL_MS) {
        this.startScan().catch((error: unknown) => {
          logEvent(this.host, 'Steam library rescan failed', { cause: String(error) });
        });
      }
      return snapshot.catalog;
    }
    if (!this.pendingScan) return this.startScan();

    // That scan may have passed the changed path already.
    await this.pendingScan;
    return this.readCatalog();
  }

  /** Finds the cover of any app, installed or not. */
  async findCover(appId: number): Promise<Cover | null> {
    const cachedDirectories = this.snapshot?.catalog.coverDirectories;
    const cover = cachedDirectories && (await findCover(this.host, cachedDirectories, appId));
    return cover ?? findCover(this.host, (await this.readCatalog()).coverDirectories, appId);
  }

  async describeApps(appIds: readonly number[]): Promise<AppDescription[]> {
    const catalog = await this.readCatalog();
    const unnamedAppIds = appIds.filter((appId) => findName(catalog, appId) === undefined);
    const entries = await this.appInfoCache.readEntries(catalog.roots, unnamedAppIds);
    return mapInBatches(appIds, (appId) => this.describeApp(catalog, appId, entries.get(appId)));
  }

  /** Remembers its last result until the next scan, because each telemetry poll calls it. */
  async describeRunningApp(appId: number): Promise<AppDescription | null> {
    if (this.runningApp?.appId !== appId) {
      this.runningApp = (await this.describeApps([appId]))[0] ?? null;
    }
    return this.runningApp;
  }

  private async describeApp(
    catalog: GameCatalog,
    appId: number,
    appInfo?: AppInfo,
  ): Promise<AppDescription> {
    return {
      appId,
      name: findName(catalog, appId) ?? (appInfo?.name || null),
      coverUrl: formatCoverUrl(appId, await findCover(this.host, catalog.coverDirectories, appId)),
      isInstalled: catalog.games.has(appId),
      isTool: TOOL_APP_IDS.has(appId) || appInfo?.isTool === true,
    };
  }

  private startScan(): Promise<GameCatalog> {
    this.pendingScan ??= this.scanRoots().finally(() => (this.pendingScan = null));
    return this.pendingScan;
  }

  private async scanRoots(): Promise<GameCatalog> {
    const tracker = new ChangeTracker(this.host);
    for (const { directory } of listRootCandidates(this.host)) {
      await tracker.trackPath(`${directory}/steamapps`);
    }
    this.roots = await findSteamRoots(this.host);
    const scans = await Promise.all(this.roots.map((root) => this.scanRoot(root, tracker)));
    const catalog = await buildGameCatalog(this.host, scans);
    for (const { cover } of [...catalog.games.values()].slice(0, MAX_TRACKED_COVERS)) {
      if (cover) tracker.trackVersion(cover);
    }
    const sources = [tracker, ...scans.flatMap((scan) => scan.libraries)];
    this.snapshot = { catalog, scannedAtMs: this.host.getTimeMs(), sources };
    this.runningApp = null;
    return catalog;
  }

  private async scanRoot(root: SteamRoot, tracker: ChangeTracker): Promise<RootScan> {
    const cacheDirectory = `${root.directory}/appcache/librarycache`;
    await tracker.trackPath(cacheDirectory);
    await tracker.trackPath(`${root.directory}/${LIBRARY_FOLDERS_PATH}`);
    const directories = await this.listRootLibraries(root);
    const libraries = await Promise.all(
      directories.map((directory) => this.getLibraryScanner(directory).scanLibrary()),
    );
    const accounts = await this.accountScanner.scanAccounts(root, tracker);
    const libraryCache = await readImageDirectory(this.host, cacheDirectory);
    return { root, libraries, accounts, libraryCache };
  }

  private async listRootLibraries({ directory }: SteamRoot): Promise<string[]> {
    const directories = await this.libraryFolders.readContent(
      `${directory}/${LIBRARY_FOLDERS_PATH}`,
    );
    return [directory, ...(directories ?? [])];
  }

  private getLibraryScanner(directory: string): LibraryScanner {
    const scanner = this.libraryScanners.get(directory) ?? new LibraryScanner(this.host, directory);
    this.libraryScanners.set(directory, scanner);
    return scanner;
  }
}

async function hasSnapshotChanged({ sources }: CatalogSnapshot): Promise<boolean> {
  return (await Promise.all(sources.map((source) => source.hasChanged()))).includes(true);
}

function findName({ games, shortcuts }: GameCatalog, appId: number): string | undefined {
  return (games.get(appId) ?? shortcuts.find((shortcut) => shortcut.appId === appId))?.name;
}
