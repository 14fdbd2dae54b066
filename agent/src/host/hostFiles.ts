import {
  accessSync,
  constants,
  existsSync,
  mkdirSync,
  readdirSync,
  readFileSync,
  readlinkSync,
  writeFileSync,
  type Stats,
} from 'node:fs';
import { readdir, readFile, stat } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import type { LinuxHost } from './linuxHost.types';

type HostRoot = Pick<LinuxHost, 'rootDirectory'>;

export function resolveHostPath(host: HostRoot, ...pathSegments: string[]): string {
  return join(host.rootDirectory, ...pathSegments);
}

export function hasHostPath(host: HostRoot, ...pathSegments: string[]): boolean {
  return existsSync(resolveHostPath(host, ...pathSegments));
}

/** Resolves to null when `path` is missing or unreadable. */
export function readFileStats(host: HostRoot, path: string): Promise<Stats | null> {
  return stat(resolveHostPath(host, path)).catch(() => null);
}

/** Resolves to null when `path` is missing or unreadable. */
export function readHostFile(host: HostRoot, path: string): Promise<string | null> {
  return readFile(resolveHostPath(host, path), 'utf8').catch(() => null);
}

/** Resolves to an empty array when `path` is missing or unreadable. */
export function listHostDirectory(host: HostRoot, path: string): Promise<string[]> {
  return readdir(resolveHostPath(host, path)).catch(() => []);
}

/** As `readHostFile`, for files that the kernel serves from memory and that cannot block. */
export function readHostFileSync(host: HostRoot, path: string): string | null {
  try {
    return readFileSync(resolveHostPath(host, path), 'utf8');
  } catch {
    return null;
  }
}

/** As `listHostDirectory`, for directories that the kernel serves from memory. */
export function listHostDirectorySync(host: HostRoot, path: string): string[] {
  try {
    return readdirSync(resolveHostPath(host, path));
  } catch {
    return [];
  }
}

/** Returns null when `path` is missing, unreadable or not a symbolic link. */
export function readHostLinkSync(host: HostRoot, path: string): string | null {
  try {
    return readlinkSync(resolveHostPath(host, path));
  } catch {
    return null;
  }
}

/** Creates the missing parent directories, which only this user can access. */
export function writeHostFileSync(
  host: HostRoot,
  path: string,
  content: string | Uint8Array,
): void {
  mkdirSync(resolveHostPath(host, dirname(path)), { recursive: true, mode: 0o700 });
  writeFileSync(resolveHostPath(host, path), content);
}

export function isHostPathWritable(host: HostRoot, path: string): boolean {
  try {
    accessSync(resolveHostPath(host, path), constants.W_OK);
    return true;
  } catch {
    return false;
  }
}

export function isProgramInstalled(host: LinuxHost, programName: string): boolean {
  return host.programDirectories.some((directory) => hasHostPath(host, directory, programName));
}

/** Checks the system installation and the user's. */
export function isFlatpakInstalled(host: LinuxHost, applicationId: string): boolean {
  return ['/var/lib', `${host.homeDirectory}/.local/share`].some((dataDirectory) =>
    hasHostPath(host, dataDirectory, 'flatpak/app', applicationId),
  );
}
