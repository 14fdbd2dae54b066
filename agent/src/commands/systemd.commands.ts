import type { CommandGroup } from './command.types';

export const SYSTEMD_COMMANDS = {} satisfies CommandGroup;
