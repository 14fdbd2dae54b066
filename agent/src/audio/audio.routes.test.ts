import { createRouteClient } from '../testing/createRouteClient';
import { createTestHost } from '../testing/createTestHost';
import { listExecutedCommands, stubPrograms } from '../testing/stubPrograms';
import { createAudioRoutes } from './audio.routes';

const SINK = '@DEFAULT_AUDIO_SINK@';
const HDMI_NODE = { id: 52, info: { props: { 'media.class': 'Audio/Sink', 'node.name': 'hdmi' } } };
const DEFAULTS = { metadata: [{ key: 'default.audio.sink', value: { name: 'hdmi' } }] };

afterEach(() => jest.useRealTimers());

function setUpAudio(replies = {}) {
  const host = createTestHost({ '/usr/bin/wpctl': '' });
  stubPrograms(host, {
    'get-volume': 'Volume: 0.45\n',
    'pw-dump': JSON.stringify([DEFAULTS, HDMI_NODE]),
    ...replies,
  });
  return { host, client: createRouteClient(createAudioRoutes, host) };
}

/** Skips the time for which the agent waits for the change to take effect. */
async function postChange(client, route: string, request: object) {
  jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] });
  const response = client.post(`/audio/${route}`, request);
  await jest.advanceTimersByTimeAsync(2000);
  return response;
}

test.each([
  ['Volume: 0.57\n', { volumePct: 57, isMuted: false }],
  ['Volume: 0.00 [MUTED]\n', { volumePct: 0, isMuted: true }],
  ['Volume: 1.50\n', { volumePct: 150, isMuted: false }],
  ['', null],
])('reads the wpctl output %j', async (stdout, volume) => {
  const { body } = await setUpAudio({ 'get-volume': stdout }).client.get('/audio');

  expect(body).toMatchObject({ volume, outputs: [{ id: 'hdmi' }] });
});

test.each([
  ['volume', { volumePct: 30 }, ['set-volume', '--limit=1.00', SINK, '30%']],
  ['volume', { stepPct: 5 }, ['set-volume', '--limit=1.00', SINK, '5%+']],
  ['volume', { stepPct: -5 }, ['set-volume', '--limit=1.00', SINK, '5%-']],
  ['mute', { isMuted: true }, ['set-mute', SINK, '1']],
  ['mute', { isMuted: false }, ['set-mute', SINK, '0']],
  ['output', { outputId: 'hdmi' }, ['set-default', '52']],
])('POST /audio/%s with %j runs wpctl %j', async (route, request, expectedArguments) => {
  const { host, client } = setUpAudio();

  await postChange(client, route, request);

  expect(listExecutedCommands(host)).toContainEqual(['wpctl', ...expectedArguments]);
});

test('responds to a change with the level that the box reports', async () => {
  const { body } = await setUpAudio().client.post('/audio/volume', { volumePct: 46 });

  expect(body).toEqual({ volumePct: 45, isMuted: false });
});

test.each([
  [5, true],
  [-5, false],
])('a step of %d while muted unmutes: %s', async (stepPct, isUnmuted) => {
  const { host, client } = setUpAudio({
    'get-volume': 'Volume: 0.45 [MUTED]\n',
    'set-volume': async () => {
      stubPrograms(host, { 'get-volume': `Volume: 0.${45 + stepPct} [MUTED]\n` });
      return {};
    },
  });

  await postChange(client, 'volume', { stepPct });

  expect(listExecutedCommands(host).flat().includes('set-mute')).toBe(isUnmuted);
});

test.each([
  {},
  { volumePct: 101 },
  { volumePct: -1 },
  { stepPct: 0.5 },
  { stepPct: '5%+' },
  { volumePct: 5, stepPct: 5 },
])('refuses the volume request %j', async (request) => {
  const { body } = await setUpAudio().client.post('/audio/volume', request);

  expect(body).toMatchObject({ errorCode: 'invalid_request' });
});

test.each(['unplugged', '52', '--help'])('refuses the unlisted output %s', async (outputId) => {
  const { host, client } = setUpAudio();

  const { body } = await client.post('/audio/output', { outputId });

  expect(body).toMatchObject({ errorCode: 'not_found' });
  expect(listExecutedCommands(host)).toEqual([['pw-dump', '--no-colors']]);
});

test('responds with unsupported on a box without wpctl', async () => {
  const { body } = await createRouteClient(createAudioRoutes, createTestHost()).get('/audio');

  expect(body).toMatchObject({ errorCode: 'unsupported' });
});

test.each([
  ['volume', { volumePct: 30 }],
  ['volume', { stepPct: 5 }],
  ['mute', { isMuted: true }],
  ['output', { outputId: 'hdmi' }],
])(
  'POST /audio/%s with %j fails when wpctl exits with 0 and changes nothing',
  async (route, request) => {
    const { client } = setUpAudio({ 'pw-dump': JSON.stringify([HDMI_NODE]) });

    const { body } = await postChange(client, route, request);

    expect(body).toMatchObject({ errorCode: 'command_failed' });
  },
);

test.each([
  [5, '1.00', 100],
  [-5, '0.00', 0],
])('a step of %d at the limit %s succeeds', async (stepPct, level, volumePct) => {
  const { client } = setUpAudio({ 'get-volume': `Volume: ${level}\n` });

  const { body } = await client.post('/audio/volume', { stepPct });

  expect(body).toEqual({ volumePct, isMuted: false });
});
