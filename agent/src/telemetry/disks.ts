import type { Disk, DiskUsage } from '@armrest/shared';
import type { LinuxHost } from '../host/linuxHost.types';
import { createGuardedReader } from './guardedReader';
import { createMountLocator, type LocatedMount } from './mountLocator';
import { readMounts } from './mounts';

const BYTES_PER_GB = 1e9;
const SD_CARD_SOURCE_PREFIX = '/dev/mmcblk';

interface DiskReading {
  disks: DiskUsage[];
  unresponsiveDisks: Disk[];
}

interface LocatedDisk {
  disk: Disk;
  /** Null while the disk does not respond. */
  usage: Pick<DiskUsage, 'usedGb' | 'totalGb'> | null;
  libraryDirectories: string[];
}

type DiskLocator = (libraryDirectories: string[]) => Promise<LocatedDisk[]>;
type DiskReader = (libraryDirectories: string[]) => Promise<DiskReading>;

/**
 * Returns a reader of the filesystems that hold home and the Steam libraries, each once, home first.
 * It omits a library whose filesystem is unmounted.
 */
export function createDiskLocator(host: LinuxHost): DiskLocator {
  const locateMount = createMountLocator(host);
  const readUsage = createGuardedReader(host.readFilesystemUsage);

  return async (libraryDirectories) => {
    const allMounts = readMounts(host);
    const [homeMount, ...libraryMounts] = await Promise.all([
      locateMount(allMounts, host.homeDirectory),
      // The mount point of an unmounted library can still exist, but its steamapps directory cannot.
      ...libraryDirectories.map((directory) => locateMount(allMounts, directory, 'steamapps')),
    ]);
    const mounts = deduplicateByDevice(
      [homeMount, ...libraryMounts].filter((mount) => mount !== null),
    );
    return Promise.all(
      mounts.map(async (mount) => {
        const usage = mount.isResponsive ? await readUsage(mount.mountPoint) : null;
        return {
          disk: describeDisk(mount, mount === homeMount),
          usage: usage && {
            usedGb: usage.usedBytes / BYTES_PER_GB,
            totalGb: (usage.usedBytes + usage.availableBytes) / BYTES_PER_GB,
          },
          libraryDirectories: libraryDirectories.filter(
            (_directory, index) => libraryMounts[index]?.deviceId === mount.deviceId,
          ),
        };
      }),
    );
  };
}

/** Returns a reader of the telemetry's disk fields. */
export function createDiskReader(host: LinuxHost): DiskReader {
  const locateDisks = createDiskLocator(host);

  return async (libraryDirectories) => {
    const reading: DiskReading = { disks: [], unresponsiveDisks: [] };
    for (const { disk, usage } of await locateDisks(libraryDirectories)) {
      if (!usage) reading.unresponsiveDisks.push(disk);
      // A FUSE filesystem without statfs support reports zero blocks.
      else if (usage.totalGb > 0) reading.disks.push({ ...disk, ...usage });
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
