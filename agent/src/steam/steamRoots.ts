import { readFileStats } from '../host/hostFiles';
import type { LinuxHost } from '../host/linuxHost.types';

export type SteamPackaging = 'native' | 'flatpak' | 'snap';

/** The data directory of one Steam installation. It is also that installation's first library. */
export interface SteamRoot {
  directory: string;
  packaging: SteamPackaging;
}

/** The Steam Flatpak sees this directory, which is relative to the user's home, as its home. */
export const FLATPAK_HOME_PATH = '.var/app/com.valvesoftware.Steam';

const ROOTS_BELOW_HOME: readonly SteamRoot[] = [
  { directory: '.local/share/Steam', packaging: 'native' },
  { directory: '.steam/debian-installation', packaging: 'native' },
  // These two links also lead to a Steam that was moved or installed below `$XDG_DATA_HOME`.
  { directory: '.steam/steam', packaging: 'native' },
  { directory: '.steam/root', packaging: 'native' },
  { directory: `${FLATPAK_HOME_PATH}/.local/share/Steam`, packaging: 'flatpak' },
  { directory: `${FLATPAK_HOME_PATH}/data/Steam`, packaging: 'flatpak' },
  { directory: 'snap/steam/common/.local/share/Steam', packaging: 'snap' },
  { directory: 'snap/steam/common/.steam/root', packaging: 'snap' },
  // snapd uses this directory when `experimental.hidden-snap-folder` is set.
  { directory: '.snap/data/steam/common/.local/share/Steam', packaging: 'snap' },
];

/** Lists each installation once, although several symbolic links can lead to it. */
export async function findSteamRoots(host: LinuxHost): Promise<SteamRoot[]> {
  const rootsByInode = new Map<string, SteamRoot>();
  for (const root of ROOTS_BELOW_HOME) {
    const directory = `${host.homeDirectory}/${root.directory}`;
    const stats = await readFileStats(host, directory);
    const inodeKey = stats && `${stats.dev}:${stats.ino}`;
    if (inodeKey && !rootsByInode.has(inodeKey)) rootsByInode.set(inodeKey, { ...root, directory });
  }
  return [...rootsByInode.values()];
}
