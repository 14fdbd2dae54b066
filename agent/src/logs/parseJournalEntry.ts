import { stripVTControlCharacters } from 'node:util';
import type { ErrorLine, LogLine } from '@armrest/shared';
import * as z from 'zod';
import { parseJsonOutput } from '../commands/parseJsonOutput';

const INFO_PRIORITY = 6;
const MAX_MESSAGE_LENGTH = 4000;
const ESCAPE_CHARACTER = '\u001b';
// `stripVTControlCharacters` ends a sequence at a colon, so it would leave `:5:245m` of `[38:5:245m`.
const SGR_SEQUENCE_PATTERN = new RegExp(`${ESCAPE_CHARACTER}\\[[\\d;:]*m`, 'g');

/** journalctl prints a value with control characters or invalid UTF-8 as an array of bytes. */
const valueSchema = z.union([
  z.string(),
  z.array(z.number()).transform((bytes) => Buffer.from(bytes).toString()),
  z.null().transform(() => ''),
]);

/** A field that an entry holds several times is an array of values. */
const fieldSchema = z
  .union([valueSchema.transform((value) => [value]), z.array(valueSchema)])
  .default([]);

const entrySchema = z.object({
  __CURSOR: z.string(),
  /** In microseconds. */
  __REALTIME_TIMESTAMP: z.string().regex(/^\d{1,17}$/),
  PRIORITY: fieldSchema,
  MESSAGE: fieldSchema,
  SYSLOG_IDENTIFIER: fieldSchema,
});

/** Parses one line of `journalctl --output=json`. `unit` defaults to the logging program. */
export function parseJournalEntry(jsonLine: string, unit?: string): LogLine {
  const entry = parseJsonOutput('journalctl', jsonLine, entrySchema);
  return {
    ts: new Date(Number(entry.__REALTIME_TIMESTAMP) / 1000).toISOString(),
    // The journal does not validate PRIORITY, so it can hold any text.
    priority: Number(entry.PRIORITY.find((value) => /^[0-7]$/.test(value)) ?? INFO_PRIORITY),
    unit: unit ?? convertToPlainText(entry.SYSLOG_IDENTIFIER[0] ?? 'unknown'),
    message: truncateMessage(convertToPlainText(entry.MESSAGE.join('\n'))),
    cursor: entry.__CURSOR,
  };
}

/** Parses the output of a query across all units. */
export function parseErrorLines(stdout: string): ErrorLine[] {
  return stdout
    .split('\n')
    .filter(Boolean)
    .map((jsonLine) => parseJournalEntry(jsonLine))
    .map(({ ts, unit, message }) => ({ ts, source: unit, message }));
}

function convertToPlainText(message: string): string {
  return stripVTControlCharacters(message.replaceAll(SGR_SEQUENCE_PATTERN, ''))
    .replaceAll(/\r\n?/g, '\n')
    .replaceAll(/(?![\n\t])\p{Control}/gu, '')
    .trimEnd();
}

export function truncateMessage(message: string, maxLength = MAX_MESSAGE_LENGTH): string {
  if (message.length <= maxLength) return message;
  // Truncation can leave the first half of a surrogate pair.
  return `${message.slice(0, maxLength).replace(/\p{Surrogate}$/u, '')}…`;
}
