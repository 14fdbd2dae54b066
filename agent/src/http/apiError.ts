import type { ErrorCode } from '@armrest/shared';

/** Thrown anywhere below a route; the server turns it into the error body for `errorCode`. */
export class ApiError extends Error {
  override readonly name = 'ApiError';

  constructor(
    readonly errorCode: ErrorCode,
    message: string,
    readonly retryAfterS?: number,
  ) {
    super(message);
  }
}
