interface TestProcess {
  processId: number;
  name: string;
  parentProcessId?: number;
  state?: string;
  /** Since boot, in units of 10 ms. The boot time is `btime` in /proc/stat, or 0 without it. */
  startTicks?: number;
  argv?: string[];
  environment?: Record<string, string>;
}

/** Returns the /proc files of `processes`, for `createTestHost` and `writeHostFiles`. */
export function buildProcessFiles(...processes: TestProcess[]): Record<string, string> {
  const entries = processes.flatMap((testProcess): [string, string][] => {
    const { processId, name, parentProcessId = 1, state = 'S', startTicks = 0 } = testProcess;
    const { argv = [name], environment = {} } = testProcess;
    const stat = `${processId} (${name}) ${state} ${parentProcessId} ${'0 '.repeat(17)}${startTicks} 0\n`;
    const variables = Object.entries(environment).map(([key, value]) => `${key}=${value}\0`);
    return [
      [`/proc/${processId}/stat`, stat],
      [`/proc/${processId}/cmdline`, `${argv.join('\0')}\0`],
      [`/proc/${processId}/environ`, variables.join('')],
    ];
  });
  return Object.fromEntries(entries);
}
