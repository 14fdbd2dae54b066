import type { FileHandle } from 'node:fs/promises';
import { parseBinaryVdf } from './binaryVdf';
import { createRangeReader, type RangeReader } from './rangeReader';
import { getVdfObject, getVdfString } from './vdf';

const MAGIC_V28 = 0x07564428;
const MAGIC_V29 = 0x07564429;
const MAGIC_SHARD = 0x0756442a;

/** The magic number and the universe. Version 29 adds the 64-bit offset of its key table. */
const V28_HEADER_BYTES = 8;
const V29_HEADER_BYTES = 16;
/** The app id and the size of the rest of the entry. */
const ENTRY_HEADER_BYTES = 8;
/** State, update time, access token, change number and two SHA-1 digests. */
const ENTRY_METADATA_BYTES = 60;
const KEY_COUNT_BYTES = 4;

const SHARD_HEADER_BYTES = 44;
const SHARD_INDEX_SIZE_OFFSET = 20;
const SHARD_KEY_TABLE_SIZE_OFFSET = 28;
/** The app id, the offset and the size of its data, and the size of the metadata that follows. */
const INDEX_RECORD_BYTES = 16;
const SHA1_BYTES = 20;

export interface AppInfo {
  name: string;
  /** In lowercase, such as `game`, `demo`, `music` or `tool`. Empty when the entry has none. */
  type: string;
}

/**
 * Reads the entries for `appIds` from `appcache/appinfo.vdf`, which can exceed 100 MB, or from one
 * shard in `appcache/appinfo/`. Parses no other entry. Throws on an unknown version or bad input.
 */
export async function readAppInfoEntries(
  file: FileHandle,
  appIds: ReadonlySet<number>,
): Promise<Map<number, AppInfo>> {
  const readRange = createRangeReader(file);
  const header = await readRange(0, V29_HEADER_BYTES);
  const magic = header.readUInt32LE(0);
  switch (magic) {
    case MAGIC_V28:
      return readEntryList(readRange, appIds, V28_HEADER_BYTES);
    case MAGIC_V29: {
      const keysOffset = Number(header.readBigUInt64LE(V28_HEADER_BYTES)) + KEY_COUNT_BYTES;
      const keys = await readRange(keysOffset, (await file.stat()).size - keysOffset);
      return readEntryList(readRange, appIds, V29_HEADER_BYTES, parseKeyTable(keys));
    }
    case MAGIC_SHARD:
      return readShard(readRange, appIds);
    default:
      throw new Error(`App info version is unknown: magic=0x${magic.toString(16)}`);
  }
}

async function readEntryList(
  readRange: RangeReader,
  appIds: ReadonlySet<number>,
  firstEntryOffset: number,
  keyTable?: string[],
): Promise<Map<number, AppInfo>> {
  const entries = new Map<number, AppInfo>();
  let offset = firstEntryOffset;
  while (entries.size < appIds.size) {
    const entryHeader = await readRange(offset, ENTRY_HEADER_BYTES);
    const appId = entryHeader.readUInt32LE(0);
    if (appId === 0) break;

    const entryBytes = entryHeader.readUInt32LE(4);
    offset += ENTRY_HEADER_BYTES;
    if (appIds.has(appId)) {
      const entry = await readRange(offset, entryBytes);
      entries.set(appId, parseAppInfo(entry.subarray(ENTRY_METADATA_BYTES), keyTable));
    }
    offset += entryBytes;
  }
  return entries;
}

/** A shard holds a header, an index of variable-length records, a key table and the apps' data. */
async function readShard(
  readRange: RangeReader,
  appIds: ReadonlySet<number>,
): Promise<Map<number, AppInfo>> {
  const header = await readRange(0, SHARD_HEADER_BYTES);
  const index = await readRange(SHARD_HEADER_BYTES, header.readUInt32LE(SHARD_INDEX_SIZE_OFFSET));
  const keysOffset = SHARD_HEADER_BYTES + index.length;
  const keys = await readRange(keysOffset, header.readUInt32LE(SHARD_KEY_TABLE_SIZE_OFFSET));
  const keyTable = parseKeyTable(keys);

  const entries = new Map<number, AppInfo>();
  let recordOffset = 0;
  while (recordOffset < index.length) {
    const appId = index.readUInt32LE(recordOffset);
    const dataOffset = keysOffset + keys.length + index.readUInt32LE(recordOffset + 4);
    const dataBytes = index.readUInt32LE(recordOffset + 8);
    const metadataBytes = index.readUInt32LE(recordOffset + 12);
    if (appIds.has(appId) && dataBytes > SHA1_BYTES) {
      const data = await readRange(dataOffset, dataBytes);
      entries.set(appId, parseAppInfo(data.subarray(SHA1_BYTES), keyTable));
    }
    recordOffset += INDEX_RECORD_BYTES + metadataBytes;
  }
  return entries;
}

function parseKeyTable(bytes: Buffer): string[] {
  return bytes.toString().split('\0');
}

function parseAppInfo(bytes: Buffer, keyTable?: string[]): AppInfo {
  const common = getVdfObject(getVdfObject(parseBinaryVdf(bytes, keyTable), 'appinfo'), 'common');
  return {
    name: getVdfString(common, 'name').trim(),
    type: getVdfString(common, 'type').toLowerCase(),
  };
}
