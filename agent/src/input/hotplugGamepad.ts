import type { PadMode, Rumble } from '@armrest/shared';
import type { InputDevice } from '../host/inputHost.types';
import type { LinuxHost } from '../host/linuxHost.types';
import { logError } from '../host/logEvent';
import { GAMEPAD_MODEL } from './deviceDescriptors';
import { PadBacklog } from './padBacklog';
import { RumbleMixer } from './rumbleMixer';
import { VirtualGamepad, type PadMessage } from './virtualGamepad';

/** A game pauses or drops the player when its pad is unplugged, so an unused device remains. */
export const DEVICE_RETENTION_MS = 30_000;

interface GamepadOptions {
  /** Resolves when the program that reads the new device has opened it, or after a timeout. */
  waitForReader: (physicalPath: string) => Promise<void>;
  onRumble: (rumble: Rumble) => void;
  /** Called when a message or a mode needs the device, and it cannot be created. */
  onCreationError: (error: unknown) => void;
}

/** A pad that is plugged in only while it is needed, because each one takes a game's player slot. */
export class HotplugGamepad {
  private mode: PadMode = 'on_demand';
  private attachment: { device: InputDevice; gamepad: VirtualGamepad } | null = null;
  /** Set from the start of the device's creation until the input of that time has been applied. */
  private backlog: PadBacklog | null = null;
  private readonly rumbleMixer: RumbleMixer;
  private idleTimer: ReturnType<typeof setTimeout> | undefined;

  constructor(
    private readonly host: LinuxHost,
    readonly physicalPath: string,
    private readonly options: GamepadOptions,
  ) {
    this.rumbleMixer = new RumbleMixer(options.onRumble);
  }

  /** Resolves once the device exists, without waiting for its reader. A second call does nothing. */
  async attachDevice(): Promise<void> {
    if (this.attachment || this.backlog) return;
    const backlog = new PadBacklog();
    this.backlog = backlog;
    const device = await this.createDevice();
    // `detachDevice` was called during the creation.
    if (this.backlog !== backlog) {
      device.destroyDevice();
      this.rumbleMixer.eraseAllEffects();
      return;
    }
    const gamepad = new VirtualGamepad(device);
    this.attachment = { device, gamepad };
    void this.replayBacklog(backlog, gamepad);
  }

  detachDevice(): void {
    clearTimeout(this.idleTimer);
    this.backlog?.cancelReplay();
    this.backlog = null;
    this.attachment?.gamepad.releaseInputs();
    this.attachment?.device.destroyDevice();
    this.attachment = null;
    this.rumbleMixer.eraseAllEffects();
  }

  setMode(mode: PadMode): void {
    if (mode === 'always') this.requestDevice();
    if (mode === this.mode) return;
    this.mode = mode;
    this.restartIdleTimer();
  }

  applyMessage(message: PadMessage): void {
    if (isActivation(message)) {
      this.requestDevice();
      this.restartIdleTimer();
    }
    if (this.backlog) this.backlog.addMessage(message);
    else this.attachment?.gamepad.applyMessage(message);
  }

  private createDevice(): Promise<InputDevice> {
    return this.host.createInputDevice({
      ...GAMEPAD_MODEL,
      physicalPath: this.physicalPath,
      forceFeedbackListener: {
        onRequest: (request) => this.rumbleMixer.applyRequest(request),
        onError: (error) => logError(this.host, 'Force feedback failed', { cause: String(error) }),
      },
    });
  }

  private async replayBacklog(backlog: PadBacklog, gamepad: VirtualGamepad): Promise<void> {
    await this.options.waitForReader(this.physicalPath);
    if (this.backlog === backlog) backlog.replayMessages(gamepad, () => (this.backlog = null));
  }

  private requestDevice(): void {
    this.attachDevice().catch((error: unknown) => {
      this.detachDevice();
      this.options.onCreationError(error);
    });
  }

  private restartIdleTimer(): void {
    clearTimeout(this.idleTimer);
    if (this.mode === 'always') return;
    this.idleTimer = setTimeout(() => {
      if (this.attachment?.gamepad.hasHeldInput()) this.restartIdleTimer();
      else this.detachDevice();
    }, DEVICE_RETENTION_MS);
  }
}

function isActivation(message: PadMessage): boolean {
  return (message.t === 'btn' && message.d === 1) || (message.t === 'axis' && message.v !== 0);
}
