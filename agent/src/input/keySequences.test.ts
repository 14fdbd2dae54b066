import type { Keymap } from '../host/inputHost.types';
import { convertTextToKeySequences } from './keySequences';

// Each key code is its character's code point, so a sequence reads back as text.
const KEYMAP: Keymap = new Map(
  Array.from('abqé1 \n\'"-.', (character) => [character, [[character.charCodeAt(0)]]]),
);

function convertText(text: string) {
  const { characters, untypableCharacters } = convertTextToKeySequences(text, KEYMAP);
  const keyCodes = characters.flatMap(({ sequence }) => sequence.flat());
  return { typedText: String.fromCharCode(...keyCodes), untypableCharacters };
}

test.each([
  ['curly quotes', '‘a’ “b” „a“', '\'a\' "b" "a"'],
  ['dashes', 'a–b—a', 'a-b-a'],
  ['an ellipsis', 'a…', 'a...'],
  ['a no-break space', 'a\u00a0b', 'a b'],
  ['a number with direction marks', '\u202d1 1\u202c', '1 1'],
  ['a soft hyphen and a zero-width space', 'a\u00adb\u200ba', 'aba'],
  ['line ends', 'a\r\nb\ra\n', 'a\nb\na\n'],
  ['a decomposed accent', 'e\u0301', 'é'],
])('types the plain form of %s', (_description, text, typedText) => {
  expect(convertText(text)).toEqual({ typedText, untypableCharacters: [] });
});

test.each(['語', '👍🏽', '👩‍💻', '🇩🇪', '1️⃣', 'q\u0301', '\u001b'])(
  'reports %j once, and types only the other characters',
  (character) => {
    expect(convertText(`a${character}b${character}`)).toEqual({
      typedText: 'ab',
      untypableCharacters: [character],
    });
  },
);

test('measures each character in the original text', () => {
  const { characters } = convertTextToKeySequences('a…\r\ne\u0301', KEYMAP);

  expect(characters.map(({ length }) => length)).toEqual([1, 1, 2, 2]);
});
