import { isAbsolute, resolve } from 'node:path';
import { getVdfObject, getVdfString, listNumericKeys, parseTextVdf } from './vdf';

// Entry 0 is the root itself, under a path that may be valid only inside Flatpak's sandbox.
const ROOT_ENTRY_KEY = '0';

/**
 * Parses `steamapps/libraryfolders.vdf` into the library directories other than the root. An entry
 * is a path in the format before 2021, and an object with `path` since.
 */
export function parseLibraryFolders(bytes: Buffer): string[] {
  const entries = parseTextVdf(bytes);
  return listNumericKeys(entries)
    .filter((key) => key !== ROOT_ENTRY_KEY)
    .map((key) => getVdfString(entries, key) || getVdfString(getVdfObject(entries, key), 'path'))
    .filter((path) => isAbsolute(path))
    .map((path) => resolve(path));
}
