import type { Disk } from '@armrest/shared';
import { t } from 'i18next';

/** `Home`, `SD card`, or the name of the mount point's directory. */
export function formatDiskName({ mount, role }: Disk): string {
  if (role !== 'library') return t(`dashboard.disks.${role}`);
  return mount.slice(mount.lastIndexOf('/') + 1) || mount;
}
