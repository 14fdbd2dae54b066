import { buildKeymap } from './buildKeymap';

const CHARACTERS_BY_SEQUENCE = new Map([
  ['18', 'e'],
  ['42+18', 'E'],
  ['100+18', '€'],
  ['100+42+2', '¡'],
  ['100+30', 'e'],
  ['86', '<'],
  ['42+51', '<'],
  ['3', 'é'],
  ['41 18', 'ê'],
  ['41 42+18', 'Ê'],
  ['41 3', 'é'],
  ['41 41', '^'],
  ['41 57', '^'],
]);
const DEAD_KEY_SEQUENCE = '41';

const keymap = buildKeymap((keystrokes) => {
  const sequence = keystrokes.map((keystroke) => keystroke.join('+')).join(' ');
  return sequence === DEAD_KEY_SEQUENCE ? null : (CHARACTERS_BY_SEQUENCE.get(sequence) ?? '');
});

test.each([
  ['e', 'the key without modifiers', [[18]]],
  ['E', 'Shift', [[42, 18]]],
  ['€', 'AltGr', [[100, 18]]],
  ['¡', 'AltGr and Shift', [[100, 42, 2]]],
  ['<', 'a key that every keyboard has', [[42, 51]]],
  ['é', 'its own key, although a dead key can type it', [[3]]],
  ['ê', 'a dead key', [[41], [18]]],
  ['Ê', 'a dead key and Shift', [[41], [42, 18]]],
  ['^', 'a dead key and the space bar', [[41], [57]]],
  ['\n', 'Enter', [[28]]],
])('types %j with %s', (character, _description, expected) => {
  expect(keymap.get(character)).toEqual(expected);
});

test('holds only the characters that the layout can type', () => {
  expect(new Set(keymap.keys())).toEqual(new Set('\n\teE€¡<éêÊ^'));
});
