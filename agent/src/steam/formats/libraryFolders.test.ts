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
