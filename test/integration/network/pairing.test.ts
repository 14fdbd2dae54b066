import { createNodeSockets } from '@armrest/dev/network/nodeSockets';
import { SimulatedNetwork } from '@armrest/dev/network/simulatedNetwork';
import { SIMULATED_PIN } from '@armrest/dev/simulatedBox/boxProfiles';
import {
  pairWithAgent,
  requestPinDisplay,
} from '@armrest/mobile/src/services/pairing/pairing.service';
import { DEFAULT_AGENT_PORT, MAX_DEVICE_NAME_LENGTH } from '@armrest/shared';
import { startSimulatedBox } from '../../support/agent/startPairedClient';
import { waitUntil } from '../../support/waitUntil';
import { respondWithBody, startTlsRelay } from './tlsRelay';

const INCORRECT_PIN = '000000';
const PIN_LIFETIME_MS = 5 * 60_000;
const LOCK_DURATION_MS = 60_000;

async function startBoxWithOpenPin(deviceName = 'Test phone') {
  const network = new SimulatedNetwork();
  const simulatedBox = await startSimulatedBox(network);
  await simulatedBox.openPairing();
  const platform = { sockets: createNodeSockets(network), deviceName };
  const target = { ip: simulatedBox.ip, port: DEFAULT_AGENT_PORT };
  const submitPin = (pin: string) => pairWithAgent(platform, target, pin);
  return { network, simulatedBox, platform, target, submitPin };
}

test('returns the identity, the address and a token of the agent', async () => {
  const { simulatedBox, submitPin } = await startBoxWithOpenPin();

  expect(await submitPin(SIMULATED_PIN)).toMatchObject({
    hostname: 'bazzite.local',
    serviceName: simulatedBox.agent.advertisement.name,
    lastIp: simulatedBox.ip,
    port: DEFAULT_AGENT_PORT,
    certFingerprint: simulatedBox.agent.fingerprint,
    token: expect.any(String),
  });
});

test.each([
  ['Zoë’s 📱', 'Zoë’s 📱'],
  ['a'.repeat(MAX_DEVICE_NAME_LENGTH + 1), 'a'.repeat(MAX_DEVICE_NAME_LENGTH)],
])('pairs a phone that is named %s', async (deviceName, expectedName) => {
  const { simulatedBox, submitPin } = await startBoxWithOpenPin(deviceName);

  await submitPin(SIMULATED_PIN);

  expect(simulatedBox.agent.listDevices()).toMatchObject([{ name: expectedName }]);
});

test('reports an incorrect PIN, then pairs with the correct one', async () => {
  const { submitPin } = await startBoxWithOpenPin();

  await expect(submitPin(INCORRECT_PIN)).rejects.toMatchObject({ errorCode: 'incorrect_pin' });

  await expect(submitPin(SIMULATED_PIN)).resolves.toHaveProperty('token');
});

test('reports an expired PIN, then pairs with one that the phone requests', async () => {
  const { simulatedBox, platform, target, submitPin } = await startBoxWithOpenPin();
  simulatedBox.clockOffsetMs = PIN_LIFETIME_MS;
  await expect(submitPin(SIMULATED_PIN)).rejects.toMatchObject({ errorCode: 'pin_expired' });

  await requestPinDisplay(platform, target);

  await expect(submitPin(SIMULATED_PIN)).resolves.toHaveProperty('token');
});

test('reports the lock with its remaining time, then pairs after it', async () => {
  const { simulatedBox, submitPin } = await startBoxWithOpenPin();
  await Promise.allSettled(Array.from({ length: 5 }, () => submitPin(INCORRECT_PIN)));
  await expect(submitPin(SIMULATED_PIN)).rejects.toMatchObject({
    errorCode: 'pairing_locked',
    retryAfterS: expect.any(Number),
  });

  simulatedBox.clockOffsetMs = LOCK_DURATION_MS;

  await expect(submitPin(SIMULATED_PIN)).resolves.toHaveProperty('token');
});

test('reports a stopped agent as unreachable', async () => {
  const { simulatedBox, submitPin } = await startBoxWithOpenPin();

  await simulatedBox.stopAgent();

  await expect(submitPin(SIMULATED_PIN)).rejects.toMatchObject({ errorCode: 'unreachable' });
});

test("sends zero application bytes when the QR code's fingerprint does not match", async () => {
  const { network, simulatedBox, platform, target } = await startBoxWithOpenPin();
  const relay = await startTlsRelay({ network, simulatedBox }, 'another-key');
  const expectedFingerprint = simulatedBox.agent.fingerprint;

  const pairing = pairWithAgent(platform, { ...target, expectedFingerprint }, SIMULATED_PIN);

  await expect(pairing).rejects.toMatchObject({ errorCode: 'fingerprint_mismatch' });
  await waitUntil(() => relay.openSockets.size === 0);
  expect(relay).toMatchObject({ connectionCount: 1, receivedByteCount: 0 });
});

test('cannot pair through a relay with another key, even with the correct PIN', async () => {
  const { network, simulatedBox, submitPin } = await startBoxWithOpenPin();
  await startTlsRelay({ network, simulatedBox }, 'another-key');

  await expect(submitPin(SIMULATED_PIN)).rejects.toMatchObject({ errorCode: 'incorrect_pin' });

  expect(simulatedBox.agent.listDevices()).toEqual([]);
});

test.each([
  [
    'a confirmation that does not verify',
    'fingerprint_mismatch',
    '/v1/pairing/finish',
    { confirmationMac: '00'.repeat(32), token: 'a'.repeat(43) },
  ],
  [
    'a share that is not on the curve',
    'invalid_response',
    '/v1/pairing/start',
    { pairingId: '1', publicShare: `04${'11'.repeat(64)}` },
  ],
])('refuses %s as %s', async (_title, errorCode, path, body) => {
  const { network, simulatedBox, submitPin } = await startBoxWithOpenPin();
  const relay = await startTlsRelay({ network, simulatedBox }, 'agent-key');

  relay.interceptNextRequest(path, respondWithBody(JSON.stringify(body)));

  await expect(submitPin(SIMULATED_PIN)).rejects.toMatchObject({ errorCode });
});

test('keeps the token when the connection drops after the exchange', async () => {
  const { network, simulatedBox, submitPin } = await startBoxWithOpenPin();
  const relay = await startTlsRelay({ network, simulatedBox }, 'agent-key');

  relay.interceptNextRequest('/v1/info', (socket) => socket.destroy());

  await expect(submitPin(SIMULATED_PIN)).resolves.toHaveProperty('token');
  await waitUntil(() => relay.openSockets.size === 0);
  expect(relay.connectionCount).toBe(2);
});
