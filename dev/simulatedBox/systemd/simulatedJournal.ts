import { parseArgs } from 'node:util';
import type { ProgramResult } from '@armrest/agent/src/host/linuxHost.types';
import { splitScopedUnit } from '@armrest/shared';
import { buildJournalEntries, PRIORITY, type JournalEntry } from './journalFixtures';

const SEQUENCE_ID = '5f0c1d7e9a2b4c6d8e0f1a2b3c4d5e6f';
const BOOT_ID = 'b7e4a1c09d3f4e5a8b6c7d8e9f0a1b2c';

const JOURNALCTL_OPTIONS = {
  unit: { type: 'string' },
  'user-unit': { type: 'string' },
  'after-cursor': { type: 'string' },
  priority: { type: 'string' },
  lines: { type: 'string' },
  output: { type: 'string' },
  'output-fields': { type: 'string' },
  all: { type: 'boolean' },
  quiet: { type: 'boolean' },
  reverse: { type: 'boolean' },
  system: { type: 'boolean' },
} as const;

type StoredEntry = JournalEntry & { cursor: string };

/** The journal of a simulated box, and the `journalctl` that reads it newest first. */
export class SimulatedJournal {
  isSystemJournalReadable = true;

  private readonly entries: StoredEntry[] = [];

  constructor() {
    for (const entry of buildJournalEntries(Date.now())) this.appendEntry(entry);
  }

  appendEntry(entry: JournalEntry): void {
    const index = (this.entries.length + 1).toString(16);
    const time = (entry.timeMs * 1000).toString(16);
    const cursor = `s=${SEQUENCE_ID};i=${index};b=${BOOT_ID};m=${index};t=${time};x=${index}`;
    this.entries.push({ ...entry, cursor });
  }

  /** The errors of all units, newest first. */
  formatRecentErrors(): string {
    return this.entries
      .filter(({ priority }) => priority <= PRIORITY.error)
      .filter(({ unit }) => this.isSystemJournalReadable || unit.startsWith('user/'))
      .reverse()
      .sort((first, second) => second.timeMs - first.timeMs)
      .map(formatEntry)
      .join('');
  }

  runJournalctl(args: string[]): Partial<ProgramResult> {
    const { values } = parseArgs({ args, options: JOURNALCTL_OPTIONS });
    if (!this.isSystemJournalReadable && values.system) {
      const stderr = 'No journal files were opened due to insufficient permissions.\n';
      return { exitCode: 1, stderr };
    }
    // The user's own journal still opens, so journalctl succeeds without output.
    if (!this.isSystemJournalReadable && values.unit) return {};

    const afterCursor = values['after-cursor'];
    const endIndex = afterCursor
      ? this.entries.findIndex(({ cursor }) => cursor === afterCursor)
      : this.entries.length;
    if (endIndex < 0)
      return { exitCode: 1, stderr: 'Failed to seek to cursor: Invalid argument\n' };

    const unit = values.unit ? `system/${values.unit}` : `user/${values['user-unit'] ?? ''}`;
    const maxPriority = Number(values.priority ?? PRIORITY.debug);
    const entries = this.entries
      .slice(0, endIndex)
      .filter((entry) => entry.unit === unit && entry.priority <= maxPriority)
      .reverse()
      .slice(0, Number(values.lines));
    return { stdout: entries.map(formatEntry).join('') };
  }
}

function formatEntry({ unit, cursor, timeMs, priority, message }: StoredEntry): string {
  const fields = {
    __CURSOR: cursor,
    __REALTIME_TIMESTAMP: String(timeMs * 1000),
    _BOOT_ID: BOOT_ID,
    PRIORITY: String(priority),
    SYSLOG_IDENTIFIER: splitScopedUnit(unit).unitName.replace('.service', ''),
    // journalctl prints a value that holds an escape character as an array of bytes.
    MESSAGE: message.includes('\u001b') ? [...Buffer.from(message)] : message,
  };
  return `${JSON.stringify(fields)}\n`;
}
