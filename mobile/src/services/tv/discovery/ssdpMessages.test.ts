import { utf8ToBytes } from '@noble/hashes/utils.js';
import fc from 'fast-check';
import { parseFriendlyName, parseSearchResponse, parseWakeAddress } from './ssdpMessages';

const SEED = 1900;
const SENDER_IP = '127.0.1.20';
const SEARCH_TARGET = 'urn:lge-com:service:webos-second-screen:1';

function buildResponse(location: string, lineEnd = '\r\n'): Uint8Array {
  const lines = ['HTTP/1.1 200 OK', `Location: ${location}`, `st:${SEARCH_TARGET} `, '', ''];
  return utf8ToBytes(lines.join(lineEnd));
}

test.each([
  ['http://127.0.1.20:1871/device.xml', { port: 1871, path: '/device.xml' }],
  ['HTTP://127.0.1.20', { port: 80, path: '/' }],
  ['http://127.0.1.99:1871/', null],
  ['http://127.0.1.200/', null],
  ['http://127.0.1.20@127.0.1.99/', null],
  ['http://127.0.1.20:70000/', null],
  ['https://127.0.1.20/', null],
  ['', null],
])('reads the location %j', (url, location) => {
  expect(parseSearchResponse(buildResponse(url), SENDER_IP)).toEqual({ kind: 'webos', location });
});

test('accepts bare line feeds', () => {
  const response = parseSearchResponse(buildResponse('http://127.0.1.20/', '\n'), SENDER_IP);

  expect(response).toEqual({ kind: 'webos', location: { port: 80, path: '/' } });
});

test.each([
  ['another device', 'HTTP/1.1 200 OK\r\nST: upnp:rootdevice\r\n\r\n'],
  ['a search request', `M-SEARCH * HTTP/1.1\r\nST: ${SEARCH_TARGET}\r\n\r\n`],
])('ignores %s', (_description, text) => {
  expect(parseSearchResponse(utf8ToBytes(text), SENDER_IP)).toBeNull();
});

test('reads a response that is truncated at any byte completely or not at all', () => {
  const bytes = buildResponse('http://127.0.1.20:1871/');
  fc.assert(
    fc.property(fc.nat(bytes.length), (length) => {
      const response = parseSearchResponse(bytes.subarray(0, length), SENDER_IP);

      expect([null, { kind: 'webos', location: { port: 1871, path: '/' } }]).toContainEqual(
        response,
      );
    }),
    { seed: SEED },
  );
});

test('ignores arbitrary bytes', () => {
  fc.assert(
    fc.property(fc.uint8Array(), (bytes) => {
      expect(parseSearchResponse(bytes, SENDER_IP)).toBeNull();
    }),
    { seed: SEED },
  );
});

test('reads any escaped friendly name', () => {
  fc.assert(
    fc.property(fc.oneof(fc.string(), fc.string({ unit: 'grapheme' })), (text) => {
      const escapedText = text.replaceAll('&', '&amp;').replaceAll('<', '&#60;');

      expect(parseFriendlyName(`<friendlyName> [${escapedText}]\n</friendlyName>`)).toBe(
        `[${text}]`,
      );
    }),
    { seed: SEED },
  );
});

test.each(['', '<friendlyName> </friendlyName>'])('finds no name in %j', (xml) => {
  expect(parseFriendlyName(xml)).toBeNull();
});

test.each([
  ['WAKEUP: MAC=02:AB:00:00:15:09;Timeout=10', '02:ab:00:00:15:09'],
  ['Wakeup: Timeout=10, mac=02-ab-00-00-15-09', '02:ab:00:00:15:09'],
  ['WAKEUP: MAC=02:00:00:00:00:00;Timeout=10', null],
  ['EXT:', null],
])('reads the wake address of the header %j', (header, expectedAddress) => {
  expect(parseWakeAddress(utf8ToBytes(`HTTP/1.1 200 OK\r\n${header}\r\n\r\n`))).toBe(
    expectedAddress,
  );
});
