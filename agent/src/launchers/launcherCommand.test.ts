import fc from 'fast-check';
import { formatLauncherCommand, parseLauncherCommand } from './launcherCommand';

const parseCommand = (command: string) => parseLauncherCommand(command, '/home/deck');

test.each([
  ['  kodi \n', ['kodi']],
  ['flatpak \t run  tv.kodi.Kodi', ['flatpak', 'run', 'tv.kodi.Kodi']],
  ['"/opt/My Games/run" --name=é', ['/opt/My Games/run', '--name=é']],
  [`mame 'a;b $HOME' "Link's (USA).zip" x\\ y`, ['mame', 'a;b $HOME', "Link's (USA).zip", 'x y']],
  ['~/bin/game ~/roms', ['/home/deck/bin/game', '/home/deck/roms']],
])('splits %j', (command, expected) => {
  expect(parseCommand(command)).toEqual(expected);
});

test.each([
  ['kodi; id', 'without a shell'],
  ['kodi && id', 'without a shell'],
  ['kodi | id', 'without a shell'],
  ['kodi > log', 'without a shell'],
  ['kodi &', 'without a shell'],
  ['kodi $(id)', 'without a shell'],
  ['kodi$UNSET', 'without a shell'],
  ['kodi "$HOME"', 'without a shell'],
  ['kodi ${', 'without a shell'],
  ['kodi *.mkv', 'without a shell'],
  ['kodi # comment', 'without a shell'],
  ['kodi `id`', 'backtick'],
  ['"kodi', 'unclosed quote'],
  ['kodi\\', 'final backslash'],
  ['kodi\nid', 'line break'],
  ['kodi\0', 'control character'],
  ['LD_PRELOAD=x kodi', 'program name or an absolute path'],
  ['./kodi', 'program name or an absolute path'],
  ['--scope', 'program name or an absolute path'],
  ["''", 'program name or an absolute path'],
  ['', 'program name or an absolute path'],
])('refuses %j and names the cause', (command, expectedReason) => {
  expect(() => parseCommand(command)).toThrow(expectedReason);
});

test('refuses more than 500 characters', () => {
  expect(() => parseCommand('a'.repeat(501))).toThrow('longer than 500');
});

test('parses any formatted arguments back to themselves', () => {
  const argumentArbitrary = fc.string({ maxLength: 12 }).filter((word) => !word.startsWith('~/'));
  const property = fc.property(fc.array(argumentArbitrary, { maxLength: 5 }), (words) => {
    expect(parseCommand(formatLauncherCommand(['game', ...words]))).toEqual(['game', ...words]);
  });

  fc.assert(property, { seed: 8747, numRuns: 1000 });
});
