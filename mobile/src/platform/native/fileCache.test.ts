// jest-expo supplies expo-file-system's own in-memory fake of its native module.
import { File, Paths } from 'expo-file-system';
import { fileCache } from './fileCache';

const COVER_BYTES = Uint8Array.of(0xff, 0xd8, 0xff);

beforeEach(() => fileCache.deleteDirectory('covers'));

afterEach(() => jest.restoreAllMocks());

test('finds a written file under the cache directory', async () => {
  const fileUri = await fileCache.writeFile('covers', '620.jpg', COVER_BYTES);

  expect(fileUri).toBe(`${Paths.cache.uri}covers/620.jpg`);
  expect(await fileCache.findFileUri('covers', '620.jpg')).toBe(fileUri);
});

test('replaces the bytes of an existing file', async () => {
  await fileCache.writeFile('covers', '620.jpg', Uint8Array.of(1, 2, 3, 4));

  const fileUri = await fileCache.writeFile('covers', '620.jpg', COVER_BYTES);

  expect(await new File(fileUri).bytes()).toEqual(COVER_BYTES);
});

test('caches nothing when a write fails partway', async () => {
  jest.spyOn(File.prototype, 'write').mockImplementation(function (this: File) {
    this.create();
    throw new Error('No space left on device');
  });

  await expect(fileCache.writeFile('covers', '620.jpg', COVER_BYTES)).rejects.toThrow('No space');
  expect(await fileCache.findFileUri('covers', '620.jpg')).toBeNull();
});

test('deletes only the named directory', async () => {
  await fileCache.writeFile('covers', '620.jpg', COVER_BYTES);
  const otherFileUri = await fileCache.writeFile('other-covers', '620.jpg', COVER_BYTES);

  await fileCache.deleteDirectory('covers');

  expect(await fileCache.findFileUri('covers', '620.jpg')).toBeNull();
  expect(await fileCache.findFileUri('other-covers', '620.jpg')).toBe(otherFileUri);
});

test('ignores the deletion of a missing directory', async () => {
  await expect(fileCache.deleteDirectory('missing')).resolves.toBeUndefined();
});

test('lists the files that remain after a deletion', async () => {
  const uri = await fileCache.writeFile('covers', '620.jpg', COVER_BYTES);
  await fileCache.writeFile('covers', '730.jpg', COVER_BYTES);

  await fileCache.deleteFile('covers', '730.jpg');

  expect(await fileCache.listFiles('covers')).toEqual([
    { fileName: '620.jpg', uri, sizeBytes: 3, modifiedAtMs: expect.any(Number) },
  ]);
});

test('lists no file in a missing directory', async () => {
  expect(await fileCache.listFiles('missing')).toEqual([]);
});
