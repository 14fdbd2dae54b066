import type { LinuxHost } from '../host/linuxHost.types';
import { readFileVersion } from './fileVersions';

export type SteamPackaging = 'native' | 'flatpak' | 'snap';

/** The data directory of one Steam installation. It is also that installation's first library. */
export interface SteamRoot {
  directory: string;
  packaging: SteamPackaging;
}

const ROOTS_BELOW_HOME: readonly SteamRoot[] = [
  { directory: '.local/share/Steam', packaging: 'native' },
  { directory: '.steam/debian-installation', packaging: 'native' },
  { directory: '.steam/steam', packaging: 'native' },
  { directory: '.steam/root', packaging: 'native' },
  { directory: '.var/app/com.valvesoftware.Steam/.local/share/Steam', packaging: 'flatpak' },
  { directory: 'snap/steam/common/.local/share/Steam', packaging: 'snap' },
];

export function listRootCandidates(host: LinuxHost): SteamRoot[] {
  return ROOTS_BELOW_HOME.map(({ directory, packaging }) => ({
    directory: `${host.homeDirectory}/${directory}`,
    packaging,
  }));
}

export async function findSteamRoots(host: LinuxHost): Promise<SteamRoot[]> {
  const candidates = listRootCandidates(host);
  const versions = await Promise.all(
    candidates.map(({ directory }) => readFileVersion(host, directory)),
  );
  // Symbolic links to one directory share its version.
  return candidates.filter((_candidate, index) => {
    const version = versions[index];
    return version && versions.indexOf(version) === index;
  });
}
