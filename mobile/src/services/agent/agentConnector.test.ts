import { waitForDelay } from '@armrest/shared';
import { FakeByteSocket } from '../network/testing/fakeByteSocket';
import { fetchTelemetry } from './api/telemetry.api';
import { createTestClient, ENDPOINT, PUBLIC_KEY, REQUEST } from './testing/createTestClient';

function resolveAfterTimeout(_serviceType: string, _serviceName: string, timeoutMs: number) {
  return waitForDelay(timeoutMs).then(() => null);
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('polls lastIp after 1.5 s when mDNS does not respond', async () => {
  const { client, socket, resolveService, onConnected } = createTestClient();
  resolveService.mockImplementation(resolveAfterTimeout);

  void fetchTelemetry(client, []);
  await jest.advanceTimersByTimeAsync(1500);

  expect(socket.writtenText).toContain('GET /v1/telemetry HTTP/1.1');
  expect(onConnected).toHaveBeenCalledWith({ ip: '127.0.1.10', port: 8747, source: 'fallback' });
});

test('completes a slow fallback for the next poll after the first one has timed out', async () => {
  const { client, socket, connectTls, resolveService } = createTestClient();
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
  const { client, connectTls, resolveService } = createTestClient();
  resolveService.mockResolvedValue({ ip: ENDPOINT.lastIp, port: ENDPOINT.port });
  connectTls.mockRejectedValue(new Error('Connection refused'));

  await expect(client.sendRequest(REQUEST)).rejects.toMatchObject({ errorCode: 'unreachable' });
  expect(connectTls).toHaveBeenCalledTimes(1);
});

test('does not connect when closeConnections is called during the mDNS lookup', async () => {
  const { client, connectTls, resolveService } = createTestClient();
  resolveService.mockImplementation(resolveAfterTimeout);
  const response = client.sendRequest(REQUEST);

  client.closeConnections();
  await expect(response).rejects.toMatchObject({ errorCode: 'cancelled' });
  await jest.runAllTimersAsync();

  expect(connectTls).not.toHaveBeenCalled();
});

/** Connects once with `mdnsService` as the lookup's result. Each later lookup times out. */
async function connectOnce(mdnsService: object | null) {
  const fixture = createTestClient();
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
  const { client, connectTls, resolveService, emitResponse } = createTestClient();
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
