import {
  accessSync,
  constants,
  existsSync,
  readdirSync,
  readFileSync,
  readlinkSync,
} from 'node:fs';
import { readdir, readFile } from 'node:fs/promises';
import { join } from 'node:path';
import type { LinuxHost } from './linuxHost.types';

type HostRoot = Pick<LinuxHost, 'rootDirectory'>;

export function resolveHostPath(host: HostRoot, ...pathSegments: string[]): string {
  return join(host.rootDirectory, ...pathSegments);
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

export function isHostPathWritable(host: HostRoot, path: string): boolean {
  try {
    accessSync(resolveHostPath(host, path), constants.W_OK);
    return true;
  } catch {
    return false;
  }
}

export function isProgramInstalled(host: LinuxHost, programName: string): boolean {
  return host.programDirectories.some((directory) =>
    existsSync(resolveHostPath(host, directory, programName)),
  );
}
