import { listHostDirectory } from '../host/hostFiles';
import type { LinuxHost } from '../host/linuxHost.types';
import { readImageDirectory, type ImageDirectory } from './covers';
import { ParsedFileCache, type ChangeTracker } from './fileVersions';
import { parseHiddenAppIds } from './formats/cloudStorage';
import { parsePlayRecords, type PlayRecord } from './formats/localConfig';
import { parseActiveAccountId } from './formats/loginUsers';
import { parseShortcuts, type Shortcut } from './formats/shortcuts';
import type { SteamRoot } from './steamRoots';

export interface AccountScan {
  shortcuts: Shortcut[];
  /** By app id. */
  playRecords: ReadonlyMap<number, PlayRecord>;
  hiddenAppIds: number[];
  customArt: ImageDirectory;
}

/** Reads what Steam stores per account, below `userdata`. */
export class AccountScanner {
  private readonly activeAccountIds: ParsedFileCache<string | null>;
  private readonly shortcuts: ParsedFileCache<Shortcut[]>;
  private readonly playRecords: ParsedFileCache<Map<number, PlayRecord>>;
  private readonly hiddenAppIds: ParsedFileCache<number[]>;

  constructor(private readonly host: LinuxHost) {
    this.activeAccountIds = new ParsedFileCache(host, parseActiveAccountId);
    this.shortcuts = new ParsedFileCache(host, parseShortcuts);
    this.playRecords = new ParsedFileCache(host, parsePlayRecords);
    this.hiddenAppIds = new ParsedFileCache(host, parseHiddenAppIds);
  }

  /**
   * Reads the account that is signed in, since Steam launches no other account's shortcuts. Reads
   * every account when Steam has no record of a sign-in.
   */
  async scanAccounts({ directory }: SteamRoot, tracker: ChangeTracker): Promise<AccountScan[]> {
    const loginUsersPath = `${directory}/config/loginusers.vdf`;
    const userDataDirectory = `${directory}/userdata`;
    await tracker.trackPath(loginUsersPath);
    await tracker.trackPath(userDataDirectory);
    const activeAccountId = await this.activeAccountIds.readContent(loginUsersPath);
    const accountIds = await listHostDirectory(this.host, userDataDirectory);
    const isActiveKnown = activeAccountId !== null && accountIds.includes(activeAccountId);
    return Promise.all(
      (isActiveKnown ? [activeAccountId] : accountIds).map((accountId) =>
        this.scanAccount(`${userDataDirectory}/${accountId}/config`, tracker),
      ),
    );
  }

  private async scanAccount(configDirectory: string, tracker: ChangeTracker): Promise<AccountScan> {
    const shortcutsPath = `${configDirectory}/shortcuts.vdf`;
    const localConfigPath = `${configDirectory}/localconfig.vdf`;
    const cloudStoragePath = `${configDirectory}/cloudstorage/cloud-storage-namespace-1.json`;
    const gridDirectory = `${configDirectory}/grid`;
    for (const path of [shortcutsPath, localConfigPath, cloudStoragePath, gridDirectory]) {
      await tracker.trackPath(path);
    }
    return {
      shortcuts: (await this.shortcuts.readContent(shortcutsPath)) ?? [],
      playRecords: (await this.playRecords.readContent(localConfigPath)) ?? new Map(),
      hiddenAppIds: (await this.hiddenAppIds.readContent(cloudStoragePath)) ?? [],
      customArt: await readImageDirectory(this.host, gridDirectory),
    };
  }
}
