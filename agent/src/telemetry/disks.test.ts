import { symlinkSync } from 'node:fs';
import { resolveHostPath } from '../host/hostFiles';
import { createTestHost } from '../testing/createTestHost';
import { createDiskReader } from './disks';

const SD_CARD = '/run/media/deck/SD Card';
const HUNG_MOUNT = '/var/mnt/nas';
const MOUNT_INFO = `20 1 0:30 / / ro - overlay composefs ro
21 20 0:31 /var /var rw - btrfs /dev/nvme0n1p3 rw
22 21 0:31 /home /var/home rw - btrfs /dev/nvme0n1p3 rw
23 20 179:1 / /run/media/deck/SD\\040Card rw - ext4 /dev/mmcblk0p1 rw
24 21 0:50 / /var/mnt/nas rw - nfs4 nas:/games rw
25 21 8:1 / /var/mnt/games rw - ext4 /dev/sda1 rw
`;

function createFixture() {
  const readFilesystemUsage = jest.fn((mountPoint: string) =>
    mountPoint === HUNG_MOUNT
      ? new Promise<never>(() => undefined)
      : Promise.resolve({ usedBytes: 300e9, availableBytes: 200e9 }),
  );
  const host = createTestHost(
    {
      '/proc/self/mountinfo': MOUNT_INFO,
      '/var/home/deck/Steam/steamapps/file': '',
      '/var/library/steamapps/file': '',
      '/var/mnt/games/steamapps/file': '',
      '/mnt/unmounted/file': '',
      [`${HUNG_MOUNT}/steamapps/file`]: '',
      [`${SD_CARD}/steamapps/file`]: '',
    },
    { readFilesystemUsage },
  );
  symlinkSync('var/home', resolveHostPath(host, '/home'));
  return { readDisks: createDiskReader(host), readFilesystemUsage };
}

test('reports the filesystem behind a symbolic link to home', async () => {
  expect(await createFixture().readDisks([])).toEqual([
    { mount: '/var/home', role: 'home', usedGb: 300, totalGb: 500 },
  ]);
});

test('distinguishes an SD card from another library disk', async () => {
  expect(await createFixture().readDisks([SD_CARD, '/var/mnt/games'])).toMatchObject([
    { role: 'home' },
    { role: 'sd-card', mount: SD_CARD },
    { role: 'library', mount: '/var/mnt/games' },
  ]);
});

test.each([
  ['in home', '/home/deck/Steam'],
  ["on another subvolume of home's filesystem", '/var/library'],
  ['whose disk is unmounted', '/mnt/unmounted'],
])('adds no disk for a library %s', async (_, libraryDirectory) => {
  expect(await createFixture().readDisks([libraryDirectory])).toMatchObject([{ role: 'home' }]);
});

test('reports the other disks while a mount hangs', async () => {
  const disks = await createFixture().readDisks([HUNG_MOUNT, SD_CARD]);

  expect(disks).toMatchObject([{ role: 'home' }, { role: 'sd-card' }]);
});

test('leaves only one call blocked on a hung mount', async () => {
  const { readDisks, readFilesystemUsage } = createFixture();

  await readDisks([HUNG_MOUNT]);
  await readDisks([HUNG_MOUNT]);

  expect(readFilesystemUsage.mock.calls.flat()).toEqual(['/var/home', HUNG_MOUNT, '/var/home']);
});
