import { performance } from 'node:perf_hooks';
import { clearInterval as clearRealInterval, setInterval as setRealInterval } from 'node:timers';
import { registerCleanup } from './cleanup';
import { installFakeTimers } from './skippableTimers';

const TICK_INTERVAL_MS = 1;
/** The process counts as idle during a tick in which it ran for less than this. */
const MAX_IDLE_ACTIVITY_MS = 0.5;
const IDLE_STEP_MS = 25;
// The names of Node's unfinished file system and socket operations, such as `FSReqPromise`.
const PENDING_REQUEST_PATTERN = /Req|ConnectWrap|WriteWrap|ShutdownWrap/;

function hasPendingRequest(): boolean {
  return process.getActiveResourcesInfo().some((name) => PENDING_REQUEST_PATTERN.test(name));
}

/**
 * Fake timers that advance quickly while the process is idle, and slowly while it works. A poll
 * interval then takes almost no real time, and a slow machine does not make a timeout expire.
 * Every peer must run in this process, because a wait for a child process counts as idle.
 */
export function installVirtualClock(): void {
  installFakeTimers({ advanceTimers: false });
  let tickStart = performance.eventLoopUtilization();
  const ticker = setRealInterval(() => {
    const activeMs = performance.eventLoopUtilization(tickStart).active;
    const isIdle = activeMs < MAX_IDLE_ACTIVITY_MS && !hasPendingRequest();
    jest.advanceTimersByTime(isIdle ? IDLE_STEP_MS : TICK_INTERVAL_MS);
    tickStart = performance.eventLoopUtilization();
  }, TICK_INTERVAL_MS);
  registerCleanup(() => clearRealInterval(ticker));
}
