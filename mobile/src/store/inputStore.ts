import type { CoreRuntime } from './coreRuntime';

export function createInputStore(core: CoreRuntime) {
  return core;
}
