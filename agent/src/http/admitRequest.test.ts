import { once } from 'node:events';
import { connect as connectTcp } from 'node:net';
import timers from 'node:timers/promises';
import { connect as connectTls } from 'node:tls';
import { pairDevice, sendRequest, startTestAgent } from '../testing/startTestAgent';

const INTERVAL_FUNCTIONS = { authenticated: 'setImmediate', anonymous: 'setTimeout' } as const;
const WRONG_TOKEN = 'f'.repeat(64);

function encodeRequest(route: string, token: string): string {
  return `${route} HTTP/1.1\r\nHost: box\r\nAuthorization: Bearer ${token}\r\n\r\n`;
}

/** The queue admits one more request, and the others after `resumeQueue`. */
async function startWithPausedQueue(queueName: keyof typeof INTERVAL_FUNCTIONS) {
  const agent = await startTestAgent();
  const token = await pairDevice(agent);
  let resumeQueue: () => void;
  const interval = new Promise<void>((resolve) => (resumeQueue = resolve));
  jest.spyOn(timers, INTERVAL_FUNCTIONS[queueName]).mockReturnValue(interval);

  /** Resolves at the first response, when the agent has also read the other requests. */
  async function pipelineRequests(...requests: string[]) {
    const socket = connectTls(agent.port, '127.0.0.1', { rejectUnauthorized: false });
    socket.setEncoding('utf8').write(requests.join(''));
    await once(socket, 'data');
    return socket;
  }
  return { agent, token, resumeQueue, pipelineRequests };
}

afterEach(() => jest.restoreAllMocks());

test('waits 5 ms after a request with a wrong token', async () => {
  const { agent } = await startWithPausedQueue('anonymous');

  await sendRequest(agent, 'GET /v1/info', { token: WRONG_TOKEN });

  expect(timers.setTimeout).toHaveBeenCalledWith(5);
});

test('serves a paired phone while anonymous requests are queued', async () => {
  const { agent, token, pipelineRequests } = await startWithPausedQueue('anonymous');
  const request = encodeRequest('GET /v1/info', WRONG_TOKEN);
  await pipelineRequests(request, request);

  const response = await sendRequest(agent, 'GET /v1/info', { token });

  expect(response.status).toBe(200);
});

test('refuses a token that was revoked while its request was queued', async () => {
  const { agent, token, resumeQueue, pipelineRequests } =
    await startWithPausedQueue('authenticated');
  const request = encodeRequest('GET /v1/info', token);
  const socket = await pipelineRequests(request, request);

  agent.revokeDevice(agent.listDevices()[0].id);
  resumeQueue();

  expect(await once(socket, 'data')).toEqual([expect.stringContaining('HTTP/1.1 401')]);
});

test('does not run a queued request whose connection has closed', async () => {
  const { agent, token, resumeQueue, pipelineRequests } =
    await startWithPausedQueue('authenticated');
  const socket = await pipelineRequests(
    encodeRequest('GET /v1/info', token),
    encodeRequest('DELETE /v1/pairing', token),
  );

  // The agent closes the connection at these bytes, so it does so before the client's event.
  socket.write('\0');
  await once(socket, 'close');
  resumeQueue();

  expect(await sendRequest(agent, 'GET /v1/info', { token })).toMatchObject({ status: 200 });
});

test('does not evict a connection while its first authenticated request is queued', async () => {
  const { agent, token, pipelineRequests } = await startWithPausedQueue('authenticated');
  await sendRequest(agent, 'GET /v1/info', { token });
  const phoneSocket = await pipelineRequests(
    encodeRequest('GET /v1/info', WRONG_TOKEN),
    encodeRequest('GET /v1/info', token),
  );

  const silentSockets = Array.from({ length: 128 }, () => connectTcp(agent.port, '127.0.0.1'));
  await Promise.race([phoneSocket, ...silentSockets].map((socket) => once(socket, 'close')));

  expect(phoneSocket.destroyed).toBe(false);
});
