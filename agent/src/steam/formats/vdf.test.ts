import fc from 'fast-check';
import { formatTextVdf, type VdfTree } from '../../testing/steamFiles';
import { parseTextVdf } from './vdf';

const textArbitrary = fc.string({ unit: 'grapheme', maxLength: 8 });
const { tree: treeArbitrary } = fc.letrec<{ tree: VdfTree }>((tie) => ({
  tree: fc.dictionary(textArbitrary, fc.oneof({ maxDepth: 3 }, textArbitrary, tie('tree')), {
    minKeys: 1,
    maxKeys: 5,
  }),
}));

test('reads back any tree', () => {
  const property = fc.property(treeArbitrary, (tree) => {
    expect(parseTextVdf(Buffer.from(formatTextVdf({ root: tree })))).toEqual(tree);
  });

  fc.assert(property, { seed: 8747 });
});

test('reads __proto__ as an ordinary key', () => {
  const tree = parseTextVdf(Buffer.from('"root" { "__proto__" { "name" "Game" } }'));

  expect(Object.entries(tree)).toEqual([['__proto__', { name: 'Game' }]]);
});
