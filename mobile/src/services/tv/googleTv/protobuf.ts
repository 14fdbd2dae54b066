import { concatBytes } from '@noble/hashes/utils.js';
import { PbfReader, PbfWriter } from 'pbf';

const WIRE_TYPE_VARINT = 0;
const WIRE_TYPE_LENGTH_DELIMITED = 2;
const VARINT_CONTINUATION_BIT = 0x80;
const MAX_FRAME_BYTES = 64 * 1024;
const MAX_LENGTH_PREFIX_BYTES = 3;

/** A message to encode, keyed by field number. A number is written as a varint. */
export interface ProtobufFields {
  [fieldNumber: string]: number | string | Uint8Array | ProtobufFields;
}

function writeFields(fields: ProtobufFields, writer: PbfWriter): void {
  for (const [key, value] of Object.entries(fields)) {
    const fieldNumber = Number(key);
    if (typeof value === 'number') writer.writeVarintField(fieldNumber, value);
    else if (typeof value === 'string') writer.writeStringField(fieldNumber, value);
    else if (value instanceof Uint8Array) writer.writeBytesField(fieldNumber, value);
    else writer.writeMessage(fieldNumber, writeFields, value);
  }
}

/** Encodes `fields` behind a varint length prefix. */
export function encodeFrame(fields: ProtobufFields): Uint8Array {
  const writer = new PbfWriter();
  writer.writeRawMessage(writeFields, fields);
  return writer.finish();
}

/** A decoded message. The constructor and `getMessage` throw for malformed bytes. */
export class ProtobufMessage {
  private readonly varints = new Map<number, number>();
  private readonly nestedBytes = new Map<number, Uint8Array>();

  constructor(bytes: Uint8Array) {
    const reader = new PbfReader(bytes);
    reader.readFields((fieldNumber) => {
      if (reader.type === WIRE_TYPE_VARINT) {
        this.varints.set(fieldNumber, reader.readVarint(true));
      } else if (reader.type === WIRE_TYPE_LENGTH_DELIMITED) {
        this.nestedBytes.set(fieldNumber, reader.readBytes());
      }
    }, null);
    if (reader.pos !== bytes.length) {
      throw new Error(`Malformed protobuf message: length=${bytes.length} offset=${reader.pos}`);
    }
  }

  /** Returns 0 for an absent field, because proto3 omits zero and false. */
  getVarint(fieldNumber: number): number {
    return this.varints.get(fieldNumber) ?? 0;
  }

  getMessage(fieldNumber: number): ProtobufMessage | null {
    const bytes = this.nestedBytes.get(fieldNumber);
    return bytes ? new ProtobufMessage(bytes) : null;
  }
}

/** Reassembles length-prefixed messages from chunks that are split or joined at any byte. */
export class FrameDecoder {
  private pendingBytes: Uint8Array = new Uint8Array();

  /** Returns the messages that `chunk` completes. Throws for a malformed or oversized frame. */
  decodeChunk(chunk: Uint8Array): ProtobufMessage[] {
    this.pendingBytes = concatBytes(this.pendingBytes, chunk);
    const messages: ProtobufMessage[] = [];
    for (let frame = this.takeFrame(); frame; frame = this.takeFrame()) {
      messages.push(new ProtobufMessage(frame));
    }
    return messages;
  }

  private takeFrame(): Uint8Array | null {
    const prefix = this.pendingBytes.subarray(0, MAX_LENGTH_PREFIX_BYTES);
    const isPrefixComplete = prefix.some((byte) => byte < VARINT_CONTINUATION_BIT);
    if (!isPrefixComplete && prefix.length < MAX_LENGTH_PREFIX_BYTES) return null;

    const reader = new PbfReader(prefix);
    const frameLength = isPrefixComplete ? reader.readVarint() : Infinity;
    if (frameLength > MAX_FRAME_BYTES) {
      throw new Error(`Frame is too long: length=${frameLength} limit=${MAX_FRAME_BYTES}`);
    }
    const endOffset = reader.pos + frameLength;
    if (this.pendingBytes.length < endOffset) return null;

    const frame = this.pendingBytes.subarray(reader.pos, endOffset);
    this.pendingBytes = this.pendingBytes.subarray(endOffset);
    return frame;
  }
}
