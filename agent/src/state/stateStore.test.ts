import fs from 'node:fs';
import { createTestHost, writeHostFiles } from '../testing/createTestHost';
import { failFileWrites } from '../testing/failFileWrites';
import { loadStateStore, readSavedState } from './stateStore';

afterEach(() => jest.useRealTimers().restoreAllMocks());

test('loads the state when a stale temporary file cannot be removed', async () => {
  const host = createTestHost();
  const { state } = await loadStateStore(host);
  writeHostFiles(host, { [`/home/deck/.config/armrest/state.json.${process.pid}.tmp`]: '' });
  jest.spyOn(fs, 'rmSync').mockImplementation(() => {
    throw new Error('EROFS: read-only file system');
  });

  expect((await loadStateStore(host)).state).toEqual(state);
  expect(host.writeLogLine).toHaveBeenCalledWith(expect.stringContaining('EROFS'));
});

describe('after a change on a full disk', () => {
  const CHANGES = { pinFailures: { count: 1, lastFailedAtMs: 0 } };

  async function createUnsavedStore() {
    const host = createTestHost();
    const store = await loadStateStore(host);
    jest.useFakeTimers();
    const writeSpy = failFileWrites();
    store.applyChanges(CHANGES);
    return { host, store, writeSpy };
  }

  test('saves it within 5 s of space becoming free, and stops retrying', async () => {
    const { host, writeSpy } = await createUnsavedStore();

    writeSpy.mockRestore();
    jest.advanceTimersByTime(5000);

    expect(readSavedState(host)).toMatchObject(CHANGES);
    expect(jest.getTimerCount()).toBe(0);
  });

  test('saves it when the agent stops before the next retry', async () => {
    const { host, store, writeSpy } = await createUnsavedStore();

    writeSpy.mockRestore();
    store.closeStore();

    expect(readSavedState(host)).toMatchObject(CHANGES);
  });

  test('logs only the first failed write', async () => {
    const { host } = await createUnsavedStore();

    jest.advanceTimersByTime(60_000);

    expect(host.writeLogLine).toHaveBeenCalledTimes(1);
  });
});
