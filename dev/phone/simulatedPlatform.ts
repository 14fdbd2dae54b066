import type { PlatformServices, QrScanner } from '@armrest/mobile/src/platform/platform.types';
import type { NetworkServices } from '../network/nodeNetworkServices';
import { createFakeBilling } from './fakeBilling';
import type { PhoneConditionsStore } from './phoneConditions';
import { openSimulatedDatabase } from './simulatedDatabase';
import {
  createSimulatedFileCache,
  createSimulatedKeychain,
  type PhoneStorage,
} from './simulatedStorage';

const PHONE_SUBNET = { ipAddress: '127.0.1.100', subnetMask: '255.255.255.0' };

interface SimulatedPlatformOptions {
  networkServices: NetworkServices;
  conditions: PhoneConditionsStore;
  storage: PhoneStorage;
  qrScanner: QrScanner;
}

/** The stand-ins that the preview and the tests hand to the app. */
export function createSimulatedPlatform({
  networkServices,
  conditions,
  storage,
  qrScanner,
}: SimulatedPlatformOptions): PlatformServices {
  const { sockets } = networkServices;

  async function connectIfPermitted<T>(openConnection: () => Promise<T>): Promise<T> {
    const { isOffline, isLocalNetworkDenied } = conditions.getState();
    if (isOffline || isLocalNetworkDenied) throw new Error('Network is unreachable');
    return openConnection();
  }

  return {
    sockets: {
      connectTcp: (options) => connectIfPermitted(() => sockets.connectTcp(options)),
      connectTls: (options) => connectIfPermitted(() => sockets.connectTls(options)),
    },
    openUdpSocket: networkServices.openUdpSocket,
    mdns: {
      ...networkServices.mdns,
      checkLocalNetworkAccess: () =>
        Promise.resolve(conditions.getState().isLocalNetworkDenied ? 'denied' : 'granted'),
    },
    watchNetworkStatus(onChange) {
      function reportStatus() {
        const { isOffline } = conditions.getState();
        onChange({ isOnLocalNetwork: !isOffline, subnet: isOffline ? null : PHONE_SUBNET });
      }
      reportStatus();
      return conditions.subscribe(reportStatus);
    },
    openDatabase: () => openSimulatedDatabase(storage, conditions),
    keychain: createSimulatedKeychain(storage, conditions),
    fileCache: createSimulatedFileCache(),
    qrScanner,
    billing: createFakeBilling(conditions),
    getTimeMs: () => Date.now() + conditions.getState().clockOffsetMs,
    // Stands for a user who grants both permissions there.
    openSystemSettings() {
      conditions.setState({ isCameraDenied: false, isLocalNetworkDenied: false });
      return Promise.resolve();
    },
    deviceName: 'Simulated phone',
  };
}
