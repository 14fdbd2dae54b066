import type { CoreRuntime } from './coreRuntime';

export function createCoverStore(core: CoreRuntime) {
  return core;
}
