import type { CommandGroup } from './command.types';

/** SD_MESSAGE_UNIT_FAILURE_RESULT: systemd's "Failed with result" entry. */
export const UNIT_FAILURE_MESSAGE_ID = 'd9b373ed55a64feb8242e02dbe79a49c';

export const DISPLAY_COMMANDS = {
  listRecentUnitFailures: {
    purpose: 'Count the recent crashes of the display manager or of Game Mode',
    argv: [
      'journalctl',
      '--quiet',
      '--boot',
      '--since=-60s',
      '--output=json',
      '--output-fields=MESSAGE_ID',
      `MESSAGE_ID=${UNIT_FAILURE_MESSAGE_ID}`,
      '{unitMatch}',
    ],
    timeoutMs: 1000,
    isReadOnly: true,
  },
  showDisplayManagerStartTime: {
    purpose: 'Read when the display manager last started',
    argv: [
      'systemctl',
      'show',
      '--property=InactiveExitTimestampMonotonic',
      '--value',
      'display-manager.service',
    ],
    timeoutMs: 1000,
    isReadOnly: true,
  },
  showDisplayManagerStartDate: {
    purpose: "Compare the display manager's last start with Steam's last crash",
    argv: [
      'systemctl',
      'show',
      '--property=InactiveExitTimestamp',
      '--timestamp=unix',
      '--value',
      'display-manager.service',
    ],
    timeoutMs: 1000,
    isReadOnly: true,
  },
} satisfies CommandGroup;
