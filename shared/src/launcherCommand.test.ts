import { execFileSync } from 'node:child_process';
import fc from 'fast-check';
import { formatLauncherCommand, splitLauncherCommand } from './launcherCommand';

const wordArbitrary = fc.string({ unit: fc.constantFrom(...'as \'"\\$`!?&#(=*'), maxLength: 8 });

test.each([
  ['  kodi \n', ['kodi']],
  ['flatpak \t run  tv.kodi.Kodi', ['flatpak', 'run', 'tv.kodi.Kodi']],
  ['"/opt/My Games/run" --name=é', ['/opt/My Games/run', '--name=é']],
  [`mame 'a;b $HOME' "Link's (USA).zip" x\\ y`, ['mame', 'a;b $HOME', "Link's (USA).zip", 'x y']],
  ['firefox https://example.com/tv?hl=en', ['firefox', 'https://example.com/tv?hl=en']],
  ['chromium --app=https://a.tv/?b=1&c=2#d', ['chromium', '--app=https://a.tv/?b=1&c=2#d']],
  ["retroarch ~/roms/Kirby's.nes", ['retroarch', "~/roms/Kirby's.nes"]],
  ["mpv Kirby's.mkv Link's.mkv 'a b'", ['mpv', "Kirby's.mkv", "Link's.mkv", 'a b']],
  ["retroarch -L'nes core.so'", ['retroarch', '-Lnes core.so']],
  ['MANGOHUD=1 A="b c" retroarch', ['env', 'MANGOHUD=1', 'A=b c', 'retroarch']],
])('splits %j', (command, words) => {
  expect(splitLauncherCommand(command)).toEqual({ isValid: true, words });
});

test.each([
  ['kodi; id', 'operator', ';'],
  ['kodi && id', 'operator', '&'],
  ['kodi | id', 'operator', '|'],
  ['kodi > log', 'operator', '>'],
  ['firefox https://example.com&', 'operator', '&'],
  ['firefox https://example.com&&id', 'operator', '&'],
  ['kodi $(id)', 'variable', '$'],
  ['kodi "$HOME/My Films"', 'variable', '$'],
  ['kodi `id`', 'variable', '`'],
  ['kodi *.mkv', 'unquotedCharacter', '*'],
  ['kodi film?.mkv', 'unquotedCharacter', '?'],
  ['retroarch Kirby (USA).nes', 'unquotedCharacter', '('],
  ['kodi # comment', 'unquotedCharacter', '#'],
  ['"kodi', 'unclosedQuote', '"'],
  ["retroarch 'Kirby's.nes'", 'unclosedQuote', "'"],
  ['kodi\\', 'unclosedQuote', '\\'],
  ['kodi\nid', 'controlCharacter', ''],
  ['kodi\0', 'controlCharacter', ''],
  ['./start.sh', 'relativePath', './start.sh'],
  ['A=1 bin/start.sh', 'relativePath', 'bin/start.sh'],
  ['MANGOHUD=1', 'missingProgram', ''],
  ['--scope', 'missingProgram', '--scope'],
  ["''", 'missingProgram', ''],
])('rejects %j as %s', (command, reason, token) => {
  expect(splitLauncherCommand(command)).toEqual({ isValid: false, reason, token });
});

test('rejects more than 500 characters', () => {
  expect(splitLauncherCommand('a'.repeat(501))).toMatchObject({ reason: 'tooLong' });
});

test('splits any formatted words back into themselves', () => {
  const property = fc.property(fc.array(wordArbitrary, { maxLength: 5 }), (programArguments) => {
    const words = ['game', ...programArguments];

    expect(splitLauncherCommand(formatLauncherCommand(words))).toEqual({ isValid: true, words });
  });

  fc.assert(property, { seed: 8747, numRuns: 1000 });
});

test('formats words so that sh passes them on unchanged', () => {
  const words = fc.sample(wordArbitrary, { seed: 8747, numRuns: 500 });

  const output = execFileSync('sh', ['-c', formatLauncherCommand(['printf', '%s\\n', ...words])]);

  expect(output.toString().split('\n').slice(0, -1)).toEqual(words);
});
