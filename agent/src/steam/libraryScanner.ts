import { raceWithTimeout, TimeoutError, type Download } from '@armrest/shared';
import { listHostDirectory } from '../host/hostFiles';
import type { LinuxHost } from '../host/linuxHost.types';
import { logEvent } from '../host/logEvent';
import { ChangeTracker, ParsedFileCache, readFileStats, type ParsedFile } from './fileVersions';
import { parseAppManifest, type AppManifest } from './formats/appManifest';
import { mapInBatches } from './timeSlicing';
import { TOOL_APP_IDS } from './steamTools';

const MANIFEST_NAME_PATTERN = /^appmanifest_\d+\.acf$/;
const FILESYSTEM_TIMEOUT_MS = 1500;
// Tracking a file costs a system call per listing. The background rescan checks the others.
const MAX_TRACKED_MANIFESTS = 16;

export interface LibraryScan {
  installedGames: AppManifest[];
  downloads: Download[];
  hasChanged: () => Promise<boolean>;
}

/** Reads one Steam library, which may be on a slow, hung or unmounted filesystem. */
export class LibraryScanner {
  private readonly appsDirectory: string;
  private readonly manifests: ParsedFileCache<AppManifest>;
  private lastInstalledGames: AppManifest[] = [];
  private blockedOperationCount = 0;

  constructor(
    private readonly host: LinuxHost,
    libraryDirectory: string,
  ) {
    this.appsDirectory = `${libraryDirectory}/steamapps`;
    this.manifests = new ParsedFileCache(host, parseAppManifest);
  }

  /** While the filesystem does not respond, resolves to the games of the last complete scan. */
  async scanLibrary(): Promise<LibraryScan> {
    try {
      const scan = await this.scanManifests();
      this.lastInstalledGames = scan.installedGames;
      return scan;
    } catch (error) {
      if (!(error instanceof TimeoutError)) throw error;
      logEvent(this.host, 'Steam library does not respond', { path: this.appsDirectory });
      return {
        installedGames: this.lastInstalledGames,
        downloads: [],
        hasChanged: () => Promise.resolve(this.blockedOperationCount === 0),
      };
    }
  }

  private async scanManifests(): Promise<LibraryScan> {
    const { host, appsDirectory } = this;
    const stagingDirectory = `${appsDirectory}/downloading`;
    const tracker = new ChangeTracker(host);
    await this.runWithTimeout(() => tracker.trackPath(appsDirectory));
    await this.runWithTimeout(() => tracker.trackPath(stagingDirectory));
    const entryNames = await this.runWithTimeout(() => listHostDirectory(host, appsDirectory));
    const stagedNames = await this.runWithTimeout(() => listHostDirectory(host, stagingDirectory));
    const results = await mapInBatches(
      entryNames.filter((name) => MANIFEST_NAME_PATTERN.test(name)),
      (name) => this.runWithTimeout(() => this.readGameManifest(name)),
    );

    const files = results.filter((file) => file !== null);
    // An unfinished manifest is the most likely to be rewritten.
    const unfinishedFiles = files.filter(({ content }) => !content?.isInstalled || content.update);
    for (const file of [...unfinishedFiles, ...files].slice(0, MAX_TRACKED_MANIFESTS)) {
      tracker.trackVersion(file);
    }
    const manifests = files.map(({ content }) => content).filter((content) => content !== null);
    return {
      installedGames: manifests.filter(({ isInstalled }) => isInstalled),
      downloads: manifests.flatMap((manifest) => describeDownload(manifest, stagedNames) ?? []),
      hasChanged: () => this.runWithTimeout(() => tracker.hasChanged()).catch(() => false),
    };
  }

  /** Resolves to null for a tool, such as Proton or a runtime. */
  private async readGameManifest(fileName: string): Promise<ParsedFile<AppManifest> | null> {
    const file = await this.manifests.readFile(`${this.appsDirectory}/${fileName}`);
    if (!file?.content) return file;

    const { appId, installDirectory } = file.content;
    const toolManifestPath = `${this.appsDirectory}/common/${installDirectory}/toolmanifest.vdf`;
    const isTool = TOOL_APP_IDS.has(appId) || (await readFileStats(this.host, toolManifestPath));
    return isTool ? null : file;
  }

  /** A call on a hung mount occupies a pool thread, so none is started until the last returns. */
  private async runWithTimeout<T>(startOperation: () => Promise<T>): Promise<T> {
    if (this.blockedOperationCount > 0) {
      throw new TimeoutError(`An earlier read is still blocked: path=${this.appsDirectory}`);
    }
    const operation = startOperation();
    try {
      return await raceWithTimeout(operation, FILESYSTEM_TIMEOUT_MS, 'Steam library read');
    } catch (error) {
      this.blockedOperationCount += 1;
      void operation.catch(() => undefined).then(() => (this.blockedOperationCount -= 1));
      throw error;
    }
  }
}

function describeDownload(
  { appId, name, update }: AppManifest,
  stagedNames: string[],
): Download | null {
  if (!update) return null;

  const { isPaused, downloadedBytes, totalBytes } = update;
  // The manifest's flags are the same while queued; only a begun transfer has a staging directory.
  const activeState = stagedNames.includes(String(appId)) ? 'downloading' : 'queued';
  return { appId, name, state: isPaused ? 'paused' : activeState, downloadedBytes, totalBytes };
}
