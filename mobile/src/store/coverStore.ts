import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';
import pLimit from 'p-limit';
import { createStore, type StoreApi } from 'zustand';
import type { PlatformServices } from '../platform/platform.types';
import { fetchCover } from '../services/agent/api/games.api';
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
}

interface Dependencies {
  platform: PlatformServices;
  boxesStore: StoreApi<BoxesState>;
}

export function getCoverKey(boxId: string, coverUrl: string): string {
  return boxId + coverUrl;
}

/** `coverUrl` comes from the agent, so it is hashed instead of being used in a path. */
function getFileName(coverUrl: string): string {
  return bytesToHex(sha256(utf8ToBytes(coverUrl)));
}

export function createCoverStore({ platform, boxesStore }: Dependencies): StoreApi<CoverState> {
  const { fileCache } = platform;
  // One download at a time occupies one pooled connection, so no poll or launch waits behind covers.
  const enqueueDownload = pLimit(1);

  const store = createStore<CoverState>(() => ({
    fileUris: {},

    async loadCover(request) {
      const fileUri = await fileCache.findFileUri(request.boxId, getFileName(request.coverUrl));
      setFileUri(request, fileUri);
      if (fileUri !== null) return;

      await enqueueDownload(() => downloadCover(request));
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

  async function downloadCover(request: CoverRequest): Promise<void> {
    const { boxId, coverUrl, shouldDownload } = request;
    const client = boxesStore.getState().agentClients[boxId];
    if (!client || !shouldDownload() || getFileUri(request) !== null) return;

    const bytes = await fetchCover(client, coverUrl);
    // Writing would recreate the directory of a box that was deleted during the download.
    if (!(boxId in boxesStore.getState().agentClients)) return;
    setFileUri(request, await fileCache.writeFile(boxId, getFileName(coverUrl), bytes));
  }

  return store;
}
