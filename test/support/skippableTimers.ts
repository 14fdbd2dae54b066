import { registerCleanup } from './cleanup';

/**
 * Replaces the timers and clocks for the current test, while sockets keep working. Call it before
 * anything starts: an earlier timer stays real, and the real clock would return before the earlier
 * cleanup functions run.
 */
export function installFakeTimers({ advanceTimers }: { advanceTimers: boolean }): void {
  jest.useFakeTimers({
    advanceTimers,
    doNotFake: ['nextTick', 'setImmediate', 'clearImmediate', 'queueMicrotask'],
  });
  // Otherwise each `findBy…` advances the clock as fast as the CPU allows, and the app's request
  // timeouts expire before a real socket responds.
  process.env.RNTL_SKIP_AUTO_DETECT_FAKE_TIMERS = 'true';
  registerCleanup(() => {
    delete process.env.RNTL_SKIP_AUTO_DETECT_FAKE_TIMERS;
    jest.useRealTimers();
  });
}

/** Fake timers that follow real time. A test skips a timeout with `jest.advanceTimersByTime`. */
export function installSkippableTimers(): void {
  installFakeTimers({ advanceTimers: true });
}
