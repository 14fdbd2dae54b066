import fc from 'fast-check';
import { parseAssignments } from './parseAssignments';

test('returns any value unchanged, including its equals signs', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'grapheme' }), (text) => {
      expect(parseAssignments(`A=${text}=\0B=\0`, '\0')).toEqual({ A: `${text}=`, B: '' });
    }),
    { seed: 1 },
  );
});

test('skips entries without a name or an equals sign', () => {
  expect(parseAssignments('=1\nDISPLAY\n\nA=2\n', '\n')).toEqual({ A: '2' });
});
