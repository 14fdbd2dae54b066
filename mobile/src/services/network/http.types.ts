export interface HttpRequest {
  method: 'GET' | 'POST' | 'DELETE';
  /** Percent-encoded, with its query. */
  path: string;
  /** The connection adds `Host` and `Content-Length`. */
  headers?: Record<string, string>;
  body?: Uint8Array;
  /** Runs until the last byte of the response. */
  timeoutMs: number;
}

export interface HttpResponse {
  statusCode: number;
  /** Keyed by lowercase header name. */
  headers: Record<string, string>;
  body: Uint8Array;
}
