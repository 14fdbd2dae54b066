import { mkdirSync, rmSync, writeFileSync } from 'node:fs';
import { dirname } from 'node:path';
import type { LauncherFailure } from '@armrest/shared';
import * as z from 'zod';
import { readHostFileSync, resolveHostPath } from '../host/hostFiles';
import type { LinuxHost } from '../host/linuxHost.types';
import { describeLauncher } from './launcherLabels';

// 128 plus SIGHUP, SIGINT, SIGKILL or SIGTERM, with which Steam or a session's end stops a program.
const NORMAL_EXIT_CODES = [0, 129, 130, 137, 143];
const MAX_FAILURE_AGE_MS = 2 * 60_000;

const launcherExitSchema = z.object({
  launcherId: z.string(),
  exitCode: z.int(),
  exitedAtMs: z.number(),
});
type LauncherExit = z.infer<typeof launcherExitSchema>;

/** Steam or systemd is the parent of `run-launcher`, so the agent reads the newest exit from a file. */
export function readLauncherExit(host: LinuxHost): LauncherExit | null {
  const json = readHostFileSync(host, getExitPath(host));
  try {
    return json ? launcherExitSchema.parse(JSON.parse(json)) : null;
  } catch {
    return null;
  }
}

/** Keeps the first exit that is saved for a run, so that a quit can record itself in advance. */
export function saveLauncherExit(host: LinuxHost, launcherId: string, exitCode: number): void {
  if (readLauncherExit(host)?.launcherId === launcherId) return;
  const path = resolveHostPath(host, getExitPath(host));
  mkdirSync(dirname(path), { recursive: true });
  writeFileSync(path, JSON.stringify({ launcherId, exitCode, exitedAtMs: host.getTimeMs() }));
}

export function deleteLauncherExit(host: LinuxHost): void {
  rmSync(resolveHostPath(host, getExitPath(host)), { force: true });
}

export function isFailedExit({ exitCode }: LauncherExit): boolean {
  return !NORMAL_EXIT_CODES.includes(exitCode);
}

export function readLauncherFailure(host: LinuxHost): LauncherFailure | null {
  const exit = readLauncherExit(host);
  if (!exit || !isFailedExit(exit)) return null;
  if (Math.abs(host.getTimeMs() - exit.exitedAtMs) > MAX_FAILURE_AGE_MS) return null;
  return {
    title: describeLauncher(host, exit.launcherId)?.label ?? 'Launcher',
    exitCode: exit.exitCode,
    at: new Date(exit.exitedAtMs).toISOString(),
  };
}

function getExitPath({ runtimeDirectory }: LinuxHost): string {
  return `${runtimeDirectory}/armrest-launchers/last-exit.json`;
}
