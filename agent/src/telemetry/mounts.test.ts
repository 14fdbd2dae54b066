import fc from 'fast-check';
import { findMount, parseMountInfo } from './mounts';

const MOUNT_INFO = `20 1 0:30 / / ro - overlay composefs ro
21 20 0:40 / /mnt/games rw shared:4 master:1 - autofs systemd-1 rw
22 21 8:1 / /mnt/games rw shared:5 - ext4 /dev/sda1 rw
`;

function encodeOctalEscape(character: string): string {
  return `\\${character.charCodeAt(0).toString(8).padStart(3, '0')}`;
}

test('decodes any mount point that the kernel escapes', () => {
  const labels = fc.string({
    unit: fc.constantFrom(' ', '\t', '\n', '\\', '-', '040', '遊', '\u3000'),
  });

  fc.assert(
    fc.property(labels, (label) => {
      const escapedLabel = label.replace(/[ \t\n\\]/g, encodeOctalEscape);

      expect(parseMountInfo(`9 1 8:1 / /media/${escapedLabel} rw - ext4 /dev/sda1 rw\n`)).toEqual([
        { deviceId: '8:1', mountPoint: `/media/${label}`, source: '/dev/sda1' },
      ]);
    }),
    { seed: 1 },
  );
});

test.each([
  ['/mnt/games', '/dev/sda1'],
  ['/mnt/games/steamapps', '/dev/sda1'],
  ['/mnt/games2', 'composefs'],
])('finds %s on %s', (path, expectedSource) => {
  expect(findMount(parseMountInfo(MOUNT_INFO), path)?.source).toBe(expectedSource);
});
