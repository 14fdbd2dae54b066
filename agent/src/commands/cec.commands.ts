import type { CommandGroup } from './command.types';

// Claiming a logical address polls up to three candidates on a bus of about 400 bit/s.
const TIMEOUT_MS = 5000;
const CEC_CTL = ['cec-ctl', '--device={devicePath}'];
const SEND = [...CEC_CTL, '--skip-info'];
const SEND_TO_TV = [...SEND, '--to=0'];

export const CEC_COMMANDS = {
  readCecAdapter: {
    purpose: "Read an HDMI-CEC adapter's addresses",
    argv: CEC_CTL,
    timeoutMs: TIMEOUT_MS,
    isReadOnly: true,
  },
  configureCecAdapter: {
    purpose: 'Register an HDMI-CEC adapter that no other program has configured',
    argv: [...SEND, '--playback', '--osd-name=Armrest', '--no-rc-passthrough'],
    timeoutMs: TIMEOUT_MS,
  },
  readCecTvPower: {
    purpose: "Read the TV's power state over HDMI-CEC",
    argv: [...SEND_TO_TV, '--give-device-power-status'],
    timeoutMs: TIMEOUT_MS,
    isReadOnly: true,
  },
  readCecSystemAudioMode: {
    purpose: 'Check whether a soundbar or receiver owns the volume',
    argv: [...SEND, '--to=5', '--give-system-audio-mode-status'],
    timeoutMs: TIMEOUT_MS,
    isReadOnly: true,
  },
  turnOnCecTv: {
    purpose: 'Turn on the TV over HDMI-CEC',
    argv: [...SEND_TO_TV, '--image-view-on'],
    timeoutMs: TIMEOUT_MS,
  },
  turnOffCecTv: {
    purpose: 'Turn off the TV over HDMI-CEC',
    argv: [...SEND_TO_TV, '--standby'],
    timeoutMs: TIMEOUT_MS,
  },
  announceCecActiveSource: {
    purpose: "Switch the TV to this box's input",
    argv: [...SEND, '--active-source', 'phys-addr={physicalAddress}'],
    timeoutMs: TIMEOUT_MS,
  },
  pressCecKey: {
    purpose: 'Press a remote key on the TV or its sound system',
    // prettier-ignore
    argv: [
      ...SEND, '--to={logicalAddress}',
      '--user-control-pressed', 'ui-cmd={uiCommand}', '--user-control-released',
    ],
    timeoutMs: TIMEOUT_MS,
  },
} satisfies CommandGroup;
