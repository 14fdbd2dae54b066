import type { Disk } from '@armrest/shared';
import { t } from 'i18next';

/** `Home`, `SD card`, or the name of the mount point's directory. */
export function formatDiskName({ mount, role }: Disk): string {
  if (role !== 'library') return t(`dashboard.disks.${role}`);
  return mount.slice(mount.lastIndexOf('/') + 1) || mount;
}

/** Orders home first and then by `mount`, so a disk that stops responding keeps its index. */
export function compareDisks(first: Disk, second: Disk): number {
  const homeOrder = Number(second.role === 'home') - Number(first.role === 'home');
  return homeOrder || first.mount.localeCompare(second.mount);
}
