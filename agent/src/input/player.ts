import {
  createCallDeduplicator,
  FULL_KEYBOARD_FEATURE,
  PAD_MODE_FEATURE,
  type ChannelEvent,
  type ChannelQuery,
  type DisplaySession,
  type PadMode,
  type PhoneAccess,
  type Rumble,
  type TextResult,
} from '@armrest/shared';
import type { LinuxHost } from '../host/linuxHost.types';
import { logError } from '../host/logEvent';
import { formatPhysicalPath } from './deviceDescriptors';
import { DEVICE_RETENTION_MS, HotplugGamepad } from './hotplugGamepad';
import type { KeyboardSession } from './keyboardSession';
import type { LatestText } from './latestText';
import { PhoneChannel, type ChannelSocket, type PlayerMessage } from './phoneChannel';
import { createHostDevices, VirtualDevices } from './virtualDevices';

const FEATURES = [FULL_KEYBOARD_FEATURE, PAD_MODE_FEATURE];
const NO_KEYBOARD_RESULT: TextResult = { typedLength: 0, errorCode: 'interrupted' };

type TextMessage = Extract<PlayerMessage, { t: 'type_text' }>;

interface PlayerOptions {
  host: LinuxHost;
  keyboardSession: KeyboardSession;
  latestText: LatestText;
  /** Resolves when this player's pad would not overtake that of a lower player number. */
  waitForPrecedingPlayers: () => Promise<unknown>;
  waitForPadReader: (physicalPath: string) => Promise<void>;
  onDispose: () => void;
}

/** One phone's player number and devices, and its channel while it has one. */
export class Player {
  private channel: PhoneChannel | null = null;
  private devices: VirtualDevices | null = null;
  private readonly startOrJoinCreation = createCallDeduplicator<number>();
  private retentionTimer: ReturnType<typeof setTimeout> | undefined;
  private padMode: PadMode = 'on_demand';
  private acceptsRumble = false;
  private isDisposed = false;

  constructor(
    readonly playerNumber: number,
    readonly access: PhoneAccess,
    private readonly options: PlayerOptions,
  ) {}

  hasChannel(): boolean {
    return this.channel !== null;
  }

  hasDevices(): boolean {
    return this.devices !== null;
  }

  /** Replaces the current channel, which is half-open if the phone reconnects before it closed. */
  openChannel(socket: ChannelSocket, { padMode, rumble }: ChannelQuery): PhoneChannel {
    this.channel?.closeChannel();
    clearTimeout(this.retentionTimer);
    this.channel = new PhoneChannel(socket, this.options.host.getMonotonicTimeMs, {
      onMessage: (message) => this.handleMessage(message),
      onClose: () => this.handleChannelClose(),
    });
    this.acceptsRumble = rumble;
    this.setPadMode(padMode);
    if (this.devices) this.sendReadyEvent();
    else void this.recreateDevices();
    return this.channel;
  }

  async handleSessionChange(session: DisplaySession): Promise<void> {
    await this.recreateDevices();
    this.sendEvent({ t: 'session', session });
  }

  disposePlayer(): void {
    this.isDisposed = true;
    this.channel?.closeChannel();
    clearTimeout(this.retentionTimer);
    this.destroyDevices();
    this.options.onDispose();
  }

  private handleMessage(message: PlayerMessage): void {
    if (message.t === 'recreate_devices') void this.recreateDevices();
    else if (message.t === 'type_text') this.typeText(message);
    else if (message.t === 'query_text') void this.sendTextResult(message.id);
    else if (message.t === 'pad_mode') this.setPadMode(message.mode);
    else this.devices?.applyMessage(message);
  }

  private setPadMode(mode: PadMode): void {
    this.padMode = mode;
    this.devices?.applyMessage({ t: 'pad_mode', mode });
  }

  private typeText({ id, s: text, shortcut, isVerbatim }: TextMessage): void {
    const job = { text, shortcut, isVerbatim };
    const result = this.devices?.typeText(job) ?? Promise.resolve(NO_KEYBOARD_RESULT);
    this.options.latestText.recordResult(id, result);
    void this.sendTextResult(id);
  }

  private async sendTextResult(id: string): Promise<void> {
    const result = await this.options.latestText.readResult(id);
    this.sendEvent({ t: 'text_result', id, result });
  }

  private handleChannelClose(): void {
    this.channel = null;
    this.retentionTimer = setTimeout(() => this.disposePlayer(), DEVICE_RETENTION_MS);
    this.devices?.resetDevices();
  }

  /** Joins a creation that is in progress, so a player never has two pads. */
  private recreateDevices(): Promise<void> {
    this.destroyDevices();
    return this.startOrJoinCreation(this.playerNumber, () => this.createDevices());
  }

  private async createDevices(): Promise<void> {
    const { host, keyboardSession, waitForPrecedingPlayers, waitForPadReader } = this.options;
    const gamepad = new HotplugGamepad(host, formatPhysicalPath(this.playerNumber), {
      waitForReader: waitForPadReader,
      onRumble: (rumble) => this.sendRumble(rumble),
      onCreationError: (error) => this.reportCreationError(error),
    });
    try {
      if (this.padMode === 'always') await waitForPrecedingPlayers();
      if (this.isDisposed) return;
      const hostDevices = await createHostDevices(host, gamepad, this.padMode);
      this.devices = new VirtualDevices(hostDevices, keyboardSession, (event) =>
        this.sendEvent(event),
      );
      this.handleDevicesCreated();
    } catch (error) {
      this.reportCreationError(error);
    }
  }

  /** The player can be disposed, or its pad mode can change, during the creation. */
  private handleDevicesCreated(): void {
    if (this.isDisposed) {
      this.destroyDevices();
      return;
    }
    this.setPadMode(this.padMode);
    this.sendReadyEvent();
  }

  private reportCreationError(error: unknown): void {
    const cause = String(error);
    const { playerNumber } = this;
    logError(this.options.host, 'Input device creation failed', { playerNumber, cause });
    this.sendEvent({
      t: 'error',
      errorCode: 'permission_denied',
      message: `Input device creation failed; run "armrest-agent setup": cause=${cause}`,
    });
  }

  private destroyDevices(): void {
    this.devices?.destroyDevices();
    this.devices = null;
  }

  private sendRumble(rumble: Rumble): void {
    if (this.acceptsRumble) this.sendEvent({ t: 'rumble', ...rumble });
  }

  private sendReadyEvent(): void {
    this.sendEvent({ t: 'ready', playerNumber: this.playerNumber, features: FEATURES });
  }

  private sendEvent(event: ChannelEvent): void {
    this.channel?.sendEvent(event);
  }
}
