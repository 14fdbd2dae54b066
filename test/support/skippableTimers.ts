import { registerCleanup } from './cleanup';

/** Fake timers that also follow real time, so a test can skip a timeout while sockets keep working. */
export function installSkippableTimers(): void {
  jest.useFakeTimers({ advanceTimers: true, doNotFake: ['nextTick', 'setImmediate'] });
  registerCleanup(() => jest.useRealTimers());
}
