import type { CoreRuntime } from './coreRuntime';

export function createTvsStore(core: CoreRuntime) {
  return Promise.resolve(core);
}
