import { createNodeNetworkServices } from '@armrest/dev/network/nodeNetworkServices';
import { createSimulatedPlatform } from '@armrest/dev/phone/simulatedPlatform';
import { createMapStorage } from '@armrest/dev/phone/simulatedStorage';
import type { SimulatedBox } from '@armrest/dev/simulatedBox/simulatedBox';
import type { SimulatedHome } from '@armrest/dev/simulatedHome';
import type { PlatformServices, QrScanner } from '@armrest/mobile/src/platform/platform.types';
import { createCoreRuntime } from '@armrest/mobile/src/runtime/coreRuntime';
import { seedPairedAgent } from '../agent/seedPairedAgent';

const NO_CAMERA: QrScanner = {
  requestCameraPermission: () => Promise.resolve(false),
  ScannerView: () => null,
};

export interface TestPhone {
  platform: PlatformServices;
  /** The database file and the keychain items. */
  storageEntries: Map<string, string>;
}

export function createTestPhone(
  { network, conditions }: Pick<SimulatedHome, 'network' | 'conditions'>,
  qrScanner = NO_CAMERA,
): TestPhone {
  const storageEntries = new Map<string, string>();
  const platform = createSimulatedPlatform({
    networkServices: createNodeNetworkServices(network),
    conditions,
    storage: createMapStorage(storageEntries),
    qrScanner,
  });
  return { platform, storageEntries };
}

/** Stores a box as paired and active, before the app starts. Returns its id. */
export async function seedPairedBox(
  { platform }: TestPhone,
  simulatedBox: SimulatedBox,
  name: string,
): Promise<string> {
  const { savePairedAgent, renameBox } = (await createCoreRuntime(platform)).boxesStore.getState();
  const { box } = await savePairedAgent(await seedPairedAgent(platform, simulatedBox));
  await renameBox(box.id, name);
  return box.id;
}
