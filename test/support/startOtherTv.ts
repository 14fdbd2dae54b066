import type { FakeTvProfile } from '@armrest/dev/fakeTv/fakeTv';
import type { SimulatedNetwork } from '@armrest/dev/network/simulatedNetwork';
import { registerCleanup } from './cleanup';
import type { FakeNetworkTv } from './phone/seedTv';

/** Starts a second TV, with its own identifier and MAC address, for the current test. */
export async function startOtherTv<T extends FakeNetworkTv>(
  FakeTv: new (network: SimulatedNetwork, profile: FakeTvProfile) => T,
  network: SimulatedNetwork,
  ip: string,
): Promise<T> {
  const profile = {
    name: 'Kitchen TV',
    ip,
    deviceId: '02:00:00:00:99:0a',
    macAddresses: ['02:00:00:00:99:09'],
  };
  const tv = new FakeTv(network, profile);
  await tv.start();
  // LG and Samsung sets share one certificate, and each Google TV has its own.
  if (tv.kind === 'googletv') tv.replaceCertificate();
  registerCleanup(() => tv.stop());
  return tv;
}
