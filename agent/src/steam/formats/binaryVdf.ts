import type { VdfObject } from './vdf';

const TYPE_OBJECT = 0;
const TYPE_STRING = 1;
const TYPE_INT32 = 2;
const TYPE_FLOAT32 = 3;
const TYPE_UINT64 = 7;
const TYPE_END = 8;
const MAX_DEPTH = 32;

/**
 * Parses Valve's binary key-value format: a type byte, a key and a value per entry. Integers are
 * read as unsigned, and bytes after the last end marker are ignored. With `keyTable`, each key is
 * a 32-bit index into it. Throws on malformed or truncated input.
 */
export function parseBinaryVdf(bytes: Buffer, keyTable?: readonly string[]): VdfObject {
  let offset = 0;

  function readBytes(length: number): Buffer {
    if (offset + length > bytes.length) {
      throw new Error(`Binary VDF is truncated: offset=${offset} byteCount=${bytes.length}`);
    }
    offset += length;
    return bytes.subarray(offset - length, offset);
  }

  function readString(): string {
    const terminatorOffset = bytes.indexOf(0, offset);
    if (terminatorOffset < 0) {
      throw new Error(`Binary VDF is truncated in a string: offset=${offset}`);
    }
    const text = bytes.toString('utf8', offset, terminatorOffset);
    offset = terminatorOffset + 1;
    return text;
  }

  function readKey(): string {
    if (!keyTable) return readString();
    const keyIndex = readBytes(4).readUInt32LE();
    const key = keyTable[keyIndex];
    if (key === undefined) throw new Error(`Binary VDF key is undefined: keyIndex=${keyIndex}`);
    return key;
  }

  function readValue(type: number, depth: number): string | VdfObject {
    switch (type) {
      case TYPE_OBJECT:
        return readObject(depth + 1);
      case TYPE_STRING:
        return readString();
      case TYPE_INT32:
        return String(readBytes(4).readUInt32LE());
      case TYPE_FLOAT32:
        return String(readBytes(4).readFloatLE());
      case TYPE_UINT64:
        return String(readBytes(8).readBigUInt64LE());
      default:
        throw new Error(`Binary VDF type is unknown: type=${type} offset=${offset}`);
    }
  }

  function readObject(depth: number): VdfObject {
    if (depth > MAX_DEPTH) throw new Error(`Binary VDF is nested too deeply: depth=${depth}`);
    const entries: [string, string | VdfObject][] = [];
    for (let type = readBytes(1).readUInt8(); type !== TYPE_END; type = readBytes(1).readUInt8()) {
      entries.push([readKey(), readValue(type, depth)]);
    }
    return Object.fromEntries(entries);
  }

  return readObject(0);
}
