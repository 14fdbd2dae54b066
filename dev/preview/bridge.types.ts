import type {
  ConnectOptions,
  RsaPublicKey,
  TlsConnectOptions,
} from '@armrest/mobile/src/platform/network.types';

/** The first message on a bridge WebSocket, which then serves only that purpose. */
export type BridgeRequest =
  | { kind: 'tcp'; options: ConnectOptions }
  | { kind: 'tls'; options: TlsConnectOptions }
  | { kind: 'udp' }
  | { kind: 'mdns'; serviceType: string }
  | { kind: 'conditions' };

/** The response to a `tcp` or `tls` request. The stream's bytes follow as binary messages. */
export type ConnectResult =
  | { isConnected: true; peerPublicKey: RsaPublicKey | null }
  | { isConnected: false; reason: string };

export interface BridgeDatagram {
  bytes: number[];
  address: string;
  port: number;
}
