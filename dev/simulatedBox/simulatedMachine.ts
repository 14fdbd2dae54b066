import { EventEmitter } from 'node:events';
import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { basename, dirname, join } from 'node:path';
import type { ProgramRequest, ProgramResult } from '@armrest/agent/src/host/linuxHost.types';
import { raceWithTimeout, type DisplaySession } from '@armrest/shared';
import type { BoxProfile } from './boxProfiles';

const CLOCK_TICK_MS = 10;
const MAX_PROCESS_NAME_LENGTH = 15;
const INITIAL_UPTIME_MS = 76 * 60 * 60 * 1000;

/** Receives the arguments after the program name. Omitted fields mean success without output. */
export type ProgramHandler = (
  programArguments: string[],
) => Partial<ProgramResult> | Promise<Partial<ProgramResult>>;

interface ProcessOptions {
  argv: string[];
  parentProcessId?: number;
  environment?: Record<string, string>;
  startedAtMs?: number;
}

interface MachineEvents {
  /** The display session was replaced; `unknown` means that none runs. */
  sessionChanged: [session: DisplaySession];
  powerRequested: [request: 'reboot' | 'poweroff' | 'suspend'];
  serviceRestarted: [scopedUnit: string];
  processEnded: [processId: number];
  virtualPadsChanged: [physicalPaths: string[]];
}

/** The files, programs and processes that the simulators of one box share. */
export class SimulatedMachine extends EventEmitter<MachineEvents> {
  readonly rootDirectory = mkdtempSync(join(tmpdir(), 'armrest-box-'));
  readonly runtimeDirectory = '/run/user/1000';
  readonly executablePath: string;
  /** The argument vector of every program run, oldest first. */
  readonly recordedCommands: string[][] = [];
  /** The disk space that deleting each file frees. */
  readonly allocatedBytesByPath = new Map<string, number>();
  bootedAtMs = Date.now() - INITIAL_UPTIME_MS;
  /** While this is set, the agent cannot write its state files. */
  writeErrorCode: 'ENOSPC' | 'EROFS' | null = null;

  private readonly programHandlers = new Map<string, ProgramHandler>();
  private nextProcessId = 1000;
  private initialProcessAgeMs = 0;

  constructor(readonly profile: BoxProfile) {
    super();
    this.executablePath = `${profile.homeDirectory}/.local/bin/armrest-agent`;
    mkdirSync(this.resolvePath(this.runtimeDirectory), { recursive: true });
  }

  resolvePath(path: string): string {
    return join(this.rootDirectory, path);
  }

  writeFile(path: string, content: string | Uint8Array): void {
    mkdirSync(this.resolvePath(dirname(path)), { recursive: true });
    writeFileSync(this.resolvePath(path), content);
  }

  removePath(path: string): void {
    rmSync(this.resolvePath(path), { recursive: true, force: true });
  }

  /** Installing a name again replaces its handler. */
  installProgram(programName: string, handler: ProgramHandler): void {
    this.writeFile(`/usr/bin/${programName}`, '');
    this.programHandlers.set(programName, handler);
  }

  removeProgram(programName: string): void {
    this.removePath(`/usr/bin/${programName}`);
    this.programHandlers.delete(programName);
  }

  async runProgram({
    argv,
    timeoutMs,
  }: Pick<ProgramRequest, 'argv' | 'timeoutMs'>): Promise<ProgramResult> {
    const [program = '', ...programArguments] = argv;
    const handler = this.programHandlers.get(basename(program));
    if (!handler) throw new Error(`Program is not installed: program=${program}`);
    this.recordedCommands.push([...argv]);
    const result = Promise.resolve(handler(programArguments));
    return {
      exitCode: 0,
      stdout: '',
      stderr: '',
      ...(await raceWithTimeout(result, timeoutMs, program)),
    };
  }

  /** Adds a process to /proc and returns its id. */
  startProcess({
    argv,
    parentProcessId = 1,
    environment = {},
    startedAtMs = Math.max(this.bootedAtMs, Date.now() - this.initialProcessAgeMs),
  }: ProcessOptions): number {
    const processId = this.nextProcessId++;
    const name = basename(argv[0] ?? '').slice(0, MAX_PROCESS_NAME_LENGTH);
    const startTicks = Math.round((startedAtMs - this.bootedAtMs) / CLOCK_TICK_MS);
    const variables = Object.entries(environment).map(([key, value]) => `${key}=${value}\0`);
    // Field 4 of stat is the parent's id, and field 22 the start time.
    const stat = `${processId} (${name}) S ${parentProcessId} ${'0 '.repeat(17)}${startTicks} 0 0\n`;
    this.writeFile(`/proc/${processId}/stat`, stat);
    this.writeFile(`/proc/${processId}/comm`, `${name}\n`);
    this.writeFile(`/proc/${processId}/cmdline`, `${argv.join('\0')}\0`);
    this.writeFile(`/proc/${processId}/environ`, variables.join(''));
    return processId;
  }

  /** Every process that `startProcesses` starts has already run for `ageMs`, or since the boot. */
  backdateProcesses(ageMs: number, startProcesses: () => void): void {
    this.initialProcessAgeMs = ageMs;
    startProcesses();
    this.initialProcessAgeMs = 0;
  }

  endProcess(processId: number): void {
    this.removePath(`/proc/${processId}`);
    this.emit('processEnded', processId);
  }
}
