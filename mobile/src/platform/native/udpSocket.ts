import { raceWithTimeout } from '@armrest/shared';
import dgram from 'react-native-udp';
import type { DatagramListener, UdpSocket } from '../network.types';

type LibrarySocket = InstanceType<typeof dgram.Socket>;

const EPHEMERAL_PORT = 0;
// No callback runs for a datagram whose socket closes first. iOS closes the socket itself when the
// system refuses a send, such as a broadcast without the multicast entitlement.
const SEND_TIMEOUT_MS = 2000;

function bindSocket(librarySocket: LibrarySocket): Promise<void> {
  return new Promise((resolve, reject) => {
    librarySocket.once('listening', resolve);
    // Stays attached: `setBroadcast` and `close` also emit `error`, which throws with no listener.
    librarySocket.on('error', ({ message }: { message: string }) => {
      reject(new Error(`UDP bind failed: reason=${message}`));
    });
    librarySocket.bind(EPHEMERAL_PORT);
  });
}

export async function openUdpSocket(onDatagram?: DatagramListener): Promise<UdpSocket> {
  const librarySocket = dgram.createSocket({ type: 'udp4' });
  librarySocket.on('message', (bytes: Uint8Array, sender: { address: string }) => {
    onDatagram?.(new Uint8Array(bytes), sender.address);
  });
  try {
    await bindSocket(librarySocket);
  } catch (error) {
    librarySocket.close();
    throw error;
  }
  librarySocket.setBroadcast(true);

  return {
    sendDatagram(bytes, address, port) {
      const sendResult = new Promise<void>((resolve, reject) => {
        librarySocket.send(bytes, 0, bytes.length, port, address, (error) => {
          if (!error) {
            resolve();
            return;
          }
          reject(
            new Error(`UDP send failed: address=${address} port=${port} reason=${error.message}`),
          );
        });
      });
      return raceWithTimeout(sendResult, SEND_TIMEOUT_MS, `UDP send to ${address}:${port}`);
    },
    close() {
      librarySocket.close();
    },
  };
}
