import type { LogLine } from '@armrest/shared';
import { t } from 'i18next';
import { formatClockTime } from '../../utils/formatTime';
import { joinDetails } from '../../utils/joinDetails';
import { normalizeSearchText } from '../../utils/searchText';

/** Indexed by syslog priority. */
const PRIORITY_NAMES = [
  'emergency',
  'alert',
  'critical',
  'error',
  'warning',
  'notice',
  'info',
  'debug',
] as const;
export type PriorityName = (typeof PRIORITY_NAMES)[number];

// Each line is normalized once, since the filter runs over thousands of them at every keystroke.
const searchableTexts = new WeakMap<LogLine, string>();

export function getPriorityName({ priority }: LogLine): PriorityName {
  return PRIORITY_NAMES[priority] ?? 'info';
}

/** Null for `info`, the priority of most lines. */
function getPriorityLabel(priorityName: PriorityName): string | null {
  return priorityName === 'info' ? null : t(`logs.priority.${priorityName}`);
}

/** The time and the priority, such as `20:55:41 · error`. */
export function formatLineHeading(line: LogLine, currentTimeMs: number): string {
  return joinDetails([
    formatClockTime(line.ts, currentTimeMs, 'second'),
    getPriorityLabel(getPriorityName(line)),
  ]);
}

function getSearchableText(line: LogLine, normalizedLabels: string[]): string {
  let text = searchableTexts.get(line);
  if (text === undefined) {
    text = joinDetails([normalizedLabels[line.priority], normalizeSearchText(line.message)]);
    searchableTexts.set(line, text);
  }
  return text;
}

/** Keeps the lines whose message or priority label contains `filterText`. */
export function filterLogLines(lines: LogLine[], filterText: string): LogLine[] {
  const query = normalizeSearchText(filterText);
  if (query === '') return lines;
  const normalizedLabels = PRIORITY_NAMES.map((name) =>
    normalizeSearchText(getPriorityLabel(name) ?? ''),
  );
  return lines.filter((line) => getSearchableText(line, normalizedLabels).includes(query));
}
