import { createCachingReader } from './cachingReader';

async function createPrimedReader() {
  const getTimeMs = jest.fn(() => 0);
  const readSource = jest.fn().mockResolvedValueOnce('first').mockResolvedValue('second');
  const readValue = createCachingReader({ getTimeMs }, readSource);
  await readValue('a');
  return { getTimeMs, readValue };
}

test.each([
  [500, 'first'],
  [501, 'second'],
  [-1, 'second'],
])('after the clock moved by %i ms, gives the %s result', async (offsetMs, expected) => {
  const { getTimeMs, readValue } = await createPrimedReader();

  getTimeMs.mockReturnValue(offsetMs);

  expect(await readValue('a')).toBe(expected);
});

test('reads again for other arguments', async () => {
  const { readValue } = await createPrimedReader();

  expect(await readValue('a', 'b')).toBe('second');
});
