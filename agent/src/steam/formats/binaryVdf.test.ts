import fc from 'fast-check';
import { encodeBinaryVdf, type VdfTree } from '../../testing/steamFiles';
import { parseBinaryVdf } from './binaryVdf';

const PROPERTY_OPTIONS = { seed: 8747, numRuns: 300 };

const textArbitrary = fc.string({ unit: 'grapheme', maxLength: 8 });
const { tree: treeArbitrary } = fc.letrec<{ tree: VdfTree }>((tie) => ({
  tree: fc.dictionary(textArbitrary, fc.oneof({ maxDepth: 3 }, textArbitrary, tie('tree')), {
    maxKeys: 5,
  }),
}));

function describeOutcome(bytes: Buffer): string {
  try {
    return typeof parseBinaryVdf(bytes);
  } catch (error) {
    return String(error);
  }
}

test('reads back any encoded tree, whichever bytes follow it', () => {
  const property = fc.property(treeArbitrary, fc.uint8Array(), (tree, trailingBytes) => {
    expect(parseBinaryVdf(Buffer.concat([encodeBinaryVdf(tree), trailingBytes]))).toEqual(tree);
  });

  fc.assert(property, PROPERTY_OPTIONS);
});

test('reads back any tree whose keys are in a table', () => {
  const property = fc.property(treeArbitrary, (tree) => {
    const keyTable: string[] = [];
    expect(parseBinaryVdf(encodeBinaryVdf(tree, keyTable), keyTable)).toEqual(tree);
  });

  fc.assert(property, PROPERTY_OPTIONS);
});

test('rejects a tree that is truncated at any byte', () => {
  const property = fc.property(treeArbitrary, fc.nat(), (tree, offset) => {
    const bytes = encodeBinaryVdf(tree);
    expect(() => parseBinaryVdf(bytes.subarray(0, offset % bytes.length))).toThrow('truncated');
  });

  fc.assert(property, PROPERTY_OPTIONS);
});

test('returns an object or its own error when any byte is corrupted', () => {
  const property = fc.property(treeArbitrary, fc.nat(), fc.nat(255), (tree, offset, value) => {
    const bytes = encodeBinaryVdf(tree);
    bytes[offset % bytes.length] = value;
    expect(describeOutcome(bytes)).toMatch(/^object$|^Error: Binary VDF /);
  });

  fc.assert(property, PROPERTY_OPTIONS);
});

test.each([
  ['an int32 as unsigned', '026b00 feffffff 08', '4294967294'],
  ['a float', '036b00 0000c03f 08', '1.5'],
  ['a uint64 without rounding', '076b00 ffffffffffffffff 08', '18446744073709551615'],
])('reads %s', (_description, hex, expected) => {
  expect(parseBinaryVdf(Buffer.from(hex.replaceAll(' ', ''), 'hex'))).toEqual({ k: expected });
});

test('rejects a zero-filled file without overflowing the stack', () => {
  expect(() => parseBinaryVdf(Buffer.alloc(1_000_000))).toThrow('nested too deeply');
});
