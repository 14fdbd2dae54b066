import { raceWithTimeout } from '@armrest/shared';
import TcpSocket from 'react-native-tcp-socket';
import type { ByteSocket, ConnectOptions, SocketFactory, SocketListener } from '../network.types';
import { SocketEventBuffer } from '../socketEventBuffer';
import { buildTlsOptions, readPeerPublicKey } from './tlsCertificates';

type LibrarySocket = InstanceType<typeof TcpSocket.Socket>;

/** Android throws an uncaught native exception for `write` or `setNoDelay` on a closed socket. */
class NativeByteSocket implements ByteSocket {
  private readonly events = new SocketEventBuffer();

  constructor(private readonly librarySocket: LibrarySocket) {
    librarySocket.on('data', (chunk) => {
      // A copy without Buffer's methods, which Hermes does not keep on a subarray.
      if (typeof chunk !== 'string') this.events.emitData(new Uint8Array(chunk));
    });
    librarySocket.on('error', (error) => this.events.emitClose(error));
    // The library closes the native socket on `end`, before it reports `close`.
    librarySocket.on('end', () => this.events.emitClose());
    librarySocket.on('close', () => this.events.emitClose());
  }

  setListener(listener: SocketListener): void {
    this.events.setListener(listener);
  }

  setNoDelay(): void {
    if (!this.events.isClosed) this.librarySocket.setNoDelay(true);
  }

  write(bytes: Uint8Array): void {
    if (!this.events.isClosed) this.librarySocket.write(bytes);
  }

  close(): void {
    if (!this.events.isClosed) this.librarySocket.destroy();
    this.events.discardEvents();
  }
}

function waitForConnection(
  librarySocket: LibrarySocket,
  readyEventName: 'connect' | 'secureConnect',
  { host, port }: ConnectOptions,
): Promise<void> {
  return new Promise((resolve, reject) => {
    const rejectConnection = (reason: string) => {
      reject(new Error(`Connection failed: host=${host} port=${port} reason=${reason}`));
    };
    librarySocket.once(readyEventName, resolve);
    librarySocket.once('error', (error) => rejectConnection(error.message));
    librarySocket.once('end', () => rejectConnection('closed by peer'));
    librarySocket.once('close', () => rejectConnection('closed by peer'));
  });
}

/** The library's `connectTimeout` excludes the handshake, and iOS truncates it to whole seconds. */
async function destroySocketOnFailure<T>(
  librarySocket: LibrarySocket,
  connection: Promise<T>,
  { host, port, timeoutMs }: ConnectOptions,
): Promise<T> {
  try {
    return await raceWithTimeout(connection, timeoutMs, `Connection to ${host}:${port}`);
  } catch (error) {
    librarySocket.destroy();
    throw error;
  }
}

export const tcpSockets: SocketFactory = {
  async connectTcp(options) {
    const { host, port } = options;
    const librarySocket = new TcpSocket.Socket().connect({ host, port });
    const socket = new NativeByteSocket(librarySocket);
    const connection = waitForConnection(librarySocket, 'connect', options);
    await destroySocketOnFailure(librarySocket, connection, options);
    socket.setNoDelay();
    return socket;
  },

  async connectTls(options) {
    const { host, port, clientIdentity } = options;
    const librarySocket = TcpSocket.connectTLS({ host, port, ...buildTlsOptions(clientIdentity) });
    const socket = new NativeByteSocket(librarySocket);
    const handshake = waitForConnection(librarySocket, 'secureConnect', options).then(() =>
      readPeerPublicKey(librarySocket),
    );
    const peerPublicKey = await destroySocketOnFailure(librarySocket, handshake, options);
    socket.setNoDelay();
    return { socket, peerPublicKey };
  },
};
