import type { ChannelErrorEvent, InputMessage, TextResult } from '@armrest/shared';
import type { InputDevice, InputHost } from '../host/inputHost.types';
import {
  formatPhysicalPath,
  GAMEPAD_MODEL,
  KEYBOARD_MODEL,
  MOUSE_MODEL,
} from './deviceDescriptors';
import type { KeyboardSession } from './keyboardSession';
import type { TypingJob } from './typingPlan';
import { VirtualGamepad } from './virtualGamepad';
import { VirtualKeyboard } from './virtualKeyboard';
import { VirtualMouse } from './virtualMouse';

type DeviceMessage = Exclude<
  InputMessage,
  { t: 'ping' | 'recreate_devices' | 'type_text' | 'query_text' }
>;
type HostDevices = Record<'gamepad' | 'mouse' | 'keyboard', InputDevice>;

/** Creates the three devices concurrently. If one fails, the others are destroyed. */
export async function createHostDevices(
  host: InputHost,
  playerNumber: number,
): Promise<HostDevices> {
  const physicalPath = formatPhysicalPath(playerNumber);
  const creations = [
    host.createInputDevice({ ...GAMEPAD_MODEL, physicalPath }),
    host.createInputDevice({ ...MOUSE_MODEL, physicalPath }),
    host.createInputDevice({ ...KEYBOARD_MODEL, physicalPath }),
  ] as const;
  try {
    const [gamepad, mouse, keyboard] = await Promise.all(creations);
    return { gamepad, mouse, keyboard };
  } catch (error) {
    for (const result of await Promise.allSettled(creations)) {
      if (result.status === 'fulfilled') result.value.destroyDevice();
    }
    throw error;
  }
}

/** The pad, mouse and keyboard of one player. */
export class VirtualDevices {
  private readonly gamepad: VirtualGamepad;
  private readonly mouse: VirtualMouse;
  private readonly keyboard: VirtualKeyboard;

  constructor(
    private readonly hostDevices: HostDevices,
    keyboardSession: KeyboardSession,
    reportError: (event: ChannelErrorEvent) => void,
  ) {
    this.gamepad = new VirtualGamepad(hostDevices.gamepad);
    this.mouse = new VirtualMouse(hostDevices.mouse);
    this.keyboard = new VirtualKeyboard(hostDevices.keyboard, keyboardSession, reportError);
  }

  applyMessage(message: DeviceMessage): void {
    switch (message.t) {
      case 'btn':
        this.gamepad.setButton(message.b, message.d === 1);
        break;
      case 'axis':
        this.gamepad.setAxis(message.a, message.v);
        break;
      case 'rel':
        this.mouse.movePointer(message.dx, message.dy);
        break;
      case 'click':
        this.mouse.clickButton(message.b);
        break;
      case 'mouse_button':
        this.mouse.setButton(message.b, message.d === 1);
        break;
      case 'scroll':
        this.mouse.scrollWheel(message.dy);
        break;
      case 'text':
        void this.keyboard.runUnconfirmedJob({ text: message.s, skipsUntypableCharacters: true });
        break;
      case 'key':
        void this.keyboard.runUnconfirmedJob({ text: '', shortcut: { k: message.k, m: [] } });
        break;
      case 'shortcut':
        void this.keyboard.runUnconfirmedJob({ text: '', shortcut: message });
        break;
      case 'release_inputs':
        this.releaseInputs();
        break;
    }
  }

  typeText(job: TypingJob): Promise<TextResult> {
    return this.keyboard.runConfirmedJob(job);
  }

  /** Releases every input and discards the queued keys. Only a job of `typeText` continues. */
  resetDevices(): void {
    this.keyboard.cancelUnconfirmedJobs();
    this.releaseInputs();
  }

  destroyDevices(): void {
    this.keyboard.cancelAllJobs();
    this.releaseInputs();
    for (const device of Object.values(this.hostDevices)) device.destroyDevice();
  }

  /** The keyboard releases each key by itself, so a pasted text continues. */
  private releaseInputs(): void {
    this.gamepad.releaseInputs();
    this.mouse.releaseInputs();
  }
}
