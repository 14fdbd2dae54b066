import type { PlatformServices, QrScanner } from '@armrest/mobile/src/platform/platform.types';
import type { NetworkServices } from '../network/nodeNetworkServices';
import { createFakeBilling } from './fakeBilling';
import type { PhoneConditionsStore } from './phoneConditions';
import { restrictNetworkServices } from './restrictNetworkServices';
import { archiveSimulatedDatabase, openSimulatedDatabase } from './simulatedDatabase';
import { generateRsaPrivateKey } from './simulatedRsa';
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
  return {
    ...restrictNetworkServices(networkServices, conditions),
    watchNetworkStatus(onChange) {
      function reportStatus() {
        const { isOffline } = conditions.getState();
        onChange({ isOnLocalNetwork: !isOffline, subnet: isOffline ? null : PHONE_SUBNET });
      }
      reportStatus();
      return conditions.subscribe(reportStatus);
    },
    openDatabase: () => openSimulatedDatabase(storage, conditions),
    archiveDatabase: () => archiveSimulatedDatabase(storage, conditions),
    keychain: createSimulatedKeychain(storage, conditions),
    fileCache: createSimulatedFileCache(),
    generateRsaPrivateKey,
    qrScanner,
    billing: createFakeBilling(conditions),
    getTimeMs: () => Date.now() + conditions.getState().clockOffsetMs,
    // Simulates a user who grants the camera and local network permissions in the system settings.
    openSystemSettings() {
      conditions.setState({ isCameraDenied: false, isLocalNetworkDenied: false });
      return Promise.resolve();
    },
    deviceName: 'Simulated phone',
  };
}
