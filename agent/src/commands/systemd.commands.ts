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
  listLoadedUnits: {
    purpose: 'List the services that systemd has loaded',
    argv: ['systemctl', '--{scope}', 'list-units', '--type=service', '--all', '--output=json'],
    timeoutMs: 4000,
    isReadOnly: true,
  },
  listUnitFiles: {
    purpose: 'List the services that are installed',
    // The scan is slow. `--root` moves it from PID 1, which would serve nothing else meanwhile, to
    // systemctl. A pattern narrows it, while `--type` would only filter its result.
    argv: [
      'systemctl',
      '--{scope}',
      'list-unit-files',
      '--root={root}',
      '--output=json',
      '*.service',
    ],
    timeoutMs: 4000,
    isReadOnly: true,
  },
  readJournal: {
    purpose: "Read a page of a service's log",
    argv: [
      'journalctl',
      '--unit={systemUnit}',
      '--user-unit={userUnit}',
      '--after-cursor={cursor}',
      '--priority={maxPriority}',
      '--lines={lineCount}',
      '--reverse',
      '--output=json',
      '--output-fields=MESSAGE,PRIORITY',
      // Otherwise a message over 4096 bytes, such as a crash's stack trace, is printed as null.
      '--all',
    ],
    timeoutMs: 8000,
    maxOutputBytes: 16 * 1024 * 1024,
    isReadOnly: true,
  },
  checkJournalAccess: {
    purpose: 'Check whether the system journal is readable',
    argv: ['journalctl', '--system', '--lines=0', '--quiet'],
    timeoutMs: 2000,
    isReadOnly: true,
  },
} satisfies CommandGroup;
