import { ACTION_TIMEOUT_MS } from '@armrest/shared';
import { createActionBox } from '../testing/createActionBox';

jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] });

test('fails when the launch exits with 0 and Steam does not start', async () => {
  const { client } = createActionBox({
    session: 'desktop',
    isSteamRunning: false,
    replies: { '-gamepadui': '' },
  });
  const response = client.post('/actions/open-big-picture');

  await jest.advanceTimersByTimeAsync(ACTION_TIMEOUT_MS);

  expect((await response).body).toMatchObject({ errorCode: 'command_failed' });
});

test('closing is accepted and not completed, because its effect cannot be observed', async () => {
  const { client } = createActionBox({ session: 'desktop' });

  expect((await client.post('/actions/close-big-picture')).body).toEqual({ outcome: 'accepted' });
});
