import type { TvContext } from '../tvProtocol.types';
import { openTvWebSocket, type TvSocketTarget, type TvWebSocket } from '../tvSockets';

const TLS_PORT = 3001;
const PLAINTEXT_PORT = 3000;

export function openWebOsSocket(
  context: TvContext,
  target: Omit<TvSocketTarget, 'port'>,
): Promise<TvWebSocket> {
  return openTvWebSocket(context, { ...target, port: target.usesTls ? TLS_PORT : PLAINTEXT_PORT });
}

/**
 * Models before 2018 have only the plaintext port, and firmware since 2023 only the TLS port. The
 * caller checks the certificate, after it has read the identifier over this socket.
 */
export async function openMainSocket(context: TvContext): Promise<TvWebSocket> {
  const target = { path: '/', expectedFingerprint: null };
  try {
    return await openWebOsSocket(context, { ...target, usesTls: true });
  } catch (error) {
    if (context.endpoint.requiresTls) throw error;
    return openWebOsSocket(context, { ...target, usesTls: false });
  }
}
