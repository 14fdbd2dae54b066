import { v4 as createUuid } from 'uuid';
import { createCancelledError, raceWithAbort } from './cancellation';
import type {
  TvEndpoint,
  TvEndpointChanges,
  TvKind,
  TvPairingOptions,
  TvPlatform,
} from './tv.types';
import { TvError } from './tvError';
import type { TvContext } from './tvProtocol.types';
import { TV_PROTOCOLS } from './tvProtocols';

/** Builds the endpoint of a TV that is about to be paired for the first time. */
export function createTvEndpoint({
  kind,
  ip,
  macAddresses,
}: Pick<TvEndpoint, 'kind' | 'ip' | 'macAddresses'>): TvEndpoint {
  return {
    kind,
    ip,
    macAddresses,
    clientKeyRef: `tvKey.${createUuid()}`,
    requiresTls: false,
    adapterBoxId: null,
    deviceId: null,
    certFingerprint: null,
    isKeyRevoked: false,
  };
}

export function getOtherTvKind(kind: TvKind): TvKind {
  return kind === 'webos' ? 'googletv' : 'webos';
}

async function verifyTvKind(context: TvContext): Promise<void> {
  const { kind, ip } = context.endpoint;
  try {
    await TV_PROTOCOLS[kind].probeTv(context);
  } catch (error) {
    const otherKind = getOtherTvKind(kind);
    await TV_PROTOCOLS[otherKind].probeTv(context).catch(() => {
      throw error;
    });
    throw new TvError('wrong_kind', `Wrong TV kind: ip=${ip} expected=${kind} actual=${otherKind}`);
  }
}

export async function runPairing(
  platform: TvPlatform,
  endpoint: TvEndpoint,
  { onStep, signal }: TvPairingOptions,
): Promise<TvEndpointChanges> {
  if (signal?.aborted) throw createCancelledError();
  const abortController = new AbortController();
  const context = { platform, endpoint, signal: abortController.signal };
  try {
    onStep({ name: 'connecting' });
    await raceWithAbort(verifyTvKind(context), signal);
    return await raceWithAbort(TV_PROTOCOLS[endpoint.kind].pairTv(context, onStep), signal);
  } finally {
    abortController.abort();
  }
}
