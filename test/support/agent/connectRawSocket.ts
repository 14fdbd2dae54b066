import { once } from 'node:events';
import { connect, type TLSSocket } from 'node:tls';

/** A TLS connection to a loopback port, for bytes that the app's client would never send. */
export async function connectRawSocket(port: number): Promise<TLSSocket> {
  const socket = connect(port, '127.0.0.1', { rejectUnauthorized: false, maxVersion: 'TLSv1.2' });
  await once(socket, 'secureConnect');
  // The agent resets a connection that it evicts.
  return socket.setNoDelay().on('error', () => socket.destroy());
}
