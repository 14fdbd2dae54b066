import { closeSync, openSync, readSync } from 'node:fs';
import { resolveHostPath } from '../host/hostFiles';
import type { LinuxHost } from '../host/linuxHost.types';

// For a sysctl the kernel zeroes a buffer as large as the read, and Bun's `readFileSync` asks for
// 256 KiB.
const MAX_TEXT_BYTES = 16;

/** The id that the kernel assigned last. Null on a kernel without `CONFIG_CHECKPOINT_RESTORE`. */
export function readLastProcessId(host: LinuxHost): number | null {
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
