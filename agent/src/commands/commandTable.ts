import { ACTION_COMMANDS } from './action.commands';
import { AUDIO_COMMANDS } from './audio.commands';
import { BLUETOOTH_COMMANDS } from './bluetooth.commands';
import { CEC_COMMANDS } from './cec.commands';
import { DISPLAY_COMMANDS } from './display.commands';
import { INPUT_COMMANDS } from './input.commands';
import { LAUNCHER_COMMANDS } from './launcher.commands';
import { RESCUE_COMMANDS } from './rescue.commands';
import { SCREEN_COMMANDS } from './screen.commands';
import { SESSION_COMMANDS } from './session.commands';
import { SETUP_COMMANDS } from './setup.commands';
import { STEAM_COMMANDS } from './steam.commands';
import { SYSTEMD_COMMANDS } from './systemd.commands';
import { TELEMETRY_COMMANDS } from './telemetry.commands';
import { WAKE_ON_LAN_COMMANDS } from './wakeOnLan.commands';

/** Every program that the agent can run. `runCommand` accepts only these entries. */
export const COMMAND_TABLE = {
  ...ACTION_COMMANDS,
  ...AUDIO_COMMANDS,
  ...BLUETOOTH_COMMANDS,
  ...CEC_COMMANDS,
  ...DISPLAY_COMMANDS,
  ...INPUT_COMMANDS,
  ...LAUNCHER_COMMANDS,
  ...RESCUE_COMMANDS,
  ...SCREEN_COMMANDS,
  ...SESSION_COMMANDS,
  ...STEAM_COMMANDS,
  ...SYSTEMD_COMMANDS,
  ...TELEMETRY_COMMANDS,
  ...WAKE_ON_LAN_COMMANDS,
  ...SETUP_COMMANDS,
};

export type CommandId = keyof typeof COMMAND_TABLE;
