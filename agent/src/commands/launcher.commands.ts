import type { CommandGroup } from './command.types';

export const LAUNCHER_COMMANDS = {
  runLauncher: {
    purpose: 'Start one of the allowed launcher commands',
    argv: ['{agentExecutable}', 'run-launcher', '{launcherId}'],
    timeoutMs: 5000,
  },
} satisfies CommandGroup;
