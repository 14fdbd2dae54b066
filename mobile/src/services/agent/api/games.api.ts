import {
  downloadListSchema,
  gameListSchema,
  steamStatusSchema,
  type Download,
  type SteamStatus,
} from '@armrest/shared';
import type { GameLibrary } from '../../../types/game.types';
import type { AgentClient } from '../agentClient.types';
import { parseJsonResponse } from '../agentRequest';

const STATUS_NOT_MODIFIED = 304;
// Short, because one-tap play treats a timeout of this request as a box that is asleep.
const STEAM_STATUS_TIMEOUT_MS = 3000;

/** Returns `cachedLibrary` itself when the box's library has not changed. */
export async function fetchGameLibrary(
  client: AgentClient,
  cachedLibrary: GameLibrary | null,
): Promise<GameLibrary> {
  const headers = cachedLibrary?.etag ? { 'If-None-Match': cachedLibrary.etag } : undefined;
  const response = await client.sendRequest({ method: 'GET', path: '/v1/games', headers });
  if (cachedLibrary && response.statusCode === STATUS_NOT_MODIFIED) return cachedLibrary;
  const { games } = parseJsonResponse(response, gameListSchema);
  return { games, etag: response.headers.etag ?? null };
}

export async function fetchCover(client: AgentClient, coverUrl: string): Promise<Uint8Array> {
  const { body } = await client.sendRequest({ method: 'GET', path: coverUrl });
  return body;
}

export async function fetchDownloads(client: AgentClient): Promise<Download[]> {
  const { downloads } = await client.requestJson(
    { method: 'GET', path: '/v1/downloads' },
    downloadListSchema,
  );
  return downloads;
}

export function fetchSteamStatus(client: AgentClient): Promise<SteamStatus> {
  return client.requestJson(
    { method: 'GET', path: '/v1/steam', timeoutMs: STEAM_STATUS_TIMEOUT_MS },
    steamStatusSchema,
  );
}

export async function launchGame(client: AgentClient, appId: number): Promise<void> {
  await client.sendRequest({ method: 'POST', path: `/v1/games/${appId}/launch` });
}

export async function quitGame(client: AgentClient, appId: number): Promise<void> {
  await client.sendRequest({ method: 'POST', path: `/v1/games/${appId}/quit` });
}
