import { DeviceEventEmitter, NativeModules } from 'react-native';

const serviceTypesByScanId = new Map<string, string>();

export function listScannedServiceTypes(): string[] {
  return [...serviceTypesByScanId.values()];
}

function listScanIds(serviceType: string): string[] {
  return [...serviceTypesByScanId].filter(([, type]) => type === serviceType).map(([id]) => id);
}

export function emitScanEvent(
  serviceType: string,
  eventName: 'Found' | 'Resolved' | 'Remove' | 'Error',
  fields: object,
): void {
  for (const scanId of listScanIds(serviceType)) {
    DeviceEventEmitter.emit(`RNZeroconf${eventName}`, { ...fields, scanId });
  }
}

/** Both platforms end a scan after an error that names no service. */
export function failScans(serviceType: string): void {
  emitScanEvent(serviceType, 'Error', { message: 'Local Network access denied' });
  for (const scanId of listScanIds(serviceType)) serviceTypesByScanId.delete(scanId);
}

export const fakeZeroconfModule = {
  scan: (scanId: string, serviceType: string) => serviceTypesByScanId.set(scanId, serviceType),
  stop: (scanId: string) => serviceTypesByScanId.delete(scanId),
  resolveService: jest.fn<Promise<object>, unknown[]>(),
  checkLocalNetworkAccess: jest.fn(() => Promise.resolve('granted')),
};

NativeModules.RNZeroconf = fakeZeroconfModule;
