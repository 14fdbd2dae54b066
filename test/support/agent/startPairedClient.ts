import { createNodeNetworkServices } from '@armrest/dev/network/nodeNetworkServices';
import { SimulatedNetwork } from '@armrest/dev/network/simulatedNetwork';
import { BAZZITE_PC } from '@armrest/dev/simulatedBox/boxProfiles';
import { SimulatedBox } from '@armrest/dev/simulatedBox/simulatedBox';
import { registerCleanup } from '../cleanup';
import { createPairedPhone } from './pairClient';
import { seedPairedAgent } from './seedPairedAgent';

export async function startSimulatedBox(
  network: SimulatedNetwork,
  profile = BAZZITE_PC,
): Promise<SimulatedBox> {
  const simulatedBox = new SimulatedBox(network, profile);
  registerCleanup(() => simulatedBox.destroyBox());
  await simulatedBox.startAgent();
  return simulatedBox;
}

/** A simulated box and the app's client with a token, connected over real TLS. */
export async function startPairedClient(profile = BAZZITE_PC) {
  const network = new SimulatedNetwork();
  const simulatedBox = await startSimulatedBox(network, profile);
  const platform = { ...createNodeNetworkServices(network), deviceName: 'Test phone' };
  const phone = createPairedPhone(platform, await seedPairedAgent(platform, simulatedBox));
  registerCleanup(() => phone.client.closeConnections());
  return { network, simulatedBox, ...phone };
}
