import { waitForDelay } from '@armrest/shared';
import { createGuardedReader } from './guardedReader';

const BLOCKED_READ_MS = 60_000;

async function createTimedOutReader() {
  const readSource = jest
    .fn((path: string) => Promise.resolve(path))
    .mockImplementationOnce(() => waitForDelay(BLOCKED_READ_MS).then(() => 'late'));
  const readGuarded = createGuardedReader(readSource);
  const firstResult = readGuarded('/nas');
  await jest.advanceTimersByTimeAsync(500);
  return { readSource, readGuarded, firstResult };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('resolves to null when the read fails', async () => {
  const readGuarded = createGuardedReader(() => Promise.reject(new Error('EIO')));

  expect(await readGuarded()).toBeNull();
});

test('resolves to null at the timeout', async () => {
  const { firstResult } = await createTimedOutReader();

  expect(await firstResult).toBeNull();
});

test('neither waits nor reads again while the read stays blocked', async () => {
  const { readSource, readGuarded } = await createTimedOutReader();

  expect(await readGuarded('/nas')).toBeNull();
  expect(readSource).toHaveBeenCalledTimes(1);
});

test('still reads with other arguments', async () => {
  const { readGuarded } = await createTimedOutReader();

  expect(await readGuarded('/home')).toBe('/home');
});

test('takes a fresh reading after the blocked read returns', async () => {
  const { readGuarded } = await createTimedOutReader();

  await jest.advanceTimersByTimeAsync(BLOCKED_READ_MS);

  expect(await readGuarded('/nas')).toBe('/nas');
});
