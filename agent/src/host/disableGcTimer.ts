// Bun has `process.execve`, which the types of Node 20 lack.
declare const process: NodeJS.Process & {
  execve: (path: string, argv: string[], environment: NodeJS.ProcessEnv) => never;
};

/**
 * Bun collects garbage every second, until 30 s after the last activity. That is most of an idle
 * agent's CPU time, and each collection delays input. Without the timer, allocation still causes
 * collections. Bun reads the variable only at its start, so the process replaces itself once.
 */
export function disableGcTimer(): void {
  if (process.env.BUN_GC_TIMER_DISABLE !== undefined) return;
  const argv = [process.argv0, ...process.argv.slice(2)];
  process.execve(process.execPath, argv, { ...process.env, BUN_GC_TIMER_DISABLE: '1' });
}
