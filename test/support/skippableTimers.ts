import { registerCleanup } from './cleanup';

/**
 * Fake timers that also follow real time, so a test can skip a timeout while sockets keep working.
 * Call it before anything starts: an earlier timer stays real, and the real clock would return
 * before the earlier cleanup functions run.
 */
export function installSkippableTimers(): void {
  jest.useFakeTimers({
    advanceTimers: true,
    doNotFake: ['nextTick', 'setImmediate', 'queueMicrotask'],
  });
  // Otherwise each `findBy…` advances the clock as fast as the CPU allows, and the app's request
  // timeouts expire before a real socket answers.
  process.env.RNTL_SKIP_AUTO_DETECT_FAKE_TIMERS = 'true';
  registerCleanup(() => {
    delete process.env.RNTL_SKIP_AUTO_DETECT_FAKE_TIMERS;
    jest.useRealTimers();
  });
}
