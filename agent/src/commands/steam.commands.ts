import type { CommandGroup } from './command.types';

export const STEAM_COMMANDS = {} satisfies CommandGroup;
