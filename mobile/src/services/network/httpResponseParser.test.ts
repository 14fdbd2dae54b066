import { concatBytes, utf8ToBytes } from '@noble/hashes/utils.js';
import fc from 'fast-check';
import { HttpResponseParser, MAX_RESPONSE_BYTES } from './httpResponseParser';
import { splitBytes } from './testing/splitBytes';

// The phone has the npm package where Node has its built-in module.
jest.mock('buffer', () => jest.requireActual('buffer/'));

const SEED = 8747;
const OK_RESPONSE = 'HTTP/1.1 200 OK\r\nContent-Length: 2\r\n\r\nok';
const CHUNKED_HEAD = 'HTTP/1.1 200 OK\r\nTransfer-Encoding: chunked\r\n\r\n';

function parseText(text: string) {
  return new HttpResponseParser().parseBytes(utf8ToBytes(text));
}

function encodeSizedResponse(parts: Uint8Array[]): Uint8Array {
  const body = concatBytes(...parts);
  return concatBytes(
    utf8ToBytes(`HTTP/1.1 200 OK\r\nContent-Length: ${body.length}\r\n\r\n`),
    body,
  );
}

function encodeChunkedResponse(parts: Uint8Array[]): Uint8Array {
  const chunks = parts.flatMap((part) => [
    utf8ToBytes(`${part.length.toString(16)}\r\n`),
    part,
    utf8ToBytes('\r\n'),
  ]);
  return concatBytes(utf8ToBytes(CHUNKED_HEAD), ...chunks, utf8ToBytes('0\r\n\r\n'));
}

describe.each([
  ['sized', encodeSizedResponse],
  ['chunked', encodeChunkedResponse],
])('a %s response', (_encoding, encodeResponse) => {
  const bodyParts = fc.array(fc.uint8Array({ minLength: 1, maxLength: 300, size: 'max' }));

  test('yields the same body when it is split at any bytes', () => {
    const property = fc.property(bodyParts, fc.array(fc.nat()), (parts, offsets) => {
      const parser = new HttpResponseParser();

      const results = splitBytes(encodeResponse(parts), offsets).map((chunk) =>
        parser.parseBytes(chunk),
      );

      expect(results.find((result) => result)?.response.body).toEqual(concatBytes(...parts));
    });
    fc.assert(property, { seed: SEED });
  });

  test('stays incomplete when it is truncated at any byte', () => {
    const property = fc.property(bodyParts, fc.nat(), (parts, offset) => {
      const parser = new HttpResponseParser();
      const bytes = encodeResponse(parts);

      parser.parseBytes(bytes.subarray(0, offset % bytes.length));

      expect(parser.parseEndOfStream()).toBeNull();
    });
    fc.assert(property, { seed: SEED });
  });
});

test('keys headers by their lowercase name', () => {
  const result = parseText('HTTP/1.1 304 Not Modified\r\nETag: "A1"\r\n\r\n');

  expect(result?.response).toMatchObject({ statusCode: 304, headers: { etag: '"A1"' } });
});

test('awaits no body after a 304 that states a length', () => {
  const result = parseText('HTTP/1.1 304 Not Modified\r\nContent-Length: 50\r\n\r\n');

  expect(result?.response.body).toHaveLength(0);
});

test('accepts 8 MiB, including the head, and refuses the next byte', () => {
  const parser = new HttpResponseParser();

  parser.parseBytes(utf8ToBytes('HTTP/1.1 200 OK\r\n\r\n'.padEnd(8 * 1024 * 1024)));

  expect(() => parser.parseBytes(new Uint8Array(1))).toThrow('too large');
});

test('skips an interim response', () => {
  expect(parseText(`HTTP/1.1 100 Continue\r\n\r\n${OK_RESPONSE}`)?.response.statusCode).toBe(200);
});

test.each([
  ['a second response', 'HTTP/1.1 200 OK\r\nContent-Length: 5\r\n\r\nextra'],
  ['bytes that are not HTTP', 'extra\r\n'],
])('keeps the first response and ends keep-alive when %s follow it', (_title, suffix) => {
  const result = parseText(OK_RESPONSE + suffix);

  expect(result).toMatchObject({ response: { body: utf8ToBytes('ok') }, isKeepAlive: false });
});

test.each([
  ['another protocol', 'SSH-2.0-OpenSSH_9.6\r\n', 'not HTTP'],
  ['a negative length', 'HTTP/1.1 200 OK\r\nContent-Length: -1\r\n\r\n', 'not HTTP'],
  ['an invalid chunk size', `${CHUNKED_HEAD}zz\r\n`, 'not HTTP'],
  [
    'an oversized length, before its body',
    `HTTP/1.1 200 OK\r\nContent-Length: ${MAX_RESPONSE_BYTES + 1}\r\n\r\n`,
    'too large',
  ],
  [
    'an oversized chunk',
    `${CHUNKED_HEAD}fffffff\r\n${'a'.repeat(MAX_RESPONSE_BYTES)}`,
    'too large',
  ],
])('refuses %s', (_title, text, expectedMessage) => {
  expect(() => parseText(text)).toThrow(expectedMessage);
});
