import { rmSync } from 'node:fs';
import type { LauncherFailure } from '@armrest/shared';
import * as z from 'zod';
import {
  listHostDirectorySync,
  readHostFileSync,
  resolveHostPath,
  writeHostFileSync,
} from '../host/hostFiles';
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

/** Steam or systemd is the parent of `run-launcher`, so the agent reads its result from a file. */
export function readLauncherExit(host: LinuxHost, launcherId: string): LauncherExit | null {
  const json = readHostFileSync(host, `${getExitDirectory(host)}/${launcherId}`);
  try {
    return json ? launcherExitSchema.parse(JSON.parse(json)) : null;
  } catch {
    return null;
  }
}

/** Keeps the first exit that is saved for a run, so that a quit can record itself in advance. */
export function saveLauncherExit(host: LinuxHost, launcherId: string, exitCode: number): void {
  if (readLauncherExit(host, launcherId)) return;
  const json = JSON.stringify({ launcherId, exitCode, exitedAtMs: host.getTimeMs() });
  writeHostFileSync(host, `${getExitDirectory(host)}/${launcherId}`, json);
}

export function deleteLauncherExit(host: LinuxHost, launcherId: string): void {
  rmSync(resolveHostPath(host, getExitDirectory(host), launcherId), { force: true });
}

/** The newest failure within `MAX_FAILURE_AGE_MS`. */
export function readLauncherFailure(host: LinuxHost): LauncherFailure | null {
  const [exit] = listHostDirectorySync(host, getExitDirectory(host))
    .flatMap((launcherId) => readLauncherExit(host, launcherId) ?? [])
    .filter(({ exitCode }) => !NORMAL_EXIT_CODES.includes(exitCode))
    .sort((first, second) => second.exitedAtMs - first.exitedAtMs);
  if (!exit || Math.abs(host.getTimeMs() - exit.exitedAtMs) > MAX_FAILURE_AGE_MS) return null;
  return {
    title: describeLauncher(host, exit.launcherId)?.label ?? 'Launcher',
    exitCode: exit.exitCode,
    at: new Date(exit.exitedAtMs).toISOString(),
  };
}

function getExitDirectory({ runtimeDirectory }: LinuxHost): string {
  return `${runtimeDirectory}/armrest-launchers/exits`;
}
