import { createCallDeduplicator, type ChannelEvent, type DisplaySession } from '@armrest/shared';
import type { LinuxHost } from '../host/linuxHost.types';
import { logEvent } from '../host/logEvent';
import type { KeymapReader } from './layout/keyboardLayout';
import { PhoneChannel, type ChannelSocket, type PlayerMessage } from './phoneChannel';
import { createHostDevices, VirtualDevices } from './virtualDevices';

// A game pauses or drops the player when its pad is unplugged, so the pad outlives a reconnect.
const DEVICE_RETENTION_MS = 30_000;

interface PlayerOptions {
  host: LinuxHost;
  readKeymap: KeymapReader;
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
    if (this.devices) this.sendEvent({ t: 'ready', playerNumber: this.playerNumber });
    else void this.recreateDevices();
    return this.channel;
  }

  async handleSessionChange(session: DisplaySession): Promise<void> {
    await this.recreateDevices();
    this.sendEvent({ t: 'session', session });
  }

  dispose(): void {
    this.isDisposed = true;
    this.channel?.closeChannel();
    clearTimeout(this.retentionTimer);
    this.destroyDevices();
    this.options.onDispose();
  }

  private handleMessage(message: PlayerMessage): void {
    if (message.t === 'recreate_devices') void this.recreateDevices();
    else this.devices?.applyMessage(message);
  }

  private handleChannelClose(): void {
    this.channel = null;
    this.retentionTimer = setTimeout(() => this.dispose(), DEVICE_RETENTION_MS);
    this.devices?.resetDevices();
  }

  /** Joins a creation that is in progress, so a player never has two pads. */
  private recreateDevices(): Promise<void> {
    this.destroyDevices();
    return this.startOrJoinCreation(this.playerNumber, () => this.createDevices());
  }

  private async createDevices(): Promise<void> {
    const { host, readKeymap } = this.options;
    try {
      const hostDevices = await createHostDevices(host, this.playerNumber);
      this.devices = new VirtualDevices(hostDevices, readKeymap, (event) => this.sendEvent(event));
      if (this.isDisposed) this.destroyDevices();
      else this.sendEvent({ t: 'ready', playerNumber: this.playerNumber });
    } catch (error) {
      const cause = String(error);
      logEvent(host, 'Input device creation failed', { playerNumber: this.playerNumber, cause });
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

  private sendEvent(event: ChannelEvent): void {
    this.channel?.sendEvent(event);
  }
}
