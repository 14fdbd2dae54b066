import { createRevalidatingReader } from './revalidatingReader';

async function createPrimedReader() {
  const readSource = jest.fn().mockResolvedValueOnce('first').mockResolvedValue('second');
  const readValue = createRevalidatingReader({ getTimeMs: () => Date.now() }, readSource);
  await readValue('a');
  return { readSource, readValue };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test.each([1000, 10_000])(
  'reports a change at the second poll, %i ms apart',
  async (intervalMs) => {
    const { readValue } = await createPrimedReader();

    await jest.advanceTimersByTimeAsync(intervalMs);
    expect(await readValue('a')).toBe('first');

    await jest.advanceTimersByTimeAsync(intervalMs);
    expect(await readValue('a')).toBe('second');
  },
);

test.each([12_001, -1])(
  'waits for a new result after the clock moved by %i ms',
  async (offsetMs) => {
    const { readValue } = await createPrimedReader();

    jest.setSystemTime(Date.now() + offsetMs);

    expect(await readValue('a')).toBe('second');
  },
);

test('waits for the result of other arguments', async () => {
  const { readValue } = await createPrimedReader();

  expect(await readValue('a', 'b')).toBe('second');
});

test('refreshes once for two phones, and not again after their last poll', async () => {
  const { readSource, readValue } = await createPrimedReader();
  await jest.advanceTimersByTimeAsync(2000);

  await Promise.all([readValue('a'), readValue('a')]);
  await jest.runAllTimersAsync();

  expect(readSource).toHaveBeenCalledTimes(2);
});
