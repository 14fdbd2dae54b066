import type { CommandGroup } from './command.types';

export const LAUNCHER_COMMANDS = {} satisfies CommandGroup;
