/** USER_HZ is 100 on every architecture that the agent is built for. */
const CLOCK_TICK_MS = 10;
// Fields 1 to 4 and 22 of proc_pid_stat(5). The name can hold spaces, parentheses and newlines.
const STAT_PATTERN = /^(\d+) \((.*)\) (\w) (\d+)(?: \S+){17} (\d+)/s;
const EXITED_STATES = ['Z', 'X'];

export interface ProcessEntry {
  processId: number;
  parentProcessId: number;
  /** The kernel truncates it to 15 bytes. */
  name: string;
  startedAtMs: number;
}

/** Parses `/proc/<pid>/stat`. Returns null for malformed text and for a process that has exited. */
export function parseProcessStat(statText: string, bootedAtMs: number): ProcessEntry | null {
  const match = STAT_PATTERN.exec(statText);
  if (!match) return null;

  const [, processId, name = '', state = '', parentProcessId, startTicks] = match;
  if (EXITED_STATES.includes(state)) return null;
  return {
    processId: Number(processId),
    parentProcessId: Number(parentProcessId),
    name,
    startedAtMs: bootedAtMs + Number(startTicks) * CLOCK_TICK_MS,
  };
}
