import { closeSync, existsSync, openSync, readSync } from 'node:fs';
import { resolveHostPath } from '../host/hostFiles';
import type { LinuxHost } from '../host/linuxHost.types';

// For a sysctl the kernel zeroes a buffer as large as the read, and Bun's `readFileSync` asks for
// 256 KiB.
const MAX_TEXT_BYTES = 16;
// Probing more ids would cost as much as listing /proc.
const MAX_PROBED_ID_COUNT = 64;

/**
 * Returns a function that is false only when no process that started since its last call is still
 * running, as is the case after the agent's own `systemctl`.
 */
export function createNewProcessDetector(host: LinuxHost): () => boolean {
  let lastId: number | null = null;

  return () => {
    const previousId = lastId;
    lastId = readLastProcessId(host);
    if (previousId === null || lastId === null) return true;

    const newIdCount = lastId - previousId;
    // The count is negative when the ids have wrapped around.
    if (newIdCount < 0 || newIdCount > MAX_PROBED_ID_COUNT) return true;
    const newIds = Array.from({ length: newIdCount }, (_, index) => previousId + 1 + index);
    return newIds.some((id) => existsSync(resolveHostPath(host, `/proc/${id}`)));
  };
}

/** The id that the kernel assigned last. Null on a kernel without `CONFIG_CHECKPOINT_RESTORE`. */
function readLastProcessId(host: LinuxHost): number | null {
  let fileDescriptor: number | undefined;
  try {
    fileDescriptor = openSync(resolveHostPath(host, '/proc/sys/kernel/ns_last_pid'), 'r');
    const buffer = Buffer.alloc(MAX_TEXT_BYTES);
    return Number(buffer.toString('utf8', 0, readSync(fileDescriptor, buffer)));
  } catch {
    return null;
  } finally {
    if (fileDescriptor !== undefined) closeSync(fileDescriptor);
  }
}
