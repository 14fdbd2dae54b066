import { waitForDelay } from '@armrest/shared';
import { computeFingerprint } from '../network/fingerprint';
import { FakeByteSocket } from '../network/testing/fakeByteSocket';
import { createAgentClient } from './agentClient';
import type { AgentRequest } from './agentClient.types';
import { fetchTelemetry } from './api/telemetry.api';

const PUBLIC_KEY = { modulusHex: 'c1'.repeat(256), exponentHex: '10001' };
const ENDPOINT = {
  serviceName: 'bazzite-0a1b2c',
  lastIp: '127.0.1.10',
  port: 8747,
  certFingerprint: computeFingerprint(PUBLIC_KEY),
};
const REQUEST: AgentRequest = { method: 'GET', path: '/v1/info' };

function createClient(token: string | null = 'test-token') {
  const socket = new FakeByteSocket();
  const connectTls = jest.fn().mockResolvedValue({ socket, peerPublicKey: PUBLIC_KEY });
  const resolveService = jest.fn().mockResolvedValue(null);
  const callbacks = { onConnected: jest.fn(), onUnauthorized: jest.fn() };
  const platform = {
    sockets: { connectTls, connectTcp: jest.fn() },
    mdns: { resolveService, browseServices: jest.fn(), checkLocalNetworkAccess: jest.fn() },
  };
  const client = createAgentClient({ platform, getEndpoint: () => ENDPOINT, token, ...callbacks });

  async function emitResponse(statusCode: number, body: string) {
    await jest.advanceTimersByTimeAsync(0);
    socket.emitData(`HTTP/1.1 ${statusCode} \r\nContent-Length: ${body.length}\r\n\r\n${body}`);
  }
  return { client, socket, connectTls, resolveService, emitResponse, ...callbacks };
}

function resolveAfterTimeout(_serviceType: string, _serviceName: string, timeoutMs: number) {
  return waitForDelay(timeoutMs).then(() => null);
}

function formatErrorBody(errorCode: string) {
  return JSON.stringify({ errorCode, message: 'Refused' });
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('polls lastIp after 1.5 s when mDNS does not respond', async () => {
  const { client, socket, resolveService, onConnected } = createClient();
  resolveService.mockImplementation(resolveAfterTimeout);

  void fetchTelemetry(client, []);
  await jest.advanceTimersByTimeAsync(1500);

  expect(socket.writtenText).toContain('GET /v1/telemetry HTTP/1.1');
  expect(onConnected).toHaveBeenCalledWith({ ip: '127.0.1.10', port: 8747, source: 'fallback' });
});

test('completes a slow fallback for the next poll after the first one has timed out', async () => {
  const { client, socket, connectTls, resolveService } = createClient();
  resolveService.mockReturnValue(waitForDelay(1400).then(() => ({ ip: '127.0.1.99', port: 8747 })));
  connectTls.mockImplementationOnce(async ({ timeoutMs }) => {
    await waitForDelay(timeoutMs);
    throw new Error('Connection timed out');
  });

  void fetchTelemetry(client, []).catch(() => fetchTelemetry(client, []));
  await jest.advanceTimersByTimeAsync(4000);

  expect(socket.writes).toHaveLength(1);
  expect(resolveService).toHaveBeenCalledTimes(1);
});

test('tries an address once when mDNS resolves to lastIp', async () => {
  const { client, connectTls, resolveService } = createClient();
  resolveService.mockResolvedValue({ ip: ENDPOINT.lastIp, port: ENDPOINT.port });
  connectTls.mockRejectedValue(new Error('Connection refused'));

  await expect(client.sendRequest(REQUEST)).rejects.toMatchObject({ errorCode: 'unreachable' });
  expect(connectTls).toHaveBeenCalledTimes(1);
});

test('does not connect when closeConnections is called during the mDNS lookup', async () => {
  const { client, connectTls, resolveService } = createClient();
  resolveService.mockImplementation(resolveAfterTimeout);
  const response = client.sendRequest(REQUEST);

  client.closeConnections();
  await expect(response).rejects.toMatchObject({ errorCode: 'cancelled' });
  await jest.runAllTimersAsync();

  expect(connectTls).not.toHaveBeenCalled();
});

/** Connects once with `mdnsService` as the lookup's result. Each later lookup times out. */
async function connectOnce(mdnsService: object | null) {
  const fixture = createClient();
  const { client, connectTls, resolveService, onConnected } = fixture;
  connectTls.mockImplementation(() =>
    Promise.resolve({ socket: new FakeByteSocket(), peerPublicKey: PUBLIC_KEY }),
  );

  /** Returns the address source of a connection that opens with no delay, or undefined. */
  async function openConnection(): Promise<string | undefined> {
    onConnected.mockClear();
    client.openWebSocket('/v1/input').catch(() => undefined);
    await jest.advanceTimersByTimeAsync(0);
    return onConnected.mock.lastCall?.[0].source;
  }

  resolveService.mockResolvedValue(mdnsService);
  await openConnection();
  resolveService.mockImplementation(resolveAfterTimeout);
  return { ...fixture, openConnection };
}

describe('after mDNS has worked', () => {
  const connectByMdns = () => connectOnce({ ip: ENDPOINT.lastIp, port: ENDPOINT.port });

  test('connects without waiting for a new lookup', async () => {
    const { openConnection } = await connectByMdns();

    expect(await openConnection()).toBe('mdns');
  });

  test('reports the fallback once a lookup has failed', async () => {
    const { openConnection } = await connectByMdns();

    await openConnection();
    await jest.advanceTimersByTimeAsync(1500);

    expect(await openConnection()).toBe('fallback');
  });

  test('waits for a new lookup after two minutes without a response', async () => {
    const { openConnection } = await connectByMdns();

    jest.setSystemTime(Date.now() + 120_001);

    expect(await openConnection()).toBeUndefined();
  });

  test('follows the lookup to a new address when the cached one fails', async () => {
    const { connectTls, resolveService, onConnected, openConnection } = await connectByMdns();
    connectTls.mockRejectedValueOnce(new Error('Connection refused'));
    resolveService.mockResolvedValue({ ip: '127.0.1.99', port: 8747 });

    await openConnection();

    expect(onConnected).toHaveBeenCalledWith({ ip: '127.0.1.99', port: 8747, source: 'mdns' });
  });
});

test('a response keeps the address recent', async () => {
  const { client, connectTls, resolveService, emitResponse } = createClient();
  const response = client.sendRequest(REQUEST);
  await jest.advanceTimersByTimeAsync(0);
  resolveService.mockImplementation(resolveAfterTimeout);
  jest.setSystemTime(Date.now() + 120_001);
  await emitResponse(200, '{}');
  await response;

  void client.openWebSocket('/v1/input');
  await jest.advanceTimersByTimeAsync(0);

  expect(connectTls).toHaveBeenCalledTimes(2);
});

describe('after the fallback has worked', () => {
  const connectByFallback = () => connectOnce(null);

  test('connects without waiting for mDNS', async () => {
    const { openConnection } = await connectByFallback();

    expect(await openConnection()).toBe('fallback');
  });

  test.each([
    ['closeConnections', 'does not wait', 'fallback'],
    ['resetConnections', 'waits', undefined],
  ] as const)('after %s a connection %s for mDNS', async (methodName, _title, expectedSource) => {
    const { client, openConnection } = await connectByFallback();

    client[methodName]();

    expect(await openConnection()).toBe(expectedSource);
  });

  test('waits for mDNS again when lastIp has failed', async () => {
    const { connectTls, openConnection } = await connectByFallback();

    connectTls.mockRejectedValueOnce(new Error('Connection refused'));
    await openConnection();

    expect(await openConnection()).toBeUndefined();
  });

  test.each([
    ['mdns', 'lastIp', ENDPOINT.lastIp],
    ['fallback', 'another address', '127.0.1.99'],
  ])('uses the source %s once mDNS reports %s', async (expectedSource, _title, ip) => {
    const { resolveService, openConnection } = await connectByFallback();

    resolveService.mockResolvedValue({ ip, port: ENDPOINT.port });
    await openConnection();

    expect(await openConnection()).toBe(expectedSource);
  });
});

test('fails without a network call when the token is null', async () => {
  const { client, resolveService } = createClient(null);

  await expect(client.sendRequest(REQUEST)).rejects.toMatchObject({ errorCode: 'unauthorized' });
  expect(resolveService).not.toHaveBeenCalled();
});

test('percent-encodes each unit of a poll', async () => {
  const { client, socket } = createClient();

  void fetchTelemetry(client, ['system/a@1.service', 'user/b\\x2d&c.service']);
  await jest.advanceTimersByTimeAsync(0);

  expect(socket.writtenText).toContain(
    '?unit=system%2Fa%401.service&unit=user%2Fb%5Cx2d%26c.service ',
  );
});

test.each([
  [401, formatErrorBody('unauthorized'), 'unauthorized', 1],
  [401, '<h1>Sign in</h1>', 'invalid_response', 0],
  [401, '', 'invalid_response', 0],
  [403, formatErrorBody('unauthorized'), 'invalid_response', 0],
  [403, formatErrorBody('not_allowed'), 'not_allowed', 0],
  [418, formatErrorBody('code_of_a_newer_agent'), 'internal_error', 0],
])(
  'maps status %i with body %j to %s and calls onUnauthorized %i times',
  async (statusCode, body, errorCode, callCount) => {
    const { client, emitResponse, onUnauthorized } = createClient();

    const response = client.sendRequest(REQUEST);
    await emitResponse(statusCode, body);

    await expect(response).rejects.toMatchObject({ name: 'AgentError', errorCode });
    expect(onUnauthorized).toHaveBeenCalledTimes(callCount);
  },
);

test.each([
  [401, 'unauthorized', 1],
  [429, 'rate_limited', 0],
  [200, 'invalid_response', 0],
])(
  'maps an upgrade refused with status %i to %s and calls onUnauthorized %i times',
  async (statusCode, errorCode, callCount) => {
    const { client, emitResponse, onUnauthorized } = createClient();

    const opening = client.openWebSocket('/v1/input');
    await emitResponse(statusCode, '');

    await expect(opening).rejects.toMatchObject({ name: 'AgentError', errorCode });
    expect(onUnauthorized).toHaveBeenCalledTimes(callCount);
  },
);
