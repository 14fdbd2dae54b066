import { concatBytes, hexToBytes } from '@noble/hashes/utils.js';
import fc from 'fast-check';
import { splitBytes } from './testing/splitBytes';
import { encodeFrame, FrameDecoder, MAX_MESSAGE_BYTES, OPCODES } from './webSocketFrames';

const SEED = 6455;

function encodeServerFrame(opcode: number, isFinal: boolean, payload: Uint8Array): Uint8Array {
  const firstByte = Uint8Array.of((isFinal ? 0x80 : 0) | opcode);
  return concatBytes(firstByte, hexToBytes(encodeLengthHex(payload.length)), payload);
}

function encodeLengthHex(length: number): string {
  const lengthHex = length.toString(16);
  if (length < 126) return lengthHex.padStart(2, '0');
  return length < 65_536 ? `7e${lengthHex.padStart(4, '0')}` : `7f${lengthHex.padStart(16, '0')}`;
}

function encodeFragments(fragments: Uint8Array[]): Uint8Array[] {
  return fragments.map((fragment, index) => {
    const opcode = index === 0 ? OPCODES.text : OPCODES.continuation;
    return encodeServerFrame(opcode, index === fragments.length - 1, fragment);
  });
}

function decodeChunks(chunks: Uint8Array[]) {
  const decoder = new FrameDecoder();
  const messages = [];
  for (const chunk of chunks) {
    decoder.appendBytes(chunk);
    for (let message = decoder.readMessage(); message; message = decoder.readMessage()) {
      messages.push(message);
    }
  }
  return messages;
}

test('decodes the same fragmented messages when the stream is split at any bytes', () => {
  const fragments = fc.array(fc.uint8Array({ maxLength: 200, size: 'max' }), {
    minLength: 1,
    maxLength: 3,
  });
  const offsetLists = fc.array(fc.nat(), { maxLength: 200, size: 'max' });
  const property = fc.property(fc.array(fragments), offsetLists, (messages, offsets) => {
    const stream = concatBytes(...messages.flatMap(encodeFragments));

    const payloads = decodeChunks(splitBytes(stream, offsets)).map(({ payload }) => payload);

    expect(payloads).toEqual(messages.map((message) => concatBytes(...message)));
  });
  fc.assert(property, { seed: SEED });
});

test('decodes a control frame between two fragments', () => {
  const messages = decodeChunks(['010161', '8900', '800162'].map(hexToBytes));

  expect(messages).toEqual([
    { opcode: OPCODES.ping, payload: new Uint8Array() },
    { opcode: OPCODES.text, payload: hexToBytes('6162') },
  ]);
});

test.each([
  ['a masked frame', '8180', 'Invalid frame header'],
  ['a reserved bit', 'c100', 'Invalid frame header'],
  ['an unknown opcode', '8300', 'Invalid frame header'],
  ['a fragmented ping', '0900', 'Invalid control frame'],
  ['a ping of 126 bytes', '897e007e', 'Invalid control frame'],
  ['a continuation without a first fragment', '8000', 'Invalid fragment sequence'],
  ['a message inside a fragmented message', '01008100', 'Invalid fragment sequence'],
  ['an oversized length, before its payload', '817fffffffffffffffff', 'too large'],
])('refuses %s', (_title, streamHex, expectedMessage) => {
  expect(() => decodeChunks([hexToBytes(streamHex)])).toThrow(expectedMessage);
});

test('refuses fragments whose sum is oversized', () => {
  const frames = encodeFragments([new Uint8Array(MAX_MESSAGE_BYTES), new Uint8Array(1)]);

  expect(() => decodeChunks(frames)).toThrow('too large');
});

test('masks each frame with a new key', () => {
  const payload = new Uint8Array(8);

  expect(encodeFrame(OPCODES.text, payload)).not.toEqual(encodeFrame(OPCODES.text, payload));
});
