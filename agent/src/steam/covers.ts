import { readdir } from 'node:fs/promises';
import { basename } from 'node:path';
import { listHostDirectory, resolveHostPath } from '../host/hostFiles';
import type { LinuxHost } from '../host/linuxHost.types';
import { formatFileVersion, readFileStats } from './fileVersions';

const CUSTOM_ART_SUFFIXES = ['p.png', 'p.jpg', 'p.jpeg', 'p.webp'];
const PORTRAIT_FILE_NAMES = ['library_600x900.jpg', 'library_capsule.jpg'];
const LANDSCAPE_FILE_NAMES = ['header.jpg', 'library_header.jpg'];
/** Matches the `_german` of `library_600x900_german.jpg`. */
const LANGUAGE_SUFFIX_PATTERN = /(?<=600x900|capsule|header)_[a-z]+(?=\.jpg$)/;
// Animated custom art reaches tens of megabytes; Steam's own cover is served in its place.
const MAX_COVER_BYTES = 4 * 1024 * 1024;

export interface Cover {
  path: string;
  version: string;
}

/** A directory of images with its entries, which spare a system call for each absent file. */
export interface ImageDirectory {
  path: string;
  entryNames: ReadonlySet<string>;
}

export interface CoverDirectories {
  /** `userdata/<account>/config/grid` */
  customArt: ImageDirectory[];
  /** `appcache/librarycache` */
  libraryCaches: ImageDirectory[];
}

export async function readImageDirectory(host: LinuxHost, path: string): Promise<ImageDirectory> {
  return { path, entryNames: new Set(await listHostDirectory(host, path)) };
}

export function formatCoverUrl(appId: number, cover: Cover | null): string | null {
  return cover && `/v1/games/${appId}/cover?v=${cover.version}`;
}

/** Prefers custom art, then a portrait, then a landscape header. */
export async function findCover(
  host: LinuxHost,
  { customArt, libraryCaches }: CoverDirectories,
  appId: number,
): Promise<Cover | null> {
  const customNames = CUSTOM_ART_SUFFIXES.map((suffix) => `${appId}${suffix}`);
  const customCover = await selectNewestImage(host, findEntries(customArt, customNames));
  if (customCover) return customCover;

  // Three layouts coexist: `<id>_<file>`, `<id>/<file>` and `<id>/<sha1>/<file>`.
  const nestedPaths = await listNestedPaths(host, findEntries(libraryCaches, [String(appId)]));
  for (const fileNames of [PORTRAIT_FILE_NAMES, LANDSCAPE_FILE_NAMES]) {
    const flatNames = fileNames.map((fileName) => `${appId}_${fileName}`);
    const cover = await selectNewestImage(host, [
      ...nestedPaths.filter((path) =>
        fileNames.includes(basename(path).replace(LANGUAGE_SUFFIX_PATTERN, '')),
      ),
      ...findEntries(libraryCaches, flatNames),
    ]);
    if (cover) return cover;
  }
  return null;
}

function findEntries(directories: ImageDirectory[], names: string[]): string[] {
  const paths: string[] = [];
  for (const { path, entryNames } of directories) {
    for (const name of names) {
      if (entryNames.has(name)) paths.push(`${path}/${name}`);
    }
  }
  return paths;
}

async function listNestedPaths(host: LinuxHost, directories: string[]): Promise<string[]> {
  const paths: string[] = [];
  for (const directory of directories) {
    const names = await readdir(resolveHostPath(host, directory), { recursive: true }).catch(
      () => [],
    );
    paths.push(...names.map((name) => `${directory}/${name}`));
  }
  return paths;
}

async function selectNewestImage(host: LinuxHost, paths: string[]): Promise<Cover | null> {
  let newestCover: Cover | null = null;
  let newestTimeMs = -Infinity;
  for (const path of paths) {
    const stats = await readFileStats(host, path);
    if (!stats?.isFile() || stats.size === 0 || stats.size > MAX_COVER_BYTES) continue;
    if (stats.mtimeMs <= newestTimeMs) continue;
    newestCover = { path, version: formatFileVersion(stats) };
    newestTimeMs = stats.mtimeMs;
  }
  return newestCover;
}
