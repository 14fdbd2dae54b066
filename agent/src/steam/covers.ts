import { readdir } from 'node:fs/promises';
import { listHostDirectory, readFileStats, resolveHostPath } from '../host/hostFiles';
import type { LinuxHost } from '../host/linuxHost.types';
import { formatFileVersion } from './fileVersions';
import { parseGameId } from './gameId';

const CUSTOM_PORTRAIT_PATTERN = /\/\d+p\.(png|jpe?g|webp)$/i;
const CUSTOM_LANDSCAPE_PATTERN = /\/\d+\.(png|jpe?g|webp)$/i;
// Steam can append a language and `_2x`, as in `library_600x900_german_2x.jpg`.
const PORTRAIT_PATTERN = /[/_]library_(600x900|capsule)(_\w+)?\.(png|jpe?g|webp)$/i;
const LANDSCAPE_PATTERN = /[/_]header(_\w+)?\.(png|jpe?g|webp)$/i;
// Animated custom art can have tens of megabytes. Above this size, the next image is used instead.
const MAX_COVER_BYTES = 4 * 1024 * 1024;

export interface Cover {
  path: string;
  version: string;
}

/** A listed directory of images. The listing avoids one system call for each absent file. */
export interface ImageDirectory {
  path: string;
  entryNamesByAppId: ReadonlyMap<number, string[]>;
}

export interface CoverDirectories {
  /** `userdata/<account>/config/grid` */
  customArt: ImageDirectory[];
  /** `appcache/librarycache` */
  libraryCaches: ImageDirectory[];
}

/** Each entry's name starts with an app id or, in custom art for Big Picture, a 64-bit game id. */
export async function readImageDirectory(host: LinuxHost, path: string): Promise<ImageDirectory> {
  const entryNamesByAppId = new Map<number, string[]>();
  for (const name of await listHostDirectory(host, path)) {
    const appId = parseGameId(/^\d+/.exec(name)?.[0] ?? '0');
    if (appId > 0) entryNamesByAppId.set(appId, [...(entryNamesByAppId.get(appId) ?? []), name]);
  }
  return { path, entryNamesByAppId };
}

export function formatCoverUrl(appId: number, cover: Cover | null): string | null {
  return cover && `/v1/games/${appId}/cover?v=${cover.version}`;
}

/** Prefers a portrait to a landscape image, and within each shape, custom art to Steam's. */
export async function findCover(
  host: LinuxHost,
  { customArt, libraryCaches }: CoverDirectories,
  appId: number,
): Promise<Cover | null> {
  const customPaths = listAppEntries(customArt, appId);
  const cachedPaths = await listCachedImages(host, libraryCaches, appId);
  return (
    (await selectNewestImage(host, customPaths, CUSTOM_PORTRAIT_PATTERN)) ??
    (await selectNewestImage(host, cachedPaths, PORTRAIT_PATTERN)) ??
    (await selectNewestImage(host, customPaths, CUSTOM_LANDSCAPE_PATTERN)) ??
    (await selectNewestImage(host, cachedPaths, LANDSCAPE_PATTERN))
  );
}

function listAppEntries(directories: ImageDirectory[], appId: number): string[] {
  return directories.flatMap(({ path, entryNamesByAppId }) =>
    (entryNamesByAppId.get(appId) ?? []).map((name) => `${path}/${name}`),
  );
}

/** Three layouts coexist: `<id>_<file>`, `<id>/<file>` and `<id>/<sha1>/<file>`. */
async function listCachedImages(
  host: LinuxHost,
  libraryCaches: ImageDirectory[],
  appId: number,
): Promise<string[]> {
  const paths = listAppEntries(libraryCaches, appId);
  for (const directory of paths.filter((path) => path.endsWith(`/${appId}`))) {
    const names = await readdir(resolveHostPath(host, directory), { recursive: true }).catch(
      () => [],
    );
    paths.push(...names.map((name) => `${directory}/${name}`));
  }
  return paths;
}

async function selectNewestImage(
  host: LinuxHost,
  paths: string[],
  pattern: RegExp,
): Promise<Cover | null> {
  let newestCover: Cover | null = null;
  let newestTimeMs = -Infinity;
  for (const path of paths.filter((candidatePath) => pattern.test(candidatePath))) {
    const stats = await readFileStats(host, path);
    if (!stats?.isFile() || stats.size === 0 || stats.size > MAX_COVER_BYTES) continue;
    if (stats.mtimeMs <= newestTimeMs) continue;
    newestCover = { path, version: formatFileVersion(stats) };
    newestTimeMs = stats.mtimeMs;
  }
  return newestCover;
}
