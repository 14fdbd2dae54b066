import { existsSync } from 'node:fs';
import { resolveHostPath } from '../host/hostFiles';
import type { LinuxHost } from '../host/linuxHost.types';

/** Checks the system installation and the user's. */
export function isFlatpakInstalled(host: LinuxHost, applicationId: string): boolean {
  return ['/var/lib', `${host.homeDirectory}/.local/share`].some((dataDirectory) =>
    existsSync(resolveHostPath(host, dataDirectory, 'flatpak/app', applicationId)),
  );
}
