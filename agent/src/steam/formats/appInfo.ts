import type { FileHandle } from 'node:fs/promises';
import { setImmediate } from 'node:timers/promises';
import { parseBinaryVdf } from './binaryVdf';
import { getVdfObject, getVdfString } from './vdf';

const MAGIC_V28 = 0x07564428;
const MAGIC_V29 = 0x07564429;
/** The magic number and the universe. Version 29 adds the 64-bit offset of its key table. */
const V28_HEADER_BYTES = 8;
const V29_HEADER_BYTES = 16;
/** The app id and the size of the rest of the entry. */
const ENTRY_HEADER_BYTES = 8;
/** State, update time, access token, change number and two SHA-1 digests. */
const ENTRY_METADATA_BYTES = 60;
const KEY_COUNT_BYTES = 4;
const MAX_READ_BYTES = 4 * 1024 * 1024;

export interface AppInfo {
  name: string;
  isTool: boolean;
}

/**
 * Reads the entries for `appIds` from `appcache/appinfo.vdf`. The file can exceed 100 MB, so the
 * other entries are skipped without being read. Throws on an unknown version or malformed input.
 */
export async function readAppInfoEntries(
  file: FileHandle,
  appIds: ReadonlySet<number>,
): Promise<Map<number, AppInfo>> {
  const { firstEntryOffset, keyTable } = await readHeader(file);
  const entries = new Map<number, AppInfo>();
  let offset = firstEntryOffset;
  while (entries.size < appIds.size) {
    const entryHeader = await readRange(file, offset, ENTRY_HEADER_BYTES);
    const appId = entryHeader.readUInt32LE(0);
    if (appId === 0) break;

    const entryBytes = entryHeader.readUInt32LE(4);
    offset += ENTRY_HEADER_BYTES;
    if (appIds.has(appId)) {
      entries.set(appId, parseEntry(await readRange(file, offset, entryBytes), keyTable));
      await setImmediate();
    }
    offset += entryBytes;
  }
  return entries;
}

async function readHeader(
  file: FileHandle,
): Promise<{ firstEntryOffset: number; keyTable?: string[] }> {
  const header = await readRange(file, 0, V29_HEADER_BYTES);
  const magic = header.readUInt32LE(0);
  if (magic === MAGIC_V28) return { firstEntryOffset: V28_HEADER_BYTES };
  if (magic !== MAGIC_V29) {
    throw new Error(`App info version is unknown: magic=0x${magic.toString(16)}`);
  }
  const keysOffset = Number(header.readBigUInt64LE(V28_HEADER_BYTES)) + KEY_COUNT_BYTES;
  const keys = await readRange(file, keysOffset, (await file.stat()).size - keysOffset);
  return { firstEntryOffset: V29_HEADER_BYTES, keyTable: keys.toString().split('\0') };
}

function parseEntry(bytes: Buffer, keyTable?: string[]): AppInfo {
  const document = parseBinaryVdf(bytes.subarray(ENTRY_METADATA_BYTES), keyTable);
  const common = getVdfObject(getVdfObject(document, 'appinfo'), 'common');
  return {
    name: getVdfString(common, 'name').trim(),
    isTool: /^(tool|config)$/i.test(getVdfString(common, 'type')),
  };
}

async function readRange(file: FileHandle, offset: number, length: number): Promise<Buffer> {
  if (length < 0 || length > MAX_READ_BYTES) {
    throw new Error(`App info range is invalid: offset=${offset} length=${length}`);
  }
  const { buffer, bytesRead } = await file.read(Buffer.alloc(length), 0, length, offset);
  return buffer.subarray(0, bytesRead);
}
