import type { RunningAgent } from '../startAgent';
import { createTestHost } from '../testing/createTestHost';
import { pairDevice, pairGuest, sendRequest, startTestAgent } from '../testing/startTestAgent';

const MAX_BODY_BYTES = 64 * 1024;

async function createRevokedToken(agent: RunningAgent): Promise<string> {
  const token = await pairDevice(agent);
  agent.revokeDevice(agent.listDevices()[0].id);
  return token;
}

function requestRoutes(agent: RunningAgent, routes: RunningAgent['routes'], token?: string) {
  return Promise.all(
    routes.map(async ({ method, path }) => {
      const route = `${method} ${path.replace(/:[^/]+/g, '1')}`;
      return { route, ...(await sendRequest(agent, route, { token })) };
    }),
  );
}

async function listAccessibleRoutes(agent: RunningAgent, token?: string): Promise<string[]> {
  const results = await requestRoutes(agent, agent.routes, token);
  return results
    .filter(({ status, body }) => status !== 401 || body.errorCode !== 'unauthorized')
    .map(({ route }) => route);
}

test.each([
  ['missing', () => undefined],
  ['nonexistent', () => 'f'.repeat(64)],
  ['revoked', createRevokedToken],
])('every route but the three pairing routes rejects a %s token', async (_kind, createToken) => {
  const agent = await startTestAgent();
  const token = await createToken(agent);
  await pairDevice(agent, 'Another phone');

  expect(agent.routes).toContainEqual({ method: 'GET', path: '/v1/input' });
  expect(await listAccessibleRoutes(agent, token)).toEqual([
    'POST /v1/pairing/pin',
    'POST /v1/pairing/start',
    'POST /v1/pairing/finish',
  ]);
});

test('refuses a guest every route but the input channel and those of pairing', async () => {
  const agent = await startTestAgent();
  const token = await pairGuest(agent, await pairDevice(agent));
  // `DELETE /v1/pairing` would revoke the token for the other requests.
  const routes = agent.routes.filter(
    ({ method, path }) => `${method} ${path}` !== 'DELETE /v1/pairing',
  );

  const results = await requestRoutes(agent, routes, token);

  const allowedResults = results.filter(
    ({ status, body }) =>
      status !== 403 || !JSON.stringify(body).includes('not allowed for a guest'),
  );
  expect(allowedResults.map(({ route }) => route)).toEqual([
    'POST /v1/pairing/pin',
    'POST /v1/pairing/start',
    'POST /v1/pairing/finish',
    'GET /v1/input',
  ]);
});

test('lets a guest revoke its own token', async () => {
  const agent = await startTestAgent();
  const token = await pairGuest(agent, await pairDevice(agent));

  await sendRequest(agent, 'DELETE /v1/pairing', { token });

  expect(agent.listDevices()).toMatchObject([{ access: 'full' }]);
});

test('revokes only the token of the phone that unpairs', async () => {
  const agent = await startTestAgent();
  const token = await pairDevice(agent, 'First phone');
  await pairDevice(agent, 'Second phone');

  const response = await sendRequest(agent, 'DELETE /v1/pairing', { token });

  expect(response).toEqual({ status: 204, body: null });
  expect(agent.listDevices()).toMatchObject([{ name: 'Second phone' }]);
});

test('responds to an unknown route with not_found', async () => {
  const agent = await startTestAgent();

  const response = await sendRequest(agent, 'GET /v1/nothing', { token: await pairDevice(agent) });

  expect(response).toEqual({
    status: 404,
    body: { errorCode: 'not_found', message: 'No such route: method=GET path=/v1/nothing' },
  });
});

test('logs the cause of an internal error and keeps it out of the response', async () => {
  const host = createTestHost();
  const agent = await startTestAgent(host);
  jest.spyOn(host, 'generatePin').mockImplementation(() => {
    throw new Error('private detail');
  });

  const response = await sendRequest(agent, 'POST /v1/pairing/pin');

  expect(response).toEqual({
    status: 500,
    body: { errorCode: 'internal_error', message: expect.not.stringContaining('private detail') },
  });
  expect(host.writeLogLine).toHaveBeenCalledWith(
    expect.stringContaining('private detail'),
    'error',
  );
});

test.each([
  [MAX_BODY_BYTES, {}, 400, 'invalid_request'],
  [MAX_BODY_BYTES + 1, {}, 413, 'payload_too_large'],
  [MAX_BODY_BYTES + 1, { 'Transfer-Encoding': 'chunked' }, 413, 'payload_too_large'],
])(
  'responds to %i bytes with headers %j with %i',
  async (byteCount, headers, status, errorCode) => {
    const agent = await startTestAgent();

    const body = 'x'.repeat(byteCount);
    const response = await sendRequest(agent, 'POST /v1/pairing/start', { body, headers });

    expect(response).toMatchObject({ status, body: { errorCode } });
  },
);
