import { runBestEffort } from '../../../utils/runBestEffort';
import { readSecret } from '../../keychain/readSecret';
import type { WebSocketConnection } from '../../network/webSocket.types';
import { watchAbort } from '../cancellation';
import type { TvEndpointChanges, TvKey, VolumeDirection } from '../tv.types';
import { TvError } from '../tvError';
import { getKeyCode } from '../tvKeyMap';
import type { TvContext, TvSession, TvSessionListener } from '../tvProtocol.types';
import { openSsapConnection, type SsapConnection } from './ssapConnection';
import { SSAP_URI } from './ssapUris';
import { WEBOS_BUTTONS } from './webOsButtons';
import {
  derivePowerState,
  deriveReadings,
  parseAppList,
  parseAudioPayload,
  parseForegroundAppPayload,
  parseInputListPayload,
  parsePointerSocketPath,
  parsePowerPayload,
  type WebOsPowerState,
  type WebOsStatus,
} from './webOsPayloads';
import { readEndpointChanges, registerStoredKey } from './webOsRegistration';
import { openWebOsSocket } from './webOsSocket';

const SUBSCRIPTIONS = [
  { uri: SSAP_URI.getPowerState, parsePayload: parsePowerPayload },
  { uri: SSAP_URI.getVolume, parsePayload: parseAudioPayload },
  { uri: SSAP_URI.getAudioStatus, parsePayload: parseAudioPayload },
  { uri: SSAP_URI.getInputList, parsePayload: parseInputListPayload },
  { uri: SSAP_URI.getForegroundApp, parsePayload: parseForegroundAppPayload },
];

class WebOsSession implements TvSession {
  endpointChanges: TvEndpointChanges = {};
  private status: WebOsStatus = {};
  private pointerSocket: Promise<WebSocketConnection> | null = null;

  constructor(
    private readonly connection: SsapConnection,
    private readonly context: TvContext,
  ) {}

  async subscribeToStatus(listener: TvSessionListener): Promise<void> {
    const subscriptions = SUBSCRIPTIONS.map(({ uri, parsePayload }) =>
      this.connection.subscribe(uri, (payload) => {
        this.status = { ...this.status, ...parsePayload(payload) };
        listener.onReadings(deriveReadings(this.status));
      }),
    );
    // Each service is missing on some firmware. Its reading then stays unknown.
    [this.endpointChanges] = await Promise.all([
      readEndpointChanges(this.connection),
      Promise.allSettled(subscriptions),
    ]);
    this.connection.watchClose(listener.onClose);
    // The list is large, so the keys do not wait for it. A key without the permission gets error 401.
    const appList = this.connection.sendRequest(SSAP_URI.listApps);
    runBestEffort(appList.then((payload) => listener.onReadings({ apps: parseAppList(payload) })));
  }

  async setPower(isOn: boolean): Promise<boolean> {
    // `turnOff` is a toggle: it turns on a TV that is in Active Standby.
    const powerState = await this.readPowerState();
    if (isOn && powerState === 'screen_off') {
      await this.connection.sendRequest(SSAP_URI.turnOnScreen);
      return true;
    }
    const toggleStates: WebOsPowerState[] = isOn ? ['standby'] : ['on', 'screen_off'];
    if (!toggleStates.includes(powerState)) return false;
    // The TV can shut down before it replies.
    this.connection.sendMessage({ type: 'request', uri: SSAP_URI.turnOff, payload: {} });
    return true;
  }

  stepVolume(direction: VolumeDirection): Promise<unknown> {
    const uri = direction === 'up' ? SSAP_URI.volumeUp : SSAP_URI.volumeDown;
    return this.connection.sendRequest(uri);
  }

  setMute(isMuted: boolean): Promise<unknown> {
    return this.connection.sendRequest(SSAP_URI.setMute, { mute: isMuted });
  }

  setInput(inputId: string): Promise<unknown> {
    return this.connection.sendRequest(SSAP_URI.switchInput, { inputId });
  }

  launchApp(appId: string): Promise<unknown> {
    return this.connection.sendRequest(SSAP_URI.launchApp, { id: appId });
  }

  async sendText(text: string): Promise<void> {
    await this.connection.sendRequest(SSAP_URI.insertText, { text, replace: true });
    await this.connection.sendRequest(SSAP_URI.sendEnterKey);
  }

  async pressKey(key: TvKey): Promise<void> {
    const buttonName = getKeyCode(WEBOS_BUTTONS, key);
    this.pointerSocket ??= this.openPointerSocket().catch((error: unknown) => {
      this.pointerSocket = null;
      throw error;
    });
    const socket = await this.pointerSocket;
    socket.sendText(`type:button\nname:${buttonName}\n\n`);
  }

  /**
   * Requests the state again where the TV has a power service, because a subscription update can be
   * late.
   */
  private async readPowerState(): Promise<WebOsPowerState> {
    const status = this.status.powerState
      ? parsePowerPayload(await this.connection.sendRequest(SSAP_URI.getPowerState))
      : this.status;
    const powerState = derivePowerState(status);
    if (powerState) return powerState;
    throw new TvError('rejected', `TV reports no power state: ip=${this.context.endpoint.ip}`);
  }

  private async openPointerSocket(): Promise<WebSocketConnection> {
    const payload = await this.connection.sendRequest(SSAP_URI.getPointerSocket);
    const path = parsePointerSocketPath(payload);
    if (!path) throw new TvError('rejected', 'Pointer socket reply has no valid socketPath');
    const socket = await openWebOsSocket(this.context, this.connection.usesTls, path);
    const stopWatchingAbort = watchAbort(this.context.signal, () => socket.close());
    socket.setListener({
      onText: () => undefined,
      onClose: () => {
        stopWatchingAbort();
        this.pointerSocket = null;
      },
    });
    return socket;
  }
}

export async function openWebOsSession(
  context: TvContext,
  listener: TvSessionListener,
): Promise<TvSession> {
  const { keychain } = context.platform;
  const { clientKeyRef } = context.endpoint;
  const storedKey = await readSecret(keychain, clientKeyRef);
  if (!storedKey) {
    throw new TvError('pairing_required', `Keychain holds no key: clientKeyRef=${clientKeyRef}`);
  }
  const connection = await openSsapConnection(context);
  const clientKey = await registerStoredKey(connection, storedKey);
  if (clientKey !== storedKey) await keychain.setSecret(clientKeyRef, clientKey);
  const session = new WebOsSession(connection, context);
  await session.subscribeToStatus(listener);
  return session;
}
