import { runBestEffort } from '../../../utils/runBestEffort';
import type { WebSocketConnection } from '../../network/webSocket.types';
import { watchAbort } from '../cancellation';
import type { TvEndpointChanges, TvKey, VolumeDirection } from '../tv.types';
import {
  createNoTextFieldError,
  createUnsupportedError,
  hasTvErrorCode,
  TvError,
} from '../tvError';
import { compareTvs, createOtherDeviceError, readClientKey } from '../tvIdentity';
import { TV_KEY_CODES } from '../tvKeyCodes';
import type { TvContext, TvSession, TvSessionListener } from '../tvProtocol.types';
import { openSsapConnection, openWebOsSocket, type SsapConnection } from './ssapConnection';
import { SSAP_URI } from './ssapMessages';
import {
  derivePowerState,
  deriveReadings,
  parseAppList,
  parseForegroundAppPayload,
  parseInputListPayload,
  parseMutePayload,
  parsePointerSocketPath,
  parsePowerPayload,
  parseTextFocus,
  parseVolumePayload,
  type WebOsPowerState,
  type WebOsStatus,
} from './webOsPayloads';
import {
  readEndpointChanges,
  readIdentity,
  registerStoredKey,
  verifyWebOsTv,
} from './webOsRegistration';

const SUBSCRIPTIONS = [
  { uri: SSAP_URI.getPowerState, parsePayload: parsePowerPayload },
  { uri: SSAP_URI.getVolume, parsePayload: parseVolumePayload },
  { uri: SSAP_URI.getAudioStatus, parsePayload: parseMutePayload },
  { uri: SSAP_URI.getInputList, parsePayload: parseInputListPayload },
  { uri: SSAP_URI.getForegroundApp, parsePayload: parseForegroundAppPayload },
];

class WebOsSession implements TvSession {
  /** Undefined until the TV reports it, which some firmware never does. */
  private hasTextFocus: boolean | undefined;
  private status: WebOsStatus = {};
  private pointerSocket: Promise<WebSocketConnection> | null = null;

  constructor(
    private readonly connection: SsapConnection,
    private readonly context: TvContext,
    readonly endpointChanges: TvEndpointChanges,
  ) {}

  async subscribeToStatus(listener: TvSessionListener): Promise<void> {
    const subscriptions = SUBSCRIPTIONS.map(({ uri, parsePayload }) =>
      this.connection.subscribe(uri, (payload) => {
        this.status = { ...this.status, ...parsePayload(payload) };
        listener.onReadings(deriveReadings(this.status));
      }),
    );
    // Each service is missing on some firmware. Its reading then stays unknown.
    await Promise.allSettled(subscriptions);
    this.connection.watchClose(listener.onClose);
    // The list is large, so the keys do not wait for it. A key without the permission gets error 401.
    const appList = this.connection.sendRequest(SSAP_URI.listApps);
    runBestEffort(appList.then((payload) => listener.onReadings({ apps: parseAppList(payload) })));
    const onTextField = (payload: unknown) => (this.hasTextFocus = parseTextFocus(payload));
    runBestEffort(this.connection.subscribe(SSAP_URI.watchTextField, onTextField));
  }

  async setPower(isOn: boolean): Promise<boolean> {
    // `turnOff` is a toggle: it turns on a TV that is in Active Standby.
    const powerState = await this.readPowerState();
    if (isOn && powerState === 'screen_off') {
      await this.sendCommand(SSAP_URI.turnOnScreen);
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
    return this.sendCommand(uri);
  }

  setMute(isMuted: boolean): Promise<unknown> {
    return this.sendCommand(SSAP_URI.setMute, { mute: isMuted });
  }

  setInput(inputId: string): Promise<unknown> {
    return this.sendCommand(SSAP_URI.switchInput, { inputId });
  }

  launchApp(appId: string): Promise<unknown> {
    return this.sendCommand(SSAP_URI.launchApp, { id: appId });
  }

  async sendText(text: string): Promise<void> {
    if (this.hasTextFocus === false) throw createNoTextFieldError(this.context.endpoint.ip);
    await this.sendCommand(SSAP_URI.insertText, { text, replace: true });
    await this.sendCommand(SSAP_URI.sendEnterKey);
  }

  async pressKey(key: TvKey): Promise<void> {
    const buttonName = TV_KEY_CODES[key].webos;
    if (buttonName === null) throw createUnsupportedError(`pressKey(${key})`);
    this.pointerSocket ??= this.openPointerSocket().catch((error: unknown) => {
      this.pointerSocket = null;
      throw error;
    });
    const socket = await this.pointerSocket;
    socket.sendText(`type:button\nname:${buttonName}\n\n`);
  }

  /** A command without a reply ends the session, which the heartbeat would do up to 10 s later. */
  private async sendCommand(uri: string, payload?: object): Promise<unknown> {
    try {
      return await this.connection.sendRequest(uri, payload);
    } catch (error) {
      if (hasTvErrorCode(error, 'unreachable')) this.connection.close(error);
      throw error;
    }
  }

  /**
   * Requests the state again where the TV has a power service, because a subscription update can be
   * late.
   */
  private async readPowerState(): Promise<WebOsPowerState> {
    const status = this.status.powerState
      ? parsePowerPayload(await this.sendCommand(SSAP_URI.getPowerState))
      : this.status;
    const powerState = derivePowerState(status);
    if (powerState) return powerState;
    throw new TvError('rejected', `TV reports no power state: ip=${this.context.endpoint.ip}`);
  }

  private async openPointerSocket(): Promise<WebSocketConnection> {
    const payload = await this.sendCommand(SSAP_URI.getPointerSocket);
    const path = parsePointerSocketPath(payload);
    const { ip } = this.context.endpoint;
    if (!path)
      throw new TvError('rejected', `Pointer socket reply has no valid socketPath: ip=${ip}`);
    const expectedFingerprint = this.connection.certFingerprint;
    const target = { path, usesTls: expectedFingerprint !== null, expectedFingerprint };
    const { socket } = await openWebOsSocket(this.context, target);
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
  const { endpoint } = context;
  const storedKey = await readClientKey(context);
  const connection = await openSsapConnection(context);
  const identity = await readIdentity(connection);
  await verifyWebOsTv(context, identity);
  await registerStoredKey(connection, storedKey);

  const changes = { ...identity, ...(await readEndpointChanges(connection)) };
  // A TV that reports no identifier can be distinguished only by its MAC addresses.
  if (compareTvs(endpoint, { ...endpoint, ...changes }) === 'different')
    throw createOtherDeviceError(endpoint);
  const session = new WebOsSession(connection, context, changes);
  await session.subscribeToStatus(listener);
  return session;
}
