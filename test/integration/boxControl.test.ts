import { CAPABILITIES } from '@armrest/agent/src/capabilities';
import { createRouteClient } from '@armrest/agent/src/testing/createRouteClient';
import { createTestHost } from '@armrest/agent/src/testing/createTestHost';
import { AudioSimulator } from '@armrest/dev/simulatedBox/audio/audioSimulator';
import { BAZZITE_PC, DOCKED_HANDHELD } from '@armrest/dev/simulatedBox/boxProfiles';
import { SimulatedMachine } from '@armrest/dev/simulatedBox/simulatedMachine';
import { SteamSimulator } from '@armrest/dev/simulatedBox/steam/steamSimulator';
import { SystemdSimulator } from '@armrest/dev/simulatedBox/systemd/systemdSimulator';
import { GAME_MODE_UNIT } from '@armrest/dev/simulatedBox/systemd/unitCatalog';
import { audioStateSchema, logPageSchema, serviceListSchema } from '@armrest/shared';

let machine: SimulatedMachine;

afterEach(() => machine.removePath('/'));

function setUpBox(capability: string, profile = BAZZITE_PC) {
  machine = new SimulatedMachine(profile);
  const host = createTestHost(
    {},
    { rootDirectory: machine.rootDirectory, runProgram: (request) => machine.runProgram(request) },
  );
  const systemd = new SystemdSimulator(machine);
  return {
    systemd,
    steam: new SteamSimulator(machine),
    audio: new AudioSimulator(machine, systemd),
    client: createRouteClient(CAPABILITIES[capability], host),
  };
}

test('lists the failed service, then the three that a new box watches', async () => {
  const { client, systemd } = setUpBox('services');
  systemd.addUnits(500);

  const { services } = serviceListSchema.parse((await client.get('/services')).body);

  expect(services.slice(0, 4).map(({ unit }) => unit)).toEqual([
    'user/sunshine.service',
    'user/armrest-agent.service',
    GAME_MODE_UNIT,
    'system/sddm.service',
  ]);
});

test('pages a log without a gap or a duplicate while new lines arrive', async () => {
  const { client, systemd } = setUpBox('logs');
  const unit = 'system/sshd.service';
  const messages = Array.from({ length: 400 }, (_, index) => `Line ${index}`);
  systemd.appendJournalLines(unit, messages);

  const newestPage = logPageSchema.parse((await client.get(`/logs?unit=${unit}`)).body);
  systemd.appendJournalLines(unit, ['A later line']);
  const query = new URLSearchParams({ unit, cursor: String(newestPage.nextCursor) });
  const olderPage = logPageSchema.parse((await client.get(`/logs?${query}`)).body);

  const lines = [...newestPage.lines, ...olderPage.lines];
  expect(lines.map(({ message }) => message)).toEqual(messages.toReversed());
  expect(olderPage.nextCursor).toBeNull();
});

test("keeps only the errors of a failed service's log", async () => {
  const { client } = setUpBox('logs');

  const { body } = await client.get('/logs?unit=user/sunshine.service&maxPriority=3');

  expect(body).toMatchObject({
    lines: [{ priority: 3 }, { message: 'Could not open encoder: no usable device' }],
  });
});

test('reports missing journal access instead of an empty log', async () => {
  const { client, systemd } = setUpBox('logs');
  systemd.setJournalAccessDenied(true);

  const { body } = await client.get('/logs?unit=system/sddm.service');

  expect(body).toMatchObject({ errorCode: 'permission_denied' });
});

test.each([BAZZITE_PC, DOCKED_HANDHELD])(
  'switches the $kind to Desktop and back',
  async (profile) => {
    const { client, systemd } = setUpBox('actions', profile);
    const onSessionChanged = jest.fn();
    machine.on('sessionChanged', onSessionChanged);

    await client.post('/actions/switch-to-desktop');
    const { body } = await client.post('/actions/switch-to-game-mode');

    expect(body).toMatchObject({ outcome: 'completed' });
    expect(onSessionChanged.mock.calls).toEqual([['desktop'], ['game']]);
    expect(systemd.getRecordedActions()).toEqual(['switch-to-desktop', 'switch-to-game-mode']);
  },
);

test.each([
  [false, 200, [['poweroff']]],
  [true, 403, []],
])(
  'with isPolkitDenied=%s, answers Power off with %d and requests %j',
  async (isDenied, status, expectedRequests) => {
    const { client, systemd } = setUpBox('actions');
    const onPowerRequested = jest.fn();
    machine.on('powerRequested', onPowerRequested);
    systemd.setPolkitDenied(isDenied);

    const response = await client.post('/actions/power-off');
    await response.finishResponse();

    expect(response.status).toBe(status);
    expect(onPowerRequested.mock.calls).toEqual(expectedRequests);
  },
);

test('moves the sound back to HDMI', async () => {
  const { client, audio } = setUpBox('audio');
  audio.setActiveOutput('analog');
  const { outputs } = audioStateSchema.parse((await client.get('/audio')).body);

  await client.post('/audio/output', { outputId: outputs.find(({ kind }) => kind === 'hdmi')?.id });

  expect(audio.getActiveOutputName()).toBe('Digital Stereo (HDMI)');
});

test('unmutes when the volume is stepped up', async () => {
  const { client, audio } = setUpBox('audio');
  await client.post('/audio/mute', { isMuted: true });

  await client.post('/audio/volume', { stepPct: 5 });

  expect(audio.getVolume()).toEqual({ volumePct: 50, isMuted: false });
});

test('applies each of five overlapping volume steps', async () => {
  const { client, audio } = setUpBox('audio');

  await Promise.all(Array.from({ length: 5 }, () => client.post('/audio/volume', { stepPct: 5 })));

  expect(audio.getVolume().volumePct).toBe(70);
});

test.each([
  [130, 5, 130],
  [130, -5, 125],
  [98, 5, 100],
])('from volumePct=%d, a step of %d gives %d', async (volumePct, stepPct, expectedPct) => {
  const { client, audio } = setUpBox('audio');
  audio.setVolume(volumePct);

  await client.post('/audio/volume', { stepPct });

  expect(audio.getVolume().volumePct).toBe(expectedPct);
});

describe('with an HDMI sink that sends volume over CEC', () => {
  function setUpSteamMachine() {
    const box = setUpBox('audio');
    box.audio.hasCecVolume = true;
    return box;
  }

  test.each([
    ['volume', { stepPct: 5 }, { level: 21, isMuted: false }],
    ['volume', { stepPct: -5 }, { level: 19, isMuted: false }],
    ['mute', { isMuted: true }, { level: 20, isMuted: true }],
  ])('POST /audio/%s with %j changes the TV to %j', async (route, request, expectedVolume) => {
    const { client, audio } = setUpSteamMachine();

    const { body } = await client.post(`/audio/${route}`, request);

    expect(audio.cecDeviceVolume).toEqual(expectedVolume);
    expect(body).toMatchObject({ isRelative: true });
  });

  test('rejects an absolute level as unsupported', async () => {
    const { body } = await setUpSteamMachine().client.post('/audio/volume', { volumePct: 30 });

    expect(body).toMatchObject({ errorCode: 'unsupported' });
  });

  test('keeps the percentage of another output', async () => {
    const { client, audio } = setUpSteamMachine();
    audio.setActiveOutput('bluetooth');

    const { body } = await client.post('/audio/volume', { stepPct: 5 });

    expect(body).toEqual({ volumePct: 35, isMuted: false });
  });
});

test('answers Next with the title of the new track', async () => {
  const { client, audio } = setUpBox('media');
  audio.startMediaPlayer();

  const { body } = await client.post('/media/next', { playerId: 'jukebox' });

  expect(body).toMatchObject({ player: { status: 'playing', title: 'Night Ferry' } });
});

test('reports no player after it exits', async () => {
  const { client, audio } = setUpBox('media');
  audio.startMediaPlayer();

  audio.stopMediaPlayer();

  expect((await client.get('/media')).body).toEqual({ player: null });
});
