import { basename, dirname, join } from 'node:path';
import { listHostDirectory, readFileStats } from '../host/hostFiles';
import type { LinuxHost } from '../host/linuxHost.types';

/**
 * Resolves to the spelling of `path` on disk, or to null when it does not exist. Steam ignores case
 * in a library's path, and an old library can have a directory that is spelled `SteamApps`.
 */
export async function findPathIgnoringCase(host: LinuxHost, path: string): Promise<string | null> {
  if (path === '/' || (await readFileStats(host, path))) return path;

  const parentDirectory = await findPathIgnoringCase(host, dirname(path));
  if (parentDirectory === null) return null;

  const lowercaseName = basename(path).toLowerCase();
  const entryNames = await listHostDirectory(host, parentDirectory);
  const entryName = entryNames.find((name) => name.toLowerCase() === lowercaseName);
  return entryName === undefined ? null : join(parentDirectory, entryName);
}
