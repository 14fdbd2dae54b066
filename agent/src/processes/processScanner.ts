import { statSync } from 'node:fs';
import { setImmediate } from 'node:timers/promises';
import { listHostDirectorySync, readHostFileSync, resolveHostPath } from '../host/hostFiles';
import type { LinuxHost } from '../host/linuxHost.types';
import { createNewProcessDetector } from './newProcessDetector';
import { parseAssignments } from './parseAssignments';
import { parseProcessStat, type ProcessEntry } from './processStat';
import { ProcessTable } from './processTable';

const PROCESS_STARTUP_MS = 5000;
const FULL_SCAN_INTERVAL_MS = 10_000;
// Exceeds that interval plus the longest poll interval, so only a pause discards the cache.
const MAX_CACHE_AGE_MS = 25_000;

/**
 * The running processes, from /proc. Reading each one takes several milliseconds in total, so a
 * lookup reads only those that are new, that match, or that are younger than `PROCESS_STARTUP_MS`,
 * which is when nearly every exec and rename happens. For the others, a lookup starts a background
 * scan once per `FULL_SCAN_INTERVAL_MS`.
 */
export class ProcessScanner {
  private readonly startingProcessIds = new Set<number>();
  private readonly mayHaveNewProcess: () => boolean;
  private processTable = new ProcessTable();
  private bootedAtMs = 0;
  private fullScanAtMs = -Infinity;

  constructor(private readonly host: LinuxHost) {
    this.mayHaveNewProcess = createNewProcessDetector(host);
  }

  /** Returns the processes of the agent's user that have one of `names`, oldest first. */
  findProcesses(...names: string[]): ProcessEntry[] {
    this.refreshProcessTable();
    // A process can have exited or changed its name since the table recorded it.
    return this.readProcesses(names.flatMap((name) => this.processTable.findProcessIds(name)))
      .filter(({ name }) => names.includes(name))
      .filter(({ processId }) => this.isOwnedByUser(processId))
      .sort((a, b) => a.startedAtMs - b.startedAtMs || a.processId - b.processId);
  }

  /** Lists each parent before its children. */
  listDescendants(processId: number): ProcessEntry[] {
    this.refreshProcessTable();
    // An orphan gets a new parent at any age, so the parents cannot be cached.
    const processes = this.readProcesses(this.processTable.listProcessIds());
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

  private refreshProcessTable(): void {
    const nowMs = this.host.getTimeMs();
    // The absolute value covers a clock that was set back.
    const cacheAgeMs = Math.abs(nowMs - this.fullScanAtMs);
    if (cacheAgeMs >= MAX_CACHE_AGE_MS) this.processTable = new ProcessTable();
    const isFullScanDue = cacheAgeMs >= FULL_SCAN_INTERVAL_MS;
    if (isFullScanDue) void this.runFullScan(nowMs);

    for (const processId of this.startingProcessIds) this.readProcess(processId);
    // Listing /proc would be most of a lookup's cost.
    if (this.mayHaveNewProcess() || isFullScanDue) this.addNewProcesses();
  }

  private addNewProcesses(): void {
    for (const entryName of listHostDirectorySync(this.host, '/proc')) {
      const processId = Number(entryName);
      if (processId > 0 && !this.processTable.hasProcess(processId)) this.readProcess(processId);
    }
  }

  private async runFullScan(nowMs: number): Promise<void> {
    // The boot time moves when the clock is set, as it is after the first NTP response.
    const bootedAtS = /^btime (\d+)$/m.exec(readHostFileSync(this.host, '/proc/stat') ?? '')?.[1];
    this.bootedAtMs = Number(bootedAtS ?? 0) * 1000;
    this.fullScanAtMs = nowMs;
    for (const processId of this.processTable.listProcessIds()) {
      // Controller input waits for one read at most.
      await setImmediate();
      this.readProcess(processId);
    }
  }

  private readProcesses(processIds: number[]): ProcessEntry[] {
    return processIds.flatMap((processId) => this.readProcess(processId) ?? []);
  }

  /** Also updates the table. Returns null when the process has exited. */
  private readProcess(processId: number): ProcessEntry | null {
    const statText = readHostFileSync(this.host, `/proc/${processId}/stat`);
    const entry = parseProcessStat(statText ?? '', this.bootedAtMs);
    if (entry) this.processTable.setProcess(entry);
    else this.processTable.deleteProcess(processId);

    const isStarting = entry && this.host.getTimeMs() - entry.startedAtMs <= PROCESS_STARTUP_MS;
    if (isStarting) this.startingProcessIds.add(processId);
    else this.startingProcessIds.delete(processId);
    return entry;
  }

  /** The login screen runs a compositor too, and another user can run Steam. */
  private isOwnedByUser(processId: number): boolean {
    const directory = resolveHostPath(this.host, `/proc/${processId}`);
    return statSync(directory, { throwIfNoEntry: false })?.uid === process.getuid?.();
  }
}
