import { open } from 'node:fs/promises';
import pLimit from 'p-limit';
import { listHostDirectory, resolveHostPath } from '../host/hostFiles';
import type { LinuxHost } from '../host/linuxHost.types';
import { logEvent } from '../host/logEvent';
import { readFileVersion } from './fileVersions';
import { readAppInfoEntries, type AppInfo } from './formats/appInfo';
import { SHORTCUT_APP_ID_BIT } from './gameId';
import type { SteamRoot } from './steamRoots';

const SHARD_NAME_PATTERN = /^appinfo_\w+\.vdf$/i;

/** The types of apps, and the names of those without a manifest, such as a Remote Play host's. */
export class AppInfoCache {
  private readonly entries = new Map<number, AppInfo>();
  /** Requested ids that are absent from every file, at the version in `searchedVersions`. */
  private readonly missingAppIds = new Set<number>();
  private readonly searchedVersions = new Map<string, string>();
  private readonly runExclusively = pLimit(1);

  constructor(private readonly host: LinuxHost) {}

  /** Searches a file again only when it has changed or `appIds` has a new id. */
  readEntries(
    roots: readonly SteamRoot[],
    appIds: readonly number[],
  ): Promise<ReadonlyMap<number, AppInfo>> {
    return this.runExclusively(async () => {
      const uncachedAppIds = appIds.filter(
        (appId) => appId < SHORTCUT_APP_ID_BIT && !this.entries.has(appId),
      );
      if (uncachedAppIds.length === 0) return this.entries;

      if (uncachedAppIds.some((appId) => !this.missingAppIds.has(appId))) {
        this.searchedVersions.clear();
      }
      for (const appId of uncachedAppIds) this.missingAppIds.add(appId);
      for (const root of roots) {
        for (const path of await this.listFiles(root)) await this.searchFile(path);
      }
      return this.entries;
    });
  }

  /** The shards come first, because Steam leaves the single file behind when it migrates. */
  private async listFiles({ directory }: SteamRoot): Promise<string[]> {
    const shardDirectory = `${directory}/appcache/appinfo`;
    const shardPaths = (await listHostDirectory(this.host, shardDirectory))
      .filter((name) => SHARD_NAME_PATTERN.test(name))
      .map((name) => `${shardDirectory}/${name}`);
    return [...shardPaths, `${directory}/appcache/appinfo.vdf`];
  }

  private async searchFile(path: string): Promise<void> {
    if (this.missingAppIds.size === 0) return;
    const version = await readFileVersion(this.host, path);
    if (version === null || version === this.searchedVersions.get(path)) return;

    this.searchedVersions.set(path, version);
    try {
      const file = await open(resolveHostPath(this.host, path));
      const entries = await readAppInfoEntries(file, this.missingAppIds).finally(() =>
        file.close(),
      );
      for (const [appId, entry] of entries) {
        this.entries.set(appId, entry);
        this.missingAppIds.delete(appId);
      }
    } catch (error) {
      logEvent(this.host, 'Could not read app info', { path, cause: String(error) });
    }
  }
}
