import { readSecret } from '../keychain/readSecret';
import { TvError } from './tvError';
import type { TvContext } from './tvProtocol.types';

export async function readClientKey({ platform, endpoint }: TvContext): Promise<string> {
  const { clientKeyRef } = endpoint;
  const clientKey = await readSecret(platform.keychain, clientKeyRef);
  if (clientKey) return clientKey;
  throw new TvError('pairing_required', `Keychain holds no key: clientKeyRef=${clientKeyRef}`);
}
