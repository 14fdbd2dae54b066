import { createCallDeduplicator, pollUntil, raceWithTimeout } from './async';

jest.useFakeTimers();

describe('raceWithTimeout', () => {
  test('rejects with the operation name and the timeout when the promise stays pending', async () => {
    const result = raceWithTimeout(new Promise(() => {}), 500, 'Handshake');

    jest.advanceTimersByTime(500);

    await expect(result).rejects.toThrow('Handshake timed out: timeoutMs=500');
  });

  test('resolves with the value of a promise that settles in time', async () => {
    await expect(raceWithTimeout(Promise.resolve(7), 500, 'Handshake')).resolves.toBe(7);
  });

  test('clears its timer when the promise settles', async () => {
    await raceWithTimeout(Promise.resolve(), 500, 'Handshake');

    expect(jest.getTimerCount()).toBe(0);
  });
});

describe('pollUntil', () => {
  test('resolves to the first truthy result', async () => {
    const readResult = jest.fn().mockReturnValueOnce(null).mockReturnValue('ready');

    const result = pollUntil(readResult, { timeoutMs: 500, intervalMs: 100 });
    await jest.advanceTimersByTimeAsync(100);

    await expect(result).resolves.toBe('ready');
  });

  test('resolves to the last result after the timeout', async () => {
    const result = pollUntil(() => null, { timeoutMs: 500, intervalMs: 100 });

    await jest.advanceTimersByTimeAsync(500);

    await expect(result).resolves.toBeNull();
  });

  test('rejects when the signal has aborted', async () => {
    const result = pollUntil(() => true, { timeoutMs: 500, signal: AbortSignal.abort() });

    await expect(result).rejects.toThrow('Polling was aborted: timeoutMs=500');
  });
});

describe('createCallDeduplicator', () => {
  test.each([
    { secondKey: 'a', expectedResults: [1, 1] },
    { secondKey: 'b', expectedResults: [1, 2] },
  ])(
    'concurrent calls with the keys a and $secondKey resolve to $expectedResults',
    async ({ secondKey, expectedResults }) => {
      const startOrJoinCall = createCallDeduplicator();

      const results = await Promise.all([
        startOrJoinCall('a', async () => 1),
        startOrJoinCall(secondKey, async () => 2),
      ]);

      expect(results).toEqual(expectedResults);
    },
  );

  test('starts a new call after the pending call has rejected', async () => {
    const startOrJoinCall = createCallDeduplicator();
    await startOrJoinCall('a', () => Promise.reject(new Error('Test error'))).catch(
      () => undefined,
    );

    await expect(startOrJoinCall('a', async () => 2)).resolves.toBe(2);
  });
});
