import { utf8ToBytes } from '@noble/hashes/utils.js';
import type { HttpRequest } from './http.types';
import { HttpConnection } from './httpConnection';
import { FakeByteSocket } from './testing/fakeByteSocket';

const REQUEST: HttpRequest = { method: 'GET', path: '/v1/info', timeoutMs: 1000 };
const OK_RESPONSE = 'HTTP/1.1 200 OK\r\nContent-Length: 2\r\n\r\nok';

function createConnection() {
  const socket = new FakeByteSocket();
  return { socket, connection: new HttpConnection(socket, '127.0.0.1:8747') };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('writes a request once, with its length in bytes', () => {
  const { socket, connection } = createConnection();

  void connection.sendRequest({ ...REQUEST, method: 'POST', body: utf8ToBytes('é') });

  expect(socket.writes).toEqual([
    utf8ToBytes('POST /v1/info HTTP/1.1\r\nHost: 127.0.0.1:8747\r\nContent-Length: 2\r\n\r\né'),
  ]);
});

test.each<[string, Partial<HttpRequest>]>([
  ['a line break in the path', { path: '/a\r\nX-Extra: 1' }],
  ['a space in the path', { path: '/a b' }],
  ['a path without a leading slash', { path: 'v1/info' }],
  ['a line break in a header value', { headers: { 'If-None-Match': 'a\r\nX-Extra: 1' } }],
  ['a trailing line feed in a header value', { headers: { 'If-None-Match': 'a\n' } }],
  ['a colon in a header name', { headers: { 'X-Extra: 1': 'a' } }],
])('sends nothing for %s', async (_title, fields) => {
  const { socket, connection } = createConnection();

  const response = connection.sendRequest({ ...REQUEST, ...fields });

  await expect(response).rejects.toMatchObject({ errorCode: 'invalid_request' });
  expect(socket.writes).toEqual([]);
});

test('refuses a second request while one is in flight', async () => {
  const { connection } = createConnection();
  void connection.sendRequest(REQUEST);

  await expect(connection.sendRequest(REQUEST)).rejects.toThrow('Connection is busy');
});

test('does not resolve a request with the late response to one that timed out', async () => {
  const { socket, connection } = createConnection();
  const firstResponse = connection.sendRequest(REQUEST);
  jest.advanceTimersByTime(REQUEST.timeoutMs);
  await expect(firstResponse).rejects.toThrow('timeoutMs=1000');

  const secondResponse = connection.sendRequest(REQUEST);
  socket.emitData(OK_RESPONSE);

  await expect(secondResponse).rejects.toThrow('Connection is closed');
});

test('closes when bytes arrive without a request', () => {
  const { socket, connection } = createConnection();

  socket.emitData('HTTP/1.1 408 Request Timeout\r\n\r\n');

  expect(connection.isClosed).toBe(true);
});

test('closes after a response with Connection: close', async () => {
  const { socket, connection } = createConnection();
  const response = connection.sendRequest(REQUEST);

  socket.emitData('HTTP/1.1 204 No Content\r\nConnection: close\r\n\r\n');
  await response;

  expect(socket.isClosed).toBe(true);
});

test('reads a body that the close of the connection delimits', async () => {
  const { socket, connection } = createConnection();
  const response = connection.sendRequest(REQUEST);

  socket.emitData('HTTP/1.0 200 OK\r\n\r\n<root/>');
  socket.emitClose();

  await expect(response).resolves.toMatchObject({ body: utf8ToBytes('<root/>') });
});

test.each([
  ['a close inside a sized body', OK_RESPONSE.slice(0, -1), undefined],
  ['a reset inside an unsized body', 'HTTP/1.0 200 OK\r\n\r\n<ro', new Error('reset')],
])('rejects after %s', async (_title, text, closeError) => {
  const { socket, connection } = createConnection();
  const response = connection.sendRequest(REQUEST);

  socket.emitData(text);
  socket.emitClose(closeError);

  await expect(response).rejects.toMatchObject({ errorCode: 'no_response' });
});
