import { parseJsonText } from '@armrest/mobile/src/services/network/jsonText';
import type { WebSocket } from 'ws';
import * as z from 'zod';
import type { FakeTv } from '../fakeTv';
import type { PairingPrompt } from '../pairingPrompt';

const PROMPT_TIMEOUT_MS = 30_000;
const MIN_LONG_PRESS_MS = 2000;

const INSTALLED_APPS = [
  { appId: '3201907018807', app_type: 2, name: 'Netflix' },
  { appId: '111299001912', app_type: 2, name: 'YouTube' },
  { appId: 'org.tizen.browser', app_type: 4, name: 'Internet' },
];

const remoteParamsSchema = z.object({
  TypeOfRemote: z.enum(['SendRemoteKey', 'SendInputString', 'SendInputEnd']),
  Cmd: z.string().default(''),
  DataOfCmd: z.string().default(''),
});
const emitParamsSchema = z.object({
  event: z.string(),
  to: z.string(),
  data: z.unknown().optional(),
});
const messageSchema = z.discriminatedUnion('method', [
  z.object({ method: z.literal('ms.remote.control'), params: remoteParamsSchema }),
  z.object({ method: z.literal('ms.channel.emit'), params: emitParamsSchema }),
]);
const launchSchema = z.object({ appId: z.string(), action_type: z.string() });

interface TizenDevice extends FakeTv {
  prompt: PairingPrompt;
  listsApps: boolean;
  needsTextAnnouncement: boolean;
  isShowingArt: boolean;
  handleKey: (keyName: string, isLongPress: boolean) => void;
}

/** The TV's side of one client's remote control channel or art channel. */
export class ChannelPeer {
  private isAuthorized = false;
  private acceptsText;
  private pressedAtMs = Infinity;
  private reportedValues;

  constructor(
    private readonly tv: TizenDevice,
    private readonly socket: WebSocket,
    private readonly url: URL,
  ) {
    this.acceptsText = !tv.needsTextAnnouncement;
    this.reportedValues = { hasTextFocus: tv.hasTextFocus, isShowingArt: tv.isShowingArt };
    socket.on('error', () => socket.terminate());
    socket.on('message', (data: Buffer) => this.handleText(data.toString()));
  }

  authorizeByToken(): void {
    const token = this.url.searchParams.get('token');
    if (token !== null && this.tv.prompt.checkKey(token)) this.grantAccess();
    else this.showPrompt((newToken) => this.grantAccess(newToken));
  }

  /** A model without tokens remembers the names that it has accepted. */
  authorizeByName(): void {
    const name = this.url.searchParams.get('name') ?? '';
    const grantAccess = () => {
      this.tv.prompt.clientKeys.add(name);
      this.grantAccess();
    };
    if (this.tv.prompt.clientKeys.has(name)) grantAccess();
    else this.showPrompt(grantAccess);
  }

  closeWithEvent(event: string): void {
    this.sendEvent(event);
    this.socket.close();
  }

  sendChanges(): void {
    const { hasTextFocus, isShowingArt } = this.tv;
    if (this.isArtChannel && isShowingArt !== this.reportedValues.isShowingArt) {
      this.sendArtMessage({ event: 'art_mode_changed', status: isShowingArt ? 'on' : 'off' });
    }
    if (!this.isArtChannel && hasTextFocus !== this.reportedValues.hasTextFocus) {
      this.sendEvent(hasTextFocus ? 'ms.remote.imeStart' : 'ms.remote.imeEnd');
    }
    this.reportedValues = { hasTextFocus, isShowingArt };
  }

  private get isArtChannel(): boolean {
    return this.url.pathname === '/api/v2/channels/com.samsung.art-app';
  }

  /** The client gets no message while the prompt is visible. */
  private showPrompt(onAccept: (token: string) => void): void {
    const expiryTimer = setTimeout(() => {
      if (!this.isAuthorized) this.closeWithEvent('ms.channel.timeOut');
    }, PROMPT_TIMEOUT_MS);
    const onDeny = () => this.closeWithEvent('ms.channel.unauthorized');
    const dismissPrompt = this.tv.prompt.show({ onAccept, onDeny });
    this.socket.on('close', () => {
      clearTimeout(expiryTimer);
      dismissPrompt();
    });
  }

  private grantAccess(token?: string): void {
    this.isAuthorized = true;
    // A real TV can send unrelated events first.
    this.sendEvent('ed.edenTV.update', { update_type: 'ed.edenApp.update' });
    this.sendEvent('ms.channel.connect', { token });
    if (this.isArtChannel) this.sendEvent('ms.channel.ready', {});
  }

  private handleText(text: string): void {
    const message = messageSchema.safeParse(parseJsonText(text)).data;
    if (!this.isAuthorized) this.sendEvent('ms.error', { message: 'No Authorized' });
    else if (!message) this.sendEvent('ms.error', { message: 'unrecognized method value' });
    else if (message.method === 'ms.channel.emit') this.handleEmit(message.params);
    else this.handleRemoteControl(message.params);
  }

  private handleRemoteControl(params: z.infer<typeof remoteParamsSchema>): void {
    const { TypeOfRemote: type, Cmd: command, DataOfCmd: keyName } = params;
    if (type === 'SendInputEnd') {
      this.tv.submitText();
    } else if (type === 'SendInputString') {
      if (this.acceptsText) this.tv.insertText(Buffer.from(command, 'base64').toString(), true);
    } else if (command === 'Press') {
      this.pressedAtMs = performance.now();
    } else {
      const heldMs = command === 'Release' ? performance.now() - this.pressedAtMs : 0;
      this.tv.handleKey(keyName, heldMs >= MIN_LONG_PRESS_MS);
    }
  }

  private handleEmit({ event, data }: z.infer<typeof emitParamsSchema>): void {
    if (event === 'custom.remote.textReceived') this.acceptsText = true;
    if (event === 'ed.installedApp.get' && this.tv.listsApps)
      this.sendEvent(event, { data: INSTALLED_APPS });
    if (event === 'ed.apps.launch') this.launchApp(launchSchema.safeParse(data).data);
    if (event === 'art_app_request' && this.isArtChannel) {
      this.sendArtMessage({ event: 'artmode_status', value: this.tv.isShowingArt ? 'on' : 'off' });
    }
  }

  private launchApp(request: z.infer<typeof launchSchema> | undefined): void {
    const app = INSTALLED_APPS.find(({ appId }) => appId === request?.appId);
    const expectedAction = app?.app_type === 2 ? 'DEEP_LINK' : 'NATIVE_LAUNCH';
    if (app && request?.action_type === expectedAction) this.tv.launchApp(app.appId);
  }

  private sendArtMessage(message: object): void {
    this.sendEvent('d2d_service_message', JSON.stringify(message));
  }

  private sendEvent(event: string, data?: unknown): void {
    if (!this.tv.isUnresponsive) this.socket.send(JSON.stringify({ event, data }));
  }
}
