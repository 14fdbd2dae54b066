import type { CoreRuntime } from './coreRuntime';

export function createEntitlementStore(core: CoreRuntime) {
  return Promise.resolve(core);
}
