export interface SocketListener {
  onData: (bytes: Uint8Array) => void;
  /** Called once, when the peer closes or the connection fails. Not called after `close()`. */
  onClose: (error?: Error) => void;
}

export interface ByteSocket {
  /** Replaces the listener. Events that precede the first listener are delivered to it in order. */
  setListener: (listener: SocketListener) => void;
  /** Does nothing on a closed socket. */
  write: (bytes: Uint8Array) => void;
  /** Idempotent. The listener receives nothing afterwards. */
  close: () => void;
}

/** Unsigned big-endian integers in lowercase hex, without a `0x` prefix. */
export interface RsaPublicKey {
  modulusHex: string;
  exponentHex: string;
}

interface TlsConnection {
  socket: ByteSocket;
  peerPublicKey: RsaPublicKey;
}

export interface ClientIdentity {
  certificatePem: string;
  /** PKCS#1. */
  privateKeyPem: string;
}

export interface ConnectOptions {
  /** An IPv4 address. */
  host: string;
  port: number;
  /** Covers the TLS handshake. On expiry the socket is closed and a `TimeoutError` is thrown. */
  timeoutMs: number;
}

export interface TlsConnectOptions extends ConnectOptions {
  clientIdentity?: ClientIdentity;
}

export interface SocketFactory {
  connectTcp: (options: ConnectOptions) => Promise<ByteSocket>;
  /** Accepts any certificate: the caller checks `peerPublicKey` before it writes. */
  connectTls: (options: TlsConnectOptions) => Promise<TlsConnection>;
}

export interface UdpSocket {
  /** `address` can be a broadcast or multicast address. */
  sendDatagram: (bytes: Uint8Array, address: string, port: number) => Promise<void>;
  close: () => void;
}

export type DatagramListener = (bytes: Uint8Array, senderAddress: string) => void;

export interface DiscoveredService {
  /** The mDNS instance name. */
  name: string;
  /** Such as `bazzite.local`, without a trailing dot. */
  hostname: string;
  /** An IPv4 address. */
  ip: string;
  port: number;
  txt: Record<string, string>;
}

type LocalNetworkAccess = 'granted' | 'denied' | 'unknown';

/** A `serviceType` is the short form of a TCP service type: `armrest` for `_armrest._tcp`. */
export interface MdnsBrowser {
  /**
   * Reports all services of `serviceType` on each change, and returns the function that stops
   * browsing. Several calls can be active at once.
   */
  browseServices: (
    serviceType: string,
    onChange: (services: DiscoveredService[]) => void,
  ) => () => void;
  /** Resolves to null when `serviceName` does not resolve within `timeoutMs`. Never rejects. */
  resolveService: (
    serviceType: string,
    serviceName: string,
    timeoutMs: number,
  ) => Promise<DiscoveredService | null>;
  checkLocalNetworkAccess: () => Promise<LocalNetworkAccess>;
}

export interface NetworkStatus {
  /** True on Wi-Fi and Ethernet, with or without internet access. */
  isOnLocalNetwork: boolean;
  /** The phone's IPv4 address and mask, where the platform reports them. */
  subnet: { ipAddress: string; subnetMask: string } | null;
}
