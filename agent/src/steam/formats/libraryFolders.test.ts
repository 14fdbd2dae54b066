import fc from 'fast-check';
import { formatLibraryFolders, formatTextVdf } from '../../testing/steamFiles';
import { parseLibraryFolders } from './libraryFolders';

test.each([
  ['old', formatTextVdf({ LibraryFolders: { ContentStatsID: '-7', 1: '/mnt/My Games/' } })],
  ['new', formatLibraryFolders(['/home/deck/.local/share/Steam', '/mnt/My Games'])],
])('reads the additional libraries in the %s format', (_format, text) => {
  expect(parseLibraryFolders(Buffer.from(text))).toEqual(['/mnt/My Games']);
});

test('skips a path that is not absolute on Linux', () => {
  const text = formatLibraryFolders(['/steam', 'D:\\SteamLibrary', '']);

  expect(parseLibraryFolders(Buffer.from(text))).toEqual([]);
});

describe('any list of libraries', () => {
  const directoryArbitrary = fc
    .string({ unit: 'grapheme' })
    .map((name) => `/mnt/disk${name.replaceAll('/', '')}`);
  const encodeLibraries = (directories: string[]) =>
    Buffer.from(formatLibraryFolders(['/steam', ...directories]).trimEnd());

  test('is read back', () => {
    const property = fc.property(fc.array(directoryArbitrary), (directories) => {
      expect(parseLibraryFolders(encodeLibraries(directories))).toEqual(directories);
    });

    fc.assert(property, { seed: 8747 });
  });

  test('is rejected when it is truncated at any byte', () => {
    const property = fc.property(fc.array(directoryArbitrary), fc.nat(), (directories, offset) => {
      const bytes = encodeLibraries(directories);
      const length = 1 + (offset % (bytes.length - 1));
      expect(() => parseLibraryFolders(bytes.subarray(0, length))).toThrow();
    });

    fc.assert(property, { seed: 8747 });
  });
});
