import type { ErrorLine, UncleanShutdown } from '@armrest/shared';
import * as z from 'zod';
import { parseJsonOutput } from '../commands/parseJsonOutput';
import { runCommand } from '../commands/runCommand';
import type { LinuxHost } from '../host/linuxHost.types';
import { readBootedAt } from '../telemetry/currentBoot';
import { parseErrorLines } from './parseJournalEntry';

/** SD_MESSAGE_JOURNAL_STOP and SD_MESSAGE_UNIT_STOPPING. */
const JOURNAL_STOPPED_MESSAGE_ID = 'd93fb3c9c24d451a97cea615ce59c00b';
const UNIT_STOPPING_MESSAGE_ID = 'de5b426a63be47a7b6ac3eaac82e2f6f';
// A box that kept logging for longer than this after an error had recovered from it.
const MAX_CAUSE_AGE_MS = 5 * 60_000;

// Heat and lack of memory can also make a GPU time out, so they take precedence.
const CAUSE_PATTERNS: [UncleanShutdown['cause'], RegExp][] = [
  ['overheating', /critical temperature (reached|fault)|Temperature too high|GPU (SW |HW )?CTF/i],
  ['out_of_memory', /^Out of memory|deadlocked on memory/],
  [
    'gpu_hang',
    /ring \S+ timeout(?!, but soft recovered)|GPU (hang|reset|lockup|recovery failed)|flip_done timed out|Xid \S+ (8|79|109|119),/i,
  ],
];

const bootEntrySchema = z.object({
  /** In microseconds. */
  __REALTIME_TIMESTAMP: z.coerce.number(),
  MESSAGE_ID: z.unknown().optional(),
  UNIT: z.unknown().optional(),
});
type BootEntry = z.infer<typeof bootEntrySchema>;

/** Resolves to null after a clean shutdown, and when the previous boot's journal is unavailable. */
export async function readUncleanShutdown(host: LinuxHost): Promise<UncleanShutdown | null> {
  // journalctl prints nothing and exits with 1 without an earlier boot, or without access.
  const [bootEnd, kernelErrors] = await Promise.all([
    runCommand(host, 'readPreviousBootEnd'),
    runCommand(host, 'readPreviousKernelErrors'),
  ]);
  const entries = bootEnd.stdout
    .split('\n')
    .filter(Boolean)
    .map((line) => parseJsonOutput('journalctl', line, bootEntrySchema));
  if (!entries[0]) return null;

  const lastEntryTimeMs = entries[0].__REALTIME_TIMESTAMP / 1000;
  const { cause, causeLine } = findCause(parseErrorLines(kernelErrors.stdout), lastEntryTimeMs);
  // At a critical temperature the kernel itself starts an orderly shutdown.
  if (hasShutdownEntry(entries) && cause !== 'overheating') return null;
  const lastEntryAt = new Date(lastEntryTimeMs).toISOString();
  return { lastEntryAt, restartedAt: readBootedAt(host), cause, causeLine };
}

/**
 * `entries` are newest first. journald also logs its stop when it restarts, so that counts only as
 * the last entry. Where /var/log is a separate mount, as on SteamOS and Bazzite, the stored journal
 * ends earlier, when systemd-journal-flush.service stops.
 */
function hasShutdownEntry(entries: BootEntry[]): boolean {
  if (entries[0]?.MESSAGE_ID === JOURNAL_STOPPED_MESSAGE_ID) return true;
  return entries.some(
    ({ MESSAGE_ID, UNIT }) =>
      MESSAGE_ID === UNIT_STOPPING_MESSAGE_ID && UNIT === 'systemd-journal-flush.service',
  );
}

function findCause(
  kernelLines: ErrorLine[],
  lastEntryTimeMs: number,
): Pick<UncleanShutdown, 'cause' | 'causeLine'> {
  const lines = kernelLines.filter(({ ts }) => lastEntryTimeMs - Date.parse(ts) < MAX_CAUSE_AGE_MS);
  for (const [cause, pattern] of CAUSE_PATTERNS) {
    const causeLine = lines.find(({ message }) => pattern.test(message));
    if (causeLine) return { cause, causeLine };
  }
  return { cause: 'unknown', causeLine: null };
}
