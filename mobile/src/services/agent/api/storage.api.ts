import {
  cacheClearResultSchema,
  gameDetailsSchema,
  shaderCacheUsageSchema,
  storageListingSchema,
  type CacheClearResult,
  type GameDetails,
  type ShaderCacheUsage,
  type StorageListing,
} from '@armrest/shared';
import type { AgentClient } from '../agentClient.types';

// Shader caches can consist of many thousands of files on an SD card.
const SHADER_CACHE_TIMEOUT_MS = 120_000;

/** Without `mount`, the agent selects the home disk. */
function formatDiskQuery(mount: string | undefined): string {
  return mount === undefined ? '' : `?mount=${encodeURIComponent(mount)}`;
}

export function fetchStorageListing(client: AgentClient, mount?: string): Promise<StorageListing> {
  const path = `/v1/storage${formatDiskQuery(mount)}`;
  return client.requestJson({ method: 'GET', path }, storageListingSchema);
}

export function fetchShaderCacheUsage(
  client: AgentClient,
  mount?: string,
): Promise<ShaderCacheUsage> {
  const path = `/v1/storage/shader-caches${formatDiskQuery(mount)}`;
  return client.requestJson(
    { method: 'GET', path, timeoutMs: SHADER_CACHE_TIMEOUT_MS },
    shaderCacheUsageSchema,
  );
}

export function clearShaderCaches(client: AgentClient, mount?: string): Promise<CacheClearResult> {
  const path = '/v1/storage/shader-caches/clear';
  return client.requestJson(
    { method: 'POST', path, body: { mount }, timeoutMs: SHADER_CACHE_TIMEOUT_MS },
    cacheClearResultSchema,
  );
}

export function fetchGameDetails(client: AgentClient, appId: number): Promise<GameDetails> {
  return client.requestJson(
    { method: 'GET', path: `/v1/games/${appId}/details` },
    gameDetailsSchema,
  );
}

/** Resolves once Steam has the request, which the user then confirms on the TV. */
export async function requestUninstall(client: AgentClient, appId: number): Promise<void> {
  await client.sendRequest({ method: 'POST', path: `/v1/games/${appId}/uninstall` });
}
