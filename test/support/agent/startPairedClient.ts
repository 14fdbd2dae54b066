import { SimulatedNetwork } from '@armrest/dev/network/simulatedNetwork';
import { BAZZITE_PC } from '@armrest/dev/simulatedBox/boxProfiles';
import { SimulatedBox } from '@armrest/dev/simulatedBox/simulatedBox';
import { registerCleanup } from '../cleanup';
import { pairClient } from './pairClient';

export async function startSimulatedBox(
  network: SimulatedNetwork,
  profile = BAZZITE_PC,
): Promise<SimulatedBox> {
  const simulatedBox = new SimulatedBox(network, profile);
  registerCleanup(() => simulatedBox.destroyBox());
  await simulatedBox.startAgent();
  return simulatedBox;
}

/** A simulated box and the app's client, paired over real TLS. */
export async function startPairedClient(profile = BAZZITE_PC) {
  const network = new SimulatedNetwork();
  const simulatedBox = await startSimulatedBox(network, profile);
  const phone = await pairClient(network, await simulatedBox.openPairing());
  registerCleanup(() => phone.client.closeConnections());
  return { network, simulatedBox, ...phone };
}
