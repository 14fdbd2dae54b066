import { realpathSync } from 'node:fs';
import { realpath } from 'node:fs/promises';
import { join, relative } from 'node:path';
import type { DiskUsage } from '@armrest/shared';
import { readHostFileSync, resolveHostPath } from '../host/hostFiles';
import type { FilesystemUsage, LinuxHost } from '../host/linuxHost.types';
import { createGuardedReader } from './guardedReader';
import { findMount, parseMountInfo, type Mount } from './mounts';

const BYTES_PER_GB = 1e9;
const SD_CARD_SOURCE_PREFIX = '/dev/mmcblk';

type DiskReader = (libraryDirectories: string[]) => Promise<DiskUsage[]>;

/**
 * Returns a reader of the filesystems that hold home and the Steam libraries, each once, home first.
 * It omits a filesystem that is unmounted or does not answer.
 */
export function createDiskReader(host: LinuxHost): DiskReader {
  const realRootDirectory = realpathSync(host.rootDirectory);
  const readUsage = createGuardedReader(host.readFilesystemUsage);
  const readRealPath = createGuardedReader(async (path: string) =>
    join('/', relative(realRootDirectory, await realpath(resolveHostPath(host, path)))),
  );

  return async (libraryDirectories) => {
    // The mount point of an unmounted library can still exist, but its steamapps directory cannot.
    const steamAppsDirectories = libraryDirectories.map((library) => `${library}/steamapps`);
    const realPaths = await Promise.all(
      [host.homeDirectory, ...steamAppsDirectories].map((directory) => readRealPath(directory)),
    );
    const allMounts = parseMountInfo(readHostFileSync(host, '/proc/self/mountinfo') ?? '');
    const mounts = realPaths.map((path) => (path ? findMount(allMounts, path) : undefined));
    const [homeMount] = mounts;

    const disks = await Promise.all(
      deduplicateByDevice(mounts.filter((mount) => mount !== undefined)).map(async (mount) => {
        const usage = await readUsage(mount.mountPoint);
        return usage && buildDiskUsage(mount, usage, mount === homeMount);
      }),
    );
    return disks.filter((disk) => disk !== null);
  };
}

function deduplicateByDevice(mounts: Mount[]): Mount[] {
  return mounts.filter(
    (mount, index) => mounts.findIndex(({ deviceId }) => deviceId === mount.deviceId) === index,
  );
}

function buildDiskUsage(mount: Mount, usage: FilesystemUsage, isHome: boolean): DiskUsage | null {
  const totalBytes = usage.usedBytes + usage.availableBytes;
  // A FUSE filesystem without statfs support reports zero blocks.
  if (totalBytes === 0) return null;

  const libraryRole = mount.source.startsWith(SD_CARD_SOURCE_PREFIX) ? 'sd-card' : 'library';
  return {
    mount: mount.mountPoint,
    role: isHome ? 'home' : libraryRole,
    usedGb: usage.usedBytes / BYTES_PER_GB,
    totalGb: totalBytes / BYTES_PER_GB,
  };
}
