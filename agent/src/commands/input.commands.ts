import type { CommandGroup } from './command.types';

const LAYOUT_TIMEOUT_MS = 3000;

export const INPUT_COMMANDS = {
  readGamescopeLayout: {
    purpose: 'Read the keyboard layout that Steam has set in Game Mode',
    argv: ['xprop', '-display', '{display}', '-root', 'GAMESCOPE_KEYBOARD_LAYOUT'],
    timeoutMs: LAYOUT_TIMEOUT_MS,
    isReadOnly: true,
  },
  readKdeLayoutIndex: {
    purpose: "Read which of KDE's keyboard layouts is active",
    argv: [
      'busctl',
      '--user',
      '--json=short',
      'call',
      'org.kde.keyboard',
      '/Layouts',
      'org.kde.KeyboardLayouts',
      'getLayout',
    ],
    timeoutMs: LAYOUT_TIMEOUT_MS,
    isReadOnly: true,
  },
  readGnomeInputSources: {
    purpose: "Read which of GNOME's keyboard layouts is active",
    argv: ['gsettings', 'list-recursively', 'org.gnome.desktop.input-sources'],
    timeoutMs: LAYOUT_TIMEOUT_MS,
    isReadOnly: true,
  },
  readXServerKeymap: {
    purpose: 'Read the keyboard layout of another desktop',
    argv: ['env', 'XAUTHORITY={authorityPath}', 'xkbcomp', '-xkb', '{display}', '-'],
    timeoutMs: LAYOUT_TIMEOUT_MS,
    isReadOnly: true,
  },
  readSystemKeyboardLayout: {
    purpose: "Read the system's default keyboard layout",
    argv: ['localectl', 'status'],
    timeoutMs: LAYOUT_TIMEOUT_MS,
    isReadOnly: true,
  },
} satisfies CommandGroup;
