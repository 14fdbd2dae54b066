import type { PlatformServices } from '../platform/platform.types';
import { createCoreRuntime } from './coreRuntime';
import { createCoverStore } from './coverStore';
import { createEntitlementStore } from './entitlementStore';
import { createInputStore } from './inputStore';
import { createPlayStore } from './playStore';
import { createTvsStore } from './tvsStore';
import { createWakeSender } from './wakeSender';
import { createWakeStore } from './wakeStore';

export type AppRuntime = Awaited<ReturnType<typeof createAppRuntime>>;

/** Loads everything that the user has stored. Rejects when the database or keychain fails. */
export async function createAppRuntime(platform: PlatformServices) {
  const core = await createCoreRuntime(platform);
  const sendWakeOnLan = createWakeSender(core);
  const tvsStore = await createTvsStore(core, sendWakeOnLan);
  return {
    ...core,
    sendWakeOnLan,
    coverStore: createCoverStore(core),
    entitlementStore: await createEntitlementStore(core),
    inputStore: createInputStore(),
    playStore: createPlayStore(core, tvsStore, sendWakeOnLan),
    tvsStore,
    wakeStore: createWakeStore(core, sendWakeOnLan),
  };
}
