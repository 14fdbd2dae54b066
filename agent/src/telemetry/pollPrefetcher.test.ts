import { PollPrefetcher } from './pollPrefetcher';

const UNITS = ['system/sddm.service'];

/** Polls twice, `intervalMs` apart. Each result is the time at which it was read. */
async function startPolling(intervalMs = 2000) {
  const readSource = jest.fn(() => Promise.resolve(Date.now()));
  const prefetcher = new PollPrefetcher({ getTimeMs: () => Date.now() }, readSource);
  await prefetcher.answerPoll(UNITS, 0);
  jest.advanceTimersByTime(intervalMs);
  await prefetcher.answerPoll(UNITS, 0);
  readSource.mockClear();
  const pollResultAgeMs = async (units = UNITS) =>
    Date.now() - (await prefetcher.answerPoll(units, 0));
  return { prefetcher, readSource, pollResultAgeMs };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test.each([1000, 2000, 10_000])('reads 200 ms ahead of polls %i ms apart', async (intervalMs) => {
  const { pollResultAgeMs } = await startPolling(intervalMs);

  jest.advanceTimersByTime(intervalMs);

  expect(await pollResultAgeMs()).toBe(200);
});

test.each([
  ['an early', 1799],
  ['a late', 2301],
])('reads at once for %s poll', async (_timing, delayMs) => {
  const { pollResultAgeMs } = await startPolling();

  jest.advanceTimersByTime(delayMs);

  expect(await pollResultAgeMs()).toBe(0);
});

test('reads at once for other units', async () => {
  const { pollResultAgeMs } = await startPolling();

  jest.advanceTimersByTime(2000);

  expect(await pollResultAgeMs([])).toBe(0);
});

test('reads at once for a refresh that follows a poll', async () => {
  const { pollResultAgeMs } = await startPolling();
  jest.advanceTimersByTime(2000);
  await pollResultAgeMs();

  expect(await pollResultAgeMs()).toBe(0);
});

test('reads only once after the last poll', async () => {
  const { readSource } = await startPolling();

  await jest.runAllTimersAsync();

  expect(readSource).toHaveBeenCalledTimes(1);
});

test.each([799, 10_201, 0])('sets no timer for polls %i ms apart', async (intervalMs) => {
  await startPolling(intervalMs);

  expect(jest.getTimerCount()).toBe(0);
});

test('leaves no timer when cancelled', async () => {
  const { prefetcher } = await startPolling();

  prefetcher.cancelPrefetch();

  expect(jest.getTimerCount()).toBe(0);
});

test('reports a failed read to the poll', async () => {
  const { readSource, pollResultAgeMs } = await startPolling();
  readSource.mockRejectedValueOnce(new Error('Read failed'));

  await jest.advanceTimersByTimeAsync(2000);

  await expect(pollResultAgeMs()).rejects.toThrow('Read failed');
});
