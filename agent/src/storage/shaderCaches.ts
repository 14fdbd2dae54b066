import { lstat, readdir, realpath, rm } from 'node:fs/promises';
import { join } from 'node:path';
import type { CacheClearResult } from '@armrest/shared';
import type { AgentContext } from '../agentContext';
import { resolveHostPath } from '../host/hostFiles';
import type { LinuxHost } from '../host/linuxHost.types';
import { findPathIgnoringCase } from '../steam/findPathIgnoringCase';
import { parseGameId } from '../steam/gameId';
import { mapInBatches } from '../steam/mapInBatches';
import { listRunningGames } from '../steam/runningGames';
import { readMounts } from '../telemetry/mounts';

const GAME_ID_PATTERN = /^[1-9]\d*$/;
// Proton plays these files instead of the cutscenes that it cannot decode. Steam does not restore
// a deleted file by itself, and the game then shows a test pattern.
const TRANSCODED_MEDIA_PATTERN = /\/transcoded_\w+\.foz$/;
// Listing the processes costs more than deleting a small cache, and a game takes seconds to start.
const PROCESS_SCAN_INTERVAL_MS = 250;

interface ShaderCache {
  appId: number;
  /** Includes the host's root directory. */
  realPath: string;
}

export async function measureShaderCaches(
  host: LinuxHost,
  libraryDirectories: string[],
): Promise<number> {
  const caches = await listCachesWithSizes(host, libraryDirectories);
  return caches.reduce((totalBytes, { sizeBytes }) => totalBytes + sizeBytes, 0);
}

/**
 * Deletes the cache of each game that is not running. It needs neither Steam nor free space. When a
 * cache cannot be deleted, it deletes the others and then throws.
 */
export async function clearShaderCaches(
  { host, processScanner }: AgentContext,
  libraryDirectories: string[],
): Promise<CacheClearResult> {
  const result: CacheClearResult = { deletedBytes: 0, skippedAppIds: [] };
  let runningAppIds: number[] = [];
  let scannedAtMs = -Infinity;
  let firstError: Error | undefined;
  for (const cache of await listCachesWithSizes(host, libraryDirectories)) {
    const { appId, sizeBytes } = cache;
    const paths = await listDeletablePaths(cache);
    if (performance.now() - scannedAtMs >= PROCESS_SCAN_INTERVAL_MS) {
      runningAppIds = listRunningGames(processScanner).map((game) => game.appId);
      scannedAtMs = performance.now();
    }
    if (runningAppIds.includes(appId)) {
      result.skippedAppIds.push(appId);
      continue;
    }
    try {
      // `rm` unlinks a symbolic link instead of following it.
      for (const path of paths) await rm(path, { recursive: true, force: true });
      result.deletedBytes += sizeBytes;
    } catch (cause) {
      const message = `Shader cache was not deleted: appId=${appId} cause=${String(cause)}`;
      firstError ??= new Error(message, { cause });
    }
  }
  if (firstError) throw firstError;
  return result;
}

async function listCachesWithSizes(host: LinuxHost, libraryDirectories: string[]) {
  return mapInBatches(await listShaderCaches(host, libraryDirectories), async (cache) => ({
    ...cache,
    sizeBytes: await measurePaths(await listDeletablePaths(cache)),
  }));
}

/** Omits a cache that contains a mount point, which `rm` would descend into. */
async function listShaderCaches(
  host: LinuxHost,
  libraryDirectories: string[],
): Promise<ShaderCache[]> {
  const rootDirectory = await realpath(host.rootDirectory);
  const mountPaths = readMounts(host).map(({ mountPoint }) => join(rootDirectory, mountPoint, '/'));
  const directories = await Promise.all(
    libraryDirectories.map((directory) => findCacheDirectory(host, directory)),
  );
  const caches: ShaderCache[] = [];
  for (const directory of new Set(directories.filter((path) => path !== null))) {
    const nestedMountPaths = mountPaths.filter((path) => path.startsWith(directory));
    for (const entry of await readdir(directory, { withFileTypes: true })) {
      const realPath = `${directory}/${entry.name}`;
      if (!entry.isDirectory() || !GAME_ID_PATTERN.test(entry.name)) continue;
      if (nestedMountPaths.some((path) => path.startsWith(`${realPath}/`))) continue;
      caches.push({ appId: parseGameId(entry.name), realPath });
    }
  }
  return caches;
}

/**
 * Resolves to null when `steamapps/shadercache` is missing or a symbolic link. A link could lead to
 * `compatdata`, whose directories have the same names and hold saved games.
 */
async function findCacheDirectory(
  host: LinuxHost,
  libraryDirectory: string,
): Promise<string | null> {
  const path = await findPathIgnoringCase(host, `${libraryDirectory}/steamapps/shadercache`);
  if (path === null) return null;
  const hostPath = resolveHostPath(host, path);
  return (await lstat(hostPath)).isDirectory() ? realpath(hostPath) : null;
}

/** The cache's whole directory, or only its other entries when it holds transcoded media. */
async function listDeletablePaths({ realPath }: ShaderCache): Promise<string[]> {
  const paths = await listEntryPaths(realPath);
  const shaderPaths = paths.filter((path) => !TRANSCODED_MEDIA_PATTERN.test(path));
  return shaderPaths.length === paths.length ? [realPath] : shaderPaths;
}

/** Sums the regular files. Steam can remove an entry meanwhile, which then counts as 0 bytes. */
async function measurePaths(paths: string[]): Promise<number> {
  let totalBytes = 0;
  for (const path of paths) {
    const stats = await lstat(path).catch(() => null);
    if (stats?.isDirectory()) totalBytes += await measurePaths(await listEntryPaths(path));
    if (stats?.isFile()) totalBytes += stats.size;
  }
  return totalBytes;
}

async function listEntryPaths(directory: string): Promise<string[]> {
  const entryNames = await readdir(directory).catch(() => []);
  return entryNames.map((entryName) => `${directory}/${entryName}`);
}
