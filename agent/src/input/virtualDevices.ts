import type { ChannelErrorEvent, InputMessage, PadMode, TextResult } from '@armrest/shared';
import type { InputDevice, InputHost } from '../host/inputHost.types';
import { KEYBOARD_MODEL, MOUSE_MODEL } from './deviceDescriptors';
import type { HotplugGamepad } from './hotplugGamepad';
import type { KeyboardSession } from './keyboardSession';
import type { TypingJob } from './typingPlan';
import { VirtualKeyboard } from './virtualKeyboard';
import { VirtualMouse } from './virtualMouse';

type DeviceMessage = Exclude<
  InputMessage,
  { t: 'ping' | 'recreate_devices' | 'type_text' | 'query_text' }
>;

interface HostDevices {
  gamepad: HotplugGamepad;
  mouse: InputDevice;
  keyboard: InputDevice;
}

/** Creates the devices that `padMode` needs concurrently. If one fails, the others are destroyed. */
export async function createHostDevices(
  host: InputHost,
  gamepad: HotplugGamepad,
  padMode: PadMode,
): Promise<HostDevices> {
  const { physicalPath } = gamepad;
  const padAttachment = padMode === 'always' ? gamepad.attachDevice() : Promise.resolve();
  const creations = [
    host.createInputDevice({ ...MOUSE_MODEL, physicalPath }),
    host.createInputDevice({ ...KEYBOARD_MODEL, physicalPath }),
  ] as const;
  try {
    const [mouse, keyboard] = await Promise.all([...creations, padAttachment]);
    return { gamepad, mouse, keyboard };
  } catch (error) {
    gamepad.detachDevice();
    for (const result of await Promise.allSettled(creations)) {
      if (result.status === 'fulfilled') result.value.destroyDevice();
    }
    throw error;
  }
}

/** The pad, mouse and keyboard of one player. */
export class VirtualDevices {
  private readonly gamepad: HotplugGamepad;
  private readonly mouse: VirtualMouse;
  private readonly keyboard: VirtualKeyboard;

  constructor(
    private readonly hostDevices: HostDevices,
    keyboardSession: KeyboardSession,
    reportError: (event: ChannelErrorEvent) => void,
  ) {
    this.gamepad = hostDevices.gamepad;
    this.mouse = new VirtualMouse(hostDevices.mouse);
    this.keyboard = new VirtualKeyboard(hostDevices.keyboard, keyboardSession, reportError);
  }

  applyMessage(message: DeviceMessage): void {
    switch (message.t) {
      case 'btn':
      case 'axis':
        this.gamepad.applyMessage(message);
        break;
      case 'pad_mode':
        this.gamepad.setMode(message.mode);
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
    this.gamepad.detachDevice();
    this.hostDevices.mouse.destroyDevice();
    this.hostDevices.keyboard.destroyDevice();
  }

  /** The keyboard releases each key by itself, so a pasted text continues. */
  private releaseInputs(): void {
    this.gamepad.applyMessage({ t: 'release_inputs' });
    this.mouse.releaseInputs();
  }
}
