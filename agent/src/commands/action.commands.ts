import type { CommandGroup } from './command.types';

export const ACTION_COMMANDS = {} satisfies CommandGroup;
