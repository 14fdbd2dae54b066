import { waitForDelay } from '@armrest/shared';
import type { WebSocketConnection } from '../../network/webSocket.types';
import { createNoTextFieldError, hasTvErrorCode, KeyRevokedError, TvError } from '../tvError';
import type { TvContext, TvSessionListener } from '../tvProtocol.types';
import { openTizenChannel, REMOTE_CHANNEL_NAME } from './tizenChannel';
import { fetchDeviceInfo } from './tizenDeviceInfo';
import {
  APP_LIST_COMMAND,
  buildKeyCommand,
  buildLaunchCommand,
  buildTextCommands,
  type TizenApp,
  type TizenEvent,
} from './tizenMessages';

/** A TV that is on and stays silent for this long is showing its prompt. */
const ACCEPTANCE_TIMEOUT_MS = 10_000;

/** The remote control channel. It opens on first use, and again after the TV has closed it. */
export class TizenRemote {
  private socket: Promise<WebSocketConnection> | null = null;
  private apps: TizenApp[] = [];
  /** Undefined until the TV's keyboard opens or closes. */
  private hasTextFocus: boolean | undefined;

  constructor(
    private readonly context: TvContext,
    private readonly listener: TvSessionListener,
    public token: string,
  ) {}

  ensureSocket(): Promise<WebSocketConnection> {
    this.socket ??= this.openSocket().catch(async (error: unknown) => {
      this.socket = null;
      throw await this.classifyError(error);
    });
    return this.socket;
  }

  async sendKey(keyName: string): Promise<void> {
    (await this.ensureSocket()).sendText(buildKeyCommand(keyName, 'Click'));
  }

  /**
   * The release never opens a new socket, which can wake the TV. Timers stop in the background, so
   * that could happen hours later.
   */
  async holdKey(keyName: string, durationMs: number): Promise<void> {
    const socket = await this.ensureSocket();
    socket.sendText(buildKeyCommand(keyName, 'Press'));
    await waitForDelay(durationMs);
    socket.sendText(buildKeyCommand(keyName, 'Release'));
  }

  async launchApp(appId: string): Promise<void> {
    const app = this.apps.find(({ id }) => id === appId);
    if (!app) throw new TvError('rejected', `TV does not list the app: appId=${appId}`);
    (await this.ensureSocket()).sendText(buildLaunchCommand(app));
  }

  async sendText(text: string): Promise<void> {
    if (this.hasTextFocus === false) throw createNoTextFieldError(this.context.endpoint.ip);
    (await this.ensureSocket()).sendText(...buildTextCommands(text));
  }

  private async openSocket(): Promise<WebSocketConnection> {
    this.hasTextFocus = undefined;
    const { socket, newToken } = await openTizenChannel(this.context, {
      channelName: REMOTE_CHANNEL_NAME,
      token: this.token,
      timeoutMs: ACCEPTANCE_TIMEOUT_MS,
      onEvent: (event) => this.handleEvent(event),
      onClose: () => (this.socket = null),
    });
    // A TV can replace the token at any connection, and then forgets the previous one.
    if (newToken !== null && newToken !== this.token) {
      this.token = newToken;
      await this.context.platform.keychain.setSecret(this.context.endpoint.clientKeyRef, newToken);
    }
    socket.sendText(APP_LIST_COMMAND);
    return socket;
  }

  private async classifyError(error: unknown): Promise<unknown> {
    if (!hasTvErrorCode(error, 'denied') && !hasTvErrorCode(error, 'timed_out')) return error;
    const { ip } = this.context.endpoint;
    // In standby, a TV can also ignore a valid token.
    const isInStandby = (await fetchDeviceInfo(this.context)).isOn === false;
    return isInStandby
      ? new TvError('unreachable', `TV is in standby: ip=${ip}`)
      : new KeyRevokedError(ip);
  }

  private handleEvent(event: TizenEvent): void {
    if (event.type === 'not_accepted') {
      this.listener.onClose(new KeyRevokedError(this.context.endpoint.ip));
    } else if (event.type === 'text_focus') {
      this.hasTextFocus = event.hasFocus;
    } else if (event.type === 'apps') {
      this.apps = event.apps;
      this.listener.onReadings({ apps: event.apps });
    }
  }
}
