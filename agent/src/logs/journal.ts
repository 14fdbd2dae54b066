import { LOG_PAGE_SIZE, splitScopedUnit, type LogPage, type LogQuery } from '@armrest/shared';
import { runPrivilegedCommand } from '../commands/runPrivilegedCommand';
import type { LinuxHost } from '../host/linuxHost.types';
import { parseJournalEntry } from './parseJournalEntry';

/** A cursor identifies an entry, not an offset, so new entries do not shift the older pages. */
export async function readLogPage(
  host: LinuxHost,
  { unit, cursor, maxPriority }: LogQuery,
): Promise<LogPage> {
  const { scope, unitName } = splitScopedUnit(unit);
  const stdout = await runPrivilegedCommand(host, 'readJournal', {
    // An empty array omits its option.
    values: {
      systemUnit: scope === 'system' ? unitName : [],
      userUnit: scope === 'user' ? unitName : [],
      cursor: cursor ?? [],
      maxPriority: maxPriority ?? [],
      // The extra entry shows whether an older page exists.
      lineCount: String(LOG_PAGE_SIZE + 1),
    },
  });
  const jsonLines = stdout.split('\n').filter((line) => line !== '');
  // Without access to the system journal, journalctl prints nothing and exits with 0.
  if (jsonLines.length === 0 && scope === 'system') {
    await runPrivilegedCommand(host, 'checkJournalAccess');
  }

  const lines = jsonLines.slice(0, LOG_PAGE_SIZE).map((line) => parseJournalEntry(line, unit));
  const lastCursor = lines.at(-1)?.cursor ?? null;
  return { lines, nextCursor: jsonLines.length > LOG_PAGE_SIZE ? lastCursor : null };
}
