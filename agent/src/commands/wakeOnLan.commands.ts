import type { CommandGroup } from './command.types';

export const WAKE_ON_LAN_COMMANDS = {
  showWirelessWakeTriggers: {
    purpose: 'Read whether the Wi-Fi adapter wakes the box on a magic packet',
    argv: ['iw', 'phy', '{phyName}', 'wowlan', 'show'],
    timeoutMs: 1000,
    isReadOnly: true,
  },
} satisfies CommandGroup;
