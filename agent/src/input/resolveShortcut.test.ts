import type { Shortcut } from '@armrest/shared';
import type { Keymap } from '../host/inputHost.types';
import { resolveShortcut } from './resolveShortcut';

const FRENCH_KEYMAP: Keymap = new Map([
  ['a', [[16]]],
  ['1', [[42, 2]]],
  ['ê', [[26], [18]]],
]);
const RUSSIAN_KEYMAP: Keymap = new Map([['ф', [[30]]]]);

test.each<[Shortcut, number[] | null]>([
  [{ m: ['Ctrl'], k: 'a' }, [29, 16]],
  [{ m: ['Ctrl'], k: 'A' }, [29, 16]],
  [{ m: ['Ctrl', 'Shift'], k: '1' }, [29, 42, 2]],
  [{ m: ['Super'] }, [125]],
  [{ m: ['Ctrl'], k: 'ê' }, null],
  [{ m: ['Ctrl'], k: '語' }, null],
])('resolves %j to %j on a French layout', async (shortcut, expected) => {
  expect(await resolveShortcut(shortcut, () => Promise.resolve(FRENCH_KEYMAP))).toEqual(expected);
});

test('uses the QWERTY position of a letter on a layout without Latin letters', async () => {
  const readKeymap = () => Promise.resolve(RUSSIAN_KEYMAP);

  expect(await resolveShortcut({ m: ['Ctrl'], k: 'c' }, readKeymap)).toEqual([29, 46]);
});

test.each<[Shortcut, number[]]>([
  [{ m: ['Alt'], k: 'F4' }, [56, 62]],
  [{ m: ['Super'], k: ' ' }, [125, 57]],
])('resolves %j without a layout', async (shortcut, expected) => {
  const readKeymap = () => Promise.reject(new Error('Layout is unknown'));

  expect(await resolveShortcut(shortcut, readKeymap)).toEqual(expected);
});
