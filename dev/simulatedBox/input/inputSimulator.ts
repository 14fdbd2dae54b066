import { KEY_CAPSLOCK, KEY_RIGHTALT } from '@armrest/agent/src/host/evdevCodes';
import { buildKeymap } from '@armrest/agent/src/host/ffi/buildKeymap';
import type { InputEvent, InputHost } from '@armrest/agent/src/host/inputHost.types';
import {
  formatPhysicalPath,
  GAMEPAD_MODEL,
  KEYBOARD_MODEL,
  MODIFIER_KEY_CODES,
  MOUSE_MODEL,
} from '@armrest/agent/src/input/deviceDescriptors';
import type { GamepadButton, MouseButton, SpecialKey } from '@armrest/shared';
import type { SimulatedMachine } from '../simulatedMachine';
import { DeviceState, type MouseState, type PadState } from './deviceState';
import { createIdleClock } from './idleClock';
import { installLayoutPrograms } from './layoutPrograms';
import { createLayoutTranslator } from './simulatedLayouts';
import { SimulatedTextField } from './simulatedTextField';

const MAX_RECORDED_EDGE_COUNT = 1000;
const ALL_MODIFIER_KEY_CODES = [...Object.values(MODIFIER_KEY_CODES), KEY_RIGHTALT];
const KEYBOARD_ADOPTION_DELAY_MS = 2000;
const SDL_EFFECT_DURATION_MS = 65_535;

interface ButtonEdge {
  button: GamepadButton | MouseButton;
  isPressed: boolean;
}

/** Stands in for /dev/uinput, libxkbcommon and the session's layout, and records what the agent writes. */
export class InputSimulator implements InputHost {
  /** When false, creating a device fails as it does before `armrest-agent setup`. */
  hasUinputAccess = true;
  /**
   * When true, a keyboard's events are lost for its first 2 s, as in gamescope. Otherwise each
   * device reports a creation time in the distant past, so that the agent does not wait.
   */
  hasAdoptionDelay = false;

  private readonly devices = new Set<DeviceState>();
  private readonly edgesByPhysicalPath = new Map<string, ButtonEdge[]>();
  private readonly textField = new SimulatedTextField();
  private createdCount = 0;

  constructor(private readonly machine: SimulatedMachine) {
    installLayoutPrograms(machine, () => this.textField.layoutName);
  }

  readonly getMonotonicTimeMs = createIdleClock();

  readonly createInputDevice: InputHost['createInputDevice'] = (descriptor) => {
    if (!this.hasUinputAccess) {
      return Promise.reject(new Error("EACCES: permission denied, open '/dev/uinput'"));
    }
    const device = new DeviceState(descriptor);
    this.devices.add(device);
    this.createdCount += 1;
    this.emitPadChange();
    const createdAtMs = this.hasAdoptionDelay ? performance.now() : -Infinity;
    const adoptionDelayMs =
      descriptor.name === KEYBOARD_MODEL.name ? KEYBOARD_ADOPTION_DELAY_MS : 0;
    return Promise.resolve({
      createdAtMs,
      writeEvents: (events) => {
        if (!this.devices.has(device)) {
          throw new Error(`Write to a destroyed device: name=${descriptor.name}`);
        }
        if (performance.now() - createdAtMs < adoptionDelayMs) return;
        for (const event of events) this.recordEvent(device, event);
      },
      destroyDevice: () => {
        this.devices.delete(device);
        this.emitPadChange();
      },
    });
  };

  readonly loadKeymap: InputHost['loadKeymap'] = (layout) => {
    if ('keymapText' in layout) {
      throw new Error(`Keymap text is not simulated: textLength=${layout.keymapText.length}`);
    }
    return buildKeymap(createLayoutTranslator(layout.layout));
  };

  /** Sets the active layout of Game Mode and of the desktop. */
  setKeyboardLayout(layoutName: 'us' | 'de' | 'fr'): void {
    this.textField.layoutName = layoutName;
  }

  /** As the Caps Lock key of a physical keyboard does. */
  setCapsLock(isOn: boolean): void {
    this.textField.isCapsLockOn = isOn;
    this.machine.writeFile('/sys/class/leds/input3::capslock/brightness', `${Number(isOn)}\n`);
  }

  /** Sends what SDL_GameControllerRumble sends. SDL also stops with magnitudes of 0. */
  setRumble(strongMagnitude: number, weakMagnitude: number, playerNumber = 1): void {
    const pad = this.findDevice(GAMEPAD_MODEL.name, playerNumber);
    const listener = pad?.descriptor.forceFeedbackListener;
    const effect = {
      strongMagnitude,
      weakMagnitude,
      durationMs: SDL_EFFECT_DURATION_MS,
      delayMs: 0,
    };
    listener?.onRequest({ kind: 'upload', effectId: 0, effect });
    listener?.onRequest({ kind: 'play', effectId: 0, repeatCount: 1 });
  }

  /** Returns null while the player has no pad. */
  getPadState(playerNumber = 1): PadState | null {
    return this.findDevice(GAMEPAD_MODEL.name, playerNumber)?.getPadState() ?? null;
  }

  /** Returns null while the player has no mouse. */
  getMouseState(playerNumber = 1): MouseState | null {
    return this.findDevice(MOUSE_MODEL.name, playerNumber)?.getMouseState() ?? null;
  }

  /** The latest pad and mouse button edges, oldest first, including those of destroyed devices. */
  getButtonEdges(playerNumber = 1): ButtonEdge[] {
    return [...(this.edgesByPhysicalPath.get(formatPhysicalPath(playerNumber)) ?? [])];
  }

  getTypedText(): string {
    return this.textField.text;
  }

  /** Every special key that was pressed, oldest first. */
  getSpecialKeys(): SpecialKey[] {
    return [...this.textField.specialKeys];
  }

  /** Every keystroke with Ctrl, Alt or Super, such as `Ctrl+a`, oldest first. */
  getShortcuts(): string[] {
    return [...this.textField.shortcuts];
  }

  /** Each player has a mouse, a keyboard and, while it is plugged in, a pad. */
  getDeviceCounts(): { createdCount: number; destroyedCount: number } {
    const { createdCount } = this;
    return { createdCount, destroyedCount: createdCount - this.devices.size };
  }

  private emitPadChange(): void {
    const physicalPaths = [...this.devices]
      .filter(({ descriptor }) => descriptor.name === GAMEPAD_MODEL.name)
      .map(({ descriptor }) => descriptor.physicalPath);
    this.machine.emit('virtualPadsChanged', physicalPaths);
  }

  private findDevice(name: string, playerNumber: number): DeviceState | undefined {
    const physicalPath = formatPhysicalPath(playerNumber);
    return [...this.devices].find(
      ({ descriptor }) => descriptor.name === name && descriptor.physicalPath === physicalPath,
    );
  }

  private recordEvent(device: DeviceState, event: InputEvent): void {
    if (device.descriptor.name === KEYBOARD_MODEL.name) this.recordKeyboardEvent(device, event);
    else this.recordPadOrMouseEvent(device, event);
  }

  private recordKeyboardEvent(device: DeviceState, event: InputEvent): void {
    if (event.value === 1 && event.code === KEY_CAPSLOCK) {
      this.setCapsLock(!this.textField.isCapsLockOn);
    } else if (event.value === 1 && !ALL_MODIFIER_KEY_CODES.includes(event.code)) {
      this.textField.applyKeystroke([...device.listPressedKeyCodes(), event.code]);
    }
    device.applyEvent(event);
  }

  private recordPadOrMouseEvent(device: DeviceState, event: InputEvent): void {
    const previousButtons = listPressedButtons(device);
    device.applyEvent(event);
    const pressedButtons = listPressedButtons(device);

    const edges = this.edgesByPhysicalPath.get(device.descriptor.physicalPath) ?? [];
    for (const button of new Set([...previousButtons, ...pressedButtons])) {
      const isPressed = pressedButtons.includes(button);
      if (isPressed !== previousButtons.includes(button)) edges.push({ button, isPressed });
    }
    edges.splice(0, edges.length - MAX_RECORDED_EDGE_COUNT);
    this.edgesByPhysicalPath.set(device.descriptor.physicalPath, edges);
  }
}

function listPressedButtons(device: DeviceState): ButtonEdge['button'][] {
  return [...device.listPressedPadButtons(), ...device.listPressedMouseButtons()];
}
