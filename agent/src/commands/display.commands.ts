import type { CommandGroup } from './command.types';

export const DISPLAY_COMMANDS = {} satisfies CommandGroup;
