import { realpathSync } from 'node:fs';
import { readdir, realpath } from 'node:fs/promises';
import { join, relative } from 'node:path';
import { resolveHostPath } from '../host/hostFiles';
import type { LinuxHost } from '../host/linuxHost.types';
import { createGuardedReader } from './guardedReader';
import { findMount, type Mount } from './mounts';

const MISSING_PATH_CODES = ['ENOENT', 'ENOTDIR', 'EACCES'];

export interface LocatedMount extends Mount {
  isResponsive: boolean;
}

/** Resolves to null when `directory` does not exist or lacks `entryName`, in any letter case. */
type MountLocator = (
  mounts: Mount[],
  directory: string,
  entryName?: string,
) => Promise<LocatedMount | null>;

/**
 * Returns a function that finds the mount of a directory. A path on a hung or failing filesystem
 * cannot be resolved, so it keeps its previous mount, or without one is its own mount point.
 */
export function createMountLocator(host: LinuxHost): MountLocator {
  const realRootDirectory = realpathSync(host.rootDirectory);
  const previousMounts = new Map<string, Mount>();
  const resolvePath = createGuardedReader(async (directory: string, entryName: string) => {
    try {
      const resolvedPath = await realpath(resolveHostPath(host, directory));
      if (entryName && !(await hasEntry(resolvedPath, entryName))) return { realPath: null };
      return { realPath: join('/', relative(realRootDirectory, resolvedPath)) };
    } catch (error) {
      if (!MISSING_PATH_CODES.includes((error as NodeJS.ErrnoException).code ?? '')) throw error;
      return { realPath: null };
    }
  });

  return async (mounts, directory, entryName = '') => {
    const result = await resolvePath(directory, entryName);
    if (!result) {
      const unknownMount = { deviceId: directory, mountPoint: directory, source: '' };
      return { ...(previousMounts.get(directory) ?? unknownMount), isResponsive: false };
    }

    const mount = result.realPath && findMount(mounts, result.realPath);
    if (!mount) return null;
    previousMounts.set(directory, mount);
    return { ...mount, isResponsive: true };
  };
}

async function hasEntry(directory: string, lowercaseName: string): Promise<boolean> {
  return (await readdir(directory)).some((name) => name.toLowerCase() === lowercaseName);
}
