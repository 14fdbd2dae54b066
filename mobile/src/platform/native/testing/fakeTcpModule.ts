import { Buffer } from 'buffer';
import { DeviceEventEmitter, NativeModules, Platform } from 'react-native';

/** One socket of the `TcpSockets` native module. A test simulates the peer by emitting its events. */
class FakeNativeSocket {
  address: { host: string; port: number } | null = null;
  tlsOptions: Record<string, unknown> | null = null;
  hasNoDelay = false;
  isClosed = false;
  readonly writtenChunks: number[][] = [];
  readonly getPeerCertificate = jest.fn<Promise<unknown>, []>();

  constructor(private readonly id: number) {}

  emitEvent(eventName: 'connect' | 'data' | 'end' | 'error' | 'close', fields = {}): void {
    DeviceEventEmitter.emit(eventName, { id: this.id, ...fields });
  }

  emitConnect(): void {
    this.emitEvent('connect', { connection: {} });
  }

  emitData(bytes: number[]): void {
    this.emitEvent('data', { data: Buffer.from(bytes).toString('base64') });
  }

  /** iOS then closes the socket itself. Android waits for JavaScript to destroy it. */
  emitError(message: string): void {
    if (Platform.OS === 'ios') this.closeSocket();
    this.emitEvent('error', { error: message });
  }

  /** Emits `close` once and asynchronously, as both native modules do. */
  closeSocket(): void {
    if (this.isClosed) return;
    this.isClosed = true;
    void Promise.resolve().then(() => this.emitEvent('close'));
  }
}

const socketsById = new Map<number, FakeNativeSocket>();

function getSocket(id: number): FakeNativeSocket {
  const socket = socketsById.get(id) ?? new FakeNativeSocket(id);
  socketsById.set(id, socket);
  return socket;
}

function findOpenSocket(id: number): FakeNativeSocket | null {
  const socket = getSocket(id);
  if (!socket.isClosed) return socket;
  if (Platform.OS === 'android') throw new Error(`No socket with id ${id}`);
  socket.emitEvent('error', { error: `no client found with id ${id}` });
  return null;
}

export function getLatestNativeSocket(): FakeNativeSocket {
  return getSocket(Math.max(...socketsById.keys()));
}

NativeModules.TcpSockets = {
  connect(id: number, host: string, port: number) {
    getSocket(id).address = { host, port };
  },
  startTLS(id: number, tlsOptions: Record<string, unknown>) {
    getSocket(id).tlsOptions = tlsOptions;
  },
  setNoDelay(id: number, hasNoDelay: boolean) {
    const socket = findOpenSocket(id);
    if (socket) socket.hasNoDelay = hasNoDelay;
  },
  write(id: number, base64: string) {
    findOpenSocket(id)?.writtenChunks.push([...Buffer.from(base64, 'base64')]);
  },
  getPeerCertificate: (id: number) => getSocket(id).getPeerCertificate(),
  end: (id: number) => getSocket(id).closeSocket(),
  destroy: (id: number) => getSocket(id).closeSocket(),
  addListener: jest.fn(),
  removeListeners: jest.fn(),
};
