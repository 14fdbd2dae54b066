/**
 * - `invalid_request`: the path or a header cannot be encoded, so nothing was sent.
 * - `no_response`: the request timed out, or the peer closed before the response ended.
 * - `cancelled`: `close()` was called before the response ended.
 * - `invalid_response`: the response is oversized or is not HTTP.
 */
type HttpErrorCode = 'invalid_request' | 'no_response' | 'cancelled' | 'invalid_response';

export class HttpError extends Error {
  override readonly name = 'HttpError';

  constructor(
    readonly errorCode: HttpErrorCode,
    message: string,
  ) {
    super(message);
  }
}
