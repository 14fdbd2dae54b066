import { raceWithTimeout } from './timeout';

jest.useFakeTimers();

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
