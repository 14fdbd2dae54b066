import { Buffer } from 'buffer';
import { HTTPParser, type OnHeadersCompleteParser } from 'http-parser-js';
import type { HttpResponse } from './http.types';
import { HttpError } from './httpError';

export const MAX_RESPONSE_BYTES = 8 * 1024 * 1024;
export const STATUS_SWITCHING_PROTOCOLS = 101;

// Return values of http-parser-js's kOnHeadersComplete callback.
const CONTINUE_PARSING = 0;
const STOP_PARSING = 2;

type ResponseHead = Parameters<OnHeadersCompleteParser>[0];

export interface ParsedResponse {
  response: HttpResponse;
  isKeepAlive: boolean;
  /** After status 101, the first bytes of the new protocol. */
  upgradeBytes: Uint8Array;
}

/** `rawHeaders` alternates names and values. */
function buildHeaderRecord(rawHeaders: string[]): Record<string, string> {
  const headers: Record<string, string> = {};
  for (let index = 0; index < rawHeaders.length; index += 2) {
    const [name = '', value = ''] = rawHeaders.slice(index, index + 2);
    headers[name.toLowerCase()] = value;
  }
  return headers;
}

function checkResponseSize(byteCount: number): void {
  if (byteCount <= MAX_RESPONSE_BYTES) return;
  throw new HttpError(
    'invalid_response',
    `Response is too large: byteCount=${byteCount} maxBytes=${MAX_RESPONSE_BYTES}`,
  );
}

/** Parses one response. */
export class HttpResponseParser {
  private readonly parser = new HTTPParser(HTTPParser.RESPONSE);
  private readonly bodyChunks: Uint8Array[] = [];
  private head: Omit<HttpResponse, 'body'> | null = null;
  private receivedByteCount = 0;
  private isKeepAlive = false;
  private isComplete = false;

  constructor() {
    this.parser[HTTPParser.kOnHeadersComplete] = (head) => this.handleHead(head);
    this.parser[HTTPParser.kOnBody] = (chunk) => this.bodyChunks.push(chunk);
    this.parser[HTTPParser.kOnMessageComplete] = () => {
      this.isComplete = this.head !== null;
    };
  }

  /** Returns null until the response is complete. Throws an `HttpError` for an invalid one. */
  parseBytes(bytes: Uint8Array): ParsedResponse | null {
    // Counting before parsing also bounds chunk extensions and trailers, which the parser does not.
    this.receivedByteCount += bytes.length;
    checkResponseSize(this.receivedByteCount);

    // The parser reads lines with Buffer's `toString(encoding, start, end)`.
    const result = this.parser.execute(Buffer.from(bytes.buffer, bytes.byteOffset, bytes.length));
    if (typeof result === 'number') return this.buildResult(bytes.subarray(result));
    if (!this.isComplete) {
      throw new HttpError('invalid_response', `Response is not HTTP: cause=${result.message}`);
    }
    this.isKeepAlive = false;
    return this.buildResult();
  }

  /** Completes a response that the close of the connection delimits. Null means truncated. */
  parseEndOfStream(): ParsedResponse | null {
    this.parser.finish();
    return this.buildResult();
  }

  private handleHead({ statusCode, headers: rawHeaders, shouldKeepAlive }: ResponseHead): number {
    if (this.isComplete) {
      // A peer that sends two responses to one request cannot be matched with the next request.
      this.isKeepAlive = false;
      return STOP_PARSING;
    }
    const isUpgrade = statusCode === STATUS_SWITCHING_PROTOCOLS;
    const isInterim = statusCode < 200 && !isUpgrade;
    if (isInterim) return CONTINUE_PARSING;

    const headers = buildHeaderRecord(rawHeaders);
    checkResponseSize(Number(headers['content-length'] ?? 0));
    this.head = { statusCode, headers };
    this.isKeepAlive = shouldKeepAlive;
    // A 304 can state the length of the body that it omits (RFC 9110, section 8.6).
    return isUpgrade || statusCode === 204 || statusCode === 304 ? STOP_PARSING : CONTINUE_PARSING;
  }

  private buildResult(upgradeBytes: Uint8Array = new Uint8Array()): ParsedResponse | null {
    if (!this.isComplete || !this.head) return null;
    const body = new Uint8Array(Buffer.concat(this.bodyChunks));
    return { response: { ...this.head, body }, isKeepAlive: this.isKeepAlive, upgradeBytes };
  }
}
