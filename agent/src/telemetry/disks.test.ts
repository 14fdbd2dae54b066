import { symlinkSync } from 'node:fs';
import fsPromises from 'node:fs/promises';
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
      '/var/mnt/games/SteamApps/file': '',
      '/mnt/unmounted/file': '',
      [`${HUNG_MOUNT}/steamapps/file`]: '',
      [`${SD_CARD}/steamapps/file`]: '',
    },
    { readFilesystemUsage },
  );
  symlinkSync('var/home', resolveHostPath(host, '/home'));
  return { readDisks: createDiskReader(host), readFilesystemUsage };
}

afterEach(() => jest.restoreAllMocks());

test('reports the filesystem behind a symbolic link to home', async () => {
  expect((await createFixture().readDisks([])).disks).toEqual([
    { mount: '/var/home', role: 'home', usedGb: 300, totalGb: 500 },
  ]);
});

test('distinguishes an SD card from another library disk', async () => {
  expect((await createFixture().readDisks([SD_CARD, '/var/mnt/games'])).disks).toMatchObject([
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
  expect(await createFixture().readDisks([libraryDirectory])).toMatchObject({
    disks: [{ role: 'home' }],
    unresponsiveDisks: [],
  });
});

test('reports a hung mount as unresponsive, beside the other disks', async () => {
  expect(await createFixture().readDisks([HUNG_MOUNT, SD_CARD])).toMatchObject({
    disks: [{ role: 'home' }, { role: 'sd-card' }],
    unresponsiveDisks: [{ role: 'library', mount: HUNG_MOUNT }],
  });
});

describe("when a library's directory gives an I/O error", () => {
  function failDirectoryReads() {
    jest.spyOn(fsPromises, 'readdir').mockRejectedValue({ code: 'EIO' });
  }

  test('keeps the role that its disk had', async () => {
    const { readDisks } = createFixture();
    await readDisks([SD_CARD]);
    failDirectoryReads();

    const { unresponsiveDisks } = await readDisks([SD_CARD]);

    expect(unresponsiveDisks).toEqual([{ role: 'sd-card', mount: SD_CARD }]);
  });

  test('reports the directory if its mount was never resolved', async () => {
    failDirectoryReads();

    const { unresponsiveDisks } = await createFixture().readDisks(['/var/library']);

    expect(unresponsiveDisks).toEqual([{ role: 'library', mount: '/var/library' }]);
  });
});

test('leaves only one call blocked on a hung mount', async () => {
  const { readDisks, readFilesystemUsage } = createFixture();

  await readDisks([HUNG_MOUNT]);
  await readDisks([HUNG_MOUNT]);

  expect(readFilesystemUsage.mock.calls.flat()).toEqual(['/var/home', HUNG_MOUNT, '/var/home']);
});
