import type { CommandGroup } from './command.types';

export const SESSION_COMMANDS = {
  startTransientUnit: {
    purpose: 'Start another command of this table in the display session, as a unit of its own',
    argv: ['systemd-run', '--user', '--collect', '--setenv={environment}', '--', '{command}'],
    timeoutMs: 5000,
  },
  openUrlOnDesktop: {
    purpose: "Open the pairing page in the desktop's browser",
    argv: ['xdg-open', '{url}'],
    timeoutMs: 5000,
  },
} satisfies CommandGroup;
