import { splitScopedUnit, type LogLine } from '@armrest/shared';

// An older error belongs to an earlier run of the service.
const MAX_CAUSE_AGE_MS = 60_000;

/** From a failed unit's errors, newest first: when it failed, and the last error that it logged. */
export function findUnitFailure(lines: LogLine[]): { failedAt: string; cause?: string } | null {
  const failedAt = lines[0]?.ts;
  if (failedAt === undefined) return null;
  const causeLine = lines.find(
    (line) => !isSystemdLine(line) && Date.parse(failedAt) - Date.parse(line.ts) < MAX_CAUSE_AGE_MS,
  );
  return { failedAt, cause: causeLine?.message };
}

/** systemd's own lines state only that the unit failed. */
function isSystemdLine({ unit, message }: LogLine): boolean {
  const { unitName } = splitScopedUnit(unit);
  return message.startsWith(`${unitName}: `) || message.startsWith('Failed to start ');
}
