import type { CommandGroup } from './command.types';

export const WAKE_ON_LAN_COMMANDS = {} satisfies CommandGroup;
