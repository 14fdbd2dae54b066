import type { ErrorBody, ErrorCode } from '@armrest/shared';
import type { Context } from 'hono';
import type { ContentfulStatusCode } from 'hono/utils/http-status';
import type { LinuxHost } from '../host/linuxHost.types';
import { logError, logOperationFailure } from '../host/logEvent';
import { ApiError } from './apiError';

const STATUS_BY_ERROR_CODE: Record<ErrorCode, ContentfulStatusCode> = {
  invalid_request: 400,
  unauthorized: 401,
  not_allowed: 403,
  incorrect_pin: 403,
  pairing_disabled: 403,
  permission_denied: 403,
  not_found: 404,
  unsupported: 409,
  pin_expired: 410,
  payload_too_large: 413,
  pairing_locked: 429,
  rate_limited: 429,
  internal_error: 500,
  command_failed: 502,
  disk_full: 507,
  disk_read_only: 507,
};

const ERROR_CODE_BY_SYSTEM_CODE: Partial<Record<string, ErrorCode>> = {
  ENOSPC: 'disk_full',
  EDQUOT: 'disk_full',
  EROFS: 'disk_read_only',
};

/** Turns a thrown error into the protocol's error body. */
export function createErrorHandler(host: LinuxHost): (error: Error, c: Context) => Response {
  return (error, c) => {
    if (error instanceof ApiError) {
      // The app refers the user to the agent's log for this error code.
      if (error.errorCode === 'command_failed') logOperationFailure(host, error.message);
      return buildErrorResponse(c, error);
    }

    const { method, path } = c.req;
    const systemCode = findSystemCode(error);
    // A client that disconnects in the middle of a body must not be able to fill the journal.
    if (systemCode !== 'ECONNRESET') {
      logError(host, 'Request failed', { method, path, cause: String(error) });
    }
    // The cause can name paths on the box, and the caller may have no token.
    return buildErrorResponse(c, {
      errorCode: ERROR_CODE_BY_SYSTEM_CODE[systemCode] ?? 'internal_error',
      message: `Request failed, and the agent's log has the cause: method=${method} path=${path}`,
    });
  };
}

/** Returns the errno name of `error` or of its cause, or an empty string. */
function findSystemCode({ code, cause }: NodeJS.ErrnoException): string {
  return code ?? (cause instanceof Error ? findSystemCode(cause) : '');
}

function buildErrorResponse(c: Context, { errorCode, message, retryAfterS }: ErrorBody): Response {
  // A refused WebSocket upgrade keeps its headers and loses its body.
  if (retryAfterS !== undefined) c.header('Retry-After', String(retryAfterS));
  return c.json({ errorCode, message, retryAfterS }, STATUS_BY_ERROR_CODE[errorCode]);
}
