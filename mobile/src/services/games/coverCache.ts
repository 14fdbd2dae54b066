import type { Game } from '@armrest/shared';
import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';
import type { FileCache } from '../../platform/storage.types';

/** For the covers of all boxes together. */
export const MAX_COVER_CACHE_BYTES = 200_000_000;
// Trimming lists every file, so it frees enough space for many downloads at once.
const TRIMMED_CACHE_BYTES = 180_000_000;
const RECENT_GAME_COUNT = 24;

interface BoxLibrary {
  boxId: string;
  games: readonly Game[];
}

/** `coverUrl` comes from the agent, so it is hashed instead of being used in a path. */
export function getCoverFileName(coverUrl: string): string {
  return bytesToHex(sha256(utf8ToBytes(coverUrl)));
}

/** `games` are in the agent's order, most recently played first. */
export function listRecentCoverUrls(games: readonly Game[]): string[] {
  return games.slice(0, RECENT_GAME_COUNT).flatMap(({ coverUrl }) => coverUrl ?? []);
}

async function listCovers(fileCache: FileCache, { boxId, games }: BoxLibrary) {
  const recentFileNames = listRecentCoverUrls(games).map(getCoverFileName);
  const files = await fileCache.listFiles(boxId);
  return files.map((file) => ({
    ...file,
    boxId,
    isRecent: recentFileNames.includes(file.fileName),
  }));
}

/** Deletes the oldest downloads first, and the covers of recent games last. */
export async function trimCoverCache(
  fileCache: FileCache,
  libraries: BoxLibrary[],
): Promise<{ deletedUris: Set<string>; freeBytes: number }> {
  const coverLists = await Promise.all(libraries.map((library) => listCovers(fileCache, library)));
  const covers = coverLists.flat();
  covers.sort(
    (first, second) =>
      Number(first.isRecent) - Number(second.isRecent) || first.modifiedAtMs - second.modifiedAtMs,
  );

  const deletedUris = new Set<string>();
  let usedBytes = covers.reduce((sum, { sizeBytes }) => sum + sizeBytes, 0);
  for (const { boxId, fileName, uri, sizeBytes } of covers) {
    if (usedBytes <= TRIMMED_CACHE_BYTES) break;
    await fileCache.deleteFile(boxId, fileName);
    deletedUris.add(uri);
    usedBytes -= sizeBytes;
  }
  return { deletedUris, freeBytes: MAX_COVER_CACHE_BYTES - usedBytes };
}
