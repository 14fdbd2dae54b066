import { errorBodySchema, type ErrorCode } from '@armrest/shared';
import { utf8ToBytes } from '@noble/hashes/utils.js';
import type * as z from 'zod';
import type { HttpRequest, HttpResponse } from '../network/http.types';
import { HttpError } from '../network/httpError';
import { parseJsonText } from '../network/jsonText';
import { WebSocketUpgradeError } from '../network/webSocket';
import type { AgentRequest } from './agentClient.types';
import { AgentError } from './agentError';

const DEFAULT_TIMEOUT_MS = 15_000;
const MIN_ERROR_STATUS = 400;
const STATUS_UNAUTHORIZED = 401;
// The agent refuses a WebSocket upgrade with a status and an empty body.
const UPGRADE_ERROR_CODES: Record<number, ErrorCode> = {
  401: 'unauthorized',
  403: 'not_allowed',
  404: 'not_found',
  429: 'rate_limited',
  500: 'internal_error',
};

/** A connection or a pool of connections. */
interface HttpTransport {
  sendRequest: (request: HttpRequest) => Promise<HttpResponse>;
}

export function buildAuthorizationHeader(token: string): Record<string, string> {
  return { Authorization: `Bearer ${token}` };
}

function decodeJson(body: Uint8Array): unknown {
  return parseJsonText(new TextDecoder().decode(body));
}

export function parseJsonResponse<T>(response: HttpResponse, responseSchema: z.ZodType<T>): T {
  const result = responseSchema.safeParse(decodeJson(response.body));
  if (result.success) return result.data;
  const field = ['body', ...(result.error.issues[0]?.path ?? [])].join('.');
  throw new AgentError(
    'invalid_response',
    `Response does not match its schema: statusCode=${response.statusCode} field=${field}`,
  );
}

function parseErrorResponse({ statusCode, body }: HttpResponse): AgentError {
  const { data: errorBody } = errorBodySchema.safeParse(decodeJson(body));
  // `unauthorized` marks a box as revoked, so the status must confirm it.
  if (
    !errorBody ||
    (errorBody.errorCode === 'unauthorized' && statusCode !== STATUS_UNAUTHORIZED)
  ) {
    return new AgentError('invalid_response', `Invalid error response: statusCode=${statusCode}`);
  }
  return new AgentError(errorBody.errorCode, errorBody.message, errorBody.retryAfterS);
}

function parseUpgradeError({ response, message }: WebSocketUpgradeError): AgentError {
  if (response.body.length > 0) return parseErrorResponse(response);
  return new AgentError(UPGRADE_ERROR_CODES[response.statusCode] ?? 'invalid_response', message);
}

export function convertToAgentError(error: unknown): AgentError {
  if (error instanceof AgentError) return error;
  if (error instanceof HttpError) return new AgentError(error.errorCode, error.message);
  if (error instanceof WebSocketUpgradeError) return parseUpgradeError(error);
  return new AgentError('internal_error', `Request failed: cause=${String(error)}`);
}

function buildHttpRequest(request: AgentRequest): HttpRequest {
  const { method, path, headers, body, timeoutMs = DEFAULT_TIMEOUT_MS } = request;
  if (body === undefined) return { method, path, headers, timeoutMs };
  const jsonHeaders = { ...headers, 'Content-Type': 'application/json' };
  return { method, path, headers: jsonHeaders, body: utf8ToBytes(JSON.stringify(body)), timeoutMs };
}

/** Resolves for a status below 400. Rejects with an `AgentError`. */
export async function sendAgentRequest(
  transport: HttpTransport,
  request: AgentRequest,
): Promise<HttpResponse> {
  try {
    const response = await transport.sendRequest(buildHttpRequest(request));
    if (response.statusCode >= MIN_ERROR_STATUS) throw parseErrorResponse(response);
    return response;
  } catch (error) {
    throw convertToAgentError(error);
  }
}
