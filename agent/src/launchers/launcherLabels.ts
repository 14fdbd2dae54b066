import { formatLauncherCommand, type Launcher } from '@armrest/shared';
import * as z from 'zod';
import { readHostFileSync, writeHostFileSync } from '../host/hostFiles';
import type { LinuxHost } from '../host/linuxHost.types';
import { findAllowedLauncher } from './launcherAllowlist';

const savedLauncherSchema = z.object({ label: z.string(), command: z.string() });

/** Stores the label and the command with which a phone started the launcher. */
export function saveLauncherLabel(host: LinuxHost, launcherId: string, launcher: Launcher): void {
  writeHostFileSync(host, getLabelPath(host, launcherId), JSON.stringify(launcher));
}

/**
 * Falls back to the allowlist for a launcher that no phone has started since boot. Returns null
 * when it is not there either, or when a file is malformed, which must not fail a telemetry poll.
 */
export function describeLauncher(host: LinuxHost, launcherId: string): Launcher | null {
  try {
    const json = readHostFileSync(host, getLabelPath(host, launcherId));
    if (json) return savedLauncherSchema.parse(JSON.parse(json));

    const launcher = findAllowedLauncher(host, launcherId);
    return launcher
      ? { label: launcher.label, command: formatLauncherCommand(launcher.argv) }
      : null;
  } catch {
    return null;
  }
}

/** The runtime directory is a tmpfs. It outlasts an agent restart and is writable on a full disk. */
function getLabelPath({ runtimeDirectory }: LinuxHost, launcherId: string): string {
  return `${runtimeDirectory}/armrest-launchers/${launcherId}.json`;
}
