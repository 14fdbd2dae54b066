import { seedGoogleTvIdentity } from '@armrest/dev/fakeTv/tlsIdentities';
import { createNodeNetworkServices } from '@armrest/dev/network/nodeNetworkServices';
import { SimulatedNetwork } from '@armrest/dev/network/simulatedNetwork';
import { createPhoneConditions } from '@armrest/dev/phone/phoneConditions';
import { generateRsaPrivateKey } from '@armrest/dev/phone/simulatedRsa';
import { createMapStorage, createSimulatedKeychain } from '@armrest/dev/phone/simulatedStorage';
import { sendWakePackets } from '@armrest/mobile/src/services/network/wakeOnLan';
import type { TvClient, TvEndpoint, TvPairingStep } from '@armrest/mobile/src/services/tv/tv.types';
import { createTvClient } from '@armrest/mobile/src/services/tv/tvClient';
import { createTvEndpoint } from '@armrest/mobile/src/services/tv/tvPairing';
import { registerCleanup } from '../../support/cleanup';
import { submitShownCode, type FakeNetworkTv } from '../../support/phone/seedTv';
import { installSkippableTimers } from '../../support/skippableTimers';
import { waitUntil } from '../../support/waitUntil';

/** The app's TV services on a simulated network. */
export class TvTestPhone {
  readonly platform;
  readonly onEndpointChange = jest.fn();

  constructor(readonly network: SimulatedNetwork) {
    this.platform = {
      ...createNodeNetworkServices(network),
      keychain: createSimulatedKeychain(createMapStorage(), createPhoneConditions()),
      generateRsaPrivateKey,
      deviceName: 'Test phone',
    };
  }

  createClient(fields: Pick<TvEndpoint, 'kind' | 'ip'> & Partial<TvEndpoint>): TvClient {
    const client = createTvClient({
      platform: this.platform,
      endpoint: { ...createTvEndpoint(fields), ...fields },
      sendWakePackets: (target) => sendWakePackets(this.platform, { ...target, subnet: null }),
      onEndpointChange: this.onEndpointChange,
    });
    registerCleanup(client.close);
    return client;
  }

  /** Pairs with the code that the TV shows. */
  async pairTv(tv: FakeNetworkTv): Promise<{ client: TvClient; endpoint: TvEndpoint }> {
    const client = this.createClient({ kind: tv.kind, ip: tv.ip });
    if (tv.kind === 'googletv') await seedGoogleTvIdentity(this.platform.keychain);
    const onStep = (step: TvPairingStep) => submitShownCode(tv, step);
    return { client, endpoint: await client.pairTv({ onStep }) };
  }

  async connectTv(tv: FakeNetworkTv): Promise<TvClient> {
    const { client } = await this.pairTv(tv);
    await client.connect();
    // Google TV reports its volume just after the handshake.
    if (tv.kind === 'googletv') await waitUntil(() => client.getState().volume !== null);
    return client;
  }
}

/** Starts one fake TV and a phone on a new network, with fake timers, for the current test. */
export async function startTvAndPhone<T extends FakeNetworkTv>(
  FakeTv: new (network: SimulatedNetwork) => T,
  installTimers = installSkippableTimers,
): Promise<{ tv: T; phone: TvTestPhone }> {
  installTimers();
  const network = new SimulatedNetwork();
  const tv = new FakeTv(network);
  await tv.start();
  registerCleanup(() => tv.stop());
  return { tv, phone: new TvTestPhone(network) };
}
