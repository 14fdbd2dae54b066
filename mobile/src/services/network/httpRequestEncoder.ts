import { concatBytes, utf8ToBytes } from '@noble/hashes/utils.js';
import type { HttpRequest } from './http.types';
import { HttpError } from './httpError';

// Each pattern excludes CR and LF, so no value can start another header or request.
const PATH_PATTERN = /^\/[!-~]*$/;
const HEADER_NAME_PATTERN = /^[\w-]+$/;
const HEADER_VALUE_PATTERN = /^[ -~]*$/;

function formatHeaderLine([name, value]: [string, string]): string {
  if (!HEADER_NAME_PATTERN.test(name) || !HEADER_VALUE_PATTERN.test(value)) {
    // The message omits the value, which can be a token.
    throw new HttpError('invalid_request', `Invalid header: name=${JSON.stringify(name)}`);
  }
  return `${name}: ${value}\r\n`;
}

export function encodeHttpRequest(host: string, request: HttpRequest): Uint8Array {
  const { method, path, body = new Uint8Array() } = request;
  if (!PATH_PATTERN.test(path)) {
    throw new HttpError('invalid_request', `Invalid request path: path=${JSON.stringify(path)}`);
  }

  const headers: Record<string, string> = { Host: host, ...request.headers };
  if (method === 'POST' || body.length > 0) headers['Content-Length'] = String(body.length);
  const headerLines = Object.entries(headers).map(formatHeaderLine).join('');
  return concatBytes(utf8ToBytes(`${method} ${path} HTTP/1.1\r\n${headerLines}\r\n`), body);
}
