import '../../locales/i18n';
import { validateLauncher } from './validateLauncher';

test('accepts a label of 30 characters and a command of 500', () => {
  const launcher = { label: '遊'.repeat(30), command: 'x'.repeat(500) };

  expect(validateLauncher(launcher)).toEqual({ isValid: true, launcher });
});

test.each([
  ['a blank label', { label: ' ' }, { label: 'Enter a name.' }],
  ['a long label', { label: 'x'.repeat(31) }, { label: 'Use at most 30 characters.' }],
  ['a blank command', { command: ' \n' }, { command: 'Enter a command.' }],
  ['a long command', { command: 'x'.repeat(501) }, { command: 'Use at most 500 characters.' }],
  ['two lines', { command: 'kodi\nlutris' }, { command: 'Enter one command, on a single line.' }],
  [
    'a relative path',
    { command: './start.sh' },
    { command: expect.stringContaining('such as ~/start.sh') },
  ],
  [
    'an unquoted parenthesis',
    { command: 'mame Kirby (USA).zip' },
    { command: 'Put quotes around the whole name that contains “(”.' },
  ],
])('rejects %s', (_description, fields, expectedErrors) => {
  const result = validateLauncher({ label: 'Kodi', command: 'kodi', ...fields });

  expect(result).toEqual({ isValid: false, errors: expectedErrors });
});

test.each([
  [' retroarch\r\n', 'retroarch'],
  ['retroarch\u00a0—fullscreen', 'retroarch --fullscreen'],
  ['mpv “Baker’s Dozen.mkv”', 'mpv "Baker’s Dozen.mkv"'],
  ['mpv ‘two  spaces.mkv’', "mpv 'two  spaces.mkv'"],
  ['mpv "Live — Oslo.mkv"', 'mpv "Live — Oslo.mkv"'],
])('saves %j as %j', (command, expectedCommand) => {
  expect(validateLauncher({ label: 'Player', command }).launcher.command).toBe(expectedCommand);
});
