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

  /** Advances by `length` bytes and returns the offset of the first. */
  function consumeBytes(length: number): number {
    if (offset + length > bytes.length) {
      throw new Error(`Binary VDF is truncated: offset=${offset} byteCount=${bytes.length}`);
    }
    offset += length;
    return offset - length;
  }

  function readType(): number {
    return bytes.readUInt8(consumeBytes(1));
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
    const keyIndex = bytes.readUInt32LE(consumeBytes(4));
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
        return String(bytes.readUInt32LE(consumeBytes(4)));
      case TYPE_FLOAT32:
        return String(bytes.readFloatLE(consumeBytes(4)));
      case TYPE_UINT64:
        return String(bytes.readBigUInt64LE(consumeBytes(8)));
      default:
        throw new Error(`Binary VDF type is unknown: type=${type} offset=${offset}`);
    }
  }

  function readObject(depth: number): VdfObject {
    if (depth > MAX_DEPTH) throw new Error(`Binary VDF is nested too deeply: depth=${depth}`);
    const entries: [string, string | VdfObject][] = [];
    for (let type = readType(); type !== TYPE_END; type = readType()) {
      entries.push([readKey(), readValue(type, depth)]);
    }
    return Object.fromEntries(entries);
  }

  return readObject(0);
}
