import { open } from 'node:fs/promises';
import { resolveHostPath } from '../host/hostFiles';
import type { LinuxHost } from '../host/linuxHost.types';
import { logEvent } from '../host/logEvent';
import { readFileVersion } from './fileVersions';
import { readAppInfoEntries, type AppInfo } from './formats/appInfo';
import type { SteamRoot } from './steamRoots';

/** The names of apps that have no manifest on the box, such as a Remote Play host's games. */
export class AppInfoCache {
  private readonly entries = new Map<number, AppInfo>();
  /** By path, the file version and app ids of the last search, which is not worth repeating. */
  private readonly lastSearchKeys = new Map<string, string>();

  constructor(private readonly host: LinuxHost) {}

  async readEntries(
    roots: readonly SteamRoot[],
    appIds: readonly number[],
  ): Promise<ReadonlyMap<number, AppInfo>> {
    for (const { directory } of roots) {
      const missingAppIds = appIds.filter((appId) => !this.entries.has(appId));
      if (missingAppIds.length === 0) break;

      const path = `${directory}/appcache/appinfo.vdf`;
      const version = await readFileVersion(this.host, path);
      const searchKey = JSON.stringify([version, missingAppIds]);
      if (version === null || this.lastSearchKeys.get(path) === searchKey) continue;

      await this.searchFile(path, new Set(missingAppIds));
      this.lastSearchKeys.set(path, searchKey);
    }
    return this.entries;
  }

  private async searchFile(path: string, appIds: ReadonlySet<number>): Promise<void> {
    try {
      const file = await open(resolveHostPath(this.host, path));
      const entries = await readAppInfoEntries(file, appIds).finally(() => file.close());
      for (const [appId, entry] of entries) this.entries.set(appId, entry);
    } catch (error) {
      logEvent(this.host, 'Could not read app names', { path, cause: String(error) });
    }
  }
}
