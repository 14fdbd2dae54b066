import { ACTION_COMMANDS } from './action.commands';
import { AUDIO_COMMANDS } from './audio.commands';
import { BLUETOOTH_COMMANDS } from './bluetooth.commands';
import { CEC_COMMANDS } from './cec.commands';
import { DISPLAY_COMMANDS } from './display.commands';
import { HARDWARE_COMMANDS } from './hardware.commands';
import { INPUT_COMMANDS } from './input.commands';
import { RESCUE_COMMANDS } from './rescue.commands';
import { SCREEN_COMMANDS } from './screen.commands';
import { SESSION_COMMANDS } from './session.commands';
import { SETUP_COMMANDS } from './setup.commands';
import { STEAM_COMMANDS } from './steam.commands';
import { SYSTEMD_COMMANDS } from './systemd.commands';

/** Every program that the agent can run. `runCommand` accepts only these entries. */
export const COMMAND_TABLE = {
  ...ACTION_COMMANDS,
  ...AUDIO_COMMANDS,
  ...BLUETOOTH_COMMANDS,
  ...CEC_COMMANDS,
  ...DISPLAY_COMMANDS,
  ...HARDWARE_COMMANDS,
  ...INPUT_COMMANDS,
  ...RESCUE_COMMANDS,
  ...SCREEN_COMMANDS,
  ...SESSION_COMMANDS,
  ...STEAM_COMMANDS,
  ...SYSTEMD_COMMANDS,
  ...SETUP_COMMANDS,
};

export type CommandId = keyof typeof COMMAND_TABLE;
