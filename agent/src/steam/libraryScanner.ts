import { isDeepStrictEqual } from 'node:util';
import { raceWithTimeout, TimeoutError, type Download } from '@armrest/shared';
import { listHostDirectory, readFileStats } from '../host/hostFiles';
import type { LinuxHost } from '../host/linuxHost.types';
import { logEvent } from '../host/logEvent';
import { TOOL_APP_IDS } from './appTypes';
import { ParsedFileCache, readFileVersion } from './fileVersions';
import { findPathIgnoringCase } from './findPathIgnoringCase';
import { parseAppManifest, type AppManifest } from './formats/appManifest';
import { mapInBatches } from './mapInBatches';

const MANIFEST_NAME_PATTERN = /^appmanifest_\d+\.acf$/i;
const FILESYSTEM_TIMEOUT_MS = 1500;
// Each tracked manifest costs one system call per request. The background rescan checks the others.
const MAX_TRACKED_MANIFESTS = 16;

type InstalledApp = Pick<AppManifest, 'appId' | 'name' | 'lastPlayedS' | 'sizeBytes'>;

export interface LibraryScan {
  directory: string;
  installedApps: InstalledApp[];
  /** Also updates the downloads, whose progress does not count as a change. */
  hasChanged: () => Promise<boolean>;
  /** Lists the downloads as of the last call of `hasChanged`. */
  listDownloads: () => Download[];
}

interface ManifestFile {
  version: string;
  /** Null for a malformed file and for a tool, such as Proton or a runtime. */
  manifest: AppManifest | null;
  /** Steam is expected to rewrite the manifest of a download, and one that it left truncated. */
  isUnfinished: boolean;
}

/** Reads one Steam library, which may be on a slow, hung or unmounted filesystem. */
export class LibraryScanner {
  private readonly manifestCache: ParsedFileCache<AppManifest>;
  private readonly filesByName = new Map<string, ManifestFile>();
  private trackedNames: string[] = [];
  /** The entries of `steamapps/downloading` that are app ids. */
  private stagedAppIds: number[] = [];
  private directoryVersion: string | null = null;
  /** Increases when an app is installed, removed, renamed, resized or played. */
  private revision = 0;
  private blockedOperationCount = 0;

  constructor(
    private readonly host: LinuxHost,
    private readonly libraryDirectory: string,
  ) {
    this.manifestCache = new ParsedFileCache(host, parseAppManifest);
  }

  /** Checks every manifest. While the filesystem does not respond, resolves to the known apps. */
  async scanLibrary(): Promise<LibraryScan> {
    const isComplete = await this.updateUnlessBlocked('all');
    const { revision } = this;
    const hasChanged = async () => {
      if (!isComplete) return this.blockedOperationCount === 0;
      await this.updateUnlessBlocked('changed');
      return this.revision !== revision;
    };
    return {
      directory: this.libraryDirectory,
      installedApps: [...this.filesByName.values()].flatMap((file) => getInstalledApp(file) ?? []),
      hasChanged,
      listDownloads: () => this.listDownloads(),
    };
  }

  private listDownloads(): Download[] {
    const downloads: Download[] = [];
    if (this.blockedOperationCount > 0) return downloads;

    for (const { manifest } of this.filesByName.values()) {
      if (!manifest?.update) continue;
      const { appId, name } = manifest;
      const { isPaused, ...progress } = manifest.update;
      // A download that has never run has no staging directory. The content log overrides this.
      const activeState = this.stagedAppIds.includes(appId) ? 'downloading' : 'queued';
      downloads.push({ appId, name, state: isPaused ? 'paused' : activeState, ...progress });
    }
    return downloads;
  }

  /** Resolves to false when the filesystem does not respond. */
  private async updateUnlessBlocked(scope: 'all' | 'changed'): Promise<boolean> {
    if (this.blockedOperationCount > 0) return false;
    try {
      await this.updateManifests(scope);
      return true;
    } catch (error) {
      if (!(error instanceof TimeoutError)) throw error;
      logEvent(this.host, 'Steam library does not respond', { path: this.libraryDirectory });
      return false;
    }
  }

  private async updateManifests(scope: 'all' | 'changed'): Promise<void> {
    const { path, version, stagedAppIds } = await this.runWithTimeout(this.readAppsDirectory());
    this.stagedAppIds = stagedAppIds;
    const stagedNames = stagedAppIds.map((appId) => `appmanifest_${appId}.acf`);
    const hasTrackedChange = await this.updateFiles(path, [...stagedNames, ...this.trackedNames]);
    if (scope === 'changed' && version === this.directoryVersion) return;

    const entryNames = await this.runWithTimeout(listHostDirectory(this.host, path));
    const changedNames = this.listAddedAndRemovedNames(entryNames);
    // Replacing a manifest by a rename changes the directory too. When no tracked, added or removed
    // manifest accounts for that change, any manifest can be the one that was replaced.
    if (scope === 'all' || (!hasTrackedChange && changedNames.length === 0)) {
      await this.updateFiles(path, [...this.filesByName.keys()]);
    }
    await this.updateFiles(path, changedNames);
    this.directoryVersion = version;
  }

  private async readAppsDirectory() {
    const defaultPath = `${this.libraryDirectory}/steamapps`;
    const path = (await findPathIgnoringCase(this.host, defaultPath)) ?? defaultPath;
    const version = await readFileVersion(this.host, path);
    const stagingNames = await listHostDirectory(this.host, `${path}/downloading`);
    return { path, version, stagedAppIds: stagingNames.map(Number).filter(Number.isInteger) };
  }

  private listAddedAndRemovedNames(entryNames: string[]): string[] {
    const unknownNames = entryNames.filter((name) => !this.filesByName.has(name));
    const addedNames = unknownNames.filter((name) => MANIFEST_NAME_PATTERN.test(name));
    if (entryNames.length - unknownNames.length === this.filesByName.size) return addedNames;

    const presentNames = new Set(entryNames);
    const removedNames = [...this.filesByName.keys()].filter((name) => !presentNames.has(name));
    return [...addedNames, ...removedNames];
  }

  /** Resolves to true when any of the files has changed. */
  private async updateFiles(appsDirectory: string, fileNames: string[]): Promise<boolean> {
    const results = await mapInBatches([...new Set(fileNames)], (fileName) =>
      this.runWithTimeout(this.updateFile(appsDirectory, fileName)),
    );
    return results.includes(true);
  }

  private async updateFile(appsDirectory: string, fileName: string): Promise<boolean> {
    const file = await this.readManifestFile(appsDirectory, fileName);
    const previousFile = this.filesByName.get(fileName);
    if (file === previousFile) return false;

    if (!isDeepStrictEqual(getInstalledApp(file), getInstalledApp(previousFile)))
      this.revision += 1;
    const trackedNames = this.trackedNames.filter((name) => name !== fileName);
    if (file) {
      this.filesByName.set(fileName, file);
      if (file.isUnfinished) trackedNames.unshift(fileName);
      else trackedNames.push(fileName);
    } else {
      this.filesByName.delete(fileName);
    }
    this.trackedNames = trackedNames.slice(0, MAX_TRACKED_MANIFESTS);
    return true;
  }

  private async readManifestFile(
    appsDirectory: string,
    fileName: string,
  ): Promise<ManifestFile | undefined> {
    const parsedFile = await this.manifestCache.readFile(`${appsDirectory}/${fileName}`);
    if (!parsedFile) return undefined;

    const { version, content: manifest } = parsedFile;
    const knownFile = this.filesByName.get(fileName);
    if (knownFile?.version === version) return knownFile;
    if (!manifest) return { version, manifest, isUnfinished: true };

    const { appId, installDirectory, isInstalled, update } = manifest;
    const toolManifestPath = `${appsDirectory}/common/${installDirectory}/toolmanifest.vdf`;
    const isTool = TOOL_APP_IDS.has(appId) || (await readFileStats(this.host, toolManifestPath));
    const isUnfinished = !isInstalled || update !== null;
    return { version, manifest: isTool ? null : manifest, isUnfinished };
  }

  /** A call on a hung mount occupies a pool thread, so no update starts until it has returned. */
  private async runWithTimeout<T>(operation: Promise<T>): Promise<T> {
    try {
      return await raceWithTimeout(operation, FILESYSTEM_TIMEOUT_MS, 'Steam library read');
    } catch (error) {
      const handleReturn = () => (this.blockedOperationCount -= 1);
      this.blockedOperationCount += 1;
      operation.then(handleReturn, handleReturn);
      throw error;
    }
  }
}

function getInstalledApp(file: ManifestFile | undefined): InstalledApp | null {
  if (!file?.manifest?.isInstalled) return null;
  const { appId, name, lastPlayedS, sizeBytes } = file.manifest;
  return { appId, name, lastPlayedS, sizeBytes };
}
