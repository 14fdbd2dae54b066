import type { StoreApi } from 'zustand';
import type { PlatformServices } from '../platform/platform.types';
import type { TvAdapterBox } from '../services/tv/tv.types';
import type { WakeSender } from '../services/wake/wake.service';
import { createTvsStore, type TvsState } from '../store/tvsStore';
import { getPairedBox } from './boxLookup';
import { createCoreRuntime, type CoreRuntime } from './coreRuntime';
import { wakeBox } from './wakeBox';
import { createWakeSender } from './wakeSender';

/** What an operation needs to turn on and control both boxes and TVs. */
export interface DeviceRuntime extends CoreRuntime {
  tvsStore: StoreApi<TvsState>;
  sendWakeOnLan: WakeSender;
}

export async function createDeviceRuntime(platform: PlatformServices): Promise<DeviceRuntime> {
  const core = await createCoreRuntime(platform);
  const sendWakeOnLan = createWakeSender(core);
  const getAdapterBox = (boxId: string): TvAdapterBox => ({
    client: getPairedBox(core, boxId).client,
    wakeBox: (signal) => wakeBox({ ...core, sendWakeOnLan }, boxId, signal),
  });
  const tvsStore = await createTvsStore({ ...core, getAdapterBox }, sendWakeOnLan);
  return { ...core, sendWakeOnLan, tvsStore };
}
