import { actionListSchema } from '@armrest/shared';
import { createActionBox } from '../testing/createActionBox';
import { listExecutedCommands } from '../testing/stubPrograms';
import { formatUnitBlock } from '../testing/unitBlock';

const BOX_KINDS = ['SteamOS', 'Bazzite 43', 'CachyOS', 'ChimeraOS', 'plain Linux'] as const;

async function fetchActions(options = {}) {
  const { body } = await createActionBox(options).client.get('/actions');
  return actionListSchema.parse(body).actions;
}

test('gives each action its danger level', async () => {
  const actions = await fetchActions();

  expect(actions.map(({ id, danger }) => [id, danger])).toEqual([
    ['open-big-picture', 'safe'],
    ['close-big-picture', 'safe'],
    ['switch-to-game-mode', 'safe'],
    ['restart-display-session', 'disruptive'],
    ['restart-audio', 'disruptive'],
    ['switch-to-desktop', 'disruptive'],
    ['suspend', 'disruptive'],
    ['reboot', 'destructive'],
    ['power-off', 'destructive'],
  ]);
});

describe.each([
  ['open-big-picture', 'steam_not_installed', { boxKind: 'Linux without Steam' }],
  ['close-big-picture', 'steam_not_installed', { boxKind: 'Linux without Steam' }],
  ['close-big-picture', 'game_mode_active', { session: 'game' }],
  ['switch-to-game-mode', 'no_game_mode', { boxKind: 'plain Linux' }],
  ['switch-to-desktop', 'no_game_mode', { boxKind: 'plain Linux' }],
  [
    'restart-display-session',
    'no_display_manager',
    { replies: { show: formatUnitBlock({ LoadState: 'not-found' }) } },
  ],
  ['suspend', 'no_sleep_support', { replies: { busctl: '{"type":"s","data":["na"]}' } }],
])('%s with the unsupportedReason %s', (id, unsupportedReason, options) => {
  test('is listed as unsupported', async () => {
    expect(await fetchActions(options)).toContainEqual(
      expect.objectContaining({ id, isSupported: false, unsupportedReason }),
    );
  });

  test('is rejected', async () => {
    const { body } = await createActionBox(options).client.post(`/actions/${id}`);

    expect(body).toMatchObject({ errorCode: 'unsupported' });
  });
});

test('keeps every action available when the support checks time out', async () => {
  const rejectWithTimeout = () => Promise.reject(new Error('timed out'));
  const replies = {
    show: rejectWithTimeout,
    busctl: rejectWithTimeout,
    'get-default-login-mode': rejectWithTimeout,
  };

  const actions = await fetchActions({ session: 'desktop', replies });

  expect(actions.map(({ isSupported }) => isSupported)).toEqual(Array(9).fill(true));
});

test.each([
  ['SteamOS', 'switch-to-desktop', 'game', ['steamosctl', 'switch-to-desktop-mode']],
  ['SteamOS', 'switch-to-game-mode', 'desktop', ['steamosctl', 'switch-to-game-mode']],
  ['Bazzite 43', 'switch-to-desktop', 'game', ['steamos-session-select', 'plasma']],
  ['Bazzite 43', 'switch-to-game-mode', 'desktop', ['steamos-session-select', 'gamescope']],
  ['CachyOS', 'switch-to-desktop', 'game', ['steamos-session-select', 'plasma']],
  ['CachyOS', 'switch-to-game-mode', 'desktop', ['steamos-session-select', 'gamescope']],
  ['ChimeraOS', 'switch-to-desktop', 'game', ['steamos-session-select', 'desktop']],
  ['ChimeraOS', 'switch-to-game-mode', 'desktop', ['steamos-session-select', 'steam-plus']],
] as const)('on %s, %s from the %s session runs %j', async (boxKind, id, session, expectedArgv) => {
  const { host, client } = createActionBox({ boxKind, session });

  const { body } = await client.post(`/actions/${id}`);

  expect(listExecutedCommands(host).at(-1)).toEqual(expectedArgv);
  expect(body).toEqual({ outcome: 'completed' });
});

describe.each(BOX_KINDS)('on %s', (boxKind) => {
  const steamArgvPrefix = [
    'systemd-run',
    '--user',
    '--collect',
    '--description=armrest-launch',
    '--property=KillMode=process',
    '--',
    'steam',
  ];

  test.each([
    ['open-big-picture', [...steamArgvPrefix, 'steam://open/bigpicture']],
    ['close-big-picture', [...steamArgvPrefix, 'steam://close/bigpicture']],
    ['suspend', ['systemctl', '--no-ask-password', 'suspend']],
    ['reboot', ['systemctl', '--no-ask-password', 'reboot']],
    ['power-off', ['systemctl', '--no-ask-password', 'poweroff']],
  ])('%s runs %j', async (id, expectedArgv) => {
    const { host, client } = createActionBox({ boxKind, session: 'desktop' });

    const response = await client.post(`/actions/${id}`);
    await response.finishResponse();

    expect(listExecutedCommands(host).at(-1)).toEqual(expectedArgv);
  });

  test('open-big-picture starts a Steam that is not running', async () => {
    const { host, client } = createActionBox({
      boxKind,
      session: 'desktop',
      isSteamRunning: false,
    });

    await client.post('/actions/open-big-picture');

    expect(listExecutedCommands(host)).toEqual([[...steamArgvPrefix, '-gamepadui']]);
  });
});

test.each([
  ['switch-to-game-mode', { session: 'game' }],
  ['switch-to-desktop', { session: 'desktop' }],
  ['open-big-picture', { session: 'game' }],
  ['close-big-picture', { session: 'desktop', isSteamRunning: false }],
] as const)('%s runs nothing with %j', async (id, state) => {
  const { host, client } = createActionBox({ boxKind: 'CachyOS', ...state });

  const { body } = await client.post(`/actions/${id}`);

  expect(body).toEqual({ outcome: 'unchanged' });
  expect(host.runProgram).not.toHaveBeenCalled();
});

test.each(['hibernate', 'constructor'])('responds with not_found for the id %s', async (id) => {
  const { body } = await createActionBox().client.post(`/actions/${id}`);

  expect(body).toMatchObject({ errorCode: 'not_found' });
});

test('logs an action with the requesting device', async () => {
  const { host, client } = createActionBox();

  await client.post('/actions/restart-display-session');

  expect(host.writeLogLine).toHaveBeenCalledWith(
    'Action requested: actionId="restart-display-session" deviceId="phone-1" deviceName="Test phone"',
  );
});
