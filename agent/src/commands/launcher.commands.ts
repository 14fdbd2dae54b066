import type { CommandGroup } from './command.types';

export const LAUNCHER_COMMANDS = {
  runLauncher: {
    purpose: 'Start one of the allowed launcher commands',
    argv: ['{launcher}'],
    timeoutMs: 5000,
  },
  addSteamShortcut: {
    purpose: 'Add a launcher to Steam, so that Game Mode displays it',
    argv: ['steamos-add-to-steam', '{desktopEntryPath}'],
    timeoutMs: 5000,
  },
} satisfies CommandGroup;
