import { fetchAgentInfo } from '@armrest/mobile/src/services/agent/api/info.api';
import { BOX_IP } from './harness/homeNetwork';
import { startPhoneServices } from './harness/phoneServices';
import { createTestNetwork, pairPhone, startAgentOnHost } from './harness/testNetwork';

test('a request times out during an outage, and the next one succeeds after it', async () => {
  const network = createTestNetwork();
  const agent = await startAgentOnHost(network.addHost(BOX_IP));
  const { client, pairedAgent } = await pairPhone(await startPhoneServices(network), agent);
  await fetchAgentInfo(client);

  network.setPacketLoss(100);
  const lostRequest = fetchAgentInfo(client, { timeoutMs: 500 });
  await expect(lostRequest).rejects.toMatchObject({ errorCode: 'no_response' });
  network.setPacketLoss(0);

  expect(await fetchAgentInfo(client)).toMatchObject({ serviceName: pairedAgent.serviceName });
});
