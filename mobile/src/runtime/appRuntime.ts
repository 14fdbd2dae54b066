import type { PlatformServices } from '../platform/platform.types';
import { createCoverStore } from '../store/coverStore';
import { createEntitlementStore } from '../store/entitlementStore';
import { createGuestStore } from '../store/guestStore';
import { createPinAttemptsStore } from '../store/pinAttemptsStore';
import { createPlayStore } from '../store/playStore';
import { createWakeStore } from '../store/wakeStore';
import { createDeviceRuntime } from './deviceRuntime';
import { createInputChannels } from './inputChannels';
import { LaunchGuard } from './launchGuard';
import { PlayController } from './playController';
import { createWakeController } from './wakeController';

export type AppRuntime = Awaited<ReturnType<typeof createAppRuntime>>;

/** Loads everything that the user has stored. Rejects when the database or keychain fails. */
export async function createAppRuntime(platform: PlatformServices) {
  const runtime = await createDeviceRuntime(platform);
  const playStore = createPlayStore();
  const wakeStore = createWakeStore();
  const launchGuard = new LaunchGuard(runtime, playStore);
  const firstPairedAt = runtime.boxesStore.getState().boxes[0]?.createdAt;
  return {
    ...runtime,
    coverStore: createCoverStore(runtime),
    entitlementStore: await createEntitlementStore(platform, firstPairedAt),
    guestStore: await createGuestStore(platform),
    pinAttemptsStore: createPinAttemptsStore(),
    playStore,
    wakeStore,
    inputChannels: createInputChannels(),
    launchGuard,
    playController: new PlayController(runtime, playStore, launchGuard),
    wakeController: createWakeController(runtime, wakeStore),
  };
}
