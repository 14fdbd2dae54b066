import type { Stats } from 'node:fs';
import { readFile } from 'node:fs/promises';
import { readFileStats, resolveHostPath } from '../host/hostFiles';
import type { LinuxHost } from '../host/linuxHost.types';
import { logEvent } from '../host/logEvent';

const VERSION_RADIX = 36;
const MICROSECONDS_PER_MS = 1000;

/** The version changes when a file is written, and when a directory gains or loses an entry. */
export function formatFileVersion({ ino, mtimeMs, size }: Stats): string {
  return [ino, Math.round(mtimeMs * MICROSECONDS_PER_MS), size]
    .map((value) => value.toString(VERSION_RADIX))
    .join('-');
}

export async function readFileVersion(host: LinuxHost, path: string): Promise<string | null> {
  const stats = await readFileStats(host, path);
  return stats && formatFileVersion(stats);
}

/** Detects whether tracked paths were changed, created or removed, without a watcher. */
export class ChangeTracker {
  private readonly versions = new Map<string, string | null>();

  constructor(private readonly host: LinuxHost) {}

  /** Call this before reading `path`, so that a change during the read is detected. */
  async trackPath(path: string): Promise<void> {
    this.versions.set(path, await readFileVersion(this.host, path));
  }

  trackVersion({ path, version }: { path: string; version: string }): void {
    this.versions.set(path, version);
  }

  /** Checks one path at a time, so that a hung mount blocks only one pool thread. */
  async hasChanged(): Promise<boolean> {
    for (const [path, version] of this.versions) {
      if ((await readFileVersion(this.host, path)) !== version) return true;
    }
    return false;
  }
}

interface ParsedFile<T> {
  path: string;
  version: string;
  /** Null when the file is unreadable or malformed. */
  content: T | null;
}

/** Parses each file once per version. */
export class ParsedFileCache<T> {
  private readonly files = new Map<string, ParsedFile<T>>();

  constructor(
    private readonly host: LinuxHost,
    private readonly parseBytes: (bytes: Buffer) => T | Promise<T>,
  ) {}

  /** Resolves to null when `path` is not a regular file. */
  async readFile(path: string): Promise<ParsedFile<T> | null> {
    const stats = await readFileStats(this.host, path);
    if (!stats?.isFile()) return null;

    const version = formatFileVersion(stats);
    const cachedFile = this.files.get(path);
    if (cachedFile?.version === version) return cachedFile;

    const file = { path, version, content: await this.parseFile(path) };
    this.files.set(path, file);
    return file;
  }

  async readContent(path: string): Promise<T | null> {
    return (await this.readFile(path))?.content ?? null;
  }

  private async parseFile(path: string): Promise<T | null> {
    try {
      return await this.parseBytes(await readFile(resolveHostPath(this.host, path)));
    } catch (error) {
      logEvent(this.host, 'Skipped a Steam file', { path, cause: String(error) });
      return null;
    }
  }
}
