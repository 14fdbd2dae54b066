import { concatBytes, randomBytes } from '@noble/hashes/utils.js';

export const MAX_MESSAGE_BYTES = 1024 * 1024;

// The frame layout is defined in RFC 6455, section 5.2.
export const OPCODES = { continuation: 0, text: 1, binary: 2, close: 8, ping: 9, pong: 10 };
const FINAL_BIT = 0x80;
const RESERVED_BITS = 0x70;
const OPCODE_BITS = 0x0f;
const MASK_BIT = 0x80;
const LENGTH_BITS = 0x7f;
const MAX_INLINE_LENGTH = 125;
const LENGTH_CODE_16_BIT = 126;
const LENGTH_CODE_64_BIT = 127;
const LOW_32_BITS_OFFSET = 4;
const BASE_HEADER_BYTES = 2;
const MASKING_KEY_BYTES = 4;

/** A control frame, or a data message with its fragments joined. */
export interface WebSocketMessage {
  opcode: number;
  payload: Uint8Array;
}

interface FrameHeader {
  isFinal: boolean;
  opcode: number;
  headerLength: number;
  payloadLength: number;
}

function getLengthCode(payloadLength: number): number {
  if (payloadLength <= MAX_INLINE_LENGTH) return payloadLength;
  return payloadLength <= 0xffff ? LENGTH_CODE_16_BIT : LENGTH_CODE_64_BIT;
}

/** Excludes the masking key. */
function getHeaderLength(lengthCode: number): number {
  if (lengthCode <= MAX_INLINE_LENGTH) return BASE_HEADER_BYTES;
  return BASE_HEADER_BYTES + (lengthCode === LENGTH_CODE_16_BIT ? 2 : 8);
}

/** Encodes one final, masked client frame. */
export function encodeFrame(opcode: number, payload: Uint8Array): Uint8Array {
  const lengthCode = getLengthCode(payload.length);
  const keyOffset = getHeaderLength(lengthCode);
  const payloadOffset = keyOffset + MASKING_KEY_BYTES;
  const frame = new Uint8Array(payloadOffset + payload.length);
  frame[0] = FINAL_BIT | opcode;
  frame[1] = MASK_BIT | lengthCode;
  if (lengthCode > MAX_INLINE_LENGTH) {
    const extendedLength = new DataView(frame.buffer, BASE_HEADER_BYTES);
    if (lengthCode === LENGTH_CODE_16_BIT) extendedLength.setUint16(0, payload.length);
    else extendedLength.setUint32(LOW_32_BITS_OFFSET, payload.length);
  }

  const maskingKey = randomBytes(MASKING_KEY_BYTES);
  frame.set(maskingKey, keyOffset);
  payload.forEach((byte, index) => {
    frame[payloadOffset + index] = byte ^ (maskingKey[index % MASKING_KEY_BYTES] ?? 0);
  });
  return frame;
}

function parseFrameHeader(bytes: Uint8Array): FrameHeader | null {
  const [firstByte, secondByte] = [bytes[0], bytes[1]];
  if (firstByte === undefined || secondByte === undefined) return null;

  const opcode = firstByte & OPCODE_BITS;
  // No extension is negotiated, and a server never masks.
  const hasForbiddenBit = (firstByte & RESERVED_BITS) !== 0 || (secondByte & MASK_BIT) !== 0;
  if (hasForbiddenBit || !Object.values(OPCODES).includes(opcode)) {
    throw new Error(`Invalid frame header: firstByte=${firstByte} secondByte=${secondByte}`);
  }

  const lengthCode = secondByte & LENGTH_BITS;
  const headerLength = getHeaderLength(lengthCode);
  if (bytes.length < headerLength) return null;
  const payloadLength =
    lengthCode <= MAX_INLINE_LENGTH
      ? lengthCode
      : bytes.subarray(BASE_HEADER_BYTES, headerLength).reduce((sum, byte) => sum * 256 + byte, 0);
  return { isFinal: (firstByte & FINAL_BIT) !== 0, opcode, headerLength, payloadLength };
}

function isControlOpcode(opcode: number): boolean {
  return opcode >= OPCODES.close;
}

/** Decodes the frames that a server sends. */
export class FrameDecoder {
  private unreadBytes: Uint8Array = new Uint8Array();
  private partialMessage: WebSocketMessage | null = null;

  appendBytes(bytes: Uint8Array): void {
    this.unreadBytes = concatBytes(this.unreadBytes, bytes);
  }

  /** Returns null until a message is complete. Throws on a protocol violation. */
  readMessage(): WebSocketMessage | null {
    for (let frame = this.readFrame(); frame; frame = this.readFrame()) {
      const { isFinal, opcode, payload } = frame;
      if (isControlOpcode(opcode)) return { opcode, payload };

      const message = this.partialMessage ?? { opcode, payload: new Uint8Array() };
      message.payload = concatBytes(message.payload, payload);
      this.partialMessage = isFinal ? null : message;
      if (isFinal) return message;
    }
    return null;
  }

  private readFrame(): (FrameHeader & WebSocketMessage) | null {
    const header = parseFrameHeader(this.unreadBytes);
    if (!header) return null;
    this.checkFrameHeader(header);

    const frameLength = header.headerLength + header.payloadLength;
    if (this.unreadBytes.length < frameLength) return null;
    const payload = this.unreadBytes.subarray(header.headerLength, frameLength);
    this.unreadBytes = this.unreadBytes.subarray(frameLength);
    return { ...header, payload };
  }

  private checkFrameHeader({ isFinal, opcode, payloadLength }: FrameHeader): void {
    if (isControlOpcode(opcode)) {
      if (isFinal && payloadLength <= MAX_INLINE_LENGTH) return;
      throw new Error(`Invalid control frame: opcode=${opcode} payloadLength=${payloadLength}`);
    }
    const isContinuation = opcode === OPCODES.continuation;
    const isContinuationExpected = this.partialMessage !== null;
    if (isContinuation !== isContinuationExpected) {
      throw new Error(`Invalid fragment sequence: opcode=${opcode}`);
    }
    const byteCount = (this.partialMessage?.payload.length ?? 0) + payloadLength;
    if (byteCount > MAX_MESSAGE_BYTES) {
      throw new Error(`Message is too large: byteCount=${byteCount} maxBytes=${MAX_MESSAGE_BYTES}`);
    }
  }
}
