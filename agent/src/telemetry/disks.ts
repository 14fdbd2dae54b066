import type { Disk, DiskUsage } from '@armrest/shared';
import { readHostFileSync } from '../host/hostFiles';
import type { LinuxHost } from '../host/linuxHost.types';
import { createGuardedReader } from './guardedReader';
import { createMountLocator, type LocatedMount } from './mountLocator';
import { parseMountInfo } from './mounts';

const BYTES_PER_GB = 1e9;
const SD_CARD_SOURCE_PREFIX = '/dev/mmcblk';

interface DiskReading {
  disks: DiskUsage[];
  unresponsiveDisks: Disk[];
}

type DiskReader = (libraryDirectories: string[]) => Promise<DiskReading>;

/**
 * Returns a reader of the filesystems that hold home and the Steam libraries, each once, home first.
 * It omits a library whose filesystem is unmounted.
 */
export function createDiskReader(host: LinuxHost): DiskReader {
  const locateMount = createMountLocator(host);
  const readUsage = createGuardedReader(host.readFilesystemUsage);

  return async (libraryDirectories) => {
    const allMounts = parseMountInfo(readHostFileSync(host, '/proc/self/mountinfo') ?? '');
    const [homeMount, ...libraryMounts] = await Promise.all([
      locateMount(allMounts, host.homeDirectory),
      // The mount point of an unmounted library can still exist, but its steamapps directory cannot.
      ...libraryDirectories.map((directory) => locateMount(allMounts, directory, 'steamapps')),
    ]);
    const mounts = deduplicateByDevice(
      [homeMount, ...libraryMounts].filter((mount) => mount !== null),
    );
    const usages = await Promise.all(
      mounts.map(async (mount) => (mount.isResponsive ? readUsage(mount.mountPoint) : null)),
    );

    const reading: DiskReading = { disks: [], unresponsiveDisks: [] };
    for (const [index, mount] of mounts.entries()) {
      const disk = describeDisk(mount, mount === homeMount);
      const usage = usages[index];
      if (!usage) {
        reading.unresponsiveDisks.push(disk);
        continue;
      }
      const usedGb = usage.usedBytes / BYTES_PER_GB;
      const totalGb = (usage.usedBytes + usage.availableBytes) / BYTES_PER_GB;
      // A FUSE filesystem without statfs support reports zero blocks.
      if (totalGb > 0) reading.disks.push({ ...disk, usedGb, totalGb });
    }
    return reading;
  };
}

function deduplicateByDevice(mounts: LocatedMount[]): LocatedMount[] {
  return mounts.filter(
    (mount, index) => mounts.findIndex(({ deviceId }) => deviceId === mount.deviceId) === index,
  );
}

function describeDisk({ mountPoint, source }: LocatedMount, isHome: boolean): Disk {
  const libraryRole = source.startsWith(SD_CARD_SOURCE_PREFIX) ? 'sd-card' : 'library';
  return { mount: mountPoint, role: isHome ? 'home' : libraryRole };
}
