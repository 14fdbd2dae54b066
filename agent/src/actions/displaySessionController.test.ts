import { ACTION_TIMEOUT_MS } from '@armrest/shared';
import { createActionBox } from '../testing/createActionBox';
import { listExecutedCommands } from '../testing/stubPrograms';

const RESTART_PATH = '/actions/restart-display-session';
const SWITCH_PATH = '/actions/switch-to-desktop';
const GAME_MODE_PATH = '/actions/switch-to-game-mode';
const INEFFECTIVE_SWITCHER = { replies: { 'steamosctl switch': '' } };

jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] });

test('completes a switch once the new session has run for 10 s', async () => {
  const { client, replaceSession } = createActionBox(INEFFECTIVE_SWITCHER);
  const onResponse = jest.fn(({ body }) => body);
  const response = client.post(SWITCH_PATH).then(onResponse);
  await jest.advanceTimersByTimeAsync(5000);
  replaceSession('desktop');
  await jest.advanceTimersByTimeAsync(9000);
  expect(onResponse).not.toHaveBeenCalled();

  await jest.advanceTimersByTimeAsync(2000);

  expect(await response).toEqual({ outcome: 'completed' });
});

test('fails and logs the cause when gamescope runs for 3 s and the desktop returns', async () => {
  const { host, client, replaceSession } = createActionBox({
    ...INEFFECTIVE_SWITCHER,
    session: 'desktop',
  });
  const response = client.post(GAME_MODE_PATH);
  await jest.advanceTimersByTimeAsync(1000);
  replaceSession('game');
  await jest.advanceTimersByTimeAsync(3000);

  replaceSession('desktop');
  await jest.advanceTimersByTimeAsync(11_000);

  expect((await response).body).toMatchObject({ errorCode: 'command_failed' });
  expect(host.writeLogLine).toHaveBeenLastCalledWith(
    expect.stringContaining('expectedSession=game currentSession=desktop'),
    'error',
  );
});

test('fails when Game Mode starts without Steam', async () => {
  const { client, replaceSession } = createActionBox({ replies: { restart: '' } });
  const response = client.post(RESTART_PATH);
  await jest.advanceTimersByTimeAsync(1000);

  replaceSession('game', { hasSteam: false });
  await jest.advanceTimersByTimeAsync(ACTION_TIMEOUT_MS);

  expect((await response).body).toMatchObject({ errorCode: 'command_failed' });
});

describe.each(['SteamOS', 'plain Linux'] as const)('a restart on %s', (boxKind) => {
  test('restarts the display manager and completes with the new session', async () => {
    const { host, client } = createActionBox({ boxKind });
    const response = client.post(RESTART_PATH);

    await jest.advanceTimersByTimeAsync(11_000);

    expect((await response).body).toEqual({ outcome: 'completed' });
    expect(listExecutedCommands(host)).toContainEqual([
      'systemctl',
      '--no-ask-password',
      'restart',
      'display-manager.service',
    ]);
  });

  test('fails when it exits with 0 and no new session follows', async () => {
    const response = createActionBox({ boxKind, replies: { restart: '' } }).client.post(
      RESTART_PATH,
    );

    await jest.advanceTimersByTimeAsync(ACTION_TIMEOUT_MS);

    expect((await response).body).toMatchObject({ errorCode: 'command_failed' });
  });
});

test('fails within the request timeout when the new session never starts', async () => {
  const response = createActionBox(INEFFECTIVE_SWITCHER).client.post(SWITCH_PATH);

  await jest.advanceTimersByTimeAsync(ACTION_TIMEOUT_MS);

  expect((await response).body).toMatchObject({
    errorCode: 'command_failed',
    message: expect.stringContaining('expectedSession=desktop'),
  });
});

test.each([
  [SWITCH_PATH, 429],
  [RESTART_PATH, 429],
  ['/actions/reboot', 200],
])('responds to %s with status %d while a switch is in progress', async (path, expectedStatus) => {
  const { client } = createActionBox(INEFFECTIVE_SWITCHER);
  const pendingSwitch = client.post(SWITCH_PATH);
  await jest.advanceTimersByTimeAsync(1000);

  const { status } = await client.post(path);
  await Promise.all([pendingSwitch, jest.runAllTimersAsync()]);

  expect(status).toBe(expectedStatus);
});

test.each([
  [RESTART_PATH, RESTART_PATH, 'game'],
  [SWITCH_PATH, RESTART_PATH, 'game'],
  [RESTART_PATH, GAME_MODE_PATH, 'desktop'],
  [SWITCH_PATH, GAME_MODE_PATH, 'desktop'],
] as const)('rate-limits %s 30 s after %s', async (path, previousPath, session) => {
  const { client } = createActionBox({ session });
  await client.post(previousPath);
  jest.advanceTimersByTime(30_000);

  const { body } = await client.post(path);

  expect(body).toMatchObject({ errorCode: 'rate_limited', retryAfterS: 60 });
});

test('rate-limits a second start of a Game Mode that fell back to the desktop', async () => {
  const { client, replaceSession } = createActionBox({ session: 'desktop' });
  await client.post(GAME_MODE_PATH);
  replaceSession('desktop');

  expect((await client.post(GAME_MODE_PATH)).body).toMatchObject({ errorCode: 'rate_limited' });
});

test('returns to Game Mode immediately after a switch to the desktop', async () => {
  const { client } = createActionBox();
  await client.post(SWITCH_PATH);

  expect((await client.post(GAME_MODE_PATH)).body).toEqual({ outcome: 'completed' });
});

test('switches to the desktop immediately when Steam fails after a restart', async () => {
  const { client, replaceSession } = createActionBox();
  await client.post(RESTART_PATH);
  replaceSession('game', { hasSteam: false });

  expect((await client.post(SWITCH_PATH)).body).toEqual({ outcome: 'completed' });
});

test.each([
  ['90 s have passed', 90_000],
  ['the clock was set back by an hour', -3_600_000],
])('restarts again after %s', async (_, clockChangeMs) => {
  const { client } = createActionBox();
  await client.post(RESTART_PATH);
  jest.setSystemTime(Date.now() + clockChangeMs);

  expect((await client.post(RESTART_PATH)).body).toEqual({ outcome: 'completed' });
});

test('runs one of two simultaneous restarts', async () => {
  const { client } = createActionBox();

  const responses = await Promise.all([client.post(RESTART_PATH), client.post(RESTART_PATH)]);

  expect(responses.map(({ status }) => status).sort()).toEqual([200, 429]);
});

test.each([
  ['Access denied', 'permission_denied'],
  ['Job for sddm.service failed', 'rate_limited'],
])(
  'after a restart that ended with "%s", responds to the next with %s',
  async (stderr, errorCode) => {
    const { client } = createActionBox({ replies: { restart: { exitCode: 1, stderr } } });
    await client.post(RESTART_PATH);

    expect((await client.post(RESTART_PATH)).body).toMatchObject({ errorCode });
  },
);
