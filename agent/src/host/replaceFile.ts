import { existsSync, readdirSync, renameSync, rmSync, writeFileSync } from 'node:fs';
import { basename, dirname, join } from 'node:path';

const TEMPORARY_NAME_PATTERN = /^(.+)\.([1-9]\d*)\.tmp$/;

/**
 * Replaces the file atomically, or throws and leaves it as it was. write-file-atomic does not fit:
 * it ignores a short write, so on a nearly full disk it would install a truncated file.
 */
export function replaceFile(path: string, content: string | Uint8Array, mode: number): void {
  removeStaleTemporaryFiles(path);
  const temporaryPath = `${path}.${process.pid}.tmp`;
  try {
    writeFileSync(temporaryPath, content, { mode, flush: true });
    renameSync(temporaryPath, path);
  } finally {
    rmSync(temporaryPath, { force: true });
  }
}

/** Removes the temporary files of processes that were killed while they replaced `path`. */
export function removeStaleTemporaryFiles(path: string): void {
  const directory = dirname(path);
  if (!existsSync(directory)) return;
  for (const entryName of readdirSync(directory)) {
    const [, targetName, processId] = TEMPORARY_NAME_PATTERN.exec(entryName) ?? [];
    if (targetName === basename(path) && !isOtherProcessOfUser(Number(processId))) {
      rmSync(join(directory, entryName), { force: true });
    }
  }
}

/** After a reboot, a killed writer's `processId` can belong to this process or to another user. */
function isOtherProcessOfUser(processId: number): boolean {
  try {
    // Signal 0 is never delivered. The call throws for a missing process and for another user's.
    return processId !== process.pid && process.kill(processId, 0);
  } catch {
    return false;
  }
}
