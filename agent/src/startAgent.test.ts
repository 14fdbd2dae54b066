import { createHash } from 'node:crypto';
import { once } from 'node:events';
import { readFileSync, statSync } from 'node:fs';
import { connect } from 'node:tls';
import { agentInfoSchema } from '@armrest/shared';
import { resolveHostPath } from './host/hostFiles';
import { startAgent } from './startAgent';
import { createTestHost } from './testing/createTestHost';
import { pairDevice, sendRequest, startTestAgent } from './testing/startTestAgent';

const STATE_PATH = '/home/deck/.config/armrest/state.json';
const SOCKET_PATH = '/run/user/1000/armrest.sock';

test('presents an RSA-2048 key over TLS 1.2 whose SPKI hash is the fingerprint', async () => {
  const { port, fingerprint } = await startTestAgent();

  const socket = connect(port, '127.0.0.1', { rejectUnauthorized: false, maxVersion: 'TLSv1.2' });
  await once(socket, 'secureConnect');
  const { bits, pubkey } = socket.getPeerCertificate();
  socket.destroy();

  expect(bits).toBe(2048);
  expect(createHash('sha256').update(pubkey).digest('hex')).toBe(fingerprint);
});

test('keeps its key and the tokens across a restart', async () => {
  const host = createTestHost();
  const firstAgent = await startTestAgent(host);
  const token = await pairDevice(firstAgent);
  await firstAgent.stop();

  const agent = await startTestAgent(host);

  expect(agent.fingerprint).toBe(firstAgent.fingerprint);
  expect(await sendRequest(agent, 'GET /v1/info', { token })).toMatchObject({ status: 200 });
});

test('describes itself with a service name that ends in its fingerprint prefix', async () => {
  const agent = await startTestAgent();

  const { body } = await sendRequest(agent, 'GET /v1/info', { token: await pairDevice(agent) });

  expect(agentInfoSchema.parse(body)).toMatchObject({
    hostname: 'testbox',
    serviceName: `testbox-${agent.fingerprint.slice(0, 6)}`,
    capabilities: expect.arrayContaining(['input', 'telemetry']),
  });
});

test('neither advertises nor runs a program when it starts on loopback', async () => {
  const host = createTestHost();

  await startTestAgent(host);

  expect(host.advertiseService).not.toHaveBeenCalled();
  expect(host.runProgram).not.toHaveBeenCalled();
});

test.each([STATE_PATH, SOCKET_PATH])('restricts %s to its owner', async (path) => {
  const host = createTestHost();

  await startTestAgent(host);

  expect(statSync(resolveHostPath(host, path)).mode & 0o777).toBe(0o600);
});

test('reports a damaged key and keeps the file', async () => {
  const tlsIdentity = { privateKey: 'truncated', certificate: 'truncated' };
  const content = JSON.stringify({ formatVersion: 1, tlsIdentity, devices: [], pinFailures: null });
  const host = createTestHost({ [STATE_PATH]: content });

  await expect(startTestAgent(host)).rejects.toThrow(/State file is damaged.*not a PEM key pair/);

  expect(readFileSync(resolveHostPath(host, STATE_PATH), 'utf8')).toBe(content);
});

test('fails to start while another agent is running', async () => {
  const host = createTestHost();
  await startTestAgent(host);

  await expect(startTestAgent(host)).rejects.toThrow('already running for the user deck');
});

test('replaces the socket file that a killed agent left', async () => {
  const host = createTestHost({ [SOCKET_PATH]: '' });

  await startTestAgent(host);

  expect(statSync(resolveHostPath(host, SOCKET_PATH)).isSocket()).toBe(true);
});

test('reports a port that is in use', async () => {
  const { port } = await startTestAgent();

  const started = startAgent(createTestHost(), { bindAddress: '127.0.0.1', port });

  await expect(started).rejects.toThrow(`Cannot listen: host=127.0.0.1 port=${port}`);
});
