import type { Game } from '@armrest/shared';
import pLimit from 'p-limit';
import { createStore, type StoreApi } from 'zustand';
import { selectGameLibrary } from '../database/gameLibraries.repository';
import type { PlatformServices } from '../platform/platform.types';
import type { SqlDatabase } from '../platform/storage.types';
import { fetchCover } from '../services/agent/api/games.api';
import {
  getCoverFileName,
  listRecentCoverUrls,
  trimCoverCache,
} from '../services/games/coverCache';
import type { BoxesState } from './boxesStore';

interface CoverRequest {
  boxId: string;
  coverUrl: string;
  /** Called when the request reaches the head of the download queue. */
  shouldDownload: () => boolean;
}

interface CoverState {
  /** By `getCoverKey`. */
  fileUris: Record<string, string | null>;
  /** Finds the cover in the file cache, or else queues its download. */
  loadCover: (request: CoverRequest) => Promise<void>;
  /** Queues one cover at a time, so that a visible cover waits for at most one of them. */
  loadRecentCovers: (
    boxId: string,
    games: readonly Game[],
    shouldDownload: () => boolean,
  ) => Promise<void>;
}

interface Dependencies {
  platform: PlatformServices;
  database: SqlDatabase;
  boxesStore: StoreApi<BoxesState>;
}

export function getCoverKey(boxId: string, coverUrl: string): string {
  return boxId + coverUrl;
}

export function createCoverStore({
  platform,
  database,
  boxesStore,
}: Dependencies): StoreApi<CoverState> {
  const { fileCache } = platform;
  // One download at a time occupies one pooled connection, so no poll or launch waits behind covers.
  const enqueueDownload = pLimit(1);
  // Starts at 0, so that the first download measures the cache.
  let freeBytes = 0;

  const store = createStore<CoverState>((_set, get) => ({
    fileUris: {},

    async loadCover(request) {
      const fileUri = await fileCache.findFileUri(
        request.boxId,
        getCoverFileName(request.coverUrl),
      );
      setFileUri(request, fileUri);
      if (fileUri !== null) return;

      await enqueueDownload(() => downloadCover(request));
    },

    async loadRecentCovers(boxId, games, shouldDownload) {
      for (const coverUrl of listRecentCoverUrls(games)) {
        await get()
          .loadCover({ boxId, coverUrl, shouldDownload })
          .catch(() => undefined);
      }
    },
  }));

  function getFileUri({ boxId, coverUrl }: CoverRequest): string | null {
    return store.getState().fileUris[getCoverKey(boxId, coverUrl)] ?? null;
  }

  function setFileUri(request: CoverRequest, fileUri: string | null): void {
    if (getFileUri(request) === fileUri) return;
    const key = getCoverKey(request.boxId, request.coverUrl);
    store.setState(({ fileUris }) => ({ fileUris: { ...fileUris, [key]: fileUri } }));
  }

  async function readLibrary(boxId: string) {
    const library = await selectGameLibrary(database, boxId).catch(() => null);
    return { boxId, games: library?.games ?? [] };
  }

  async function trimCache(): Promise<void> {
    const boxIds = Object.keys(boxesStore.getState().agentClients);
    const result = await trimCoverCache(fileCache, await Promise.all(boxIds.map(readLibrary)));
    const keptEntries = Object.entries(store.getState().fileUris).filter(
      ([, uri]) => uri !== null && !result.deletedUris.has(uri),
    );
    store.setState({ fileUris: Object.fromEntries(keptEntries) });
    freeBytes = result.freeBytes;
  }

  async function downloadCover(request: CoverRequest): Promise<void> {
    const { boxId, coverUrl, shouldDownload } = request;
    const client = boxesStore.getState().agentClients[boxId];
    if (!client || !shouldDownload() || getFileUri(request) !== null) return;

    const bytes = await fetchCover(client, coverUrl);
    if (bytes.length > freeBytes) await trimCache();
    freeBytes -= bytes.length;
    // Writing would recreate the directory of a box that was deleted during the download.
    if (!(boxId in boxesStore.getState().agentClients)) return;
    setFileUri(request, await fileCache.writeFile(boxId, getCoverFileName(coverUrl), bytes));
  }

  return store;
}
