import { rmSync } from 'node:fs';
import { pollUntil } from '@armrest/shared';
import type { AgentContext } from '../agentContext';
import { readHostFileSync, resolveHostPath, writeHostFileSync } from '../host/hostFiles';
import type { LinuxHost } from '../host/linuxHost.types';
import { ApiError } from '../http/apiError';
import { listRunningPrograms } from './runningPrograms';

/** A program that lacks a library or rejects its arguments exits within this time. */
export const LAUNCHER_STARTUP_MS = 3000;
const STARTUP_TIMEOUT_MS = 6000;

/** Steam or systemd is the parent of `run-launcher`, so the agent reads its result from a file. */
export function saveExitCode(host: LinuxHost, launcherId: string, exitCode: number): void {
  writeHostFileSync(host, getExitCodePath(host, launcherId), String(exitCode));
}

export function deleteExitCode(host: LinuxHost, launcherId: string): void {
  rmSync(resolveHostPath(host, getExitCodePath(host, launcherId)), { force: true });
}

/**
 * Rejects when the launcher exits with an error during its startup. A timeout is not a failure,
 * because Steam can delay a start behind a dialog.
 */
export async function waitForStartup(context: AgentContext, launcherId: string): Promise<void> {
  const { host } = context;
  const readExitCode = () => readHostFileSync(host, getExitCodePath(host, launcherId));
  const hasStarted = () =>
    listRunningPrograms(context).some(
      (program) =>
        program.launcherId === launcherId &&
        host.getTimeMs() - program.startedAtMs >= LAUNCHER_STARTUP_MS,
    );

  await pollUntil(() => hasStarted() || readExitCode(), { timeoutMs: STARTUP_TIMEOUT_MS });
  const exitCode = readExitCode();
  if (!exitCode || exitCode === '0') return;
  throw new ApiError(
    'command_failed',
    `Launcher exited during its startup: id=${launcherId} exitCode=${exitCode}`,
  );
}

function getExitCodePath({ runtimeDirectory }: LinuxHost, launcherId: string): string {
  return `${runtimeDirectory}/armrest-launchers/${launcherId}.exit-code`;
}
