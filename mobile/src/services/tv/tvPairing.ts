import { v4 as createUuid } from 'uuid';
import { createCancelledError, raceWithAbort } from './cancellation';
import { learnWakeAddress } from './discovery/learnWakeAddress';
import {
  NETWORK_TV_KINDS,
  type TvClientOptions,
  type TvEndpoint,
  type TvEndpointChanges,
  type TvIdentity,
  type TvPairingOptions,
  type TvPairingTarget,
  type TvPlatform,
} from './tv.types';
import { WrongTvKindError } from './tvError';
import type { TvContext } from './tvProtocol.types';
import { TV_PROTOCOLS } from './tvProtocols';

/** Builds the endpoint of a TV that is about to be paired for the first time. */
export function createTvEndpoint({
  kind,
  ip,
  deviceId = null,
}: Omit<TvPairingTarget, 'name'>): TvEndpoint {
  return {
    kind,
    ip,
    macAddresses: [],
    clientKeyRef: `tvKey.${createUuid()}`,
    requiresTls: false,
    adapterBoxId: null,
    deviceId,
    certFingerprint: null,
    isKeyRevoked: false,
  };
}

/** Rejects unless a TV responds on the adapter of `adapterBoxId`. */
export async function findCecEndpoint(
  options: Pick<TvClientOptions, 'platform' | 'getAdapterBox'>,
  adapterBoxId: string,
): Promise<TvEndpoint> {
  const endpoint = { ...createTvEndpoint({ kind: 'cec', ip: '' }), adapterBoxId };
  await TV_PROTOCOLS.cec.probeTv({ ...options, endpoint, signal: new AbortController().signal });
  return endpoint;
}

/** Rejects with a `WrongTvKindError` when a TV of another kind responds at the address. */
async function identifyTv(context: TvContext): Promise<Partial<TvIdentity>> {
  try {
    return await TV_PROTOCOLS[context.endpoint.kind].probeTv(context);
  } catch (error) {
    const expectedKind = NETWORK_TV_KINDS.find((kind) => kind === context.endpoint.kind);
    if (!expectedKind) throw error;
    const otherKinds = NETWORK_TV_KINDS.filter((kind) => kind !== expectedKind);
    const probes = await Promise.allSettled(
      otherKinds.map((kind) => TV_PROTOCOLS[kind].probeTv(context)),
    );
    const actualKind = otherKinds.find((_kind, index) => probes[index]?.status === 'fulfilled');
    throw actualKind ? new WrongTvKindError(expectedKind, actualKind) : error;
  }
}

export async function runPairing(
  platform: TvPlatform,
  endpoint: TvEndpoint,
  { onStep, confirmTv, signal }: TvPairingOptions,
): Promise<TvEndpointChanges> {
  if (signal?.aborted) throw createCancelledError('runPairing');
  const abortController = new AbortController();
  const context = { platform, endpoint, signal: abortController.signal };
  try {
    onStep({ name: 'connecting' });
    const identity = await raceWithAbort(identifyTv(context), signal, 'identifyTv');
    await confirmTv?.({ ...endpoint, ...identity });
    let { macAddresses } = endpoint;
    learnWakeAddress(context, (macAddress) => (macAddresses = [macAddress]));
    const pairing = TV_PROTOCOLS[endpoint.kind].pairTv(context, onStep);
    const changes = await raceWithAbort(pairing, signal, 'pairTv');
    return { macAddresses, isKeyRevoked: false, ...changes };
  } finally {
    abortController.abort();
  }
}
