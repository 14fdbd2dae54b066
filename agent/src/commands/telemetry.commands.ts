import type { CommandGroup } from './command.types';

export const TELEMETRY_COMMANDS = {} satisfies CommandGroup;
