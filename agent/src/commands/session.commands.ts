import type { CommandGroup } from './command.types';

export const SESSION_COMMANDS = {
  startTransientUnit: {
    purpose: 'Start another command of this table in the display session, as a unit of its own',
    argv: [
      'systemd-run',
      '--user',
      '--collect',
      // systemd logs the description, which by default is the whole command line.
      '--description=armrest-launch',
      // Otherwise a launcher script that forks its program and exits would end that program too.
      '--property=KillMode=process',
      '--property=StandardOutput={standardOutput}',
      '--setenv={environment}',
      '--',
      '{command}',
    ],
    timeoutMs: 5000,
  },
  openUrlOnDesktop: {
    purpose: "Open the pairing page or a phone's web link in the desktop's browser",
    argv: ['xdg-open', '{url}'],
    timeoutMs: 5000,
  },
  runLauncher: {
    purpose: 'Start one of the allowed launcher commands',
    argv: ['{agentExecutable}', 'run-launcher', '{launcherId}'],
    timeoutMs: 5000,
  },
} satisfies CommandGroup;
