import { openSettings } from 'expo-linking';
import type { Billing } from '../billing.types';
import type { PlatformServices } from '../platform.types';
import { getDeviceName } from './deviceName';
import { fileCache } from './fileCache';
import { keychain } from './keychain';
import { createMdnsBrowser } from './mdnsBrowser';
import { watchNetworkStatus } from './networkStatus';
import { qrScanner } from './qrScanner';
import { generateRsaPrivateKey } from './rsaPrivateKey';
import { archiveDatabase, openDatabase } from './sqlDatabase';
import { tcpSockets } from './tcpSockets';
import { openUdpSocket } from './udpSocket';

export function createNativePlatform(billing: Billing): PlatformServices {
  return {
    sockets: tcpSockets,
    openUdpSocket,
    mdns: createMdnsBrowser(watchNetworkStatus),
    watchNetworkStatus,
    openDatabase,
    archiveDatabase,
    keychain,
    fileCache,
    generateRsaPrivateKey,
    qrScanner,
    billing,
    getTimeMs: () => Date.now(),
    openSystemSettings: openSettings,
    deviceName: getDeviceName(),
  };
}
