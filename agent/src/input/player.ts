import {
  createCallDeduplicator,
  FULL_KEYBOARD_FEATURE,
  type ChannelEvent,
  type DisplaySession,
  type TextResult,
} from '@armrest/shared';
import type { LinuxHost } from '../host/linuxHost.types';
import { logError } from '../host/logEvent';
import type { KeyboardSession } from './keyboardSession';
import type { LatestText } from './latestText';
import { PhoneChannel, type ChannelSocket, type PlayerMessage } from './phoneChannel';
import type { TypingJob } from './typingPlan';
import { createHostDevices, VirtualDevices } from './virtualDevices';

// A game pauses or drops the player when its pad is unplugged, so the devices remain during a reconnect.
const DEVICE_RETENTION_MS = 30_000;
const FEATURES = [FULL_KEYBOARD_FEATURE];
const NO_KEYBOARD_RESULT: TextResult = { typedLength: 0, errorCode: 'interrupted' };

interface PlayerOptions {
  host: LinuxHost;
  keyboardSession: KeyboardSession;
  latestText: LatestText;
  onDispose: () => void;
}

/** One phone's player number and devices, and its channel while it has one. */
export class Player {
  private channel: PhoneChannel | null = null;
  private devices: VirtualDevices | null = null;
  private readonly startOrJoinCreation = createCallDeduplicator<number>();
  private retentionTimer: ReturnType<typeof setTimeout> | undefined;
  private isDisposed = false;

  constructor(
    readonly playerNumber: number,
    private readonly options: PlayerOptions,
  ) {}

  hasChannel(): boolean {
    return this.channel !== null;
  }

  /** Replaces the current channel, which is half-open if the phone reconnects before it closed. */
  openChannel(socket: ChannelSocket): PhoneChannel {
    this.channel?.closeChannel();
    clearTimeout(this.retentionTimer);
    this.channel = new PhoneChannel(socket, this.options.host.getMonotonicTimeMs, {
      onMessage: (message) => this.handleMessage(message),
      onClose: () => this.handleChannelClose(),
    });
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
    else if (message.t === 'type_text')
      this.typeText(message.id, { text: message.s, shortcut: message.shortcut });
    else if (message.t === 'query_text') void this.sendTextResult(message.id);
    else this.devices?.applyMessage(message);
  }

  private typeText(id: string, job: TypingJob): void {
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
    const { host, keyboardSession } = this.options;
    try {
      const hostDevices = await createHostDevices(host, this.playerNumber);
      this.devices = new VirtualDevices(hostDevices, keyboardSession, (event) =>
        this.sendEvent(event),
      );
      if (this.isDisposed) this.destroyDevices();
      else this.sendReadyEvent();
    } catch (error) {
      const cause = String(error);
      logError(host, 'Input device creation failed', { playerNumber: this.playerNumber, cause });
      this.sendEvent({
        t: 'error',
        errorCode: 'permission_denied',
        message: `Input device creation failed; run "armrest-agent setup": cause=${cause}`,
      });
    }
  }

  private destroyDevices(): void {
    this.devices?.destroyDevices();
    this.devices = null;
  }

  private sendReadyEvent(): void {
    this.sendEvent({ t: 'ready', playerNumber: this.playerNumber, features: FEATURES });
  }

  private sendEvent(event: ChannelEvent): void {
    this.channel?.sendEvent(event);
  }
}
