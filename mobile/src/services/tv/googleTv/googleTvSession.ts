import { computeFingerprint } from '../../network/fingerprint';
import type {
  TvEndpoint,
  TvEndpointChanges,
  TvIdentity,
  TvKey,
  TvReadings,
  VolumeDirection,
} from '../tv.types';
import { hasTvErrorCode, TvError } from '../tvError';
import { createOtherDeviceError } from '../tvIdentity';
import { getKeyCode } from '../tvKeyMap';
import type { TvContext, TvSession, TvSessionListener } from '../tvProtocol.types';
import { REPLY_TIMEOUT_MS } from '../tvTimeouts';
import { loadClientIdentity } from './clientIdentity';
import {
  openGoogleTvChannel,
  probeGoogleTv,
  REMOTE_PORT,
  type GoogleTvChannel,
} from './googleTvChannel';
import {
  GOOGLE_TV_KEY_CODES,
  KEYCODE_POWER,
  KEYCODE_TV_INPUT_HDMI_1,
  KEYCODE_VOLUME_MUTE,
  VOLUME_KEY_CODES,
} from './googleTvKeyCodes';
import {
  buildConfigureMessage,
  buildKeyMessage,
  buildPingResponseMessage,
  buildSetActiveMessage,
  parseRemoteMessage,
  REQUESTED_FEATURES,
} from './remoteMessages';

/** The TV pings an idle client every 5 s, so this is three missed pings. */
const IDLE_TIMEOUT_MS = 16_000;

/** TLS alert 46 as OpenSSL, BoringSSL and iOS (errSSLPeerCertUnknown) report it. */
const UNKNOWN_CERTIFICATE_PATTERN = /certificate[ _]unknown|-9829/i;

const HDMI_INPUTS = [1, 2, 3, 4].map((port) => ({ id: `HDMI_${port}`, label: `HDMI ${port}` }));

class GoogleTvSession implements TvSession {
  private features = REQUESTED_FEATURES;
  private readings: Partial<TvReadings> = { inputs: HDMI_INPUTS };

  constructor(
    private readonly channel: GoogleTvChannel,
    private readonly listener: TvSessionListener,
    readonly endpointChanges: TvEndpointChanges,
  ) {}

  /** The TV accepts keys only after its first power report. */
  async completeHandshake(): Promise<void> {
    while (!this.readings.power) await this.handleNextMessage(REPLY_TIMEOUT_MS);
    this.handleMessagesUntilClosed().catch(this.listener.onClose);
  }

  async setPower(isOn: boolean): Promise<boolean> {
    if ((this.readings.power === 'on') === isOn) return false;
    await this.sendKeyCode(KEYCODE_POWER);
    return true;
  }

  stepVolume(direction: VolumeDirection): Promise<void> {
    return this.sendKeyCode(VOLUME_KEY_CODES[direction]);
  }

  async setMute(isMuted: boolean): Promise<void> {
    if (this.readings.isMuted !== isMuted) await this.sendKeyCode(KEYCODE_VOLUME_MUTE);
  }

  async setInput(inputId: string): Promise<void> {
    const inputIndex = HDMI_INPUTS.findIndex(({ id }) => id === inputId);
    if (inputIndex < 0) throw new TvError('rejected', `Input has no key code: inputId=${inputId}`);
    await this.sendKeyCode(KEYCODE_TV_INPUT_HDMI_1 + inputIndex);
  }

  pressKey(key: TvKey): Promise<void> {
    return this.sendKeyCode(getKeyCode(GOOGLE_TV_KEY_CODES, key));
  }

  private sendKeyCode(keyCode: number): Promise<void> {
    this.channel.writeMessage(buildKeyMessage(keyCode));
    return Promise.resolve();
  }

  private async handleMessagesUntilClosed(): Promise<never> {
    for (;;) await this.handleNextMessage(IDLE_TIMEOUT_MS);
  }

  private async handleNextMessage(timeoutMs: number): Promise<void> {
    const event = parseRemoteMessage(await this.channel.readMessage(timeoutMs));
    switch (event.type) {
      case 'configure':
        this.features = REQUESTED_FEATURES & event.features;
        this.channel.writeMessage(buildConfigureMessage(this.features));
        break;
      case 'set_active':
        this.channel.writeMessage(buildSetActiveMessage(this.features));
        break;
      case 'ping':
        this.channel.writeMessage(buildPingResponseMessage(event.value));
        break;
      case 'readings':
        this.readings = { ...this.readings, ...event.readings };
        this.listener.onReadings(this.readings);
        break;
      case 'unsupported':
        break;
    }
  }
}

/** Each Google TV has its own certificate, so another certificate means another device. */
function verifyGoogleTv(endpoint: TvEndpoint, { certFingerprint }: Partial<TvIdentity>): void {
  if (endpoint.certFingerprint !== null && certFingerprint !== endpoint.certFingerprint) {
    throw createOtherDeviceError(endpoint);
  }
}

export async function openGoogleTvSession(
  context: TvContext,
  listener: TvSessionListener,
): Promise<TvSession> {
  const identity = await loadClientIdentity(context.platform.keychain);
  if (!identity) {
    const message = `Keychain holds no Google TV identity: ip=${context.endpoint.ip}`;
    throw new TvError('pairing_required', message);
  }
  try {
    const channel = await openGoogleTvChannel(context, REMOTE_PORT, identity);
    const certFingerprint = computeFingerprint(channel.serverPublicKey);
    verifyGoogleTv(context.endpoint, { certFingerprint });
    const session = new GoogleTvSession(channel, listener, { certFingerprint });
    await session.completeHandshake();
    return session;
  } catch (error) {
    // A reset without the alert stays `unreachable`: a TV that is shutting down also resets the
    // connection.
    if (hasTvErrorCode(error, 'unreachable') && UNKNOWN_CERTIFICATE_PATTERN.test(error.message)) {
      // Another Google TV at this address sends the same alert.
      verifyGoogleTv(context.endpoint, await probeGoogleTv(context));
      throw new TvError('pairing_required', error.message);
    }
    throw error;
  }
}
