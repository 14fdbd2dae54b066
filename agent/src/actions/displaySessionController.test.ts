import { ACTION_TIMEOUT_MS } from '@armrest/shared';
import { createActionBox } from '../testing/createActionBox';
import { writeHostFiles } from '../testing/createTestHost';
import { buildProcessFiles } from '../testing/processFiles';

const RESTART_PATH = '/actions/restart-display-session';
const SWITCH_PATH = '/actions/switch-to-desktop';
const INEFFECTIVE_SWITCHER = { replies: { 'steamosctl switch': '' } };

jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] });

test('reports a switch only once the new session runs', async () => {
  const { host, client } = createActionBox(INEFFECTIVE_SWITCHER);
  const onResponse = jest.fn(({ body }) => body);
  const response = client.post(SWITCH_PATH).then(onResponse);
  await jest.advanceTimersByTimeAsync(10_000);
  expect(onResponse).not.toHaveBeenCalled();

  writeHostFiles(host, buildProcessFiles({ processId: 10, name: 'kwin_wayland' }));
  await jest.advanceTimersByTimeAsync(250);

  expect(await response).toEqual({ outcome: 'completed' });
});

test('fails within the request timeout when the new session never starts', async () => {
  const response = createActionBox(INEFFECTIVE_SWITCHER).client.post(SWITCH_PATH);

  await jest.advanceTimersByTimeAsync(ACTION_TIMEOUT_MS);

  expect((await response).body).toMatchObject({
    errorCode: 'command_failed',
    message: expect.stringContaining('targetSession=desktop'),
  });
});

test.each([
  [SWITCH_PATH, 429],
  [RESTART_PATH, 429],
  ['/actions/reboot', 200],
])('answers %s with status %d while a switch is in progress', async (path, expectedStatus) => {
  const { client } = createActionBox(INEFFECTIVE_SWITCHER);
  const pendingSwitch = client.post(SWITCH_PATH);
  await jest.advanceTimersByTimeAsync(1000);

  const { status } = await client.post(path);
  await Promise.all([pendingSwitch, jest.runAllTimersAsync()]);

  expect(status).toBe(expectedStatus);
});

test('refuses a restart 30 s after the last one and says when to retry', async () => {
  const { client } = createActionBox();
  await client.post(RESTART_PATH);
  jest.advanceTimersByTime(30_000);

  const { body } = await client.post(RESTART_PATH);

  expect(body).toMatchObject({ errorCode: 'rate_limited', retryAfterS: 60 });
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
])('after a restart that ended with "%s", answers the next with %s', async (stderr, errorCode) => {
  const { client } = createActionBox({ replies: { restart: { exitCode: 1, stderr } } });
  await client.post(RESTART_PATH);

  expect((await client.post(RESTART_PATH)).body).toMatchObject({ errorCode });
});
