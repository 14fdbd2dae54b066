import { statSync } from 'node:fs';
import { setImmediate } from 'node:timers/promises';
import { listHostDirectorySync, readHostFileSync, resolveHostPath } from '../host/hostFiles';
import type { LinuxHost } from '../host/linuxHost.types';
import { parseAssignments } from './parseAssignments';
import { parseProcessStat, type ProcessEntry } from './processStat';

const PROCESS_STARTUP_MS = 5000;
const FULL_SCAN_INTERVAL_MS = 10_000;
// Exceeds `FULL_SCAN_INTERVAL_MS` plus the longest poll interval of 10 s, so the cache is discarded
// only after a pause in polling.
const MAX_CACHE_AGE_MS = 25_000;

/**
 * The running processes, from /proc. Reading each one takes several milliseconds in total, so a
 * lookup reads only those that are new, that match, or that are younger than `PROCESS_STARTUP_MS`,
 * which is when nearly every exec and rename happens. For the others, a lookup starts a background
 * scan once per `FULL_SCAN_INTERVAL_MS`.
 */
export class ProcessScanner {
  private readonly processes = new Map<number, ProcessEntry>();
  private bootedAtMs = 0;
  private fullScanAtMs = -Infinity;
  private lastLookupAtMs = -Infinity;

  constructor(private readonly host: LinuxHost) {}

  /** Returns the processes of the agent's user that have one of `names`, oldest first. */
  findProcesses(...names: string[]): ProcessEntry[] {
    const nameSet = new Set(names);
    const hasName = ({ name }: ProcessEntry) => nameSet.has(name);
    return this.scanProcesses(hasName)
      .filter(hasName)
      .filter(({ processId }) => this.isOwnedByUser(processId))
      .sort((a, b) => a.startedAtMs - b.startedAtMs || a.processId - b.processId);
  }

  /** Lists each parent before its children. */
  listDescendants(processId: number): ProcessEntry[] {
    // An orphaned process can be reparented at any time, so a cached `parentProcessId` is
    // unreliable.
    const processes = this.scanProcesses(() => true);
    const listSubtree = (rootId: number): ProcessEntry[] =>
      processes
        .filter(({ parentProcessId }) => parentProcessId === rootId)
        .flatMap((child) => [child, ...listSubtree(child.processId)]);
    return listSubtree(processId);
  }

  /** Returns an empty array when the process has exited. */
  readArguments(processId: number): string[] {
    const commandLine = readHostFileSync(this.host, `/proc/${processId}/cmdline`);
    return commandLine ? commandLine.replace(/\0$/, '').split('\0') : [];
  }

  /** Returns an empty object when the process has exited or its environment is unreadable. */
  readEnvironment(processId: number): Record<string, string> {
    return parseAssignments(readHostFileSync(this.host, `/proc/${processId}/environ`) ?? '', '\0');
  }

  private scanProcesses(mustReread: (cached: ProcessEntry) => boolean): ProcessEntry[] {
    const nowMs = this.host.getTimeMs();
    // The absolute value also expires the cache when the clock was set back.
    const cacheAgeMs = Math.abs(nowMs - this.fullScanAtMs);
    if (cacheAgeMs >= MAX_CACHE_AGE_MS) this.processes.clear();
    if (cacheAgeMs >= FULL_SCAN_INTERVAL_MS) void this.runFullScan(nowMs);

    for (const cached of this.processes.values()) {
      const wasStarting = this.lastLookupAtMs - cached.startedAtMs <= PROCESS_STARTUP_MS;
      if (wasStarting || mustReread(cached)) this.updateProcess(cached.processId);
    }
    this.lastLookupAtMs = nowMs;
    this.addNewProcesses();
    return [...this.processes.values()];
  }

  private addNewProcesses(): void {
    for (const entryName of listHostDirectorySync(this.host, '/proc')) {
      const processId = Number(entryName);
      if (processId > 0 && !this.processes.has(processId)) this.updateProcess(processId);
    }
  }

  private async runFullScan(nowMs: number): Promise<void> {
    // The boot time moves when the clock is set, as it is after the first NTP response.
    const bootedAtS = /^btime (\d+)$/m.exec(readHostFileSync(this.host, '/proc/stat') ?? '')?.[1];
    this.bootedAtMs = Number(bootedAtS ?? 0) * 1000;
    this.fullScanAtMs = nowMs;
    for (const processId of [...this.processes.keys()]) {
      // Yield before each read, so that the scan does not delay controller input.
      await setImmediate();
      this.updateProcess(processId);
    }
  }

  private updateProcess(processId: number): void {
    const statText = readHostFileSync(this.host, `/proc/${processId}/stat`);
    const processInfo = parseProcessStat(statText ?? '', this.bootedAtMs);
    if (processInfo) this.processes.set(processId, processInfo);
    else this.processes.delete(processId);
  }

  /** The login screen runs a compositor too, and another user can run Steam. */
  private isOwnedByUser(processId: number): boolean {
    const directory = resolveHostPath(this.host, `/proc/${processId}`);
    return statSync(directory, { throwIfNoEntry: false })?.uid === process.getuid?.();
  }
}
