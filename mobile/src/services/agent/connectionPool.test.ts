import { waitForDelay } from '@armrest/shared';
import { HttpConnection } from '../network/httpConnection';
import { FakeByteSocket } from '../network/testing/fakeByteSocket';
import type { AgentError } from './agentError';
import { ConnectionPool, MAX_CONNECTION_COUNT, MAX_IDLE_MS } from './connectionPool';

const CONNECT_DELAY_MS = 100;
const TIMEOUT_MS = 5000;
const EMPTY_RESPONSE = 'HTTP/1.1 204 No Content\r\n\r\n';

let sockets: FakeByteSocket[];
let pool: ConnectionPool;

/** Resolves to the status code, or to the error code of a failed request. */
function sendRequest(path = '/', timeoutMs = TIMEOUT_MS) {
  return pool.sendRequest({ method: 'POST', path, timeoutMs }).then(
    ({ statusCode }) => statusCode,
    ({ errorCode }: AgentError) => errorCode,
  );
}

async function openBusyConnections(requestCount: number) {
  const results = Array.from({ length: requestCount }, () => sendRequest());
  await jest.advanceTimersByTimeAsync(CONNECT_DELAY_MS);
  return results;
}

async function openIdleConnections(connectionCount: number) {
  const results = await openBusyConnections(connectionCount);
  sockets.forEach((socket) => socket.emitData(EMPTY_RESPONSE));
  await Promise.all(results);
}

const listWriteCounts = () => sockets.map(({ writes }) => writes.length);
const listOpenSockets = () => sockets.filter(({ isClosed }) => !isClosed);

beforeEach(() => {
  jest.useFakeTimers();
  sockets = [];
  pool = new ConnectionPool(async () => {
    const socket = new FakeByteSocket();
    sockets.push(socket);
    await waitForDelay(CONNECT_DELAY_MS);
    return new HttpConnection(socket, '127.0.0.1');
  });
});
afterEach(() => jest.useRealTimers());

test('reuses an idle connection', async () => {
  await openIdleConnections(1);

  await openBusyConnections(1);

  expect(listWriteCounts()).toEqual([2]);
});

test('opens another connection while a request is slow', async () => {
  await openBusyConnections(1);

  await openBusyConnections(1);

  expect(listWriteCounts()).toEqual([1, 1]);
});

test('bounds the number of connections', async () => {
  await openBusyConnections(MAX_CONNECTION_COUNT * 3);

  expect(sockets).toHaveLength(MAX_CONNECTION_COUNT);
});

test('sends a queued request on a released connection before a new one has opened', async () => {
  const [firstResult] = await openBusyConnections(1);
  void sendRequest();

  sockets[0]?.emitData(EMPTY_RESPONSE);
  await firstResult;

  expect(listWriteCounts()).toEqual([2, 0]);
});

test('never sends a request that timed out in the queue', async () => {
  const [firstResult] = await openBusyConnections(MAX_CONNECTION_COUNT);
  const queuedResult = sendRequest('/power-off', 500);

  await jest.advanceTimersByTimeAsync(500);
  sockets[0]?.emitData(EMPTY_RESPONSE);
  await firstResult;

  expect(await queuedResult).toBe('unreachable');
  expect(sockets[0]?.writtenText).not.toContain('/power-off');
});

test('replaces a connection that expired while timers were frozen', async () => {
  await openIdleConnections(1);

  jest.setSystemTime(Date.now() + MAX_IDLE_MS + 1);
  await openBusyConnections(1);

  expect(listWriteCounts()).toEqual([1, 1]);
  expect(listOpenSockets()).toHaveLength(1);
});

test('replaces an idle connection that the peer closed', async () => {
  await openIdleConnections(1);

  sockets[0]?.emitClose();
  await openBusyConnections(1);

  expect(listWriteCounts()).toEqual([1, 1]);
});

test('closes the idle connections when a request gets no response', async () => {
  await openIdleConnections(3);

  void sendRequest();
  await jest.advanceTimersByTimeAsync(TIMEOUT_MS);

  expect(listOpenSockets()).toEqual([]);
});

test('does not resend a request whose connection closed', async () => {
  const [result] = await openBusyConnections(1);

  sockets[0]?.emitClose();
  await jest.runAllTimersAsync();

  expect(await result).toBe('no_response');
  expect(listWriteCounts()).toEqual([1]);
});

test('does not reconnect when the peer closes a new connection at once', async () => {
  const result = sendRequest();

  sockets[0]?.emitClose();
  await jest.runAllTimersAsync();

  expect(await result).toBe('unreachable');
  expect(sockets).toHaveLength(1);
});

describe('closeConnections', () => {
  test('leaves no socket and no timer of running or queued requests', async () => {
    const results = await openBusyConnections(MAX_CONNECTION_COUNT + 1);

    pool.closeConnections();

    expect(new Set(await Promise.all(results))).toEqual(new Set(['cancelled']));
    expect(listOpenSockets()).toEqual([]);
    expect(jest.getTimerCount()).toBe(0);
  });

  test('closes a connection that was still opening, and opens a new one for the next request', async () => {
    void sendRequest();

    pool.closeConnections();
    await openBusyConnections(1);

    expect(listWriteCounts()).toEqual([0, 1]);
    expect(listOpenSockets()).toHaveLength(1);
  });
});
