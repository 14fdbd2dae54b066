import type { CommandGroup } from './command.types';

export const SYSTEMD_COMMANDS = {
  showUnits: {
    purpose: 'Read the state of services',
    argv: [
      'systemctl',
      '--{scope}',
      'show',
      '--property=Id,LoadState,ActiveState,SubState,Result,NRestarts',
      '--',
      '{unitNames}',
    ],
    timeoutMs: 3000,
    isReadOnly: true,
  },
} satisfies CommandGroup;
