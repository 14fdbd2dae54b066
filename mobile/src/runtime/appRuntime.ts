import type { PlatformServices } from '../platform/platform.types';
import { createCoreRuntime } from './coreRuntime';
import { createCoverStore } from '../store/coverStore';
import { createEntitlementStore } from '../store/entitlementStore';
import { createKeyboardDraftStore } from '../store/keyboardDraftStore';
import { createInputChannels } from './inputChannels';
import { createPlayStore } from '../store/playStore';
import { createTvsStore } from '../store/tvsStore';
import { createWakeSender } from './wakeSender';
import { createWakeStore } from '../store/wakeStore';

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
    entitlementStore: await createEntitlementStore(platform),
    inputChannels: createInputChannels(),
    keyboardDraftStore: createKeyboardDraftStore(),
    playStore: createPlayStore(core, tvsStore, sendWakeOnLan),
    tvsStore,
    wakeStore: createWakeStore(core, sendWakeOnLan),
  };
}
