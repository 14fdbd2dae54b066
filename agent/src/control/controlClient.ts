import { existsSync } from 'node:fs';
import { request, type IncomingMessage } from 'node:http';
import { json, text } from 'node:stream/consumers';
import { raceWithTimeout } from '@armrest/shared';
import type * as z from 'zod';
import { resolveHostPath } from '../host/hostFiles';
import type { LinuxHost } from '../host/linuxHost.types';
import { pairingCodeSchema, type PairingCode } from '../pairing/pairing.types';

const DEFAULT_TIMEOUT_MS = 10_000;
const NOT_RUNNING_ERROR_CODES = ['ENOENT', 'ECONNREFUSED', 'ENOTSOCK'];

interface ControlRequest {
  method: 'GET' | 'POST' | 'DELETE';
  path: string;
  timeoutMs?: number;
}

export function resolveControlSocketPath(host: LinuxHost): string {
  return resolveHostPath(host, host.runtimeDirectory, 'armrest.sock');
}

export async function isAgentRunning(host: LinuxHost): Promise<boolean> {
  if (!existsSync(resolveControlSocketPath(host))) return false;
  const response = await requestResponse(host, { method: 'GET', path: '/devices' });
  response?.resume();
  return response !== null;
}

/** Opens a new PIN on the running agent. */
export function requestPairingCode(host: LinuxHost): Promise<PairingCode> {
  return sendControlRequest(host, { method: 'POST', path: '/pairing' }, pairingCodeSchema);
}

/** Calls a route of the running agent's control server. */
export async function sendControlRequest<T>(
  host: LinuxHost,
  controlRequest: ControlRequest,
  responseSchema: z.ZodType<T>,
): Promise<T> {
  const response = await requestResponse(host, controlRequest);
  if (!response) {
    throw new Error(
      `armrest-agent is not running for the user ${host.userName}. ` +
        'Start it with "armrest-agent setup", then try again.',
    );
  }
  if (response.statusCode !== 200) throw new Error(await text(response));
  return responseSchema.parse(await json(response));
}

/** Resolves to null when no agent listens on the socket. */
function requestResponse(
  host: LinuxHost,
  { method, path, timeoutMs = DEFAULT_TIMEOUT_MS }: ControlRequest,
): Promise<IncomingMessage | null> {
  const socketPath = resolveControlSocketPath(host);
  const response = new Promise<IncomingMessage | null>((resolve, reject) => {
    request({ socketPath, method, path, agent: false }, resolve)
      .on('error', (error: NodeJS.ErrnoException) => {
        if (NOT_RUNNING_ERROR_CODES.includes(error.code ?? '')) resolve(null);
        else reject(error);
      })
      .end();
  });
  return raceWithTimeout(response, timeoutMs, 'Request to the running agent');
}
