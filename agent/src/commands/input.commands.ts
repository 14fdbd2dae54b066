import type { CommandGroup } from './command.types';

export const INPUT_COMMANDS = {
  readSystemKeyboardLayout: {
    purpose: 'Read the keyboard layout of the desktop',
    argv: ['localectl', 'status'],
    timeoutMs: 3000,
    isReadOnly: true,
  },
} satisfies CommandGroup;
