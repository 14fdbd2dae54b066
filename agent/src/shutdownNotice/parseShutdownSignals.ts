import type { ShutdownActionId } from '@armrest/shared';

const MEMBER_PATTERN = /^\S.*; member=(\w+)$/;
const ARGUMENT_PATTERN = /\b(?:string|boolean) "?([\w.-]+)"?$/;

const ACTION_IDS_BY_TYPE = new Map<string, ShutdownActionId>([
  ['reboot', 'reboot'],
  ['soft-reboot', 'reboot'],
  ['kexec', 'reboot'],
  ['poweroff', 'power-off'],
  ['halt', 'power-off'],
]);

const LOGIND_SIGNAL = 'type=signal,sender=org.freedesktop.login1';
const SYSTEMD_SIGNAL = 'type=signal,sender=org.freedesktop.systemd1';

/** logind names the type of a shutdown from systemd 255 on. Before that, only its job does. */
export const SHUTDOWN_MATCH_RULES = [
  `${LOGIND_SIGNAL},member=PrepareForSleep`,
  `${LOGIND_SIGNAL},member=PrepareForShutdownWithMetadata`,
  ...[...ACTION_IDS_BY_TYPE.keys()].map(
    (type) => `${SYSTEMD_SIGNAL},member=JobNew,arg2=${type}.target`,
  ),
];

/**
 * Returns a parser for the output of `dbus-monitor`, which prints a signal's header on one line and
 * each of its arguments on another. The parser returns null unless a line announces a shutdown.
 */
export function createShutdownSignalParser(): (line: string) => ShutdownActionId | null {
  let memberName: string | undefined;

  return function parseLine(line) {
    memberName = MEMBER_PATTERN.exec(line)?.[1] ?? memberName;
    const value = ARGUMENT_PATTERN.exec(line)?.[1];
    // logind sends `false` after a resume, and for a cancelled shutdown.
    if (value === 'false') memberName = undefined;
    if (memberName === undefined || value === undefined) return null;
    if (memberName === 'PrepareForSleep') return 'suspend';
    return ACTION_IDS_BY_TYPE.get(value.replace(/\.target$/, '')) ?? null;
  };
}
