import type { LinuxHost } from '../host/linuxHost.types';
import { ParsedFileCache, type ChangeTracker } from './fileVersions';
import { findPathIgnoringCase } from './findPathIgnoringCase';
import { parseLibraryFolders } from './formats/libraryFolders';
import { FLATPAK_HOME_PATH, type SteamRoot } from './steamRoots';

/** Reads which libraries a Steam installation has, without accessing those libraries. */
export class LibraryListReader {
  private readonly libraryLists: ParsedFileCache<string[]>;

  constructor(private readonly host: LinuxHost) {
    this.libraryLists = new ParsedFileCache(host, parseLibraryFolders);
  }

  async listDirectories(root: SteamRoot, tracker?: ChangeTracker): Promise<string[]> {
    const directories = new Set([root.directory]);
    for (const path of await this.readLibraryList(root, tracker)) {
      directories.add(root.packaging === 'flatpak' ? await this.resolveFlatpakPath(path) : path);
    }
    return [...directories];
  }

  /** Steam writes the list to both `steamapps` and `config`. This reads the first valid copy. */
  private async readLibraryList(root: SteamRoot, tracker?: ChangeTracker): Promise<string[]> {
    for (const subdirectory of ['steamapps', 'config']) {
      const defaultPath = `${root.directory}/${subdirectory}/libraryfolders.vdf`;
      const path = (await findPathIgnoringCase(this.host, defaultPath)) ?? defaultPath;
      await tracker?.trackPath(path);
      const directories = await this.libraryLists.readContent(path);
      if (directories) return directories;
    }
    return [];
  }

  /** A path below home is inside the sandbox, unless the user has granted the Flatpak that path. */
  private async resolveFlatpakPath(path: string): Promise<string> {
    const { homeDirectory } = this.host;
    if (!path.startsWith(`${homeDirectory}/`)) return path;

    const sandboxedPath = `${homeDirectory}/${FLATPAK_HOME_PATH}${path.slice(homeDirectory.length)}`;
    return (await findPathIgnoringCase(this.host, `${sandboxedPath}/steamapps`))
      ? sandboxedPath
      : path;
  }
}
