import { mediaStateSchema } from '@armrest/shared';
import fc from 'fast-check';
import { parseMediaPlayer } from './parseMediaPlayer';

function parseProperties(properties: object) {
  return parseMediaPlayer(JSON.stringify({ type: 'a{sv}', data: [properties] }), 'vlc');
}

test('reads the status, title, artists and capabilities', () => {
  const metadata = {
    'xesam:title': { type: 's', data: '夜のフェリー' },
    'xesam:artist': { type: 'as', data: ['Ana', 'Bo'] },
  };

  const player = parseProperties({
    PlaybackStatus: { type: 's', data: 'Paused' },
    Metadata: { type: 'a{sv}', data: metadata },
    CanGoNext: { type: 'b', data: true },
    CanGoPrevious: { type: 'b', data: false },
  });

  expect(player).toEqual({
    id: 'vlc',
    status: 'paused',
    title: '夜のフェリー',
    artist: 'Ana, Bo',
    canGoNext: true,
    canGoPrevious: false,
  });
});

test('reads a player without properties as stopped', () => {
  expect(parseProperties({})).toMatchObject({ status: 'stopped', title: null, canGoNext: false });
});

test.each([
  ['Ana', 'Ana'],
  [[''], null],
  [7, null],
])('reads the artist %j as %j', (data, expectedArtist) => {
  const player = parseProperties({ Metadata: { data: { 'xesam:artist': { data } } } });

  expect(player.artist).toBe(expectedArtist);
});

test('gives a valid player for properties of any type', () => {
  fc.assert(
    fc.property(fc.jsonValue(), (data) => {
      const Metadata = { data: { 'xesam:title': { data }, 'xesam:artist': { data } } };
      const player = parseProperties({ PlaybackStatus: { data }, CanGoNext: { data }, Metadata });

      expect(mediaStateSchema.parse({ player })).toEqual({ player });
    }),
    { seed: 1 },
  );
});
