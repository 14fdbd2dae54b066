import type * as z from 'zod';
import type { PlatformServices } from '../../platform/platform.types';
import type { Box } from '../../types/box.types';
import type { HttpResponse } from '../network/http.types';
import type { WebSocketConnection } from '../network/webSocket.types';

type AgentEndpoint = Pick<Box, 'serviceName' | 'lastIp' | 'port' | 'certFingerprint'>;

export interface ResolvedAddress {
  ip: string;
  port: number;
  source: 'mdns' | 'fallback';
}

export interface AgentClientOptions {
  platform: Pick<PlatformServices, 'sockets' | 'mdns'>;
  /** Read for each new connection. */
  getEndpoint: () => AgentEndpoint;
  /** With a null token every request fails as `unauthorized` without a network call. */
  token: string | null;
  /** Called after a connection has passed the fingerprint check. */
  onConnected?: (address: ResolvedAddress) => void;
  onUnauthorized?: () => void;
}

export interface RequestOptions {
  /** Runs from the call, so it covers the wait for a connection and up to 1.5 s of mDNS. */
  timeoutMs?: number;
  headers?: Record<string, string>;
}

export interface AgentRequest extends RequestOptions {
  method: 'GET' | 'POST' | 'DELETE';
  path: string;
  /** Sent as JSON. */
  body?: unknown;
}

/**
 * Pinned, authenticated access to one agent. Every method rejects with an `AgentError`. A request
 * reuses an idle connection or opens another, so a slow request delays no other; none is resent.
 */
export interface AgentClient {
  /** Resolves for a status below 400. */
  sendRequest: (request: AgentRequest) => Promise<HttpResponse>;
  requestJson: <T>(request: AgentRequest, responseSchema: z.ZodType<T>) => Promise<T>;
  /** Opens a connection of its own. */
  openWebSocket: (path: string) => Promise<WebSocketConnection>;
  /** Closes the HTTP connections, and rejects their requests as `cancelled`. */
  closeConnections: () => void;
  /** As `closeConnections`, and the next connection waits for a new mDNS lookup. */
  resetConnections: () => void;
}
