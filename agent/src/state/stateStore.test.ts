import fs from 'node:fs';
import { createTestHost, writeHostFiles } from '../testing/createTestHost';
import { loadStateStore } from './stateStore';

afterEach(() => jest.restoreAllMocks());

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
