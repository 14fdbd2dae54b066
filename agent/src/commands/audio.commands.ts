import type { CommandGroup } from './command.types';

export const AUDIO_COMMANDS = {} satisfies CommandGroup;
