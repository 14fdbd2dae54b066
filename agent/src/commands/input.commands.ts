import type { CommandGroup } from './command.types';

export const INPUT_COMMANDS = {} satisfies CommandGroup;
