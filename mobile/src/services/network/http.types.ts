export interface HttpResponse {
  statusCode: number;
  /** Keyed by lowercase header name. */
  headers: Record<string, string>;
  body: Uint8Array;
}
