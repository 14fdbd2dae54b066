import { Directory, File, Paths } from 'expo-file-system';
import type { FileCache } from '../storage.types';

/** The library's calls are synchronous; this turns what they throw into a rejection. */
function runAsPromise<T>(runOperation: () => T): Promise<T> {
  return new Promise((resolve) => resolve(runOperation()));
}

export const fileCache: FileCache = {
  findFileUri: (directoryName, fileName) =>
    runAsPromise(() => {
      const file = new File(Paths.cache, directoryName, fileName);
      return file.exists ? file.uri : null;
    }),

  writeFile: (directoryName, fileName, bytes) =>
    runAsPromise(() => {
      const directory = new Directory(Paths.cache, directoryName);
      directory.create({ idempotent: true, intermediates: true });
      // `write` is not atomic, and a truncated file under the final name would stay cached.
      const temporaryFile = new File(directory, `${fileName}.tmp`);
      temporaryFile.write(bytes);
      const file = new File(directory, fileName);
      temporaryFile.moveSync(file, { overwrite: true });
      return file.uri;
    }),

  listFiles: (directoryName) =>
    runAsPromise(() => {
      const directory = new Directory(Paths.cache, directoryName);
      const entries = directory.exists ? directory.list() : [];
      return entries
        .filter((entry) => entry instanceof File)
        .map(({ name, uri, size, lastModified }) => ({
          fileName: name,
          uri,
          sizeBytes: size,
          modifiedAtMs: lastModified ?? 0,
        }));
    }),

  deleteFile: (directoryName, fileName) =>
    runAsPromise(() => {
      const file = new File(Paths.cache, directoryName, fileName);
      if (file.exists) file.delete();
    }),

  deleteDirectory: (directoryName) =>
    runAsPromise(() => {
      const directory = new Directory(Paths.cache, directoryName);
      if (directory.exists) directory.delete();
    }),
};
