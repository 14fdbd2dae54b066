/// <reference types="bun" />
import { dlopen } from 'bun:ffi';

const PR_SET_CHILD_SUBREAPER = 36;
const ANY_CHILD = -1;
const WNOHANG = 1;
const REAP_INTERVAL_MS = 2000;

/**
 * Runs only under Bun. Adopts the processes that `runProgram` orphans, and returns after the last
 * one has exited. So this process is the ancestor of a launcher's program for as long as that runs,
 * even when a script forks it or Flatpak moves it to another cgroup.
 */
export async function runAsSubreaper<Result>(runProgram: () => Promise<Result>): Promise<Result> {
  const { symbols: libc } = dlopen('libc.so.6', {
    prctl: { args: ['i32', 'u64', 'u64', 'u64', 'u64'], returns: 'i32' },
    waitpid: { args: ['i32', 'ptr', 'i32'], returns: 'i32' },
  });

  function reapChildren(options: number): void {
    let processId;
    do processId = libc.waitpid(ANY_CHILD, null, options);
    while (processId > 0);
  }

  libc.prctl(PR_SET_CHILD_SUBREAPER, 1, 0, 0, 0);
  const timer = setInterval(() => reapChildren(WNOHANG), REAP_INTERVAL_MS);
  try {
    return await runProgram();
  } finally {
    clearInterval(timer);
    reapChildren(0);
  }
}
