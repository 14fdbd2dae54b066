import { renameSync, rmSync, writeFileSync } from 'node:fs';

/**
 * Replaces the file atomically, or throws and leaves it as it was. write-file-atomic does not fit:
 * it ignores a short write, so on a nearly full disk it would install a truncated file.
 */
export function replaceFile(path: string, content: string | Uint8Array, mode: number): void {
  const temporaryPath = `${path}.${process.pid}.tmp`;
  try {
    writeFileSync(temporaryPath, content, { mode, flush: true });
    renameSync(temporaryPath, path);
  } finally {
    rmSync(temporaryPath, { force: true });
  }
}
