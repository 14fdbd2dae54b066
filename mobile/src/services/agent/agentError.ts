import type { ErrorCode } from '@armrest/shared';

/**
 * - `unreachable`: no connection was opened, so the request was not sent.
 * - `no_response`: the request was sent, then it timed out or the connection closed.
 * - `cancelled`: the app closed the connection, before or after it sent the request.
 * - `invalid_response`: the response is oversized or does not match its schema.
 */
type TransportErrorCode =
  'unreachable' | 'no_response' | 'cancelled' | 'fingerprint_mismatch' | 'invalid_response';

export type AgentErrorCode = ErrorCode | TransportErrorCode;

const LOST_RESPONSE_CODES: AgentErrorCode[] = ['no_response', 'cancelled', 'invalid_response'];

/** Every failure of a request to an agent. The UI chooses its wording from `errorCode`. */
export class AgentError extends Error {
  readonly occurredAtMs = Date.now();
  override readonly name = 'AgentError';

  constructor(
    readonly errorCode: AgentErrorCode,
    message: string,
    readonly retryAfterS?: number,
  ) {
    super(message);
  }
}

export function hasErrorCode(error: unknown, errorCode: AgentErrorCode): error is AgentError {
  return error instanceof AgentError && error.errorCode === errorCode;
}

/** True when the box did not respond, whether or not the request was sent. */
export function isConnectionError(error: unknown): boolean {
  return hasErrorCode(error, 'unreachable') || hasErrorCode(error, 'no_response');
}

/** True when the agent can have run the request that failed with `error`. */
export function isResponseLost(error: unknown): boolean {
  return LOST_RESPONSE_CODES.some((errorCode) => hasErrorCode(error, errorCode));
}
