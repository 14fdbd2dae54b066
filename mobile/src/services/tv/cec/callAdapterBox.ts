import { hasErrorCode } from '../../agent/agentError';
import type { TvAdapterBox, TvClientOptions } from '../tv.types';
import { TvError } from '../tvError';

export type AdapterBoxOptions = Pick<TvClientOptions, 'endpoint' | 'getAdapterBox'>;

/** Rejects with a `TvError` whose cause is the box's own error. */
export async function callAdapterBox<T>(
  { endpoint: { adapterBoxId }, getAdapterBox }: AdapterBoxOptions,
  startCall: (adapterBox: TvAdapterBox) => Promise<T>,
): Promise<T> {
  const details = `adapterBoxId=${String(adapterBoxId)}`;
  if (adapterBoxId === null || !getAdapterBox) throw new Error(`TV has no adapter box: ${details}`);
  try {
    return await startCall(getAdapterBox(adapterBoxId));
  } catch (error) {
    const errorCode = hasErrorCode(error, 'cancelled') ? 'cancelled' : 'unreachable';
    throw new TvError(errorCode, `Adapter box failed: ${details} cause=${String(error)}`, error);
  }
}
