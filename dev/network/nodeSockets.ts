import { once } from 'node:events';
import net from 'node:net';
import tls from 'node:tls';
import type { ByteSocket, SocketFactory } from '@armrest/mobile/src/platform/network.types';
import { SocketEventBuffer } from '@armrest/mobile/src/platform/socketEventBuffer';
import { raceWithTimeout } from '@armrest/shared';
import type { SimulatedNetwork } from './simulatedNetwork';

const LOOPBACK_ADDRESS = '127.0.0.1';

interface SocketAddress {
  host: string;
  port: number;
}

async function openByteSocket(
  nodeSocket: net.Socket,
  readyEventName: 'connect' | 'secureConnect',
  timeoutMs: number,
): Promise<ByteSocket> {
  const events = new SocketEventBuffer();
  nodeSocket.setNoDelay(true);
  // A copy without Buffer's methods, which Hermes does not keep on a subarray.
  nodeSocket.on('data', (chunk) => events.emitData(new Uint8Array(chunk)));
  nodeSocket.on('error', (error) => events.emitClose(error));
  nodeSocket.on('close', () => events.emitClose());
  try {
    await raceWithTimeout(once(nodeSocket, readyEventName), timeoutMs, 'Connection');
  } catch (error) {
    nodeSocket.destroy();
    throw error;
  }
  return {
    setListener: (listener) => events.setListener(listener),
    write: (bytes) => {
      if (!events.isClosed) nodeSocket.write(bytes);
    },
    close: () => {
      events.discardEvents();
      nodeSocket.destroy();
    },
  };
}

/** Real TCP and TLS sockets that reach only the addresses registered on `network`. */
export function createNodeSockets(network: SimulatedNetwork): SocketFactory {
  return createRoutedSockets(({ host, port }) => ({
    host: LOOPBACK_ADDRESS,
    port: network.getLoopbackPort(host, port),
  }));
}

/** Real TCP and TLS sockets that connect to the address that `routeAddress` returns. */
export function createRoutedSockets(
  routeAddress: (address: SocketAddress) => SocketAddress,
): SocketFactory {
  return {
    async connectTcp({ host, port, timeoutMs }) {
      const nodeSocket = net.connect(routeAddress({ host, port }));
      return openByteSocket(nodeSocket, 'connect', timeoutMs);
    },

    async connectTls({ host, port, timeoutMs, clientIdentity }) {
      const nodeSocket = tls.connect({
        ...routeAddress({ host, port }),
        rejectUnauthorized: false,
        // The socket library on iOS stops at this version.
        maxVersion: 'TLSv1.2',
        cert: clientIdentity?.certificatePem,
        key: clientIdentity?.privateKeyPem,
      });
      const socket = await openByteSocket(nodeSocket, 'secureConnect', timeoutMs);
      const { modulus, exponent } = nodeSocket.getPeerCertificate();
      if (!modulus || !exponent) {
        socket.close();
        throw new Error(`Peer certificate has no RSA key: host=${host} port=${port}`);
      }
      const peerPublicKey = {
        modulusHex: modulus.toLowerCase(),
        exponentHex: BigInt(exponent).toString(16),
      };
      return { socket, peerPublicKey };
    },
  };
}
