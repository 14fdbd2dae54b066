import type { ProgramResult } from '@armrest/agent/src/host/linuxHost.types';
import type { SimulatedMachine } from '../simulatedMachine';
import { SimulatedCecTv } from './simulatedCecTv';

const DEVICE_PATH = '/dev/cec0';
const SEQUENCE_LINE = '\tSequence: 7 Tx Timestamp: 1002.100s\n';
const NOT_ACKNOWLEDGED = `${SEQUENCE_LINE}\tTx, Not Acknowledged (4), Max Retries\n`;

/** One HDMI-CEC adapter and `cec-ctl`, which exits with 0 for an undelivered message too. */
export class CecSimulator {
  readonly tv = new SimulatedCecTv();
  hasDeviceAccess = true;
  /** True for an adapter that tunnels CEC over DisplayPort, as a dock's does. */
  needsHotplugSignal = true;
  /** The name of the program that configured the adapter, or null while it is unconfigured. */
  osdName: string | null = null;

  constructor(private readonly machine: SimulatedMachine) {
    machine.installProgram('cec-ctl', (programArguments) =>
      this.runCecCtl(programArguments.join(' ')),
    );
    // A handheld's dock has an adapter, and a desktop graphics card has none.
    this.setAdapterPresent(machine.profile.kind === 'handheld');
  }

  setAdapterPresent(isPresent: boolean): void {
    if (isPresent) this.machine.writeFile(DEVICE_PATH, '');
    else this.machine.removePath(DEVICE_PATH);
  }

  private runCecCtl(commandLine: string): Partial<ProgramResult> {
    if (!this.hasDeviceAccess) {
      return { exitCode: 1, stderr: `Failed to open ${DEVICE_PATH}: Permission denied\n` };
    }
    if (!commandLine.includes('--skip-info')) return { stdout: this.formatAdapterInfo() };
    if (commandLine.includes('--playback')) {
      this.osdName = /--osd-name=(\S+)/.exec(commandLine)?.[1] ?? 'Playback';
      return {};
    }
    if (this.osdName === null) {
      return { stderr: '\nAdapter is unconfigured, please configure it first.\n' };
    }
    return { stdout: this.transmitMessage(commandLine) };
  }

  private formatAdapterInfo(): string {
    const isConfigured = this.osdName !== null;
    const { hasHotplugSignal } = this.tv;
    return [
      'Driver Info:',
      '\tAvailable Logical Addresses: 4',
      `\tPhysical Address           : ${hasHotplugSignal ? '2.0.0.0' : 'f.f.f.f'}`,
      `\tLogical Address Mask       : ${isConfigured && hasHotplugSignal ? '0x0010' : '0x0000'}`,
      `\tOSD Name                   : '${this.osdName ?? ''}'`,
      `\tLogical Addresses          : ${Number(isConfigured)} \n`,
    ].join('\n');
  }

  private transmitMessage(commandLine: string): string {
    const { tv } = this;
    const hasOption = (name: string) => commandLine.includes(`--${name}`);
    // Without a physical address, the kernel refuses every other message.
    const canSendWithoutAddress = hasOption('image-view-on') && !this.needsHotplugSignal;
    if (!tv.hasHotplugSignal && !canSendWithoutAddress) return '';
    if (hasOption('active-source')) {
      tv.isShowingBox = tv.isCecEnabled && tv.powerState === 'on';
      // A broadcast succeeds without a receiver.
      return SEQUENCE_LINE;
    }

    const receiver = hasOption('to=5') ? 'soundbar' : 'tv';
    if (!(receiver === 'tv' ? tv.isCecEnabled : tv.hasSoundbar)) return NOT_ACKNOWLEDGED;
    if (hasOption('give-device-power-status'))
      return `\tpwr-state: ${tv.powerState}\n${SEQUENCE_LINE}`;
    if (hasOption('give-system-audio-mode-status')) return `\tsys-aud-status: on\n${SEQUENCE_LINE}`;
    if (hasOption('image-view-on')) tv.receiveImageViewOn();
    if (hasOption('standby') && tv.allowsPowerOff) tv.enterStandby();
    const uiCommand = /ui-cmd=(\S+)/.exec(commandLine)?.[1];
    if (uiCommand && tv.powerState === 'on') tv.pressedKeys.push(`${receiver}:${uiCommand}`);
    return SEQUENCE_LINE;
  }
}
