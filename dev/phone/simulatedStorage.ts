import type { CachedFile, FileCache, Keychain } from '@armrest/mobile/src/platform/storage.types';
import { Buffer } from 'buffer';
import { runAfterHang, type PhoneConditionsStore } from './phoneConditions';

/** The phone's flash memory: `localStorage` in the preview, a map in tests. */
export type PhoneStorage = Pick<Storage, 'getItem' | 'setItem' | 'removeItem'>;

export function createMapStorage(entries = new Map<string, string>()): PhoneStorage {
  return {
    getItem: (key) => entries.get(key) ?? null,
    setItem: (key, value) => entries.set(key, value),
    removeItem: (key) => entries.delete(key),
  };
}

/** Runs `operation` as an asynchronous call that hangs or rejects as `conditions` specify. */
export function runStorageOperation<T>(
  conditions: PhoneConditionsStore,
  storageName: 'Database' | 'Keychain',
  operation: () => T,
): Promise<T> {
  return runAfterHang(conditions, `is${storageName}Hung`, () => {
    if (conditions.getState()[`is${storageName}Failing`]) {
      throw new Error(`Storage failed: is${storageName}Failing=true`);
    }
    return operation();
  });
}

export function createSimulatedKeychain(
  storage: PhoneStorage,
  conditions: PhoneConditionsStore,
): Keychain {
  const runOperation = <T>(operation: () => T) =>
    runStorageOperation(conditions, 'Keychain', operation);

  function readItem(key: string): string | null {
    if (conditions.getState().unreadableKeychainKeys.includes(key)) {
      throw new Error(`Keychain item cannot be decrypted: key=${key}`);
    }
    return storage.getItem(`keychain.${key}`);
  }

  return {
    getSecret: (key) => runOperation(() => readItem(key)),
    setSecret: (key, value) => runOperation(() => storage.setItem(`keychain.${key}`, value)),
    deleteSecret: (key) => runOperation(() => storage.removeItem(`keychain.${key}`)),
  };
}

/** Holds each file as a data URI, until the preview reloads. */
export function createSimulatedFileCache(): FileCache {
  const directories = new Map<string, Map<string, CachedFile>>();
  return {
    findFileUri: (directoryName, fileName) =>
      Promise.resolve(directories.get(directoryName)?.get(fileName)?.uri ?? null),
    writeFile(directoryName, fileName, bytes) {
      const uri = `data:image/png;base64,${Buffer.from(bytes).toString('base64')}`;
      const files = directories.get(directoryName) ?? new Map<string, CachedFile>();
      const file = { fileName, uri, sizeBytes: bytes.length, modifiedAtMs: Date.now() };
      directories.set(directoryName, files.set(fileName, file));
      return Promise.resolve(uri);
    },
    listFiles: (directoryName) =>
      Promise.resolve([...(directories.get(directoryName)?.values() ?? [])]),
    deleteFile(directoryName, fileName) {
      directories.get(directoryName)?.delete(fileName);
      return Promise.resolve();
    },
    deleteDirectory(directoryName) {
      directories.delete(directoryName);
      return Promise.resolve();
    },
  };
}
