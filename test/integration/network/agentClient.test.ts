import { fetchAgentInfo } from '@armrest/mobile/src/services/agent/api/info.api';
import { revokePairing } from '@armrest/mobile/src/services/agent/api/phones.api';
import { fetchTelemetry } from '@armrest/mobile/src/services/agent/api/telemetry.api';
import { MAX_CONNECTION_COUNT } from '@armrest/mobile/src/services/agent/connectionPool';
import { MAX_RESPONSE_BYTES } from '@armrest/mobile/src/services/network/httpResponseParser';
import { startPairedClient } from '../../support/agent/startPairedClient';
import { waitUntil } from '../../support/waitUntil';
import { respondWithBody, startTlsRelay, type RequestInterceptor } from './tlsRelay';

const TELEMETRY_PATH = '/v1/telemetry';

async function startRelayedClient() {
  const fixture = await startPairedClient();
  return { ...fixture, relay: await startTlsRelay(fixture, 'agent-key') };
}

test('reports the state of each requested unit', async () => {
  const { client } = await startPairedClient();
  const units = ['system/sddm.service', 'user/app-a\\x2db@1.service'];

  const { services } = await fetchTelemetry(client, units);

  expect(services?.map(({ unit }) => unit)).toEqual(units);
});

test('sends sequential requests on one connection', async () => {
  const { client, relay } = await startRelayedClient();

  await fetchTelemetry(client, []);
  await fetchAgentInfo(client);
  await fetchTelemetry(client, []);

  expect(relay.connectionCount).toBe(1);
});

test('completes 100 concurrent requests on a bounded number of connections', async () => {
  const { client, relay } = await startRelayedClient();

  await Promise.all(Array.from({ length: 100 }, () => fetchAgentInfo(client)));

  expect(relay.connectionCount).toBe(MAX_CONNECTION_COUNT);
});

test('sends zero application bytes to a peer with another fingerprint', async () => {
  const { network, simulatedBox, client } = await startPairedClient();
  const relay = await startTlsRelay({ network, simulatedBox }, 'another-key');
  const expectedError = { errorCode: 'fingerprint_mismatch' };

  await expect(fetchAgentInfo(client)).rejects.toMatchObject(expectedError);
  await expect(client.openWebSocket('/v1/input')).rejects.toMatchObject(expectedError);

  await waitUntil(() => relay.openSockets.size === 0);
  expect(relay).toMatchObject({ connectionCount: 2, receivedByteCount: 0 });
});

test('reports a revoked token on a request and on a WebSocket upgrade', async () => {
  const { client } = await startPairedClient();
  const expectedError = { errorCode: 'unauthorized' };

  await revokePairing(client);

  await expect(fetchAgentInfo(client)).rejects.toMatchObject(expectedError);
  await expect(client.openWebSocket('/v1/input')).rejects.toMatchObject(expectedError);
});

test('recovers when the agent stops mid-request and starts again', async () => {
  const { simulatedBox, client } = await startPairedClient();
  const response = client.sendRequest({ method: 'GET', path: '/v1/services' });
  // The command blocks until the request has settled, so the agent cannot answer first.
  const runSystemctl = jest.fn(() => response.catch(() => ({})));
  simulatedBox.machine.installProgram('systemctl', runSystemctl);
  await waitUntil(() => runSystemctl.mock.calls.length > 0);

  await simulatedBox.stopAgent();
  await expect(response).rejects.toMatchObject({ errorCode: 'no_response' });
  await simulatedBox.startAgent();

  await expect(fetchTelemetry(client, [])).resolves.toHaveProperty('at');
});

test.each<[string, string, RequestInterceptor]>([
  ['a half-open connection', 'no_response', (socket) => socket.pause()],
  [
    'a truncated response',
    'no_response',
    (socket) => socket.end('HTTP/1.1 200 OK\r\nContent-Length: 99\r\n\r\n{"at":'),
  ],
  ['an oversized response', 'invalid_response', respondWithBody('{', MAX_RESPONSE_BYTES + 1)],
  [
    'an oversized response without a length',
    'invalid_response',
    (socket) => socket.write(`HTTP/1.1 200 OK\r\n\r\n${'a'.repeat(MAX_RESPONSE_BYTES)}`),
  ],
  ['a response that is not HTTP', 'invalid_response', (socket) => socket.write('SSH-2.0-sshd\r\n')],
  ['an HTML page', 'invalid_response', respondWithBody('<h1>Router</h1>')],
  ['JSON of another schema', 'invalid_response', respondWithBody('{"status":"ok"}')],
])('reports %s as %s, and the next poll succeeds', async (_title, errorCode, interceptor) => {
  const { client, relay } = await startRelayedClient();
  await fetchAgentInfo(client);

  relay.interceptNextRequest(TELEMETRY_PATH, interceptor);

  await expect(fetchTelemetry(client, [])).rejects.toMatchObject({ errorCode });
  await expect(fetchTelemetry(client, [])).resolves.toHaveProperty('at');
});

test('ignores the fields and values that a newer agent adds', async () => {
  const { client, relay } = await startRelayedClient();
  const telemetry = await fetchTelemetry(client, []);
  const newerTelemetry = { ...telemetry, fanRpm: 1200, session: 'virtual-reality' };

  relay.interceptNextRequest(TELEMETRY_PATH, respondWithBody(JSON.stringify(newerTelemetry)));

  expect(await fetchTelemetry(client, [])).toEqual({ ...telemetry, session: 'unknown' });
});
