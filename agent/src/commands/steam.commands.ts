import type { CommandGroup } from './command.types';

const STEAM_TIMEOUT_MS = 5000;

export const STEAM_COMMANDS = {
  runNativeSteam: {
    purpose: 'Pass Steam a steam:// address, or start it in Big Picture',
    argv: ['steam', '{argument}'],
    timeoutMs: STEAM_TIMEOUT_MS,
  },
  runBazziteSteam: {
    purpose: "Start Steam with Bazzite's options, and pass it a steam:// address or Big Picture",
    argv: ['bazzite-steam', '{argument}'],
    timeoutMs: STEAM_TIMEOUT_MS,
  },
  runFlatpakSteam: {
    purpose: 'Pass the Steam Flatpak a steam:// address, or start it in Big Picture',
    argv: ['flatpak', 'run', 'com.valvesoftware.Steam', '{argument}'],
    timeoutMs: STEAM_TIMEOUT_MS,
  },
  runSnapSteam: {
    purpose: 'Pass the Steam snap a steam:// address, or start it in Big Picture',
    argv: ['snap', 'run', 'steam', '{argument}'],
    timeoutMs: STEAM_TIMEOUT_MS,
  },
} satisfies CommandGroup;
