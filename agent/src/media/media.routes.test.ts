import { createRouteClient } from '../testing/createRouteClient';
import { createTestHost } from '../testing/createTestHost';
import { listExecutedCommands, stubPrograms } from '../testing/stubPrograms';
import { createMediaRoutes } from './media.routes';

const BUS_NAMES = [
  ':1.4',
  'org.kde.KWin',
  'org.mpris.MediaPlayer2.vlc',
  'org.mpris.MediaPlayer2.firefox',
];

function formatStatus(data: string) {
  return JSON.stringify({ type: 'a{sv}', data: [{ PlaybackStatus: { type: 's', data } }] });
}

function setUpPlayers(replies = {}) {
  const host = createTestHost();
  stubPrograms(host, {
    ListNames: JSON.stringify({ type: 'as', data: [BUS_NAMES] }),
    firefox: formatStatus('Paused'),
    vlc: formatStatus('Paused'),
    ...replies,
  });
  return { host, client: createRouteClient(createMediaRoutes, host) };
}

test.each([
  ['a playing player to a paused one', { vlc: formatStatus('Playing') }],
  ['a paused player to a stopped one', { firefox: formatStatus('Stopped') }],
  ['a player that responds to one that does not', { firefox: { exitCode: 1 } }],
])('prefers %s', async (_, replies) => {
  const { body } = await setUpPlayers(replies).client.get('/media');

  expect(body).toMatchObject({ player: { id: 'vlc' } });
});

test.each([
  ['none runs', { ListNames: '{"type":"as","data":[["org.freedesktop.DBus"]]}' }],
  ['all are idle', { firefox: formatStatus('Stopped'), vlc: formatStatus('Stopped') }],
])('reports no player when %s', async (_, replies) => {
  expect((await setUpPlayers(replies).client.get('/media')).body).toEqual({ player: null });
});

test('keeps showing the player that was paused from the phone', async () => {
  const { client } = setUpPlayers();

  await client.post('/media/play-pause', { playerId: 'vlc' });

  expect((await client.get('/media')).body).toMatchObject({ player: { id: 'vlc' } });
});

test.each([
  ['play-pause', 'PlayPause'],
  ['next', 'Next'],
  ['previous', 'Previous'],
])('%s calls the MPRIS method %s', async (command, methodName) => {
  const { host, client } = setUpPlayers();

  await client.post(`/media/${command}`, { playerId: 'vlc' });

  expect(listExecutedCommands(host)).toContainEqual([
    'busctl',
    '--user',
    '--json=short',
    '--timeout=1',
    'call',
    'org.mpris.MediaPlayer2.vlc',
    '/org/mpris/MediaPlayer2',
    'org.mpris.MediaPlayer2.Player',
    methodName,
  ]);
});

test.each(['spotify', 'org.kde.KWin', '--help'])(
  'refuses the unlisted player %s',
  async (playerId) => {
    const { host, client } = setUpPlayers();

    const { body } = await client.post('/media/next', { playerId });

    expect(body).toMatchObject({ errorCode: 'not_found' });
    expect(listExecutedCommands(host).map((argv) => argv.at(-1))).toEqual(['ListNames']);
  },
);

test('rejects an unknown command', async () => {
  const { body } = await setUpPlayers().client.post('/media/OpenUri', { playerId: 'vlc' });

  expect(body).toMatchObject({ errorCode: 'invalid_request' });
});
