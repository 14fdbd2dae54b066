import type { Disk } from '@armrest/shared';

/** Home comes first. Sorting keeps a disk at its index when it stops responding. */
export function compareDisks(first: Disk, second: Disk): number {
  const homeOrder = Number(second.role === 'home') - Number(first.role === 'home');
  return homeOrder || first.mount.localeCompare(second.mount);
}
