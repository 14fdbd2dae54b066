import { performance as nodePerformance } from 'node:perf_hooks';

/**
 * A monotonic clock that stops while the event loop is busy. A simulated agent can share its thread
 * with the app, whose slow render would otherwise count as network delay. It also never runs faster
 * than `performance.now`, which a test can replace.
 */
export function createIdleClock(): () => number {
  const readClocks = () => ({
    nowMs: performance.now(),
    idleMs: nodePerformance.nodeTiming.idleTime,
  });
  let previous = readClocks();
  let timeMs = 0;

  return function getIdleTimeMs() {
    const current = readClocks();
    timeMs += Math.min(current.nowMs - previous.nowMs, current.idleMs - previous.idleMs);
    previous = current;
    return timeMs;
  };
}
