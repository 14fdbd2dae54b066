import net from 'node:net';
import { Duplex } from 'node:stream';
import type tls from 'node:tls';

const RECORD_TYPE_HANDSHAKE = 22;
const HANDSHAKE_TYPE_CERTIFICATE = 11;
const RECORD_HEADER_BYTES = 5;
/** A TLS 1.2 record with the fatal alert 46, `certificate_unknown`. */
const CERTIFICATE_UNKNOWN_ALERT = Buffer.from('1503030002022e', 'hex');

/**
 * Returns a server in front of `tlsServer` that rejects an unpaired client certificate with alert
 * 46, as a Google TV does. Node's own server can only close the socket. `tlsServer` must be limited
 * to TLS 1.2, in which the client's second flight starts with its certificate in plaintext.
 */
export function createCertificateFilter(
  tlsServer: tls.Server,
  listPairedCertificates: () => Buffer[],
): net.Server {
  const hasUnpairedCertificate = (chunk: Buffer) =>
    chunk[0] === RECORD_TYPE_HANDSHAKE &&
    chunk[RECORD_HEADER_BYTES] === HANDSHAKE_TYPE_CERTIFICATE &&
    !listPairedCertificates().some((certificate) => chunk.includes(certificate));

  return net.createServer((socket) => {
    const filteredSocket = new Duplex({
      read: () => socket.resume(),
      write: (chunk: Buffer, _encoding, callback) => socket.write(chunk, callback),
    });
    socket.on('data', (chunk) => {
      if (hasUnpairedCertificate(chunk)) socket.end(CERTIFICATE_UNKNOWN_ALERT);
      else filteredSocket.push(chunk);
    });
    socket.on('error', () => socket.destroy());
    socket.on('close', () => filteredSocket.destroy());
    filteredSocket.on('close', () => socket.destroy());
    tlsServer.emit('connection', filteredSocket);
  });
}
