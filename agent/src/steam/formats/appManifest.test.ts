import fc from 'fast-check';
import { formatAppManifest } from '../../testing/steamFiles';
import { parseAppManifest } from './appManifest';

const NAME = 'Café "Étoile"™ \\ 星 {2}';
const MANIFEST = formatAppManifest(70, NAME, { installdir: 'Cafe', LastPlayed: 1_790_000_000 });

const parseText = (text: string) => parseAppManifest(Buffer.from(text));

test.each([
  ['as Steam writes it', MANIFEST],
  ['with CRLF line ends', MANIFEST.replaceAll('\n', '\r\n')],
  ['with a byte order mark', `\uFEFF${MANIFEST}`],
  ['with a comment', MANIFEST.replace('\t"name"', '// "name" "Old"\n\t"name"')],
  ['without a final line end', MANIFEST.trimEnd()],
  ['with keys in another case', MANIFEST.replace('appid', 'appID').replace('LastP', 'lastp')],
])('reads a manifest %s', (_description, text) => {
  expect(parseText(text)).toEqual({
    appId: 70,
    name: NAME,
    installDirectory: 'Cafe',
    isInstalled: true,
    lastPlayedS: 1_790_000_000,
    sizeBytes: 0,
    update: null,
  });
});

test.each([
  [4, true],
  [6, true],
  [1030, true],
  [1, false],
  [1026, false],
  [2052, false],
])('reads StateFlags %i as isInstalled=%s', (StateFlags, expected) => {
  expect(parseText(formatAppManifest(70, 'Game', { StateFlags })).isInstalled).toBe(expected);
});

test.each(['-5', '99999999999999999', 'yesterday'])('ignores LastPlayed %s', (LastPlayed) => {
  expect(parseText(formatAppManifest(70, 'Game', { LastPlayed })).lastPlayedS).toBe(0);
});

test('names a game after its directory when the name is empty', () => {
  expect(parseText(formatAppManifest(70, '', { installdir: 'Cafe' })).name).toBe('Cafe');
});

test('rejects a manifest that is truncated at any character', () => {
  const property = fc.property(fc.nat(MANIFEST.lastIndexOf('}')), (length) => {
    expect(() => parseText(MANIFEST.slice(0, length))).toThrow('truncated');
  });

  fc.assert(property, { seed: 8747 });
});
