import { bytesToHex, concatBytes, hexToBytes } from '@noble/hashes/utils.js';
import fc from 'fast-check';
import { splitBytes } from '../../network/testing/splitBytes';
import { encodeFrame, FrameDecoder, type ProtobufMessage } from './protobuf';

const SEED = 6466;

function decodeChunks(chunks: Uint8Array[]): ProtobufMessage[] | 'invalid' {
  const decoder = new FrameDecoder();
  try {
    return chunks.flatMap((chunk) => decoder.decodeChunk(chunk));
  } catch {
    return 'invalid';
  }
}

test('encodes nested fields to the bytes that a TCL TV sends', () => {
  const frame = encodeFrame({ 1: 2, 2: 200, 20: { 2: { 1: 3, 2: 6 }, 3: 1 } });

  expect(bytesToHex(frame)).toBe('10080210c801a201081204080310061801');
});

test('distinguishes an empty message from an absent one', () => {
  const [message] = new FrameDecoder().decodeChunk(hexToBytes('07080210c8015a00'));

  expect(message?.getMessage(11)).not.toBeNull();
  expect(message?.getMessage(31)).toBeNull();
});

test('decodes frames that are split or joined at any byte', () => {
  const bodies = fc.array(
    fc.record({ value: fc.integer(), padding: fc.uint8Array({ maxLength: 300, size: 'max' }) }),
  );
  fc.assert(
    fc.property(bodies, fc.array(fc.nat()), (sentBodies, offsets) => {
      const frames = sentBodies.map(({ value, padding }) =>
        encodeFrame({ 1: padding, 50: { 7: value } }),
      );
      const decoder = new FrameDecoder();

      const values = splitBytes(concatBytes(...frames), offsets)
        .flatMap((chunk) => decoder.decodeChunk(chunk))
        .map((message) => message.getMessage(50)?.getVarint(7));

      expect(values).toEqual(sentBodies.map(({ value }) => value));
    }),
    { seed: SEED },
  );
});

test('waits for the rest of a split length prefix', () => {
  const frame = encodeFrame({ 1: new Uint8Array(200) });

  expect(decodeChunks(splitBytes(frame, [1]))).toHaveLength(1);
});

test('gives arbitrary bytes the same result wherever they are split', () => {
  fc.assert(
    fc.property(fc.uint8Array({ size: 'medium' }), fc.array(fc.nat()), (bytes, offsets) => {
      expect(decodeChunks(splitBytes(bytes, offsets))).toEqual(decodeChunks([bytes]));
    }),
    { seed: SEED, numRuns: 500 },
  );
});

test('skips fixed-width fields', () => {
  const [message] = new FrameDecoder().decodeChunk(hexToBytes('070d010203041007'));

  expect(message?.getVarint(2)).toBe(7);
});

test.each([
  ['a frame above 64 KiB', '818004', 'Frame is too long: length=65537'],
  ['an unterminated length prefix', 'ffffff', 'Frame is too long'],
  ['a field that is longer than its frame', '030a0501', 'Malformed protobuf message'],
])('rejects %s', (_description, hex, expectedMessage) => {
  expect(() => new FrameDecoder().decodeChunk(hexToBytes(hex))).toThrow(expectedMessage);
});
