import type { ComponentType } from 'react';
import type { Billing } from './billing.types';
import type {
  DatagramListener,
  MdnsBrowser,
  NetworkStatus,
  SocketFactory,
  UdpSocket,
} from './network.types';
import type { FileCache, Keychain, SqlDatabase } from './storage.types';

export interface QrScannerViewProps {
  /** Called for each camera frame that holds a QR code, so the same `text` repeats. */
  onScan: (text: string) => void;
}

export interface QrScanner {
  /** Prompts when the permission is undetermined. Resolves to true when it is granted. */
  requestCameraPermission: () => Promise<boolean>;
  /** Fills its parent. */
  ScannerView: ComponentType<QrScannerViewProps>;
}

/** What the app needs from the phone. The entry point builds it and passes it to `App`. */
export interface PlatformServices {
  sockets: SocketFactory;
  /** Binds an ephemeral port with broadcast enabled. */
  openUdpSocket: (onDatagram?: DatagramListener) => Promise<UdpSocket>;
  mdns: MdnsBrowser;
  /** Reports the current status, then each change. Returns the function that unsubscribes. */
  watchNetworkStatus: (onChange: (status: NetworkStatus) => void) => () => void;
  openDatabase: () => Promise<SqlDatabase>;
  /** Closes the database and keeps its files under another name, so the next one starts empty. */
  archiveDatabase: () => Promise<void>;
  keychain: Keychain;
  fileCache: FileCache;
  /** Resolves to a PEM key. It runs off the JavaScript thread, where it would take about a minute. */
  generateRsaPrivateKey: (modulusBits: number) => Promise<string>;
  qrScanner: QrScanner;
  billing: Billing;
  /** The wall clock. */
  getTimeMs: () => number;
  openSystemSettings: () => Promise<void>;
  /** How this phone appears in `armrest-agent list-devices`. */
  deviceName: string;
}
