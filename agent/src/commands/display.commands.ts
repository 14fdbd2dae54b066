import type { CommandGroup } from './command.types';

/** SD_MESSAGE_UNIT_FAILURE_RESULT: systemd's "Failed with result" entry. */
const UNIT_FAILURE_MESSAGE_ID = 'd9b373ed55a64feb8242e02dbe79a49c';

export const DISPLAY_COMMANDS = {
  listRecentUnitFailures: {
    purpose: 'Count the recent crashes of the display manager or of Game Mode',
    argv: [
      'journalctl',
      '--quiet',
      '--since=-60s',
      '--output=cat',
      `MESSAGE_ID=${UNIT_FAILURE_MESSAGE_ID}`,
      '{unitMatch}',
    ],
    timeoutMs: 1000,
    isReadOnly: true,
  },
} satisfies CommandGroup;
