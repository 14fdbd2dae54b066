import type { InputHost } from './inputHost.types';

export interface ProgramRequest {
  argv: readonly string[];
  timeoutMs: number;
  maxOutputBytes: number;
}

export interface ProgramResult {
  exitCode: number;
  stdout: string;
  stderr: string;
}

export interface StreamRequest {
  argv: readonly string[];
  /** Written to the standard input, which then stays open. */
  input?: string;
  /** Receives each line of the standard output. */
  onLine: (line: string) => void;
  /** Ends the program. */
  signal: AbortSignal;
}

export interface FilesystemUsage {
  usedBytes: number;
  /** Excludes the blocks reserved for root. */
  availableBytes: number;
}

/** One address of a network interface. */
export interface InterfaceAddress {
  interfaceName: string;
  macAddress: string;
  family: 'IPv4' | 'IPv6';
  address: string;
  prefixLength: number;
}

export interface ServiceAdvertisement {
  name: string;
  type: string;
  port: number;
  txt: Record<string, string>;
  /** Set when the service listens on this address alone. */
  boundAddress?: string;
}

/**
 * What the agent needs from the operating system. Every path is absolute as the box sees it;
 * `resolveHostPath` maps it below `rootDirectory`.
 */
export interface LinuxHost extends InputHost {
  rootDirectory: string;
  hostname: string;
  userName: string;
  homeDirectory: string;
  /** `$XDG_CONFIG_HOME`. */
  configDirectory: string;
  /** `$XDG_RUNTIME_DIR`. */
  runtimeDirectory: string;
  /** The directories of `$PATH`. */
  programDirectories: readonly string[];
  executablePath: string;

  getTimeMs: () => number;
  generatePin: () => string;
  writeLogLine: (line: string, priority?: 'info' | 'error') => void;
  /**
   * Runs `argv` without a shell and resolves on any exit code. Rejects when the program is missing
   * or exceeds `timeoutMs` or `maxOutputBytes`.
   */
  runProgram: (request: ProgramRequest) => Promise<ProgramResult>;
  /** Resolves once `signal` aborts. Rejects when the program is missing or exits before that. */
  streamProgram: (request: StreamRequest) => Promise<void>;
  /** Runs `argv` on this process's standard streams, with no timeout. Resolves to the exit code. */
  runForegroundProgram: (argv: readonly string[]) => Promise<number>;
  /** Does nothing when `processId` has exited or belongs to another user. */
  signalProcess: (processId: number, signal: 'SIGTERM' | 'SIGKILL') => void;
  /** Replaces the file atomically, or throws. `resolvedPath` comes from `resolveHostPath`. */
  replaceFile: (resolvedPath: string, content: string, mode: number) => void;
  readFilesystemUsage: (mountPoint: string) => Promise<FilesystemUsage>;
  /** Reads a PNG or JPEG file and scales it down to `maxWidthPx`, off the main thread. */
  convertToJpeg: (imagePath: string, maxWidthPx: number) => Promise<Uint8Array>;
  /** Excludes the loopback interface. */
  listInterfaceAddresses: () => InterfaceAddress[];
  sendBroadcast: (payload: Uint8Array, broadcastAddress: string, port: number) => Promise<void>;
  /** Returns the function that withdraws the advertisement. */
  advertiseService: (advertisement: ServiceAdvertisement) => () => Promise<void>;
}
