import { displayStatusSchema } from '@armrest/shared';
import type { LinuxHost } from '../host/linuxHost.types';
import { createRouteClient } from '../testing/createRouteClient';
import { createTestHost } from '../testing/createTestHost';
import { createDisplayRoutes } from './display.routes';

async function requestDisplayStatus(host: LinuxHost) {
  const { body } = await createRouteClient(createDisplayRoutes, host).get('/display');
  return displayStatusSchema.parse(body);
}

test('gives null for every part that cannot be read', async () => {
  const host = createTestHost({}, { runProgram: () => Promise.reject(new Error('ENOENT')) });

  expect(await requestDisplayStatus(host)).toEqual({
    connectors: null,
    displayManager: null,
    gameModeSession: null,
    session: 'unknown',
    steam: { state: 'stopped', unit: null },
    homeFreeGb: null,
  });
});

test.each([412, 0])('reports %d GB free on home', async (homeFreeGb) => {
  const host = createTestHost(
    { '/proc/self/mountinfo': '9 1 8:1 / / rw - ext4 /dev/sda1 rw\n', '/home/deck/file': '' },
    { readFilesystemUsage: async () => ({ usedBytes: 588e9, availableBytes: homeFreeGb * 1e9 }) },
  );

  expect(await requestDisplayStatus(host)).toMatchObject({ homeFreeGb });
});
