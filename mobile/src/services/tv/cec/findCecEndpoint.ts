import type { TvClientOptions, TvEndpoint } from '../tv.types';
import { createTvEndpoint } from '../tvPairing';
import { CEC_PROTOCOL } from './cecProtocol';

/** Rejects unless a TV responds on the adapter of `adapterBoxId`. */
export async function findCecEndpoint(
  options: Pick<TvClientOptions, 'platform' | 'getAdapterBox'>,
  adapterBoxId: string,
): Promise<TvEndpoint> {
  const endpoint = { ...createTvEndpoint({ kind: 'cec', ip: '' }), adapterBoxId };
  await CEC_PROTOCOL.probeTv({ ...options, endpoint, signal: new AbortController().signal });
  return endpoint;
}
