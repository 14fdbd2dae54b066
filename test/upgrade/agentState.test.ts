import { readFileSync } from 'node:fs';
import { listAllowedLaunchers } from '@armrest/agent/src/launchers/launcherAllowlist';
import { computeFingerprint, createTlsIdentity } from '@armrest/agent/src/state/tlsIdentity';
import { createNodeNetworkServices } from '@armrest/dev/network/nodeNetworkServices';
import { createSimulatedHost } from '@armrest/dev/simulatedBox/simulatedHost';
import { createAgentClient } from '@armrest/mobile/src/services/agent/agentClient';
import { DEFAULT_AGENT_PORT } from '@armrest/shared';
import { addDeviceToState } from '../support/agent/seedPairedAgent';
import { registerCleanup } from '../support/cleanup';
import { createTestHome } from '../support/createTestHome';
import KEYCHAIN_ITEMS from './1.1.0/keychain.json';
import ALLOWLIST from './1.1.0/launchers.json';
import STATE_WITHOUT_KEY from './1.1.0/state.json';

/** The agent's release 1.1.0 wrote the fixtures. They hold no private key, so one is generated. */
async function startUpgradedAgent() {
  const { pc, network } = createTestHome();
  const tlsIdentity = await createTlsIdentity();
  const stateDirectory = `${pc.profile.homeDirectory}/.config/armrest`;
  pc.machine.writeFile(
    `${stateDirectory}/state.json`,
    JSON.stringify({ ...STATE_WITHOUT_KEY, tlsIdentity }),
  );
  pc.machine.writeFile(`${stateDirectory}/launchers.json`, JSON.stringify(ALLOWLIST));
  await pc.startAgent();
  return { pc, network, stateDirectory, storedFingerprint: computeFingerprint(tlsIdentity) };
}

test('keeps the paired phones of 1.1.0', async () => {
  const { pc } = await startUpgradedAgent();

  expect(pc.agent.listDevices()).toMatchObject([
    {
      id: 'ee4c18b5',
      name: 'Simulated phone',
      pairedAt: '2027-01-09T11:15:04.910Z',
      access: 'full',
    },
  ]);
});

test('gives full access to a token of 1.1.0, under the stored key', async () => {
  const { pc, network, storedFingerprint } = await startUpgradedAgent();
  const client = createAgentClient({
    platform: createNodeNetworkServices(network),
    token: KEYCHAIN_ITEMS['box-token.50259bf0-86f5-4d86-af0f-a3a71de6a87e'],
    getEndpoint: () => ({
      serviceName: pc.agent.advertisement.name,
      lastIp: pc.ip,
      port: DEFAULT_AGENT_PORT,
      certFingerprint: storedFingerprint,
    }),
  });
  registerCleanup(() => client.closeConnections());

  const { statusCode } = await client.sendRequest({ method: 'GET', path: '/v1/actions' });

  expect(statusCode).toBe(200);
});

test('adds a guest without changing the fields that 1.1.0 reads', async () => {
  const { pc, stateDirectory } = await startUpgradedAgent();

  await addDeviceToState(pc, 'Guest phone', 'guest');

  const savedText = readFileSync(pc.machine.resolvePath(`${stateDirectory}/state.json`), 'utf8');
  expect(JSON.parse(savedText)).toMatchObject({
    ...STATE_WITHOUT_KEY,
    guests: [{ name: 'Guest phone' }],
  });
});

test('keeps the allowlist changes of 1.1.0', async () => {
  const { pc, network } = await startUpgradedAgent();

  const commands = listAllowedLaunchers(createSimulatedHost(pc, network)).map(({ argv }) => argv);

  expect(commands).toContainEqual(['firefox', '--kiosk']);
  expect(commands).not.toContainEqual(['kodi']);
});
