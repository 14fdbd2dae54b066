import type { StoreApi } from 'zustand';
import type { PlatformServices } from '../platform/platform.types';
import type { WakeSender } from '../services/wake/wake.service';
import { createTvsStore, type TvsState } from '../store/tvsStore';
import { createCoreRuntime, type CoreRuntime } from './coreRuntime';
import { createWakeSender } from './wakeSender';

/** What an operation needs to turn on and control both boxes and TVs. */
export interface DeviceRuntime extends CoreRuntime {
  tvsStore: StoreApi<TvsState>;
  sendWakeOnLan: WakeSender;
}

export async function createDeviceRuntime(platform: PlatformServices): Promise<DeviceRuntime> {
  const core = await createCoreRuntime(platform);
  const sendWakeOnLan = createWakeSender(core);
  return { ...core, sendWakeOnLan, tvsStore: await createTvsStore(core, sendWakeOnLan) };
}
