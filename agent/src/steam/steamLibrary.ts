import { isDeepStrictEqual } from 'node:util';
import { createCallDeduplicator, type Download } from '@armrest/shared';
import type { LinuxHost } from '../host/linuxHost.types';
import { logEvent } from '../host/logEvent';
import { AccountScanner } from './accountScanner';
import { AppInfoCache } from './appInfoCache';
import { isPlayableApp } from './appTypes';
import { findCover, formatCoverUrl, readImageDirectory, type Cover } from './covers';
import { applyContentLogs } from './downloadProgress';
import { ChangeTracker, ParsedFileCache } from './fileVersions';
import { parseContentLog, type ContentLog } from './formats/contentLog';
import { buildGameCatalog, indexByAppId, type GameCatalog, type RootScan } from './gameCatalog';
import { LibraryListReader } from './libraryListReader';
import { LibraryScanner, type LibraryScan } from './libraryScanner';
import { mapInBatches } from './mapInBatches';
import { findSteamRoots, type SteamRoot } from './steamRoots';

// Each tracked cover costs one system call per request, so only the most recent games have one.
const MAX_TRACKED_COVERS = 12;
const MIN_RESCAN_INTERVAL_MS = 30_000;
// Above 2,000 games the interval grows with the library, so rescans use a constant share of the CPU.
const RESCAN_INTERVAL_MS_PER_GAME = 15;

interface AppDescription {
  appId: number;
  name: string | null;
  coverUrl: string | null;
  isInstalled: boolean;
  /** False for a hidden game, and for a tool, a soundtrack or another app that is not played. */
  isListed: boolean;
}

type AppAppearance = Pick<AppDescription, 'name' | 'coverUrl'>;

interface CatalogSnapshot {
  catalog: GameCatalog;
  scannedAtMs: number;
  tracker: ChangeTracker;
  libraries: LibraryScan[];
}

/** The box's games, cached. It reads files only when called, and has no watcher or timer. */
export class SteamLibrary {
  private readonly libraryListReader: LibraryListReader;
  private readonly accountScanner: AccountScanner;
  private readonly appInfoCache: AppInfoCache;
  private readonly contentLogs: ParsedFileCache<ContentLog | null>;
  private readonly scannersByDirectory = new Map<string, LibraryScanner>();
  private readonly unlistedRunningApps = new Map<number, AppAppearance | undefined>();
  private readonly startOrJoinScan = createCallDeduplicator<'scan', CatalogSnapshot>();
  private roots: SteamRoot[] = [];
  private snapshot: CatalogSnapshot | null = null;
  private startedScanCount = 0;

  constructor(private readonly host: LinuxHost) {
    this.libraryListReader = new LibraryListReader(host);
    this.accountScanner = new AccountScanner(host);
    this.appInfoCache = new AppInfoCache(host);
    this.contentLogs = new ParsedFileCache(host, parseContentLog);
  }

  /** Lists the configured libraries without accessing them, so one may be unmounted. */
  async listLibraryDirectories(): Promise<string[]> {
    if (this.roots.length === 0) this.roots = await findSteamRoots(this.host);
    const directories = await Promise.all(
      this.roots.map((root) => this.libraryListReader.listDirectories(root)),
    );
    return [...new Set(directories.flat())];
  }

  /**
   * Rescans first when a tracked path has changed, which every install and removal causes. An old
   * catalog is returned at once and rescanned in the background, for the untracked files.
   */
  async readCatalog(): Promise<GameCatalog> {
    const { catalog, scannedAtMs } = await this.revalidateSnapshot();
    const intervalMs = Math.max(
      MIN_RESCAN_INTERVAL_MS,
      catalog.games.size * RESCAN_INTERVAL_MS_PER_GAME,
    );
    if (Math.abs(this.host.getTimeMs() - scannedAtMs) >= intervalMs) {
      this.startScan().catch((error: unknown) => {
        logEvent(this.host, 'Steam library rescan failed', { cause: String(error) });
      });
    }
    return catalog;
  }

  /** The app polls this during a download, so it starts no background rescan. */
  async readDownloads(): Promise<Download[]> {
    const { catalog, libraries } = await this.revalidateSnapshot();
    const downloads = libraries
      .flatMap((library) => library.listDownloads())
      .filter(({ appId }) => !catalog.hiddenAppIds.has(appId))
      .sort((first, second) => first.appId - second.appId);
    const contents = await Promise.all(
      catalog.roots.map((root) =>
        this.contentLogs.readContent(`${root.directory}/logs/content_log.txt`),
      ),
    );
    const logs = contents.filter((log) => log !== null);
    return [...indexByAppId(downloads).values()].map((download) =>
      applyContentLogs(download, logs, this.host.getTimeMs()),
    );
  }

  /** Finds the cover of any app, installed or not. */
  async findCover(appId: number): Promise<Cover | null> {
    const cachedDirectories = this.snapshot?.catalog.coverDirectories;
    const cover = cachedDirectories && (await findCover(this.host, cachedDirectories, appId));
    return cover ?? findCover(this.host, (await this.readCatalog()).coverDirectories, appId);
  }

  async describeApps(appIds: readonly number[]): Promise<AppDescription[]> {
    const { roots, games, appNames, hiddenAppIds, coverDirectories } = await this.readCatalog();
    const appInfos = await this.appInfoCache.readEntries(roots, appIds);
    return mapInBatches(appIds, async (appId) => ({
      appId,
      name: appNames.get(appId) ?? (appInfos.get(appId)?.name || null),
      coverUrl: formatCoverUrl(appId, await findCover(this.host, coverDirectories, appId)),
      isInstalled: games.has(appId),
      isListed: isPlayableApp(appId, appInfos.get(appId)) && !hiddenAppIds.has(appId),
    }));
  }

  /** Each telemetry poll calls this, so it reads files at most once per app and scan. */
  async describeRunningApp(appId: number): Promise<AppAppearance | undefined> {
    const game = this.snapshot?.catalog.games.get(appId);
    if (game) return { name: game.name, coverUrl: formatCoverUrl(appId, game.cover) };

    const app = this.unlistedRunningApps.get(appId) ?? (await this.describeApps([appId]))[0];
    this.unlistedRunningApps.set(appId, app);
    return app;
  }

  private async revalidateSnapshot(): Promise<CatalogSnapshot> {
    const { snapshot, startedScanCount } = this;
    if (snapshot && !(await this.hasSnapshotChanged(snapshot))) return snapshot;

    const newSnapshot = await this.startScan();
    // A scan that started before this call may have read the changed path before the change.
    return this.startedScanCount > startedScanCount ? newSnapshot : this.revalidateSnapshot();
  }

  private async hasSnapshotChanged({ catalog, tracker, libraries }: CatalogSnapshot) {
    const results = await Promise.all([
      findSteamRoots(this.host).then((roots) => !isDeepStrictEqual(roots, catalog.roots)),
      tracker.hasChanged(),
      ...libraries.map((library) => library.hasChanged()),
    ]);
    return results.includes(true);
  }

  private startScan(): Promise<CatalogSnapshot> {
    return this.startOrJoinScan('scan', () => this.scanRoots());
  }

  private async scanRoots(): Promise<CatalogSnapshot> {
    const { host } = this;
    this.startedScanCount += 1;
    const roots = await findSteamRoots(host);
    this.roots = roots;
    const tracker = new ChangeTracker(host);
    const scans = await Promise.all(roots.map((root) => this.scanRoot(root, tracker)));
    const libraries = scans.flatMap((scan) => scan.libraries);
    const appIds = libraries.flatMap(({ installedApps }) => installedApps.map((app) => app.appId));
    const appInfos = await this.appInfoCache.readEntries(roots, appIds);
    const catalog = await buildGameCatalog(host, scans, appInfos);
    for (const { cover } of [...catalog.games.values()].slice(0, MAX_TRACKED_COVERS)) {
      if (cover) tracker.trackVersion(cover);
    }
    this.snapshot = { catalog, scannedAtMs: host.getTimeMs(), tracker, libraries };
    this.unlistedRunningApps.clear();
    return this.snapshot;
  }

  private async scanRoot(root: SteamRoot, tracker: ChangeTracker): Promise<RootScan> {
    const cacheDirectory = `${root.directory}/appcache/librarycache`;
    await tracker.trackPath(cacheDirectory);
    const directories = await this.libraryListReader.listDirectories(root, tracker);
    const libraries = await Promise.all(
      directories.map((directory) => this.getLibraryScanner(directory).scanLibrary()),
    );
    const accounts = await this.accountScanner.scanAccounts(root, tracker);
    const libraryCache = await readImageDirectory(this.host, cacheDirectory);
    return { root, libraries, accounts, libraryCache };
  }

  private getLibraryScanner(directory: string): LibraryScanner {
    const scanner =
      this.scannersByDirectory.get(directory) ?? new LibraryScanner(this.host, directory);
    this.scannersByDirectory.set(directory, scanner);
    return scanner;
  }
}
