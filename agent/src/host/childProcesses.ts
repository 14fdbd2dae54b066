import { execFile, spawn } from 'node:child_process';
import { constants } from 'node:os';
import { createInterface } from 'node:readline';
import { raceWithTimeout } from '@armrest/shared';
import type { ProgramRequest, ProgramResult, StreamRequest } from './linuxHost.types';

// As in a shell, a program that a signal ends has this exit code plus the signal's number.
const SIGNAL_EXIT_CODE_BASE = 128;
const IGNORED_SIGNAL_ERROR_CODES = ['ESRCH', 'EPERM'];

export function runProgram(
  { argv, timeoutMs, maxOutputBytes }: ProgramRequest,
  environment: NodeJS.ProcessEnv,
): Promise<ProgramResult> {
  const [program = '', ...programArguments] = argv;
  const result = new Promise<ProgramResult>((resolve, reject) => {
    const child = execFile(
      program,
      programArguments,
      { env: environment, maxBuffer: maxOutputBytes, timeout: timeoutMs, killSignal: 'SIGKILL' },
      (error, stdout, stderr) => {
        if (!error) resolve({ exitCode: 0, stdout, stderr });
        else if (typeof error.code === 'number') resolve({ exitCode: error.code, stdout, stderr });
        else reject(new Error(`${program} failed: cause=${String(error.code ?? error.signal)}`));
      },
    );
    child.stdin?.end();
  });
  // `execFile` waits for the exit, and a process that is blocked on a hung mount outlives SIGKILL.
  return raceWithTimeout(result, timeoutMs, program);
}

export function streamProgram(
  { argv: [program = '', ...programArguments], input = '', onLine, signal }: StreamRequest,
  environment: NodeJS.ProcessEnv,
): Promise<void> {
  return new Promise((resolve, reject) => {
    const child = spawn(program, programArguments, {
      env: environment,
      stdio: ['pipe', 'pipe', 'ignore'],
      signal,
    });
    function settleStream(cause: unknown): void {
      if (signal.aborted) resolve();
      else reject(new Error(`${program} ended: cause=${String(cause)}`));
    }
    child.on('error', settleStream).once('close', settleStream);
    child.stdin.on('error', settleStream).write(input);
    createInterface(child.stdout).on('line', onLine);
  });
}

export function runForegroundProgram(
  [program = '', ...programArguments]: readonly string[],
  environment: NodeJS.ProcessEnv,
): Promise<number> {
  return new Promise((resolve, reject) => {
    spawn(program, programArguments, { env: environment, stdio: 'inherit' })
      .once('error', reject)
      .once('exit', (exitCode, signal) =>
        resolve(signal ? SIGNAL_EXIT_CODE_BASE + constants.signals[signal] : Number(exitCode)),
      );
  });
}

export function signalProcess(processId: number, signal: NodeJS.Signals): void {
  try {
    process.kill(processId, signal);
  } catch (error) {
    if (!IGNORED_SIGNAL_ERROR_CODES.includes((error as NodeJS.ErrnoException).code ?? ''))
      throw error;
  }
}
