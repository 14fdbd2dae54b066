import { fetchTelemetry } from './api/telemetry.api';
import { createTestClient, REQUEST } from './testing/createTestClient';

function formatErrorBody(errorCode: string) {
  return JSON.stringify({ errorCode, message: 'Refused' });
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('fails without a network call when the token is null', async () => {
  const { client, resolveService } = createTestClient(null);

  await expect(client.sendRequest(REQUEST)).rejects.toMatchObject({ errorCode: 'unauthorized' });
  expect(resolveService).not.toHaveBeenCalled();
});

test('percent-encodes each unit of a poll', async () => {
  const { client, socket } = createTestClient();

  void fetchTelemetry(client, ['system/a@1.service', 'user/b\\x2d&c.service']);
  await jest.advanceTimersByTimeAsync(0);

  expect(socket.writtenText).toContain(
    '?unit=system%2Fa%401.service&unit=user%2Fb%5Cx2d%26c.service ',
  );
});

test.each([
  [401, formatErrorBody('unauthorized'), 'unauthorized', 1],
  [401, '<h1>Sign in</h1>', 'invalid_response', 0],
  [401, '', 'invalid_response', 0],
  [403, formatErrorBody('unauthorized'), 'invalid_response', 0],
  [403, formatErrorBody('not_allowed'), 'not_allowed', 0],
  [418, formatErrorBody('code_of_a_newer_agent'), 'internal_error', 0],
])(
  'maps status %i with body %j to %s and calls onUnauthorized %i times',
  async (statusCode, body, errorCode, callCount) => {
    const { client, emitResponse, onUnauthorized } = createTestClient();

    const response = client.sendRequest(REQUEST);
    await emitResponse(statusCode, body);

    await expect(response).rejects.toMatchObject({ name: 'AgentError', errorCode });
    expect(onUnauthorized).toHaveBeenCalledTimes(callCount);
  },
);

test.each([
  [401, 'unauthorized', 1],
  [429, 'rate_limited', 0],
  [200, 'invalid_response', 0],
])(
  'maps an upgrade refused with status %i to %s and calls onUnauthorized %i times',
  async (statusCode, errorCode, callCount) => {
    const { client, emitResponse, onUnauthorized } = createTestClient();

    const opening = client.openWebSocket('/v1/input');
    await emitResponse(statusCode, '');

    await expect(opening).rejects.toMatchObject({ name: 'AgentError', errorCode });
    expect(onUnauthorized).toHaveBeenCalledTimes(callCount);
  },
);
